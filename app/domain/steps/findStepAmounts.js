import { getClauseTerms, isEquipmentAmount, isItemSize, isRate } from '../amounts/amountRoles'
import { APPROXIMATION_TERMS } from '../amounts/amountWords'
import { findAmounts } from '../amounts/findAmounts'
import { readNounPhrase } from '../amounts/readNounPhrase'
import { ONE } from '../quantities/readQuantity'
import { getPreviousTerm, getTerm, getTermsBefore, getTermsFrom, skipTerms } from '../text/tokenQueries'
import { getBaseValue, getUnit, readUnit } from '../units/units'
import {
  NON_PORTION_NOUNS,
  PIECE_COUNT_INTRODUCERS,
  PORTIONED_FOODS,
  PORTIONING_VERBS,
  SHAPING_VERBS,
  PARTITIVE_TERMS,
} from './stepWords'

// In milliliters or grams: enough batter for one large pancake.
const MAX_PORTION_SIZE = 125

/** Rules out "on each side" and "1 tsp each salt and pepper". */
function isDistributiveEach(tokens, index) {
  const unitIndex = getTerm(tokens, index - 1) === '.' ? index - 2 : index - 1
  return !NON_PORTION_NOUNS.has(getTerm(tokens, index + 1)) && !readUnit(tokens, unitIndex)?.unit.system
}

/** Whether the sentence gives `amount` for each piece: "Top each with 1 tbsp", "Spoon 1/4 cup into each shell". */
function isPerPiece(tokens, amount) {
  const { startIndex } = amount.measure
  const termsAfter = amount.item ? getTermsFrom(tokens, amount.endIndex) : getClauseTerms(tokens, amount)
  const offsetAfter = termsAfter.indexOf('each')
  const offsetBefore = getTermsBefore(tokens, startIndex).indexOf('each')
  return (
    isRate(tokens, amount) ||
    getTerm(tokens, startIndex - 1) === 'every' ||
    (offsetAfter > 0 && isDistributiveEach(tokens, amount.endIndex + offsetAfter)) ||
    (offsetBefore >= 0 && isDistributiveEach(tokens, startIndex - 1 - offsetBefore))
  )
}

/** Whether a weight or volume is one portion: "Drop 2 tbsp of dough onto the tray", "Divide into 60 g lumps". */
function isPortion(tokens, { measure, endIndex }) {
  const termsBefore = getTermsBefore(tokens, measure.startIndex)
  if (termsBefore[0] === 'into') return termsBefore.some(term => SHAPING_VERBS.has(term))
  const { headIndex } = readNounPhrase(tokens, skipTerms(tokens, endIndex, PARTITIVE_TERMS))
  if (!PORTIONED_FOODS.has(getTerm(tokens, headIndex))) return false
  return (
    getBaseValue(measure.value, measure.unit) <= MAX_PORTION_SIZE &&
    termsBefore.some(term => PORTIONING_VERBS.has(term))
  )
}

/** Whether a weight or volume is the size inside a count: "2 (6 oz) fillets", "1 can (14 oz) tomatoes". */
function isSizeOfCountedItem({ measure }, item) {
  if (!item) return false
  return measure.startIndex < (item.unit?.countType === 'package' ? item.foodIndex : item.nounIndexes[0])
}

/** Returns the listed ingredient that a count refers to, or undefined. */
function findCountedIngredient(tokens, { item }, ingredientsByNoun) {
  const foodIndex = item.unit ? skipTerms(tokens, item.foodIndex, PARTITIVE_TERMS) : item.foodIndex
  const { headIndex } = readNounPhrase(tokens, foodIndex)
  const noun = tokens.slice(foodIndex, headIndex + 1).findLast(token => ingredientsByNoun.has(token.lemma))
  return ingredientsByNoun.get(noun?.lemma)
}

/** Whether a count is a proportion: "2 parts gin", or "1/3 milk" of a measured ingredient. */
function isProportion({ unit, measure }, ingredient) {
  return unit ? unit.name === 'part' : measure.value.lt(ONE) && Boolean(getUnit(ingredient.unit)?.system)
}

function isFoodCount(tokens, amount, { ingredientsByNoun, isRepeated }) {
  const { value, startIndex } = amount.measure
  const ingredient = findCountedIngredient(tokens, amount, ingredientsByNoun)
  if (!ingredient || isProportion(amount, ingredient) || isRate(tokens, amount)) return false
  const introducer = getPreviousTerm(tokens, startIndex, APPROXIMATION_TERMS)
  if (PIECE_COUNT_INTRODUCERS.has(introducer)) return false
  const { quantity } = ingredient
  if (quantity && value.equals(quantity.num, quantity.den)) return true
  // "Place one tortilla in the pan" and "Dip 2 slices ... Repeat" describe one round of work.
  const isSinglePiece = value.lte(ONE) && (tokens[startIndex].type === 'word' || PORTIONING_VERBS.has(introducer))
  return !isSinglePiece && !isRepeated && !isPerPiece(tokens, amount)
}

/**
 * Finds the amounts of a step that scale or convert.
 * @param {import('../amounts/readMeasure').SourceLine} line
 * @param {Map<string, import('../recipe/types').Ingredient>} ingredientsByNoun
 * @returns {import('../amounts/findAmounts').Amount[]}
 */
export function findStepAmounts(line, ingredientsByNoun) {
  const { tokens } = line
  const candidates = findAmounts(line).filter(amount => !isEquipmentAmount(tokens, amount))
  const isRepeated = candidates.length > 0 && tokens.some(token => token.normalized === 'repeat')
  return candidates.flatMap((amount, index) => {
    if (amount.item) return isFoodCount(tokens, amount, { ingredientsByNoun, isRepeated }) ? [amount] : []
    const isSize = isSizeOfCountedItem(amount, candidates[index - 1]?.item) || isItemSize(tokens, amount)
    return [{ ...amount, isFixed: isSize || isPerPiece(tokens, amount) || isPortion(tokens, amount) }]
  })
}
