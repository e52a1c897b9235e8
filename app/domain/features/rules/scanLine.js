import { findFoods, getFood, isFoodName } from '../../foods/findFoods'
import { applyQualifiers, findQualifiers } from '../../foods/findQualifiers'
import { getComposition } from '../../foods/getComposition'
import { findIngredientFoods } from '../../recipe/analysis/findIngredientFoods'
import { CONTRAST_WORDS } from '../../recipe/analysis/senseWords'
import { isAlternative, isImitation, isPurposeModifier } from '../../recipe/analysis/wordSenses'
import { selectNegatedRanges } from '../../text/negation'
import { joinTerms } from '../../text/strings'
import { tokenizeText } from '../../text/tokenizeText'
import { getRangeText } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'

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
 * @property {import('../../recipe/types').LineLocation | null} location
 * @property {ScannedFood[]} foods
 * @property {string} words Lemmas for literal matching, with a space on each side. OMITTED_WORD replaces any that
 *   must not match.
 */

const OMITTED_WORD = '_'
const MAX_QUALIFIER_GAP_WORD_COUNTS = { ingredient: 3, step: 1, prose: 1 }

/** In these families a food's name inside a longer one is only a comparison: cherry tomato, oyster mushroom. */
const UNPROCESSED_FAMILIES = createWordSet('vegetable mushroom fruit herb legume fish')

function findLineFoods(tokens, textType) {
  if (textType !== 'ingredient') return findFoods(tokens)
  return findIngredientFoods(tokens).filter(
    (match, index, matches) => !isPurposeModifier(tokens, match, matches[index + 1]),
  )
}

/** Returns the ordinary product that "oat milk (or regular)" and "vegan butter or real" also allow. */
function listOrdinaryAlternatives(tokens, matches) {
  const lastMatch = matches.at(-1)
  if (!lastMatch?.excludedIds && !lastMatch?.food.hasNominalParent) return []
  const startIndex = tokens.findIndex(
    (token, index) => index > lastMatch.endIndex && CONTRAST_WORDS.has(token.lemma) && isAlternative(tokens, index),
  )
  if (startIndex === -1) return []
  const food = lastMatch.food.hasNominalParent ? getFood(lastMatch.food.parentId) : lastMatch.food
  return [{ food, startIndex, endIndex: startIndex + 1, isAmbiguous: false }]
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
  const presentMatches = foodMatches.filter(
    match => !absentRanges.some(range => range.startIndex <= match.startIndex && match.endIndex <= range.endIndex),
  )
  const matches = applyQualifiers(tokens, presentMatches, qualifiers, MAX_QUALIFIER_GAP_WORD_COUNTS[textType])
  return { text, tokens, matches: matches.concat(listOrdinaryAlternatives(tokens, matches)), absentRanges }
}

function createScannedFood(line, match, previousMatch) {
  const { food, excludedIds, isGuess } = match
  const scannedFood = { id: food.id }
  const name = getRangeText(line, match)
  if (name !== food.id) scannedFood.name = name
  if (excludedIds) scannedFood.excludedIds = excludedIds
  if (isGuess || isImitation(line.tokens, match, previousMatch)) scannedFood.isUncertain = true
  return scannedFood
}

function omitMisleadingWords(words, { food, startIndex, endIndex, excludedIds }) {
  const isComparison = endIndex - startIndex > 1 && UNPROCESSED_FAMILIES.has(food.family)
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
    foods: matches.map((match, index) => createScannedFood(line, match, matches[index - 1])),
    words: joinWords(line.tokens, matches, line.absentRanges.concat(ignoredMatches)),
  }
}
