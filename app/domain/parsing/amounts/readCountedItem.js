import { findFoods } from '../../foods/findFoods'
import { getTerm, isPlural, skipTerm } from '../../text/tokenQueries'
import { getUnit, readUnit } from '../units/units'
import { UNIT_COMPOUND_HEADS } from './amountWords'
import { FRUIT_PARTS, TRAILING_UNIT_NAMES } from './phraseWords'
import { readNounPhrase, skipDescriptors } from './readNounPhrase'
import { skipSize } from './skipSize'

/**
 * What a number counts.
 * @typedef {object} CountedItem
 * @property {import('../units/units').Unit | null} unit
 * @property {number} unitIndex -1 if there is no unit.
 * @property {number[]} nounIndexes The words that agree with the count.
 * @property {number} foodIndex Where the name of the food starts.
 */

function readLeadingUnit(tokens, index) {
  const unit = readUnit(tokens, index)?.unit
  if (unit?.dimension !== 'count') return null
  return !isPlural(tokens[index]) && UNIT_COMPOUND_HEADS.has(tokens[index + 1]?.lemma) ? null : unit
}

/** Returns the heads of "lemon or lime", but only the last of "chicken or beef stock cube". */
function findAgreeingNouns(tokens, { headIndex, endIndex }) {
  if (headIndex < 0) return []
  if (FRUIT_PARTS.has(getTerm(tokens, headIndex))) return tokens[headIndex - 1]?.type === 'word' ? [headIndex - 1] : []
  if (getTerm(tokens, endIndex) !== 'or') return [headIndex]
  const otherIndex = readNounPhrase(tokens, endIndex + 1).headIndex
  if (otherIndex < 0) return [headIndex]
  if (isPlural(tokens[headIndex])) return isPlural(tokens[otherIndex]) ? [headIndex, otherIndex] : [headIndex]
  return otherIndex === endIndex + 1 ? [headIndex, otherIndex] : [otherIndex]
}

/**
 * Reads the unit or food that starts at token `startIndex`, after any size: "(14 oz) cans", "large garlic cloves".
 * @param {import('./readMeasure').SourceLine} line
 * @returns {CountedItem}
 */
export function readCountedItem(line, startIndex) {
  const { tokens } = line
  const foodIndex = skipSize(line, startIndex)
  const sizeIndex = skipDescriptors(tokens, foodIndex)
  const unitIndex = skipDescriptors(tokens, skipSize(line, sizeIndex))
  const unit = readLeadingUnit(tokens, unitIndex)
  if (unit) {
    const hasAlternativeUnit = getTerm(tokens, unitIndex + 1) === 'or' && readLeadingUnit(tokens, unitIndex + 2)
    const nounIndexes = hasAlternativeUnit ? [unitIndex, unitIndex + 2] : [readUnit(tokens, unitIndex).endIndex - 1]
    return { unit, unitIndex, nounIndexes, foodIndex: skipSize(line, skipTerm(tokens, nounIndexes.at(-1) + 1, '.')) }
  }
  const phrase = readNounPhrase(tokens, unitIndex > sizeIndex ? unitIndex : foodIndex)
  const nounIndexes = findAgreeingNouns(tokens, phrase)
  const headLemma = tokens[nounIndexes.at(-1)]?.lemma
  if (!TRAILING_UNIT_NAMES.has(headLemma)) return { unit: null, unitIndex: -1, nounIndexes, foodIndex }
  return { unit: getUnit(headLemma), unitIndex: nounIndexes.at(-1), nounIndexes, foodIndex }
}

/** Returns the food that a CountedItem without a leading unit names, or undefined. */
export function findCountedFood(tokens, { foodIndex, nounIndexes }) {
  return findFoods(tokens.slice(foodIndex, (nounIndexes[0] ?? -1) + 1)).at(-1)?.food
}
