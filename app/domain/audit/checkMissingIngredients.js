import { isKindOf } from '../lexicon/findFoods'
import { skipHyphen } from '../lexicon/phraseIndex'
import { selectNegatedRanges } from '../rules/negation'
import { getSourceText, getStepLabel, getTokensBefore, hasWord } from './analyzeSteps'
import {
  DESCRIPTION_SUFFIXES,
  GREASE_FOOD_IDS,
  GREASING_WORDS,
  NOTE_WORDS,
  OPTION_PHRASES,
  SMALL_AMOUNT_WORDS,
  STAPLE_FOOD_IDS,
  SUGGESTION_PHRASES,
  TOPPING_PHRASES,
} from './auditWords'
import { createResultMatcher } from './createResultMatcher'
import { createStepFinding } from './findings'
import { createPhraseFinder } from './phraseLists'

/** How many tokens away from a food a word such as "grease" or "optional" still applies to it. */
const CUE_DISTANCE = 14
const AMOUNT_DISTANCE = 5

const findOptionPhrase = createPhraseFinder(OPTION_PHRASES)
const findSuggestionPhrase = createPhraseFinder(SUGGESTION_PHRASES)
const findLastStepSuggestionPhrase = createPhraseFinder([...SUGGESTION_PHRASES, ...TOPPING_PHRASES])

function isKindOfAny(food, foodIds) {
  return foodIds.some(foodId => isKindOf(food, foodId))
}

function isUnlisted({ food, resolution }) {
  return food !== null && resolution.candidates.length === 0 && !isKindOfAny(food, STAPLE_FOOD_IDS)
}

function isPanGrease(tokens, { food, startIndex, endIndex }) {
  if (!isKindOfAny(food, GREASE_FOOD_IDS)) return false
  const word = tokens[startIndex].normalized
  const isVerb = startIndex === 0 || word.endsWith('ed') || ['a', 'an', 'the', 'your'].includes(tokens[endIndex]?.lemma)
  const isCoating =
    food.family === 'oil' && hasWord(getTokensBefore(tokens, startIndex, AMOUNT_DISTANCE), SMALL_AMOUNT_WORDS)
  return (
    isVerb || isCoating || hasWord(getTokensBefore(tokens, endIndex + CUE_DISTANCE, 2 * CUE_DISTANCE), GREASING_WORDS)
  )
}

function isOptional(tokens, { startIndex, endIndex }) {
  const isAlternative = tokens[startIndex - 1]?.lemma === 'or' || tokens[endIndex]?.lemma === 'or'
  return isAlternative || findOptionPhrase(tokens.slice(endIndex, endIndex + CUE_DISTANCE)) !== -1
}

/** Whether the food only describes the next word: "chocolate custard", "breadcrumb-like". */
function isDescription(tokens, { endIndex }, nextReference) {
  const precedesDish = nextReference?.startIndex === endIndex && Boolean(nextReference.food?.isDish)
  return precedesDish || DESCRIPTION_SUFFIXES.has(tokens[skipHyphen(tokens, endIndex)]?.lemma)
}

function listRequiredReferences({ step, tokens, references }, isLastStep) {
  if (!references.some(isUnlisted) || hasWord(getStepLabel(step), NOTE_WORDS)) return []
  const suggestionIndex = isLastStep ? findLastStepSuggestionPhrase(tokens) : findSuggestionPhrase(tokens)
  const negatedReferences = new Set(selectNegatedRanges(tokens, references, false))
  return references.filter(
    (reference, index) =>
      isUnlisted(reference) &&
      (suggestionIndex === -1 || reference.startIndex < suggestionIndex) &&
      !negatedReferences.has(reference) &&
      !isDescription(tokens, reference, references[index + 1]) &&
      !isOptional(tokens, reference) &&
      !isPanGrease(tokens, reference),
  )
}

/** Reports each food that the steps need and the ingredients lack, at its first mention. */
export function checkMissingIngredients(recipe, sentences) {
  const isRecipeResult = createResultMatcher(recipe, sentences)
  const findingsByFood = new Map()
  for (const sentence of sentences) {
    for (const reference of listRequiredReferences(sentence, sentence.step === sentences.at(-1).step)) {
      const { food } = reference
      if (findingsByFood.has(food) || isRecipeResult(sentence, reference)) continue
      const message = `The ingredients don’t list ${getSourceText(sentence, reference)}.`
      findingsByFood.set(food, createStepFinding(sentence, { type: 'missing_ingredient', subject: food.id, message }))
    }
  }
  return [...findingsByFood.values()]
}
