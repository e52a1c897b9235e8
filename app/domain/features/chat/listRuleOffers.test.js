import { listRuleOffers } from './listRuleOffers'

const GUESTS = [{ id: 'guest-1' }]

function listOfferKeys(text, rules = [], fields = {}) {
  return listRuleOffers(
    { text, isTyped: true, answeredHintKeys: [], ...fields },
    { rulesInForce: rules, guests: GUESTS },
  ).map(offer => offer.key)
}

test.each([
  ["I'm allergic to peanuts", 'allergy', 'Peanuts', []],
  ['Shrimp gives me hives', 'allergy', 'shellfish', []],
  ["I'm allergic to tartrazine", 'allergy', 'Tartrazine', []],
  ["We're vegetarian", 'diet', 'vegetarian', []],
  ["I'm allergic to shellfish", 'allergy', 'shrimp', ['Shellfish allergy']],
  ["I'm allergic to shellfish", 'diet', 'vegetarian', ['Shellfish allergy']],
  ["I'm allergic to tartrazine", 'allergy', 'peanut', ['Tartrazine allergy']],
  ['Sam is vegan', 'diet', 'vegetarian', ['Vegan (Sam)']],
])('"%s" beside the %s rule "%s" offers %j', (text, kind, subject, expected) => {
  expect(listOfferKeys(text, [{ kind, subject }])).toEqual(expected)
})

test.each([
  ['Maya is allergic to peanuts', ['Peanut allergy (Maya)']],
  ["I'm allergic to peanuts", ['Peanut allergy']],
  ['Sam is allergic to peanuts', []],
])('"%s" beside a rule for Sam that has an end date offers %j', (text, expected) => {
  const rule = { kind: 'allergy', subject: 'peanut', member: 'Sam', endsOn: '2030-01-01' }

  expect(listOfferKeys(text, [rule])).toEqual(expected)
})

test("a guest's rule does not stand in for that of someone else", () => {
  const rule = { kind: 'allergy', subject: 'peanut', member: 'Priya', personId: 'guest-1' }

  expect(listOfferKeys('Maya is allergic to peanuts', [rule])).toEqual(['Peanut allergy (Maya)'])
})

test('an answered offer is not made again', () => {
  const fields = { answeredHintKeys: ['Egg allergy'] }

  expect(listOfferKeys("I'm allergic to eggs and sesame", [], fields)).toEqual(['Sesame allergy'])
})

test('text that the cook did not type offers nothing', () => {
  expect(listOfferKeys("We're vegan", [], { isTyped: false })).toEqual([])
})
