import { createRecipeText } from '../../../test/recipes'
import { parseRecipe } from './parseRecipe'
import { describeYield } from './recipeFacts'

function describeYieldText(yieldText, servings = 4) {
  return describeYield(parseRecipe(createRecipeText({ yieldText, servings: 4 })), servings)
}

test.each([null, '4', 'Serves: 4', '4 servings', 'Makes 4 pancakes'])(
  'the yield %p adds nothing to the servings',
  yieldText => {
    expect(describeYieldText(yieldText)).toBeNull()
  },
)

test.each(['Serves 4–6', 'Makes 24 cookies', '4 pancakes, or 12 small ones', '1 loaf'])(
  'the yield %p is shown as written',
  yieldText => {
    expect(describeYieldText(yieldText)).toBe(yieldText)
  },
)

test.each([
  ['1 loaf', '2 loaves'],
  ['Serves 4–6', null],
])('doubled, the yield %p is %p', (yieldText, expected) => {
  expect(describeYieldText(yieldText, 8)).toBe(expected)
})
