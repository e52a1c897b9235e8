import { when } from 'mobx'

import { createTestStores, saveRecipe } from '../../test/testStores'
import { isRuledOut } from '../domain/features/rules/isRuledOut'
import { listFoods } from '../domain/foods/foodTable'
import { splitIntoBatches } from '../lib/collections'
import { PAGE_SIZE, RecipeSearchStore } from './RecipeSearchStore'

const RECIPES = [
  { title: 'Anchovy toast', register: 'bistro', effort: 'quick', ingredients: ['4 anchovies', '2 slices rye bread'] },
  { title: 'Caesar salad', register: 'diner', effort: 'standard', ingredients: ['2 anchovies', '1 head romaine'] },
  { title: 'Hummus', register: 'diner', effort: 'quick', ingredients: ['3 tbsp tahini', '2 jalapeños'] },
]

let stores
let searchStore

beforeEach(async () => {
  jest.useFakeTimers()
  stores = await createTestStores()
  searchStore = new RecipeSearchStore(stores)
  for (const recipe of RECIPES) {
    await saveRecipe(stores, { ...recipe, steps: ['Serve.'] })
    jest.advanceTimersByTime(1000)
  }
})

afterEach(() => jest.useRealTimers())

async function listTitles(filter) {
  await searchStore.updateFilter(filter)
  return searchStore.recipes.map(recipe => recipe.title)
}

test.each([
  ['no filter lists the newest first', {}, ['Hummus', 'Caesar salad', 'Anchovy toast']],
  ['a title match precedes a newer ingredient match', { query: 'anchovies' }, ['Anchovy toast', 'Caesar salad']],
  ['a query ignores case, accents and plurals', { query: 'JALAPENO' }, ['Hummus']],
  ['every word of a query must match', { query: 'anchovy romaine' }, ['Caesar salad']],
  ['a register filters', { register: 'diner' }, ['Hummus', 'Caesar salad']],
  ['a query combines with the chips', { query: 'anchovy', effort: 'quick' }, ['Anchovy toast']],
  ['a wildcard in a query is text', { query: 'hum*us' }, []],
  ['SQL in a query is text', { query: "x%' OR 1=1 --" }, []],
])('%s', async (_, filter, expected) => {
  expect(await listTitles(filter)).toEqual(expected)
})

test.each([
  ['a known allergen', 'sesame', ['Caesar salad', 'Anchovy toast']],
  ['a typed food', 'romaine', ['Hummus', 'Anchovy toast']],
])('recipes that contain %s can be hidden', async (_, subject, expected) => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject }])

  expect(await listTitles({ hidesViolations: true })).toEqual(expected)
})

test('the filter accepts 100 rules of ten foods each', async () => {
  const foodIds = listFoods().map(food => food.id)
  const otherIds = foodIds.filter(id => !isRuledOut('tahini, jalapeño', [{ subject: id }])).slice(0, 999)
  const subjects = splitIntoBatches([...otherIds, 'anchovy'], 10).map(ids => ids.join(', '))
  await stores.ruleStore.saveConfirmedRules(subjects.map(subject => ({ kind: 'allergy', subject })))

  expect(await listTitles({ hidesViolations: true })).toEqual(['Hummus'])
})

test('the next page continues without a gap or a repeat', async () => {
  for (let index = 0; index < PAGE_SIZE; index++) await saveRecipe(stores)
  await searchStore.reloadRecipes()

  await searchStore.loadNextPage()

  expect(new Set(searchStore.recipes.map(recipe => recipe.id)).size).toBe(PAGE_SIZE + RECIPES.length)
})

test('a watched list shows a newly saved recipe', async () => {
  const stopWatching = searchStore.watchRecipes()

  await saveRecipe(stores, { title: 'Waffles' })
  await when(() => searchStore.recipes.length > RECIPES.length)
  stopWatching()

  expect(searchStore.recipes[0].title).toBe('Waffles')
})

test('a food precedes the longer words that start with its name', async () => {
  await saveRecipe(stores, { title: 'Risotto', ingredients: ['1 cup peas'] })
  await saveRecipe(stores, { title: 'Pear tart', ingredients: ['2 pears'] })

  await searchStore.updateFilter({ query: 'pea' })

  expect(searchStore.recipes).toMatchObject([
    { title: 'Risotto', matchType: 'content' },
    { title: 'Pear tart', matchType: 'prefix' },
  ])
})

test('a rule for a single food hides its recipes and keeps the sort', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'romaine' }])
  await stores.settingsStore.updateSettings({ librarySort: 'title' })

  expect(await listTitles({ hidesViolations: true })).toEqual(['Anchovy toast', 'Hummus'])
})
