import { compareRecipes, diffRecipes } from './compareRecipes'

const DOUGH = {
  name: 'Dough',
  leadTimeMinutes: 120,
  ingredients: ['2 cups flour', '1 tsp salt'],
  steps: ['Knead well.'],
}
const SAUCE = { name: 'Sauce', leadTimeMinutes: 0, ingredients: ['4 tomatoes'], steps: ['Simmer the tomatoes.'] }
const PARENT = { title: 'Pizza', kind: 'food', servings: 4, parts: [DOUGH, SAUCE] }

function diffDough(fields) {
  return diffRecipes(PARENT, { ...PARENT, parts: [{ ...DOUGH, ...fields }, SAUCE] })
}

test('a new amount is one changed line', () => {
  expect(diffDough({ ingredients: ['3 cups flour', '1 tsp salt'] })).toEqual([
    { type: 'changed', field: 'ingredients', partName: 'Dough', before: '2 cups flour', after: '3 cups flour' },
  ])
})

test('an unrelated line is a removal and an addition', () => {
  expect(diffDough({ steps: ['Rest overnight.'] })).toEqual([
    { type: 'removed', field: 'steps', partName: 'Dough', before: 'Knead well.', after: null },
    { type: 'added', field: 'steps', partName: 'Dough', before: null, after: 'Rest overnight.' },
  ])
})

test('an inserted line leaves the lines after it unchanged', () => {
  expect(diffDough({ ingredients: ['1 tsp yeast', ...DOUGH.ingredients] })).toMatchObject([
    { type: 'added', after: '1 tsp yeast' },
  ])
})

test('a second copy of a line is an addition', () => {
  expect(diffDough({ steps: ['Knead well.', 'Knead well.'] })).toMatchObject([{ type: 'added' }])
})

test('order, spacing and letter case are no change', () => {
  const parts = [SAUCE, { ...DOUGH, ingredients: ['1  tsp Salt ', '2 cups flour'] }]
  expect(diffRecipes(PARENT, { ...PARENT, parts })).toEqual([])
})

test('a renamed part is matched by its ingredients', () => {
  expect(diffDough({ name: 'Base', leadTimeMinutes: 4320 })).toEqual([
    { type: 'changed', field: 'name', partName: 'Base', before: 'Dough', after: 'Base' },
    { type: 'changed', field: 'leadTimeMinutes', partName: 'Base', before: '2 h', after: '72 h' },
  ])
})

test('a removed part lists all its lines', () => {
  expect(diffRecipes(PARENT, { ...PARENT, parts: [DOUGH] })).toMatchObject(
    ['Sauce', '4 tomatoes', 'Simmer the tomatoes.'].map(before => ({ type: 'removed', partName: 'Sauce', before })),
  )
})

test('title, servings and drink spec belong to no part', () => {
  const drinkSpec = { glass: 'coupe', method: 'shake', dilutionPct: 25 }
  expect(diffRecipes(PARENT, { ...PARENT, title: 'Flatbread', servings: 6, drinkSpec })).toEqual([
    { type: 'changed', field: 'title', partName: null, before: 'Pizza', after: 'Flatbread' },
    { type: 'changed', field: 'servings', partName: null, before: '4', after: '6' },
    { type: 'added', field: 'drinkSpec', partName: null, before: null, after: 'shake, coupe, 25% dilution' },
  ])
})

test('compareRecipes keeps a removed line between its neighbours', () => {
  const createText = ingredients => ({ ...PARENT, parts: [{ ...DOUGH, ingredients }] })

  const rows = compareRecipes(createText(['1 egg', 'salt', 'milk']), createText(['2 eggs', 'milk', 'sage']))

  expect(rows.filter(row => row.field === 'ingredients')).toMatchObject([
    { type: 'changed', before: '1 egg', after: '2 eggs' },
    { type: 'removed', before: 'salt', after: null },
    { type: 'unchanged', before: 'milk', after: 'milk' },
    { type: 'added', before: null, after: 'sage' },
  ])
})
