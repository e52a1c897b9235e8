import { editRecipe } from '../../test/editRecipe'
import { inviteGuest, planDinner } from '../../test/meals'
import { createRecipeText } from '../../test/recipes'
import { checkItem, findItem, getAmountsToBuy } from '../../test/shopping'
import { countRows } from '../../test/sqliteConnection'
import { createTestStores, saveRecipe } from '../../test/testStores'
import { createRecipeForm } from '../domain/features/drafts/recipeForm'

const [WEDNESDAY, THURSDAY, FRIDAY] = ['2027-03-10', '2027-03-11', '2027-03-12']

let stores
let shoppingStore
let chili
let dinner

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) })
  stores = await createTestStores()
  shoppingStore = stores.shoppingStore
  chili = await saveRecipe(stores, { title: 'Chili', ingredients: ['1 1/2 lb ground beef', '2 onions'] })
  dinner = await planDinner(stores, WEDNESDAY, { recipeId: chili.id })
  await shoppingStore.addMeals([dinner.id])
})

afterEach(() => jest.useRealTimers())

async function shopForDinner(date, ingredients) {
  const meal = await planDinner(stores, date, { recipeId: (await saveRecipe(stores, { ingredients })).id })
  await shoppingStore.addMeals([meal.id])
  return meal
}

async function advanceTo(date) {
  jest.setSystemTime(new Date(`${date}T12:00`))
  stores.clockStore.updateTime()
  await jest.advanceTimersByTimeAsync(0)
}

test('the shared text follows a change of servings', async () => {
  await stores.mealStore.updateDish(dinner.dishes[0].id, { servings: 8 })

  expect(shoppingStore.list.sharedText).toBe('Fruit and vegetables\n- Onions: 4\n\nMeat and fish\n- Ground beef: 3 lb')
})

test('the items of a cleared dinner leave the list', async () => {
  const salmonDinner = await shopForDinner(THURSDAY, ['1 lb salmon'])

  await stores.mealStore.removeMeal(salmonDinner.id)

  expect(getAmountsToBuy(stores)).toEqual({ 'Ground beef': '1 1/2 lb', Onions: '2' })
})

test('undoing the removal of a dinner lists it again', async () => {
  await stores.mealStore.undoRemoval(await stores.mealStore.removeMeal(dinner.id))

  expect(getAmountsToBuy(stores)).toEqual({ 'Ground beef': '1 1/2 lb', Onions: '2' })
})

test('the list follows an edit of the recipe', async () => {
  const { parts } = createRecipeForm(createRecipeText({ ingredients: ['1 lb ground turkey'] }))

  await editRecipe(stores, chili, { parts })

  expect(getAmountsToBuy(stores)).toEqual({ 'Ground turkey': '1 lb' })
})

test('leftovers add nothing', async () => {
  const leftovers = await planDinner(stores, THURSDAY, { sourceDishId: dinner.dishes[0].id })

  await shoppingStore.addMeals([leftovers.id])

  expect(getAmountsToBuy(stores).Onions).toBe('2')
})

test("an item warns about the allergy of its meal's guest", async () => {
  await inviteGuest(stores, WEDNESDAY, { name: 'Priya', subject: 'onion' })

  expect(shoppingStore.list.sharedText).toContain('- Onions: 2 (Contains onion)')
})

test('what was not bought for a past dinner leaves the list', async () => {
  await shopForDinner(FRIDAY, ['3 onions'])

  await advanceTo(THURSDAY)

  expect(getAmountsToBuy(stores)).toEqual({ Onions: '3' })
})

test('the rest of a head of garlic covers a later dinner', async () => {
  await shopForDinner(THURSDAY, ['3 cloves garlic'])
  await checkItem(stores, 'Garlic')

  await shopForDinner(FRIDAY, ['2 cloves garlic'])

  expect(getAmountsToBuy(stores)).not.toHaveProperty('Garlic')
})

test.each(['1 cup rice', 'Rice, to serve'])('%j, bought for a past dinner, covers no later one', async ingredient => {
  await shopForDinner(THURSDAY, [ingredient])
  await checkItem(stores, 'Rice')
  await advanceTo(FRIDAY)

  await shopForDinner(FRIDAY, ['Rice, to serve'])

  expect(getAmountsToBuy(stores)).toEqual({ Rice: '' })
})

test('servings that are lowered and raised again after a purchase need nothing more', async () => {
  await checkItem(stores, 'Ground beef')

  await stores.mealStore.updateDish(dinner.dishes[0].id, { servings: 2 })
  await stores.mealStore.updateDish(dinner.dishes[0].id, { servings: 4 })

  expect(getAmountsToBuy(stores)).toEqual({ Onions: '2' })
})

test('a removed item stays removed for its dinner, and is listed for a new one', async () => {
  await shoppingStore.removeItem(findItem(stores, 'Onions'))
  await stores.mealStore.updateDish(dinner.dishes[0].id, { servings: 8 })
  await shoppingStore.addMeals([dinner.id])

  await shopForDinner(THURSDAY, ['3 onions'])

  expect(getAmountsToBuy(stores).Onions).toBe('3')
})

describe('with the beef bought and cleared', () => {
  beforeEach(async () => {
    await checkItem(stores, 'Ground beef')
    await shoppingStore.clearCheckedItems()
  })

  test('shopping for the dinner again does not list it', async () => {
    await shoppingStore.clearList()

    await shoppingStore.addMeals([dinner.id])

    expect(getAmountsToBuy(stores)).toEqual({ Onions: '2' })
  })

  test('another dinner lists only the shortfall', async () => {
    await shopForDinner(THURSDAY, ['4 oz ground beef'])

    expect(getAmountsToBuy(stores)['Ground beef']).toBe('4 oz more')
  })

  test('it covers the dinner that replaces its own', async () => {
    await stores.mealStore.removeMeal(dinner.id)

    await shopForDinner(THURSDAY, ['1 3/4 lb ground beef'])

    expect(getAmountsToBuy(stores)).toEqual({ 'Ground beef': '4 oz more' })
  })

  test('once a replacement has used it, it covers no later dinner', async () => {
    await stores.mealStore.removeMeal(dinner.id)
    await shopForDinner(THURSDAY, ['1 1/2 lb ground beef'])
    await shopForDinner(FRIDAY, ['1 lb ground beef'])

    await advanceTo(FRIDAY)

    expect(getAmountsToBuy(stores)).toEqual({ 'Ground beef': '1 lb' })
  })

  test('once its dinner has passed, it covers no other', async () => {
    await advanceTo(THURSDAY)

    await shopForDinner(FRIDAY, ['1 lb ground beef'])

    expect(getAmountsToBuy(stores)).toEqual({ 'Ground beef': '1 lb' })
  })

  test('it follows a dinner that is postponed after its date', async () => {
    await advanceTo(THURSDAY)

    await stores.mealStore.moveMeal(dinner.id, FRIDAY)

    expect(getAmountsToBuy(stores)).toEqual({ Onions: '2' })
  })

  test('its purchase is deleted by a shop more than 30 days later', async () => {
    await advanceTo('2027-04-20')

    await shopForDinner('2027-04-20', ['1 lb salmon'])

    expect(await countRows(stores.database, 'purchases')).toBe(0)
  })
})
