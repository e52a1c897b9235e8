import { screen } from '@testing-library/react-native'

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
  await saveRecipe(stores, { steps: ['Sift the flour.'] })
  await renderApp(stores)
  await pressButton(/Pancakes/)
  await pressButton('More actions')
  await pressButton(/^Check/)
})

test('a fix that is retried after a timeout is saved as a variant', async () => {
  mockAiReplies(stores, new ApiError('timeout'), { recipe: createRecipeText(), changeSummary: 'Used the milk.' })

  await pressButton('Fix')
  await pressButton('Retry')
  await pressButton('Apply fix')
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: 'Variant: Fixed, 2 of 2' })).toBeOnTheScreen()
})

test('a 403 replaces the sheet with the Paywall', async () => {
  mockAiReplies(stores, new ApiError('premium_required', { status: 403, message: 'This needs Premium.' }))

  await pressButton('Fix')

  expect(await screen.findByRole('heading', { name: 'Saltbox Premium' })).toBeOnTheScreen()
  expect(screen.queryByText('Suggested fix')).toBeNull()
})

test('a refused fix resumes after Premium is restored', async () => {
  const refusal = new ApiError('premium_required', { status: 403, message: 'This needs Premium.' })
  mockAiReplies(stores, refusal, { recipe: createRecipeText(), changeSummary: 'Used the milk.' })
  jest.spyOn(stores.apiClient, 'sendRequest').mockResolvedValue(stores.accountStore.account)

  await pressButton('Fix')
  await pressButton('Restore purchase')

  expect(await screen.findByRole('button', { name: 'Apply fix' })).toBeOnTheScreen()
})

test('Fix is out of reach while a fix runs, and Cancel aborts the request', async () => {
  mockAiReplies(stores, new Promise(() => {}))

  await pressButton('Fix')
  expect(screen.queryByRole('button', { name: 'Fix' })).toBeNull()
  await pressButton('Cancel')

  expect(stores.apiClient.streamRequest.mock.lastCall[0].signal.aborted).toBe(true)
})
