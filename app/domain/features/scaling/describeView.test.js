import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { describeRegionalUnits } from './describeView'

test.each([
  [{ ingredients: ['1 pint milk', '50g sugar'] }, 'This recipe looks British, so a pint is 568 ml.'],
  [
    { ingredients: ['1 tbsp oil'], sourceUrl: 'https://example.com.au/salad' },
    'This recipe looks Australian, so a tablespoon is 20 ml.',
  ],
  [{ ingredients: ['1 tbsp oil', '50g sugar'] }, null],
])('the notice for %j is %j', (fields, expected) => {
  expect(describeRegionalUnits(parseTestRecipe(fields))).toBe(expected)
})
