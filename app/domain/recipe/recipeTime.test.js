import { createRecipeText } from '../../../test/recipes'
import { parseRecipe } from './parseRecipe'
import { formatRecipeTime, getRecipeTime } from './recipeTime'

const SIMMER_STEPS = ['Simmer for 40 minutes.']

const getTime = fields => getRecipeTime(parseRecipe(createRecipeText(fields)))

test.each([
  ['a total time', { prepMinutes: 10, cookMinutes: 20, totalMinutes: 90 }, '1 h 30 min'],
  ['prep and cook times', { prepMinutes: 10, cookMinutes: 20 }, '30 min'],
  ['only a cook time', { cookMinutes: 480 }, '8 h'],
  ['only a prep time and no cooking', { prepMinutes: 10 }, '10 min'],
  ['only a prep time and a long simmer', { prepMinutes: 10, steps: SIMMER_STEPS }, 'about 50 min'],
  ['no time', { steps: SIMMER_STEPS }, 'about 45 min'],
])('the time of a recipe with %s is as expected', (_, fields, expected) => {
  expect(formatRecipeTime(getTime(fields))).toBe(expected)
})

test('a recipe without steps has no estimate', () => {
  expect(getTime({ steps: [] })).toBeNull()
})
