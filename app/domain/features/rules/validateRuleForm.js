import { formatRule } from './ruleText'

export const MAX_RULE_COUNT = 100
export const MAX_SUBJECT_LENGTH = 200
export const MAX_MEMBER_LENGTH = 60

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim()
}

export function isSameRule(first, second) {
  return formatRule(first).toLowerCase() === formatRule(second).toLowerCase() && first.endsOn === second.endsOn
}

function findRuleError(rule, otherRules) {
  if (!/\p{L}/u.test(rule.subject)) return 'Pick one above, or type a food.'
  if (rule.subject.length > MAX_SUBJECT_LENGTH) return `Keep it to ${MAX_SUBJECT_LENGTH} characters, or add two rules.`
  if (otherRules.length >= MAX_RULE_COUNT) return `You can have up to ${MAX_RULE_COUNT} rules. Remove one first.`
  return otherRules.some(other => isSameRule(other, rule)) ? 'You already have this rule.' : null
}

/** Returns the rule that `form` describes, and the reason why it cannot be saved beside `existingRules`, if any. */
export function validateRuleForm(form, existingRules) {
  const rule = { ...form, subject: collapseWhitespace(form.subject), member: collapseWhitespace(form.member) || null }
  const otherRules = existingRules.filter(other => other.id !== rule.id)
  return { rule, error: findRuleError(rule, otherRules) }
}
