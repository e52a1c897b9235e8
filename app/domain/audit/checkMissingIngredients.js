import { isKindOf } from '../lexicon/findFoods'
import { skipHyphen } from '../lexicon/phraseIndex'
import { selectNegatedRanges } from '../rules/negation'
import { getSourceText, getStepLabel, getTokensBefore, hasWord } from './analyzeSteps'
import {
  CLAUSE_STARTERS,
  DESCRIPTION_SUFFIXES,
  DRINK_GARNISH_WORDS,
  GREASE_FOOD_IDS,
  GREASING_WORDS,
  NOTE_WORDS,
  OPTION_PHRASES,
  SMALL_AMOUNT_WORDS,
  STAPLE_FOOD_IDS,
  SUGGESTION_PHRASES,
  TOPPING_PHRASES,
} from './words/missingWords'
import { createResultMatcher } from './createResultMatcher'
import { createStepFinding } from './findings'
import { createPhraseFinder } from './createPhraseFinder'

// How many tokens away from a food a word such as "grease", "optional" or "little" still applies to it.
const GREASING_DISTANCE = 15
const OPTION_DISTANCE = 10
const AMOUNT_DISTANCE = 5
const GARNISH_DISTANCE = 2

const ALTERNATIVE_JOINERS = new Set(['or', '/'])
const DETERMINERS = new Set(['a', 'an', 'the', 'your'])
const PARTICIPLE_SUFFIX = /[^e]ed$/

const findOptionPhrase = createPhraseFinder(OPTION_PHRASES)
const findSuggestionPhrase = createPhraseFinder(SUGGESTION_PHRASES)
const findLastStepSuggestionPhrase = createPhraseFinder([...SUGGESTION_PHRASES, ...TOPPING_PHRASES])

function isKindOfAny(food, foodIds) {
  return foodIds.some(foodId => isKindOf(food, foodId))
}

function isUnlisted({ food, resolution }) {
  return food !== null && resolution.candidates.length === 0 && !isKindOfAny(food, STAPLE_FOOD_IDS)
}

function getTokensAround(tokens, { startIndex, endIndex }, distance) {
  return tokens.slice(Math.max(0, startIndex - distance), endIndex + distance)
}

function isDrinkGarnish({ tokens }, reference) {
  return hasWord(getTokensAround(tokens, reference, GARNISH_DISTANCE), DRINK_GARNISH_WORDS)
}

function isPanGrease(tokens, { food, startIndex, endIndex }) {
  if (!isKindOfAny(food, GREASE_FOOD_IDS)) return false
  const isVerb = DETERMINERS.has(tokens[endIndex]?.lemma)
  const hasSmallAmount = hasWord(getTokensBefore(tokens, startIndex, AMOUNT_DISTANCE), SMALL_AMOUNT_WORDS)
  const nearbyTokens = getTokensAround(tokens, { startIndex, endIndex }, GREASING_DISTANCE)
  return isVerb || (food.family === 'oil' && hasSmallAmount) || hasWord(nearbyTokens, GREASING_WORDS)
}

/** In "butter or oil" one listed food is enough. With neither listed, both are reported. */
function isAlternative(tokens, references, index) {
  const { startIndex, endIndex } = references[index]
  const isJoined = (token, neighbor) => ALTERNATIVE_JOINERS.has(token?.lemma) && !(neighbor && isUnlisted(neighbor))
  return isJoined(tokens[startIndex - 1], references[index - 1]) || isJoined(tokens[endIndex], references[index + 1])
}

/** In "flour, sugar and nuts, if using", the option does not reach back past a listed food. */
function isOptional(tokens, references, index) {
  const { startIndex, endIndex } = references[index]
  const nextListed = references.slice(index + 1, index + OPTION_DISTANCE).find(reference => !isUnlisted(reference))
  const limit = Math.min(endIndex + OPTION_DISTANCE, nextListed?.startIndex ?? Infinity)
  const isConditional = tokens[startIndex - 2]?.lemma === 'if' && tokens[startIndex - 1].lemma === 'using'
  return isConditional || findOptionPhrase(tokens.slice(endIndex, limit)) !== -1
}

/** Whether the food only describes the next word: "chocolate custard", "breadcrumb-like", "crumbed chicken". */
function isDescription(tokens, references, index) {
  const { endIndex } = references[index]
  const nextReference = references[index + 1]
  const precedesDish = nextReference?.startIndex === endIndex && Boolean(nextReference.food?.isDish)
  const isParticiple = PARTICIPLE_SUFFIX.test(tokens[endIndex - 1].lemma)
  return precedesDish || isParticiple || DESCRIPTION_SUFFIXES.has(tokens[skipHyphen(tokens, endIndex)]?.lemma)
}

/** Finds the cream in "blend until it is a thick cream". */
function isOutcome(tokens, references, index) {
  const previousTokens = getTokensBefore(tokens, references[index].startIndex, OPTION_DISTANCE)
  return previousTokens.findLast(({ lemma }) => lemma === 'until' || CLAUSE_STARTERS.has(lemma))?.lemma === 'until'
}

function listRequiredReferences({ tokens, references }, isLastStep) {
  if (!references.some(isUnlisted)) return []
  const suggestionIndex = isLastStep ? findLastStepSuggestionPhrase(tokens) : findSuggestionPhrase(tokens)
  const negatedReferences = new Set(selectNegatedRanges(tokens, references, false))
  return references.filter(
    (reference, index) =>
      isUnlisted(reference) &&
      // An instruction starts with its verb, so a food in that position is a label or the subject of a remark.
      reference.startIndex > 0 &&
      (suggestionIndex === -1 || reference.startIndex < suggestionIndex) &&
      !negatedReferences.has(reference) &&
      !isPanGrease(tokens, reference) &&
      ![isDescription, isAlternative, isOptional, isOutcome].some(isExempt => isExempt(tokens, references, index)),
  )
}

/** Returns the steps labelled as notes ("Tip: …"), and every step after a "Notes" heading. */
function listNoteSteps({ steps }) {
  const isNote = step => hasWord(getStepLabel(step), NOTE_WORDS)
  const isNotesHeading = step => isNote(step) && step.tokens.length <= getStepLabel(step).length + 1
  const headingIndex = steps.findIndex((step, index) => index > 0 && isNotesHeading(step))
  return steps.filter((step, index) => isNote(step) || (headingIndex !== -1 && index > headingIndex))
}

/** Reports each food that the steps need and the ingredients lack, at its first mention. */
export function checkMissingIngredients(recipe, sentences) {
  const isRecipeResult = createResultMatcher(recipe, sentences)
  const noteSteps = new Set(recipe.parts.flatMap(listNoteSteps))
  const instructions = sentences.filter(sentence => !noteSteps.has(sentence.step))
  const findingsByFood = new Map()
  for (const sentence of instructions) {
    for (const reference of listRequiredReferences(sentence, sentence.step === instructions.at(-1).step)) {
      const { food } = reference
      if (findingsByFood.has(food) || isRecipeResult(sentence, reference)) continue
      if (recipe.kind === 'drink' && isDrinkGarnish(sentence, reference)) continue
      const message = `The ingredients don’t list ${getSourceText(sentence, reference)}.`
      findingsByFood.set(food, createStepFinding(sentence, { type: 'missing_ingredient', subject: food.id, message }))
    }
  }
  return [...findingsByFood.values()]
}
