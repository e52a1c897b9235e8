import { buildPhraseIndex, findPhrases, hasPhrase } from '../../text/findPhrases'
import { splitStatements } from '../../text/sentences'
import { tokenizeText } from '../../text/tokenizeText'
import {
  ADVERB,
  AUXILIARY_WORDS,
  CIRCUMSTANCE_PHRASES,
  CLAUSE_OPENERS,
  EXCEPTION_PHRASES,
  FIRST_PERSON_WORDS,
  NEGATION_WORDS,
  NEGATIVE_SUBJECTS,
  NON_CIRCUMSTANCE_PHRASES,
  OCCASION_PHRASES,
  OTHER_PERSON_WORDS,
  OUTSIDER_PHRASES,
  QUESTION_OPENERS,
  RELATIVE_WORDS,
  VISITOR_PHRASES,
} from './clauseWords'

/**
 * @typedef {object} Clause
 * @property {import('../../text/tokenizeText').Token[]} tokens
 * @property {boolean} isQuestion
 * @property {boolean} hasOccasion Whether it is about one meal: "tonight".
 * @property {boolean} hasCircumstance Whether it gives a reason other than taste: "I'm out of".
 * @property {boolean} isAboutVisitor
 * @property {boolean} isAboutOutsider
 */

const openerIndex = buildPhraseIndex([
  [CLAUSE_OPENERS, 'clause'],
  [QUESTION_OPENERS, 'question'],
  [EXCEPTION_PHRASES, 'exception'],
])
const negativeSubjectIndex = buildPhraseIndex([[NEGATIVE_SUBJECTS]])
const occasionIndex = buildPhraseIndex([[OCCASION_PHRASES]])
const circumstanceIndex = buildPhraseIndex([[CIRCUMSTANCE_PHRASES], [NON_CIRCUMSTANCE_PHRASES, null]])
const visitorIndex = buildPhraseIndex([[VISITOR_PHRASES]])
const outsiderIndex = buildPhraseIndex([[OUTSIDER_PHRASES]])

/** Without a question word, a question mark covers what follows the last comma: "I hate dill, thoughts?" */
function findQuestionIndex(tokens, openers) {
  const opener = openers.find(({ value }) => value === 'question')
  if (opener) return opener.startIndex
  const texts = tokens.map(token => token.text)
  return texts.includes('?') ? texts.lastIndexOf(',') + 1 : tokens.length
}

function hasCircumstance(tokens) {
  const isRemainder = tokens.some(
    (token, index) => token.normalized === 'left' && tokens[index + 1]?.normalized !== 'out',
  )
  const isShortage = tokens[0].normalized === 'out' && tokens[1]?.normalized === 'of'
  return isRemainder || isShortage || hasPhrase(circumstanceIndex, tokens)
}

/** Whether a phrase of `index` names the subject, which it does unless one of the household follows it. */
function hasSubject(index, tokens) {
  const match = findPhrases(index, tokens).at(-1)
  const isHousehold = ({ normalized }) => normalized !== 'me' && FIRST_PERSON_WORDS.has(normalized)
  return match !== undefined && !tokens.slice(match.endIndex).some(isHousehold)
}

function splitSentenceClauses(sentence) {
  const sentenceTokens = tokenizeText(sentence)
  const openers = findPhrases(openerIndex, sentenceTokens).filter(({ value }) => value !== 'exception')
  const questionIndex = findQuestionIndex(sentenceTokens, openers)
  const boundaries = [
    ...new Set([0, questionIndex, sentenceTokens.length, ...openers.map(opener => opener.startIndex)]),
  ]
  boundaries.sort((first, second) => first - second)
  return boundaries.slice(0, -1).map((startIndex, index) => {
    const tokens = sentenceTokens.slice(startIndex, boundaries[index + 1])
    return {
      tokens,
      isQuestion: startIndex >= questionIndex,
      hasOccasion: hasPhrase(occasionIndex, tokens),
      hasCircumstance: hasCircumstance(tokens),
      isAboutVisitor: hasSubject(visitorIndex, tokens),
      isAboutOutsider: hasSubject(outsiderIndex, tokens),
    }
  })
}

/** @returns {Clause[]} */
export function splitClauses(text) {
  return splitStatements(text).flatMap(splitSentenceClauses)
}

export function isAuxiliary(word) {
  return AUXILIARY_WORDS.has(word) || ADVERB.test(word)
}

export function isPersonToken({ normalized, lemma }) {
  return FIRST_PERSON_WORDS.has(normalized) || OTHER_PERSON_WORDS.has(normalized) || RELATIVE_WORDS.has(lemma)
}

/** Whether the subject that `tokens` end with is like "nobody in my family". */
function hasNegativeSubject(tokens) {
  const startIndex = tokens.findLastIndex(token => token.text === ',' || token.normalized === 'and') + 1
  return hasPhrase(negativeSubjectIndex, tokens.slice(startIndex))
}

/**
 * Reads backwards from the predicate at `startIndex`, over auxiliaries, adverbs and negations.
 * @returns {{ personIndex: number, isNegated: boolean }} `personIndex` is the token before them, or -1.
 */
export function readPredicatePrefix(tokens, startIndex) {
  let isNegated = false
  let personIndex = startIndex - 1
  for (; personIndex >= 0; personIndex--) {
    const word = tokens[personIndex].normalized
    if (NEGATION_WORDS.has(word)) isNegated = true
    else if (!isAuxiliary(word)) break
  }
  return { personIndex, isNegated: isNegated || hasNegativeSubject(tokens.slice(0, personIndex + 1)) }
}
