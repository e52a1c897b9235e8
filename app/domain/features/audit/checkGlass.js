import { createWordSet } from '../../text/wordLists'
import { getDrinkType } from '../tags/getDrinkType'
import { getRecipeTraits } from '../tags/getRecipeTraits'

const MIXED_DRINK_TYPES = createWordSet('cocktail mocktail')

/** Reports a cocktail or mocktail whose drink spec names no glass. */
export function checkGlass(recipe) {
  if (recipe.kind !== 'drink' || recipe.drinkSpec?.glass?.trim()) return []
  if (!MIXED_DRINK_TYPES.has(getDrinkType(getRecipeTraits(recipe)))) return []
  const message = 'No glass is chosen for this drink.'
  return [{ type: 'other', key: 'other:glass', message, lineLabel: 'Glass', lineText: '', location: null }]
}
