import { parseTestRecipe } from '../../../../test/parseTestRecipe'

const parseStepText = (text, ingredients) => parseTestRecipe({ ingredients, steps: [text] }).parts[0].steps[0]

test.each([
  ['Set the oven to 425°F.', 220],
  ['Bring your oven up to 350ºF (180ºC).', 180],
  ['Set the oven to 200C/180C fan.', 200],
  ['Set the oven to gas mark 6.', 205],
  ['Bake at 375 until set.', 190],
  ['Bake 375 for an hour.', 190],
  ['Put it in a 375 oven.', 190],
  ['Bake at 180oC.', 180],
  ['Set the grill to 200°F.', 95],
  ['Set the oven to 350*F.', 175],
  ['Dry in a 200℉ oven.', 95],
  ['Raise the heat to 450 degrees.', 230],
])('reads the oven temperature of %j as %d°C', (text, expected) => {
  expect(parseStepText(text).ovenTempC).toBe(expected)
})

test.each([
  'Roast until the thigh reads 165°F.',
  'Roast to 130°F.',
  'Grill the capon to 150°F.',
  'Pull it from the oven at 128°F.',
  'Heat the lard in a Dutch oven to 350°F.',
  'Boil the syrup to 300°F.',
  'Bake, then rotate the tray 180 degrees.',
  'Bake for 120 minutes.',
  'Add 2 C spelt and bake.',
])('finds no oven temperature in %j', text => {
  expect(parseStepText(text).ovenTempC).toBeNull()
})

test('tells the oven setting from the doneness temperature in one sentence', () => {
  expect(parseStepText('Roast at 200°C until it reads 74°C.').temperatures).toMatchObject([
    { celsius: 200, isOven: true, start: 9, end: 14 },
    { celsius: 74, isOven: false, start: 30, end: 34 },
  ])
})

test.each([
  ['Bake at 250 degrees.', '2 cups spelt', 'F'],
  ['Bake at 250 degrees.', '250 g spelt', 'C'],
  ['Bake at 180 degrees.', '2 cups spelt', null],
  ['Cook until it reads 160 degrees.', '1 kg pork', 'F'],
])('infers the scale of %j beside %j as %s', (text, ingredient, expected) => {
  expect(parseStepText(text, [ingredient]).temperatures[0].scale).toBe(expected)
})

test('finds nothing in a heading', () => {
  expect(parseStepText('# Bake 20 minutes at 200°C')).toMatchObject({ isHeading: true, ovenTempC: null, timers: [] })
})
