import { createTestStores, relaunchStores } from '../../test/testStores'
import { savePreference } from '../database/preferenceRepository'

const TEMPORARY_RULE = { kind: 'allergy', subject: 'sesame', member: 'Maya', endsOn: '2030-06-01' }

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await stores.ruleStore.saveConfirmedRules([TEMPORARY_RULE])
})

afterEach(() => jest.useRealTimers())

test('a confirmed rule survives a relaunch whole', async () => {
  const { ruleStore } = await relaunchStores(stores)

  expect(ruleStore.rules).toMatchObject([{ ...TEMPORARY_RULE, active: true, confidence: 1, source: 'stated' }])
})

test('changing a rule replaces it', async () => {
  await stores.ruleStore.saveConfirmedRules([{ ...stores.ruleStore.rules[0], endsOn: null }])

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

describe('people', () => {
  const listSubjects = rules => rules.map(rule => rule.subject)
  let guestId

  beforeEach(async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'diet', subject: 'vegan', member: 'Sam', role: 'guest' }])
    guestId = stores.ruleStore.guests[0].id
  })

  test('a new name on a rule becomes a member by default', () => {
    expect(stores.ruleStore.members).toMatchObject([{ name: 'Maya' }])
  })

  test('a known name in another case reuses the person', async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'egg', member: 'maya' }])

    expect(listSubjects(stores.ruleStore.listPersonRules(stores.ruleStore.members[0].id))).toEqual(['sesame', 'egg'])
  })

  test('the rules of an unselected guest are not in force', () => {
    expect(listSubjects(stores.ruleStore.rulesInForce)).toEqual(['sesame'])
  })

  test('the rules of a selected guest are in force, also after a relaunch', async () => {
    await stores.ruleStore.selectGuest(guestId, true)

    const { ruleStore } = await relaunchStores(stores)

    expect(listSubjects(ruleStore.rulesInForce)).toEqual(['sesame', 'vegan'])
  })

  test('a meal has the rules of its own guests', () => {
    expect(listSubjects(stores.ruleStore.getMealRules('2030-01-01', [guestId]))).toEqual(['sesame', 'vegan'])
  })

  test('a meal ignores the guests selected in "Cooking for"', async () => {
    await stores.ruleStore.selectGuest(guestId, true)

    expect(listSubjects(stores.ruleStore.getMealRules('2030-01-01', []))).toEqual(['sesame'])
  })

  test('a member cannot be deselected', async () => {
    await stores.ruleStore.selectGuest(stores.ruleStore.members[0].id, false)

    expect(listSubjects(stores.ruleStore.rulesInForce)).toEqual(['sesame'])
  })

  test('allergies precede diets', async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'egg' }])

    expect(listSubjects(stores.ruleStore.rules)).toEqual(['sesame', 'egg', 'vegan'])
  })

  test('renaming a person renames their rules', async () => {
    await stores.ruleStore.updatePerson(guestId, { name: 'Samira', role: 'guest' })

    expect(stores.ruleStore.listPersonRules(guestId)).toMatchObject([{ member: 'Samira' }])
  })

  test('removing a person removes only their rules', async () => {
    await stores.ruleStore.removePerson(guestId)

    expect(listSubjects(stores.ruleStore.rules)).toEqual(['sesame'])
  })
})
