import { isRuledOut } from '../rules/isRuledOut'
import { splitClauses } from './clauses'
import { listClauseRuleHints } from './findRuleHints'
import { readTasteCues } from './readTasteCues'
import { findTasteSubjects } from './tasteSubjects'

/**
 * Evidence for one taste.
 * @typedef {object} TasteSignal
 * @property {'like' | 'dislike'} kind
 * @property {string} subject
 * @property {number} weight Between 0 and 1: high for an opinion, low for a request.
 * @property {boolean} isOpinion False for a request or a swap, which may have reasons other than taste.
 */

/** How many clauses back a pronoun can refer. */
const MAX_ANTECEDENT_DISTANCE = 2

/** Splits `text` into clauses, each with its rule `hints`. */
function analyzeClauses(text) {
  const clauses = splitClauses(text)
  return listClauseRuleHints(clauses).map((hints, index) => ({ ...clauses[index], hints }))
}

function isAboutHouseholdTaste({ hasOccasion, isAboutVisitor, isAboutOutsider, hints }) {
  return !hasOccasion && !isAboutVisitor && !isAboutOutsider && hints.length === 0
}

function hasReasonOtherThanTaste(clause) {
  return clause.hasCircumstance || !isAboutHouseholdTaste(clause)
}

/** A reason anywhere in the message explains its requests: "I'm out of basil. Use mint instead of it." */
function findMessageSignals(text) {
  const clauses = analyzeClauses(text)
  const hints = clauses.flatMap(clause => clause.hints)
  const hasReason = clauses.some(hasReasonOtherThanTaste)
  const readClause = (clause, index) =>
    isAboutHouseholdTaste(clause) && !clause.isQuestion
      ? readTasteCues(
          clause.tokens,
          clauses.slice(Math.max(0, index - MAX_ANTECEDENT_DISTANCE), index).flatMap(other => other.tokens),
        ).flat()
      : []
  return clauses
    .flatMap(readClause)
    .filter(signal => (signal.isOpinion || !hasReason) && !isRuledOut(signal.subject, hints))
}

function listExplainedSubjects(userMessages) {
  return userMessages
    .map(analyzeClauses)
    .filter(clauses => clauses.some(hasReasonOtherThanTaste))
    .flatMap(clauses => clauses.flatMap(clause => findTasteSubjects(clause.tokens)))
    .map(range => range.subject)
}

/** Only the first instruction of a change is the user's choice. The rest compensates for it. */
function findChangeSignals(text, userMessages) {
  const clauses = analyzeClauses(text)
  if (clauses.some(hasReasonOtherThanTaste)) return []
  const signals = clauses.flatMap(clause => readTasteCues(clause.tokens))[0] ?? []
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
