import { MAX_RULE_COUNT, MAX_SUBJECT_LENGTH, validateRuleForm } from './validateRuleForm'

const FORM = { kind: 'allergy', subject: 'peanut', selectedRules: [], personId: null, member: '', endsOn: null }
const SAVED_RULE = { ...FORM, id: 'rule-1', member: null }

test('collapses the whitespace of the subject', () => {
  expect(validateRuleForm({ ...FORM, subject: ' tree\u00A0 nuts ' }, []).rules[0].subject).toBe('tree nuts')
})

test('turns an empty member into null', () => {
  expect(validateRuleForm({ ...FORM, member: ' ' }, []).rules[0].member).toBeNull()
})

test.each([
  ['has no letter', ' ?? ', 'Pick one above'],
  ['is too long', 'a'.repeat(MAX_SUBJECT_LENGTH + 1), 'Keep it to'],
  ['repeats a saved rule', 'Peanuts', 'already have this rule'],
])('refuses a subject that %s', (_, subject, expected) => {
  expect(validateRuleForm({ ...FORM, subject }, [SAVED_RULE]).error).toContain(expected)
})

test.each([
  ['for another member', { member: 'Maya' }],
  ['when changing that rule', { id: SAVED_RULE.id }],
])('accepts the subject of a saved rule %s', (_, fields) => {
  expect(validateRuleForm({ ...FORM, ...fields }, [SAVED_RULE]).error).toBeNull()
})

test('refuses a rule past the limit', () => {
  const rules = Array.from({ length: MAX_RULE_COUNT }, (_, index) => ({ ...SAVED_RULE, member: `Guest ${index}` }))

  expect(validateRuleForm(FORM, rules).error).toContain(`up to ${MAX_RULE_COUNT} rules`)
})

describe('with several selected rules', () => {
  const selectedRules = [
    { kind: 'allergy', subject: 'egg' },
    { kind: 'diet', subject: 'vegetarian' },
  ]

  test('gives each of them and the typed one', () => {
    expect(validateRuleForm({ ...FORM, selectedRules }, []).rules).toMatchObject([
      ...selectedRules,
      { subject: 'peanut' },
    ])
  })

  test('skips the one that is already saved', () => {
    expect(validateRuleForm({ ...FORM, selectedRules }, [SAVED_RULE])).toMatchObject({
      rules: selectedRules,
      error: null,
    })
  })

  test('keeps the id of a changed rule on its own subject', () => {
    const { rules } = validateRuleForm({ ...FORM, selectedRules, id: SAVED_RULE.id }, [SAVED_RULE])

    expect(rules.map(rule => rule.id)).toEqual([undefined, undefined, SAVED_RULE.id])
  })
})
