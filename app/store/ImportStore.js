import { makeAutoObservable, observableRef, observableShallow, runInAction } from 'mobx'

import { requestImport } from '../api/importApi'
import {
  deletePendingImport,
  findRecipeBySourceUrl,
  listPendingImports,
  upsertPendingImport,
} from '../database/importRepository'
import { buildExtraction, isUnreadablePageError, RecipeNotFoundError } from '../domain/features/import/importResult'
import {
  hasContent,
  hasIngredientList,
  mergeUnreadInput,
  selectImportSource,
  suggestFallbackText,
} from '../domain/features/import/pendingImport'
import { MAX_TITLE_LENGTH } from '../domain/recipe/limits'

/** @import { Extraction } from '../domain/features/import/importResult' */
/** @import { PendingImport } from '../domain/features/import/pendingImport' */

const EMPTY_FIELDS = { input: '', fallbackText: null, sharedTitle: null }

/** Stores typed and shared input until it becomes a draft. */
export class ImportStore {
  /** @type {Map<string, PendingImport>} Only the entries with content have a database row. */
  importsById = new Map()
  /** @type {{ importId: string | null } | null} The latest share not yet shown. `importId` is null if it had no text. */
  unopenedShare = null

  constructor({ apiClient, database, services, accountStore, assistantStore, draftStore, settingsStore }) {
    makeAutoObservable(this, { importsById: observableShallow, unopenedShare: observableRef })
    this.apiClient = apiClient
    this.database = database
    this.services = services
    this.accountStore = accountStore
    this.assistantStore = assistantStore
    this.draftStore = draftStore
    this.settingsStore = settingsStore
  }

  /** Also starts receiving shares, since the system drops one that arrives with no listener, as during onboarding. */
  async loadImports() {
    const pendingImports = await listPendingImports(this.database)
    runInAction(() => pendingImports.forEach(pendingImport => this.importsById.set(pendingImport.id, pendingImport)))

    const { shareIntake, errorReporter } = this.services
    shareIntake.addShareListener(share => this.receiveShare(share).catch(errorReporter.reportError))
  }

  /** Oldest first. */
  get pendingImports() {
    return [...this.importsById.values()].filter(hasContent)
  }

  get canUseModel() {
    return this.accountStore.isSignedIn && this.accountStore.isPremium && this.settingsStore.hasAiConsent
  }

  /** An unknown `importId` gives an empty import, which is stored from its first change. */
  getImport(importId) {
    return this.importsById.get(importId) ?? { id: importId, ...EMPTY_FIELDS, createdAt: new Date().toISOString() }
  }

  async updateImport(importId, changes) {
    const pendingImport = { ...this.getImport(importId), ...changes }
    this.importsById.set(importId, pendingImport)
    if (hasContent(pendingImport)) await upsertPendingImport(this.database, pendingImport)
    else await deletePendingImport(this.database, importId)
  }

  /** Drops the shared title and an unanswered request for text, since both belong to the previous input. */
  setInput(importId, input) {
    const fallbackText = this.getImport(importId).fallbackText || null
    return this.updateImport(importId, { input, fallbackText, sharedTitle: null })
  }

  discardImport(importId) {
    return this.updateImport(importId, EMPTY_FIELDS)
  }

  /** Sharing the same text again reopens its pending import. */
  async receiveShare({ text, title }) {
    if (!text?.trim()) {
      this.unopenedShare = { importId: null }
      return
    }
    const importId = this.pendingImports.find(({ input }) => input === text)?.id ?? this.services.createId()
    this.unopenedShare = { importId }
    // A video page's title can be its whole caption.
    const sharedTitle = title?.trim() && title.length <= MAX_TITLE_LENGTH ? title.trim() : null
    await this.updateImport(importId, { input: text, sharedTitle })
  }

  markShareOpened() {
    this.unopenedShare = null
  }

  findSavedRecipe(url) {
    return findRecipeBySourceUrl(this.database, url)
  }

  /**
   * Reads the recipe of a pending import. If its page is unreadable, also opens its `fallbackText`.
   * @param {{ useModel: boolean, signal: AbortSignal }} options
   * @returns {Promise<Extraction>}
   */
  async extractRecipe(importId, options) {
    const pendingImport = this.getImport(importId)
    try {
      return await this.readSource(selectImportSource(pendingImport), options)
    } catch (error) {
      if (isUnreadablePageError(error) && pendingImport.fallbackText === null) {
        await this.updateImport(importId, { fallbackText: suggestFallbackText(pendingImport.input) })
      }
      throw error
    }
  }

  async readSource({ url, text }, { useModel, signal }) {
    if (text !== null && !useModel) return buildExtraction({ method: 'text', text, sourceUrl: url })

    const rules = useModel ? this.assistantStore.buildRequest({ task: 'import' }).rules : []
    const request = { url: url ?? undefined, text: text ?? undefined, useModel, rules }
    const extraction = buildExtraction(await requestImport(this.apiClient, request, signal))
    const hasRecipe = extraction.isStructured || hasIngredientList(extraction.recipeText)
    if (text === null && !hasRecipe) throw new RecipeNotFoundError(extraction)
    return extraction
  }

  /**
   * Replaces a pending import with a draft, which is written first so that a failure loses nothing. Resolves to its id.
   * @param {Extraction} extraction
   */
  async convertToDraft(importId, extraction) {
    const { recipeText, source } = mergeUnreadInput(extraction, this.getImport(importId))
    const draftId = await this.draftStore.addDraft({ origin: 'import', recipeText, source })
    await this.discardImport(importId)
    return draftId
  }
}
