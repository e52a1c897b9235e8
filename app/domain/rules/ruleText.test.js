import { findTextViolations } from './findTextViolations'
import { formatRule, formatViolation, summarizeViolation } from './ruleText'

test.each([
  [{ kind: 'allergy', subject: 'sesame', member: 'Maya' }, 'Sesame allergy (Maya)'],
  [{ kind: 'allergy', subject: 'tree nuts' }, 'Tree nut allergy'],
  [{ kind: 'allergy', subject: 'nut allergy' }, 'Nut allergy'],
  [{ kind: 'allergy', subject: 'lactose intolerant' }, 'Lactose intolerant'],
  [{ kind: 'diet', subject: 'vegetarian', member: null }, 'Vegetarian'],
  [{ kind: 'diet', subject: 'gluten-free' }, 'Gluten-free'],
  [{ kind: 'diet', subject: 'Mushrooms' }, 'No mushrooms'],
  [{ kind: 'diet', subject: 'keto' }, 'Keto'],
])('formatRule(%j) is "%s"', (rule, expected) => {
  expect(formatRule(rule)).toBe(expected)
})

test.each([
  ['sesame', 'tahini', 'Contains sesame'],
  ['shellfish', 'red curry paste', 'Check the label for shellfish'],
  ['vegetarian', 'bacon', 'Contains meat'],
  ['vegetarian', 'marshmallows', 'Contains gelatin'],
  ['vegetarian', 'Parmesan', 'Check the label for rennet'],
])('summarizeViolation for %s in %s is "%s"', (subject, text, expected) => {
  expect(summarizeViolation(findTextViolations(text, [{ kind: 'diet', subject }])[0])).toBe(expected)
})

test('formatViolation names the line, the rule and the member', () => {
  const [violation] = findTextViolations('3 tbsp tahini', [{ kind: 'allergy', subject: 'sesame', member: 'Maya' }])
  expect(formatViolation(violation)).toBe('“3 tbsp tahini”: contains sesame. Sesame allergy (Maya).')
})
