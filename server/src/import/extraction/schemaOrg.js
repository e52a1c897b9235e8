import { parseJson } from '../parseJson.js'

/** The normalized properties that hold each field: the standard one, then superseded and misspelled ones. */
export const TERMS_BY_FIELD = {
  title: ['name', 'headline'],
  ingredients: ['recipeingredient', 'recipeingredients', 'ingredients', 'ingredient'],
  steps: ['recipeinstructions', 'recipeinstruction', 'instructions', 'step', 'steps'],
  yieldText: ['recipeyield', 'yield'],
  imageUrl: ['image', 'thumbnailurl'],
  description: ['description'],
  authorNotes: ['recipenotes', 'notes'],
  sourceName: ['author'],
  prepMinutes: ['preptime'],
  cookMinutes: ['cooktime', 'performtime'],
  totalMinutes: ['totaltime'],
}

/** PHP encodes an array with gaps as an object with numeric keys, and some templates encode a list twice. */
function unwrapValue(value) {
  if (typeof value === 'string') return /^\[["{]/.test(value) ? (parseJson(value) ?? value) : value
  if (!value || Array.isArray(value)) return value
  return value['@value'] ?? (/^\d+$/.test(Object.keys(value)[0]) ? Object.values(value) : value)
}

/** Any schema.org property may hold nothing, one value or a list. */
export function toArray(value) {
  const content = unwrapValue(value) ?? []
  return Array.isArray(content) ? content.flatMap(toArray) : [content]
}

/** "schema:Recipe" and "https://schema.org/Recipe" both give "Recipe". */
export function removeNamespace(term) {
  return term.split(/[/:]/).findLast(Boolean) ?? ''
}

/** Sites vary the letter case and the namespace of a term: "schema:RecipeYield" gives "recipeyield". */
export function normalizeTerm(term) {
  return removeNamespace(term).toLowerCase()
}

export function isRecipeType(type) {
  return typeof type === 'string' && normalizeTerm(type) === 'recipe'
}
