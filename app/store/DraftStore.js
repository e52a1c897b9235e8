import { makeAutoObservable, observableShallow, runInAction } from 'mobx'

import { commitDraft } from '../database/commitDraft'
import { deleteDraft, listDrafts, upsertDraft } from '../database/draftRepository'
import { createDraft, upgradeDraft } from '../domain/features/drafts/draft'
import { createRecipeForm } from '../domain/features/drafts/recipeForm'
import { reviewDraft, selectDraftRules } from '../domain/features/drafts/reviewDraft'
import { validateRecipeForm } from '../domain/features/drafts/validateRecipeForm'
import { UserFacingError } from '../lib/errors'

/** @import { Draft } from '../domain/features/drafts/draft' */

export class DraftStore {
  /** @type {Map<string, Draft>} A closed draft stays, so that its screen can render during the exit transition. */
  draftsById = new Map()
  /** @type {Map<string, 'untouched' | 'stored' | 'closed'>} */
  statusById = new Map()

  constructor({ database, services, photoStore, recipeStore, ruleStore }) {
    makeAutoObservable(this, { draftsById: observableShallow })
    this.database = database
    this.createId = services.createId
    this.photoStore = photoStore
    this.recipeStore = recipeStore
    this.ruleStore = ruleStore
  }

  async loadDrafts() {
    const drafts = await listDrafts(this.database)
    runInAction(() => drafts.forEach(draft => this.setDraft(upgradeDraft(draft), 'stored')))
  }

  /** The drafts that await Save or Discard, without those of a recipe that was just deleted. */
  get storedDrafts() {
    return [...this.draftsById.values()].filter(
      draft => this.isStored(draft.id) && !this.recipeStore.isDeleted(draft.recipeId),
    )
  }

  getDraft(draftId) {
    return this.draftsById.get(draftId)
  }

  isStored(draftId) {
    return this.statusById.get(draftId) === 'stored'
  }

  /** Starts a draft that is stored from its first change. `fields` are those of createDraft. Returns its id. */
  startDraft(fields) {
    const draft = createDraft({ id: this.createId(), ...fields })
    this.setDraft(draft, 'untouched')
    return draft.id
  }

  /** Starts a draft and stores it at once, for content that cannot be typed again. Resolves to its id. */
  async addDraft(fields) {
    const draftId = this.startDraft(fields)
    await this.updateDraft(draftId, {})
    return draftId
  }

  startEditing(recipe) {
    return this.resumeDraft('editor', recipe)
  }

  startChecking(recipe) {
    return this.resumeDraft('check', recipe)
  }

  /** Resumes the stored draft with `origin` of the current variant of `recipe`, or starts one. Returns its id. */
  resumeDraft(origin, recipe) {
    const storedDraft = this.storedDrafts.find(
      draft => draft.origin === origin && draft.parentVariantId === recipe.variant.id,
    )
    return storedDraft?.id ?? this.startDraft({ origin, recipe })
  }

  async updateDraft(draftId, changes) {
    if (this.statusById.get(draftId) === 'closed') return
    const draft = { ...this.getDraft(draftId), ...changes }
    this.setDraft(draft, 'stored')
    await upsertDraft(this.database, draft)
  }

  updateForm(draftId, changes) {
    return this.updateDraft(draftId, { form: { ...this.getDraft(draftId).form, ...changes } })
  }

  /** Drops blank lines and list markers from a valid form, so that a LineLocation indexes its fields. */
  normalizeForm(draftId) {
    const draft = this.getDraft(draftId)
    this.draftsById.set(draftId, { ...draft, form: createRecipeForm(validateRecipeForm(draft.form).recipeText) })
  }

  setFindingDismissed(draftId, findingKey, isDismissed) {
    const otherKeys = this.getDraft(draftId).dismissedFindingKeys.filter(key => key !== findingKey)
    return this.updateDraft(draftId, { dismissedFindingKeys: isDismissed ? [...otherKeys, findingKey] : otherKeys })
  }

  /** Saves a draft whose form is valid. Resolves to the id of its recipe. */
  async saveDraft(draftId) {
    const draft = this.getDraft(draftId)
    const { recipeText, findings, isBlockedByRule } = reviewDraft(draft, selectDraftRules(draft, this.ruleStore))
    if (isBlockedByRule) throw new UserFacingError('This recipe breaks one of your rules. Edit that line out first.')

    const recipeId = draft.recipeId ?? this.createId()
    await this.closeDraft(draftId, () => commitDraft(this.database, draft, { recipeId, recipeText, findings }))
    if (draft.source?.imageUrl) await this.photoStore.importPhoto(recipeId, draft.source.imageUrl)
    return recipeId
  }

  discardDraft(draftId) {
    return this.closeDraft(draftId, () => deleteDraft(this.database, draftId))
  }

  /** Closes the draft before `write` starts, so that a late keystroke cannot store it again. */
  async closeDraft(draftId, write) {
    const previousStatus = this.statusById.get(draftId)
    if (previousStatus === 'closed') throw new UserFacingError('This draft has already been saved or discarded.')
    this.statusById.set(draftId, 'closed')
    try {
      await write()
    } catch (error) {
      runInAction(() => this.statusById.set(draftId, previousStatus))
      throw error
    }
  }

  setDraft(draft, status) {
    this.draftsById.set(draft.id, draft)
    this.statusById.set(draft.id, status)
  }
}
