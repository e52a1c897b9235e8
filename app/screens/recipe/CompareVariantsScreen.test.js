import { screen } from '@testing-library/react-native'

import { editRecipe } from '../../../test/editRecipe'
import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'
import { EMPTY_PART_FORM } from '../../domain/features/drafts/recipeForm'

let user

beforeEach(async () => {
  const stores = await createTestStores()
  let recipe = await saveRecipe(stores, { ingredients: ['200 g sugar', '2 eggs'], steps: [] })
  for (const ingredients of ['150 g sugar\n2 eggs', '100 g sugar\n2 eggs']) {
    recipe = await editRecipe(stores, recipe, { parts: [{ ...EMPTY_PART_FORM, ingredients }] })
  }
  user = await renderApp(stores)
  await pressButton(/^Pancakes/)
  await pressButton('Compare')
})

test('starts with the current variant beside its parent', async () => {
  expect(await screen.findByLabelText('Changed from 150 g sugar to 100 g sugar')).toBeOnTheScreen()
})

test('compares any two variants', async () => {
  await pressButton(/^Left:/)

  await user.press(await screen.findByRole('radio', { name: /Original/ }))

  expect(await screen.findByLabelText('Changed from 200 g sugar to 100 g sugar')).toBeOnTheScreen()
})

test('shows unchanged lines only on request', async () => {
  const wholeRecipeOption = await screen.findByRole('radio', { name: 'Whole recipe' })
  expect(screen.queryByLabelText('Same: 2 eggs')).toBeNull()

  await user.press(wholeRecipeOption)

  expect(screen.getByLabelText('Same: 2 eggs')).toBeOnTheScreen()
})
