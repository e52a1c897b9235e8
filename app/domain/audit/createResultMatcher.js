import { findFoods, getFoodLineage } from '../lexicon/findFoods'
import { indexIngredients } from '../mentions/indexIngredients'
import { RESULT_WORDS, STATE_WORDS } from '../mentions/mentionWords'
import { getComposition } from '../rules/getComposition'
import { tokenizeText } from '../text/tokenizeText'
import { getStepLabel, getTokensBefore, hasWord } from './analyzeSteps'
import { RAW_FAMILIES, RESULT_VERBS, SOURCE_FAMILIES_BY_AMBIGUOUS_NAME } from './auditWords'

const RESULT_VERB_DISTANCE = 3

function listFoodsIn(tokens) {
  return findFoods(tokens).map(match => match.food)
}

function isPrepared(food) {
  return food.isDish || !RAW_FAMILIES.has(food.family)
}

/** The title's last food is the dish. An earlier one, or a pasta, is bought unless what it is made of is listed. */
function listTitleResults(title, listedIds) {
  const foods = listFoodsIn(tokenizeText(title))
  const isDishName = food =>
    food === foods.at(-1) && food.family !== 'pasta' && (food.isDish || food.containsIds.length > 0)
  const hasListedSource = food =>
    getFoodLineage(food).some(({ containsIds }) => containsIds.some(id => listedIds.has(id)))
  return foods.filter(food => isDishName(food) || (food.isDish && hasListedSource(food)))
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
    return previousTokens.every(token => token.type === 'word') && (isPurpose || hasWord(previousTokens, RESULT_VERBS))
  }
  return references
    .filter(reference => reference.food && isPrepared(reference.food) && isStatedResult(reference))
    .map(reference => reference.food)
}

/** Whether each word of a longer name is listed or names a preparation: "cinnamon sugar", "tomato sauce". */
function isCombination(scope, tokens) {
  const isHeadWord = word => scope.entriesByKeyword.get(word)?.some(entry => entry.headWords.has(word))
  const isAvailable = word =>
    RESULT_WORDS.has(word) || STATE_WORDS.has(word) || scope.entriesByLineageId.has(word) || isHeadWord(word)
  return (
    tokens.length > 1 &&
    tokens.at(-1).lemma !== 'paste' &&
    tokens.every(token => token.type !== 'word' || isAvailable(token.lemma))
  )
}

/** Returns a predicate for whether a reference in a sentence names something that `recipe` itself makes. */
export function createResultMatcher(recipe, sentences) {
  const { recipeScope } = indexIngredients(recipe)
  const listedFoods = [...new Set(recipeScope.entries.flatMap(entry => entry.foods))]
  const listedFamilies = new Set(listedFoods.map(food => food.family))
  const listedIds = new Set(listedFoods.flatMap(food => [...getComposition(food.id).contains]))
  const namedResults = [
    ...listTitleResults(recipe.title, listedIds),
    ...recipe.parts.flatMap(listHeadingResults),
    ...sentences.flatMap(listStatedResults),
  ]
  const resultIds = new Set(namedResults.flatMap(getFoodLineage).map(food => food.id))

  return ({ tokens }, { food, isAmbiguous, startIndex, endIndex }) => {
    if (resultIds.has(food.id)) return true
    if (isAmbiguous) {
      const sourceFamilies = SOURCE_FAMILIES_BY_AMBIGUOUS_NAME.get(tokens[startIndex].lemma)
      return sourceFamilies?.some(family => listedFamilies.has(family)) ?? true
    }
    const isCookedHere = food.family === 'dessert' || food.family === 'dish'
    if (isCookedHere && food.containsIds.some(id => listedIds.has(id))) return true
    return isCombination(recipeScope, tokens.slice(startIndex, endIndex))
  }
}
