import { mockAiReplies } from '../../test/aiReplies'
import { createRecipeText } from '../../test/recipes'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe } from '../../test/testStores'
import { ApiError } from '../api/ApiError'
import { buildAvoidList } from '../domain/features/assistant/avoidLists'
import { reviewDraft } from '../domain/features/drafts/reviewDraft'

const DINER = { register: 'diner', effort: 'quick' }
const [FOREIGN_CONVENTION] = buildAvoidList('diner')
const CLEAN_REPLY = { recipe: createRecipeText() }
const PEANUT_LINES = { ingredients: ['1 cup peanuts'], steps: ['Chop the peanuts.'] }
const PEANUT_REPLY = { recipe: createRecipeText(PEANUT_LINES) }
const FOREIGN_REPLY = { recipe: createRecipeText({ steps: [`Serve with ${FOREIGN_CONVENTION}.`] }) }
const CHAT = { task: 'chat', input: 'Pancakes', style: DINER }

let stores
let assistantStore

beforeEach(async () => {
  stores = await createTestStores()
  assistantStore = stores.assistantStore
  await enableAssistant(stores)
  await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'peanut', member: 'Maya' }])
})

function reviewDraftById(draftId) {
  return reviewDraft(stores.draftStore.getDraft(draftId), stores.ruleStore.rulesInForce)
}

describe('requestReply', () => {
  test('sends nothing without consent', async () => {
    await stores.settingsStore.setAiConsent(false)
    const requests = mockAiReplies(stores, CLEAN_REPLY)

    await expect(assistantStore.requestReply(CHAT)).rejects.toThrow('The assistant is off')
    expect(requests).toEqual([])
  })

  test('sends the rules in force, the style and its avoid-list in one request', async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'diet', subject: 'vegan', endsOn: '2001-01-01' }])
    const requests = mockAiReplies(stores, CLEAN_REPLY)

    await assistantStore.requestReply(CHAT)

    expect(requests).toMatchObject([
      { style: DINER, avoidList: buildAvoidList('diner'), rules: [{ subject: 'peanut', member: 'Maya' }] },
    ])
  })

  test.each([
    ['peanut', PEANUT_REPLY],
    [FOREIGN_CONVENTION, FOREIGN_REPLY],
  ])('retries a reply with %s once, naming it', async (name, rejectedReply) => {
    const requests = mockAiReplies(stores, rejectedReply, CLEAN_REPLY)

    expect(await assistantStore.requestReply(CHAT)).toMatchObject(CLEAN_REPLY)
    expect(requests.map(request => request.violations)).toEqual([[], [expect.stringContaining(name)]])
    expect(requests[1].rules).toEqual(requests[0].rules)
  })

  test('fails after a second foreign convention', async () => {
    const requests = mockAiReplies(stores, FOREIGN_REPLY)

    await expect(assistantStore.requestReply(CHAT)).rejects.toThrow("didn't keep to the Diner style")
    expect(requests).toHaveLength(2)
  })

  test('fails after a second safety claim', async () => {
    const requests = mockAiReplies(stores, { text: 'This is safe for Maya.' })

    await expect(assistantStore.requestReply(CHAT)).rejects.toThrow('promised that a dish is safe')
    expect(requests[1].violations).toEqual([expect.stringContaining('This is safe for Maya.')])
  })

  test('sends the date, the locale and the kitchen as stored', async () => {
    const { kitchenStore } = stores
    await Promise.all([
      kitchenStore.setUsualServings(2),
      kitchenStore.toggleEquipment('Wok'),
      kitchenStore.toggleEquipment('Blender'),
    ])
    stores = await relaunchStores(stores)
    const requests = mockAiReplies(stores, CLEAN_REPLY)

    await stores.assistantStore.requestReply(CHAT)

    expect(requests[0].context).toMatchObject({
      date: stores.clockStore.today,
      locale: 'en-US',
      usualServings: 2,
      equipment: ['Blender', 'Wok'],
    })
  })

  test('does not retry a failed request', async () => {
    const requests = mockAiReplies(stores, new ApiError('timeout'))

    await expect(assistantStore.requestReply(CHAT)).rejects.toMatchObject({ code: 'timeout' })
    expect(requests).toHaveLength(1)
  })

  test('is shaped by every rule, and by only the tastes that the model used', async () => {
    await stores.tasteStore.applySignals([
      { kind: 'like', subject: 'garlic', weight: 0.6 },
      { kind: 'dislike', subject: 'dill', weight: 0.4 },
    ])
    mockAiReplies(stores, { usedPreferenceIds: [stores.tasteStore.tastes[0].id] })

    const { shapedBy } = await assistantStore.requestReply(CHAT)

    expect(shapedBy.map(preference => preference.subject)).toEqual(['peanut', 'garlic'])
  })
})

describe('requestDraft', () => {
  test('stores a draft with the chosen register and effort', async () => {
    mockAiReplies(stores, { recipe: createRecipeText({ register: 'bistro', effort: 'project' }) })

    const draftId = await assistantStore.requestDraft(CHAT)

    expect((await relaunchStores(stores)).draftStore.getDraft(draftId).form).toMatchObject(DINER)
  })

  test('fails without a draft when the reply has no recipe', async () => {
    mockAiReplies(stores, { text: 'Sweet or savory?' })

    await expect(assistantStore.requestDraft(CHAT)).rejects.toThrow("didn't write a recipe")
    expect(stores.draftStore.storedDrafts).toEqual([])
  })

  test('a recipe that breaks a rule twice cannot be saved', async () => {
    mockAiReplies(stores, PEANUT_REPLY)

    const draftId = await assistantStore.requestDraft(CHAT)

    await expect(stores.draftStore.saveDraft(draftId)).rejects.toThrow('breaks one of your rules')
  })

  test.each(['elevate', 'rebuild'])('%s cannot keep a rule-breaking line of the parent', async task => {
    const recipe = await saveRecipe(stores, PEANUT_LINES)
    mockAiReplies(stores, PEANUT_REPLY)

    const draftId = await assistantStore.requestDraft({ task, recipe })

    await expect(stores.draftStore.saveDraft(draftId)).rejects.toThrow('breaks one of your rules')
  })

  test.each([
    ['only a copied part', false, CLEAN_REPLY],
    ['the regenerated part too', true, PEANUT_REPLY],
  ])('with a rule-breaking line in %s, isBlockedByRule is %s', async (_, isBlockedByRule, reply) => {
    const parts = ['Sauce', 'Topping'].map(name => ({ name, leadTimeMinutes: 0, ...PEANUT_LINES }))
    const recipe = await saveRecipe(stores, { parts })
    mockAiReplies(stores, reply)

    const draftId = await assistantStore.requestDraft({ task: 'regenerate_part', recipe, context: { partIndex: 1 } })

    expect(reviewDraftById(draftId).isBlockedByRule).toBe(isBlockedByRule)
  })

  test.each(['rebuild', 'elevate', 'regenerate_part'])(
    '%s saves label checks and safety notes with the variant',
    async task => {
      const advice = { labelChecks: ['Check the flour’s label for peanuts.'], safetyNotes: ['Don’t taste raw batter.'] }
      const recipe = await saveRecipe(stores)
      mockAiReplies(stores, { ...advice, recipe: createRecipeText({ steps: ['Beat the flour and milk.'] }) })

      await stores.draftStore.saveDraft(await assistantStore.requestDraft({ task, recipe, context: { partIndex: 0 } }))

      expect(stores.recipeStore.recipesById.get(recipe.id).variant).toMatchObject(advice)
    },
  )

  test("an elevated variant keeps its parent's source, style and details", async () => {
    const parentFields = {
      ...DINER,
      sourceUrl: 'https://example.com/pancakes',
      sourceName: 'Gran',
      description: 'Thin ones.',
      authorNotes: 'They freeze.',
      prepMinutes: 5,
      yieldText: '12 pancakes',
    }
    const recipe = await saveRecipe(stores, parentFields)
    const elevation = {
      techniqueSummary: 'Rest the batter for 30 minutes.',
      substitutionLadder: [{ ingredient: 'milk', options: ['oat milk'] }],
    }
    mockAiReplies(stores, { recipe: createRecipeText(elevation), variantLabel: 'Elevated' })

    await stores.draftStore.saveDraft(await assistantStore.requestDraft({ task: 'elevate', recipe }))

    expect(stores.recipeStore.recipesById.get(recipe.id).variant).toMatchObject({
      label: 'Elevated',
      parentVariantId: recipe.variant.id,
      recipeText: { ...parentFields, ...elevation },
    })
  })

  test("a variant inherits its parent's tastes, but not a rule that was removed", async () => {
    await stores.tasteStore.applySignals([{ kind: 'like', subject: 'garlic', weight: 0.6 }])
    mockAiReplies(stores, { ...CLEAN_REPLY, usedPreferenceIds: [stores.tasteStore.tastes[0].id] }, CLEAN_REPLY)
    const recipeId = await stores.draftStore.saveDraft(await assistantStore.requestDraft(CHAT))
    await stores.ruleStore.removeRule(stores.ruleStore.rules[0].id)

    const recipe = await stores.recipeStore.loadRecipe(recipeId)
    const draftId = await assistantStore.requestDraft({ task: 'elevate', recipe })

    expect(stores.draftStore.getDraft(draftId).shapedBy).toMatchObject([{ subject: 'garlic' }])
  })

  test('regenerating a part leaves the other parts as they were', async () => {
    const createPart = (name, food) => ({
      name,
      leadTimeMinutes: 60,
      ingredients: [food],
      steps: [`Chill the ${food}.`],
    })
    const parts = [createPart('Dough', 'flour'), createPart('Sauce', 'tomatoes'), createPart('Topping', 'basil')]
    const recipe = await saveRecipe(stores, { parts })
    const newPart = createPart('Sauce', 'cream')
    mockAiReplies(stores, { recipe: createRecipeText({ parts: [newPart] }) })

    const draftId = await assistantStore.requestDraft({ task: 'regenerate_part', recipe, context: { partIndex: 1 } })

    expect(reviewDraftById(draftId).recipeText.parts).toEqual([parts[0], newPart, parts[2]])
  })
})

describe('requestFix', () => {
  const INGREDIENTS = ['1 cup flour', '2 eggs']
  const FIELDS = { ...DINER, title: 'Crêpes', servings: 2, sourceUrl: 'https://example.com/crepes' }
  let draftId
  let finding

  beforeEach(async () => {
    const recipeText = createRecipeText({ ...FIELDS, ingredients: INGREDIENTS, steps: ['Sift the flour.'] })
    draftId = await stores.draftStore.addDraft({ origin: 'editor', recipeText })
    finding = reviewDraftById(draftId).findings[0]
  })

  test("sends a guest's rule that the draft was requested with", async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame', member: 'Priya', role: 'guest' }])
    const { recipeText } = reviewDraftById(draftId)
    const id = await stores.draftStore.addDraft({ origin: 'assistant', recipeText, shapedBy: stores.ruleStore.rules })
    const steps = ['Sift the flour.', 'Beat in the eggs.']
    const requests = mockAiReplies(stores, { recipe: createRecipeText({ ingredients: INGREDIENTS, steps }) })

    await assistantStore.requestFix({ draftId: id, finding })

    expect(requests[0].rules.map(rule => rule.subject).sort()).toEqual(['peanut', 'sesame'])
  })

  test('changes the lines, and no field that the cook set', async () => {
    const steps = ['Sift the flour.', 'Beat in the eggs.']
    mockAiReplies(stores, { recipe: createRecipeText({ ingredients: INGREDIENTS, steps }) })

    const fix = await assistantStore.requestFix({ draftId, finding })
    expect(reviewDraftById(draftId).findings).toEqual([finding])
    await stores.draftStore.updateDraft(draftId, fix.draftChanges)

    expect(fix.recipeChanges).toMatchObject([{ type: 'added', after: 'Beat in the eggs.' }])
    expect(reviewDraftById(draftId)).toMatchObject({ findings: [], recipeText: { ...FIELDS, parts: [{ steps }] } })
  })

  test.each([
    ['empties the recipe', { ingredients: [], steps: [] }, "wasn't a complete recipe"],
    ['still breaks a rule', { steps: ['Beat the flour and eggs.', 'Top with peanuts.'] }, 'Peanut allergy (Maya)'],
    ['leaves the finding', { steps: ['Sift the flour twice.'] }, "couldn't fix this one"],
  ])('refuses a fix that %s', async (_, lines, expectedMessage) => {
    const draft = stores.draftStore.getDraft(draftId)
    mockAiReplies(stores, { recipe: createRecipeText({ ingredients: INGREDIENTS, ...lines }) })

    await expect(assistantStore.requestFix({ draftId, finding })).rejects.toThrow(expectedMessage)
    expect(stores.draftStore.getDraft(draftId)).toBe(draft)
  })
})
