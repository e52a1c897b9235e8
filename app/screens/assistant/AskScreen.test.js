import { act, fireEvent, screen } from '@testing-library/react-native'
import { runInAction } from 'mobx'
import { AccessibilityInfo } from 'react-native'

import { emitStreamEvent, mockAiReplies } from '../../../test/aiReplies'
import { pressButton } from '../../../test/pressButton'
import { renderApp } from '../../../test/renderApp'
import { completeSignInScreen } from '../../../test/signInScreen'
import { createTestStores, enableAssistant, saveRecipe, signIn } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'
import { MAX_MESSAGE_LENGTH } from '../../domain/features/assistant/limits'

const IDEAS = [
  { title: 'Chicken hash', description: 'Crisp it with potatoes.' },
  { title: 'Chicken soup', description: 'Simmer it with leeks.' },
  { title: 'Chicken bowls', description: 'Dress it with tahini.' },
]

let stores

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  const user = await renderApp(stores)
  await user.press(screen.getByRole('tab', { name: 'Ask' }))
})

async function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text)
  await pressButton('Send')
}

function addSesameRule() {
  return act(() => stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }]))
}

test('a reply is announced to a screen reader', async () => {
  mockAiReplies(stores, { text: 'Braise them.' })

  await sendMessage('Something with leeks')
  await screen.findByText('Braise them.')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The assistant has replied')
})

test("a free user's message opens the Paywall and stays in the composer", async () => {
  await act(() => signIn(stores))
  const requests = mockAiReplies(stores, {})

  await sendMessage('Something with leeks')
  expect(screen.getByRole('heading', { name: 'Saltbox Premium' })).toBeOnTheScreen()
  await pressButton('Close')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Something with leeks')
  expect(requests).toEqual([])
})

test.each([
  ["You're offline; try again when connected", new ApiError('offline')],
  [/took too long/, new ApiError('timeout')],
  ['Try again tomorrow.', new ApiError('quota_exceeded', { status: 429, message: 'Try again tomorrow.' })],
  [/having trouble/, new ApiError('server_error', { status: 503 })],
])('a failure shows "%s", and Retry answers the same message', async (expectedText, error) => {
  mockAiReplies(stores, error, { text: 'Braise them.' })

  await sendMessage('Leeks?')
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  await pressButton('Retry')

  expect(await screen.findByText('Braise them.')).toBeOnTheScreen()
  expect(screen.getAllByText('Leeks?')).toHaveLength(1)
})

test.each([401, 403])('a %i opens the Paywall, and Edit then returns the message to the composer', async status => {
  mockAiReplies(stores, new ApiError('refused', { status, message: 'Refused.' }))

  await sendMessage('Leeks?')
  expect(await screen.findByRole('heading', { name: 'Saltbox Premium' })).toBeOnTheScreen()
  await pressButton('Close')
  await pressButton('Edit')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Leeks?')
})

describe('a message that was refused for an expired session', () => {
  const entitlement = { plan: 'premium', expiresAt: null }
  let requests

  beforeEach(async () => {
    const refusal = new ApiError('unauthorized', { status: 401, message: 'Refused.' })
    requests = mockAiReplies(stores, refusal, { text: 'Braise them.' })
    await sendMessage('Leeks?')
    await act(() => stores.accountStore.expireSession(stores.accountStore.token))
  })

  test('is answered after signing in again', async () => {
    await pressButton('Sign in again')
    await completeSignInScreen(stores, { entitlement })

    expect(await screen.findByText('Braise them.')).toBeOnTheScreen()
  })

  test('waits for the consent of another account that signs in', async () => {
    await pressButton('Sign in again')
    await completeSignInScreen(stores, { id: 'account-2', entitlement })

    expect(await screen.findByText('Before you use the assistant')).toBeOnTheScreen()
    expect(requests).toHaveLength(1)
  })

  test('loses its error after a later sign-in elsewhere', async () => {
    await pressButton('Close')

    await act(() => signIn(stores, entitlement))

    expect(await screen.findByText('This message has no reply yet.')).toBeOnTheScreen()
  })
})

test('a message past the limit is refused and not cut', async () => {
  const text = 'x'.repeat(MAX_MESSAGE_LENGTH + 1)
  const requests = mockAiReplies(stores, {})

  await sendMessage(text)

  expect(screen.getByText(/too long to send/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text)
  expect(requests).toEqual([])
})

test('a reply renders bold text and lists, and neither links nor images', async () => {
  const text =
    'Go **slowly**.\n\n- Salt early\n- [Rest it](https://example.com/a)\n\n![A roast](https://example.com/b.png)'
  mockAiReplies(stores, { text })

  await sendMessage('Any tips?')

  expect(await screen.findByText('slowly')).toHaveStyle({ fontFamily: 'AtkinsonHyperlegible_700Bold' })
  expect(screen.getByText('Salt early')).toBeOnTheScreen()
  expect(screen.getByText('Rest it')).not.toHaveProp('onPress')
  expect(screen.getByText('A roast')).toBeOnTheScreen()
})

test.each(['Sear 2~3 min, then rest 4~5 min.', 'Use a 9*13 or 8*8 pan.'])(
  'a reply shows "%s" as written',
  async text => {
    mockAiReplies(stores, { text })

    await sendMessage('Any tips?')

    expect(await screen.findByText(text)).toBeOnTheScreen()
  },
)

test('stored prose gets a warning from a later rule, unless it only negates the food', async () => {
  mockAiReplies(stores, { text: 'There is no sesame here.' }, { text: 'Finish it with tahini.' })
  await sendMessage('A dressing?')
  await sendMessage('Another?')

  await addSesameRule()

  expect(screen.getAllByText(/Contains sesame/)).toHaveLength(1)
})

test('a mere mention gets a quiet note and no warning', async () => {
  await addSesameRule()
  mockAiReplies(stores, { text: 'Check the label for sesame.' })

  await sendMessage('Which buns?')

  expect(await screen.findByText('Mentions sesame')).toBeOnTheScreen()
  expect(screen.queryByRole('alert')).toBeNull()
})

test('finished sentences show while the reply streams', async () => {
  mockAiReplies(stores, new Promise(() => {}))
  await sendMessage('Leeks?')

  act(() => emitStreamEvent(stores, 'text', { text: 'Braise them. Then' }))

  expect(await screen.findByText('Braise them.')).toBeOnTheScreen()
})

test('the card of a recommended saved recipe opens it', async () => {
  const recipe = await act(() => saveRecipe(stores))
  mockAiReplies(stores, { savedRecipeIds: [recipe.id] })
  await sendMessage('Breakfast?')

  await pressButton(/From your library/)

  expect(await screen.findByRole('button', { name: 'More servings' })).toBeOnTheScreen()
})

test('a report carries the reason and the reply, and nothing else', async () => {
  mockAiReplies(stores, { text: 'Braise them.' })
  const sendRequest = jest.spyOn(stores.apiClient, 'sendRequest').mockResolvedValue('')
  await sendMessage('Leeks?')

  await pressButton('Report this reply')
  fireEvent.press(await screen.findByRole('radio', { name: 'It’s unsafe' }))
  await pressButton('Send report')

  expect(sendRequest.mock.lastCall[0].data).toEqual({ reason: 'unsafe', replyText: 'Braise them.' })
})

test('a recent dinner offers three ideas, and one that breaks a rule cannot be used', async () => {
  await addSesameRule()
  const dinner = { recipeId: 'recipe-1', title: 'Roast chicken', date: stores.clockStore.today }
  act(() => runInAction(() => void (stores.cookLogStore.loadedDinners = [dinner])))
  const requests = mockAiReplies(stores, { ideas: IDEAS })

  await pressButton(/Cooked today/)

  const ideaButtons = await screen.findAllByHintText('Writes the recipe')
  expect(ideaButtons).toHaveLength(3)
  expect(ideaButtons[0]).toBeEnabled()
  expect(ideaButtons[2]).toBeDisabled()
  expect(requests[0].input).toContain('leftovers from Roast chicken')
})

test('a remark about an allergy becomes a rule only after the confirmation', async () => {
  mockAiReplies(stores, {})
  await sendMessage('Maya is allergic to sesame')

  await pressButton('Make a rule')
  expect(stores.ruleStore.rules).toEqual([])
  await pressButton('Add rule')

  expect(stores.ruleStore.rules).toMatchObject([{ kind: 'allergy', subject: 'sesame', member: 'Maya' }])
  expect(screen.queryByRole('button', { name: 'Make a rule' })).toBeNull()
})

describe('a past chat', () => {
  beforeEach(async () => {
    mockAiReplies(stores, { text: 'Braise them.' })
    await sendMessage('Leeks?')
    await pressButton('New chat')
    await pressButton('Past chats')
  })

  test('can be read after Premium lapses', async () => {
    await act(() => signIn(stores))

    await pressButton(/^Leeks\?/)

    expect(await screen.findByText('Braise them.')).toBeOnTheScreen()
  })

  test('is deleted after a confirmation', async () => {
    await pressButton('Delete chat: Leeks?')
    await pressButton('Delete')

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen()
  })
})
