import { parseServings } from './parseServings'

test.each([
  ['4', 4],
  ['Serves 4–6', 4],
  ['six people', 6],
  ['Makes 24 cookies', 24],
  ['Makes 2 dozen', 24],
  ['a dozen rolls', 12],
  ['1 loaf', 1],
  ['1 loaf (10 slices)', 10],
  ['One 9-inch pie, 8 servings', 8],
  ['16 fritters; serves about 4', 4],
])('reads %j as %d servings', (yieldText, expected) => {
  expect(parseServings(yieldText)).toBe(expected)
})

test.each([null, '', 'a crowd', '2 cups', '0', '200 sweets'])('returns null for %j', yieldText => {
  expect(parseServings(yieldText)).toBeNull()
})
