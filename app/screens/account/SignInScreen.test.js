import { fireEvent, screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/renderApp'
import { createTestStores } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'

let stores
let user

beforeEach(async () => {
  stores = await createTestStores()
  user = await renderApp(stores)
  await user.press(screen.getByRole('button', { name: 'Preferences' }))
  await user.press(screen.getByRole('button', { name: 'Settings' }))
  await user.press(screen.getByRole('button', { name: /^Sign in/ }))
  fireEvent.changeText(screen.getByLabelText('Email'), 'cook@example.com')
})

test('being offline says so and keeps the email', async () => {
  await user.press(screen.getByRole('button', { name: 'Email me a code' }))

  expect(await screen.findByText("You're offline; try again when connected")).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('cook@example.com')
})

test('a wrong code shows its error beside the field', async () => {
  const invalidCodeError = new ApiError('invalid_code', { status: 400, message: 'That code is wrong.' })
  jest.spyOn(stores.apiClient, 'sendRequest').mockResolvedValueOnce('').mockRejectedValueOnce(invalidCodeError)
  await user.press(screen.getByRole('button', { name: 'Email me a code' }))
  fireEvent.changeText(await screen.findByLabelText('Code'), '000000')

  await user.press(screen.getByRole('button', { name: 'Sign in' }))

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong.')
})

test('at the limit for new codes, the message shows with the field for the latest code', async () => {
  const limitError = new ApiError('rate_limited', { status: 429, message: 'Use the latest one.' })
  jest.spyOn(stores.apiClient, 'sendRequest').mockRejectedValueOnce(limitError)

  await user.press(screen.getByRole('button', { name: 'Email me a code' }))

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen()
  expect(screen.getByText('Use the latest one.')).toBeOnTheScreen()
})
