import { fireEvent, screen } from '@testing-library/react-native'

import { pressButton } from '../../../test/pressButton'
import { createRecipeText } from '../../../test/recipes'
import { renderApp } from '../../../test/renderApp'
import { countRows } from '../../../test/sqliteConnection'
import { createTestStores } from '../../../test/testStores'

let stores

async function openImport(fields, sourceFields) {
  stores = await createTestStores()
  const source = { text: 'flour and milk, whisked', imageUrl: null, isExtractedByModel: false, ...sourceFields }
  await stores.draftStore.addDraft({ origin: 'import', recipeText: createRecipeText(fields), source })
  await renderApp(stores)
  await pressButton(/Unfinished import/)
}

test('Save ends on the recipe, with the Library behind it', async () => {
  await openImport()

  await pressButton('Save')

  expect(await screen.findByRole('button', { name: 'Cook' })).toBeOnTheScreen()
  await pressButton('Back')
  expect(await screen.findByLabelText('Search recipes')).toBeOnTheScreen()
})

test("the preview says that unplaced lines are in the author's notes", async () => {
  await openImport({ authorNotes: 'Nan used lard' }, { unplacedLineCount: 1 })

  expect(screen.getByText(/couldn’t place 1 line/)).toBeOnTheScreen()
  expect(screen.getByText('Nan used lard')).toBeOnTheScreen()
})

test('the preview shows the yield in its own word', async () => {
  await openImport({ servings: 12, yieldText: 'Makes 12 pancakes' })

  expect(screen.getByText('12 pancakes')).toBeOnTheScreen()
})

test('a missing title and servings are entered in the preview', async () => {
  await openImport({ title: '', servings: null })

  fireEvent.changeText(screen.getByLabelText('Title'), 'Crêpes')
  fireEvent.changeText(screen.getByLabelText('Servings'), '6')
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: '6 servings' })).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'Crêpes' })).toBeOnTheScreen()
})

test('invalid servings in the preview show an error and save nothing', async () => {
  await openImport({ servings: null })

  fireEvent.changeText(screen.getByLabelText('Servings'), '150')
  await pressButton('Save')

  expect(screen.getByText(/from 1 to 100/)).toBeOnTheScreen()
  expect(await countRows(stores.database, 'recipes')).toBe(0)
})

test('an import without ingredients or steps opens in the editor', async () => {
  await openImport({ ingredients: [], steps: [] })

  expect(screen.getByRole('heading', { name: 'Edit recipe' })).toBeOnTheScreen()
})
