import { IMPLIED_WORDS_BY_FAMILY, IMPLIED_WORDS_BY_FOOD_ID, PRODUCT_FAMILIES_BY_WORD } from '../../foods/data/products'
import { PARTS_BY_FOOD_ID } from '../../foods/data/retailUnits'
import { FORMS_BY_WORD } from '../../foods/figures/figureWords'
import { getDryWeightRatio } from '../../foods/figures/foodFigures'
import { getFood, getInheritedValue, hasTrait } from '../../foods/foodTable'
import { FRUIT_PARTS } from '../../parsing/amounts/phraseWords'
import { capitalizeText } from '../../text/strings'
import { tokenizeText } from '../../text/tokenizeText'
import { hasLemma, isAttached, isCapitalized } from '../../text/tokenQueries'
import { getProductName } from './getProductName'
import { getProductKey, listKeyTerms } from './productKey'
import * as words from './shoppingWords'

/**
 * What an ingredient line asks the cook to buy.
 * @typedef {object} Product
 * @property {string} key Equal for two lines only if one purchase serves both.
 * @property {string} name The author's words, without preparation.
 * @property {import('../../foods/findFoods').Food | null} food
 * @property {string[]} terms The lemmas from which `key` is derived.
 * @property {string | null} part What the line uses of it, if not all: "juice", "yolk".
 * @property {number} [partSize] The milliliters or grams of `part` that one item gives.
 * @property {number | null} [dryWeightRatio] The grams to buy for each gram of the line: 0.36 for cooked rice.
 */

const CAN_COUNT_NOTE = /^\W*\d+ (?:can|jar|tin)s?\b/i
const EDGE_SYMBOLS = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}%]+$/gu

function isCannedLine({ tokens, note, noteStart }) {
  const isCanWord = ({ lemma, start }) => words.CAN_WORDS.has(lemma) && start < (noteStart ?? Infinity)
  return tokens.some(isCanWord) || CAN_COUNT_NOTE.test(note ?? '')
}

function isFreshHerb(food, ingredient, terms) {
  if (food?.family !== 'herb' || food.id === 'bay leaf') return false
  if (terms.some(term => words.DRIED_HERB_CUES.has(term))) return false
  const isFreshCue = lemma => words.FRESH_HERB_CUES.has(lemma) && !food.id.endsWith(lemma)
  // What follows "or" is an alternative: "1 tsp thyme, or 1 tbsp fresh".
  const cue = ingredient.tokens.find(({ lemma }) => lemma === 'or' || isFreshCue(lemma))
  return (cue !== undefined && cue.lemma !== 'or') || hasTrait(food, 'usuallyFresh')
}

/** Returns a predicate for the words of a name that make no difference to the purchase. */
function createFillerTest(food, { quantity, unit }, { isCanned, isHomeCooked }) {
  const family = food?.family
  // A can of diced tomatoes is not a can of whole ones.
  if (isCanned) return term => words.STOP_WORDS.has(term)
  const impliedWords = food
    ? [IMPLIED_WORDS_BY_FAMILY.get(family), getInheritedValue(IMPLIED_WORDS_BY_FOOD_ID, food)].flat()
    : []
  const isCounted = quantity !== null && unit === null
  return term => {
    if (words.STOP_WORDS.has(term) || impliedWords.includes(term)) return true
    if (isHomeCooked && words.HOME_COOKED_WORDS.has(term)) return true
    if (words.PREPARATION_WORDS.has(term)) return !PRODUCT_FAMILIES_BY_WORD.get(term)?.has(family)
    if (words.PRODUCE_DESCRIPTORS.has(term)) return hasTrait(food, 'soldUngraded')
    if (family === 'herb') return words.HERB_PARTS.has(term) && !food.id.endsWith('leaf')
    if (words.CUT_NOUNS.has(term)) return !isCounted && hasTrait(food, 'soldUngraded')
    // "1 lemon zest and juice" counts lemons.
    return family === 'fruit' && isCounted && FRUIT_PARTS.has(term)
  }
}

/** Groups the tokens that no space separates, so that "oil-packed" is kept or dropped whole. */
function groupAttachedTokens(tokens) {
  const groups = []
  tokens.forEach((token, index) => (isAttached(tokens, index) ? groups.at(-1).push(token) : groups.push([token])))
  return groups
}

function removeFillers(text, tokens, isFiller) {
  const hasOnly = (group, test) => group.every(token => token.type === 'symbol' || test(token.normalized))
  const isContent = group => !hasOnly(group, term => words.CONNECTORS.has(term))
  const groups = groupAttachedTokens(tokens).filter(group => group[0].text === '&' || !hasOnly(group, isFiller))
  return groups
    .slice(groups.findIndex(isContent), groups.findLastIndex(isContent) + 1)
    .map(group => text.slice(group[0].start, group.at(-1).end))
    .join(' ')
    .replace(EDGE_SYMBOLS, '')
}

function formatName(prefix, text, tokens) {
  const isTitleCase = tokens.every(token => token.type !== 'word' || isCapitalized(token))
  return capitalizeText(prefix + (isTitleCase ? text.toLowerCase() : text))
}

/** "Water or stock" is bought as stock. */
function findBoughtFood({ food, foods }) {
  return food?.family === 'water' ? foods.at(-1) : food
}

/** Reads "juice of 1 lemon" and "1 lemon, zested". A line that names both parts uses the whole fruit. */
function findFruitPart(food, tokens) {
  const parts = [...FRUIT_PARTS].filter(part => tokens.some(token => token.normalized.startsWith(part)))
  return food?.family === 'fruit' && parts.length === 1 ? parts[0] : null
}

/** Returns lemons for lemon juice and eggs for yolks, unless the line asks for a packaged form. */
function describeWholeProduct(food, tokens) {
  const entry = PARTS_BY_FOOD_ID.get(food?.id) ?? PARTS_BY_FOOD_ID.get(`${food?.id} ${findFruitPart(food, tokens)}`)
  const { productId, part, size: partSize } = entry ?? {}
  if (!productId || tokens.some(token => words.PACKAGED_WORDS.has(token.lemma))) return null
  return {
    key: productId,
    name: capitalizeText(productId),
    food: getFood(productId),
    terms: [productId],
    part,
    partSize,
  }
}

/**
 * @param {import('../../recipe/types').Ingredient} ingredient
 * @returns {Product}
 */
export function describeProduct(ingredient) {
  const food = findBoughtFood(ingredient)
  const wholeProduct = describeWholeProduct(food, ingredient.tokens)
  if (wholeProduct) return wholeProduct
  const productName = getProductName(ingredient)
  const nameTokens = tokenizeText(productName)
  const isCanned = isCannedLine(ingredient)
  const isSoldCooked = isCanned || hasLemma(ingredient.tokens, words.SOLD_COOKED_WORDS)
  const dryWeightRatio = isSoldCooked ? null : getDryWeightRatio(ingredient)
  const isHomeCooked = dryWeightRatio !== null && nameTokens.some(({ lemma }) => FORMS_BY_WORD.get(lemma) === 'cooked')
  const isFiller = createFillerTest(food, ingredient, { isCanned, isHomeCooked })
  const shortName = removeFillers(productName, nameTokens, isFiller) || productName
  const tokens = tokenizeText(shortName)
  const terms = listKeyTerms(tokens, food)
  const isFresh = !isCanned && isFreshHerb(food, ingredient, terms)
  if (isFresh) terms.unshift('fresh')
  if (isCanned && hasTrait(food, 'soldFreshOrCanned')) terms.unshift('canned')
  const key = getProductKey(terms, food) || shortName
  return {
    key,
    name: formatName(isFresh ? 'fresh ' : '', shortName, tokens),
    food,
    terms,
    part: findFruitPart(food, ingredient.tokens),
    dryWeightRatio,
  }
}
