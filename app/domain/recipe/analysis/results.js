import { SOURCE_IDS_BY_FOOD_ID } from '../../foods/data/stepNames'
import { findFoods } from '../../foods/findFoods'
import { collectSources, isSeparateFood, listFormedNames } from '../../foods/foodSources'
import { getFood, getFoodByName, getFoodLineage, hasTrait, isKindOf } from '../../foods/foodTable'
import { getComposition } from '../../foods/getComposition'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { INSTRUCTION_VERBS } from '../../text/grammarWords'
import { tokenizeText } from '../../text/tokenizeText'
import { getTerm, getTokensBefore, hasLemma } from '../../text/tokenQueries'
import { CARRIER_WORDS, NAMING_VERBS, RESULT_VERBS, RESULT_WORDS } from './referenceWords'
import { hasHeadWord } from './resolvePhrase'
import { getStepLabel } from './sections'
import { isAccompaniment, isDefinite, isMeatless, isQuoted } from './wordSenses'

/**
 * What a recipe makes from its listed lines.
 * @typedef {object} Results
 * @property {Set<string>} statedIds The dish itself, and what a heading or a step says that the recipe makes.
 * @property {Set<string>} possibleIds What may be made or bought, as the pesto of "Pesto pasta", and what is imitated.
 * @property {import('../../foods/buildLexicon').Food[]} titleIngredients The foods in the title that are not made.
 * @property {Set<string>} titleWords The lemmas of the title.
 * @property {Set<string>} sources See `collectSources`.
 * @property {Set<string>} formedNames See `listFormedNames`.
 */

const RESULT_VERB_DISTANCE = 3
const USUALLY_BOUGHT_FAMILIES = ['pasta', 'sauce', 'spread']
const DOUGH_FAMILIES = ['bread', 'pastry']

function isPrepared(food) {
  return food.isDish || hasTrait(food, 'prepared') || (hasTrait(food, 'flavorable') && food.id.includes(' '))
}

/** In "Cinnamon roll casserole", the rolls are bought. */
function isBakedIngredient({ food, endIndex }, nextMatch) {
  return nextMatch?.startIndex === endIndex && hasTrait(food, 'baked') && food.parentId !== null
}

/** Whether `matches[index]` is a food that the recipe imitates: "mushroom burgers", "tofu feta", "this is your egg". */
function isImitated(tokens, matches, index) {
  const [match, previousMatch] = [matches[index], matches[index - 1]]
  const { food, startIndex } = match
  if (isMeatless(tokens, match, previousMatch) || isQuoted(tokens, match)) return true
  if (getTerm(tokens, startIndex - 1) === 'your') return NAMING_VERBS.has(getTerm(tokens, startIndex - 2))
  const followsPlantProtein = previousMatch?.endIndex === startIndex && previousMatch.food.family === 'plant_protein'
  return followsPlantProtein && (hasTrait(food, 'protein') || hasTrait(food, 'makeable'))
}

/** In a title, "Mushroom scallops" and "Chicken scampi" may have only their first food. */
function isCookingStyle({ food, startIndex }, previousMatch) {
  if (previousMatch?.endIndex !== startIndex || !hasTrait(food, 'animal')) return false
  return hasTrait(previousMatch.food, 'meatSubstitute') || hasTrait(previousMatch.food, 'animal')
}

/** Returns the bacon that a step may call tempeh bacon. */
function listReplacedFoods({ food }) {
  const isSubstitute = food.family === 'plant_protein' || food.family === 'plant_dairy'
  return (isSubstitute && food.id.includes(' ') && getFoodByName(food.id.split(' ').at(-1))) || []
}

/** "Peanut butter cookies" makes the cookies and not the peanut butter; "Homemade ricotta" makes its only food. */
function readTitle(title, sources) {
  const tokens = tokenizeText(title)
  const { matches, absentRanges } = selectPresentFoods(tokens, findFoods(tokens), 'step')
  const isMadeProduct = food => isPrepared(food) || (matches.length === 1 && hasTrait(food, 'makeable'))
  const madeMatches = matches
    .filter((match, index) => sources.has('flour') || !isBakedIngredient(match, matches[index + 1]))
    .filter(match => match.food.isDish || (match === matches.at(-1) && isMadeProduct(match.food)))
  const conjunctionIndex = tokens.findIndex(token => token.lemma === 'with')
  const headMatch = matches.findLast(match => conjunctionIndex === -1 || match.startIndex < conjunctionIndex)
  // In "Spaghetti and meatballs", neither is the dish as a whole.
  const isDish = madeMatches.includes(headMatch) && !['and', '&'].includes(getTerm(tokens, headMatch.startIndex - 1))
  // A claim covers the whole title: "Dairy-free pasta with cheese".
  const excludedIds = absentRanges.flatMap(range => range.foodIds ?? [])
  const isExcluded = food => excludedIds.some(id => getComposition(food.id).contains.has(id))
  const isMade = (match, index) =>
    madeMatches.includes(match) ||
    isCookingStyle(match, matches[index - 1]) ||
    isExcluded(match.food) ||
    isImitated(tokens, matches, index)
  return {
    dishFoods: isDish ? [headMatch.food] : [],
    titleFoods: matches
      .filter(isMade)
      .map(match => match.food)
      .concat(matches.flatMap(listReplacedFoods)),
    titleIngredients: matches.filter((match, index) => !isMade(match, index)).map(match => match.food),
    titleWords: new Set(tokens.map(token => token.lemma)),
  }
}

/** A step can call a cupcake "the cake", but making meatballs does not make the meat. */
function listResultIds(food) {
  return [food, ...getFoodLineage(food).filter(isPrepared)].map(({ id }) => id)
}

function listHeadings({ name, ingredients, steps }) {
  const headings = ingredients.filter(line => line.isHeading).map(line => line.tokens)
  return [tokenizeText(name), ...headings, ...steps.map(getStepLabel)].filter(tokens => tokens.length > 0)
}

/** "Add the pesto:" does not say that the recipe makes it, as "For the pesto:" and "Make the pesto:" do. */
function isInstruction(tokens) {
  if (hasLemma(tokens, RESULT_VERBS)) return false
  const words = tokens.filter(token => token.type === 'word').map(token => token.lemma)
  return INSTRUCTION_VERBS.has(words[0]) || words[1] === 'with' || (words[0] !== 'for' && words.indexOf('the') > 0)
}

function listHeadingResults(headings) {
  return headings
    .flatMap(tokens => selectPresentFoods(tokens, findFoods(tokens), 'step').matches)
    .filter(({ food, excludedIds }) => isPrepared(food) || (excludedIds && hasTrait(food, 'makeable')))
    .map(match => match.food)
}

/** Finds the pesto in "to make the pesto" and "For the pesto, blend…". */
function listStatedResults({ tokens, matches }) {
  const isStatedResult = match => {
    const previousTokens = getTokensBefore(tokens, match.startIndex, RESULT_VERB_DISTANCE)
    const isPurpose = tokens[0].lemma === 'for' && previousTokens[0] === tokens[0]
    return (
      previousTokens.every(token => token.type === 'word' && token.lemma !== 'sure') &&
      (isPurpose || hasLemma(previousTokens, RESULT_VERBS))
    )
  }
  return matches.filter(match => isPrepared(match.food) && isStatedResult(match)).map(match => match.food)
}

function listImitatedFoods({ tokens, matches }) {
  return matches.filter((match, index) => isImitated(tokens, matches, index)).map(match => match.food)
}

/** @returns {Results} */
export function findResults(recipe, scope, sentences) {
  const sources = collectSources(scope.lines.flatMap(line => line.foods))
  const { dishFoods, titleFoods, titleIngredients, titleWords } = readTitle(recipe.title, sources)
  const headings = recipe.parts.flatMap(listHeadings)
  const statedFoods = [
    ...dishFoods,
    ...listHeadingResults(headings.filter(tokens => !isInstruction(tokens))),
    ...sentences.flatMap(listStatedResults),
  ]
  const possibleFoods = [
    ...titleFoods,
    ...listHeadingResults(headings.filter(isInstruction)),
    ...sentences.flatMap(listImitatedFoods),
  ]
  return {
    statedIds: new Set(statedFoods.flatMap(listResultIds)),
    possibleIds: new Set(statedFoods.concat(possibleFoods).flatMap(listResultIds)),
    titleIngredients,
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
  const isKindOfResult = results.possibleIds.has(food.parentId)
  return (food.parentId !== 'cookie' && isKindOfResult) || hasListedComponent(scope, food)
}

/** Without flour, the pitas of "Chicken pitas" are bought, and so is the yogurt of "Yogurt bowls" without milk. */
function hasSourceOfResult({ scope, results }, food) {
  if (DOUGH_FAMILIES.includes(food.family)) return results.sources.has('flour')
  if (food.isDish && !USUALLY_BOUGHT_FAMILIES.includes(food.family)) return true
  return getFoodLineage(food).some(kind => hasListedComponent(scope, kind))
}

/** Returns the unlisted food of the title that the general `food` stands for: "the seeds" of "Sesame chicken". */
export function findTitleKind({ results }, food) {
  return results.titleIngredients.find(kind => kind !== food && !isPrepared(kind) && isKindOf(kind, food.id))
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
  if (food.family === 'sauce' && endIndex > startIndex + 1 && results.statedIds.has(tokens[startIndex].lemma))
    return 'certain'
  if (results.statedIds.has(food.id) && hasSourceOfResult(context, food)) return 'certain'
  const isGeneralWord = match.isAmbiguous && !isSeparateFood(tokens, match, results) && !isAccompaniment(tokens, match)
  if (isGeneralWord) return 'certain'
  if (results.possibleIds.has(food.id)) return 'possible'
  if (match.isAmbiguous || isAccompaniment(tokens, match)) return null
  const hasSource = hasListedSource(scope, food)
  if (hasSource || isCookedDish(context, food) || isCombination(context, food, tokens.slice(startIndex, endIndex))) {
    return hasSource && isDefinite(tokens, match) ? 'certain' : 'possible'
  }
  return null
}
