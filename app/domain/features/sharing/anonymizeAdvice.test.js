import { anonymizeAdvice } from './anonymizeAdvice'

const PEOPLE = [{ name: 'Will' }, { name: 'zoë' }, { name: 'Aunt Bea' }]
const SHAPED_BY = [{ kind: 'allergy', subject: 'egg', member: 'Theo' }]

test.each([
  ['a name that is also a verb', 'Buns will often break Will’s rule.', 'Buns will often break someone’s rule.'],
  ['a name but no longer word', 'Zoë needs Williams pears.', 'Someone needs Williams pears.'],
  ['a name of two words', 'Cool it for Aunt Bea.', 'Cool it for someone.'],
  ['the name of a removed person', 'Cool it for Theo.', 'Cool it for someone.'],
])('replaces %s', (_, text, expectedText) => {
  expect(anonymizeAdvice({ labelChecks: [text], safetyNotes: [text], shapedBy: SHAPED_BY }, PEOPLE)).toEqual({
    labelChecks: [expectedText],
    safetyNotes: [expectedText],
  })
})
