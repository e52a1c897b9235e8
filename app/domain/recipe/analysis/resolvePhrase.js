import { groupByKeys, narrowItems } from '../../../lib/collections'
import { memoize } from '../../../lib/memoize'
import { getFoodLineage, hasTrait, isKindOf } from '../../foods/foodTable'
import { getComposition } from '../../foods/getComposition'
import { isPlural } from '../../text/tokenQueries'
import { CUT_WORDS, PART_WORDS, STATE_WORDS } from './referenceWords'

/**
 * The ingredient lines that a phrase in a step refers to.
 * @typedef {object} Resolution
 * @property {import('../types').Ingredient[]} lines The best matches.
 * @property {import('../types').Ingredient[]} candidates Every line that the phrase may mean.
 */

/** Authors vary the earlier words of a long name: "cream of mushroom soup", "golden mushroom soup". */
const MAX_CORE_WORD_COUNT = 2

const listLineageIds = memoize(food => {
  const ids = getFoodLineage(food).map(({ id }) => id)
  if (hasTrait(food, 'namedByFamily')) ids.push(food.family)
  if (hasTrait(food, 'meat')) ids.push('meat')
  return ids
})

/** Indexes ingredient `lines` by food and by word. */
export function createScope(lines) {
  return {
    lines,
    linesByFoodId: groupByKeys(lines, line => line.foods.map(food => food.id)),
    linesByLineageId: groupByKeys(lines, line => line.foods.flatMap(listLineageIds)),
    linesByKeyword: groupByKeys(lines, line => line.keywords),
    resolutionCache: new Map(),
  }
}

/** Whether a line of `scope` has `word` as the last word of a name. */
export function hasHeadWord(scope, word) {
  return getLines(scope.linesByKeyword, word).some(line => line.headWords.has(word))
}

function getLines(linesByKey, key) {
  return linesByKey.get(key) ?? []
}

/** Matches a step's "olive oil" to the listed "oil", and "triple sec" to another orange liqueur. */
function findByAncestor(scope, food) {
  if (food.hasNominalParent || hasTrait(food, 'distinctFromParent')) return []
  if (food.family === 'liqueur' && food.parentId !== 'liqueur') return getLines(scope.linesByLineageId, food.parentId)
  const ancestor = getFoodLineage(food).find(({ id, family }) => family === food.family && scope.linesByFoodId.has(id))
  return ancestor ? scope.linesByFoodId.get(ancestor.id) : []
}

/**
 * Whether a step's `food` can be short for a listed one. "Cumin" is short for cumin seeds, but "chicken" is not for
 * chicken stock, nor "cream" for cream of tartar.
 */
function isShortName(food, listedFood) {
  if (listedFood.family === food.family) return true
  if (hasTrait(listedFood, 'derived')) return false
  const { contains } = getComposition(listedFood.id)
  return !hasTrait(food, 'basic') || contains.has(food.id) || contains.has(food.parentId)
}

/** Returns the words that name the food itself: "lemon" for "lemon zest", "cream" for "whipped cream". */
function listCoreWords(tokens) {
  const words = tokens.filter(token => token.type === 'word').map(token => token.lemma)
  const coreWords = words.filter(word => !PART_WORDS.has(word) && !STATE_WORDS.has(word))
  return coreWords.length > 0 ? coreWords.slice(-MAX_CORE_WORD_COUNT) : words.slice(-1)
}

function hasLineWord(line, word) {
  return line.tokens.some(token => token.lemma === word)
}

/** Matches a step's "vanilla" to the listed "vanilla extract", and "lemon zest" to "2 lemons". */
function findByCoreWords(scope, food, tokens) {
  const words = listCoreWords(tokens)
  const lastWord = words.at(-1)
  const lines = getLines(scope.linesByKeyword, lastWord).filter(line => {
    // "Whipped cream" is not the cream cheese.
    const isOtherFood = food.family === 'dairy' && tokens.length > 1 && line.food && line.food.family !== 'dairy'
    if (isOtherFood) return tokens.every(token => hasLineWord(line, token.lemma))
    if (tokens.length > 1) return words.every(word => hasLineWord(line, word))
    if (line.food === null || line.headWords.has(lastWord)) return true
    return line.foods.some(listedFood => isShortName(food, listedFood))
  })
  return lines.length > 0 ? lines : getLines(scope.linesByLineageId, words.join(' '))
}

/** Beside a fresh onion, the onion powder is not "the onion". */
function dropPowders(food, lines) {
  return food.family === 'vegetable' ? narrowItems(lines, line => !line.headWords.has('powder')) : lines
}

/** "The flour" is a line that says "flour" where there is one, and only otherwise the ground almonds. */
function findKinds(scope, food, { lemma }) {
  const isNamed = line => line.keywords.has(lemma) || line.food === food
  return dropPowders(food, narrowItems(getLines(scope.linesByLineageId, food.id), isNamed))
}

function findBestLines(scope, food, tokens, coreWordLines) {
  const lastToken = tokens.at(-1)
  if (scope.linesByLineageId.has(food.id)) {
    if (isPlural(lastToken)) return dropPowders(food, scope.linesByLineageId.get(food.id))
    // With a line for the milk itself, "the milk" may also be the whole milk, but not the coconut milk.
    const kindLines = findKinds(scope, food, lastToken)
    const isTrueKind = line => line.foods.some(kind => kind.family === food.family && isKindOf(kind, food.id))
    return scope.linesByFoodId.has(food.id) ? narrowItems(kindLines, isTrueKind) : kindLines
  }
  if (coreWordLines.length > 0) return coreWordLines
  if (tokens.length > 1 || !CUT_WORDS.has(lastToken.lemma)) return findByAncestor(scope, food)
  return ['meat', 'fish'].flatMap(id => getLines(scope.linesByLineageId, id).slice(0, 1))
}

function compareLines({ location: first }, { location: second }) {
  return first.partIndex - second.partIndex || first.lineIndex - second.lineIndex
}

function resolveFood(scope, food, tokens) {
  const coreWordLines = findByCoreWords(scope, food, tokens)
  // "Zest of 2 lemons" is as good a match for "lemon zest" as a line with that name.
  const rewordedLines =
    tokens.length > 1
      ? coreWordLines.filter(
          line => tokens.every(({ lemma }) => hasLineWord(line, lemma)) && PART_WORDS.has(tokens.at(-1).lemma),
        )
      : []
  const lines = [...new Set([...findBestLines(scope, food, tokens, coreWordLines), ...rewordedLines])].sort(
    compareLines,
  )
  // Beside a better match, "the lemon" may still mean the lemon juice, but "the garlic" is not the garlic powder.
  const isSameFood = word => PART_WORDS.has(word) || tokens.some(token => token.lemma === word)
  const sameFoodLines = coreWordLines.filter(line => [...line.headWords].some(isSameFood))
  const kindLines = findKinds(scope, food, tokens.at(-1)).filter(line => line.food?.family === food.family)
  return { lines, candidates: [...new Set([...lines, ...kindLines, ...sameFoodLines])] }
}

function resolveWord(scope, word) {
  const candidates = getLines(scope.linesByKeyword, word)
  return { lines: candidates.filter(line => line.food === null || line.headWords.has(word)), candidates }
}

/**
 * Finds the lines of `scope` that `tokens` refer to. Equal phrases share one result, which keeps the analysis linear.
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
