import { formatDuration } from '../../parsing/durations/durations'
import { DRINK_METHODS } from '../../recipe/drinkMethods'

/** @import { RecipeText } from '../../recipe/types' */

/**
 * RecipeText as the editor holds it: exactly what was typed, valid or not.
 * @typedef {object} RecipeForm
 * @property {string} title
 * @property {'food' | 'drink'} kind
 * @property {string} servings
 * @property {string | null} register
 * @property {string | null} effort
 * @property {{ name: string, leadTimeHours: string, ingredients: string, steps: string }[]} parts
 * @property {{ method: string | null, glass: string, dilutionPct: string }} drinkSpec
 * @property {string} techniqueSummary
 * @property {{ ingredient: string, options: string[] }[]} substitutionLadder
 * @property {string} sourceUrl
 * @property {string} sourceName
 * @property {string} description
 * @property {string} authorNotes
 * @property {string} prepMinutes A length of time, such as "45" or "1 h 30 min", like the next two.
 * @property {string} cookMinutes
 * @property {string} totalMinutes
 * @property {string} yieldText
 */

export const EMPTY_PART_FORM = { name: '', leadTimeHours: '', ingredients: '', steps: '' }

function createPartForm({ name, leadTimeMinutes, ingredients, steps }) {
  return {
    name,
    // Two decimals are enough to round back to the same minute.
    leadTimeHours: leadTimeMinutes > 0 ? String(Number((leadTimeMinutes / 60).toFixed(2))) : '',
    ingredients: ingredients.join('\n'),
    steps: steps.join('\n'),
  }
}

function formatTimeField(minutes) {
  return minutes ? formatDuration(minutes) : ''
}

function createDrinkSpecForm(drinkSpec) {
  if (!drinkSpec) return { method: null, glass: '', dilutionPct: '' }
  const { method, glass, dilutionPct } = drinkSpec
  // The default stays an empty field, so that it follows a change of method.
  const isDefaultDilution = dilutionPct === DRINK_METHODS[method].defaultDilutionPct
  return { method, glass, dilutionPct: isDefaultDilution ? '' : String(dilutionPct) }
}

/**
 * @param {RecipeText} recipeText Its `servings` may be null.
 * @returns {RecipeForm}
 */
export function createRecipeForm(recipeText) {
  return {
    title: recipeText.title,
    kind: recipeText.kind,
    servings: String(recipeText.servings ?? ''),
    register: recipeText.register ?? null,
    effort: recipeText.effort ?? null,
    parts: recipeText.parts.map(createPartForm),
    drinkSpec: createDrinkSpecForm(recipeText.drinkSpec),
    techniqueSummary: recipeText.techniqueSummary ?? '',
    substitutionLadder: recipeText.substitutionLadder ?? [],
    sourceUrl: recipeText.sourceUrl ?? '',
    sourceName: recipeText.sourceName ?? '',
    description: recipeText.description ?? '',
    authorNotes: recipeText.authorNotes ?? '',
    prepMinutes: formatTimeField(recipeText.prepMinutes),
    cookMinutes: formatTimeField(recipeText.cookMinutes),
    totalMinutes: formatTimeField(recipeText.totalMinutes),
    yieldText: recipeText.yieldText ?? '',
  }
}

/** Whether a recipe has any ingredient or step. Accepts a RecipeForm, RecipeText or ParsedRecipe. */
export function hasLines({ parts }) {
  return parts.some(part => part.ingredients.length > 0 || part.steps.length > 0)
}

export function isSameRecipeText(first, second) {
  return JSON.stringify(createRecipeForm(first)) === JSON.stringify(createRecipeForm(second))
}

/** Returns the character range of line `lineIndex` in the text of a multi-line field. */
export function getLineRange(fieldText, lineIndex) {
  const lines = fieldText.split('\n').slice(0, lineIndex + 1)
  const end = lines.join('\n').length
  return { start: end - lines.at(-1).length, end }
}
