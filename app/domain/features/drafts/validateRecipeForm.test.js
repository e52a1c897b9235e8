import { createRecipeText } from '../../../../test/recipes'
import { createRecipeForm, EMPTY_PART_FORM } from './recipeForm'
import { validateRecipeForm } from './validateRecipeForm'

const FORM = createRecipeForm(createRecipeText())

function validateFields(fields) {
  return validateRecipeForm({ ...FORM, ...fields })
}

function validatePart(fields) {
  return validateFields({ parts: [{ ...FORM.parts[0], ...fields }] })
}

function validateDrinkSpec(fields) {
  return validateFields({ kind: 'drink', drinkSpec: { ...FORM.drinkSpec, ...fields } })
}

test.each([
  ['Windows line ends', '2 eggs\r\n1.5 cups milk\r\n'],
  ['blank lines and indentation', '\n  2 eggs\n\n\t1.5 cups milk  '],
  ['a byte-order mark', '\uFEFF2 eggs\n1.5 cups milk'],
  ['bullets', '• 2 eggs\n- 1.5 cups milk'],
  ['checkboxes and bullets without a space', '[ ] 2 eggs\n-1.5 cups milk'],
  ['numbering', '1. 2 eggs\n2) 1.5 cups milk'],
])('a list pasted with %s gives the same lines', (_, ingredients) => {
  expect(validatePart({ ingredients }).recipeText.parts[0].ingredients).toEqual(['2 eggs', '1.5 cups milk'])
})

test.each(['2 - large eggs', '(2) 14 oz cans beans', '1:1 simple syrup', '*Or use honey'])(
  'the start of %p is not a list marker',
  line => {
    expect(validatePart({ ingredients: line }).recipeText.parts[0].ingredients).toEqual([line])
  },
)

test.each(['', '0', '101', '2.5', '4-6', 'four'])('servings %p is an error', servings => {
  expect(validateFields({ servings }).errors).toEqual({ servings: expect.stringContaining('from 1 to 100') })
})

test.each([
  ['', 0],
  ['72', 4320],
  [' 1.5 ', 90],
  ['1,5', 90],
])('a lead time of %p hours is %i minutes', (leadTimeHours, expected) => {
  expect(validatePart({ leadTimeHours }).recipeText.parts[0].leadTimeMinutes).toBe(expected)
})

test.each([1, 20, 50, 4321])('a lead time of %i minutes survives the form', leadTimeMinutes => {
  const recipeText = createRecipeText()
  const form = createRecipeForm({ ...recipeText, parts: [{ ...recipeText.parts[0], leadTimeMinutes }] })

  expect(validateRecipeForm(form).recipeText.parts[0].leadTimeMinutes).toBe(leadTimeMinutes)
})

test.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['a title past the limit', { title: 'a'.repeat(201) }, 'title'],
  ['a link that is not http(s)', { sourceUrl: 'tel:555' }, 'sourceUrl'],
])('%s is an error on its field', (_, fields, expectedPath) => {
  expect(Object.keys(validateFields(fields).errors)).toEqual([expectedPath])
})

test.each([
  ['too many lines', { ingredients: 'egg\n'.repeat(401) }, 'parts.0.ingredients'],
  ['a line past the limit', { steps: 'a'.repeat(5001) }, 'parts.0.steps'],
  ['a lead time in words', { leadTimeHours: '3 days' }, 'parts.0.leadTimeHours'],
])('a part with %s is an error on its field', (_, fields, expectedPath) => {
  expect(Object.keys(validatePart(fields).errors)).toEqual([expectedPath])
})

test('a title alone is valid', () => {
  expect(validateFields({ parts: [EMPTY_PART_FORM, EMPTY_PART_FORM] }).recipeText.parts).toEqual([
    { name: '', leadTimeMinutes: 0, ingredients: [], steps: [] },
  ])
})

test.each([
  ['', null],
  ['0', null],
  ['45', 45],
  ['45 mins.', 45],
  ['1:30', 90],
  ['2:00', 120],
  ['0:05', 5],
  ['1h30', 90],
  ['1 hr 15', 75],
  ['1½ Hours', 90],
  ['20-25', 25],
  ['2 days', 2880],
])('a total time of %p is %p minutes', (totalMinutes, expected) => {
  expect(validateFields({ totalMinutes }).recipeText.totalMinutes).toBe(expected)
})

test.each(['soon', '-5', '20 min plus chilling', '400 days'])('a total time of %p is an error', totalMinutes => {
  expect(Object.keys(validateFields({ totalMinutes }).errors)).toEqual(['totalMinutes'])
})

test.each([1, 60, 95, 4321, 525_600])('a prep time of %i minutes survives the form', prepMinutes => {
  const form = createRecipeForm(createRecipeText({ prepMinutes }))

  expect(validateRecipeForm(form).recipeText.prepMinutes).toBe(prepMinutes)
})

test.each([
  ['example.com/pie?page=2', 'https://example.com/pie?page=2'],
  [' www.example.co.uk ', 'https://www.example.co.uk'],
  ['http://example.com', 'http://example.com'],
])('the link %p is saved as %p', (sourceUrl, expected) => {
  expect(validateFields({ sourceUrl }).recipeText.sourceUrl).toBe(expected)
})

test('an empty extra part is dropped', () => {
  expect(validateFields({ parts: [EMPTY_PART_FORM, ...FORM.parts] }).recipeText.parts).toHaveLength(1)
})

test.each([
  ['shake', 25],
  ['stir', 20],
  ['build', 10],
  ['blend', 25],
])('the dilution of method %s defaults to %i%%', (method, expected) => {
  expect(validateDrinkSpec({ method }).recipeText.drinkSpec.dilutionPct).toBe(expected)
})

test('a dilution of zero is kept', () => {
  expect(validateDrinkSpec({ method: 'build', dilutionPct: '0' }).recipeText.drinkSpec.dilutionPct).toBe(0)
})

test('a glass without a method is an error rather than dropped', () => {
  expect(Object.keys(validateDrinkSpec({ glass: 'Coupe' }).errors)).toEqual(['drinkSpec.method'])
})

test('food ignores the drink fields', () => {
  const { recipeText } = validateFields({ drinkSpec: { method: null, glass: 'Coupe', dilutionPct: 'x' } })

  expect(recipeText.drinkSpec).toBeNull()
})
