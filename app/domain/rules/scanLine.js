import { findFoods, isFoodName } from '../lexicon/findFoods'
import { findMisspelledFoods } from '../lexicon/findMisspelledFoods'
import { skipHyphen } from '../lexicon/phraseIndex'
import { tokenizeText } from '../text/tokenizeText'
import { applyQualifiers, findQualifiers } from './findQualifiers'
import { getComposition } from './getComposition'
import { selectNegatedRanges } from './negation'
import { IMITATION_SUFFIXES } from './ruleWords'
import { createWordSet } from '../text/wordSet'
import { getRangeText } from '../text/tokenQueries'
import { joinTerms } from '../text/strings'

/**
 * @typedef {object} ScannedFood
 * @property {string} id
 * @property {string} [name] The text that names the food, where it differs from `id`.
 * @property {string[]} [excludedIds] Foods that a claim such as "vegan" removes from it.
 * @property {true} [isUncertain] Set for a guessed spelling, and for an imitation such as "egg substitute".
 */

/**
 * @typedef {object} ScannedLine
 * @property {string} text
 * @property {import('../recipe/types').LineLocation | null} location
 * @property {ScannedFood[]} foods
 * @property {string} words Lemmas for literal matching, with a space on each side. OMITTED_WORD replaces any that
 *   must not match.
 */

const OMITTED_WORD = '_'
const MAX_QUALIFIER_GAP_WORD_COUNTS = { ingredient: 3, step: 1, prose: 1 }

/** In these families a food's name inside a longer one is only a likeness: cherry tomato, oyster mushroom. */
const WHOLE_FOOD_FAMILIES = createWordSet('vegetable mushroom fruit herb legume fish')

function findLineFoods(tokens, textType) {
  const matches = findFoods(tokens)
  if (matches.length > 0 || textType !== 'ingredient') return matches
  return findMisspelledFoods(tokens).map(match => ({ ...match, isGuess: true }))
}

/**
 * Finds the foods that `text` says are present.
 * @param {'ingredient' | 'step' | 'prose'} textType
 * @returns The tokens, the food matches with their `excludedIds`, and the token ranges that name absent foods.
 */
export function analyzeLine(text, textType, tokens = tokenizeText(text)) {
  const foodMatches = findLineFoods(tokens, textType)
  const qualifiers = findQualifiers(tokens, foodMatches)
  const absentRanges = [...qualifiers, ...selectNegatedRanges(tokens, foodMatches, textType === 'prose')]
  if (absentRanges.length === 0) return { text, tokens, matches: foodMatches, absentRanges }

  const matches = foodMatches.filter(
    match => !absentRanges.some(range => range.startIndex <= match.startIndex && match.endIndex <= range.endIndex),
  )
  const qualifiedMatches = applyQualifiers(tokens, matches, qualifiers, MAX_QUALIFIER_GAP_WORD_COUNTS[textType])
  return { text, tokens, matches: qualifiedMatches, absentRanges }
}

function createScannedFood({ text, tokens }, { food, startIndex, endIndex, excludedIds, isGuess }) {
  const scannedFood = { id: food.id }
  const name = getRangeText({ text, tokens }, { startIndex, endIndex })
  if (name !== food.id) scannedFood.name = name
  if (excludedIds) scannedFood.excludedIds = excludedIds
  if (isGuess || IMITATION_SUFFIXES.has(tokens[skipHyphen(tokens, endIndex)]?.lemma)) scannedFood.isUncertain = true
  return scannedFood
}

function omitMisleadingWords(words, { food, startIndex, endIndex, excludedIds }) {
  const isComparison = endIndex - startIndex > 1 && WHOLE_FOOD_FAMILIES.has(food.family)
  const isExcluded = excludedIds && !getComposition(food.id, excludedIds).contains.has(food.id)
  if (!isComparison && !isExcluded) return
  for (let index = startIndex; index < endIndex; index++) {
    if (isFoodName(words[index])) words[index] = OMITTED_WORD
  }
}

function joinWords(tokens, matches, omittedRanges) {
  const words = tokens.map(token => token.lemma)
  for (const { startIndex, endIndex } of omittedRanges) words.fill(OMITTED_WORD, startIndex, endIndex)
  for (const match of matches) omitMisleadingWords(words, match)
  return joinTerms(words.filter((word, index) => tokens[index].type !== 'symbol'))
}

/**
 * Converts the result of `analyzeLine` to its stored form, leaving out `ignoredMatches`.
 * @returns {ScannedLine}
 */
export function createScannedLine(line, location, ignoredMatches = []) {
  const matches = line.matches.filter(match => !ignoredMatches.includes(match))
  return {
    text: line.text,
    location,
    foods: matches.map(match => createScannedFood(line, match)),
    words: joinWords(line.tokens, matches, line.absentRanges.concat(ignoredMatches)),
  }
}
