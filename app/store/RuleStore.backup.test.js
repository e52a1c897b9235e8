import { createBackup, restoreBackup } from '../../test/backups'
import { createTestStores } from '../../test/testStores'

async function createStoresWithRule(subject, role) {
  const stores = await createTestStores()
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject, member: 'Sam', role }])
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

test("a member's rule is restored even if a guest of the same name has it", async () => {
  const stores = await createStoresWithRule('egg', 'guest')
  await restoreBackup(stores, await createBackup(await createStoresWithRule('egg', 'member')))

  expect(stores.ruleStore.rulesInForce).toMatchObject([{ subject: 'egg' }])
})

test('a restored rule has the name that its person has on the phone', async () => {
  const stores = await createStoresWithRule('egg', 'member')
  const { ruleStore } = stores
  const backup = await createBackup(stores)
  await ruleStore.removeRule(ruleStore.rules[0].id)
  await ruleStore.updatePerson(ruleStore.people[0].id, { name: 'Samira', role: 'member' })
  await restoreBackup(stores, backup)

  expect(ruleStore.rules).toMatchObject([{ subject: 'egg', member: 'Samira' }])
})
