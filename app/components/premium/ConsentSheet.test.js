import { screen } from '@testing-library/react-native'

import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores } from '../../../test/testStores'

jest.mock('../../config/environment', () => ({ MODEL_PROVIDER_NAME: 'Example AI' }))

test('the sheet names the model provider', async () => {
  const user = await renderApp(await createTestStores())
  await user.press(screen.getByRole('tab', { name: 'Ask' }))

  await pressButton('A mocktail')

  expect(await screen.findByText(/an AI model run by Example AI/)).toBeOnTheScreen()
})
