import { isFoodName } from '../../foods/foodTable'
import { getPreviousTerm, getTerm, getTermsBefore, skipTerm, skipTerms } from '../../text/tokenQueries'
import { CLOSING_BRACKETS } from './amountRoles'
import {
  APPROXIMATION_TERMS,
  CAPACITY_INTRODUCERS,
  CAPACITY_TERMS,
  EQUIPMENT_NOUNS,
  EQUIPMENT_PROPER_NOUNS,
  EQUIPMENT_QUALIFIERS,
  EQUIPMENT_UNIT_NOUNS,
  SIZE_DETERMINERS,
} from './amountWords'
import { readNounPhrase, skipDescriptors } from './readNounPhrase'

// In milliliters. Pots are sized in quarts and liters, which food in a note seldom is.
const MIN_POT_UNIT_SIZE = 900
const MAX_DESCRIPTOR_COUNT = 3
const EQUIPMENT_CONTEXT_LENGTH = 10

function isEquipmentNoun(lemma, previousTerm) {
  return EQUIPMENT_UNIT_NOUNS.has(lemma) ? EQUIPMENT_QUALIFIERS.has(previousTerm) : EQUIPMENT_NOUNS.has(lemma)
}

/** Whether "a", "a greased" or the like precedes the token at `index`. */
function followsDeterminer(tokens, index) {
  for (let startIndex = index; startIndex > Math.max(0, index - MAX_DESCRIPTOR_COUNT - 1); startIndex--) {
    if (SIZE_DETERMINERS.has(getTerm(tokens, startIndex - 1))) return skipDescriptors(tokens, startIndex) === index
  }
  return false
}

/** Whether the period after a measure belongs to its abbreviation, although a capital follows: "5 qt. Dutch oven". */
function isAbbreviationPeriod(tokens, { measure, endIndex }) {
  if (!measure.isAbbreviated || getTerm(tokens, endIndex) !== '.') return false
  if (EQUIPMENT_PROPER_NOUNS.has(getTerm(tokens, endIndex + 1))) return true
  const isDestination = ['in', 'into'].includes(getTerm(tokens, measure.startIndex - 1))
  return (isDestination && measure.unit.size >= MIN_POT_UNIT_SIZE) || followsDeterminer(tokens, measure.startIndex)
}

/** Skips the end of "6-quart or larger". */
function skipSizeAlternative(tokens, index) {
  const isAlternative = getTerm(tokens, index) === 'or' && ['bigger', 'larger'].includes(getTerm(tokens, index + 1))
  return isAlternative ? index + 2 : index
}

function precedesEquipment(tokens, amount) {
  const endIndex = isAbbreviationPeriod(tokens, amount) ? amount.endIndex + 1 : amount.endIndex
  const { headIndex } = readNounPhrase(
    tokens,
    skipSizeAlternative(tokens, skipTerms(tokens, endIndex, CLOSING_BRACKETS)),
  )
  return headIndex >= 0 && isEquipmentNoun(tokens[headIndex].lemma, getTerm(tokens, headIndex - 1))
}

function followsEquipment(tokens, { measure, endIndex }) {
  const introducer = getPreviousTerm(tokens, measure.startIndex, APPROXIMATION_TERMS)
  if (!CAPACITY_INTRODUCERS.has(introducer)) return false
  if (readNounPhrase(tokens, skipTerm(tokens, endIndex, 'of')).headIndex >= 0) return false
  const lemmas = getTermsBefore(tokens, measure.startIndex)
    .slice(0, EQUIPMENT_CONTEXT_LENGTH)
    .map((term, offset) => tokens[measure.startIndex - 1 - offset].lemma)
  const nounIndex = lemmas.findIndex((lemma, index) => isEquipmentNoun(lemma, lemmas[index + 1]))
  if (nounIndex === -1 || lemmas.slice(0, nounIndex).some(isFoodName)) return false
  // "Add the stock to the pot (about 2 cups)" measures the stock.
  const followsFood = lemmas.slice(nounIndex + 2).some(isFoodName)
  return CAPACITY_TERMS.has(introducer) || measure.unit.size >= MIN_POT_UNIT_SIZE || !followsFood
}

/** Whether `amount` is the capacity or number of pans or tools: "2-quart saucepan", "casserole (2 qt.)". */
export function isEquipmentAmount(tokens, amount) {
  return precedesEquipment(tokens, amount) || (!amount.item && followsEquipment(tokens, amount))
}
