import { SOURCE_IDS_BY_FOOD_ID } from '../../foods/data/stepNames'
import { findFoods } from '../../foods/findFoods'
import { collectSources, isSeparateFood, listFormedNames } from '../../foods/foodSources'
import { getFood, getFoodLineage, hasTrait, isKindOf } from '../../foods/foodTable'
import { getComposition } from '../../foods/getComposition'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { INSTRUCTION_VERBS } from '../../text/grammarWords'
import { tokenizeText } from '../../text/tokenizeText'
import { getTermsBefore, getTokensBefore, hasLemma } from '../../text/tokenQueries'
import { isImitated, isPrepared, readTitle } from './readTitle'
import { CARRIER_WORDS, FORMING_LINKS, FORMING_VERBS, RESULT_VERBS, RESULT_WORDS } from './referenceWords'
import { hasHeadWord } from './resolvePhrase'
import { getStepLabel } from './sections'
import { isAccompaniment, isDefinite, listPrecedingWords } from './wordSenses'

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

/** Whether the sentence turns another food into `match`: "blend to a flour", "cut into noodles", "to make a cream". */
function isFormed(tokens, match) {
  const words = listPrecedingWords(tokens, match)
  const link = words.find(word => FORMING_LINKS.has(word) || word === 'the' || word === 'of' || word === 'sure')
  if (link === 'into' || link === 'to')
    return getTermsBefore(tokens, match.startIndex).some(word => FORMING_VERBS.has(word))
  return FORMING_LINKS.has(link)
}

function listImitatedFoods({ tokens, matches }) {
  return matches
    .filter((match, index) => isImitated(tokens, matches, index) || isFormed(tokens, match))
    .map(match => match.food)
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
