import { MAX_SERVINGS } from './limits'

const BATCH_SIZES = [
  { label: 'Half', factor: 0.5 },
  { label: 'As written', factor: 1 },
  { label: 'Double', factor: 2 },
  { label: 'Triple', factor: 3 },
  { label: 'Four times', factor: 4 },
  { label: 'Eight times', factor: 8 },
]

export function formatServings(servings) {
  return `${servings} ${servings === 1 ? 'serving' : 'servings'}`
}

/** Returns the servings at which the cook last viewed a saved recipe. */
export function getCurrentServings(recipe) {
  return recipe.selectedServings ?? recipe.variant.recipeText.servings
}

/** Returns the usual multiples of `baseServings` that are whole and within the limit. */
export function listBatchSizes(baseServings) {
  return BATCH_SIZES.map(({ label, factor }) => ({ label, servings: baseServings * factor })).filter(
    ({ servings }) => Number.isInteger(servings) && servings <= MAX_SERVINGS,
  )
}
