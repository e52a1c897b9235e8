import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { formatOwnYield, formatYield } from './recipeYield'
import { describeScale } from './scaling'
import { getNextServings, getPreviousServings } from './servings'

test.each([
  ['Makes about 36 cookies', 36, 108, '108 cookies'],
  ['1 loaf', 1, 0.5, '1/2 loaf'],
  ['1 loaf', 1, 2, '2 loaves'],
  ['1 loaf (10 slices)', 10, 5, '5 servings'],
  ['Serves 4', 4, 8, '8 servings'],
  ['4 generous portions', 4, 2.72, '2 3/4 servings'],
  [null, 1, 0.5, '1/2 serving'],
])('the yield %j for %d, at %d servings, reads %j', (yieldText, baseServings, servings, expected) => {
  expect(formatYield(parseTestRecipe({ yieldText, baseServings }), servings)).toBe(expected)
})

test('a measured yield is scaled and converted', () => {
  expect(formatOwnYield(parseTestRecipe({ yieldText: '2 cups' }), { servings: 8, units: 'metric' })).toBe('960 ml')
})

test.each([
  [4, null, null],
  [6, null, 'Scaled 1 1/2× from 4 servings'],
  [2.72, '340 g flour', 'Scaled 0.68× for 340 g flour'],
])('a recipe for 4 at %d servings with the target %j says %j', (servings, scaleTarget, expected) => {
  expect(describeScale(parseTestRecipe({}), servings, scaleTarget)).toBe(expected)
})

test.each([
  [4, 3, 5],
  [2.72, 2, 3],
  [1, null, 2],
  [0.5, null, 1],
  [100, 99, null],
])('the stepper moves from %d servings to %s or %s', (servings, previous, next) => {
  expect([getPreviousServings(servings), getNextServings(servings)]).toEqual([previous, next])
})
