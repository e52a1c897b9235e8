import { getClauseTerms, isEquipmentAmount, isItemSize, isRate } from '../amounts/amountRoles'
import { APPROXIMATION_TERMS } from '../amounts/amountWords'
import { findAmounts } from '../amounts/findAmounts'
import { readNounPhrase } from '../amounts/readNounPhrase'
import { ONE } from '../quantities/readQuantity'
import { getPreviousTerm, getTerm, getTermsBefore, skipTerms } from '../text/tokenQueries'
import { createWordSet } from '../text/wordSet'
import { readUnit } from '../units/units'
import { NON_PORTION_NOUNS, PIECE_COUNT_INTRODUCERS } from './stepWords'

const PARTITIVE_TERMS = createWordSet('of the your')

/** Whether the sentence gives `amount` for each piece: "Top each with 1 tbsp", "Spoon 1/4 cup into each shell". */
function isPerPiece(tokens, amount) {
  if (isRate(tokens, amount)) return true
  const termsAfter = getClauseTerms(tokens, amount)
  const eachIndex = termsAfter.findIndex(term => term === 'each' || term === 'every')
  if (eachIndex > 0 && !NON_PORTION_NOUNS.has(termsAfter[eachIndex + 1])) return true
  const { startIndex } = amount.measure
  return getTermsBefore(tokens, startIndex).some(
    (term, offset) => term === 'each' && isDistributiveEach(tokens, startIndex - 1 - offset),
  )
}

/** Rules out "on each side" and "1 tsp each salt and pepper". */
function isDistributiveEach(tokens, index) {
  return !NON_PORTION_NOUNS.has(getTerm(tokens, index + 1)) && !readUnit(tokens, index - 1)?.unit.system
}

/** Returns the listed ingredient that a count refers to, or undefined. */
function findCountedIngredient(tokens, { item }, ingredientsByNoun) {
  const foodIndex = item.unit ? skipTerms(tokens, item.foodIndex, PARTITIVE_TERMS) : item.foodIndex
  const { headIndex } = readNounPhrase(tokens, foodIndex)
  const noun = tokens.slice(foodIndex, headIndex + 1).findLast(token => ingredientsByNoun.has(token.lemma))
  return ingredientsByNoun.get(noun?.lemma)
}

function isFoodCount(tokens, amount, { ingredientsByNoun, isRepeated }) {
  const { value, startIndex } = amount.measure
  const ingredient = findCountedIngredient(tokens, amount, ingredientsByNoun)
  if (!ingredient || isPerPiece(tokens, amount)) return false
  if (PIECE_COUNT_INTRODUCERS.has(getPreviousTerm(tokens, startIndex, APPROXIMATION_TERMS))) return false
  const { quantity } = ingredient
  if (quantity && value.equals(quantity.num, quantity.den)) return true
  // "Place one tortilla in the pan" and "Dip 2 slices ... Repeat" describe one round of work.
  const isWordedSingle = tokens[startIndex].type === 'word' && value.lte(ONE)
  return !isWordedSingle && !isRepeated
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
    const previousItem = candidates[index - 1]?.item
    const isPackageContent =
      previousItem?.unit?.countType === 'package' && amount.measure.startIndex < previousItem.foodIndex
    const isInsideCount = amount.measure.startIndex < previousItem?.nounIndexes[0]
    const isFixed = isPackageContent || isInsideCount || isItemSize(tokens, amount) || isPerPiece(tokens, amount)
    return [{ ...amount, isFixed }]
  })
}
