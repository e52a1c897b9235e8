import { splitClauses } from './clauses'
import { findClauseRuleHints } from './findRuleHints'
import { readTasteCues } from './readTasteCues'
import { findTasteSubjects } from './tasteSubjects'

/**
 * Evidence for one taste. `weight` is between 0 and 1: high for an opinion, low for a request.
 * @typedef {{ kind: 'like' | 'dislike', subject: string, weight: number }} TasteSignal
 */

function hasReasonOtherThanTaste(clause) {
  return clause.hasOccasion || clause.hasCircumstance || findClauseRuleHints(clause).length > 0
}

/** A reason anywhere in the message explains its requests: "I'm out of basil. Use mint instead of it." */
function findMessageSignals(text) {
  const clauses = splitClauses(text)
  const tasteClauses = clauses.filter(clause => !hasReasonOtherThanTaste(clause))
  return tasteClauses
    .filter(clause => !clause.isQuestion)
    .flatMap(clause => readTasteCues(clause.tokens))
    .filter(cue => cue.isOpinion || tasteClauses.length === clauses.length)
    .flatMap(cue => cue.signals)
}

function listExplainedSubjects(userMessages) {
  return userMessages
    .map(splitClauses)
    .filter(clauses => clauses.some(hasReasonOtherThanTaste))
    .flatMap(clauses => clauses.flatMap(clause => findTasteSubjects(clause.tokens)))
    .map(range => range.subject)
}

/** Only the first instruction of a change is the user's choice. The rest compensates for it. */
function findChangeSignals(text, userMessages) {
  const clauses = splitClauses(text)
  if (clauses.some(hasReasonOtherThanTaste)) return []
  const signals = clauses.flatMap(clause => readTasteCues(clause.tokens))[0]?.signals ?? []
  const explainedSubjects = listExplainedSubjects(userMessages)
  return signals.some(signal => explainedSubjects.includes(signal.subject)) ? [] : signals
}

/**
 * Finds what a user's message, or a change that they agreed to, says about their lasting taste.
 * @param {string} text
 * @param {object} [options]
 * @param {'message' | 'agreed_change'} [options.source]
 * @param {string[]} [options.userMessages] For an agreed change, what the user wrote in that chat. A change to a food
 *   that they were out of, or ruled out, or skipped for one meal, gives no signal.
 * @returns {TasteSignal[]} At most one for each subject: the strongest, or the last of equals.
 */
export function findTasteSignals(text, { source = 'message', userMessages = [] } = {}) {
  const signals = source === 'agreed_change' ? findChangeSignals(text, userMessages) : findMessageSignals(text)
  const signalsBySubject = new Map()
  for (const signal of signals) {
    if (signal.weight >= (signalsBySubject.get(signal.subject)?.weight ?? 0))
      signalsBySubject.set(signal.subject, signal)
  }
  return [...signalsBySubject.values()]
}
