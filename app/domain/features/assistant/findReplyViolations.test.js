import { TEXT_REPLY } from '../../../../test/aiReplies'
import { buildAiRequest } from './buildAiRequest'
import { describeViolations, findReplyViolations } from './findReplyViolations'
import { MAX_VIOLATION_COUNT } from './limits'

const PEANUT_RULE = { kind: 'allergy', subject: 'peanut', member: 'Maya', active: true }
const NO_VIOLATIONS = { conventions: [], rules: [], safetyClaims: [] }

function createRecipe({ ingredients = ['1 lb chicken'], steps = ['Fry the chicken.'], partName = '', ...fields }) {
  const parts = [{ name: partName, leadTimeMinutes: 0, ingredients, steps }]
  return { title: 'Chicken', kind: 'food', servings: 4, parts, ...fields }
}

function checkReply(fields, task = 'chat') {
  const request = buildAiRequest({ task, input: 'Chicken', style: { register: 'diner' }, rules: [PEANUT_RULE] })
  return findReplyViolations({ ...TEXT_REPLY, ...fields }, request)
}

describe.each([
  ['an ingredient', name => ({ recipe: createRecipe({ ingredients: [`1 cup ${name}`] }) })],
  ['the title', name => ({ recipe: createRecipe({ title: `Chicken with ${name}` }) })],
  ['a part’s name', name => ({ recipe: createRecipe({ partName: `Crushed ${name}` }) })],
  ['a step', name => ({ recipe: createRecipe({ steps: [`Top with ${name}.`] }) })],
  ['the technique summary', name => ({ recipe: createRecipe({ techniqueSummary: `Finished with ${name}.` }) })],
  ['a ladder', name => ({ recipe: createRecipe({ substitutionLadder: [{ ingredient: 'chives', options: [name] }] }) })],
  ['a suggested change', name => ({ suggestedChanges: [`Add ${name}`] })],
  ['an agreed change', name => ({ agreedChanges: [`Replace the parsley with ${name}`] })],
  ['an idea’s title', name => ({ ideas: [{ title: `Noodles with ${name}`, description: '' }] })],
  ['an idea’s description', name => ({ ideas: [{ title: 'Noodles', description: `Toss with ${name}.` }] })],
  ['a plan suggestion', name => ({ planSuggestions: [{ date: '2027-01-11', title: `Salad with ${name}` }] })],
])('%s', (_, createReply) => {
  test('is checked against the rules', () => {
    expect(checkReply(createReply('peanuts')).rules).toMatchObject([{ severity: 'contains', rule: PEANUT_RULE }])
  })

  test('is checked against the avoid-list', () => {
    expect(checkReply(createReply('microgreens'))).toEqual({ ...NO_VIOLATIONS, conventions: ['microgreens'] })
  })
})

test.each([
  ['an imitation in the recipe’s title', { recipe: createRecipe({ title: 'Peanut-style chicken' }) }],
  ['a mention in chat prose', { text: 'Satay is usually made with peanuts.' }],
  ['a label check', { labelChecks: ['Check the label for peanuts.'] }],
  ['a summary of a removal', { changeSummary: 'Replaced the peanuts with seeds.' }],
  ['a comparison with another register in prose', { text: 'A bistro would serve it on brioche.' }],
  ['a change that removes the food', { agreedChanges: ['Replace the peanuts with sunflower seeds'] }],
  ['a product that only needs its label checked', { recipe: createRecipe({ ingredients: ['2 tbsp curry paste'] }) }],
])('%s is no violation', (_, reply) => {
  expect(checkReply(reply)).toEqual(NO_VIOLATIONS)
})

describe.each([
  ['the text', text => ({ text })],
  ['the change summary', changeSummary => ({ changeSummary })],
  ['a label check', text => ({ labelChecks: [text] })],
  ['a safety note', text => ({ safetyNotes: [text] })],
  ['an idea’s description', description => ({ ideas: [{ title: 'Noodles', description }] })],
])('in %s', (_, createReply) => {
  test('recommending a ruled-out food is a violation', () => {
    expect(checkReply(createReply('You could add peanuts.')).rules).toMatchObject([{ rule: PEANUT_RULE }])
  })

  test('calling the dish safe is a violation', () => {
    expect(checkReply(createReply('It is safe for Maya.')).safetyClaims).toEqual(['It is safe for Maya.'])
  })
})

test.each([
  ['I’d start with chicken satay.', 'Chicken satay', false],
  ['I’d start with chicken satay.', 'Fried chicken', true],
  ['Or buy chicken satay and serve it with rice.', 'Chicken satay', true],
  ['Serve chicken satay with chopped peanuts.', 'Chicken satay', true],
  ['Top the chicken satay with peanuts.', 'Chicken satay', true],
])('"%s" beside a peanut-free "%s" is a violation: %s', (text, title, isViolation) => {
  expect(checkReply({ text, recipe: createRecipe({ title }) }).rules.length > 0).toBe(isViolation)
})

test('the cook’s own title does not count against a regenerated part', () => {
  const reply = { recipe: createRecipe({ title: 'Chicken with peanuts' }) }

  expect(checkReply(reply, 'regenerate_part')).toEqual(NO_VIOLATIONS)
})

test('an import is never rejected', () => {
  expect(checkReply({ recipe: createRecipe({ ingredients: ['1 cup peanuts'] }) }, 'import')).toEqual(NO_VIOLATIONS)
})

describe('describeViolations', () => {
  test('names the line and the rule, then the convention', () => {
    const violations = checkReply({ recipe: createRecipe({ ingredients: ['4 brioche buns', '1 cup peanuts'] }) })
    expect(describeViolations(violations)).toEqual([
      expect.stringMatching(/1 cup peanuts.*Peanut allergy \(Maya\)/),
      'Uses brioche, which belongs to another register.',
    ])
  })

  test('is empty for an acceptable reply', () => {
    expect(describeViolations(NO_VIOLATIONS)).toEqual([])
  })

  test('stays within the number that the server accepts', () => {
    const ingredients = Array.from({ length: MAX_VIOLATION_COUNT + 1 }, (_, index) => `${index + 1} g peanuts`)
    expect(describeViolations(checkReply({ recipe: createRecipe({ ingredients }) }))).toHaveLength(MAX_VIOLATION_COUNT)
  })
})
