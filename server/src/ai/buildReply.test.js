import { describe, expect, test } from 'vitest'
import { createAiRequest, createModelOutput, RECIPE } from '../../test/support/aiFixtures.js'
import { CHAT_TASKS } from './ai.schemas.js'
import { buildExtractedRecipe, buildReply } from './buildReply.js'

const INVALID_REPLY_ERROR = expect.objectContaining({ code: 'model_invalid_reply' })

const createIdeas = count => Array(count).fill({ title: 'Hash', description: 'Crisp.', mainFoods: ['potatoes'] })

function buildTaskReply(task, { request, output }) {
  return buildReply(createAiRequest({ task, ...request }), createModelOutput({ task, ...output }))
}

test.each([0, 3])('accepts %i ideas', count => {
  expect(buildTaskReply('chat', { output: { ideas: createIdeas(count) } }).ideas).toHaveLength(count)
})

test('drops a fourth idea', () => {
  expect(buildTaskReply('chat', { output: { ideas: createIdeas(4) } }).ideas).toHaveLength(3)
})

test('lists a change as a string, and its foods in changeDetails', () => {
  const foods = { removes: ['butter'], adds: ['olive oil'] }

  const reply = buildTaskReply('chat', { output: { agreedChanges: [{ instruction: 'Use oil', ...foods }] } })

  expect(reply).toMatchObject({ agreedChanges: ['Use oil'], changeDetails: [{ text: 'Use oil', ...foods }] })
})

test('recommends only saved recipes that were sent, in the order of the output', () => {
  const request = { context: { savedRecipes: [{ id: 's1' }, { id: 's2' }] } }

  const reply = buildTaskReply('chat', { request, output: { savedRecipeIds: ['s2', 's9', 's1'] } })

  expect(reply.savedRecipeIds).toEqual(['s2', 's1'])
})

test.each(CHAT_TASKS)('%s returns label checks and safety notes', task => {
  const notes = { labelChecks: ['Check the stock for celery.'], safetyNotes: ['The egg stays raw.'] }

  expect(buildTaskReply(task, { output: notes })).toMatchObject(notes)
})

test.each([
  ['2 ideas', { ideas: createIdeas(2) }],
  ['0 servings', { recipe: { ...RECIPE, servings: 0 } }],
  ['101 servings', { recipe: { ...RECIPE, servings: 101 } }],
  ['a negative lead time', { recipe: { ...RECIPE, parts: [{ ...RECIPE.parts[0], leadTimeMinutes: -1 }] } }],
])('rejects %s', (_, output) => {
  expect(() => buildTaskReply('chat', { output })).toThrow(INVALID_REPLY_ERROR)
})

test('lists each used preference once, and none that was not sent', () => {
  const request = { context: { preferences: [{ id: 'p1' }, { id: 'p2' }] } }

  const reply = buildTaskReply('chat', { request, output: { usedPreferenceIds: ['p2', 'p9', 'p2'] } })

  expect(reply.usedPreferenceIds).toEqual(['p2'])
})

test('keeps an extracted recipe whose yield is past the servings limit', () => {
  const recipe = { ...RECIPE, servings: 120, yieldText: 'Makes 120' }

  expect(buildExtractedRecipe({ recipe })).toEqual({ ...recipe, servings: null })
})

describe('recipe', () => {
  const sourceUrl = 'https://recipes.test/flatbread'

  test('takes the chosen register, whichever the model names', () => {
    const reply = buildTaskReply('chat', { request: { style: { register: 'diner' } } })

    expect(reply.recipe.register).toBe('diner')
  })

  test.each([
    ['rebuild', sourceUrl],
    ['elevate', sourceUrl],
    ['fix_finding', sourceUrl],
    ['chat', null],
  ])("has the parent's source only if it is a revision: %s", (task, expectedUrl) => {
    const reply = buildTaskReply(task, { request: { context: { recipe: { ...RECIPE, sourceUrl } } } })

    expect(reply.recipe.sourceUrl).toBe(expectedUrl)
  })

  test('has only the new part after regenerate_part', () => {
    const part = { ...RECIPE.parts[1], steps: ['Roast the garlic.'] }

    expect(buildTaskReply('regenerate_part', { output: { part } }).recipe).toEqual({ ...RECIPE, parts: [part] })
  })
})

describe('plan suggestions', () => {
  const [savedDinner, newDinner] = createModelOutput({ task: 'fill_week' }).planSuggestions
  const buildSuggestions = planSuggestions =>
    buildTaskReply('fill_week', { output: { planSuggestions } }).planSuggestions

  test.each([
    ['puts the dates in order', [newDinner, savedDinner]],
    ['drops a date that was not requested', [savedDinner, newDinner, { ...newDinner, date: '2027-03-03' }]],
    ['keeps the first dinner of a repeated date', [savedDinner, newDinner, { ...newDinner, title: 'Soup' }]],
    ["restores a saved recipe's title", [{ ...savedDinner, title: 'Lentil stew' }, newDinner]],
    ['unlinks an unknown recipe id', [savedDinner, { ...newDinner, recipeId: 'constructor' }]],
  ])('%s', (_, planSuggestions) => {
    expect(buildSuggestions(planSuggestions)).toEqual([savedDinner, newDinner])
  })

  test('rejects a plan that leaves a date empty', () => {
    expect(() => buildSuggestions([savedDinner])).toThrow(INVALID_REPLY_ERROR)
  })
})
