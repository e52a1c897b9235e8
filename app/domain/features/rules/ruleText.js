import { parseSubject } from '../../foods/parseSubject'
import { CONDITIONS } from '../../foods/ruleGroups'
import { singularizeWord } from '../../text/inflection'
import { capitalizeText } from '../../text/strings'
import { tokenizeText } from '../../text/tokenizeText'
import { hasLemma } from '../../text/tokenQueries'
import { describeSubject } from './ruleSubjects'
import { RULE_LABEL_WORDS } from './ruleWords'

const TRAILING_PUNCTUATION = /[.!]+$/
// The minimum length leaves the "s" of "cow's" alone.
const INFLECTABLE_WORD = /\p{L}{2,}/gu

const SOURCE_LABELS = new Map([
  ['tree nut', 'tree nuts'],
  ['crustacean', 'shellfish'],
  ['mollusk', 'shellfish'],
  ['sulfite', 'sulfites'],
  [CONDITIONS.liver, 'liver'],
  ['pate', 'pâté'],
  ['animal product', 'an animal product'],
  ['slaughter product', 'an animal product'],
])

function formatSubject({ kind, subject }) {
  const text = subject.trim().replace(TRAILING_PUNCTUATION, '')
  const { isKnown, hasException } = parseSubject(subject)
  if (kind === 'allergy' && hasException) return `allergy: ${text}`
  if (hasLemma(tokenizeText(text), RULE_LABEL_WORDS)) return text
  if (kind === 'diet') return isKnown ? `no ${text.toLowerCase()}` : text
  return `${isKnown ? text.replace(INFLECTABLE_WORD, word => singularizeWord(word)) : text} allergy`
}

/** "Sesame allergy (Maya)", "Vegetarian", "No pork". */
export function formatRule(rule) {
  const label = capitalizeText(formatSubject(rule))
  return rule.member ? `${label} (${rule.member})` : label
}

/** What a violation's rule forbids, in the cook's words: "sesame", "tree nuts". */
export function getSourceLabel({ sourceName }) {
  return SOURCE_LABELS.get(sourceName) ?? sourceName
}

/** "Contains sesame", "Mentions sesame" or "Check the label for sesame". */
export function summarizeViolation(violation) {
  const label = getSourceLabel(violation)
  if (violation.severity === 'contains') return `Contains ${label}`
  if (violation.isMention) return `Mentions ${label}`
  return Object.values(CONDITIONS).includes(violation.sourceName)
    ? `Check for ${label}`
    : `Check the label for ${label}`
}

/** "“3 tbsp tahini”: contains sesame. Sesame allergy (Maya)." */
export function formatViolation(violation) {
  const summary = summarizeViolation(violation)
  const clause = summary.charAt(0).toLowerCase() + summary.slice(1)
  return `“${violation.lineText.trim()}”: ${clause}. ${formatRule(violation.rule)}.`
}

/** Says what `rule` will and will not match, for its confirmation. */
export function describeRuleEffect(rule) {
  const { isKnown, hasKnownFood, hasException, examples } = describeSubject(rule)
  const exampleText = examples.length > 0 ? `, including foods like ${examples.join(', ')}` : ''
  if (!hasKnownFood) {
    return (
      `Saltbox doesn't know “${rule.subject}”. The assistant is told this rule in full, ` +
      'but your phone can look only for that exact wording in recipes.'
    )
  }
  if (hasException) {
    return (
      `Your phone can't make exceptions. It will flag everything this rule names, even what you allow${exampleText}. ` +
      'The assistant is told this rule in full.'
    )
  }
  if (!isKnown) {
    return (
      `Saltbox knows only part of this wording. It will flag the foods it recognises in every form${exampleText}, ` +
      'and look for the rest exactly as typed. The assistant is told this rule in full.'
    )
  }
  return `Saltbox will flag it in every recipe${exampleText}. The assistant is told this rule in every request.`
}

/** Like `describeRuleEffect` for rules that are confirmed together, of which at most one is typed. */
export function describeRuleEffects(rules) {
  if (rules.length === 1) return describeRuleEffect(rules[0])
  const limitedRule = rules.find(({ subject }) => !parseSubject(subject).isKnown || parseSubject(subject).hasException)
  return limitedRule
    ? `${formatRule(limitedRule)}: ${describeRuleEffect(limitedRule)} The rest are flagged in every recipe.`
    : 'Saltbox will flag them in every recipe. The assistant is told these rules in every request.'
}

/** Names those of `rules` that can be matched only as words, wholly or in part. Returns null if there are none. */
export function describeUncheckedRules(rules) {
  const labels = rules.filter(rule => !parseSubject(rule.subject).isKnown).map(formatRule)
  if (labels.length === 0) return null
  return `Not checked: ${labels.join(', ')}. Saltbox can only look for the words, so read the ingredients yourself.`
}
