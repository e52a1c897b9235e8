import { singularizeWord } from '../text/inflection'
import { tokenizeText } from '../text/tokenizeText'
import { parseSubject } from './parseSubject'
import { RULE_LABEL_WORDS } from './ruleWords'
import { capitalizeText } from '../text/strings'

const SOURCE_LABELS = new Map([
  ['tree nut', 'tree nuts'],
  ['crustacean', 'shellfish'],
  ['mollusk', 'shellfish'],
  ['sulfite', 'sulfites'],
  ['animal product', 'an animal product'],
  ['slaughter product', 'an animal product'],
])

function formatSubject({ kind, subject }) {
  const text = subject.trim()
  if (tokenizeText(text).some(token => RULE_LABEL_WORDS.has(token.lemma))) return text
  const { isKnown } = parseSubject(subject)
  if (kind === 'diet') return isKnown ? `no ${text.toLowerCase()}` : text
  return `${isKnown ? text.replace(/\p{L}+/gu, word => singularizeWord(word)) : text} allergy`
}

/** "Sesame allergy (Maya)", "Vegetarian", "No pork". */
export function formatRule(rule) {
  const label = capitalizeText(formatSubject(rule))
  return rule.member ? `${label} (${rule.member})` : label
}

/** "Contains sesame", or "Check the label for sesame". */
export function summarizeViolation({ severity, sourceName }) {
  const label = SOURCE_LABELS.get(sourceName) ?? sourceName
  return severity === 'contains' ? `Contains ${label}` : `Check the label for ${label}`
}

/** "“3 tbsp tahini”: contains sesame. Sesame allergy (Maya)." */
export function formatViolation(violation) {
  const summary = summarizeViolation(violation)
  const clause = summary.charAt(0).toLowerCase() + summary.slice(1)
  return `“${violation.lineText.trim()}”: ${clause}. ${formatRule(violation.rule)}.`
}
