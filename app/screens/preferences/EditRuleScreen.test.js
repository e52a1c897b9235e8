import { act, fireEvent, screen } from '@testing-library/react-native'

import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores } from '../../../test/testStores'

beforeEach(async () => {
  await renderApp(await createTestStores())
  await pressButton('Preferences')
  await pressButton('Add an allergy or diet')
})

test('an untouched form closes without a question', async () => {
  await pressButton('Close')

  expect(screen.queryByText('New rule')).toBeNull()
})

test('a changed form asks before it closes', async () => {
  fireEvent.changeText(screen.getByLabelText('Allergic to'), 'kiwi')

  await pressButton('Close')
  await pressButton('Keep going')

  expect(screen.getByLabelText('Allergic to')).toHaveDisplayValue('kiwi')
})

test('a double tap on Continue asks for one confirmation', async () => {
  fireEvent.changeText(screen.getByLabelText('Allergic to'), 'kiwi')
  const continueButton = screen.getByRole('button', { name: 'Continue' })

  await act(async () => {
    fireEvent.press(continueButton)
    fireEvent.press(continueButton)
  })
  await pressButton('Add rule')

  expect(await screen.findByRole('button', { name: 'Remove Kiwi allergy' })).toBeOnTheScreen()
})

test('several allergens are added with one confirmation', async () => {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Peanut' }))
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sesame' }))

  await pressButton('Continue')
  await pressButton('Add rules')

  expect(await screen.findAllByRole('button', { name: /^Remove (Peanut|Sesame) allergy/ })).toHaveLength(2)
})
