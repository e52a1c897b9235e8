import { act, screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'
import { showToast } from '../../components/core/toasts'

let stores
let recipe

beforeEach(async () => {
  stores = await createTestStores()
  recipe = await saveRecipe(stores, { title: 'Nana’s card', ingredients: [], steps: [] })
})

test('a recipe without lines says that the rules have not checked it', async () => {
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])

  await renderApp(stores)

  expect(await screen.findByText('Not checked against your rules')).toBeOnTheScreen()
})

test('a long press selects a recipe', async () => {
  const user = await renderApp(stores)

  await user.longPress(await screen.findByText('Nana’s card'))

  expect(screen.getByText('1 selected')).toBeOnTheScreen()
})

test('another toast does not replace the Undo of a deletion', async () => {
  const user = await renderApp(stores)
  await act(() => stores.deletionStore.deleteRecipes([recipe.id]))
  act(() => showToast('Saved'))

  await user.press(screen.getByRole('button', { name: 'Undo' }))

  expect(await screen.findByText('Nana’s card')).toBeOnTheScreen()
})

test('a new collection cannot take the name of another', async () => {
  await stores.collectionStore.createCollection('Winter')
  const user = await renderApp(stores)
  await user.press(await screen.findByRole('button', { name: 'Collections and tags' }))
  await user.press(screen.getByRole('button', { name: 'New collection' }))

  await user.type(screen.getByLabelText('Name'), 'winter', { submitEditing: true })

  expect(screen.getByText('You already have a collection called “Winter”.')).toBeOnTheScreen()
})
