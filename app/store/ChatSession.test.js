import { setImmediate } from 'node:timers/promises'

import { mockAiReplies } from '../../test/aiReplies'
import { createRecipeText } from '../../test/recipes'
import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe } from '../../test/testStores'
import { ApiError } from '../api/ApiError'
import { insertCookLogEntry } from '../database/cookLogRepository'

const ADD_LEMON = 'Add lemon zest'
const ADD_SESAME = 'Add sesame seeds'
const REBUILD_REPLY = { recipe: createRecipeText({ title: 'Lemon pancakes' }), variantLabel: 'With lemon' }
const FAILURES = [
  ['a timeout', new ApiError('timeout')],
  ['being offline', new ApiError('offline')],
  ...[401, 403, 429, 500, 502].map(status => [`a ${status}`, new ApiError('server_error', { status })]),
  ['a kill before the reply', new Promise(() => {})],
]

let stores
let recipe
let chat

beforeEach(async () => {
  stores = await createTestStores()
  await enableAssistant(stores)
  recipe = await saveRecipe(stores, { register: 'diner', effort: 'quick' })
  chat = await stores.chatStore.openRecipeChat(recipe)
})

const listTexts = items => items.map(item => item.text)

async function sendMessage(text, ...results) {
  const requests = mockAiReplies(stores, ...results)
  await chat.sendMessage({ text, isTyped: true })
  return requests
}

async function relaunchApp() {
  stores = await relaunchStores(stores)
  recipe = await stores.recipeStore.loadRecipe(recipe.id)
  chat = await stores.chatStore.openRecipeChat(recipe)
}

/** Lets `task` run until it fails or waits for a reply that never comes. */
async function runUntilIdle(task) {
  task.catch(() => {})
  await setImmediate()
}

describe.each(FAILURES)('after %s and a relaunch', (_, failure) => {
  beforeEach(() => sendMessage('Lemon, please', { agreedChanges: [ADD_LEMON] }))

  test('the message is kept, and a retry sends it once', async () => {
    const failedRequests = mockAiReplies(stores, failure)
    await runUntilIdle(chat.sendMessage({ text: 'And honey?', isTyped: true }))
    await relaunchApp()
    expect(chat.unansweredMessage.text).toBe('And honey?')

    const requests = await sendMessage(chat.unansweredMessage.text, { text: 'Yes.' })

    expect(requests).toEqual(failedRequests)
    expect(listTexts(chat.messages)).toEqual(['Lemon, please', 'Here you are.', 'And honey?', 'Yes.'])
    expect(listTexts(chat.pendingChanges)).toEqual([ADD_LEMON])
  })

  test('a rebuild has lost no change or typed text, and has left no draft or variant', async () => {
    await chat.updateState({ inputText: 'Half a thought' })
    const requests = mockAiReplies(stores, failure)
    await runUntilIdle(chat.rebuildRecipe())
    await relaunchApp()

    expect(requests).toHaveLength(1)
    expect(chat).toMatchObject({ inputText: 'Half a thought', changes: [{ text: ADD_LEMON, status: 'pending' }] })
    expect(stores.draftStore.storedDrafts).toEqual([])
    expect(recipe.variantSummaries).toHaveLength(1)
  })
})

describe('messages', () => {
  test('a typed message clears the composer', async () => {
    await chat.updateState({ inputText: ' Why whisk? \n' })

    await sendMessage('Why whisk?', {})

    expect(chat.inputText).toBe('')
  })

  test('a retry and a shortcut leave the composer as it is', async () => {
    await runUntilIdle(sendMessage('Why whisk?', new ApiError('offline')))
    await chat.updateState({ inputText: 'Half a thought' })

    await sendMessage('Why whisk?', {})
    await chat.sendMessage({ text: 'Check this recipe.', isTyped: false })

    expect(chat.inputText).toBe('Half a thought')
  })

  test('a message that cannot be stored stays in the composer and is not sent', async () => {
    await chat.updateState({ inputText: 'Why whisk?' })
    await failInserts(stores.database, 'chatMessages')

    await expect(sendMessage('Why whisk?', {})).rejects.toThrow('out of storage')

    expect(chat.inputText).toBe('Why whisk?')
    expect(stores.apiClient.streamRequest).not.toHaveBeenCalled()
  })

  test('editing an unanswered message keeps what was typed since', async () => {
    await runUntilIdle(sendMessage('First', new ApiError('offline')))
    await chat.updateState({ inputText: 'Second' })

    await chat.editUnansweredMessage()

    expect(chat).toMatchObject({ messages: [], inputText: 'First\nSecond' })
  })

  test("the request carries the cook's rating and notes", async () => {
    await stores.recipeStore.setRating(recipe.id, 3)
    await stores.recipeStore.saveNotes(recipe.id, 'Too thick')

    const [request] = await sendMessage('Any tips?', {})

    expect(request.context.cookNotes).toEqual([{ rating: 3, note: 'Too thick' }])
  })

  test('the request carries the reviews of the variant', async () => {
    const review = { date: '2027-01-02', rating: 2, note: 'Burnt' }
    await insertCookLogEntry(stores.database, {
      id: 'cook-1',
      recipeId: recipe.id,
      variantId: recipe.variant.id,
      ...review,
    })

    const [request] = await sendMessage('Any tips?', {})

    expect(request.context.cookNotes).toEqual([review])
  })

  test('the request carries the recipe at its base servings', async () => {
    await stores.recipeStore.selectServings(recipe.id, 12)

    const [request] = await sendMessage('Why whisk?', {})

    expect(request.context.recipe).toEqual(recipe.variant.recipeText)
  })
})

describe('agreed changes', () => {
  test('a suggestion joins the drawer only when agreed, and leaves it when removed', async () => {
    await sendMessage('Any ideas?', { suggestedChanges: [ADD_LEMON] })
    expect(chat.pendingChanges).toEqual([])

    await chat.agreeChange(chat.changes[0].id)
    expect(listTexts(chat.pendingChanges)).toEqual([ADD_LEMON])

    await chat.setChangeStatus(chat.changes[0].id, 'removed')
    expect(chat.pendingChanges).toEqual([])
  })

  test('agreeing in words accepts the earlier suggestion', async () => {
    await sendMessage('Any ideas?', { suggestedChanges: [ADD_LEMON] })
    await sendMessage('Yes', { agreedChanges: [ADD_LEMON] })

    expect(chat.changes).toMatchObject([{ text: ADD_LEMON, status: 'pending' }])
  })

  test.each(['suggestedChanges', 'agreedChanges'])('one of %s that breaks a rule twice cannot be used', async field => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])
    const requests = await sendMessage('Make it nuttier', { [field]: [ADD_SESAME] })

    await chat.agreeChange(chat.changes[0].id)

    expect(requests).toHaveLength(2)
    expect(chat.pendingChanges).toEqual([])
  })
})

describe('rebuild', () => {
  let requests

  beforeEach(async () => {
    await sendMessage('Do both', { agreedChanges: [ADD_LEMON, ADD_SESAME] })
    requests = mockAiReplies(stores, REBUILD_REPLY)
  })

  test('saving it adds one variant and empties the drawer', async () => {
    await stores.draftStore.saveDraft(await chat.rebuildRecipe())
    await setImmediate()

    expect(requests).toMatchObject([{ task: 'rebuild', context: { changes: [ADD_LEMON, ADD_SESAME] } }])
    expect(chat.recipe.variantSummaries.map(summary => summary.label)).toEqual(['Original', 'With lemon'])
    expect(chat.changes.map(change => change.status)).toEqual(['applied', 'applied'])
  })

  test('after a kill on Audit, Rebuild reopens the draft without a request', async () => {
    const draftId = await chat.rebuildRecipe()
    await relaunchApp()
    requests = mockAiReplies(stores, REBUILD_REPLY)

    expect(await chat.rebuildRecipe()).toBe(draftId)
    expect(requests).toEqual([])
  })

  test.each([
    ['a change is removed', () => chat.setChangeStatus(chat.changes[0].id, 'removed')],
    ['the style changes', () => chat.updateState({ register: 'bistro' })],
    ['the draft is discarded', draftId => stores.draftStore.discardDraft(draftId)],
  ])('is requested again after %s', async (_, changeState) => {
    const draftId = await chat.rebuildRecipe()
    await changeState(draftId)

    expect(await chat.rebuildRecipe()).not.toBe(draftId)
    expect(requests).toHaveLength(2)
  })

  test('replaces the earlier draft, which had a change that is now removed', async () => {
    await chat.rebuildRecipe()
    await chat.setChangeStatus(chat.changes[0].id, 'removed')

    await stores.draftStore.saveDraft(await chat.rebuildRecipe())

    expect(stores.draftStore.storedDrafts).toEqual([])
  })

  test('keeps the earlier draft when the request fails', async () => {
    const draftId = await chat.rebuildRecipe()
    await chat.setChangeStatus(chat.changes[0].id, 'removed')
    mockAiReplies(stores, new ApiError('offline'))

    await expect(chat.rebuildRecipe()).rejects.toThrow('offline')

    expect(stores.draftStore.isStored(draftId)).toBe(true)
  })

  test('leaves the changes pending when it gives no new variant', async () => {
    mockAiReplies(stores, { recipe: createRecipeText() })

    await stores.draftStore.saveDraft(await chat.rebuildRecipe())

    expect(chat.pendingChanges).toHaveLength(2)
  })

  test('leaves out a stored change whose listed foods a later rule forbids', async () => {
    const change = { text: 'Add a crunchy topping', removes: [], adds: ['peanuts'] }
    await sendMessage('More crunch', { agreedChanges: [change.text], changeDetails: [change] })
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'peanut' }])
    await relaunchApp()

    expect(listTexts(chat.usableChanges)).toEqual([ADD_LEMON, ADD_SESAME])
  })

  test('a failed save leaves the changes pending', async () => {
    const draftId = await chat.rebuildRecipe()
    await failInserts(stores.database, 'steps')

    await expect(stores.draftStore.saveDraft(draftId)).rejects.toThrow('out of storage')

    await relaunchApp()
    expect(chat.pendingChanges).toHaveLength(2)
    expect(await countRows(stores.database, 'variants')).toBe(1)
  })

  test('leaves out a change that a later rule forbids', async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])

    await chat.rebuildRecipe()

    expect(requests[0].context.changes).toEqual([ADD_LEMON])
  })
})

describe('taste learning', () => {
  test("learns from the cook's words and not from the assistant's", async () => {
    await sendMessage('We hate cilantro', { text: 'I love garlic.', suggestedChanges: ['Leave out the onion'] })

    expect(stores.tasteStore.tastes).toMatchObject([{ kind: 'dislike', subject: 'cilantro' }])
  })

  test('a change that is requested and then removed teaches nothing', async () => {
    await sendMessage('Leave out the onion', { agreedChanges: ['Leave out the onion'] })

    await chat.setChangeStatus(chat.changes[0].id, 'removed')

    expect(stores.tasteStore.tastes).toEqual([])
  })

  test('a requested change counts once, when it is saved', async () => {
    await sendMessage('Leave out the onion', { agreedChanges: ['Leave out the onion'] }, REBUILD_REPLY)

    await stores.draftStore.saveDraft(await chat.rebuildRecipe())
    await relaunchApp()

    expect(stores.tasteStore.tastes).toMatchObject([{ subject: 'onion', confidence: 0.2 }])
  })

  test.each([
    { text: "I'm not into shellfish tonight", isTyped: true },
    { text: "I'm allergic to shellfish", isTyped: true },
    { text: 'Write the recipe for “We love garlic bread”.', isTyped: false },
  ])('stores no taste or rule for "$text"', async message => {
    mockAiReplies(stores, {})

    await chat.sendMessage(message)

    expect(await countRows(stores.database, 'preferences')).toBe(0)
  })
})
