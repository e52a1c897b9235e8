import { createBackup, restoreBackup } from '../../test/backups'
import { createTestStores } from '../../test/testStores'

async function createKitchenBackup() {
  const stores = await createTestStores()
  await stores.kitchenStore.setUsualServings(2)
  await stores.kitchenStore.toggleEquipment('Wok')
  return createBackup(stores)
}

test('a backup restores the kitchen on a new phone', async () => {
  const stores = await createTestStores()

  await restoreBackup(stores, await createKitchenBackup())

  expect(stores.kitchenStore.kitchen).toEqual({ usualServings: 2, equipment: ['Wok'] })
})

test("a restore keeps the phone's own kitchen", async () => {
  const stores = await createTestStores()
  await stores.kitchenStore.setUsualServings(6)

  await restoreBackup(stores, await createKitchenBackup())

  expect(stores.kitchenStore.kitchen).toEqual({ usualServings: 6, equipment: [] })
})
