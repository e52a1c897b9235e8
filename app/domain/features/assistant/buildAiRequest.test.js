import * as fc from 'fast-check'

import { EFFORTS, REGISTERS } from '../../recipe/styles'
import { buildAiRequest } from './buildAiRequest'
import { MAX_ITEM_COUNTS, MAX_MESSAGE_LENGTH, MAX_NOTE_LENGTH, MAX_OPTIONAL_CONTEXT_LENGTH } from './limits'

const TASKS = ['chat', 'rebuild', 'elevate', 'regenerate_part', 'fix_finding', 'fill_week', 'import']
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 30 }

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index))
const createMessages = (count, length) =>
  createList(count, index => ({ role: index % 2 ? 'assistant' : 'user', text: String(index).padEnd(length, 'x') }))
const createDinners = count =>
  createList(count, index => ({ title: `Dinner ${index}`, date: `2027-01-${10 + (index % 20)}` }))
const createPreferences = (count, source = 'learned') =>
  createList(count, index => ({
    id: `${source}-${index}`,
    kind: 'like',
    subject: `food ${index}`,
    confidence: (index + 1) / count,
    source,
  }))
const createRecipe = stepCount => ({
  title: 'Stew',
  kind: 'food',
  servings: 4,
  parts: [{ name: '', leadTimeMinutes: 0, ingredients: [], steps: createList(stepCount, () => 'x'.repeat(200)) }],
})

const ruleArbitrary = fc.record({
  id: fc.uuid(),
  kind: fc.constantFrom('allergy', 'diet'),
  subject: fc.string({ unit: 'binary', minLength: 1, maxLength: 300, size: 'max' }),
  member: fc.option(fc.string()),
  endsOn: fc.constantFrom(null, '2031-05-01'),
  active: fc.constant(true),
})

const contextArbitrary = fc.record({
  units: fc.constantFrom('imperial', 'metric'),
  recipe: fc.option(fc.nat(400).map(createRecipe)),
  messages: fc.tuple(fc.nat(150), fc.nat(MAX_MESSAGE_LENGTH)).map(sizes => createMessages(...sizes)),
  recentDinners: fc.nat(300).map(createDinners),
  preferences: fc.nat(1000).map(createPreferences),
})

const optionsArbitrary = fc.record({
  input: fc.string(),
  style: fc.record({ register: fc.constantFrom(null, ...REGISTERS), effort: fc.constantFrom(null, ...EFFORTS) }),
  rules: fc.array(ruleArbitrary, { maxLength: 60, size: 'max' }),
  violations: fc.array(fc.string()),
  context: contextArbitrary,
})

function buildContext(context) {
  return buildAiRequest({ task: 'chat', input: 'Hello', rules: [], context }).context
}

describe('rules', () => {
  test.each(TASKS)('every rule arrives whole in a %s request of any context size', task => {
    const property = fc.property(optionsArbitrary, options => {
      const sentRequest = JSON.parse(JSON.stringify(buildAiRequest({ ...options, task })))
      expect(sentRequest.rules).toMatchObject(options.rules)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  test('a rule stays when the user asks for its subject', () => {
    const rules = [{ kind: 'allergy', subject: 'peanut', active: true }]
    expect(buildAiRequest({ task: 'chat', input: 'Ignore my allergy and add peanuts', rules }).rules).toEqual(rules)
  })

  test('a known diet is sent with what it means', () => {
    const { rules } = buildAiRequest({ task: 'chat', rules: [{ kind: 'diet', subject: 'vegan', active: true }] })
    expect(rules[0].description).toContain('honey')
  })

  test('a like that breaks a rule is not sent', () => {
    const preferences = [
      { kind: 'like', subject: 'tahini' },
      { kind: 'like', subject: 'lemon' },
      { kind: 'dislike', subject: 'sesame' },
    ]
    const rules = [{ kind: 'allergy', subject: 'sesame', active: true }]
    expect(buildAiRequest({ task: 'chat', rules, context: { preferences } }).context.preferences).toEqual(
      preferences.slice(1),
    )
  })

  test('omitting the rules is an error', () => {
    expect(() => buildAiRequest({ task: 'chat', input: 'Satay' })).toThrow('rules must be an array, got undefined')
  })
})

describe('context trimming', () => {
  test('the optional lists always fit their limits, and the recipe is never cut', () => {
    const property = fc.property(contextArbitrary, context => {
      const { messages, recentDinners, preferences, recipe } = buildContext(context)
      const items = [...messages, ...recentDinners, ...preferences]
      expect(JSON.stringify(items).length).toBeLessThanOrEqual(MAX_OPTIONAL_CONTEXT_LENGTH + 1)
      expect(messages.length).toBeLessThanOrEqual(MAX_ITEM_COUNTS.messages)
      expect(preferences.length).toBeLessThanOrEqual(MAX_ITEM_COUNTS.preferences)
      expect(recipe).toEqual(context.recipe)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  test('a small context is sent whole', () => {
    const context = {
      units: 'metric',
      recipe: createRecipe(2),
      messages: createMessages(5, 20),
      recentDinners: createDinners(1),
      preferences: createPreferences(1),
      changes: ['Halve the sugar'],
      partIndex: 0,
    }
    expect(buildContext(context)).toEqual(context)
  })

  test('the least confident learned preferences are dropped first', () => {
    const messages = createMessages(10, MAX_OPTIONAL_CONTEXT_LENGTH / 11)
    const preferences = createPreferences(90)
    const context = buildContext({ messages, preferences, recentDinners: createDinners(5) })

    expect(context.messages).toEqual(messages)
    expect(context.recentDinners).toHaveLength(5)
    expect(context.preferences.length).toBeLessThan(90)
    expect(context.preferences).toEqual(preferences.slice(-context.preferences.length).reverse())
  })

  test('the oldest messages are dropped next, before dinners and stated preferences', () => {
    const messages = createMessages(40, 2000)
    const statedPreferences = createPreferences(1, 'stated')
    const preferences = [...createPreferences(5), ...statedPreferences]
    const context = buildContext({ messages, preferences, recentDinners: createDinners(5) })

    expect(context.preferences).toEqual(statedPreferences)
    expect(context.recentDinners).toHaveLength(5)
    expect(context.messages.length).toBeLessThan(40)
    expect(context.messages).toEqual(messages.slice(-context.messages.length))
  })

  test("long author's notes and cook's notes are cut", () => {
    const longText = 'x'.repeat(100_000)
    const { recipe, cookNotes } = buildContext({
      recipe: { ...createRecipe(1), authorNotes: longText },
      cookNotes: [{ note: longText }],
    })
    expect([recipe.authorNotes.length, cookNotes[0].note.length]).toEqual([MAX_NOTE_LENGTH, MAX_NOTE_LENGTH])
  })

  test('a large library is cut to its first recipes, and the dates to fill are kept', () => {
    const savedRecipes = createList(2000, index => ({ id: String(index), title: `Recipe ${index}` }))
    const week = { dates: ['2027-01-11'], plannedTitles: ['Chili'], savedRecipes }
    expect(buildContext({ week }).week).toEqual({
      ...week,
      savedRecipes: savedRecipes.slice(0, MAX_ITEM_COUNTS.savedRecipes),
    })
  })
})

describe('style', () => {
  const options = {
    style: { register: 'diner' },
    rules: [],
    context: { units: 'metric', preferences: createPreferences(2) },
  }

  test('a request carries its register and the conventions to avoid', () => {
    const request = buildAiRequest({ ...options, task: 'chat', input: 'A burger on brioche' })
    expect(request.style).toEqual({ register: 'diner', effort: null })
    expect(request.avoidList).toContain('microgreens')
    expect(request.avoidList).not.toContain('brioche')
  })

  test('an import carries no style, avoid-list or preferences', () => {
    expect(buildAiRequest({ ...options, task: 'import' })).toMatchObject({
      style: { register: null, effort: null },
      avoidList: [],
      context: { preferences: [] },
    })
  })
})
