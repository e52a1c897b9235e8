import { getComposition } from '../../foods/getComposition'
import { parseSubject } from '../../foods/parseSubject'
import { formatRule } from '../rules/ruleText'
import { findRuleHints } from '../taste/findRuleHints'

function isCoveredByRule(hint, rule) {
  // A diet that omits a food says nothing about traces of it, so it does not cover an allergy.
  if (hint.kind === 'allergy' && rule.kind === 'diet') return false

  // A guest's rule will end, and would leave anyone else with the same restriction unprotected.
  if (rule.endsOn && (!hint.member || hint.member !== rule.member)) return false
  const { foodIds, phrases } = parseSubject(hint.subject)
  const ruleSubject = parseSubject(rule.subject)
  if (foodIds.length === 0) return phrases.every(phrase => ruleSubject.phrases.includes(phrase))
  return foodIds.every(foodId => [...getComposition(foodId).contains].some(id => ruleSubject.foodIds.includes(id)))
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
