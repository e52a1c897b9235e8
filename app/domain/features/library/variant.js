import { parseRecipe } from '../../recipe/parseRecipe'
import { suggestStyle } from '../tags/suggestStyle'

/** @import { ParsedRecipe, RecipeText } from '../../recipe/types' */

/**
 * One immutable version of a recipe.
 * @typedef {object} Variant
 * @property {string} id
 * @property {string} recipeId
 * @property {string | null} parentVariantId
 * @property {string} createdAt
 * @property {string} label
 * @property {string} changeSummary
 * @property {PreferenceRef[]} shapedBy
 * @property {string[]} labelChecks The assistant's advice on which product labels to read.
 * @property {string[]} safetyNotes The assistant's food safety advice.
 * @property {RecipeText} recipeText
 * @property {ParsedRecipe} parsedRecipe
 */

/**
 * A copy of a rule or taste as it was when it shaped a variant.
 * @typedef {{ id: string, kind: string, subject: string, member?: string | null }} PreferenceRef
 */

/**
 * Only a first variant gets a suggested register and effort, so a style that the cook clears later stays clear.
 * @returns {Variant}
 */
export function createFirstVariant({
  id,
  recipeId,
  createdAt,
  recipeText,
  shapedBy = [],
  labelChecks = [],
  safetyNotes = [],
}) {
  const parsedRecipe = parseRecipe(recipeText)
  const suggestedStyle = suggestStyle(parsedRecipe)
  const style = {
    register: recipeText.register ?? suggestedStyle.register,
    effort: recipeText.effort ?? suggestedStyle.effort,
  }
  return {
    id,
    recipeId,
    parentVariantId: null,
    createdAt,
    label: 'Original',
    changeSummary: '',
    shapedBy,
    labelChecks,
    safetyNotes,
    recipeText: { ...recipeText, ...style },
    parsedRecipe: { ...parsedRecipe, ...style },
  }
}

/** @returns {Variant} */
export function createChildVariant(
  parentVariant,
  { id, createdAt, label, changeSummary, shapedBy, labelChecks = [], safetyNotes = [], recipeText },
) {
  return {
    id,
    recipeId: parentVariant.recipeId,
    parentVariantId: parentVariant.id,
    createdAt,
    label: label.trim() || 'Edited',
    changeSummary,
    shapedBy,
    labelChecks,
    safetyNotes,
    recipeText,
    parsedRecipe: parseRecipe(recipeText),
  }
}
