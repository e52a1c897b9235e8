import { fireEvent, screen } from '@testing-library/react-native'

import { mockAiReplies } from '../../../test/aiReplies'
import { pressButton } from '../../../test/pressButton'
import { createRecipeText } from '../../../test/recipes'
import { renderApp } from '../../../test/renderApp'
import { countRows } from '../../../test/sqliteConnection'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  await saveRecipe(stores, { register: 'diner' })
  await openElevateScreen()
  fireEvent.changeText(getInstructionField(), 'Fluffier')
})

async function openElevateScreen() {
  await renderApp(stores)
  await pressButton(/^Pancakes/)
  await pressButton('Elevate')
}

async function relaunchApp() {
  screen.unmount()
  stores = await relaunchStores(stores)
}

function getInstructionField() {
  return screen.getByLabelText(/Anything you’re after/)
}

test('a retry sends the same instruction and style, and the result saves as a variant', async () => {
  const recipe = createRecipeText({ techniqueSummary: 'Rest the batter for 30 minutes.' })
  const requests = mockAiReplies(stores, new ApiError('offline'), { recipe, variantLabel: 'Elevated' })

  await pressButton('Elevate this recipe')
  await pressButton('Retry')
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: 'Variant: Elevated, 2 of 2' })).toBeOnTheScreen()
  expect(requests[1]).toMatchObject({ task: 'elevate', input: 'Fluffier', style: { register: 'diner' } })
})

test('a typed instruction survives a killed app', async () => {
  await relaunchApp()

  await openElevateScreen()

  expect(getInstructionField()).toHaveDisplayValue('Fluffier')
})

test('an instruction that has given a draft is no longer stored', async () => {
  mockAiReplies(stores, { recipe: createRecipeText() })

  await pressButton('Elevate this recipe')

  expect(await countRows(stores.database, 'revisionInstructions')).toBe(0)
})
