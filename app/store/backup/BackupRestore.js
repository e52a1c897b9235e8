import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { listRecipeRows } from '../../database/recipeRepository'
import { mergeNotes } from '../../domain/features/backup/compareRecipes'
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
  constructor({ database, services, ruleStore }, reader, contents) {
    makeAutoObservable(this, { result: observableRef })
    this.database = database
    this.services = services
    this.ruleStore = ruleStore
    this.reader = reader
    this.contents = contents
    this.runner = new TaskRunner()
  }

  /** The rules of the backup that the phone lacks. */
  get incomingRules() {
    const isStored = rule => this.ruleStore.rules.some(other => other.id === rule.id || isSameRule(other, rule))
    return this.contents.rules.filter(rule => !isStored(rule))
  }

  /** The rules of the backup that have been edited on the phone. */
  get conflictingRules() {
    const { rules } = this.ruleStore
    return this.contents.rules.filter(
      rule => rules.some(other => other.id === rule.id) && !rules.some(other => isSameRule(other, rule)),
    )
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
