import { matchText } from './prose/matchText'
import { selectCooked } from './prose/selectRecommended'

/**
 * Checks what is cooked: a change, an idea, a plan title or a food's name. A ruled-out food gives `contains` unless the
 * text removes it, which gives nothing, or only compares or explains with it, which gives a mention.
 * @param {import('./matchRules').Rule[]} rules The rules in force.
 * @returns {import('./matchRules').Violation[]} `lineText` is the sentence, and `location` is null.
 */
export function findCookedTextViolations(text, rules) {
  return matchText(text, rules, { selectMentions: selectCooked, isNoted: mention => !mention.isNegated })
}
