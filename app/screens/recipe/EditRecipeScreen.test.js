import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { renderApp } from '../../../test/renderApp'
import { failInserts } from '../../../test/sqliteConnection'
import { createTestStores } from '../../../test/testStores'

let stores
let user

beforeEach(async () => {
  stores = await createTestStores()
  user = await renderApp(stores)
  await user.press(await screen.findByRole('button', { name: 'New' }))
})

function fillForm(textsByLabel) {
  const texts = { Title: 'Toast', Ingredients: '2 slices bread', Steps: 'Toast the bread.', ...textsByLabel }
  for (const [label, text] of Object.entries(texts)) fireEvent.changeText(screen.getByLabelText(label), text)
}

function pressSave() {
  return user.press(screen.getByRole('button', { name: 'Save' }))
}

test('a recipe without findings saves without stopping at Audit', async () => {
  fillForm()

  await pressSave()

  expect(await screen.findByRole('heading', { name: 'Toast' })).toBeOnTheScreen()
})

test('an invalid field shows its error and keeps its text', async () => {
  fillForm({ Servings: '4-6' })

  await pressSave()

  expect(screen.getByText(/Enter a whole number from 1 to 100/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('4-6')
})

test('a refused save announces the first error to a screen reader', async () => {
  fillForm({ Title: '' })

  await pressSave()

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Give the recipe a title.')
})

test('a failed save names the cause and keeps the form', async () => {
  await failInserts(stores.database, 'steps')
  fillForm()

  await pressSave()

  expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Toast')
})

test('Clear resets the register and the effort with one press', async () => {
  await user.press(screen.getByRole('checkbox', { name: 'Diner' }))
  await user.press(screen.getByRole('checkbox', { name: 'Quick' }))

  await user.press(screen.getByRole('button', { name: 'Clear' }))

  expect(screen.getByLabelText('Style: any')).toBeOnTheScreen()
})

test('closing the editor leaves the draft in the Library', async () => {
  fillForm()

  await user.press(screen.getByRole('button', { name: 'Close' }))

  expect(screen.getByText('Unfinished draft')).toBeOnTheScreen()
})

test('a confirmed discard removes the draft', async () => {
  fillForm()

  await user.press(screen.getByRole('button', { name: 'Discard draft' }))
  await user.press(screen.getByRole('button', { name: 'Discard' }))

  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen()
  expect(screen.queryByText('Unfinished draft')).toBeNull()
})
