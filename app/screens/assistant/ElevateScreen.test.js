import { fireEvent, screen } from '@testing-library/react-native'

import { mockAiReplies } from '../../../test/aiReplies'
import { pressButton } from '../../../test/pressButton'
import { createRecipeText } from '../../../test/recipes'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, enableAssistant, saveRecipe } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  await saveRecipe(stores, { register: 'diner' })
  await renderApp(stores)
  await pressButton(/Pancakes/)
  await pressButton('Elevate')
  fireEvent.changeText(screen.getByLabelText(/Anything you’re after/), 'Fluffier')
})

test('a retry sends the same instruction and style, and the result saves as a variant', async () => {
  const recipe = createRecipeText({ techniqueSummary: 'Rest the batter for 30 minutes.' })
  const requests = mockAiReplies(stores, new ApiError('offline'), { recipe, variantLabel: 'Elevated' })

  await pressButton('Elevate this recipe')
  await pressButton('Retry')
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: 'Variant: Elevated, 2 of 2' })).toBeOnTheScreen()
  expect(requests[1]).toMatchObject({ task: 'elevate', input: 'Fluffier', style: { register: 'diner' } })
})

test('closing asks before it drops a typed instruction', async () => {
  await pressButton('Close')
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen()

  await pressButton('Discard')

  expect(await screen.findByRole('button', { name: 'Variant: Original, 1 of 1' })).toBeOnTheScreen()
})
