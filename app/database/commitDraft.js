import { isSameRecipeText } from '../domain/features/drafts/recipeForm'
import { addTags, mergeTagEdits } from '../domain/features/library/tagEdits'
import { createChildVariant, createFirstVariant } from '../domain/features/library/variant'
import { summarizeChanges } from '../domain/features/variants/summarizeChanges'
import { markChangesApplied } from './chatRepository'
import { deleteDraft } from './draftRepository'
import { saveFindings } from './findingRepository'
import { addRecipePhotos } from './photoRepository'
import { linkDishToRecipe } from './planRepository'
import { appendVariant, findRecipe, insertRecipes, setCurrentVariant, updateRecipe } from './recipeRepository'
import { findVariant, renameVariant } from './variantRepository'

async function saveNewRecipe(transaction, variantFields, tagEdits) {
  const variant = createFirstVariant(variantFields)
  await insertRecipes(transaction, [{ variant, tagEdits, originalText: variantFields.source?.text || null }])
  return variant
}

function hasSameContent(first, second) {
  const serializeAdvice = ({ labelChecks, safetyNotes }) => JSON.stringify([labelChecks, safetyNotes])
  return isSameRecipeText(first.recipeText, second.recipeText) && serializeAdvice(first) === serializeAdvice(second)
}

async function saveNextVariant(transaction, variantFields, draftEdits) {
  // Another draft of the recipe may have been saved since this one started.
  const { variant: currentVariant, tagEdits: savedEdits } = await findRecipe(transaction, variantFields.recipeId)
  const tagEdits = mergeTagEdits({ baseEdits: variantFields.baseTagEdits, draftEdits, savedEdits })

  const parentVariant = await findVariant(transaction, variantFields.parentVariantId)
  // Tags, dismissals and a typed label create no variant.
  if (hasSameContent(parentVariant, variantFields)) {
    const label = variantFields.label.trim()
    if (label && variantFields.origin !== 'assistant') await renameVariant(transaction, parentVariant.id, label)
    await setCurrentVariant(transaction, currentVariant, tagEdits)
    return parentVariant
  }

  const changeSummary =
    variantFields.changeSummary || summarizeChanges(parentVariant.recipeText, variantFields.recipeText)
  const variant = createChildVariant(parentVariant, { ...variantFields, changeSummary })
  await appendVariant(transaction, variant, tagEdits)
  if (variant.recipeText.servings !== currentVariant.recipeText.servings) {
    await updateRecipe(transaction, variant.recipeId, { selectedServings: null })
  }
  return variant
}

/** Turns a reviewed draft into the current variant of `recipeId` and removes the draft, in one transaction. */
export function commitDraft(database, draft, { recipeId, recipeText, findings }) {
  const variantFields = { ...draft, recipeId, recipeText, createdAt: new Date().toISOString() }
  const tagEdits = addTags(draft.tagEdits, draft.tagInput)
  const saveVariant = draft.recipeId ? saveNextVariant : saveNewRecipe
  return database.runTransaction(async transaction => {
    const variant = await saveVariant(transaction, variantFields, tagEdits)
    await addRecipePhotos(transaction, recipeId, draft.photoIds)
    await saveFindings(transaction, { recipeId, variantId: variant.id, findings })
    if (variant.id === draft.id) await markChangesApplied(transaction, draft.agreedChangeIds)
    await linkDishToRecipe(transaction, draft.id, variant)
    await deleteDraft(transaction, draft.id)
  })
}
