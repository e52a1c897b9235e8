import { createRecipeText } from '../../test/recipes'
import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { findVariant } from '../database/variantRepository'
import { reviewDraft } from '../domain/features/drafts/reviewDraft'
import { removeTag } from '../domain/features/library/tagEdits'

const BEEF_CHILI = { title: 'Chili', ingredients: ['1 lb ground beef'], steps: ['Brown the beef for 10 minutes.'] }

let stores
let draftStore

beforeEach(async () => {
  stores = await createTestStores()
  draftStore = stores.draftStore
})

function addDraft(fields) {
  return draftStore.addDraft({ origin: 'editor', recipeText: createRecipeText(fields) })
}

async function editRecipe(recipe, formChanges, draftChanges = {}) {
  const draftId = draftStore.startEditing(recipe)
  await draftStore.updateForm(draftId, formChanges)
  await draftStore.updateDraft(draftId, draftChanges)
  return stores.recipeStore.loadRecipe(await draftStore.saveDraft(draftId))
}

async function listDraftsAfterRelaunch() {
  const relaunchedStores = await relaunchStores(stores)
  return relaunchedStores.draftStore.storedDrafts
}

describe('storing a draft', () => {
  test('an untouched draft is not stored', async () => {
    draftStore.startDraft({ origin: 'editor' })

    expect(await listDraftsAfterRelaunch()).toEqual([])
  })

  test('the first keystroke survives a killed app', async () => {
    await draftStore.updateForm(draftStore.startDraft({ origin: 'editor' }), { title: 'P' })

    expect(await listDraftsAfterRelaunch()).toMatchObject([{ form: { title: 'P' } }])
  })

  test('a keystroke after a discard does not store the draft again', async () => {
    const draftId = await addDraft()

    await Promise.all([draftStore.discardDraft(draftId), draftStore.updateForm(draftId, { title: 'Late' })])

    expect(await listDraftsAfterRelaunch()).toEqual([])
  })

  test('checking a recipe resumes its unfinished check', async () => {
    const recipe = await saveRecipe(stores)
    const draftId = draftStore.startChecking(recipe)
    await draftStore.setFindingDismissed(draftId, 'unused_ingredient:egg', true)

    expect(draftStore.startChecking(recipe)).toBe(draftId)
  })

  test('editing a recipe resumes its unfinished edit', async () => {
    const recipe = await saveRecipe(stores)
    const draftId = draftStore.startEditing(recipe)
    await draftStore.updateForm(draftId, { title: 'Crêpes' })

    expect(draftStore.startEditing(recipe)).toBe(draftId)
  })
})

describe('saving a new recipe', () => {
  test('every field reads back as written', async () => {
    const recipeText = {
      title: 'Gimlet',
      kind: 'drink',
      servings: 1,
      register: 'bistro',
      effort: 'project',
      sourceUrl: 'https://example.com/gimlet',
      sourceName: "Grandma's card, 1962",
      description: 'Sharp and cold.',
      authorNotes: 'Keeps a week.\n\nUse ripe limes.',
      prepMinutes: 10,
      cookMinutes: 5,
      totalMinutes: 1455,
      yieldText: '1 glass',
      drinkSpec: { method: 'shake', glass: 'Coupe', dilutionPct: 22 },
      techniqueSummary: 'A cold-made cordial.',
      substitutionLadder: [{ ingredient: 'gin', options: ['vodka'] }],
      parts: [
        { name: 'Cordial', leadTimeMinutes: 1440, ingredients: ['# Fruit', '4 limes'], steps: ['Steep the limes.'] },
        { name: 'Drink', leadTimeMinutes: 0, ingredients: ['2 oz gin'], steps: [] },
      ],
    }

    const recipe = await saveRecipe(stores, recipeText)

    expect(recipe.variant.recipeText).toEqual(recipeText)
  })

  test('the imported text stays with the recipe', async () => {
    const source = { text: 'Pancakes\nflour, milk', imageUrl: null, isExtractedByModel: false }
    const draftId = await draftStore.addDraft({ origin: 'import', recipeText: createRecipeText(), source })

    const recipe = await stores.recipeStore.loadRecipe(await draftStore.saveDraft(draftId))

    expect(recipe.originalText).toBe(source.text)
  })

  test('label checks and safety notes are saved with the variant', async () => {
    const advice = { labelChecks: ['Check the flour for soy.'], safetyNotes: ['Cook the batter through.'] }
    const draftId = await draftStore.addDraft({ origin: 'assistant', recipeText: createRecipeText(), ...advice })

    const recipe = await stores.recipeStore.loadRecipe(await draftStore.saveDraft(draftId))

    expect(recipe.variant).toMatchObject(advice)
  })

  test('the draft is removed', async () => {
    await draftStore.saveDraft(await addDraft())

    expect(await listDraftsAfterRelaunch()).toEqual([])
  })

  test('a double tap saves one variant', async () => {
    const draftId = await addDraft()

    await Promise.allSettled([draftStore.saveDraft(draftId), draftStore.saveDraft(draftId)])

    expect(await countRows(stores.database, 'variants')).toBe(1)
  })

  test('a write that fails midway saves nothing and keeps the draft', async () => {
    const draftId = await addDraft()
    await failInserts(stores.database, 'steps')

    await expect(draftStore.saveDraft(draftId)).rejects.toThrow('out of storage')

    expect(await countRows(stores.database, 'recipes')).toBe(0)
    expect(await listDraftsAfterRelaunch()).toHaveLength(1)
  })

  test('a failed save can be repeated', async () => {
    const draftId = await addDraft()
    const endFailure = await failInserts(stores.database, 'steps')
    await expect(draftStore.saveDraft(draftId)).rejects.toThrow()
    await endFailure()

    await draftStore.saveDraft(draftId)

    expect(await countRows(stores.database, 'recipes')).toBe(1)
  })

  test("the assistant's draft cannot be saved while it breaks a rule", async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'milk' }])
    const draftId = await draftStore.addDraft({ origin: 'assistant', recipeText: createRecipeText() })

    await expect(draftStore.saveDraft(draftId)).rejects.toThrow('breaks one of your rules')

    expect(await countRows(stores.database, 'recipes')).toBe(0)
  })

  test("the assistant's draft for a guest cannot be saved while it breaks that guest's rule", async () => {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'milk', member: 'Sam', role: 'guest' }])
    const shapedBy = [...stores.ruleStore.rules]
    const draftId = await draftStore.addDraft({ origin: 'assistant', recipeText: createRecipeText(), shapedBy })

    expect(stores.ruleStore.rulesInForce).toEqual([])
    await expect(draftStore.saveDraft(draftId)).rejects.toThrow('breaks one of your rules')
  })

  test('an effort level is suggested where none is chosen', async () => {
    const recipe = await saveRecipe(stores, BEEF_CHILI)

    expect(recipe.variant.recipeText.effort).toBe('quick')
  })
})

describe('saving an edit', () => {
  test('the parent variant stays as it was', async () => {
    const recipe = await saveRecipe(stores)

    const editedRecipe = await editRecipe(recipe, { title: 'Crêpes' })

    expect(editedRecipe.variant).toMatchObject({ parentVariantId: recipe.variant.id, recipeText: { title: 'Crêpes' } })
    expect(await findVariant(stores.database, recipe.variant.id)).toEqual(recipe.variant)
  })

  test('the new variant has a summary of its changes', async () => {
    const editedRecipe = await editRecipe(await saveRecipe(stores), { servings: '6' })

    expect(editedRecipe.variant.changeSummary).toBe('Servings 4 → 6')
  })

  test('a label alone renames the current variant', async () => {
    const editedRecipe = await editRecipe(await saveRecipe(stores), {}, { label: 'Mum’s way' })

    expect(editedRecipe.variant.label).toBe('Mum’s way')
    expect(editedRecipe.variantSummaries).toMatchObject([{ label: 'Mum’s way' }])
  })

  test("the assistant's label on an unchanged recipe renames nothing", async () => {
    const recipe = await saveRecipe(stores)

    await draftStore.saveDraft(await draftStore.addDraft({ origin: 'assistant', recipe, label: 'Lemony' }))

    expect((await stores.recipeStore.loadRecipe(recipe.id)).variantSummaries).toMatchObject([{ label: 'Original' }])
  })

  test('a change of tags alone creates no variant', async () => {
    const editedRecipe = await editRecipe(await saveRecipe(stores), {}, { tagInput: 'Brunch, #kids' })

    expect(editedRecipe.tags).toEqual(expect.arrayContaining(['brunch', 'kids']))
    expect(editedRecipe.variantSummaries).toHaveLength(1)
  })

  test('a removed suggested tag stays removed in later variants', async () => {
    const recipe = await saveRecipe(stores, BEEF_CHILI)
    const correctedRecipe = await editRecipe(recipe, {}, { tagEdits: removeTag(recipe.tagEdits, 'beef') })

    const editedRecipe = await editRecipe(correctedRecipe, { title: 'Beef chili' })

    expect(recipe.tags).toContain('beef')
    expect(editedRecipe.tags).not.toContain('beef')
  })

  test('a cleared effort level is not suggested again', async () => {
    const editedRecipe = await editRecipe(await saveRecipe(stores, BEEF_CHILI), { effort: null })

    expect(editedRecipe.variant.recipeText.effort).toBeNull()
  })

  test('new base servings replace the remembered servings', async () => {
    const recipe = await saveRecipe(stores)
    await stores.recipeStore.selectServings(recipe.id, 8)

    const editedRecipe = await editRecipe(recipe, { servings: '24' })

    expect(editedRecipe.selectedServings).toBeNull()
  })

  test('a dismissed finding stays dismissed in later variants', async () => {
    const draftId = await addDraft({ steps: ['Sift the flour.'] })
    const [finding] = reviewDraft(draftStore.getDraft(draftId), []).findings
    await draftStore.setFindingDismissed(draftId, finding.key, true)
    const recipe = await stores.recipeStore.loadRecipe(await draftStore.saveDraft(draftId))
    const editedRecipe = await editRecipe(recipe, { title: 'Crêpes' })

    const nextDraft = draftStore.getDraft(draftStore.startEditing(editedRecipe))

    expect(reviewDraft(nextDraft, []).findings).toMatchObject([{ key: finding.key, state: 'dismissed' }])
  })
})

describe('saving a draft after another draft of the same recipe', () => {
  let olderDraftId

  beforeEach(async () => {
    const recipe = await saveRecipe(stores)
    olderDraftId = await draftStore.addDraft({ origin: 'check', recipe })
    await editRecipe(recipe, { title: 'Crêpes' }, { tagInput: 'party' })
  })

  async function saveOlderDraft() {
    return stores.recipeStore.loadRecipe(await draftStore.saveDraft(olderDraftId))
  }

  test('keeps the tags that both added', async () => {
    await draftStore.updateDraft(olderDraftId, { tagInput: 'kids' })

    const recipe = await saveOlderDraft()

    expect(recipe.tagEdits.added).toEqual(['party', 'kids'])
  })

  test('keeps the newer variant current if it changed no text', async () => {
    const recipe = await saveOlderDraft()

    expect(recipe.variant.recipeText.title).toBe('Crêpes')
  })
})
