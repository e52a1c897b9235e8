import { screen } from '@testing-library/react-native'

import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'

beforeEach(async () => {
  const stores = await createTestStores()
  await saveRecipe(stores, { ingredients: ['1 cup flour', '2 eggs'], steps: ['Sift the flour.'] })
  await renderApp(stores)
  await pressButton(/^Pancakes/)
})

async function checkRecipe() {
  await pressButton('More actions')
  await pressButton(/^Check/)
}

test('Check lists the findings of a saved recipe', async () => {
  await checkRecipe()

  expect(screen.getByText('No step mentions the eggs.')).toBeOnTheScreen()
})

test('a dismissal is saved without a new variant', async () => {
  await checkRecipe()
  await pressButton('Dismiss')

  await pressButton('Save')

  await screen.findByRole('button', { name: 'Cook' })
  expect(screen.queryByRole('button', { name: /^Variant:/ })).toBeNull()
  await checkRecipe()
  expect(screen.getByText('Nothing to fix in Pancakes.')).toBeOnTheScreen()
})

test('a restored finding disables Save again', async () => {
  await checkRecipe()
  await pressButton('Dismiss')

  await pressButton('Restore')

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})
