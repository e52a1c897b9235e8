import { hasTrait, isFoodName } from '../../foods/foodTable'
import { getComposition } from '../../foods/getComposition'
import { joinTerms } from '../../text/strings'
import { getRangeText } from '../../text/tokenQueries'
import { findExemptGroup } from './conditions/findExemptGroup'
import { findStatedConditions } from './conditions/statedConditions'
import { markDisputedPhrases } from './prose/markDisputedPhrases'

/**
 * @typedef {object} ScannedFood
 * @property {string} id The id of a food, or one of CONDITIONS.
 * @property {string} [name] The text that names the food, where it differs from `id`.
 * @property {string[]} [excludedIds] Foods that a claim such as "vegan" removes from it.
 * @property {true} [isUncertain] Gives a label check where the food would otherwise break a rule.
 * @property {string} [exemptGroupKey] The one of RULE_GROUPS that does not apply to it.
 */

/**
 * @typedef {object} ScannedLine
 * @property {string} text
 * @property {import('../../recipe/types').LineLocation | null} location
 * @property {ScannedFood[]} foods
 * @property {string} words Lemmas for literal matching, with a space on each side. OMITTED_WORD replaces any that
 *   must not match.
 * @property {true} [isAdvisory] For a note or a heading, whose foods are only mentions.
 */

const OMITTED_WORD = '_'

function createScannedFood(line, match) {
  const { food, excludedIds, isUncertain } = match
  const scannedFood = { id: food.id }
  const name = getRangeText(line, match)
  if (name !== food.id) scannedFood.name = name
  if (excludedIds) scannedFood.excludedIds = excludedIds
  if (isUncertain) scannedFood.isUncertain = true
  const exemptGroupKey = findExemptGroup(line.tokens, match)
  if (exemptGroupKey) scannedFood.exemptGroupKey = exemptGroupKey
  return scannedFood
}

function omitMisleadingWords(words, { food, startIndex, endIndex, excludedIds }) {
  const isComparison = endIndex - startIndex > 1 && hasTrait(food, 'unprocessed')
  const isExcluded = excludedIds && !getComposition(food.id, excludedIds).contains.has(food.id)
  if (!isComparison && !isExcluded) return
  for (let index = startIndex; index < endIndex; index++) {
    if (isFoodName(words[index])) words[index] = OMITTED_WORD
  }
}

function listLiteralWords(tokens, matches, omittedRanges) {
  const words = tokens.map(token => token.lemma)
  for (const { startIndex, endIndex } of omittedRanges) words.fill(OMITTED_WORD, startIndex, endIndex)
  for (const match of matches) omitMisleadingWords(words, match)
  return words.filter((word, index) => tokens[index].type !== 'symbol')
}

/**
 * @param {{ text: string, location?: object }} line
 * @param {{ tokens: object[], phrases: object[], absentRanges: object[] }[]} sentences The analysed parts of `line`.
 * @param {(phrase: object) => boolean} isChecked Whether rules apply to the food of a phrase.
 * @param {{ food: object }[]} [antecedents] The foods that `line` may refer to without naming them.
 * @returns {ScannedLine}
 */
export function scanLine({ text, location = null }, sentences, isChecked, antecedents = []) {
  const foods = []
  const words = []
  for (const { tokens, phrases, absentRanges } of sentences) {
    const checkedPhrases = phrases.filter(phrase => phrase.food && isChecked(phrase))
    const ignoredPhrases = phrases.filter(phrase => phrase.food && !isChecked(phrase))
    foods.push(...checkedPhrases.map(phrase => createScannedFood({ text, tokens }, phrase)))
    foods.push(...findStatedConditions({ text, tokens, phrases }, antecedents))
    words.push(...listLiteralWords(tokens, checkedPhrases, absentRanges.concat(ignoredPhrases)))
  }
  return { text, location, foods, words: joinTerms(words) }
}

/** @param {import('../../recipe/types').Ingredient} ingredient */
export function scanIngredient(ingredient) {
  const { tokens, noteStart } = ingredient
  const isInNote = ({ role, startIndex }) =>
    role !== 'main' && noteStart !== null && tokens[startIndex].start >= noteStart
  return scanLine(ingredient, [markDisputedPhrases(ingredient, isInNote)], phrase => phrase.role !== 'mention')
}
