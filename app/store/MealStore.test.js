import { loadDinner, planDinner } from '../../test/meals'
import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { formatDishName } from '../domain/features/planner/meals'

const [WEDNESDAY, THURSDAY] = ['2027-03-10', '2027-03-11']
const WEDNESDAY_DINNER = { date: WEDNESDAY, kind: 'dinner' }

let stores
let mealStore
let recipe
let dinner

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) })
  stores = await createTestStores()
  mealStore = stores.mealStore
  recipe = await saveRecipe(stores, { title: 'Noodles', ingredients: ['8 oz noodles'], steps: ['Boil the noodles.'] })
  dinner = await planDinner(stores, WEDNESDAY, { recipeId: recipe.id })
})

afterEach(() => jest.useRealTimers())

async function listNames(date) {
  const meals = await mealStore.listMeals(date, date)
  return meals.flatMap(meal => meal.dishes.map(formatDishName))
}

test('a recipe is planned at the servings last viewed', async () => {
  await stores.recipeStore.selectServings(recipe.id, 6)

  const laterDinner = await planDinner(stores, THURSDAY, { recipeId: recipe.id })

  expect([dinner.dishes[0].servings, laterDinner.dishes[0].servings]).toEqual([4, 6])
})

test('a recipe that is added to its meal again stays one dish', async () => {
  await mealStore.addDish(WEDNESDAY_DINNER, { recipeId: recipe.id })

  expect(await listNames(WEDNESDAY)).toEqual(['Noodles'])
})

test('the first dish that is no dessert is the main', async () => {
  const cake = await saveRecipe(stores, { title: 'Chocolate cake', ingredients: ['1 cup flour', '1 cup sugar'] })
  await planDinner(stores, THURSDAY, { recipeId: cake.id })
  await planDinner(stores, THURSDAY, { title: 'Fish pie' })

  const { dishes } = await planDinner(stores, THURSDAY, { title: 'Peas' })

  expect(dishes.filter(dish => dish.isMain).map(dish => dish.name)).toEqual(['Fish pie'])
})

test('a day lists breakfast, lunch and dinner in that order', async () => {
  await mealStore.addDish({ date: WEDNESDAY, kind: 'lunch' }, { title: 'Soup' })
  await mealStore.addDish({ date: WEDNESDAY, kind: 'breakfast' }, { title: 'Toast' })

  expect(await listNames(WEDNESDAY)).toEqual(['Toast', 'Soup', 'Noodles'])
})

test('every field of a meal survives a relaunch', async () => {
  const fields = { serveTime: '18:30', note: "Sam's birthday", guestIds: ['guest-1'] }
  await mealStore.updateMeal(WEDNESDAY_DINNER, fields)
  await mealStore.updateDish(dinner.dishes[0].id, { servings: 7 })

  const relaunched = await relaunchStores(stores)

  expect(await loadDinner(relaunched, WEDNESDAY)).toMatchObject({ ...fields, dishes: [{ servings: 7 }] })
})

test('a dish that cannot be stored leaves no empty meal', async () => {
  await failInserts(stores.database, 'dishes')

  await expect(planDinner(stores, THURSDAY, { title: 'Stew' })).rejects.toThrow('out of storage')

  expect(await countRows(stores.database, 'meals')).toBe(1)
})

test('moving to an empty slot empties the first', async () => {
  await mealStore.moveMeal(dinner.id, THURSDAY)

  expect([await listNames(WEDNESDAY), await listNames(THURSDAY)]).toEqual([[], ['Noodles']])
})

test('moving to a filled slot exchanges the two meals', async () => {
  await planDinner(stores, THURSDAY, { title: 'Stew' })

  await mealStore.moveMeal(dinner.id, THURSDAY)

  expect([await listNames(WEDNESDAY), await listNames(THURSDAY)]).toEqual([['Stew'], ['Noodles']])
})

test('undoing a removal keeps a dinner that has since taken the slot', async () => {
  const removal = await mealStore.removeMeal(dinner.id)
  await planDinner(stores, WEDNESDAY, { title: 'Stew' })

  await mealStore.undoRemoval(removal)

  expect(await listNames(WEDNESDAY)).toEqual(['Stew', 'Noodles'])
})

describe('with leftovers on the next day', () => {
  beforeEach(() => planDinner(stores, THURSDAY, { sourceDishId: dinner.dishes[0].id }))

  test('removing the dish removes them, and undo restores both', async () => {
    const removal = await mealStore.removeDish(dinner.dishes[0])
    expect(await listNames(THURSDAY)).toEqual([])

    await mealStore.undoRemoval(removal)

    expect([await listNames(WEDNESDAY), await listNames(THURSDAY)]).toEqual([['Noodles'], ['Leftovers: Noodles']])
  })

  test('deleting the recipe hides both until it is undone', async () => {
    await stores.deletionStore.deleteRecipes([recipe.id])
    expect([await listNames(WEDNESDAY), await listNames(THURSDAY)]).toEqual([[], []])

    await stores.deletionStore.undoDeletion()

    expect(await listNames(THURSDAY)).toEqual(['Leftovers: Noodles'])
  })

  test('the dishes of a deleted recipe are removed when the undo window ends', async () => {
    await stores.deletionStore.deleteRecipes([recipe.id])

    await jest.runOnlyPendingTimersAsync()

    expect(await countRows(stores.database, 'dishes')).toBe(0)
  })
})
