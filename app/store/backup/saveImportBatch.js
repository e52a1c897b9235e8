import { insertCollections, listCollections } from '../../database/collectionRepository'
import { insertDownload } from '../../database/photoDownloadRepository'
import { insertRecipes } from '../../database/recipeRepository'
import { foldText } from '../../domain/text/foldText'
import { splitIntoBatches } from '../../lib/collections'
import { completeRecipe } from './completeRecipe'
import { RECIPES_PER_TIME_SLICE } from './FileTask'

/** Returns `recipes` with `collectionIds` for their `collectionNames`, and creates the collections that are new. */
async function resolveCollections({ transaction, createId }, recipes) {
  const collections = await listCollections(transaction)
  const idsByName = new Map(collections.map(({ id, name }) => [foldText(name), id]))
  const newCollections = []

  function resolveName(name) {
    if (!idsByName.has(foldText(name))) {
      newCollections.push({ id: createId(), name, createdAt: new Date().toISOString() })
      idsByName.set(foldText(name), newCollections.at(-1).id)
    }
    return idsByName.get(foldText(name))
  }

  const resolvedRecipes = recipes.map(recipe => ({ ...recipe, collectionIds: recipe.collectionNames.map(resolveName) }))
  await insertCollections(transaction, newCollections)
  return resolvedRecipes
}

function needsPhotoDownload({ imageUrl, photoIds }) {
  return Boolean(imageUrl) && photoIds.length === 0
}

/**
 * Inserts those of `recipes` that have a `variant`. The others are duplicates, which complete their stored copy.
 * Resolves to the ids of the stored recipes that gained anything.
 */
export function saveImportBatch({ database, services, task }, recipes) {
  return database.runTransaction(async transaction => {
    const context = { transaction, createId: services.createId }
    const resolvedRecipes = await resolveCollections(context, recipes)
    const newRecipes = resolvedRecipes.filter(recipe => recipe.variant)
    for (const batch of splitIntoBatches(newRecipes, RECIPES_PER_TIME_SLICE)) {
      await insertRecipes(transaction, batch)
      await task.yieldControl()
    }
    for (const { recipeId, imageUrl, variant } of newRecipes.filter(needsPhotoDownload)) {
      await insertDownload(transaction, { recipeId, imageUrl, createdAt: variant.createdAt })
    }

    const completedRecipeIds = []
    for (const duplicate of resolvedRecipes.filter(recipe => !recipe.variant)) {
      if (await completeRecipe(context, duplicate)) completedRecipeIds.push(duplicate.recipeId)
      await task.yieldControl()
    }
    return completedRecipeIds
  })
}
