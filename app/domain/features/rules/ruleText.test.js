import { findTextViolations } from './findTextViolations'
import { describeRuleEffect, formatRule, formatViolation, summarizeViolation } from './ruleText'

test.each([
  [{ kind: 'allergy', subject: 'sesame', member: 'Maya' }, 'Sesame allergy (Maya)'],
  [{ kind: 'allergy', subject: 'tree nuts' }, 'Tree nut allergy'],
  [{ kind: 'allergy', subject: 'nut allergy' }, 'Nut allergy'],
  [{ kind: 'allergy', subject: 'lactose intolerant' }, 'Lactose intolerant'],
  [{ kind: 'diet', subject: 'vegetarian', member: null }, 'Vegetarian'],
  [{ kind: 'diet', subject: 'gluten-free' }, 'Gluten-free'],
  [{ kind: 'diet', subject: 'Mushrooms' }, 'No mushrooms'],
  [{ kind: 'diet', subject: 'keto' }, 'Keto'],
  [{ kind: 'allergy', subject: 'cow’s milk.' }, 'Cow’s milk allergy'],
  [{ kind: 'allergy', subject: 'nuts except almonds' }, 'Allergy: nuts except almonds'],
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

test.each([
  ['sesame', 'will flag it in every recipe, including foods like tahini'],
  ['quandong', 'only for that exact wording'],
  ['nuts except almonds', 'even what you allow'],
  ['fish (not shellfish)', 'even what you allow'],
  ['raw eggs', 'in every form'],
])('the confirmation of "%s" says "%s"', (subject, expected) => {
  expect(describeRuleEffect({ kind: 'allergy', subject })).toContain(expected)
})
