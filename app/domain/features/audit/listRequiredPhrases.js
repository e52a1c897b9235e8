import { hasTrait } from '../../foods/foodTable'
import { buildPhraseIndex, findPhraseStart, hasPhrase } from '../../text/findPhrases'
import { ARTICLES, PARTICIPLE } from '../../text/grammarWords'
import { skipHyphen } from '../../text/phraseIndex'
import { getTokensAround, getTokensBefore, hasLemma, isInBrackets } from '../../text/tokenQueries'
import {
  ALTERNATIVE_JOINERS,
  CLAUSE_STARTERS,
  DESCRIPTION_SUFFIXES,
  DRINK_GARNISH_WORDS,
  GREASING_WORDS,
  OPTION_PHRASES,
  OUTCOME_PREPOSITIONS,
  OUTCOME_WORDS,
  SMALL_AMOUNT_WORDS,
  SUGGESTION_PHRASES,
  TOPPING_PHRASES,
} from './words/missingWords'

// How many tokens away from a food a word such as "grease", "optional" or "little" still applies to it.
const GREASING_DISTANCE = 15
const OPTION_DISTANCE = 10
const CONDITION_DISTANCE = 5
const AMOUNT_DISTANCE = 5
const GARNISH_DISTANCE = 2

const optionIndex = buildPhraseIndex([[OPTION_PHRASES]])
const suggestionIndex = buildPhraseIndex([[SUGGESTION_PHRASES]])
const lastStepSuggestionIndex = buildPhraseIndex([[SUGGESTION_PHRASES], [TOPPING_PHRASES]])

function isUnlisted({ food, candidates }) {
  return food !== null && candidates.length === 0 && !hasTrait(food, 'assumed')
}

export function isDrinkGarnish({ tokens }, phrase) {
  return hasLemma(getTokensAround(tokens, phrase, GARNISH_DISTANCE), DRINK_GARNISH_WORDS)
}

function isPanGrease(tokens, { food, startIndex, endIndex }) {
  if (!hasTrait(food, 'panCoating')) return false
  const isVerb = ARTICLES.has(tokens[endIndex]?.lemma)
  const hasSmallAmount = hasLemma(getTokensBefore(tokens, startIndex, AMOUNT_DISTANCE), SMALL_AMOUNT_WORDS)
  const nearbyTokens = getTokensAround(tokens, { startIndex, endIndex }, GREASING_DISTANCE)
  return isVerb || (food.family === 'oil' && hasSmallAmount) || hasLemma(nearbyTokens, GREASING_WORDS)
}

/** In "butter or oil" one listed food is enough. With neither listed, both are reported. */
function isAlternative(tokens, phrases, index) {
  const { startIndex, endIndex } = phrases[index]
  const isJoined = (token, neighbor) => ALTERNATIVE_JOINERS.has(token?.lemma) && neighbor && !isUnlisted(neighbor)
  return isJoined(tokens[startIndex - 1], phrases[index - 1]) || isJoined(tokens[endIndex], phrases[index + 1])
}

/** In "flour, sugar and nuts, if using", the option does not reach back past a listed food. */
function isOptional(tokens, phrases, index) {
  const { startIndex, endIndex } = phrases[index]
  const nextListed = phrases.slice(index + 1, index + OPTION_DISTANCE).find(phrase => !isUnlisted(phrase))
  const limit = Math.min(endIndex + OPTION_DISTANCE, nextListed?.startIndex ?? Infinity)
  const clauseStart = getTokensBefore(tokens, startIndex, CONDITION_DISTANCE).findLast(
    ({ lemma }) => lemma === 'if' || CLAUSE_STARTERS.has(lemma),
  )
  const isConditional = clauseStart?.lemma === 'if'
  return isConditional || hasPhrase(optionIndex, tokens.slice(endIndex, limit))
}

/** Whether the food only describes the next word: "chocolate custard", "breadcrumb-like", "crumbed chicken". */
function isDescription(tokens, phrases, index) {
  const { endIndex } = phrases[index]
  const nextPhrase = phrases[index + 1]
  const isModifier =
    nextPhrase?.startIndex === endIndex && (nextPhrase.food?.isDish || nextPhrase.food?.family === 'oil')
  const isParticiple = PARTICIPLE.test(tokens[endIndex - 1].lemma)
  return isModifier || isParticiple || DESCRIPTION_SUFFIXES.has(tokens[skipHyphen(tokens, endIndex)]?.lemma)
}

/** Finds the cream in "blend until it is a thick cream" and "beat to a thick cream". */
function isOutcome(tokens, phrases, index) {
  const previousTokens = getTokensBefore(tokens, phrases[index].startIndex, OPTION_DISTANCE)
  const words = previousTokens.map(token => token.normalized)
  if (words.at(-2) === 'a' && OUTCOME_PREPOSITIONS.has(words.at(-3))) return true
  return OUTCOME_WORDS.has(words.findLast(word => OUTCOME_WORDS.has(word) || CLAUSE_STARTERS.has(word)))
}

/** Flags each token. A suggestion runs to the end of the brackets that it is in, or else up to "then". */
function markSuggestedTokens(tokens, phraseIndex) {
  const startIndex = findPhraseStart(phraseIndex, tokens)
  if (startIndex === -1) return []
  const closingTerm = isInBrackets(tokens, startIndex) ? ')' : 'then'
  const closingIndex = tokens.findIndex((token, index) => index > startIndex && token.lemma === closingTerm)
  return tokens.map((token, index) => index >= startIndex && (closingIndex === -1 || index < closingIndex))
}

/** Returns the unlisted foods that a sentence tells the cook to add, as opposed to those it only talks about. */
export function listRequiredPhrases({ tokens, phrases }, isLastStep) {
  if (!phrases.some(isUnlisted)) return []
  const isSuggested = markSuggestedTokens(tokens, isLastStep ? lastStepSuggestionIndex : suggestionIndex)
  return phrases.filter(
    (phrase, index) =>
      phrase.role === 'addition' &&
      isUnlisted(phrase) &&
      // An instruction starts with its verb, so a food in that position is a label or the subject of a remark.
      phrase.startIndex > 0 &&
      !isSuggested[phrase.startIndex] &&
      !isPanGrease(tokens, phrase) &&
      ![isDescription, isAlternative, isOptional, isOutcome].some(isExempt => isExempt(tokens, phrases, index)),
  )
}
