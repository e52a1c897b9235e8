import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'

let stores
let shoppingStore
let toast
let soup

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) })
  stores = await createTestStores()
  shoppingStore = stores.shoppingStore
  toast = await saveRecipe(stores, { title: 'Toast', ingredients: ['2 tbsp butter', '4 slices bread'] })
  soup = await saveRecipe(stores, { title: 'Soup', ingredients: ['1/4 cup butter', '2 onions', '4 cups water'] })
})

afterEach(() => jest.useRealTimers())

function listItems(store = shoppingStore) {
  return store.aisles.flatMap(aisle => aisle.items)
}

function getAmounts(items = listItems()) {
  return Object.fromEntries(items.map(item => [item.name, item.amountText]))
}

function checkItem(name) {
  return shoppingStore.setLinesChecked(listItems().find(item => item.name === name).lines, true)
}

function addWeek() {
  return shoppingStore.addPlanEntries(stores.plannerStore.week.entries)
}

test('an item names every recipe that needs it', async () => {
  await shoppingStore.addRecipe(toast.id, 4)
  await shoppingStore.addRecipe(soup.id, 4)

  expect(listItems().at(-1)).toMatchObject({ name: 'Butter', amountText: '6 tbsp', recipeTitles: ['Toast', 'Soup'] })
})

test('adding a recipe again replaces its amounts', async () => {
  await shoppingStore.addRecipe(soup.id, 4)
  await shoppingStore.addRecipe(soup.id, 8)

  expect(getAmounts()).toEqual({ Onions: '4', Butter: '1/2 cup' })
})

test('the list follows the units setting', async () => {
  await shoppingStore.addRecipe(soup.id, 4)

  await stores.settingsStore.updateSettings({ units: 'metric' })

  expect(getAmounts()).toEqual({ Onions: '2', Butter: '60 ml' })
})

test('a food that is needed again after it was ticked shows only the new amount', async () => {
  await shoppingStore.addRecipe(toast.id, 4)
  await checkItem('Butter')

  await shoppingStore.addRecipe(soup.id, 4)

  expect(getAmounts()).toMatchObject({ Butter: '1/4 cup' })
  expect(getAmounts(shoppingStore.checkedItems)).toEqual({ Butter: '2 tbsp' })
})

test.each([
  { servings: 2, checkedCount: 1 },
  { servings: 4, checkedCount: 1 },
  { servings: 8, checkedCount: 0 },
])('going from 4 to $servings servings leaves $checkedCount ticked', async ({ servings, checkedCount }) => {
  await shoppingStore.addRecipe(soup.id, 4)
  await checkItem('Onions')

  await shoppingStore.addRecipe(soup.id, servings)

  expect(shoppingStore.checkedItems).toHaveLength(checkedCount)
})

test('items and ticks survive a relaunch', async () => {
  await shoppingStore.addRecipe(soup.id, 4)
  await shoppingStore.addTypedText('1 onion')
  await checkItem('Butter')

  const relaunched = await relaunchStores(stores)

  expect(getAmounts(listItems(relaunched.shoppingStore))).toEqual({ Onions: '3' })
})

test('undoing a clear restores the ticks', async () => {
  await shoppingStore.addRecipe(soup.id, 4)
  await checkItem('Butter')
  const { lines } = shoppingStore
  await shoppingStore.removeLines(lines)

  await shoppingStore.addLines(lines)

  expect(shoppingStore.lines).toEqual(lines)
})

test('a failed update leaves the list as it was', async () => {
  await shoppingStore.addRecipe(soup.id, 4)
  await failInserts(stores.database, 'shoppingLines')

  await expect(shoppingStore.addRecipe(soup.id, 8)).rejects.toThrow('out of storage')

  await shoppingStore.loadLines()
  expect(getAmounts()).toEqual({ Onions: '2', Butter: '1/4 cup' })
})

test('a deleted recipe is hidden at once and removed when the undo window ends', async () => {
  await shoppingStore.addRecipe(soup.id, 4)

  await stores.deletionStore.deleteRecipe(soup.id)
  await jest.advanceTimersByTimeAsync(0)
  expect(shoppingStore.lines).toEqual([])

  await jest.runOnlyPendingTimersAsync()
  expect(await countRows(stores.database, 'shoppingLines')).toBe(0)
})

describe('with a planned week', () => {
  beforeEach(async () => {
    await stores.plannerStore.planRecipe('2027-03-10', soup.id)
    await stores.plannerStore.planRecipe('2027-03-11', soup.id)
    await addWeek()
  })

  test('a recipe that is planned twice is bought twice', () => {
    expect(getAmounts()).toEqual({ Onions: '4', Butter: '1/2 cup' })
  })

  test('adding the week again doubles nothing, also after a dinner has moved', async () => {
    await stores.plannerStore.moveEntry('2027-03-10', '2027-03-12')

    await Promise.all([addWeek(), addWeek()])

    expect(getAmounts()).toEqual({ Onions: '4', Butter: '1/2 cup' })
  })

  test('adding the week again drops a dinner that was replaced', async () => {
    await stores.plannerStore.planRecipe('2027-03-11', toast.id)

    await addWeek()

    expect(getAmounts()).toEqual({ Onions: '2', Bread: '4 slices', Butter: '6 tbsp' })
  })
})
