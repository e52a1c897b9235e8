import { describeYield } from './recipeFacts'

test.each([null, '4', 'Serves: 4', '4 servings'])('the yield %p adds nothing to the servings', yieldText => {
  expect(describeYield({ yieldText, servings: 4 }, 4)).toBeNull()
})

test.each(['Serves 4–6', 'Makes 24 cookies', '1 loaf'])('the yield %p is shown as written', yieldText => {
  expect(describeYield({ yieldText, servings: 4 }, 4)).toBe(yieldText)
})

test('the yield of a scaled recipe is marked as unscaled', () => {
  expect(describeYield({ yieldText: '1 loaf', servings: 4 }, 8)).toBe('1 loaf before scaling')
})
