import { SOURCE_IDS_BY_FOOD_ID } from '../../foods/data/stepNames'
import { findFoods } from '../../foods/findFoods'
import { collectSources, isSeparateFood, listFormedNames } from '../../foods/foodSources'
import { getFood, getFoodLineage, hasTrait } from '../../foods/foodTable'
import { getComposition } from '../../foods/getComposition'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { tokenizeText } from '../../text/tokenizeText'
import { getTerm, getTokensBefore, hasLemma } from '../../text/tokenQueries'
import { CARRIER_WORDS, RESULT_VERBS, RESULT_WORDS } from './referenceWords'
import { hasHeadWord } from './resolvePhrase'
import { getStepLabel } from './sections'
import { isAccompaniment, isDefinite, isMeatless, isQuoted } from './wordSenses'

/**
 * What a recipe makes from its listed lines.
 * @typedef {object} Results
 * @property {Set<string>} statedIds The dish itself, and what a heading or a step says that the recipe makes.
 * @property {Set<string>} titleIds Every dish in the title. The pesto of "Pesto pasta" may be made or bought.
 * @property {Set<string>} titleWords The lemmas of the title.
 * @property {Set<string>} sources See `collectSources`.
 * @property {Set<string>} formedNames See `listFormedNames`.
 */

const RESULT_VERB_DISTANCE = 3

function isPrepared(food) {
  return food.isDish || hasTrait(food, 'prepared') || (hasTrait(food, 'flavorable') && food.id.includes(' '))
}

/** In "Cinnamon roll casserole", the rolls are bought. */
function isBakedIngredient({ food, endIndex }, nextMatch) {
  return nextMatch?.startIndex === endIndex && hasTrait(food, 'baked') && food.parentId !== null
}

/** Whether the title names a food that the recipe imitates: "Mushroom burgers", "Tofu feta", "Nut-free dukkah". */
function isImitated(tokens, match, previousMatch, isHead) {
  if (isMeatless(tokens, match, previousMatch) || isQuoted(tokens, match)) return true
  const followsPlantProtein =
    previousMatch?.endIndex === match.startIndex && previousMatch.food.family === 'plant_protein'
  return isHead && (followsPlantProtein || match.excludedIds !== undefined)
}

/** "Peanut butter cookies" makes the cookies and not the peanut butter; "Homemade ricotta" makes its only food. */
function readTitle(title, sources) {
  const tokens = tokenizeText(title)
  const { matches } = selectPresentFoods(tokens, findFoods(tokens), 'step')
  const isMadeProduct = food => isPrepared(food) || (matches.length === 1 && hasTrait(food, 'makeable'))
  const madeMatches = matches
    .filter((match, index) => sources.has('flour') || !isBakedIngredient(match, matches[index + 1]))
    .filter(match => match.food.isDish || (match === matches.at(-1) && isMadeProduct(match.food)))
  const conjunctionIndex = tokens.findIndex(token => token.lemma === 'with')
  const headMatch = matches.findLast(match => conjunctionIndex === -1 || match.startIndex < conjunctionIndex)
  // In "Spaghetti and meatballs", neither is the dish as a whole.
  const isDish = madeMatches.includes(headMatch) && !['and', '&'].includes(getTerm(tokens, headMatch.startIndex - 1))
  const imitations = matches.filter((match, index) =>
    isImitated(tokens, match, matches[index - 1], match === headMatch),
  )
  return {
    dishFoods: isDish ? [headMatch.food] : [],
    titleFoods: madeMatches.concat(imitations).map(match => match.food),
    titleWords: new Set(tokens.map(token => token.lemma)),
  }
}

/** A step can call a cupcake "the cake", but making meatballs does not make the meat. */
function listResultIds(food) {
  return [food, ...getFoodLineage(food).filter(isPrepared)].map(({ id }) => id)
}

function listHeadingResults({ name, ingredients, steps }) {
  const headings = ingredients.filter(line => line.isHeading).map(line => line.tokens)
  return [tokenizeText(name), ...headings, ...steps.map(getStepLabel)]
    .filter(tokens => tokens.length > 0)
    .flatMap(tokens => selectPresentFoods(tokens, findFoods(tokens), 'step').matches)
    .filter(({ food, excludedIds }) => isPrepared(food) || (excludedIds && hasTrait(food, 'makeable')))
    .map(match => match.food)
}

/** Finds the pesto in "to make the pesto" and "For the pesto, blend…". */
function listStatedResults({ tokens, matches }) {
  const isStatedResult = match => {
    const previousTokens = getTokensBefore(tokens, match.startIndex, RESULT_VERB_DISTANCE)
    const isPurpose = tokens[0].lemma === 'for' && previousTokens[0] === tokens[0]
    return previousTokens.every(token => token.type === 'word') && (isPurpose || hasLemma(previousTokens, RESULT_VERBS))
  }
  return matches.filter(match => isPrepared(match.food) && isStatedResult(match)).map(match => match.food)
}

/** @returns {Results} */
export function findResults(recipe, scope, sentences) {
  const sources = collectSources(scope.lines.flatMap(line => line.foods))
  const { dishFoods, titleFoods, titleWords } = readTitle(recipe.title, sources)
  const statedFoods = [
    ...dishFoods,
    ...recipe.parts.flatMap(listHeadingResults),
    ...sentences.flatMap(listStatedResults),
  ]
  return {
    statedIds: new Set(statedFoods.flatMap(listResultIds)),
    titleIds: new Set(titleFoods.flatMap(listResultIds)),
    titleWords,
    sources,
    formedNames: new Set([
      ...scope.lines.flatMap(line => listFormedNames(line.tokens, line.phrases)),
      ...sentences.flatMap(sentence => listFormedNames(sentence.tokens, sentence.matches)),
    ]),
  }
}

/** Whether a longer name is a listed food or a result, then a preparation: "tomato sauce", "brownie mix". */
function isCombination({ scope, results }, food, tokens) {
  const isListed = word => scope.linesByFoodId.has(word) || hasHeadWord(scope, word)
  const lastWord = tokens.at(-1).lemma
  const isMixture = CARRIER_WORDS.has(lastWord) && isListed(lastWord) && food.family !== 'spread'
  const isPreparation = isMixture || (RESULT_WORDS.has(lastWord) && lastWord !== 'paste')
  return isPreparation && tokens.slice(0, -1).some(({ lemma }) => isListed(lemma) || results.titleWords.has(lemma))
}

export function hasListedSource(scope, food) {
  return SOURCE_IDS_BY_FOOD_ID.get(food.id)?.some(id => scope.linesByLineageId.has(id)) ?? false
}

export function hasListedComponent(scope, food) {
  const isComponent = listedFood => food.containsIds.some(id => getComposition(listedFood.id).contains.has(id))
  return [...scope.linesByFoodId.keys()].map(getFood).some(isComponent)
}

/** Whether a dessert or dish is a kind of one that the recipe names, or has a listed ingredient. */
function isCookedDish({ scope, results }, food) {
  if (food.family !== 'dessert' && food.family !== 'dish') return false
  const isKindOfResult = results.statedIds.has(food.parentId) || results.titleIds.has(food.parentId)
  return (food.parentId !== 'cookie' && isKindOfResult) || hasListedComponent(scope, food)
}

/**
 * Whether the unlisted food of `match` is something that the recipe makes.
 * @returns {'certain' | 'possible' | null}
 */
export function getResultCertainty(context, tokens, match) {
  const { scope, results } = context
  const { food, startIndex, endIndex } = match
  if (food.family === 'pasta' && food.id !== 'noodle' && !results.sources.has('flour') && !match.isAmbiguous)
    return null
  // "The satay sauce" in a recipe for satay is its own sauce.
  if (results.statedIds.has(food.id) || (food.family === 'sauce' && results.statedIds.has(tokens[startIndex].lemma)))
    return 'certain'
  const isGeneralWord = match.isAmbiguous && !isSeparateFood(tokens, match, results) && !isAccompaniment(tokens, match)
  if (isGeneralWord) return 'certain'
  if (results.titleIds.has(food.id)) return 'possible'
  if (match.isAmbiguous || isAccompaniment(tokens, match)) return null
  const hasSource = hasListedSource(scope, food)
  if (hasSource || isCookedDish(context, food) || isCombination(context, food, tokens.slice(startIndex, endIndex))) {
    return hasSource && isDefinite(tokens, match) ? 'certain' : 'possible'
  }
  return null
}
