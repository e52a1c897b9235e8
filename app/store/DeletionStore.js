import { makeAutoObservable, observableRef, runInAction } from 'mobx'
import pLimit from 'p-limit'

import { countVariants } from '../database/libraryRepository'
import { listDeletedRecipeIds, purgeRecipe, setDeletedAt } from '../database/recipeRepository'
import { coalesceCalls } from '../lib/coalesceCalls'
import { UserFacingError } from '../lib/errors'

export const UNDO_WINDOW_MS = 5000

/** Hides deleted recipes at once, and purges them when the undo window ends or on the next launch. */
export class DeletionStore {
  /** What Undo would restore. A deletion within the undo window adds to it and restarts the window. */
  undoableRecipeIds = []
  purgeTimer = null

  /**
   * @param {object} dependencies
   * @param {{ releaseRecipe: (recipeId: string) => Promise<void> }[]} dependencies.resourceOwners The stores that
   *   hold something for a recipe outside SQLite, such as a file or a scheduled notification.
   */
  constructor({ database, services, resourceOwners }) {
    makeAutoObservable(this, { undoableRecipeIds: observableRef, purgeTimer: false })
    this.database = database
    this.errorReporter = services.errorReporter
    this.resourceOwners = resourceOwners
    // Keeps `undoableRecipeIds` in step with the database, so that no purge takes a recipe that is being restored.
    this.enqueueTask = pLimit(1)
    this.requestPurge = coalesceCalls(() => this.purgeExpiredRecipes())
  }

  countVariants(recipeIds) {
    return countVariants(this.database, recipeIds)
  }

  deleteRecipes(recipeIds) {
    return this.enqueueTask(async () => {
      await setDeletedAt(this.database, recipeIds, new Date().toISOString())
      const undoableRecipeIds = [...new Set([...this.undoableRecipeIds, ...recipeIds])]
      runInAction(() => (this.undoableRecipeIds = undoableRecipeIds))
      clearTimeout(this.purgeTimer)
      const endWindow = () => this.endUndoWindow(undoableRecipeIds).catch(this.errorReporter.reportError)
      this.purgeTimer = setTimeout(endWindow, UNDO_WINDOW_MS)
    })
  }

  undoDeletion() {
    return this.enqueueTask(async () => {
      if (this.undoableRecipeIds.length === 0) throw new UserFacingError("It's too late to undo that.")
      await setDeletedAt(this.database, this.undoableRecipeIds, null)
      clearTimeout(this.purgeTimer)
      runInAction(() => (this.undoableRecipeIds = []))
    })
  }

  /** Does nothing to `recipeIds` if an undo or another deletion was running when their window ended. */
  async endUndoWindow(recipeIds) {
    await this.enqueueTask(() => {
      if (this.undoableRecipeIds === recipeIds) runInAction(() => (this.undoableRecipeIds = []))
    })
    await this.purgeDeletedRecipes()
  }

  /** Purges the deleted recipes whose undo window has ended, or was cut short by the app closing. */
  purgeDeletedRecipes() {
    return this.requestPurge()
  }

  async purgeExpiredRecipes() {
    const expiredIds = await this.enqueueTask(async () => {
      const undoableIds = new Set(this.undoableRecipeIds)
      return (await listDeletedRecipeIds(this.database)).filter(id => !undoableIds.has(id))
    })
    for (const recipeId of expiredIds) await this.purgeRecipe(recipeId)
  }

  async purgeRecipe(recipeId) {
    for (const owner of this.resourceOwners) await owner.releaseRecipe(recipeId)
    await purgeRecipe(this.database, recipeId)
  }
}
