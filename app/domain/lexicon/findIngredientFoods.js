import { ALLERGEN_NAMES, CORRECT_SPELLINGS, FOOD_ID_BY_SHORT_NAME } from './spellingWords'
import { compareRanges, isCompoundHyphen } from '../text/tokenQueries'
import { findFoods, getFood, getFoodByName, listFoodNames } from './findFoods'
import { groupByKeys } from './groupByKeys'
import { readUnit } from '../units/units'

const MIN_ALLERGEN_WORD_LENGTH = 4
// Shorter words are too often one edit from some food.
const MIN_WORD_LENGTH = 7
/** An ingredient's name comes early in its line, and the limit bounds the work for a long one. */
const MAX_TOKEN_COUNT = 12

const allergenNamesByInitial = groupByKeys(ALLERGEN_NAMES, name => [name[0]])
let foodNamesByInitial = null

/** Whether one deletion, insertion, substitution or transposition turns `word` into `name`. */
function isOneEditApart(word, name) {
  if (Math.abs(word.length - name.length) > 1 || word === name) return false
  let offset = 0
  while (word[offset] === name[offset]) offset++
  const isTransposed = word[offset] === name[offset + 1] && word[offset + 1] === name[offset]
  const hasSameSuffix = (wordSkip, nameSkip) => word.slice(offset + wordSkip) === name.slice(offset + nameSkip)
  return hasSameSuffix(1, 0) || hasSameSuffix(0, 1) || hasSameSuffix(1, 1) || (isTransposed && hasSameSuffix(2, 2))
}

/** The whole lexicon is searched only in a line with no known food. */
function listCandidateNames({ normalized, lemma }, hasKnownFood) {
  if (normalized.length < MIN_ALLERGEN_WORD_LENGTH || CORRECT_SPELLINGS.has(lemma)) return []
  if (hasKnownFood || normalized.length < MIN_WORD_LENGTH) return allergenNamesByInitial.get(lemma[0]) ?? []
  foodNamesByInitial ??= groupByKeys(listFoodNames(), name => [name[0]])
  return foodNamesByInitial.get(lemma[0]) ?? []
}

/** Whether the token at `index` has only an amount before it and no word after it. */
function isWholeName(tokens, index) {
  const followsAmount = index === 0 || tokens[index - 1].type === 'number' || Boolean(readUnit(tokens, index - 1))
  return followsAmount && tokens[index + 1]?.type !== 'word' && !isCompoundHyphen(tokens, index + 1)
}

function createWordMatch(food, index) {
  return { food, startIndex: index, endIndex: index + 1, isAmbiguous: false }
}

function isInMatch({ startIndex, endIndex }, index) {
  return startIndex <= index && index < endIndex
}

function applyShortName(tokens, matches) {
  const nameIndex = tokens.findIndex(
    (token, index) => FOOD_ID_BY_SHORT_NAME.has(token.normalized) && isWholeName(tokens, index),
  )
  if (nameIndex === -1) return matches
  const food = getFood(FOOD_ID_BY_SHORT_NAME.get(tokens[nameIndex].normalized))
  return [...matches.filter(match => !isInMatch(match, nameIndex)), createWordMatch(food, nameIndex)]
}

/** Guesses the words outside `matches`. Each gives a match with `isGuess` for every food that it is one edit from. */
export function findMisspelledFoods(tokens, matches) {
  return tokens.slice(0, MAX_TOKEN_COUNT).flatMap((token, index) => {
    const names = listCandidateNames(token, matches.length > 0).filter(name => isOneEditApart(token.lemma, name))
    if (names.length === 0 || matches.some(match => isInMatch(match, index))) return []
    return [...new Set(names.map(getFoodByName))].map(food => ({ ...createWordMatch(food, index), isGuess: true }))
  })
}

/**
 * Finds the foods of an ingredient line, with short names ("2 tbsp soy") and misspellings ("sesme oil").
 * @returns {(import('./findFoods').FoodMatch & { isGuess?: true })[]} In text order.
 */
export function findIngredientFoods(tokens) {
  const matches = applyShortName(tokens, findFoods(tokens))
  return [...matches, ...findMisspelledFoods(tokens, matches)].sort(compareRanges)
}
