import { findPersonByName } from './people'
import { COMMON_RULES } from './ruleSubjects'
import { formatRule } from './ruleText'

export const MAX_RULE_COUNT = 100
export const MAX_SUBJECT_LENGTH = 200
export const MAX_MEMBER_LENGTH = 60

/**
 * @typedef {object} RuleForm
 * @property {string} [id] The rule that is being changed.
 * @property {typeof COMMON_RULES} selectedRules
 * @property {'allergy' | 'diet'} kind The kind of `subject`.
 * @property {string} subject Typed text, which gives one more rule.
 * @property {string | null} personId
 * @property {string} member The person's name, or "" for everyone.
 * @property {string | null} endsOn
 */

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim()
}

export function isSameRule(first, second) {
  return formatRule(first).toLowerCase() === formatRule(second).toLowerCase() && first.endsOn === second.endsOn
}

/** @returns {RuleForm} */
export function createRuleForm({ id, kind = 'allergy', subject = '', personId = null, member, endsOn = null }) {
  const selectedRules = COMMON_RULES.filter(rule => rule.kind === kind && rule.subject === subject)
  const typedSubject = selectedRules.length > 0 ? '' : subject
  return { id, kind, selectedRules, subject: typedSubject, personId, member: member ?? '', endsOn }
}

function listFormRules({ selectedRules, kind, subject, personId, member, endsOn }) {
  const typedRules = subject.trim() ? [{ kind, subject: collapseWhitespace(subject) }] : []
  const sharedFields = { personId, member: collapseWhitespace(member) || null, endsOn }
  return [...selectedRules, ...typedRules].map(rule => ({ kind: rule.kind, subject: rule.subject, ...sharedFields }))
}

function findRuleError({ formRules, newRules, otherRules }) {
  const subjects = formRules.map(rule => rule.subject)
  if (subjects.length === 0 || subjects.some(subject => !/\p{L}/u.test(subject)))
    return 'Pick one above, or type a food.'
  if (subjects.some(subject => subject.length > MAX_SUBJECT_LENGTH)) {
    return `Keep it to ${MAX_SUBJECT_LENGTH} characters, or add two rules.`
  }
  if (otherRules.length + newRules.length > MAX_RULE_COUNT) {
    return `You can have up to ${MAX_RULE_COUNT} rules. Remove one first.`
  }
  return newRules.length === 0 ? 'You already have this rule.' : null
}

/**
 * Returns the rules of `form` that `existingRules` lack, and the reason why they cannot be saved, if any. When a rule
 * is being changed, one of them has its id: the one with its subject, or else the first.
 * @param {RuleForm} form
 */
export function validateRuleForm(form, existingRules) {
  const formRules = listFormRules(form)
  const otherRules = existingRules.filter(rule => rule.id !== form.id)
  const newRules = formRules.filter(
    (rule, index) => ![...otherRules, ...formRules.slice(0, index)].some(other => isSameRule(other, rule)),
  )
  const changedSubject = existingRules.find(rule => rule.id === form.id)?.subject
  const changedRule = newRules.find(rule => rule.subject === changedSubject) ?? newRules[0]
  return {
    rules: newRules.map(rule => (rule === changedRule ? { ...rule, id: form.id } : rule)),
    error: findRuleError({ formRules, newRules, otherRules }),
  }
}

/** Returns the normalized `name`, and the reason why it cannot be saved beside `otherPeople`, if any. */
export function validatePersonName(typedName, otherPeople) {
  const name = collapseWhitespace(typedName)
  if (!name) return { name, error: 'Type a name.' }
  return { name, error: findPersonByName(otherPeople, name) ? `You already have someone called ${name}.` : null }
}
