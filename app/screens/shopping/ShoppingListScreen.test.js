import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/renderApp'
import { failInserts } from '../../../test/sqliteConnection'
import { createTestStores } from '../../../test/testStores'

let stores
let user

beforeEach(async () => {
  stores = await createTestStores()
  await stores.shoppingStore.addTypedText('milk, 2 lemons')
  user = await renderApp(stores)
  await pressControl('tab', 'Shopping')
})

async function pressControl(role, name) {
  await user.press(await screen.findByRole(role, { name }))
}

test('Clear ticked removes only the checked items, and Undo restores them', async () => {
  await pressControl('checkbox', 'milk')

  await pressControl('button', 'Clear ticked')
  expect(screen.getAllByRole('checkbox')).toHaveLength(1)

  await pressControl('button', 'Undo')
  expect(await screen.findByRole('checkbox', { name: 'milk' })).toBeChecked()
})

test('clearing the whole list asks first', async () => {
  await pressControl('button', 'More for the list')
  await pressControl('button', 'Clear list')
  expect(stores.shoppingStore.list.items).toHaveLength(2)

  await pressControl('button', 'Clear')

  expect(await screen.findByRole('heading', { name: 'Nothing to buy' })).toBeOnTheScreen()
})

test('an item that cannot be stored stays in the field', async () => {
  await failInserts(stores.database, 'typedItems')
  fireEvent.changeText(screen.getByLabelText('Add an item'), 'foil')

  await pressControl('button', 'Add')

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('foil')
})

test('text typed while an item is being stored stays in the field', async () => {
  const field = screen.getByLabelText('Add an item')
  fireEvent.changeText(field, 'foil')

  fireEvent(field, 'submitEditing')
  fireEvent.changeText(field, 'eg')

  expect(await screen.findByRole('checkbox', { name: 'foil' })).toBeOnTheScreen()
  expect(field).toHaveDisplayValue('eg')
})

test('an item warns about a rule that is added later', async () => {
  await act(() => stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'milk' }]))

  expect(screen.getByText(/^Contains milk/)).toBeOnTheScreen()
})
