import { singularizeWord } from '../../text/inflection'
import {
  getPreviousTerm,
  getTerm,
  getTermsBefore,
  getTermsFrom,
  getTokensBefore,
  skipTerms,
} from '../../text/tokenQueries'
import { getClauseTerms, isItemSize, isRate } from '../amounts/amountRoles'
import { APPROXIMATION_TERMS, PORTION_NOUNS } from '../amounts/amountWords'
import { findAmounts } from '../amounts/findAmounts'
import { isEquipmentAmount } from '../amounts/isEquipmentAmount'
import { readNounPhrase } from '../amounts/readNounPhrase'
import { ONE } from '../quantities/readQuantity'
import { getBaseValue, getUnit, readUnit } from '../units/units'
import {
  COOKING_SURFACES,
  MIXTURE_NOUNS,
  NON_PORTION_NOUNS,
  PARTITIVE_TERMS,
  PIECE_COUNT_INTRODUCERS,
  PORTIONING_VERBS,
  SHAPING_VERBS,
  SINGLE_PIECE_TERMS,
  SIZE_INTRODUCERS,
} from './stepWords'

// In milliliters or grams: enough batter for one large pancake.
const MAX_PORTION_SIZE = 125
// From "steps" to the last number of "steps 1 and 2".
const STEP_NUMBER_DISTANCE = 3

/** Rules out "on each side" and "1 tsp each salt and pepper". */
function isDistributiveEach(tokens, index) {
  const unitIndex = getTerm(tokens, index - 1) === '.' ? index - 2 : index - 1
  return !NON_PORTION_NOUNS.has(getTerm(tokens, index + 1)) && !readUnit(tokens, unitIndex)?.unit.system
}

/** Whether the amount at `index` is one side of a ratio: "20 minutes per 500 g", "1 cup for every 2 lb". */
function isRatioTerm(tokens, index) {
  const termsBefore = getTermsBefore(tokens, index)
  if (termsBefore[0] === 'per' || termsBefore[0] === 'every') return true
  const terms = [...termsBefore.reverse(), ...getTermsFrom(tokens, index)]
  return terms.some((term, offset) => term === 'every' && terms[offset - 1] === 'for')
}

/** Whether the sentence gives `amount` for each piece: "Top each with 1 tbsp", "Spoon 1/4 cup into each shell". */
function isPerPiece(tokens, amount) {
  const { startIndex } = amount.measure
  const termsAfter = amount.item ? getTermsFrom(tokens, amount.endIndex) : getClauseTerms(tokens, amount)
  const offsetAfter = termsAfter.indexOf('each')
  const offsetBefore = getTermsBefore(tokens, startIndex).indexOf('each')
  return (
    isRate(tokens, amount) ||
    isRatioTerm(tokens, startIndex) ||
    (offsetAfter > 0 && isDistributiveEach(tokens, amount.endIndex + offsetAfter)) ||
    (offsetBefore >= 0 && isDistributiveEach(tokens, startIndex - 1 - offsetBefore))
  )
}

/** Whether the clause after `amount` names a single piece of a counted ingredient: "on a tortilla". */
function hasSingleTarget(tokens, amount, ingredientsByNoun) {
  return getClauseTerms(tokens, amount).some(
    (term, offset, terms) => SINGLE_PIECE_TERMS.has(terms[offset - 1]) && ingredientsByNoun.get(term)?.unit === null,
  )
}

/** Whether a weight or volume is the size of what the step shapes: "Divide into 60 g lumps", "into balls of 50 g". */
function isShapedSize(tokens, { startIndex }) {
  const previousTerm = getPreviousTerm(tokens, startIndex, SIZE_INTRODUCERS)
  if (previousTerm !== 'into' && !PORTION_NOUNS.has(singularizeWord(previousTerm))) return false
  return getTermsBefore(tokens, startIndex).some(term => SHAPING_VERBS.has(term))
}

/** Whether a weight or volume is one portion: "Drop 2 tbsp of dough onto the tray", "Pour 1/4 cup on a griddle". */
function isPortion(tokens, amount, ingredientsByNoun) {
  const { measure, endIndex } = amount
  const { headIndex } = readNounPhrase(tokens, skipTerms(tokens, endIndex, PARTITIVE_TERMS))
  // "Cut the butter into 2 cups flour" shapes nothing.
  if (isShapedSize(tokens, measure)) return !ingredientsByNoun.has(tokens[headIndex]?.lemma)
  if (getBaseValue(measure.value, measure.unit) > MAX_PORTION_SIZE) return false
  if (!getTermsBefore(tokens, measure.startIndex).some(term => PORTIONING_VERBS.has(term))) return false
  if (headIndex < 0 && getClauseTerms(tokens, amount).some(term => COOKING_SURFACES.has(term))) return true
  return MIXTURE_NOUNS.has(getTerm(tokens, headIndex)) || hasSingleTarget(tokens, amount, ingredientsByNoun)
}

/** Whether a weight or volume is the size inside a count: "2 (6 oz) fillets", "1 can (14 oz) tomatoes". */
function isSizeOfCountedItem({ measure }, item) {
  if (!item) return false
  return measure.startIndex < (item.unit?.countType === 'package' ? item.foodIndex : item.nounIndexes[0])
}

/** Returns the listed ingredient that a count refers to, or undefined. */
function findCountedIngredient(tokens, { item, measure }, ingredientsByNoun) {
  // "2 of the eggs" is a count, and "1/2 of the eggs" a proportion.
  const foodIndex =
    item.unit || measure.value.gte(ONE) ? skipTerms(tokens, item.foodIndex, PARTITIVE_TERMS) : item.foodIndex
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
  const isStepNumber = getTokensBefore(tokens, startIndex, STEP_NUMBER_DISTANCE).some(({ lemma }) => lemma === 'step')
  if (PIECE_COUNT_INTRODUCERS.has(introducer) || (isStepNumber && introducer === 'and')) return false
  const { quantity } = ingredient
  if (quantity && value.equals(quantity.num, quantity.den)) return true
  // "Place one tortilla in the pan" and "Dip 2 slices ... Repeat" describe one round of work.
  const isSinglePiece = value.lte(ONE) && (tokens[startIndex].type === 'word' || PORTIONING_VERBS.has(introducer))
  return !isSinglePiece && !isRepeated && !isPerPiece(tokens, amount)
}

/**
 * Finds the amounts of a step that scale or convert.
 * @param {import('../amounts/readMeasure').SourceLine} line
 * @param {Map<string, import('../../recipe/types').Ingredient>} ingredientsByNoun
 * @param {import('../amounts/findAmounts').Amount[]} [amounts] Every amount in `line`, if already found.
 * @returns {import('../amounts/findAmounts').Amount[]}
 */
export function findStepAmounts(line, ingredientsByNoun, amounts = findAmounts(line)) {
  const { tokens } = line
  const candidates = amounts.filter(amount => !isEquipmentAmount(tokens, amount))
  const isRepeated = candidates.length > 0 && tokens.some(token => token.normalized === 'repeat')
  return candidates.flatMap((amount, index) => {
    if (amount.item) return isFoodCount(tokens, amount, { ingredientsByNoun, isRepeated }) ? [amount] : []
    const isSize = isSizeOfCountedItem(amount, candidates[index - 1]?.item) || isItemSize(tokens, amount)
    const isFixed = isSize || isPerPiece(tokens, amount) || isPortion(tokens, amount, ingredientsByNoun)
    return [{ ...amount, isFixed }]
  })
}
