import { isKindOf } from '../lexicon/findFoods'
import { selectNegatedRanges } from '../rules/negation'
import { getSourceText, hasWord } from './analyzeSteps'
import {
  GREASE_FOOD_IDS,
  GREASING_WORDS,
  NOTE_WORDS,
  OPTION_PHRASES,
  RESULT_NOUNS,
  STAPLE_FOOD_IDS,
  SUGGESTION_PHRASES,
} from './auditWords'
import { createStepFinding } from './findings'
import { findRecipeResults, getStepLabel } from './findRecipeResults'
import { createPhraseFinder } from './phraseLists'

const findOptionPhrase = createPhraseFinder(OPTION_PHRASES)
const findSuggestionPhrase = createPhraseFinder(SUGGESTION_PHRASES)

function isKindOfAny(food, foodIds) {
  return foodIds.some(foodId => isKindOf(food, foodId))
}

function isUnlisted({ food, isAmbiguous, resolution }) {
  return food !== null && !isAmbiguous && resolution.candidates.length === 0 && !isKindOfAny(food, STAPLE_FOOD_IDS)
}

function isPanGrease(tokens, { food }) {
  return isKindOfAny(food, GREASE_FOOD_IDS) && hasWord(tokens, GREASING_WORDS)
}

function isAlternative(tokens, { startIndex, endIndex }) {
  return tokens[startIndex - 1]?.lemma === 'or' || tokens[endIndex]?.lemma === 'or'
}

function listRequiredReferences({ step, tokens, references }) {
  const unlistedReferences = references.filter(isUnlisted)
  if (unlistedReferences.length === 0) return []
  if (hasWord(getStepLabel(step), NOTE_WORDS) || findOptionPhrase(tokens) !== -1) return []
  const suggestionIndex = findSuggestionPhrase(tokens)
  const negatedReferences = new Set(selectNegatedRanges(tokens, references, false))
  return unlistedReferences.filter(
    reference =>
      (suggestionIndex === -1 || reference.startIndex < suggestionIndex) &&
      !negatedReferences.has(reference) &&
      !RESULT_NOUNS.has(tokens[reference.endIndex]?.lemma) &&
      !isAlternative(tokens, reference) &&
      !isPanGrease(tokens, reference),
  )
}

/** Reports each food that the steps need and the ingredients lack, at its first mention. */
export function checkMissingIngredients(recipe, sentences) {
  const skippedFoodIds = findRecipeResults(recipe, sentences)
  return sentences.flatMap(sentence =>
    listRequiredReferences(sentence).flatMap(reference => {
      if (skippedFoodIds.has(reference.food.id)) return []
      skippedFoodIds.add(reference.food.id)
      return createStepFinding(sentence, {
        type: 'missing_ingredient',
        subject: reference.food.id,
        message: `The ingredients don’t list ${getSourceText(sentence, reference)}.`,
      })
    }),
  )
}
