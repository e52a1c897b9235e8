import { skipHyphen } from '../text/phraseIndex'
import { getFoodByName, getFoodLineage, hasTrait, isKindOf, matchFoodName } from './foodTable'
import { AMBIGUOUS_NAMES, HYPHENATED_NON_FOOD_SUFFIXES, NON_FOOD_SUFFIXES } from './nonFoodWords'

/**
 * @typedef {import('./buildLexicon').Food} Food
 * @typedef {object} FoodMatch
 * @property {Food} food
 * @property {number} startIndex Index of the first token.
 * @property {number} endIndex Index after the last token.
 * @property {boolean} isAmbiguous Whether the name is one of AMBIGUOUS_NAMES.
 */

/** An unlisted compound is read as its last part, so "oarfish" is fish and "Teewurst" is sausage. */
const COMPOUND_ENDING = /.{3}(fish|wurst|burger|cheese|milk|butter|bread|cake|flour|berry|nut)$/
const MIN_COMPOUND_LENGTH = 6
/** The longest first alternative with its hyphens, in tokens: "all-purpose" in "all-purpose or rice flour". */
const MAX_ALTERNATIVE_TOKEN_COUNT = 3

/** Returns the food whose name is the whole of `nameTokens`, or null. */
function findFoodByTokens(nameTokens) {
  const match = matchFoodName(nameTokens, 0)
  return match?.endIndex === nameTokens.length ? match.value : null
}

function matchCompound({ lemma }, tokenIndex) {
  const ending = lemma.length >= MIN_COMPOUND_LENGTH && COMPOUND_ENDING.exec(lemma)?.[1]
  return ending ? { value: getFoodByName(ending), phrase: ending, endIndex: tokenIndex + 1 } : null
}

function hasNonFoodSuffix(tokens, endIndex) {
  const suffixIndex = skipHyphen(tokens, endIndex)
  const suffix = tokens[suffixIndex]?.lemma
  if (NON_FOOD_SUFFIXES.has(suffix)) return true
  const isHyphenated = suffixIndex > endIndex && tokens[endIndex].end === tokens[suffixIndex]?.start
  return isHyphenated && HYPHENATED_NON_FOOD_SUFFIXES.has(suffix)
}

/** In "sushi rice vinegar", the last word of one name starts another, and has to be left for that match. */
function sharesLastWord(tokens, { food, startIndex, endIndex }) {
  const lastIndex = endIndex - 1
  if (lastIndex === startIndex) return false
  const lastWordFood = getFoodByName(tokens[lastIndex].lemma)
  if (!lastWordFood || !isKindOf(food, lastWordFood.id)) return false
  const nextMatch = matchFoodName(tokens, lastIndex)
  return nextMatch.value !== null && nextMatch.endIndex > endIndex
}

function createFoodMatch(tokens, startIndex, { value, phrase, endIndex }) {
  const match = { food: value, startIndex, endIndex, isAmbiguous: AMBIGUOUS_NAMES.has(phrase) }
  if (sharesLastWord(tokens, match)) {
    match.endIndex -= 1
    match.food = findFoodByTokens(tokens.slice(startIndex, match.endIndex)) ?? value
  }
  return match
}

/** Whether `nextFood` only classifies the `food` before it: "cheddar cheese", "salmon steak", "crab meat". */
function isClassifier(food, nextFood) {
  return (nextFood.isCut && hasTrait(food, 'animal')) || getFoodLineage(food).includes(nextFood)
}

/** Reads the first alternative of "whole or oat milk" and "kidney or pinto beans" with the last word of `match`. */
function appendFirstAlternative(matches, tokens, match) {
  const endIndex = match.startIndex - 1
  const separator = tokens[endIndex]?.normalized
  if ((separator !== 'or' && separator !== '/') || match.endIndex - match.startIndex === 1) return
  const lastMatch = matches[matches.length - 1]
  const readName = startIndex => findFoodByTokens([...tokens.slice(startIndex, endIndex), tokens[match.endIndex - 1]])
  if (lastMatch?.endIndex === endIndex) {
    // "Sherry or rice vinegar" may well mean the wine.
    if (lastMatch.food.family !== 'wine') lastMatch.food = readName(lastMatch.startIndex) ?? lastMatch.food
    return
  }
  const firstIndex = Math.max(lastMatch?.endIndex ?? 0, endIndex - MAX_ALTERNATIVE_TOKEN_COUNT)
  for (let startIndex = firstIndex; startIndex < endIndex; startIndex++) {
    const food = readName(startIndex)
    if (!food) continue
    matches.push({ food, startIndex, endIndex, isAmbiguous: false })
    return
  }
}

function appendMatch(matches, tokens, match) {
  const previous = matches[matches.length - 1]
  const isAdjacent = previous && skipHyphen(tokens, previous.endIndex) === match.startIndex
  if (isAdjacent && isClassifier(previous.food, match.food)) {
    previous.endIndex = match.endIndex
    previous.isAmbiguous &&= match.isAmbiguous
  } else {
    matches.push(match)
  }
}

function addFirstAlternatives(tokens, matches) {
  const allMatches = []
  for (const match of matches) {
    appendFirstAlternative(allMatches, tokens, match)
    allMatches.push(match)
  }
  return allMatches
}

/**
 * Finds the foods that `tokens` name, by whole words and longest phrase first. Matches are in order and never overlap.
 * @param {import('../text/tokenizeText').Token[]} tokens
 * @returns {FoodMatch[]}
 */
export function findFoods(tokens) {
  const matches = []
  let index = 0
  while (index < tokens.length) {
    const token = tokens[index]
    const nameMatch = token.type === 'symbol' ? null : (matchFoodName(tokens, index) ?? matchCompound(token, index))
    const isFood = nameMatch?.value && !hasNonFoodSuffix(tokens, nameMatch.endIndex)
    const match = isFood ? createFoodMatch(tokens, index, nameMatch) : null
    if (match) appendMatch(matches, tokens, match)
    index = (match ?? nameMatch)?.endIndex ?? index + 1
  }
  return addFirstAlternatives(tokens, matches)
}
