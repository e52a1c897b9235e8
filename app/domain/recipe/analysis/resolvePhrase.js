import { getFoodLineage } from '../../foods/findFoods'
import { getComposition } from '../../foods/getComposition'
import {
  CUT_WORDS,
  DISTINCT_KIND_IDS,
  PART_WORDS,
  PRODUCT_FAMILIES,
  STATE_WORDS,
  WHOLE_FOOD_FAMILIES,
} from './mentionWords'

/**
 * The ingredient lines that a phrase in a step refers to.
 * @typedef {object} Resolution
 * @property {import('./indexIngredients').IngredientEntry[]} entries The best matches.
 * @property {import('./indexIngredients').IngredientEntry[]} candidates Every line that the phrase may mean.
 */

/** Authors vary the earlier words of a long name: "cream of mushroom soup", "golden mushroom soup". */
const MAX_CORE_WORD_COUNT = 2

/** Keeps the entries that satisfy `predicate`, or all of them if none does. */
export function narrowEntries(entries, predicate) {
  const matchingEntries = entries.filter(predicate)
  return matchingEntries.length > 0 ? matchingEntries : entries
}

function getEntries(entriesByKey, key) {
  return entriesByKey.get(key) ?? []
}

/** Matches a step's "olive oil" to the listed "oil", and "triple sec" to another orange liqueur. */
function findByAncestor(scope, food) {
  if (food.hasNominalParent || DISTINCT_KIND_IDS.has(food.id)) return []
  if (food.family === 'liqueur' && food.parentId !== 'liqueur')
    return getEntries(scope.entriesByLineageId, food.parentId)
  const ancestor = getFoodLineage(food).find(
    ({ id, family }) => family === food.family && scope.entriesByFoodId.has(id),
  )
  return ancestor ? scope.entriesByFoodId.get(ancestor.id) : []
}

/**
 * Whether a step's `food` can be short for a listed one. "Cumin" is short for cumin seeds, but "chicken" is not for
 * chicken stock, nor "cream" for cream of tartar.
 */
function isShortName(food, listedFood) {
  if (listedFood.family === food.family) return true
  if (PRODUCT_FAMILIES.has(listedFood.family)) return false
  const { contains } = getComposition(listedFood.id)
  return !WHOLE_FOOD_FAMILIES.has(food.family) || contains.has(food.id) || contains.has(food.parentId)
}

/** Returns the words that name the food itself: "lemon" for "lemon zest", "cream" for "whipped cream". */
function listCoreWords(tokens) {
  const words = tokens.filter(token => token.type === 'word').map(token => token.lemma)
  const coreWords = words.filter(word => !PART_WORDS.has(word) && !STATE_WORDS.has(word))
  return coreWords.length > 0 ? coreWords.slice(-MAX_CORE_WORD_COUNT) : words.slice(-1)
}

function hasLineWord({ ingredient }, word) {
  return ingredient.tokens.some(token => token.lemma === word)
}

/** Matches a step's "vanilla" to the listed "vanilla extract", and "lemon zest" to "2 lemons". */
function findByCoreWords(scope, food, tokens) {
  const words = listCoreWords(tokens)
  const lastWord = words.at(-1)
  const entries = getEntries(scope.entriesByKeyword, lastWord).filter(entry => {
    if (tokens.length > 1) return words.every(word => hasLineWord(entry, word))
    if (entry.food === null || entry.headWords.has(lastWord)) return true
    return entry.foods.some(listedFood => isShortName(food, listedFood))
  })
  return entries.length > 0 ? entries : getEntries(scope.entriesByLineageId, words.join(' '))
}

/** "The flour" is a line that says "flour" where there is one, and only otherwise the ground almonds. */
function findKinds(scope, food, { lemma }) {
  return narrowEntries(
    getEntries(scope.entriesByLineageId, food.id),
    entry => entry.keywords.has(lemma) || entry.food === food,
  )
}

function findBestEntries(scope, food, tokens, coreWordEntries) {
  const lastToken = tokens.at(-1)
  if (scope.entriesByLineageId.has(food.id)) {
    // "The sugar" is the line that says only "sugar"; "the sugars" also takes in the brown sugar.
    if (lastToken.lemma !== lastToken.normalized) return scope.entriesByLineageId.get(food.id)
    return scope.entriesByFoodId.get(food.id) ?? findKinds(scope, food, lastToken)
  }
  if (coreWordEntries.length > 0) return coreWordEntries
  if (tokens.length > 1 || !CUT_WORDS.has(lastToken.lemma)) return findByAncestor(scope, food)
  return ['meat', 'fish'].flatMap(id => getEntries(scope.entriesByLineageId, id).slice(0, 1))
}

function resolveFood(scope, food, tokens) {
  const coreWordEntries = findByCoreWords(scope, food, tokens)
  const entries = findBestEntries(scope, food, tokens, coreWordEntries)
  // Beside a better match, "the lemon" may still mean the lemon juice, but "the garlic" is not the garlic powder.
  const isSameFood = word => PART_WORDS.has(word) || tokens.some(token => token.lemma === word)
  const sameFoodEntries = coreWordEntries.filter(entry => [...entry.headWords].some(isSameFood))
  const kindEntries = findKinds(scope, food, tokens.at(-1)).filter(entry => entry.food?.family === food.family)
  return { entries, candidates: [...new Set([...entries, ...kindEntries, ...sameFoodEntries])] }
}

function resolveWord(scope, word) {
  const candidates = getEntries(scope.entriesByKeyword, word)
  return { entries: candidates.filter(entry => entry.food === null || entry.headWords.has(word)), candidates }
}

/**
 * Finds the lines of `scope` that `tokens` refer to. Equal phrases share one result, which keeps the audit linear.
 * @param {import('../../foods/findFoods').Food | null} food Null for a single word that is not in the lexicon.
 * @returns {Resolution}
 */
export function resolvePhrase(scope, food, tokens) {
  const phrase = tokens.map(token => token.normalized).join(' ')
  const cacheKey = `${food?.id}:${phrase}`
  if (!scope.resolutionCache.has(cacheKey)) {
    scope.resolutionCache.set(cacheKey, food ? resolveFood(scope, food, tokens) : resolveWord(scope, tokens[0].lemma))
  }
  return scope.resolutionCache.get(cacheKey)
}
