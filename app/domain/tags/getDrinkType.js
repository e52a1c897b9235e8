import { createTagFinder } from './createTagFinder'
import { ALCOHOL_FAMILIES } from './tagFoods'
import { DRINK_TYPE_PHRASES } from './tagWords'

const COMPONENT_TYPES = new Set(['syrup', 'infusion', 'garnish'])
const MIXING_WORDS = new Set(['ice', 'shaker', 'rock'])

const findDrinkTypes = createTagFinder(DRINK_TYPE_PHRASES)

/**
 * @param {import('./getRecipeTraits').RecipeTraits} traits
 * @returns {string} "cocktail", "mocktail" or a key of DRINK_TYPE_PHRASES.
 */
export function getDrinkType({ dishTokens, entries, steps }) {
  const namedType = findDrinkTypes(dishTokens).at(-1)?.tag
  if (!entries.some(entry => ALCOHOL_FAMILIES.has(entry.food.family))) return namedType ?? 'mocktail'
  // Brandied cherries are a garnish, but a drink named "Oliver's Twist" is mixed with ice.
  const isMixed = steps.some(step => step.tokens.some(token => MIXING_WORDS.has(token.lemma)))
  return COMPONENT_TYPES.has(namedType) && !isMixed ? namedType : 'cocktail'
}
