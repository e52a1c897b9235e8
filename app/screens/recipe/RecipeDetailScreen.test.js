import { screen } from '@testing-library/react-native'

import { pressButton } from '../../../test/pressButton'
import { createRecipeText } from '../../../test/recipes'
import { renderApp } from '../../../test/renderApp'
import { createTestStores } from '../../../test/testStores'
import { findRecipe } from '../../database/recipeRepository'

let user
let loadStoredRecipe

async function openRecipe(fields, draftFields) {
  const stores = await createTestStores()
  const draftId = stores.draftStore.startDraft({
    origin: 'editor',
    recipeText: createRecipeText(fields),
    ...draftFields,
  })
  const recipeId = await stores.draftStore.saveDraft(draftId)
  loadStoredRecipe = () => findRecipe(stores.database, recipeId)
  user = await renderApp(stores)
  await pressButton(/^Pancakes/)
  await screen.findByRole('button', { name: 'Edit' })
}

test("shows the author's times, yield, description, notes and source", async () => {
  const texts = { yieldText: 'Makes 12', description: 'Thin and lacy.', authorNotes: 'They freeze well.' }

  await openRecipe({ ...texts, prepMinutes: 10, cookMinutes: 20, sourceName: 'Nan' })

  for (const text of [...Object.values(texts), '30 min', 'Prep 10 min · Cook 20 min', 'From Nan']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test("shows the variant's label checks and safety notes", async () => {
  await openRecipe({}, { labelChecks: ['Check the flour for soy.'], safetyNotes: ['Raw batter is not for tasting.'] })

  expect(screen.getByText('Check the flour for soy.')).toBeOnTheScreen()
  expect(screen.getByText('Raw batter is not for tasting.')).toBeOnTheScreen()
})

test('an outdated label check can be removed in the editor', async () => {
  await openRecipe({}, { labelChecks: ['Check the flour for soy.'] })
  await pressButton('Edit')

  await pressButton(/^Remove note/)
  await pressButton('Save')

  await screen.findByRole('button', { name: 'Variant: Edited, 2 of 2' })
  expect(screen.queryByText('Check the flour for soy.')).toBeNull()
})

test('a recipe with only a title offers the editor in place of scaling and cooking', async () => {
  await openRecipe({ ingredients: [], steps: [] })

  expect(screen.getByRole('button', { name: /^Add ingredients and steps/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Cook|More servings|Elevate)$/ })).toBeNull()
})

test('opens the text that the recipe was imported from', async () => {
  await openRecipe({}, { origin: 'import', source: { text: 'flour and milk, whisked' } })

  await pressButton(/^Original text/)

  expect(await screen.findByText('flour and milk, whisked')).toBeOnTheScreen()
})

test('the heart is stored', async () => {
  await openRecipe()

  await user.press(screen.getByRole('checkbox', { name: 'Favorite' }))

  expect((await loadStoredRecipe()).isFavorite).toBe(true)
})

test('a rating is stored, and a second press clears it', async () => {
  await openRecipe()

  await user.press(screen.getByRole('radio', { name: '4 stars' }))
  expect((await loadStoredRecipe()).rating).toBe(4)

  await user.press(screen.getByRole('radio', { name: '4 stars' }))
  expect((await loadStoredRecipe()).rating).toBeNull()
})
