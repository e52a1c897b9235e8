import { hasTrait } from '../../foods/foodTable'
import { listMeasures } from '../../recipe/listMeasures'
import { hasLemma } from '../../text/tokenQueries'
import { SMALL_AMOUNT_WORDS, SUPPLY_NOUNS } from './nutritionWords'

const CALORIES_PER_GRAM = { lowCalorie: 0.3, other: 2.5 }
const GRAMS_BY_COUNT_TYPE = { approximate: 10, piece: 50, package: 300 }
const UNMEASURED_GRAMS_PER_SERVING = 50

function guessGrams(ingredient, servings) {
  const [measure] = listMeasures(ingredient)
  if (!measure) {
    const isSubstantial = hasTrait(ingredient.food, 'substantial') && !hasLemma(ingredient.tokens, SMALL_AMOUNT_WORDS)
    return isSubstantial ? UNMEASURED_GRAMS_PER_SERVING * servings : 0
  }
  const { value, unit, sizes } = measure
  const statedSize = sizes ? sizes[0].value.valueOf() * sizes[0].unit.size : unit?.size
  return value.valueOf() * (statedSize ?? GRAMS_BY_COUNT_TYPE[unit?.countType ?? 'piece'])
}

/** Guesses the order of magnitude of a line that cannot be counted, only to judge whether leaving it out matters. */
export function guessCalories(ingredient, servings) {
  const { food, headWords } = ingredient
  if (!food && [...headWords].some(word => SUPPLY_NOUNS.has(word))) return 0
  if (hasTrait(food, 'addedToTaste') && food.family !== 'oil') return 0
  return guessGrams(ingredient, servings) * CALORIES_PER_GRAM[hasTrait(food, 'lowCalorie') ? 'lowCalorie' : 'other']
}
