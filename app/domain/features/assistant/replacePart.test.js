import { replacePart } from './replacePart'

const createPart = (name, step) => Object.freeze({ name, leadTimeMinutes: 60, ingredients: [], steps: [step] })
const RECIPE = Object.freeze({
  title: 'Ramen',
  parts: Object.freeze([createPart('Broth', 'Simmer.'), createPart('Eggs', 'Boil.')]),
})

test('replaces one part and keeps the others', () => {
  const part = createPart('Soy eggs', 'Marinate.')
  expect(replacePart(RECIPE, 1, part)).toEqual({ title: 'Ramen', parts: [RECIPE.parts[0], part] })
})

test('an unnamed part takes the name of the part that it replaces', () => {
  expect(replacePart(RECIPE, 0, createPart('', 'Boil hard.')).parts[0]).toEqual(createPart('Broth', 'Boil hard.'))
})

test.each([-1, 2, 0.5, undefined])('rejects partIndex %s', partIndex => {
  expect(() => replacePart(RECIPE, partIndex, RECIPE.parts[0])).toThrow(RangeError)
})
