import { insertCollectionRecipes } from '../../database/collectionRepository'
import { addRecipePhotos } from '../../database/photoRepository'
import { appendVariant, listRecipeRows, setCurrentVariant, updateRecipe } from '../../database/recipeRepository'
import { findVariant, listUnparsedVariants } from '../../database/variantRepository'
import { findMissingDetails, findMissingFields, mergeNotes } from '../../domain/features/backup/duplicateRecipes'
import { createChildVariant } from '../../domain/features/library/variant'

/** Writes `fields`, which may be empty, to a stored `recipe`. */
export async function saveRecipeFields(transaction, recipe, { tagEdits, ...fields }) {
  if (Object.keys(fields).length > 0) await updateRecipe(transaction, recipe.id, fields)
  if (tagEdits) await setCurrentVariant(transaction, await findVariant(transaction, recipe.currentVariantId), tagEdits)
}

/** A variant is immutable, so the details go into a new one. Resolves to whether any was missing. */
async function addMissingDetails({ transaction, createId }, recipe, incomingText) {
  const variants = await listUnparsedVariants(transaction, [recipe.id])
  const currentVariant = variants.find(variant => variant.id === recipe.currentVariantId)
  const details = findMissingDetails({ variants, currentVariant }, incomingText)
  if (Object.keys(details).length === 0) return false

  const variant = createChildVariant(currentVariant, {
    ...currentVariant,
    id: createId(),
    createdAt: new Date().toISOString(),
    label: 'With imported details',
    changeSummary: 'Adds details from an imported copy. The ingredients and steps are the same.',
    recipeText: { ...currentVariant.recipeText, ...details },
  })
  await appendVariant(transaction, variant, recipe.tagEdits)
  return true
}

/**
 * Gives the stored recipe `recipeId` what it lacks from an imported duplicate. Resolves to whether it gained anything.
 * @param {{ recipeId: string, photoIds: string[], collectionIds: string[] }} duplicate With the fields of an
 *   IncomingRecipe. `photoIds` are only the photos that are new.
 */
export async function completeRecipe({ transaction, createId }, duplicate) {
  const { recipeId, recipeText, photoIds, collectionIds } = duplicate
  const [recipe] = await listRecipeRows(transaction, [recipeId])
  if (!recipe) return false

  const notes = mergeNotes(recipe.notes, duplicate.notes)
  const fields = { ...(notes !== recipe.notes && { notes }), ...findMissingFields(recipe, duplicate) }
  await saveRecipeFields(transaction, recipe, fields)
  await addRecipePhotos(transaction, recipeId, photoIds)
  const memberships = collectionIds.map(collectionId => ({ collectionId, recipeId }))
  const { changes: newMembershipCount } = await insertCollectionRecipes(transaction, memberships)
  const hasNewDetails = await addMissingDetails({ transaction, createId }, { ...recipe, ...fields }, recipeText)
  return hasNewDetails || Object.keys(fields).length + photoIds.length + newMembershipCount > 0
}
