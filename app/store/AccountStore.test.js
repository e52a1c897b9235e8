import { createTestStores, relaunchStores, signIn } from '../../test/testStores'

const PREMIUM = { plan: 'premium', expiresAt: '2099-01-01T00:00:00.000Z' }
const OTHER_SESSION = { token: 'token-2', account: { id: 'account-2', email: 'sam@example.com', entitlement: PREMIUM } }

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

test('an account whose session was refused is not Premium', async () => {
  await stores.accountStore.expireSession(stores.accountStore.token)

  expect(stores.accountStore.isPremium).toBe(false)
})

describe('signing out offline', () => {
  const REVOCATION = { method: 'DELETE', url: '/auth/sessions/current', token: 'token-1' }

  beforeEach(async () => {
    await stores.accountStore.signOut()
    stores = await relaunchStores(stores)
    jest.spyOn(stores.apiClient, 'sendRequest').mockResolvedValue('')
  })

  test('signs this phone out', () => {
    expect([stores.accountStore.account, stores.accountStore.token]).toEqual([null, null])
  })

  test('revokes the token once when the server can be reached', async () => {
    await stores.accountStore.refreshAccount()
    await stores.accountStore.refreshAccount()

    expect(stores.apiClient.sendRequest.mock.calls).toEqual([[REVOCATION]])
  })

  test('revokes the token before a new sign-in replaces it', async () => {
    await stores.accountStore.startSession(OTHER_SESSION)

    expect(stores.apiClient.sendRequest.mock.calls).toEqual([[REVOCATION]])
    expect(await stores.services.tokenStorage.getToken()).toBe(OTHER_SESSION.token)
  })
})

describe('AI consent', () => {
  test.each([
    ['ends with a sign-out', false, () => stores.accountStore.signOut()],
    ['does not pass to another account', false, () => stores.accountStore.startSession(OTHER_SESSION)],
    ['survives a new session of the same account', true, () => signIn(stores)],
  ])('%s', async (_, hasConsent, changeSession) => {
    await stores.settingsStore.setAiConsent(true)

    await changeSession()

    const { isAiConsentAnswered, hasAiConsent } = stores.settingsStore
    expect([isAiConsentAnswered, hasAiConsent]).toEqual([hasConsent, hasConsent])
  })

  test('that is given while signed out belongs to the next sign-in', async () => {
    await stores.accountStore.signOut()
    await stores.settingsStore.setAiConsent(true)

    await stores.accountStore.startSession(OTHER_SESSION)

    expect(stores.settingsStore.hasAiConsent).toBe(true)
  })
})

test('a failed account deletion keeps the session', async () => {
  await expect(stores.accountStore.deleteAccount()).rejects.toThrow("You're offline")

  expect(stores.accountStore.isSignedIn).toBe(true)
})

test('a late refusal of an older token keeps the session', async () => {
  await stores.accountStore.expireSession('older-token')

  expect(stores.accountStore.isSignedIn).toBe(true)
})
