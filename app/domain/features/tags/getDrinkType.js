import { hasTrait } from '../../foods/foodTable'
import { buildKeyIndex, findPhrases } from '../../text/findPhrases'
import { hasLemma } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { DRINK_TYPE_PHRASES, MIXING_WORDS } from './tagWords'

const COMPONENT_TYPES = createWordSet('syrup infusion garnish')

const drinkTypeIndex = buildKeyIndex(DRINK_TYPE_PHRASES)

/**
 * @param {import('./getRecipeTraits').RecipeTraits} traits
 * @returns {string} "cocktail", "mocktail" or a key of DRINK_TYPE_PHRASES.
 */
export function getDrinkType({ dishTokens, lines, steps }) {
  const namedType = findPhrases(drinkTypeIndex, dishTokens).at(-1)?.value
  if (!lines.some(line => hasTrait(line.food, 'alcoholic'))) return namedType ?? 'mocktail'
  // Brandied cherries are a garnish, but a cocktail with "twist" in its name is mixed with ice.
  const isMixed = steps.some(step => hasLemma(step.tokens, MIXING_WORDS))
  return COMPONENT_TYPES.has(namedType) && !isMixed ? namedType : 'cocktail'
}
