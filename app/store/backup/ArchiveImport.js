import { makeAutoObservable, observableRef, observableShallow, runInAction, when } from 'mobx'

import { StorageError } from '../../database/Database'
import { ASSUMED_SERVINGS } from '../../domain/features/archives/convertArchiveRecipe'
import { mergeNotes } from '../../domain/features/backup/duplicateRecipes'
import { createFirstVariant } from '../../domain/features/library/variant'
import { findRuleViolations } from '../../domain/features/rules/findRuleViolations'
import { formatViolation } from '../../domain/features/rules/ruleText'
import { formatCount } from '../../domain/text/formatCount'
import { splitIntoBatches } from '../../lib/collections'
import { describeError, UserFacingError } from '../../lib/errors'
import { DuplicateIndex } from './DuplicateIndex'
import { CancellationError, FileTask } from './FileTask'
import { runWithPhotoRollback } from './photoRollback'
import { saveImportBatch } from './saveImportBatch'

/** @import { ImportItem } from '../../domain/features/archives/types' */
/** @typedef {{ title: string, reason: string, recipeId?: string }} ReportEntry */

// A commit waits for the disk, so it covers many recipes.
const RECIPES_PER_TRANSACTION = 50

const ASSUMED_SERVINGS_NOTE = `Servings: unknown, so set to ${ASSUMED_SERVINGS}`
const SAVE_FAILURE_MESSAGE = "Saltbox couldn't save any more recipes. Your phone may be out of storage."

function formatWarning({ hasAssumedServings, unreadablePhotoCount }) {
  const sentences = [
    hasAssumedServings && `It doesn't say how many it serves, so it's set to ${ASSUMED_SERVINGS}.`,
    unreadablePhotoCount > 0 && `It came without ${formatCount(unreadablePhotoCount, 'photo')} that couldn't be read.`,
  ]
  return sentences.filter(Boolean).join(' ')
}

/**
 * One import of another app's archive or of shared recipes. Each batch is saved as it is read, and stays if the import
 * stops.
 */
export class ArchiveImport {
  /** @type {'ready' | 'importing' | 'confirming' | 'finished' | 'stopped'} `confirming` awaits setViolationsAccepted. */
  status = 'ready'
  addedCount = 0
  duplicateCount = 0
  /** The recipe that was added or recognized last. */
  lastRecipeId = null
  /** @type {ReportEntry[]} */
  failures = []
  /** @type {ReportEntry[]} Added recipes that lack something. */
  warnings = []
  /** @type {{ title: string, recipeId: string }[]} Stored recipes that gained something from a duplicate. */
  completedRecipes = []
  /** @type {(ReportEntry & { item: ImportItem })[]} Recipes that are deferred because they violate a rule. */
  violatingRecipes = []
  /** Null until the cook answers. */
  areViolationsAccepted = null
  /** Why the import stopped, unless the cook cancelled it. */
  error = null

  /** @param {ImportItem[]} items */
  constructor({ database, services, ruleStore }, items) {
    makeAutoObservable(this, {
      failures: observableShallow,
      warnings: observableShallow,
      completedRecipes: observableShallow,
      violatingRecipes: observableShallow,
      error: observableRef,
    })
    this.database = database
    this.services = services
    this.ruleStore = ruleStore
    this.items = items
    this.task = new FileTask()
    this.duplicateIndex = new DuplicateIndex(database, services.photoFiles)
  }

  /** Never rejects: the outcome is in `status` and `error`. */
  async importRecipes() {
    if (this.status !== 'ready') return
    this.status = 'importing'
    try {
      await this.duplicateIndex.loadTitles()
      await this.importItems(this.items, this.ruleStore.rulesInForce)
      if (this.violatingRecipes.length > 0) await this.handleViolatingRecipes()
      this.setStatus('finished')
    } catch (error) {
      this.stopImport(error)
    }
  }

  setViolationsAccepted(areAccepted) {
    this.areViolationsAccepted = areAccepted
  }

  async handleViolatingRecipes() {
    if (this.areViolationsAccepted === null) this.setStatus('confirming')
    await when(() => this.areViolationsAccepted !== null || this.task.isCancelled)
    this.setStatus('importing')
    await this.task.yieldControl()
    const items = this.violatingRecipes.map(({ item }) => item)
    if (this.areViolationsAccepted) await this.importItems(items, [])
    else this.violatingRecipes.forEach(({ title, reason }) => this.addFailure(title, reason))
  }

  async importItems(items, rules) {
    this.task.startCounting(items.length)
    for (const batch of splitIntoBatches(items, RECIPES_PER_TRANSACTION)) {
      await runWithPhotoRollback(this, addPhoto => this.importBatch(batch, { rules, addPhoto }))
    }
  }

  async importBatch(items, { rules, addPhoto }) {
    const recipes = []
    for (const item of items) {
      const incomingRecipe = await this.readItem(item)
      const recipe = incomingRecipe && (await this.identifyRecipe(incomingRecipe, { item, rules }))
      if (recipe) recipes.push(await this.writePhotos(recipe, addPhoto))
      await this.task.completeItems(1)
    }
    this.recordBatch(recipes, await saveImportBatch(this, recipes))
  }

  /** Records a failure and resolves to null if `item` is no usable recipe. */
  async readItem(item) {
    try {
      return await item.readRecipe(this.task.yieldControl)
    } catch (error) {
      if (error instanceof CancellationError) throw error
      this.services.errorReporter.reportError(error)
      this.addFailure(item.title, describeError(error))
      return null
    }
  }

  /** Resolves to `recipe` with a `recipeId`, and with a `variant` unless it is a duplicate. Null if it is deferred. */
  async identifyRecipe(recipe, { item, rules }) {
    const { recipeText, safetyNotes } = recipe
    const duplicateId = await this.duplicateIndex.findDuplicateId(recipeText, () => recipe.photos)
    if (duplicateId) return { ...recipe, recipeId: duplicateId }

    const [id, recipeId] = [this.services.createId(), this.services.createId()]
    const variant = createFirstVariant({ id, recipeId, createdAt: new Date().toISOString(), recipeText, safetyNotes })
    const violation = findRuleViolations(variant.parsedRecipe, rules).find(({ severity }) => severity === 'contains')
    if (violation) {
      const entry = { title: recipeText.title, reason: formatViolation(violation), item }
      runInAction(() => this.violatingRecipes.push(entry))
      return null
    }
    this.duplicateIndex.addNewRecipe(variant)
    const notes = recipe.hasAssumedServings ? mergeNotes(recipe.notes, ASSUMED_SERVINGS_NOTE) : recipe.notes
    return { ...recipe, recipeId, variant, notes }
  }

  /** Replaces `photos` with the `photoIds` of those that are new, so that a batch holds no photo in memory. */
  async writePhotos({ photos, ...recipe }, addPhoto) {
    const photoIds = []
    for (const photo of photos) {
      const photoSet = await this.duplicateIndex.getPhotoSet(recipe.recipeId)
      if (photoSet.addPhoto(photo)) photoIds.push(await addPhoto(photo.bytes, photo.id))
    }
    return { ...recipe, photoIds }
  }

  recordBatch(recipes, completedRecipeIds) {
    for (const recipe of recipes) {
      const entry = { title: recipe.recipeText.title, recipeId: recipe.recipeId }
      this.lastRecipeId = recipe.recipeId
      if (recipe.variant) {
        this.addedCount++
        const reason = formatWarning(recipe)
        if (reason) this.warnings.push({ ...entry, reason })
      } else {
        this.duplicateCount++
        if (completedRecipeIds.includes(recipe.recipeId)) this.completedRecipes.push(entry)
      }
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
