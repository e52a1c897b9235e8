import { parseSubject } from '../rules/parseSubject'
import { formatRule } from '../rules/ruleText'
import { findRuleHints } from '../taste/findRuleHints'

function isCoveredByRule(hint, rule) {
  const [hintSubject, ruleSubject] = [parseSubject(hint.subject), parseSubject(rule.subject)]
  const field = hintSubject.foodIds.length > 0 ? 'foodIds' : 'phrases'
  // A diet that omits the food says nothing about traces of it, so it does not cover an allergy.
  const isAsStrict = rule.kind === 'allergy' || hint.kind === 'diet'
  return isAsStrict && hintSubject[field].every(value => ruleSubject[field].includes(value))
}

/**
 * Lists the rules to offer beneath a user's message: its hints that the cook has not answered and `rules` do not cover.
 * @param {import('./types').ChatMessage} message
 * @returns {{ key: string, rule: { kind: string, subject: string, member: string | null } }[]}
 */
export function listRuleOffers({ text, isTyped, answeredHintKeys }, rules) {
  if (!isTyped) return []
  return findRuleHints(text)
    .filter(hint => !rules.some(rule => isCoveredByRule(hint, rule)))
    .map(hint => ({ key: formatRule(hint), rule: hint }))
    .filter(offer => !answeredHintKeys.includes(offer.key))
}
