import { act, screen } from '@testing-library/react-native'

import { createImportResult, PAGE_URL } from '../../../test/imports'
import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { completeSignInScreen } from '../../../test/signInScreen'
import { createTestStores, signIn } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'

test("a free account's import resumes after an expired session is renewed", async () => {
  const stores = await createTestStores()
  await renderApp(stores)
  await act(() => signIn(stores))
  jest.spyOn(stores.apiClient, 'sendRequest').mockImplementation(async () => {
    if (stores.accountStore.token !== 'token-1') return createImportResult('markup')
    await stores.accountStore.expireSession('token-1')
    throw new ApiError('unauthorized', { status: 401, message: 'Sign in to continue.' })
  })
  stores.services.clipboard.text = PAGE_URL
  await pressButton('Import')
  await pressButton('Paste the link you copied')

  await pressButton('Sign in again')
  await completeSignInScreen(stores)

  expect(await screen.findByRole('heading', { name: 'Pancakes' })).toBeOnTheScreen()
})
