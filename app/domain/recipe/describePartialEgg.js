import { getGramsPerCup, getGramsPerPiece } from '../foods/figures/foodFigures'
import { EPSILON, roundToFraction } from '../parsing/quantities/rounding'
import { formatMeasure } from '../parsing/units/formatMeasure'
import { roundToImperial } from '../parsing/units/roundToImperial'
import { roundToMetric } from '../parsing/units/roundToMetric'
import { getCupCount, getUnit } from '../parsing/units/units'
import { getViewSystem } from '../parsing/units/unitViews'
import { inflectWord } from '../text/inflection'

function formatEggAmount(grams, gramsPerCup, options) {
  const system = getViewSystem(options.units) ?? (options.isMetricRecipe ? 'metric' : 'imperial')
  if (system === 'metric') return formatMeasure(roundToMetric({ value: grams, unit: getUnit('gram') }, {}))
  const unit = getUnit('milliliter')
  const volume = { value: grams / gramsPerCup / getCupCount(1, unit), unit }
  return formatMeasure(roundToImperial(volume, { tablespoon: options.tablespoon }))
}

/**
 * Says how to measure the fraction of an egg, yolk or white that scaling leaves. Returns null for any other line.
 * @param {import('./types').Ingredient} ingredient
 * @param {import('../parsing/amounts/measureEdits').DisplayOptions} options
 */
export function describePartialEgg(ingredient, options) {
  const { food, quantity, quantityMax, unit } = ingredient
  if (!options.isScaled || food?.family !== 'egg' || !quantity || quantityMax || unit) return null
  const count = roundToFraction(options.factor.mul(quantity.num, quantity.den).valueOf())
  const wholeCount = Math.floor(count)
  const [gramsPerPiece, gramsPerCup] = [getGramsPerPiece(ingredient), getGramsPerCup(ingredient)]
  const isCooked = ingredient.tokens.some(({ lemma }) => lemma === 'boiled' || lemma === 'cooked')
  if (count - wholeCount < EPSILON || !gramsPerPiece || !gramsPerCup || isCooked) return null
  const part = `${formatEggAmount((count - wholeCount) * gramsPerPiece, gramsPerCup, options)} beaten ${food.id}`
  return wholeCount === 0
    ? `Use about ${part}`
    : `Use ${wholeCount} ${inflectWord(food.id, wholeCount)} plus about ${part}`
}
