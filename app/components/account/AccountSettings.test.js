import { act, screen } from '@testing-library/react-native'

import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { completeSignInScreen } from '../../../test/signInScreen'
import { createTestStores, enableAssistant } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  await renderApp(stores)
  await pressButton('Preferences')
  await pressButton('Settings')
})

function expireSession() {
  return stores.accountStore.expireSession(stores.accountStore.token)
}

describe('deleting the account with an expired session', () => {
  beforeEach(async () => {
    jest
      .spyOn(stores.apiClient, 'sendRequest')
      .mockImplementationOnce(async () => {
        await expireSession()
        throw new ApiError('unauthorized', { status: 401, message: 'Sign in to continue.' })
      })
      .mockResolvedValue('')
    await pressButton('Delete account')
    await pressButton('Delete account')
  })

  test('says that nothing was deleted', async () => {
    expect(await screen.findByText('Nothing was deleted')).toBeOnTheScreen()
  })

  test('deletes it after a new sign-in and confirmation', async () => {
    await pressButton('Sign in')
    await completeSignInScreen(stores)
    await pressButton('Delete account')

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen()
    expect(stores.accountStore.account).toBeNull()
  })
})

test('after a deletion on another phone, Sign out removes the email', async () => {
  await act(expireSession)

  await pressButton('Sign out')

  expect(screen.queryByText(/cook@example.com/)).toBeNull()
})
