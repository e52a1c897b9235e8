import { FIXTURE_TIME, readFixture } from '../../../test/releaseFixtures'
import { createSqliteConnection } from '../../../test/sqliteConnection'
import { createTestStores } from '../../../test/testStores'

beforeEach(() => jest.useFakeTimers({ now: FIXTURE_TIME, advanceTimers: true }))
afterEach(() => jest.useRealTimers())

/** Runs `sql` on the database of version 1.0, then migrates it. */
async function openChangedFixture(sql) {
  const connection = await createSqliteConnection(readFixture('saltbox.sqlite'))
  await connection.execAsync(sql)
  return createTestStores({ connectDatabase: async () => connection })
}

function listNamesToBuy({ shoppingStore }) {
  return shoppingStore.list.itemsToBuy.map(item => item.name).sort()
}

test('a suggestion keeps the draft that was written for it', async () => {
  const { mealStore } = await openChangedFixture("UPDATE planEntries SET draftId = 'draft-1' WHERE date = '2027-02-03'")

  expect(await mealStore.listMeals('2027-02-03', '2027-02-03')).toMatchObject([{ dishes: [{ draftId: 'draft-1' }] }])
})

test('shopping items that were cleared do not return', async () => {
  const stores = await openChangedFixture("DELETE FROM shoppingLines WHERE isChecked OR text LIKE '% gin'")

  expect(listNamesToBuy(stores)).toEqual(['Eggs', 'Foil', 'Lime cordial', 'Milk'])
})

test('a shopping item stays if its line has since been edited in the recipe', async () => {
  const stores = await openChangedFixture("UPDATE shoppingLines SET text = '3 eggs' WHERE text = '2 eggs'")

  expect(listNamesToBuy(stores)).toContain('Eggs')
})

test('the items of a cleared dinner stay on the list', async () => {
  const stores = await openChangedFixture('DELETE FROM planEntries')

  expect(listNamesToBuy(stores)).toEqual(['Eggs', 'Foil', 'Gin', 'Lime cordial', 'Milk'])
})

test('the amounts of two past dinners of one recipe add up', async () => {
  const { shoppingStore } = await openChangedFixture(`
    UPDATE planEntries SET date = date(date, '-1 month');
    INSERT INTO shoppingLines SELECT id || '/copy', recipeId, 'other-entry', text, 4, baseServings, 0
      FROM shoppingLines WHERE planEntryId IS NOT NULL`)

  expect(shoppingStore.list.itemsToBuy.find(item => item.name === 'Eggs').amountText).toBe('6')
})
