import { isKindOfAny } from '../../foods/findFoods'
import { buildPhraseIndex, findPhraseStart, hasPhrase } from '../../text/findPhrases'
import { selectNegatedRanges } from '../../text/negation'
import { skipHyphen } from '../../text/phraseIndex'
import { getTokensAround, getTokensBefore, hasLemma } from '../../text/tokenQueries'
import {
  ALTERNATIVE_JOINERS,
  CLAUSE_STARTERS,
  DESCRIPTION_SUFFIXES,
  DETERMINERS,
  DRINK_GARNISH_WORDS,
  GREASE_FOOD_IDS,
  GREASING_WORDS,
  OPTION_PHRASES,
  OUTCOME_PREPOSITIONS,
  OUTCOME_WORDS,
  SMALL_AMOUNT_WORDS,
  STAPLE_FOOD_IDS,
  SUGGESTION_PHRASES,
  TOPPING_PHRASES,
} from './words/missingWords'

// How many tokens away from a food a word such as "grease", "optional" or "little" still applies to it.
const GREASING_DISTANCE = 15
const OPTION_DISTANCE = 10
const CONDITION_DISTANCE = 5
const AMOUNT_DISTANCE = 5
const GARNISH_DISTANCE = 2

const PARTICIPLE_SUFFIX = /[^e]ed$/

const optionIndex = buildPhraseIndex([[OPTION_PHRASES]])
const suggestionIndex = buildPhraseIndex([[SUGGESTION_PHRASES]])
const lastStepSuggestionIndex = buildPhraseIndex([[SUGGESTION_PHRASES], [TOPPING_PHRASES]])

function isUnlisted({ food, resolution }) {
  return food !== null && resolution.candidates.length === 0 && !isKindOfAny(food, STAPLE_FOOD_IDS)
}

export function isDrinkGarnish({ tokens }, reference) {
  return hasLemma(getTokensAround(tokens, reference, GARNISH_DISTANCE), DRINK_GARNISH_WORDS)
}

function isPanGrease(tokens, { food, startIndex, endIndex }) {
  if (!isKindOfAny(food, GREASE_FOOD_IDS)) return false
  const isVerb = DETERMINERS.has(tokens[endIndex]?.lemma)
  const hasSmallAmount = hasLemma(getTokensBefore(tokens, startIndex, AMOUNT_DISTANCE), SMALL_AMOUNT_WORDS)
  const nearbyTokens = getTokensAround(tokens, { startIndex, endIndex }, GREASING_DISTANCE)
  return isVerb || (food.family === 'oil' && hasSmallAmount) || hasLemma(nearbyTokens, GREASING_WORDS)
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
  const clauseStart = getTokensBefore(tokens, startIndex, CONDITION_DISTANCE).findLast(
    ({ lemma }) => lemma === 'if' || CLAUSE_STARTERS.has(lemma),
  )
  const isConditional = clauseStart?.lemma === 'if'
  return isConditional || hasPhrase(optionIndex, tokens.slice(endIndex, limit))
}

/** Whether the food only describes the next word: "chocolate custard", "breadcrumb-like", "crumbed chicken". */
function isDescription(tokens, references, index) {
  const { endIndex } = references[index]
  const nextReference = references[index + 1]
  const isModifier =
    nextReference?.startIndex === endIndex && (nextReference.food?.isDish || nextReference.food?.family === 'oil')
  const isParticiple = PARTICIPLE_SUFFIX.test(tokens[endIndex - 1].lemma)
  return isModifier || isParticiple || DESCRIPTION_SUFFIXES.has(tokens[skipHyphen(tokens, endIndex)]?.lemma)
}

/** Finds the cream in "blend until it is a thick cream" and "beat to a thick cream". */
function isOutcome(tokens, references, index) {
  const previousTokens = getTokensBefore(tokens, references[index].startIndex, OPTION_DISTANCE)
  const words = previousTokens.map(token => token.normalized)
  if (words.at(-2) === 'a' && OUTCOME_PREPOSITIONS.has(words.at(-3))) return true
  return OUTCOME_WORDS.has(words.findLast(word => OUTCOME_WORDS.has(word) || CLAUSE_STARTERS.has(word)))
}

/** Flags each token. A suggestion runs to the end of the brackets that it is in, or else up to "then". */
function markSuggestedTokens(tokens, phraseIndex) {
  const startIndex = findPhraseStart(phraseIndex, tokens)
  if (startIndex === -1) return []
  const isInBrackets = tokens.slice(0, startIndex).findLast(token => '()'.includes(token.text))?.text === '('
  const closingTerm = isInBrackets ? ')' : 'then'
  const closingIndex = tokens.findIndex((token, index) => index > startIndex && token.lemma === closingTerm)
  return tokens.map((token, index) => index >= startIndex && (closingIndex === -1 || index < closingIndex))
}

/** Returns the unlisted foods that a sentence tells the cook to add, as opposed to those it only talks about. */
export function listRequiredReferences({ tokens, references }, isLastStep) {
  if (!references.some(isUnlisted)) return []
  const isSuggested = markSuggestedTokens(tokens, isLastStep ? lastStepSuggestionIndex : suggestionIndex)
  const negatedReferences = new Set(selectNegatedRanges(tokens, references, false))
  return references.filter(
    (reference, index) =>
      isUnlisted(reference) &&
      // An instruction starts with its verb, so a food in that position is a label or the subject of a remark.
      reference.startIndex > 0 &&
      !isSuggested[reference.startIndex] &&
      !negatedReferences.has(reference) &&
      !isPanGrease(tokens, reference) &&
      ![isDescription, isAlternative, isOptional, isOutcome].some(isExempt => isExempt(tokens, references, index)),
  )
}
