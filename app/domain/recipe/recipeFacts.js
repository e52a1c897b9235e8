import { SERVING_NOUNS } from '../parsing/amounts/amountWords'
import { formatDuration } from '../parsing/durations/durations'
import { capitalizeText } from '../text/strings'
import { tokenizeText } from '../text/tokenizeText'
import { formatOwnYield, formatYield, isCountedInYield } from './recipeYield'
import { SERVING_VERBS } from './yieldWords'

/** @import { ParsedRecipe } from './types' */

const TIME_LABELS = { prepMinutes: 'Prep', cookMinutes: 'Cook', totalMinutes: 'Total' }

/** Returns "Prep 15 min" and the like, for each time that `recipe` has. */
export function listStatedTimes(recipe) {
  return Object.entries(TIME_LABELS)
    .filter(([field]) => recipe[field] > 0)
    .map(([field, label]) => `${label} ${formatDuration(recipe[field])}`)
}

function isServingsToken({ type, lemma, normalized }) {
  return type === 'symbol' || SERVING_NOUNS.has(lemma) || SERVING_VERBS.has(normalized)
}

/**
 * Returns the author's yield for display at `servings`, or null if it adds nothing to formatYield.
 * @param {ParsedRecipe} recipe
 */
export function describeYield(recipe, servings) {
  if (servings !== recipe.servings)
    return isCountedInYield(recipe) ? null : formatOwnYield(recipe, { servings, units: 'original' })
  const { yieldText } = recipe
  if (isCountedInYield(recipe) && yieldText.endsWith(formatYield(recipe, servings))) return null
  const tokens = tokenizeText(yieldText ?? '').filter(token => !isServingsToken(token))
  if (tokens.length === 0 || (tokens.length === 1 && tokens[0].type === 'number')) return null
  return capitalizeText(yieldText)
}
