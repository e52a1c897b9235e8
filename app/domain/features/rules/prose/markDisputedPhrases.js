import { selectNegatedRanges } from '../../../text/negation'
import { getTerm, isInRange } from '../../../text/tokenQueries'
import { isCompared } from './mentionContext'
import { ARTICLES } from './proseWords'
import { splitClauses } from './splitClauses'

const DISPUTING_CUES = ['prohibition', 'caution', 'habit']

function includeArticle(tokens, { startIndex, endIndex }) {
  return { startIndex: ARTICLES.has(getTerm(tokens, startIndex - 1)) ? startIndex - 1 : startIndex, endIndex }
}

function isWarnedAgainst(clauses, { startIndex }) {
  const clause = clauses.find(candidate => isInRange(candidate, startIndex))
  const isDecisive = cue =>
    cue.value === 'suggestion' ||
    DISPUTING_CUES.includes(cue.value) ||
    (cue.value === 'negation' && clause.cues.includes(cue))
  const cueBefore = clauses.flatMap(({ cues }) => cues).findLast(cue => cue.startIndex < startIndex && isDecisive(cue))
  return cueBefore ? cueBefore.value !== 'suggestion' : clause.cues.some(cue => DISPUTING_CUES.includes(cue.value))
}

/**
 * A recipe may talk about a food that it does not list: "skip the usual almonds", "(check the label for shrimp)".
 * Returns `sentence` with such phrases marked as uncertain, so that they give a label check.
 * @param {{ tokens: object[], phrases: object[] }} sentence An ingredient line, or a sentence of a step.
 * @param {(phrase: object) => boolean} isDisputable
 */
export function markDisputedPhrases(sentence, isDisputable) {
  const { tokens, phrases } = sentence
  const candidates = phrases.filter(phrase => phrase.food && isDisputable(phrase))
  if (candidates.length === 0) return sentence
  const clauses = splitClauses(tokens, candidates)
  const negatedPhrases = selectNegatedRanges(tokens, candidates, true)
  const isDisputed = phrase =>
    negatedPhrases.includes(phrase) ||
    isWarnedAgainst(clauses, phrase) ||
    isCompared(sentence, { nounPhrase: includeArticle(tokens, phrase) })
  return {
    ...sentence,
    phrases: phrases.map(phrase =>
      candidates.includes(phrase) && isDisputed(phrase) ? { ...phrase, isUncertain: true } : phrase,
    ),
  }
}
