import { checkItem, findItem, getAmountsToBuy } from '../../test/shopping'
import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'

let stores
let shoppingStore
let list
let soup

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) })
  stores = await createTestStores()
  shoppingStore = stores.shoppingStore
  list = shoppingStore.list
  soup = await saveRecipe(stores, { title: 'Soup', ingredients: ['1 cup milk', '2 onions', '4 cups water', 'Salt'] })
  await shoppingStore.addRecipe(soup.id, 4)
})

afterEach(() => jest.useRealTimers())

function listNames(items) {
  return items.map(item => item.name)
}

test('adding a recipe again replaces its amounts', async () => {
  await shoppingStore.addRecipe(soup.id, 8)

  expect(getAmountsToBuy(stores)).toEqual({ Onions: '4', Milk: '2 cups' })
})

test('the list follows the units setting', async () => {
  await stores.settingsStore.updateSettings({ units: 'metric' })

  expect(getAmountsToBuy(stores)).toEqual({ Onions: '2', Milk: '240 ml' })
})

test('a checked item keeps its position', async () => {
  const names = listNames(list.visibleItems)

  await checkItem(stores, 'Milk')

  expect(listNames(list.visibleItems)).toEqual(names)
})

test('two overlapping checks of an item store one purchase', async () => {
  await Promise.all([checkItem(stores, 'Milk'), checkItem(stores, 'Milk')])

  expect(list.purchases).toHaveLength(1)
})

test('unchecking the shortfall keeps the earlier purchase', async () => {
  await checkItem(stores, 'Onions')
  await shoppingStore.addRecipe(soup.id, 8)
  await checkItem(stores, 'Onions')

  await shoppingStore.uncheckItem(findItem(stores, 'Onions', 'checked'))

  expect(getAmountsToBuy(stores).Onions).toBe('2 more')
})

test('typed items and purchases survive a relaunch', async () => {
  await shoppingStore.addTypedText('2 l milk')
  await checkItem(stores, 'Milk')

  expect(getAmountsToBuy(await relaunchStores(stores))).toEqual({ Onions: '2', '2 l milk': '' })
})

test('a paste of too many items adds none', async () => {
  await expect(shoppingStore.addTypedText('foil\n'.repeat(501))).rejects.toThrow('at most 500 items')

  expect(list.typedItems).toEqual([])
})

test('a recipe that was shopped for and cleared can be added anew', async () => {
  await checkItem(stores, 'Milk')
  await checkItem(stores, 'Onions')
  await shoppingStore.clearCheckedItems()
  expect(list.items).toEqual([])

  await shoppingStore.addRecipe(soup.id, 4)

  expect(getAmountsToBuy(stores)).toEqual({ Onions: '2', Milk: '1 cup' })
})

test('undoing a clear of the list restores the checked items', async () => {
  await shoppingStore.addTypedText('foil')
  await checkItem(stores, 'Milk')
  const inverseChanges = await shoppingStore.clearList()
  expect(list.items).toEqual([])

  await shoppingStore.applyChanges(inverseChanges)

  expect([listNames(list.checkedItems), listNames(list.itemsToBuy)]).toEqual([['Milk'], ['foil', 'Onions']])
})

test('a failed update leaves the list as it was', async () => {
  await failInserts(stores.database, 'shoppingSources')

  await expect(shoppingStore.addRecipe(soup.id, 8)).rejects.toThrow('out of storage')

  expect(getAmountsToBuy(await relaunchStores(stores))).toEqual({ Onions: '2', Milk: '1 cup' })
})

test('a deleted recipe is hidden at once and removed when the undo window ends', async () => {
  await stores.deletionStore.deleteRecipes([soup.id])
  expect(list.items).toEqual([])

  await jest.runOnlyPendingTimersAsync()
  expect(await countRows(stores.database, 'shoppingSources')).toBe(0)
})

test('salt is a staple until the cook says otherwise', async () => {
  expect(listNames(list.staples)).toEqual(['Salt'])

  await shoppingStore.editItem(findItem(stores, 'Salt'), { stock: 'bought' })

  expect(list.staples).toEqual([])
})

test('any product can become a staple', async () => {
  await shoppingStore.editItem(findItem(stores, 'Milk'), { stock: 'staple' })

  expect(listNames(list.staples)).toEqual(['Milk', 'Salt'])
})

test("a product's name and aisle are remembered for another recipe", async () => {
  await shoppingStore.editItem(findItem(stores, 'Milk'), { name: 'Blue-top milk', aisleId: 'Drinks' })
  await shoppingStore.clearList()

  await shoppingStore.addRecipe((await saveRecipe(stores, { ingredients: ['2 cups warm milk'] })).id, 4)

  expect(list.sharedText).toBe('Drinks\n- Blue-top milk: 2 cups')
})

test('an edited amount holds until the recipes need another', async () => {
  await shoppingStore.editItem(findItem(stores, 'Onions'), { amountText: '1 bag' })
  expect(getAmountsToBuy(stores).Onions).toBe('1 bag')

  await shoppingStore.addRecipe(soup.id, 8)

  expect(getAmountsToBuy(stores).Onions).toBe('4')
})

test('the order and names of the aisles survive a relaunch', async () => {
  const aisles = list.orderedAisles.map(({ id, name }) => ({ id, name: name.replace('Dairy and chilled', 'Fridge') }))
  await shoppingStore.saveAisles(aisles.reverse())

  const relaunched = await relaunchStores(stores)

  expect(listNames(relaunched.shoppingStore.list.sections)).toEqual(['Fridge', 'Fruit and vegetables'])
})
