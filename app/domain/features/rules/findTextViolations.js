import { matchText } from './prose/matchText'
import { selectRecommended } from './prose/selectRecommended'

/**
 * Checks what is said: prose or a summary. A ruled-out food gives `contains` only where the text recommends it. Any
 * other mention gives `check_label` with `isMention`.
 * @param {import('./matchRules').Rule[]} rules The rules in force.
 * @returns {import('./matchRules').Violation[]} `lineText` is the sentence, and `location` is null.
 */
export function findTextViolations(text, rules) {
  return matchText(text, rules, { selectMentions: selectRecommended, isNoted: () => true })
}
