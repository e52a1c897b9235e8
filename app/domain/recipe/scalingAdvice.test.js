import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { getScalingAdvice } from './scalingAdvice'

const getAdvice = (step, servings) => getScalingAdvice(parseTestRecipe({ steps: [step] }), servings)

test.each([
  ['Bake until set.', 8, 'larger pan'],
  ['Set the oven to 180°C.', 2, 'smaller pan'],
])('advises on the pan when %j is scaled to %d servings', (step, servings, expected) => {
  expect(getAdvice(step, servings)).toContain(expected)
})

test.each([
  ['Bake until set.', 4],
  ['Simmer until thick.', 8],
  ['Chill the no-bake base.', 8],
])('gives no advice for %j at %d servings', (step, servings) => {
  expect(getAdvice(step, servings)).toBeNull()
})
