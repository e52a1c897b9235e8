import { screen } from '@testing-library/react-native'

import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { completeSignInScreen } from '../../../test/signInScreen'
import { createTestStores, signIn } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'

let stores
let user

beforeEach(async () => {
  stores = await createTestStores()
  await signIn(stores)
  await stores.settingsStore.setAiConsent(true)
})

async function openPaywall() {
  user = await renderApp(stores)
  await user.press(screen.getByRole('button', { name: 'Preferences' }))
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

test('a lapsed subscriber is told when Premium ended', async () => {
  await signIn(stores, { plan: 'free', expiresAt: new Date(2020, 2, 14, 12).toISOString() })

  await openPaywall()

  expect(screen.getByText(/^Your Premium ended on March 14, 2020/)).toBeOnTheScreen()
})

describe('a purchase that starts with a sign-in', () => {
  const purchase = jest.fn()

  async function startPurchase(purchasePlan) {
    purchase.mockReset().mockImplementation(purchasePlan)
    const billing = { plans: [{ id: 'yearly', title: 'Yearly' }], canPurchase: true, purchase }
    stores = await createTestStores({ createBilling: () => billing })
    await stores.settingsStore.setAiConsent(true)
    await openPaywall()
    await pressButton('Yearly')
    await completeSignInScreen(stores)
  }

  test('shows its progress, and disables the plan', async () => {
    await startPurchase(() => new Promise(() => {}))

    expect(await screen.findByText('Checking your subscription…')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Yearly' })).toBeDisabled()
  })

  test('shows its error', async () => {
    await startPurchase(() => Promise.reject(new ApiError('offline')))

    expect(await screen.findByText("You're offline; try again when connected")).toBeOnTheScreen()
  })

  test('is not made twice when the Paywall is closed and opened again', async () => {
    await startPurchase(() => new Promise(() => {}))

    await pressButton('Close')
    await pressButton('Get Premium')
    await pressButton('Yearly')

    expect(purchase).toHaveBeenCalledTimes(1)
  })
})
