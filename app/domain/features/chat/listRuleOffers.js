import { getComposition } from '../../foods/getComposition'
import { parseSubject } from '../../foods/parseSubject'
import { formatRule } from '../rules/ruleText'
import { findRuleHints } from '../taste/findRuleHints'

function isCoveredByRule(hint, rule, guests) {
  // A diet that omits a food says nothing about traces of it, so it does not cover an allergy.
  if (hint.kind === 'allergy' && rule.kind === 'diet') return false

  // Once a temporary rule stops applying, anyone else with the same restriction would have none.
  const isTemporary = Boolean(rule.endsOn) || guests.some(guest => guest.id === rule.personId)
  if (isTemporary && (!hint.member || hint.member !== rule.member)) return false
  const { foodIds, phrases } = parseSubject(hint.subject)
  const ruleSubject = parseSubject(rule.subject)
  if (foodIds.length === 0) return phrases.every(phrase => ruleSubject.phrases.includes(phrase))
  return foodIds.every(foodId => [...getComposition(foodId).contains].some(id => ruleSubject.foodIds.includes(id)))
}

/**
 * Lists the rules to offer beneath a user's message: its hints that the cook has not answered and no rule covers.
 * @param {import('./types').ChatMessage} message
 * @returns {{ key: string, rule: { kind: string, subject: string, member: string | null } }[]}
 */
export function listRuleOffers({ text, isTyped, answeredHintKeys }, { rulesInForce, guests }) {
  if (!isTyped) return []
  return findRuleHints(text)
    .filter(hint => !rulesInForce.some(rule => isCoveredByRule(hint, rule, guests)))
    .map(hint => ({ key: formatRule(hint), rule: hint }))
    .filter(offer => !answeredHintKeys.includes(offer.key))
}
