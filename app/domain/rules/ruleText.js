import { singularizeWord } from '../text/inflection'
import { parseSubject } from './parseSubject'

/** A subject with one of these already reads as a rule: "nut allergy", "lactose intolerant", "no pork". */
const RULE_WORDING =
  /allerg|intoleran|sensitiv|c(o?)eliac|\b(no|non|not|avoid|without|low|free|diet|vegan|veggie|halal|kosher|based)\b|[ae]rian\b/i

/** Ids that group foods for a diet and would mean little to a cook. */
const ABSTRACT_SOURCE_NAMES = new Set(['animal product', 'slaughter product', 'scaleless fish'])

const SOURCE_LABELS = new Map([
  ['tree nut', 'tree nuts'],
  ['crustacean', 'shellfish'],
  ['mollusk', 'shellfish'],
  ['sulfite', 'sulfites'],
])

function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function formatSubject({ kind, subject }) {
  const text = subject.trim()
  if (RULE_WORDING.test(text)) return text
  const { isKnown } = parseSubject(subject)
  if (kind === 'diet') return isKnown ? `no ${text.toLowerCase()}` : text
  return `${isKnown ? text.replace(/\p{L}+/gu, word => singularizeWord(word)) : text} allergy`
}

function formatSource({ sourceName, foodName }) {
  return ABSTRACT_SOURCE_NAMES.has(sourceName) ? foodName.toLowerCase() : (SOURCE_LABELS.get(sourceName) ?? sourceName)
}

/** "Sesame allergy (Maya)", "Vegetarian", "No pork". */
export function formatRule(rule) {
  const label = capitalizeText(formatSubject(rule))
  return rule.member ? `${label} (${rule.member})` : label
}

/** "Contains sesame", or "Check the label for sesame". */
export function summarizeViolation(violation) {
  if (violation.severity === 'contains') return `Contains ${formatSource(violation)}`
  const isAbstract = ABSTRACT_SOURCE_NAMES.has(violation.sourceName)
  return `Check the label ${isAbstract ? 'on the' : 'for'} ${formatSource(violation)}`
}

/** "“3 tbsp tahini”: contains sesame. Sesame allergy (Maya)." */
export function formatViolation(violation) {
  const summary = summarizeViolation(violation)
  return `“${violation.lineText.trim()}”: ${summary.charAt(0).toLowerCase()}${summary.slice(1)}. ${formatRule(violation.rule)}.`
}
