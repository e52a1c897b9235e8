import { fireEvent, screen } from '@testing-library/react-native'

import { pressButton } from './pressButton'

/** Fills in the open Sign in screen. The server answers with the account of `signIn`, changed by `accountFields`. */
export async function completeSignInScreen({ apiClient }, accountFields) {
  const entitlement = { plan: 'free', expiresAt: null }
  const account = { id: 'account-1', email: 'cook@example.com', entitlement, ...accountFields }
  jest.spyOn(apiClient, 'sendRequest').mockResolvedValueOnce('').mockResolvedValueOnce({ token: 'token-2', account })

  fireEvent.changeText(await screen.findByLabelText('Email'), account.email)
  await pressButton('Email me a code')
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456')
  await pressButton('Sign in')
}
