import { createTestStores, relaunchStores } from '../../test/testStores'

const LIKES_GARLIC = { kind: 'like', subject: 'garlic', weight: 0.5 }
const DISLIKES_GARLIC = { ...LIKES_GARLIC, kind: 'dislike' }

let stores
let tasteStore
let tasteId

beforeEach(async () => {
  stores = await createTestStores()
  tasteStore = stores.tasteStore
  await tasteStore.applySignals([LIKES_GARLIC])
  tasteId = tasteStore.tastes[0].id
})

test('repetition raises the confidence of one stored taste', async () => {
  await Promise.all([tasteStore.applySignals([LIKES_GARLIC]), tasteStore.applySignals([LIKES_GARLIC])])

  const { tastes } = (await relaunchStores(stores)).tasteStore
  expect(tastes).toMatchObject([{ id: tasteId, kind: 'like', source: 'learned', confidence: 0.88 }])
})

test('an equal contradiction deletes the taste', async () => {
  await tasteStore.applySignals([DISLIKES_GARLIC])

  expect(tasteStore.tastes).toEqual([])
})

test("the cook's correction outlasts later signals", async () => {
  await tasteStore.confirmTaste(tasteId, 'dislike')
  await tasteStore.applySignals([LIKES_GARLIC])

  expect(tasteStore.tastes).toMatchObject([{ id: tasteId, kind: 'dislike', source: 'stated', confidence: 1 }])
})

test('learning and removing a taste leave a rule on the same subject in force', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'garlic' }])

  await tasteStore.applySignals([LIKES_GARLIC])
  await tasteStore.removeTaste(tasteId)

  const relaunchedStores = await relaunchStores(stores)
  expect(relaunchedStores.tasteStore.tastes).toEqual([])
  expect(relaunchedStores.ruleStore.rulesInForce).toMatchObject([{ kind: 'allergy', subject: 'garlic', confidence: 1 }])
})
