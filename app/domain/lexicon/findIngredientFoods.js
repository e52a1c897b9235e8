import { ALLERGEN_NAMES, CORRECT_SPELLINGS, SHORT_NAMES_BY_FOOD_ID } from './spellingWords'
import { compareRanges } from '../text/tokenQueries'
import { findFoods, getFood, getFoodByName, listFoodNames } from './findFoods'
import { groupByKeys } from './groupByKeys'
import { readUnit } from '../units/units'
import { DESCRIPTORS } from '../amounts/phraseWords'
import { buildKeyIndex, findPhrases } from './findPhrases'
import { matchPhrase } from './phraseIndex'

const MIN_ALLERGEN_WORD_LENGTH = 4
// Shorter words are too often one edit from some food.
const MIN_WORD_LENGTH = 7
/** An ingredient's name comes early in its line, and the limit bounds the work for a long one. */
const MAX_TOKEN_COUNT = 12

const shortNameIndex = buildKeyIndex(SHORT_NAMES_BY_FOOD_ID)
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
function getCandidateNames({ normalized, lemma }, hasKnownFood) {
  if (normalized.length < MIN_ALLERGEN_WORD_LENGTH || CORRECT_SPELLINGS.has(lemma)) return undefined
  if (hasKnownFood || normalized.length < MIN_WORD_LENGTH) return allergenNamesByInitial.get(lemma[0])
  foodNamesByInitial ??= groupByKeys(listFoodNames(), name => [name[0]])
  return foodNamesByInitial.get(lemma[0])
}

function isAmountToken({ type, normalized }, index, tokens) {
  return type !== 'word' || normalized === 'of' || DESCRIPTORS.has(normalized) || Boolean(readUnit(tokens, index))
}

/** Whether a token range has only an amount before it, and at most a note after it. */
function isWholeName(tokens, { startIndex, endIndex }) {
  const endsName = endIndex === tokens.length || tokens[endIndex].text === ',' || tokens[endIndex].text === '('
  return endsName && tokens.slice(0, startIndex).every(isAmountToken)
}

function createGuess(food, index) {
  return { food, startIndex: index, endIndex: index + 1, isAmbiguous: false, isGuess: true }
}

function isInMatch({ startIndex, endIndex }, index) {
  return startIndex <= index && index < endIndex
}

/** With another food in the line, the phrase may only qualify it: "soy, almond or oat milk". */
function applyShortName(tokens, matches) {
  if (matches.some(match => !matchPhrase(shortNameIndex, tokens, match.startIndex))) return matches
  const name = findPhrases(shortNameIndex, tokens).find(range => isWholeName(tokens, range))
  if (!name || !matches.every(match => isInMatch(match, name.startIndex))) return matches
  return [{ food: getFood(name.value), startIndex: name.startIndex, endIndex: name.endIndex, isAmbiguous: false }]
}

/** Guesses the words outside `matches`. Each gives a match with `isGuess` for every name that it is one edit from. */
export function findMisspelledFoods(tokens, matches) {
  const guesses = []
  for (let index = 0; index < tokens.length && index < MAX_TOKEN_COUNT; index++) {
    const names = getCandidateNames(tokens[index], matches.length > 0)
    if (!names || matches.some(match => isInMatch(match, index))) continue
    for (const name of names) {
      if (isOneEditApart(tokens[index].lemma, name)) guesses.push(createGuess(getFoodByName(name), index))
    }
  }
  return guesses
}

/**
 * Finds the foods of an ingredient line, with short names ("2 tbsp soy") and misspellings ("sesme oil").
 * @returns {(import('./findFoods').FoodMatch & { isGuess?: true })[]} In text order.
 */
export function findIngredientFoods(tokens) {
  const matches = applyShortName(tokens, findFoods(tokens))
  const guesses = findMisspelledFoods(tokens, matches)
  return guesses.length === 0 ? matches : [...matches, ...guesses].sort(compareRanges)
}
