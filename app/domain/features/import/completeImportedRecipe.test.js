import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from '../../recipe/limits'
import { completeImportedRecipe } from './completeImportedRecipe'

function completeRecipe({ steps = [], ...fields }) {
  const parts = [{ name: '', leadTimeMinutes: 0, ingredients: [], steps }]
  return completeImportedRecipe({ title: 'Cookies', kind: 'food', servings: null, yieldText: null, parts, ...fields })
}

test.each([
  [{ yieldText: 'Makes 24 cookies' }, 24],
  [{ yieldText: 'Makes 24 cookies', servings: 12 }, 12],
  [{ yieldText: 'Plenty' }, null],
  [{}, null],
])('%j has servings %j', (fields, expectedServings) => {
  expect(completeRecipe(fields).servings).toBe(expectedServings)
})

test('keeps the source link', () => {
  expect(completeRecipe({ sourceUrl: 'https://example.com/cookies' }).sourceUrl).toBe('https://example.com/cookies')
})

test.each([
  ['Makes 24 cookies', 'Makes 24 cookies'],
  ['Yield: 1 loaf', '1 loaf'],
  ['Serves 4–6', 'Serves 4–6'],
  ['Serves: 4', null],
  ['4 servings', null],
])('the yield %j is kept as %j', (yieldText, expectedText) => {
  expect(completeRecipe({ yieldText }).yieldText).toBe(expectedText)
})

test.each([0, -5, 1e9])('a time of %d minutes is dropped', totalMinutes => {
  expect(completeRecipe({ totalMinutes }).totalMinutes).toBeNull()
})

test.each([
  ['Spicy Margaritas (for a crowd)', 'Stir everything.', 'drink'],
  ['Mango lassi recipe', 'Blend until smooth.', 'drink'],
  ['Harbor Light', 'Shake hard and strain into a coupe.', 'drink'],
  ['Margarita cupcakes', 'Bake for 20 minutes.', 'food'],
  ['Prawn cocktail', 'Toss in a bowl and spoon into martini glasses.', 'food'],
  ['Short ribs with coffee', 'Braise for 3 hours.', 'food'],
  ['Green beans', 'Plunge into a bowl filled with ice.', 'food'],
])('"%s" with the step "%s" is %s', (title, step, expectedKind) => {
  expect(completeRecipe({ title, steps: [step] }).kind).toBe(expectedKind)
})

test.each([
  ['too long a line', ['stir well '.repeat(MAX_LINE_LENGTH).trim()]],
  ['too many lines', Array.from({ length: MAX_LINE_COUNT * 3 }, (_, index) => `Stir ${index} times.`)],
])('fits %s into the limits and loses no text', (_, steps) => {
  const fittedSteps = completeRecipe({ steps }).parts[0].steps
  expect(fittedSteps.length).toBeLessThanOrEqual(MAX_LINE_COUNT)
  expect(fittedSteps.filter(step => step.length > MAX_LINE_LENGTH)).toEqual([])
  expect(fittedSteps.join(' ')).toBe(steps.join(' '))
})
