import { getTerm } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { getCourse, getMethod } from '../tags/classifyDish'
import { getPastaTag, getProteinTag } from '../tags/getMainIngredient'
import { getRecipeTraits } from '../tags/getRecipeTraits'
import { getRestMinutes } from './phases'

/** How well a finished dish waits, from worst to best. */
export const HOLDING_TYPES = ['immediate', 'warm', 'reheatable', 'cold', 'storable']

const STORABLE_COURSES = createWordSet('bread dessert preserve sauce')
const REHEATABLE_TAGS = new Set(['soup', 'stew', 'curry', 'braise', 'slow cooker'])
const IMMEDIATE_TAGS = createWordSet('deep-fry fish noodles pan-fry pasta pizza sandwich seafood stir-fry')
const URGENCY_WORDS = createWordSet('hot immediately right straight')
const MIN_COOLING_MINUTES = 60

function isServedAtOnce({ sentences }) {
  return sentences.some(({ tokens }) =>
    tokens.some((token, index) => token.normalized === 'serve' && URGENCY_WORDS.has(getTerm(tokens, index + 1))),
  )
}

/**
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @param {import('./types').Phase[]} phases Those of all its steps, in order.
 * @returns {string} One of HOLDING_TYPES.
 */
export function getHolding(recipe, phases) {
  if (recipe.kind === 'drink') return 'cold'
  const traits = getRecipeTraits(recipe)
  const course = getCourse(traits)
  const method = getMethod(traits)
  const lastCookingIndex = phases.findLastIndex(({ type }) => type !== 'prep' && type !== 'rest')
  const isCooked = lastCookingIndex !== -1

  if (getRestMinutes(phases.slice(lastCookingIndex + 1)) >= MIN_COOLING_MINUTES) return 'storable'
  if (STORABLE_COURSES.has(course) && !isServedAtOnce(recipe)) return 'storable'
  if (!isCooked || course === 'salad') return 'cold'
  if (REHEATABLE_TAGS.has(course) || REHEATABLE_TAGS.has(method)) return 'reheatable'
  const isBaked = phases[lastCookingIndex].type === 'oven'
  const tags = [course, method, getProteinTag(traits), isBaked ? null : getPastaTag(traits)]
  return isServedAtOnce(recipe) || tags.some(tag => IMMEDIATE_TAGS.has(tag)) ? 'immediate' : 'warm'
}
