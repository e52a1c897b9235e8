import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/renderApp'
import { createTestStores, signIn } from '../../../test/testStores'

let stores
let user

beforeEach(async () => {
  stores = await createTestStores()
  await signIn(stores)
  await stores.settingsStore.setAiConsent(true)
})

async function openPaywall() {
  user = await renderApp(stores)
  await user.press(screen.getByRole('tab', { name: 'Preferences' }))
  await user.press(screen.getByRole('button', { name: 'Settings' }))
  await user.press(screen.getByRole('button', { name: 'Get Premium' }))
}

async function restorePlan(plan) {
  await openPaywall()
  jest.spyOn(stores.apiClient, 'sendRequest').mockResolvedValue({ entitlement: { plan, expiresAt: null } })
  await user.press(screen.getByRole('button', { name: 'Restore purchase' }))
}

test('without a store, the plans are disabled and the screen says why', async () => {
  await openPaywall()

  expect(screen.getByRole('button', { name: 'Yearly' })).toBeDisabled()
  expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen()
})

test('restoring a subscription closes the Paywall', async () => {
  await restorePlan('premium')

  expect(await screen.findByText('Premium is on')).toBeOnTheScreen()
  expect(screen.queryByText('Saltbox Premium')).toBeNull()
})

test('restoring without a subscription says so', async () => {
  await restorePlan('free')

  expect(await screen.findByText("There's no active subscription for cook@example.com.")).toBeOnTheScreen()
})

test('an expired session shows Sign in again in place of the plans', async () => {
  await stores.accountStore.expireSession(stores.accountStore.token)

  await openPaywall()

  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Yearly' })).toBeNull()
})
