import { createTestStores, relaunchStores } from '../../../test/testStores'
import migration from './13-assistant'

test.each([
  ['consent is asked again', true, false],
  ['a refusal stands', false, true],
])('%s', async (_, wasGranted, isAnswered) => {
  const stores = await createTestStores()
  await stores.settingsStore.setAiConsent(wasGranted)

  await stores.database.runScript(`DROP TABLE kitchens; ${migration}`)

  const { settingsStore } = await relaunchStores(stores)
  expect([settingsStore.isAiConsentAnswered, settingsStore.hasAiConsent]).toEqual([isAnswered, false])
})
