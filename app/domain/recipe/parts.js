import { formatDuration } from '../parsing/durations/durations'

export function getPartName(part, partIndex) {
  return part.name || `Part ${partIndex + 1}`
}

export function describeLeadTime({ leadTimeMinutes }) {
  return leadTimeMinutes > 0 ? `Start ${formatDuration(leadTimeMinutes)} ahead` : null
}

/** @returns {import('./types').Ingredient[]} Without headings. */
export function listPartIngredients(parsedPart) {
  return parsedPart.ingredients.filter(line => !line.isHeading)
}

/** @returns {import('./types').Ingredient[]} The lines of every part, without headings. */
export function listIngredients(parsedRecipe) {
  return parsedRecipe.parts.flatMap(listPartIngredients)
}
