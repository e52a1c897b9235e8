import { getTerm, getTermsFrom, skipTerm, skipTerms } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { readUnit } from '../units/units'
import {
  CLAUSE_BOUNDARIES,
  EQUIPMENT_NOUNS,
  EQUIPMENT_QUALIFIERS,
  EQUIPMENT_UNIT_NOUNS,
  PORTION_NOUNS,
  RATE_TERMS,
} from './amountWords'
import { PHRASE_BOUNDARIES } from './phraseWords'
import { readNounPhrase, skipDescriptors } from './readNounPhrase'

const CLOSING_BRACKETS = createWordSet(') ]')

function isHyphenated({ measure }) {
  return measure.infix?.includes('-') ?? false
}

/** Whether `amount` is the capacity or number of pans or tools: "2-quart saucepan", "12 cup muffin tin". */
export function isEquipmentAmount(tokens, amount) {
  const startIndex = skipTerms(tokens, amount.endIndex, CLOSING_BRACKETS)
  const { headIndex } = readNounPhrase(tokens, startIndex)
  if (headIndex < 0) return false
  const { lemma } = tokens[headIndex]

  const qualifier = getTerm(tokens, headIndex - 1)
  return EQUIPMENT_UNIT_NOUNS.has(lemma) ? EQUIPMENT_QUALIFIERS.has(qualifier) : EQUIPMENT_NOUNS.has(lemma)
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

/** Whether the words after `amount` make it a rate: "6 oz each", "2 tbsp per cookie", "1/2 cup at a time". */
export function isRate(tokens, amount) {
  const eachIndex = skipTerm(tokens, amount.endIndex, ')')
  if (getTerm(tokens, eachIndex) === 'each') {
    // "1 tsp each salt and pepper" is a total of each food.
    const nextIndex = skipTerm(tokens, skipTerm(tokens, eachIndex + 1, 'of'), ':')
    return tokens[nextIndex]?.type !== 'word' || PHRASE_BOUNDARIES.has(getTerm(tokens, nextIndex))
  }
  const terms = getClauseTerms(tokens, amount)
  return terms.some((term, index) => RATE_TERMS.has(term) || (term === 'time' && terms[index - 2] === 'at'))
}
