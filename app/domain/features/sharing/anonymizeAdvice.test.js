import { anonymizeAdvice } from './anonymizeAdvice'

test('replaces whole names and no other word', () => {
  const advice = { labelChecks: ['Buns will often break Will’s rule.'], safetyNotes: ['Zoë needs Williams pears.'] }

  expect(anonymizeAdvice(advice, ['Will', 'zoë'])).toEqual({
    labelChecks: ['Buns will often break someone’s rule.'],
    safetyNotes: ['Someone needs Williams pears.'],
  })
})
