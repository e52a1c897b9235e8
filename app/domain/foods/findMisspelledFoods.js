import { groupByKeys } from '../../lib/collections'
import { isOneEditApart } from '../text/isOneEditApart'
import { isInRange } from '../text/tokenQueries'
import { getFoodByName, listFoodNames } from './foodTable'
import { ALLERGEN_NAMES, CORRECT_SPELLINGS } from './spellingWords'

const MIN_ALLERGEN_WORD_LENGTH = 4

// Shorter words are too often one edit from some food.
const MIN_WORD_LENGTH = 7

/** An ingredient's name comes early in its line, and the limit bounds the work for a long one. */
const MAX_TOKEN_COUNT = 12

const allergenNamesByKey = groupByKeys(ALLERGEN_NAMES, listSpellingKeys)

let foodNamesByInitial = null

/** A misspelling keeps the initial of `name`, and its length within one. */
function listSpellingKeys(name) {
  return [-1, 0, 1].map(difference => name[0] + (name.length + difference))
}

/** The whole lexicon is searched only in a line with no known food. */
function getCandidateNames({ normalized, lemma }, hasKnownFood) {
  if (normalized.length < MIN_ALLERGEN_WORD_LENGTH || CORRECT_SPELLINGS.has(lemma)) return undefined
  if (hasKnownFood || normalized.length < MIN_WORD_LENGTH) return allergenNamesByKey.get(lemma[0] + lemma.length)
  foodNamesByInitial ??= groupByKeys(listFoodNames(), name => [name[0]])
  return foodNamesByInitial.get(lemma[0])
}

function createGuess(food, index) {
  return { food, startIndex: index, endIndex: index + 1, isAmbiguous: false, isGuess: true }
}

/** Guesses the words outside `matches`. Each gives a match with `isGuess` for every name that it is one edit from. */
export function findMisspelledFoods(tokens, matches) {
  const guesses = []
  for (let index = 0; index < tokens.length && index < MAX_TOKEN_COUNT; index++) {
    const names = getCandidateNames(tokens[index], matches.length > 0)
    if (!names || matches.some(match => isInRange(match, index))) continue
    for (const name of names) {
      if (isOneEditApart(tokens[index].lemma, name)) guesses.push(createGuess(getFoodByName(name), index))
    }
  }
  return guesses
}
