import { makeAutoObservable, observableRef, observableShallow, runInAction, when } from 'mobx'

import { StorageError } from '../../database/Database'
import { insertRecipes } from '../../database/recipeRepository'
import { ASSUMED_SERVINGS, convertArchiveRecipe } from '../../domain/features/archives/convertArchiveRecipe'
import { decodePhoto } from '../../domain/features/archives/decodePhoto'
import { getEntryTitle, readArchiveRecipe } from '../../domain/features/archives/readArchive'
import { createFirstVariant } from '../../domain/features/library/variant'
import { findRuleViolations } from '../../domain/features/rules/findRuleViolations'
import { formatViolation } from '../../domain/features/rules/ruleText'
import { splitIntoBatches } from '../../lib/collections'
import { describeError, UserFacingError } from '../../lib/errors'
import { DuplicateIndex } from './DuplicateIndex'
import { CancellationError, RECIPES_PER_TIME_SLICE } from './FileTask'
import { runWithPhotoRollback } from './photoRollback'

// A commit waits for the disk, so it covers many recipes.
const RECIPES_PER_TRANSACTION = 50

const NO_SERVINGS_WARNING = `It doesn't say how many it serves, so it's set to ${ASSUMED_SERVINGS}.`
const NO_PHOTO_WARNING = 'Its photo is unreadable, so it came without one.'
const SAVE_FAILURE_MESSAGE = "Saltbox couldn't save any more recipes. Your phone may be out of storage."

/** One import of a Paprika or Mela file. Each batch is saved as it is read, and stays if the import stops. */
export class ArchiveImport {
  /** @type {'importing' | 'confirming' | 'finished' | 'stopped'} `confirming` waits for answerRuleBreakers. */
  status = 'importing'
  addedCount = 0
  duplicateCount = 0
  /** @type {{ title: string, reason: string }[]} */
  failures = []
  /** @type {{ title: string, reason: string, recipeId: string }[]} Added recipes that lack something. */
  warnings = []
  /** @type {{ title: string, reason: string, entry: object }[]} Recipes held back because they break a rule. */
  ruleBreakers = []
  /** Null until the cook answers. */
  areRuleBreakersConfirmed = null
  /** Why the import stopped, unless the cook cancelled it. */
  error = null

  constructor({ database, services, task, rules }) {
    makeAutoObservable(this, {
      failures: observableShallow,
      warnings: observableShallow,
      ruleBreakers: observableShallow,
      error: observableRef,
    })
    this.database = database
    this.services = services
    this.rules = rules
    this.task = task
    this.duplicateIndex = new DuplicateIndex(database)
  }

  /** Never rejects: the outcome is in `status` and `error`. */
  async importArchive(entries) {
    try {
      await this.duplicateIndex.loadTitles()
      await this.importEntries(entries)
      if (this.ruleBreakers.length > 0) await this.settleRuleBreakers()
      this.setStatus('finished')
    } catch (error) {
      this.stopImport(error)
    }
  }

  answerRuleBreakers(isConfirmed) {
    this.areRuleBreakersConfirmed = isConfirmed
  }

  async settleRuleBreakers() {
    this.setStatus('confirming')
    await when(() => this.areRuleBreakersConfirmed !== null || this.task.isCancelled)
    this.setStatus('importing')
    await this.task.yieldControl()
    if (this.areRuleBreakersConfirmed) await this.importEntries(this.ruleBreakers.map(({ entry }) => entry))
    else this.ruleBreakers.forEach(({ title, reason }) => this.addFailure(title, reason))
  }

  async importEntries(entries) {
    this.task.startCounting(entries.length)
    for (const batch of splitIntoBatches(entries, RECIPES_PER_TRANSACTION)) {
      await runWithPhotoRollback(this, addPhoto => this.importBatch(batch, addPhoto))
    }
  }

  async importBatch(entries, addPhoto) {
    const recipes = []
    for (const entry of entries) {
      const recipe = await this.readRecipe(entry)
      if (recipe && (await this.acceptRecipe(recipe.variant, entry))) {
        // The photo is written now, so that only one is ever in memory.
        const { photo, ...fields } = recipe
        recipes.push({ ...fields, photoId: photo && (await addPhoto(photo)) })
      }
      await this.task.completeItems(1)
    }
    await this.saveRecipes(recipes)
  }

  /** Records a failure and resolves to null if `entry` is no usable recipe. */
  async readRecipe(entry) {
    const { createId, errorReporter } = this.services
    try {
      const archiveRecipe = await readArchiveRecipe(entry, this.task.yieldControl)
      const { recipeText, hasServings, notes, tagEdits } = convertArchiveRecipe(archiveRecipe)
      const createdAt = new Date().toISOString()
      const variant = createFirstVariant({ id: createId(), recipeId: createId(), createdAt, recipeText })
      const photo = decodePhoto(archiveRecipe.encodedPhotos)
      const isPhotoLost = !photo && archiveRecipe.encodedPhotos.length > 0
      const warning = [!hasServings && NO_SERVINGS_WARNING, isPhotoLost && NO_PHOTO_WARNING].filter(Boolean).join(' ')
      return { variant, tagEdits, notes, photo, warning }
    } catch (error) {
      if (error instanceof CancellationError) throw error
      errorReporter.reportError(error)
      this.addFailure(getEntryTitle(entry), describeError(error))
      return null
    }
  }

  /** Records why and resolves to false if the recipe is a duplicate or needs the cook's confirmation. */
  async acceptRecipe({ recipeText, parsedRecipe }, entry) {
    if (await this.duplicateIndex.hasRecipe(recipeText)) {
      runInAction(() => this.duplicateCount++)
      return false
    }
    const violation = this.findUnconfirmedViolation(parsedRecipe)
    if (violation) {
      runInAction(() => this.ruleBreakers.push({ title: recipeText.title, reason: formatViolation(violation), entry }))
      return false
    }
    this.duplicateIndex.addRecipe(recipeText)
    return true
  }

  findUnconfirmedViolation(parsedRecipe) {
    if (this.rules.length === 0 || this.areRuleBreakersConfirmed) return undefined
    return findRuleViolations(parsedRecipe, this.rules).find(violation => violation.severity === 'contains')
  }

  async saveRecipes(recipes) {
    await this.database.runTransaction(async transaction => {
      for (const batch of splitIntoBatches(recipes, RECIPES_PER_TIME_SLICE)) {
        await insertRecipes(transaction, batch)
        await this.task.yieldControl()
      }
    })
    this.recordAddedRecipes(recipes)
  }

  recordAddedRecipes(recipes) {
    this.addedCount += recipes.length
    for (const { variant, warning } of recipes.filter(recipe => recipe.warning)) {
      this.warnings.push({ title: variant.recipeText.title, reason: warning, recipeId: variant.recipeId })
    }
  }

  addFailure(title, reason) {
    this.failures.push({ title, reason })
  }

  stopImport(error) {
    this.status = 'stopped'
    if (error instanceof CancellationError) return
    // A StorageError may say that nothing was changed, but earlier batches stay.
    this.error = error instanceof StorageError ? new UserFacingError(SAVE_FAILURE_MESSAGE) : error
    this.services.errorReporter.reportError(error)
  }

  setStatus(status) {
    this.status = status
  }
}
