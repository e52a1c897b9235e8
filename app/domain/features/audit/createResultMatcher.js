import { findFoods, getFoodLineage } from '../../foods/findFoods'
import { collectSources, isSeparateFood, listFormedNames } from '../../foods/foodSources'
import { getComposition } from '../../foods/getComposition'
import { indexIngredients } from '../../recipe/analysis/indexIngredients'
import { RESULT_WORDS } from '../../recipe/analysis/mentionWords'
import { tokenizeText } from '../../text/tokenizeText'
import { getTokensBefore, hasLemma } from '../../text/tokenQueries'
import { getStepLabel } from './analyzeSteps'
import {
  BAKED_FAMILIES,
  CARRIER_WORDS,
  FLAVORED_FAMILIES,
  PREPARED_FAMILIES,
  RESULT_VERBS,
  SOURCE_IDS_BY_FOOD_ID,
  TITLE_FAMILIES,
} from './words/resultWords'

const RESULT_VERB_DISTANCE = 3

function listFoodsIn(tokens) {
  return findFoods(tokens).map(match => match.food)
}

function isPrepared({ id, family, isDish }) {
  return isDish || PREPARED_FAMILIES.has(family) || (FLAVORED_FAMILIES.has(family) && id.includes(' '))
}

/** In "Cinnamon roll casserole", the rolls are bought. */
function isBakedIngredient({ food, endIndex }, nextMatch) {
  return nextMatch?.startIndex === endIndex && BAKED_FAMILIES.has(food.family) && food.parentId !== null
}

/** "Peanut butter cookies" makes the cookies and not the peanut butter; "Homemade ricotta" makes its last food. */
function listTitleResults(title, sources) {
  const foods = findFoods(tokenizeText(title))
    .filter((match, index, matches) => sources.has('flour') || !isBakedIngredient(match, matches[index + 1]))
    .map(match => match.food)
  const isMadeProduct = food => isPrepared(food) || (foods.length === 1 && TITLE_FAMILIES.has(food.family))
  return foods.filter(food => food.isDish || (food === foods.at(-1) && isMadeProduct(food)))
}

/** A step can call a cupcake "the cake", but making meatballs does not make the meat. */
function listResultIds(food) {
  return [food, ...getFoodLineage(food).filter(isPrepared)].map(({ id }) => id)
}

function listHeadingResults({ name, ingredients, steps }) {
  const headings = ingredients.filter(line => line.isHeading).map(line => line.tokens)
  return [tokenizeText(name), ...headings, ...steps.map(getStepLabel)].flatMap(listFoodsIn).filter(isPrepared)
}

/** Finds the pesto in "to make the pesto" and "For the pesto, blend…". */
function listStatedResults({ tokens, references }) {
  const isStatedResult = reference => {
    const previousTokens = getTokensBefore(tokens, reference.startIndex, RESULT_VERB_DISTANCE)
    const isPurpose = tokens[0].lemma === 'for' && previousTokens[0] === tokens[0]
    return previousTokens.every(token => token.type === 'word') && (isPurpose || hasLemma(previousTokens, RESULT_VERBS))
  }
  return references
    .filter(reference => reference.food && isPrepared(reference.food) && isStatedResult(reference))
    .map(reference => reference.food)
}

/** Whether a longer name is a listed food or a result, then a preparation: "tomato sauce", "brownie mix". */
function isCombination({ scope, resultIds }, food, tokens) {
  const isListed = word => scope.entriesByFoodId.has(word) || scope.headWords.has(word)
  const lastWord = tokens.at(-1).lemma
  const isMixture = CARRIER_WORDS.has(lastWord) && isListed(lastWord) && food.family !== 'spread'
  const isPreparation = isMixture || (RESULT_WORDS.has(lastWord) && lastWord !== 'paste')
  const firstWords = tokens.slice(0, -1).map(token => token.lemma)
  return isPreparation && firstWords.some(word => isListed(word) || resultIds.has(word))
}

/** Whether a dessert or dish is a kind of one that the recipe names, or has a listed ingredient. */
function isCookedDish({ resultIds, componentIds }, food) {
  if (food.family !== 'dessert' && food.family !== 'dish') return false
  return (
    (food.parentId !== 'cookie' && resultIds.has(food.parentId)) || food.containsIds.some(id => componentIds.has(id))
  )
}

function isResult(context, tokens, { food, isAmbiguous, startIndex, endIndex }) {
  const { scope, resultIds, sources } = context
  const isBoughtPasta = food.family === 'pasta' && food.id !== 'noodle' && !sources.has('flour')
  if (resultIds.has(food.id)) return !isBoughtPasta
  if (isAmbiguous) return !isSeparateFood(tokens, { startIndex }, context)
  return (
    SOURCE_IDS_BY_FOOD_ID.get(food.id)?.some(id => scope.entriesByLineageId.has(id)) ||
    isCookedDish(context, food) ||
    isCombination(context, food, tokens.slice(startIndex, endIndex))
  )
}

/** Returns a predicate for whether a reference in a sentence names something that `recipe` itself makes. */
export function createResultMatcher(recipe, sentences) {
  const scope = indexIngredients(recipe).recipeScope
  const listedFoods = [...new Set(scope.entries.flatMap(entry => entry.foods))]
  const sources = collectSources(listedFoods)
  const namedResults = [
    ...listTitleResults(recipe.title, sources),
    ...recipe.parts.flatMap(listHeadingResults),
    ...sentences.flatMap(listStatedResults),
  ]
  const context = {
    scope,
    resultIds: new Set(namedResults.flatMap(listResultIds)),
    sources,
    formedNames: new Set(sentences.flatMap(({ tokens, references }) => listFormedNames(tokens, references))),
    componentIds: new Set(listedFoods.flatMap(food => [...getComposition(food.id).contains])),
  }
  return (sentence, reference) => isResult(context, sentence.tokens, reference)
}
