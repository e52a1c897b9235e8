import { act, screen } from '@testing-library/react-native'

import { emitStreamEvent, mockAiReplies } from '../../../test/aiReplies'
import { pressButton } from '../../../test/pressButton'
import { createRecipeText } from '../../../test/recipes'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, enableAssistant, saveRecipe, signIn } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'

let stores
let requests

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  requests = mockAiReplies(stores, { agreedChanges: ['Add lemon zest'] }, {})
  const chat = await stores.chatStore.openRecipeChat(await saveRecipe(stores))
  await chat.sendMessage({ text: 'Lemon, please', isTyped: true })
})

async function openChat() {
  await renderApp(stores)
  await pressButton(/Pancakes/)
  await pressButton('Chat (1)')
}

test('after Premium lapses the chat stays readable, and Rebuild opens the Paywall', async () => {
  await signIn(stores)

  await openChat()
  expect(await screen.findByText('Lemon, please')).toBeOnTheScreen()
  await pressButton('Rebuild')

  expect(screen.getByRole('heading', { name: 'Saltbox Premium' })).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

test('the drawer names the variant that Rebuild starts from', async () => {
  await openChat()

  expect(await screen.findByText('Rebuild starts from “Original”')).toBeOnTheScreen()
})

test('removing the last change disables Rebuild', async () => {
  await openChat()

  await pressButton('Remove: Add lemon zest')

  expect(screen.getByRole('button', { name: 'Rebuild' })).toBeDisabled()
})

test('Scale asks about the chosen servings', async () => {
  await openChat()

  await pressButton('Scale')
  await pressButton(/Double/)

  expect(requests[1].input).toContain('8 servings')
})

test('deleting the chat leaves an empty one on the same recipe', async () => {
  await openChat()

  await pressButton('Delete chat')
  await pressButton('Delete')

  expect(await screen.findByText('Agreed changes (0)')).toBeOnTheScreen()
  expect(screen.queryByText('Lemon, please')).toBeNull()
})

describe('a running rebuild', () => {
  let resolveReply

  beforeEach(async () => {
    mockAiReplies(stores, new Promise(resolve => (resolveReply = resolve)))
    await openChat()
    await pressButton('Rebuild')
  })

  test('shows its progress', async () => {
    act(() => emitStreamEvent(stores, 'progress', { stage: 'steps' }))

    expect(await screen.findByText('Writing the steps')).toBeOnTheScreen()
  })

  test('asks before Back stops it', async () => {
    await screen.findByText('Rebuilding the recipe…')

    await pressButton('Back')

    expect(await screen.findByText('Stop the rebuild?')).toBeOnTheScreen()
    expect(stores.apiClient.streamRequest.mock.lastCall[0].signal.aborted).toBe(false)
  })

  test('shows its failure in a collapsed drawer', async () => {
    await pressButton('Agreed changes (1)')

    await act(async () => resolveReply(new ApiError('timeout')))

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  })

  test('does not open Audit over a screen that the cook has since opened', async () => {
    const soup = await act(() => saveRecipe(stores, { title: 'Soup' }))
    await act(async () => stores.services.notifications.tapNotification({ kind: 'timer', recipeId: soup.id }))

    await act(async () => resolveReply({ recipe: createRecipeText() }))

    expect(stores.draftStore.storedDrafts).toHaveLength(1)
    expect(screen.queryByRole('heading', { name: 'Before you save' })).toBeNull()
  })
})
