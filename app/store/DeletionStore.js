import { listDeletedRecipeIds, purgeRecipe, updateRecipe } from '../database/recipeRepository'
import { UserFacingError } from '../lib/errors'

export const UNDO_WINDOW_MS = 5000

/** Hides a deleted recipe at once, and purges it when the undo window ends or on the next launch. */
export class DeletionStore {
  purgeTimers = new Map()

  /**
   * @param {object} dependencies
   * @param {{ releaseRecipe: (recipeId: string) => Promise<void> }[]} dependencies.resourceOwners The stores that
   *   hold something for a recipe outside SQLite, such as a file or a scheduled notification.
   */
  constructor({ database, services, resourceOwners }) {
    this.database = database
    this.errorReporter = services.errorReporter
    this.resourceOwners = resourceOwners
  }

  async deleteRecipe(recipeId) {
    await this.setDeletedAt(recipeId, new Date().toISOString())
    const runPurge = () => this.purgeRecipe(recipeId).catch(this.errorReporter.reportError)
    this.purgeTimers.set(recipeId, setTimeout(runPurge, UNDO_WINDOW_MS))
  }

  async undoDeletion(recipeId) {
    if (!this.purgeTimers.has(recipeId)) throw new UserFacingError("It's too late to undo that.")
    clearTimeout(this.purgeTimers.get(recipeId))
    await this.setDeletedAt(recipeId, null)
    this.purgeTimers.delete(recipeId)
  }

  /** Purges the recipes whose undo window was cut short by the app closing. */
  async purgeDeletedRecipes() {
    const recipeIds = await listDeletedRecipeIds(this.database)
    for (const recipeId of recipeIds.filter(id => !this.purgeTimers.has(id))) await this.purgeRecipe(recipeId)
  }

  async setDeletedAt(recipeId, deletedAt) {
    await updateRecipe(this.database, recipeId, { deletedAt })
  }

  async purgeRecipe(recipeId) {
    this.purgeTimers.delete(recipeId)
    for (const owner of this.resourceOwners) await owner.releaseRecipe(recipeId)
    await purgeRecipe(this.database, recipeId)
  }
}
