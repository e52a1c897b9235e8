import { buildLexicon } from './buildLexicon'
import { ENTRIES_BY_FAMILY } from './foods'
import { AMBIGUOUS_NAMES, NON_FOOD_PHRASES, NON_FOOD_SUFFIXES } from './nonFoodWords'
import { matchPhrase, skipHyphen } from './phraseIndex'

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

const ANIMAL_FAMILIES = new Set(['beef', 'pork', 'lamb', 'poultry', 'game', 'fish', 'shellfish'])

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

/** Whether `name`, in lower case and singular, is the id or a synonym of a food. */
export function isFoodName(name) {
  return Boolean(getLexicon().nameIndex.values.get(name))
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

/** Whether `nextFood` only classifies the `food` before it: "cheddar cheese", "salmon steak", "crab meat". */
function isClassifier(food, nextFood) {
  const isCut = nextFood.id === 'meat' || nextFood.parentId === 'meat cut'
  return (isCut && ANIMAL_FAMILIES.has(food.family)) || getFoodLineage(food).includes(nextFood)
}

/** In "brown rice flour", the last word of "brown rice" starts "rice flour" and has to be left for that match. */
function sharesLastWord(nameIndex, tokens, startIndex, { value: food, endIndex }) {
  const lastIndex = endIndex - 1
  if (lastIndex === startIndex) return false
  const lastWordFood = nameIndex.values.get(tokens[lastIndex].lemma)
  if (!lastWordFood || !isKindOf(food, lastWordFood.id)) return false
  const nextMatch = matchPhrase(nameIndex, tokens, lastIndex)
  return nextMatch.value !== null && nextMatch.endIndex > endIndex
}

/** Reads the first food of "kidney or pinto beans" with the last word of the second. Returns null if that is no name. */
function findEllipticalFood(nameIndex, tokens, first, second) {
  const isAlternative = tokens[first.endIndex].normalized === 'or' && second.startIndex === first.endIndex + 1
  // "Sherry or rice vinegar" may well mean the wine.
  if (!isAlternative || second.endIndex - second.startIndex === 1 || first.food.family === 'wine') return null
  const nameTokens = [...tokens.slice(first.startIndex, first.endIndex), tokens[second.endIndex - 1]]
  const match = matchPhrase(nameIndex, nameTokens, 0)
  return match?.endIndex === nameTokens.length ? match.value : null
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

/**
 * Finds the foods that `tokens` name, by whole words and longest phrase first. Matches are in order and never overlap.
 * @param {import('../text/tokenizeText').Token[]} tokens
 * @returns {FoodMatch[]}
 */
export function findFoods(tokens) {
  const { nameIndex } = getLexicon()
  const matches = []
  let startIndex = 0
  while (startIndex < tokens.length) {
    const match = tokens[startIndex].type === 'symbol' ? null : matchPhrase(nameIndex, tokens, startIndex)
    let endIndex = match ? match.endIndex : startIndex + 1
    if (match?.value && !NON_FOOD_SUFFIXES.has(tokens[skipHyphen(tokens, endIndex)]?.lemma)) {
      if (sharesLastWord(nameIndex, tokens, startIndex, match)) endIndex -= 1
      const isAmbiguous = AMBIGUOUS_NAMES.has(match.phrase)
      appendMatch(matches, tokens, { food: match.value, startIndex, endIndex, isAmbiguous })
    }
    startIndex = endIndex
  }
  for (let index = 1; index < matches.length; index++) {
    const previous = matches[index - 1]
    previous.food = findEllipticalFood(nameIndex, tokens, previous, matches[index]) ?? previous.food
  }
  return matches
}

/** @returns {Food[]} */
export function listFoods() {
  return [...getLexicon().foodsById.values()]
}
