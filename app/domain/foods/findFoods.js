import { matchPhrase, skipHyphen } from '../text/phraseIndex'
import { createWordSet } from '../text/wordLists'
import { buildLexicon } from './buildLexicon'
import { ENTRIES_BY_FAMILY } from './data'
import { AMBIGUOUS_NAMES, HYPHENATED_NON_FOOD_SUFFIXES, NON_FOOD_PHRASES, NON_FOOD_SUFFIXES } from './nonFoodWords'

/**
 * @typedef {import('./buildLexicon').Food} Food
 * @typedef {object} FoodMatch
 * @property {Food} food
 * @property {number} startIndex Index of the first token.
 * @property {number} endIndex Index after the last token.
 * @property {boolean} isAmbiguous Whether the name is one of AMBIGUOUS_NAMES.
 */

/** Every value of `Food.family`. */
export const FOOD_FAMILIES = Object.keys(ENTRIES_BY_FAMILY)

export const ANIMAL_FAMILIES = createWordSet('beef pork lamb poultry game fish shellfish')

/** An unlisted compound is read as its last part, so "oarfish" is fish and "Teewurst" is sausage. */
const COMPOUND_ENDING = /.{3}(fish|wurst|burger|cheese|milk|butter|bread|cake|flour|berry|nut)$/
const MIN_COMPOUND_LENGTH = 6
/** The longest first alternative with its hyphens, in tokens: "all-purpose" in "all-purpose or rice flour". */
const MAX_ALTERNATIVE_TOKEN_COUNT = 3

let lexicon = null

/** The tables are built on first use, which keeps them out of the app's start-up time. */
function getLexicon() {
  lexicon ??= buildLexicon(ENTRIES_BY_FAMILY, NON_FOOD_PHRASES)
  return lexicon
}

/** @returns {Food | null} */
export function getFood(id) {
  return getLexicon().foodsById.get(id) ?? null
}

/** @returns {Food[]} */
export function listFoods() {
  return [...getLexicon().foodsById.values()]
}

/** @returns {Food | null} The food that has `name`, in lower case and singular, as its id or as a synonym. */
export function getFoodByName(name) {
  return getLexicon().nameIndex.values.get(name) ?? null
}

/** @returns {string[]} Every id and synonym. */
export function listFoodNames() {
  return [...getLexicon().nameIndex.values.keys()].filter(isFoodName)
}

export function isFoodName(name) {
  return getFoodByName(name) !== null
}

/** @returns {Food[]} `food`, then its ancestors: cheddar, cheese. */
export function getFoodLineage(food) {
  const lineage = []
  for (let current = food; current; current = getFood(current.parentId)) lineage.push(current)
  return lineage
}

/** Whether `food` is `ancestorId` or a true kind of it. Brown rice is a kind of rice; oat milk is no kind of milk. */
export function isKindOf(food, ancestorId) {
  if (food.id === ancestorId) return true
  return food.parentId !== null && !food.hasNominalParent && isKindOf(getFood(food.parentId), ancestorId)
}

export function isKindOfAny(food, ancestorIds) {
  return ancestorIds.some(ancestorId => isKindOf(food, ancestorId))
}

function matchName(tokens, startIndex) {
  return matchPhrase(getLexicon().nameIndex, tokens, startIndex)
}

/** Returns the food whose name is the whole of `nameTokens`, or null. */
function findFoodByTokens(nameTokens) {
  const match = matchName(nameTokens, 0)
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
  const nextMatch = matchName(tokens, lastIndex)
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
  return (nextFood.isCut && ANIMAL_FAMILIES.has(food.family)) || getFoodLineage(food).includes(nextFood)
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
    const nameMatch = token.type === 'symbol' ? null : (matchName(tokens, index) ?? matchCompound(token, index))
    const isFood = nameMatch?.value && !hasNonFoodSuffix(tokens, nameMatch.endIndex)
    const match = isFood ? createFoodMatch(tokens, index, nameMatch) : null
    if (match) appendMatch(matches, tokens, match)
    index = (match ?? nameMatch)?.endIndex ?? index + 1
  }
  return addFirstAlternatives(tokens, matches)
}
