import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { listRecipeRows } from '../../database/recipeRepository'
import { BACKUP_SECTIONS } from '../../domain/features/backup/backupFormat'
import { mergeNotes } from '../../domain/features/backup/duplicateRecipes'
import { isSameRule, MAX_RULE_COUNT } from '../../domain/features/rules/validateRuleForm'
import { UserFacingError } from '../../lib/errors'
import { saveRecipeFields } from './completeRecipe'
import { mergeBackup } from './mergeBackup'
import { TaskRunner } from './TaskRunner'

/** The restore of a verified backup, from the cook's review to its result. */
export class BackupRestore {
  /** @type {import('./mergeBackup').RestoreResult | null} */
  result = null

  /** `contents` is the result of verifyBackup. */
  constructor({ database, services, deletionStore, ruleStore }, reader, contents) {
    makeAutoObservable(this, { result: observableRef })
    this.database = database
    this.services = services
    this.deletionStore = deletionStore
    this.ruleStore = ruleStore
    this.reader = reader
    this.contents = contents
    this.runner = new TaskRunner()
  }

  /** The rules of the backup, each with the id and the name that its person has on the phone. */
  get backupRules() {
    return this.contents.rules.map(rule => {
      const person = rule.personId && this.findStoredPerson(rule.personId)
      return person ? { ...rule, personId: person.id, member: person.name } : rule
    })
  }

  /** The rules of the backup that equal none on the phone. A member and a guest may have the same name. */
  get differingRules() {
    const { rules } = this.ruleStore
    return this.backupRules.filter(
      rule => !rules.some(other => other.personId === rule.personId && isSameRule(other, rule)),
    )
  }

  /** The rules of the backup that the phone lacks. */
  get incomingRules() {
    return this.differingRules.filter(rule => !this.ruleStore.getRule(rule.id))
  }

  /** The rules of the backup that have been edited on the phone. */
  get conflictingRules() {
    return this.differingRules.filter(rule => this.ruleStore.getRule(rule.id))
  }

  /** Matches as mergeBackup does: by id, or else by merge key. */
  findStoredPerson(personId) {
    const { getMergeKey } = BACKUP_SECTIONS.people
    const mergeKey = getMergeKey(this.contents.people.find(person => person.id === personId))
    return this.ruleStore.getPerson(personId) ?? this.ruleStore.people.find(person => getMergeKey(person) === mergeKey)
  }

  /**
   * Merges the backup and sets `result`, unless it is cancelled.
   * @param {object[]} confirmedRules Those of `incomingRules` that the cook agreed to add.
   */
  async restoreBackup(confirmedRules) {
    if (this.ruleStore.rules.length + confirmedRules.length > MAX_RULE_COUNT) {
      throw new UserFacingError(`You can have up to ${MAX_RULE_COUNT} rules. Turn some of these off first.`)
    }
    const { recipeIds } = this.contents
    await this.runner.runTask(async task => {
      task.startCounting(recipeIds.size)
      // A recipe that awaits its purge would count as stored, and then be purged.
      await this.deletionStore.purgeDeletedRecipes()
      const result = await mergeBackup(this, { reader: this.reader, recipeIds, confirmedRules, task })
      runInAction(() => (this.result = result))
    })
  }

  /** Appends the backup's notes to each recipe that has other notes on the phone. */
  async appendConflictingNotes() {
    const { recipeConflicts } = this.result
    await this.database.runTransaction(async transaction => {
      for (const { recipeId, notes } of recipeConflicts.filter(conflict => conflict.notes)) {
        const [recipe] = await listRecipeRows(transaction, [recipeId])
        if (recipe) await saveRecipeFields(transaction, recipe, { notes: mergeNotes(recipe.notes, notes) })
      }
    })
    const noteCount = recipeConflicts.filter(conflict => conflict.notes).length
    const addedCounts = { ...this.result.addedCounts, notes: this.result.addedCounts.notes + noteCount }
    const otherConflicts = recipeConflicts
      .filter(conflict => conflict.rating || conflict.variantLabel)
      .map(({ notes, ...conflict }) => conflict)
    runInAction(() => (this.result = { ...this.result, addedCounts, recipeConflicts: otherConflicts }))
  }
}
