import { matchRules } from './findRuleViolations'
import { analyzeLine, createScannedLine } from './scanLine'
import { isVerb } from './wordSenses'

const SENTENCE = /(?:[^.!?\r\n]|\.(?=\d))+[.!?]*/g

function scanSentence(sentence) {
  const line = analyzeLine(sentence.trim(), 'prose')
  const verbMatches = line.matches.filter((match, index) => isVerb(line.tokens, match, line.matches[index + 1]))
  return createScannedLine(line, null, verbMatches)
}

/**
 * Checks prose, an idea, a suggested change or a plan title. A negated or replaced food is no violation.
 * @param {string} text
 * @param {import('./findRuleViolations').Rule[]} rules The rules in force.
 * @returns {import('./findRuleViolations').Violation[]} `lineText` is the sentence, and `location` is null.
 */
export function findTextViolations(text, rules) {
  if (rules.length === 0) return []
  return matchRules({ lines: (text.match(SENTENCE) ?? []).map(scanSentence) }, rules)
}
