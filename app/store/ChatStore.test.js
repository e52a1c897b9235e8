import { setImmediate } from 'node:timers/promises'

import { mockAiReplies } from '../../test/aiReplies'
import { createRecipeText } from '../../test/recipes'
import { countRows } from '../../test/sqliteConnection'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe } from '../../test/testStores'
import { setDeletedAt } from '../database/recipeRepository'

let stores
let chatStore

beforeEach(async () => {
  stores = await createTestStores()
  chatStore = stores.chatStore
  await enableAssistant(stores)
  mockAiReplies(stores, { recipe: createRecipeText() })
})

function sendMessage(text, chat = chatStore.askChat) {
  return chat.sendMessage({ text, isTyped: true })
}

async function listFirstTexts() {
  await chatStore.loadSummaries()
  return chatStore.summaries.map(summary => summary.firstText)
}

async function relaunchOnLaterDay() {
  await stores.database.runStatement("UPDATE chats SET updatedAt = '2001-01-01T12:00:00.000Z'")
  return (await relaunchStores(stores)).chatStore.askChat
}

describe('the Ask tab at launch', () => {
  beforeEach(async () => {
    await chatStore.askChat.updateState({ register: 'diner' })
    await sendMessage('Pancakes')
  })

  test("resumes today's chat", async () => {
    const { askChat } = (await relaunchStores(stores)).chatStore

    expect(askChat.messages).toEqual(chatStore.askChat.messages)
  })

  test('starts a new chat in the same style on a later day', async () => {
    expect(await relaunchOnLaterDay()).toMatchObject({ messages: [], register: 'diner' })
  })

  test('resumes an older chat that has unsent text', async () => {
    await chatStore.askChat.updateState({ inputText: 'With blueb' })

    expect(await relaunchOnLaterDay()).toMatchObject({ id: chatStore.askChat.id, inputText: 'With blueb' })
  })
})

test('lists the chats that have a message or unsent text, last used first', async () => {
  await sendMessage('Pancakes')
  chatStore.startAskChat()
  await chatStore.askChat.updateState({ inputText: 'Waff' })
  chatStore.startAskChat()
  await chatStore.askChat.updateState({ register: 'diner', inputText: ' \n' })

  expect(await listFirstTexts()).toEqual(['Waff', 'Pancakes'])
})

test('reopens an earlier chat', async () => {
  await sendMessage('Pancakes')
  const { id, messages } = chatStore.askChat
  chatStore.startAskChat()

  await chatStore.openAskChat(id)

  expect(chatStore.askChat.messages).toEqual(messages)
})

test('a reply that arrives after its chat is deleted does not restore the chat', async () => {
  let resolveReply
  mockAiReplies(stores, new Promise(resolve => (resolveReply = resolve)))
  const sending = sendMessage('Pancakes')
  await setImmediate()

  await chatStore.deleteChat(chatStore.askChat.id)
  resolveReply({})
  await sending

  expect(await countRows(stores.database, 'chatMessages')).toBe(0)
  expect(chatStore.askChat.isEmpty).toBe(true)
})

describe('the recipe in a reply', () => {
  const getReply = () => chatStore.askChat.messages[1]
  const getDraftId = () => chatStore.askChat.getRecipeDraftId(getReply())

  beforeEach(async () => {
    await chatStore.askChat.updateState({ register: 'diner', effort: 'project' })
    await sendMessage('Pancakes')
  })

  test('becomes one draft, in the style that it was asked for', async () => {
    await chatStore.askChat.updateState({ register: 'bistro', effort: null })

    expect(await getDraftId()).toBe(await getDraftId())
    expect(stores.draftStore.storedDrafts).toMatchObject([{ form: { register: 'diner', effort: 'project' } }])
  })

  test('is blocked by a rule that was added later', async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'milk' }])

    await expect(stores.draftStore.saveDraft(await getDraftId())).rejects.toThrow('breaks one of your rules')
  })

  test('links to the saved recipe until that is deleted', async () => {
    const recipeId = await stores.draftStore.saveDraft(await getDraftId())
    await setImmediate()
    expect(getReply().savedRecipeId).toBe(recipeId)

    await setDeletedAt(stores.database, [recipeId], new Date().toISOString())
    await setImmediate()
    expect(getReply().savedRecipeId).toBeNull()
  })
})

describe("a recipe's chat", () => {
  let recipe
  let chat

  beforeEach(async () => {
    recipe = await saveRecipe(stores, { register: 'diner', effort: 'quick' })
    chat = await chatStore.openRecipeChat(recipe)
  })

  test("starts in the recipe's style, and keeps another that the cook chooses", async () => {
    await chat.updateState({ effort: 'project' })

    const reopenedChat = await (await relaunchStores(stores)).chatStore.openRecipeChat(recipe)

    expect(reopenedChat.style).toEqual({ register: 'diner', effort: 'project' })
  })

  test('takes the style of a new current variant', async () => {
    const draftId = stores.draftStore.startEditing(recipe)
    await stores.draftStore.updateForm(draftId, { register: 'bistro' })
    await stores.draftStore.saveDraft(draftId)

    expect((await chatStore.openRecipeChat(chat.recipe)).register).toBe('bistro')
  })

  test('is hidden while the recipe is deleted, and purged with it', async () => {
    mockAiReplies(stores, { agreedChanges: ['Add lemon zest'] })
    await sendMessage('Add lemon', chat)
    expect(await listFirstTexts()).toEqual(['Add lemon'])

    await setDeletedAt(stores.database, [recipe.id], new Date().toISOString())
    expect(await listFirstTexts()).toEqual([])

    await stores.deletionStore.purgeDeletedRecipes()
    expect(await countRows(stores.database, 'chatChanges')).toBe(0)
  })
})
