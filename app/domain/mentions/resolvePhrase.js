import { getFoodLineage } from '../lexicon/findFoods'
import { isKeyword } from './indexIngredients'
import { PART_WORDS, PRODUCT_FAMILIES } from './mentionWords'

/**
 * The ingredient lines that a phrase in a step refers to.
 * @typedef {object} Resolution
 * @property {import('./indexIngredients').IngredientEntry[]} entries The best matches.
 * @property {import('./indexIngredients').IngredientEntry[]} candidates Every line that the phrase may mean.
 */

function getEntries(entriesByKey, key) {
  return entriesByKey.get(key) ?? []
}

/** Matches a step's "olive oil" to the listed "oil". */
function findByAncestor(scope, food) {
  if (food.isSubstitute) return []
  const ancestor = getFoodLineage(food).find(({ id }) => scope.entriesByFoodId.has(id))
  return ancestor ? scope.entriesByFoodId.get(ancestor.id) : []
}

function isProductOf(entry, food, word) {
  const family = entry.food?.family
  return PRODUCT_FAMILIES.has(family) && family !== food.family && !entry.headWords.has(word)
}

/** Matches a step's "vanilla" to the listed "vanilla extract", and "lemon zest" to "2 lemons". */
function findByKeywords(scope, food, tokens) {
  const keywords = tokens.filter((token, index) => isKeyword(token) || index === tokens.length - 1)
  const wholeFoodWords = keywords.filter(token => !PART_WORDS.has(token.lemma))
  const words = (wholeFoodWords.length > 0 ? wholeFoodWords : keywords).map(token => token.lemma)
  return getEntries(scope.entriesByKeyword, words[0]).filter(
    entry => words.every(word => entry.keywords.has(word)) && !isProductOf(entry, food, words.at(-1)),
  )
}

function findByHeadWord(scope, word) {
  return getEntries(scope.entriesByKeyword, word).filter(entry => entry.headWords.has(word))
}

function findBestEntries(scope, food, tokens) {
  const { lemma, normalized } = tokens.at(-1)
  const isPlural = lemma !== normalized
  // "The sugar" is the line that says only "sugar"; "the sugars" also takes in the brown sugar.
  if (!isPlural && scope.entriesByFoodId.has(food.id)) return scope.entriesByFoodId.get(food.id)
  if (scope.entriesByLineageId.has(food.id)) return scope.entriesByLineageId.get(food.id)
  const keywordEntries = findByKeywords(scope, food, tokens)
  return keywordEntries.length > 0 ? keywordEntries : findByAncestor(scope, food)
}

function resolveFood(scope, food, tokens) {
  const entries = findBestEntries(scope, food, tokens)
  const headWordEntries = tokens.length === 1 ? findByHeadWord(scope, tokens[0].lemma) : []
  const candidates = new Set([...entries, ...getEntries(scope.entriesByLineageId, food.id), ...headWordEntries])
  return { entries, candidates: [...candidates] }
}

function resolveWord(scope, word) {
  const candidates = getEntries(scope.entriesByKeyword, word)
  return { entries: candidates.filter(entry => entry.food === null || entry.headWords.has(word)), candidates }
}

/**
 * Finds the lines of `scope` that `tokens` refer to. Equal phrases share one result, which keeps the audit linear.
 * @param {import('../lexicon/findFoods').Food | null} food Null for a single word that is not in the lexicon.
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
