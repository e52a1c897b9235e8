import { hasLemma } from '../text/tokenQueries'
import { createWordSet } from '../text/wordLists'
import { hasTrait } from './foodTable'

/** These mark a solid that is named after a liquid: "coffee beans", "tea bags". */
const SOLID_WORDS = createWordSet('bag bean granule powder')

/** These mark a liquid that is named after a solid: "mango puree". */
export const LIQUID_WORDS = createWordSet(`
  bitter brine cordial cream juice juiced liqueur milk nectar puree shrub solution syrup tea water
`)

/**
 * Tells whether `food`, in the form that `nameTokens` give it, pours.
 * @returns {'liquid' | 'solid' | null} Null for an unknown food, and for a sauce or paste.
 */
export function getFoodState(food, nameTokens) {
  if (food && SOLID_WORDS.has(nameTokens.at(-1)?.lemma)) return 'solid'
  if (hasTrait(food, 'liquid')) return 'liquid'
  if (food && !hasTrait(food, 'solid')) return null
  if (hasLemma(nameTokens, LIQUID_WORDS)) return 'liquid'
  return food ? 'solid' : null
}
