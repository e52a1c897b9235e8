import { tokenizeText } from '../../text/tokenizeText'
import { findTimers } from './findTimers'

const findTextTimers = text => findTimers(tokenizeText(text))

test.each([
  ['simmer 10–12 min', [720]],
  ['Braise 2 hours and 15 minutes.', [8100]],
  ['Chill 2½ hours.', [9000]],
  ['Proof 1.5 hrs.', [5400]],
  ['Steam 6 to 9 minutes.', [540]],
  ['Shake for 15 seconds.', [15]],
  ['Rest for half an hour.', [1800]],
  ['Sear 3 minutes, flip, then cook five more minutes.', [180, 300]],
  ['Refrigerate overnight.', []],
  ['Add the second batch in 2 additions.', []],
  ['Stew an hour and a half.', [5400]],
  ['Stew 1h30.', [5400]],
  ['Stew 1 hr 30 mins.', [5400]],
  ['Stew 45 minutes to 1 hour.', [3600]],
  ['Steep a quarter of an hour.', [900]],
  ['Steep forty-five seconds.', [45]],
  ['Toast a minute or two.', [120]],
  ['Toast a couple of minutes.', [120]],
  ['Give it a 10-minute rest.', [600]],
  ['Rest 10 minutes before carving.', [600]],
  ['Keep whisking for 2 minutes.', [120]],
  ['Cure for 3 days.', [259200]],
  ['Marinate for up to 4 hours.', [14400]],
  ['Chill at least 1 hour or up to 8 hours.', [3600]],
])('finds the durations in %j', (text, expected) => {
  expect(findTextTimers(text).map(timer => timer.seconds)).toEqual(expected)
})

test.each([
  'The brine keeps 3 days.',
  'Store in a jar for up to 12 hours.',
  'Refrigerate for up to 2 days.',
  'Eat within 4 hours.',
  'Make the brine 2 hours ahead.',
  'About 30 minutes before serving, light the coals.',
  'Uncover for the last 5 minutes.',
  'Stir for a few minutes.',
  'Add a second layer.',
])('finds no timer in %j', text => {
  expect(findTextTimers(text)).toEqual([])
})

test('keeps the lower bound of a range', () => {
  expect(findTextTimers('Simmer 10–12 min, then rest 1 min.')).toEqual([
    { seconds: 720, minSeconds: 600, label: 'Simmer' },
    { seconds: 60, minSeconds: null, label: 'Rest' },
  ])
})

test.each([
  ['Bring to a boil, then simmer for 5 minutes.', 'Simmer'],
  ['Cook, stirring, until golden brown, 5 minutes.', 'Cook'],
  ['Beat the lard and brown sugar for 5 minutes.', 'Beat'],
  ['Let the dough rise for 1 hour.', 'Rise'],
  ['Continue baking for 5 minutes.', 'Bake'],
  ['Saute for 5 minutes.', 'Sauté'],
  ['Put it in the fridge for 1 hour.', 'Chill'],
  ['Braise, basting every 20 minutes.', 'Baste'],
  ['Knead well. This takes 8 minutes.', 'Knead'],
  ['Allow 5 minutes.', 'Timer'],
])('labels the timer in %j as %s', (text, expected) => {
  expect(findTextTimers(text)[0].label).toBe(expected)
})

test.each([
  ['Knead in a stand mixer for 8 minutes.', 'Knead'],
  ['Work in stand mixer for 8 minutes.', 'Timer'],
  ['Hold at a simmer for 8 minutes.', 'Simmer'],
])('a verb that is used as a noun in %j gives the label %s', (text, label) => {
  expect(findTextTimers(text)[0].label).toBe(label)
})
