import { hasTrait } from '../../foods/foodTable'

/**
 * The parser reads the last word of "2 garlic cloves" as a unit. In "4 short ribs" and "2 cinnamon sticks" that word
 * says which product to buy, so this moves it back into the name.
 * @param {import('../../recipe/types').Ingredient} ingredient
 */
export function restoreTrailingNoun(ingredient) {
  const { tokens, name, amounts } = ingredient
  const countAmount = amounts.find(amount => !amount.isFixed)
  const item = countAmount?.item
  if (!item || item.unitIndex <= item.foodIndex) return ingredient

  const noun = tokens[item.unitIndex]
  const food = ingredient.phrases.find(match => match.endIndex === item.unitIndex + 1)?.food
  if (!food || !(hasTrait(food, 'animal') || food.id.endsWith(noun.lemma))) return ingredient
  return {
    ...ingredient,
    name: `${name} ${noun.text}`,
    unit: null,
    amounts: amounts.map(amount => (amount === countAmount ? { ...amount, unit: null } : amount)),
  }
}
