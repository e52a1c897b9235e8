import { createBackup, restoreBackup } from '../../test/backups'
import { createTestStores } from '../../test/testStores'

async function createStoresWithRule(subject, role) {
  const stores = await createTestStores()
  await stores.ruleStore.saveConfirmedRule({ kind: 'allergy', subject, member: 'Sam', role })
  return stores
}

test("a guest's rule is restored as a guest's", async () => {
  const stores = await createTestStores()

  await restoreBackup(stores, await createBackup(await createStoresWithRule('egg', 'guest')))

  const { ruleStore } = stores
  expect(ruleStore.listPersonRules(ruleStore.guests[0].id)).toMatchObject([{ subject: 'egg' }])
})

test('a member who is also on the phone stays one person with both rules', async () => {
  const stores = await createStoresWithRule('sesame', 'member')

  await restoreBackup(stores, await createBackup(await createStoresWithRule('egg', 'member')))

  const { ruleStore } = stores
  expect(ruleStore.people.map(person => ruleStore.listPersonRules(person.id).length)).toEqual([2])
})

test("a member's rule stays in force beside a guest of the same name", async () => {
  const stores = await createStoresWithRule('sesame', 'guest')

  await restoreBackup(stores, await createBackup(await createStoresWithRule('egg', 'member')))

  expect(stores.ruleStore.rulesInForce).toMatchObject([{ subject: 'egg' }])
})
