import { createTestStores, relaunchStores } from '../../test/testStores'
import { savePreference } from '../database/preferenceRepository'

const GUEST_RULE = { kind: 'allergy', subject: 'sesame', member: 'Maya', endsOn: '2030-06-01' }

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await stores.ruleStore.saveConfirmedRule(GUEST_RULE)
})

afterEach(() => jest.useRealTimers())

test('a confirmed rule survives a relaunch whole', async () => {
  const { ruleStore } = await relaunchStores(stores)

  expect(ruleStore.rules).toMatchObject([{ ...GUEST_RULE, active: true, confidence: 1, source: 'stated' }])
})

test('changing a rule replaces it', async () => {
  await stores.ruleStore.saveConfirmedRule({ ...stores.ruleStore.rules[0], endsOn: null })

  expect(stores.ruleStore.rules).toMatchObject([{ subject: 'sesame', endsOn: null }])
})

test('a removed rule stays removed', async () => {
  await stores.ruleStore.removeRule(stores.ruleStore.rules[0].id)

  const { ruleStore } = await relaunchStores(stores)

  expect(ruleStore.rules).toEqual([])
})

test.each([
  ['2030-06-01T23:59', 1],
  ['2030-06-02T00:00', 0],
])('at local time %s, %i rule is in force', (localTime, expectedCount) => {
  jest.useFakeTimers({ now: new Date(localTime) })

  stores.clockStore.updateTime()

  expect(stores.ruleStore.rulesInForce).toHaveLength(expectedCount)
})

test('the database refuses a learned rule', async () => {
  const write = savePreference(stores.database, { ...stores.ruleStore.rules[0], source: 'learned' })

  await expect(write).rejects.toMatchObject({ cause: { message: expect.stringContaining('rulesAreNeverLearned') } })
})
