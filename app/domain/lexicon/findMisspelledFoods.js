import { getFoodByName } from './findFoods'

// Shorter words are too often one edit from a food: "bitter", "better".
const MIN_WORD_LENGTH = 7
const MAX_WORD_LENGTH = 20
/** An ingredient's name comes early in its line, and the limit bounds the work for a long one. */
const MAX_TOKEN_COUNT = 12
/** The space corrects two words typed as one: "porkchop". */
const CHARACTERS = [...' abcdefghijklmnopqrstuvwxyz']

/** Lists every single deletion, transposition, insertion and substitution after the first letter of `word`. */
function listEdits(word) {
  const edits = []
  for (let offset = 1; offset <= word.length; offset++) {
    const head = word.slice(0, offset)
    const tail = word.slice(offset)
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2))
    for (const character of CHARACTERS) edits.push(head + character + tail, head + character + tail.slice(1))
  }
  return edits
}

/**
 * Guesses the foods of a line in which `findFoods` found none: "mozzerella", "prosciuto". A word that is close to
 * several foods gives a match for each.
 * @returns {import('./findFoods').FoodMatch[]}
 */
export function findMisspelledFoods(tokens) {
  return tokens.slice(0, MAX_TOKEN_COUNT).flatMap(({ type, normalized, lemma }, index) => {
    if (type !== 'word' || normalized.length < MIN_WORD_LENGTH || normalized.length > MAX_WORD_LENGTH) return []
    const foods = new Set(listEdits(lemma).flatMap(name => getFoodByName(name) ?? []))
    return [...foods].map(food => ({ food, startIndex: index, endIndex: index + 1, isAmbiguous: false }))
  })
}
