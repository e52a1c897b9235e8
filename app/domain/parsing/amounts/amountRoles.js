import { getTerm, getTermsFrom, getTokensAround, hasLemma, skipTerm, skipTerms } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { readUnit } from '../units/units'
import {
  CLAUSE_BOUNDARIES,
  NON_RATE_NOUNS,
  NUTRIENT_NOUNS,
  NUTRITION_TERMS,
  PORTION_NOUNS,
  RATE_TERMS,
} from './amountWords'
import { PHRASE_BOUNDARIES } from './phraseWords'
import { readNounPhrase, skipDescriptors } from './readNounPhrase'

const NUTRITION_CONTEXT_LENGTH = 30

export const CLOSING_BRACKETS = createWordSet(') ]')

function isHyphenated({ measure }) {
  return measure.infix?.includes('-') ?? false
}

/** Whether a weight or volume is the size of the package after it: "14 oz can". */
export function isPackageSize(tokens, amount) {
  const unitIndex = skipDescriptors(tokens, skipTerms(tokens, amount.endIndex, CLOSING_BRACKETS))
  return readUnit(tokens, unitIndex)?.unit.countType === 'package'
}

/** Whether a weight or volume is the size of one item: "14 oz can", "3-pound chicken", "60 g balls". */
export function isItemSize(tokens, amount) {
  if (isHyphenated(amount)) return getTerm(tokens, amount.endIndex) !== 'of'
  return isPackageSize(tokens, amount) || PORTION_NOUNS.has(tokens[amount.endIndex]?.lemma)
}

/** Returns the terms from the end of `amount` to the end of its clause. */
export function getClauseTerms(tokens, amount) {
  const terms = getTermsFrom(tokens, amount.endIndex)
  const boundaryIndex = terms.findIndex(term => CLAUSE_BOUNDARIES.has(term))
  return boundaryIndex < 0 ? terms : terms.slice(0, boundaryIndex)
}

/** Returns the token index of the "per" that makes `amount` a rate, or -1. */
export function findRateIndex(tokens, amount) {
  const terms = getClauseTerms(tokens, amount)
  const offset = terms.findIndex(term => RATE_TERMS.has(term))
  return offset === -1 || terms.slice(offset).some(term => NON_RATE_NOUNS.has(term)) ? -1 : amount.endIndex + offset
}

/** Whether the words after `amount` make it a rate: "6 oz each", "2 tbsp per cookie", "1/2 cup at a time". */
export function isRate(tokens, amount) {
  const eachIndex = skipTerm(tokens, amount.endIndex, ')')
  if (getTerm(tokens, eachIndex) === 'each') {
    // "1 tsp each salt and pepper" is a total of each food.
    const nextIndex = skipTerm(tokens, skipTerm(tokens, eachIndex + 1, 'of'), ':')
    return tokens[nextIndex]?.type !== 'word' || PHRASE_BOUNDARIES.has(getTerm(tokens, nextIndex))
  }
  return findRateIndex(tokens, amount) >= 0 || getClauseTerms(tokens, amount).join(' ').includes('at a time')
}

/** Whether a weight belongs to nutrition facts: "320 calories, 12 g fat, 5 g sugar". */
export function isNutrientAmount({ tokens, ingredientTerms }, amount) {
  if (amount.unit?.name !== 'gram' && amount.unit?.name !== 'milligram') return false
  const nameIndex = skipTerm(tokens, amount.endIndex, 'of')
  const noun = tokens.slice(nameIndex, readNounPhrase(tokens, nameIndex).endIndex).at(-1)
  if (ingredientTerms && NUTRIENT_NOUNS.has(noun?.lemma) && !ingredientTerms.has(noun.normalized)) return true
  // Two different terms are needed, since "low-carb flour" has one.
  const context = getTokensAround(tokens, amount.measure, NUTRITION_CONTEXT_LENGTH)
  const label = context.find(token => NUTRITION_TERMS.has(token.lemma))
  if (!label) return false
  const otherTokens = context.filter(token => token.lemma !== label.lemma)
  const precedesFood = Boolean(noun) && !NUTRIENT_NOUNS.has(noun.lemma) && amount.measure.start < label.start
  return hasLemma(otherTokens, NUTRIENT_NOUNS) && !precedesFood
}
