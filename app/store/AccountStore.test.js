import { createTestStores, relaunchStores, signIn } from '../../test/testStores'

const PREMIUM = { plan: 'premium', expiresAt: '2099-01-01T00:00:00.000Z' }

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await signIn(stores, PREMIUM)
})

afterEach(() => jest.useRealTimers())

test('the session survives a relaunch', async () => {
  const { accountStore } = await relaunchStores(stores)

  expect(accountStore.isSignedIn).toBe(true)
})

test('the token is never written to SQLite', async () => {
  const rows = await stores.database.getAll('SELECT value FROM settings')

  expect(JSON.stringify(rows)).not.toContain(stores.accountStore.token)
})

test('a token left by an earlier install is ignored', async () => {
  const { accountStore } = await createTestStores({ tokenStorage: stores.services.tokenStorage })

  expect(accountStore.isSignedIn).toBe(false)
})

test('a keystore failure at launch counts as an expired session', async () => {
  jest.spyOn(stores.services.tokenStorage, 'getToken').mockRejectedValue(new Error('Could not decrypt the value'))

  const { accountStore } = await relaunchStores(stores)

  expect(accountStore.isSessionExpired).toBe(true)
})

test('the cached entitlement holds offline', async () => {
  const { accountStore } = await relaunchStores(stores)

  await accountStore.refreshAccount()

  expect(accountStore.isPremium).toBe(true)
})

test('the cached entitlement ends at its expiry', () => {
  jest.useFakeTimers({ now: new Date(PREMIUM.expiresAt) })

  stores.clockStore.updateTime()

  expect(stores.accountStore.isPremium).toBe(false)
})

test('signing out works offline', async () => {
  await stores.accountStore.signOut()

  expect(stores.accountStore.account).toBeNull()
  expect(await stores.services.tokenStorage.getToken()).toBeNull()
})

test('a failed account deletion keeps the session', async () => {
  await expect(stores.accountStore.deleteAccount()).rejects.toThrow("You're offline")

  expect(stores.accountStore.isSignedIn).toBe(true)
})

test('a late refusal of an older token keeps the session', async () => {
  await stores.accountStore.expireSession('older-token')

  expect(stores.accountStore.isSignedIn).toBe(true)
})
