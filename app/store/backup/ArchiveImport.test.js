import { gzipSync, strToU8 } from 'fflate'
import { when } from 'mobx'

import {
  corruptFile,
  createArchive,
  createMelaRecipe,
  createPaprikaRecipe,
  createBase64Photo,
  createPhoto,
  createZipFile,
  importFile,
  listStoredRecipes,
  openFile,
  PHOTO_BASE64,
  PHOTO_BYTES,
} from '../../../test/archives'
import { failInserts } from '../../../test/sqliteConnection'
import { createTestStores, saveRecipe } from '../../../test/testStores'

let stores
beforeEach(async () => (stores = await createTestStores()))

const listRecipes = () => listStoredRecipes(stores)

async function listTitles() {
  return (await listRecipes()).map(recipe => recipe.title)
}

function createNumberedArchive(recipeCount) {
  return createArchive(
    Array.from({ length: recipeCount }, (_, index) => createPaprikaRecipe({ name: `Dish ${index}` })),
  )
}

test.each([
  ['a Paprika export', createArchive([createPaprikaRecipe()])],
  ['a Mela export', createArchive([createMelaRecipe()], { level: 0 })],
  ['a single Paprika recipe', createPaprikaRecipe()],
  ['a single Mela recipe', createMelaRecipe()],
  ['a recipe file that gained an extension', { ...createMelaRecipe(), name: 'PANCAKES.MELARECIPE.json' }],
  ['a recipe file that lost its extension', { ...createPaprikaRecipe(), name: '1000004217' }],
])('imports %s and closes the file', async (_, file) => {
  expect(await importFile(stores, file)).toMatchObject({ status: 'finished', addedCount: 1, failures: [] })
  expect(await listTitles()).toEqual(['Pancakes'])
  expect(stores.services.documents.openDocumentCount).toBe(0)
})

test('saves the notes, collection and cover photo', async () => {
  await importFile(stores, createPaprikaRecipe({ notes: 'Rest it.', categories: ['Sunday'], photo_data: PHOTO_BASE64 }))

  const [recipe] = await listRecipes()
  expect(recipe).toMatchObject({ notes: 'Rest it.', collectionNames: ['Sunday'] })
  expect(await stores.services.photoFiles.readPhoto(recipe.photoId)).toEqual(PHOTO_BYTES)
})

test('a cancelled picker starts no import', async () => {
  expect((await openFile(stores, null)).contents).toBeNull()
})

test.each([
  ['a text file', { name: 'notes.txt', bytes: strToU8('Hello') }, /found no recipes/],
  ['an empty file', { name: 'a.paprikarecipes', bytes: new Uint8Array() }, /found no recipes/],
  ['a ZIP of other files', createArchive([{ name: 'a.html', bytes: strToU8('<p>') }]), /found no recipes/],
  ['a ZIP inside a ZIP', createArchive([createNumberedArchive(1)]), /another ZIP, “My Recipes.paprikarecipes”/],
  ['a backup of a Mealie server', createZipFile({ 'database.json': { recipes: [] } }), /whole Mealie server/],
  ['half a download', { name: 'a.paprikarecipes', bytes: createNumberedArchive(4).bytes.slice(0, 400) }, /incomplete/],
])('refuses %s', async (_, file, expectedMessage) => {
  await expect(importFile(stores, file)).rejects.toThrow(expectedMessage)
  expect(stores.services.documents.openDocumentCount).toBe(0)
})

test('lists each recipe that failed with its reason, and imports the others', async () => {
  const files = [
    createMelaRecipe({ title: 'Flipped bit', ingredients: '7 eggs' }),
    { name: 'Cut off.melarecipe', bytes: strToU8('{"title": "Cut') },
    { name: 'Huge.paprikarecipe', bytes: gzipSync(new Uint8Array(5_000_000)) },
    createZipFile({ 'a.txt': 'a' }, 'Older.zip'),
    createPaprikaRecipe(),
  ]

  const { failures } = await importFile(stores, corruptFile(createArchive(files, { level: 0 }), '7 eggs'))

  expect(failures).toEqual([
    { title: 'Flipped bit', reason: 'The file is damaged or incomplete.' },
    { title: 'Cut off', reason: 'The file is damaged or incomplete.' },
    { title: 'Huge', reason: expect.stringContaining('over 100 times its size') },
    { title: 'Older.zip', reason: expect.stringContaining('another ZIP') },
  ])
  expect(await listTitles()).toEqual(['Pancakes'])
})

test.each([
  ['servings', { servings: '' }, /set to 4/],
  ['readable photo', { photo_data: '!!!' }, /without 1 photo/],
])('a recipe without %s is added with a warning', async (_, fields, expectedReason) => {
  const { warnings } = await importFile(stores, createPaprikaRecipe(fields))

  const [recipe] = await listRecipes()
  expect(warnings).toEqual([{ title: 'Pancakes', reason: expect.stringMatching(expectedReason), recipeId: recipe.id }])
})

test('assumed servings are stated in the notes', async () => {
  await importFile(stores, createPaprikaRecipe({ servings: '' }))

  expect(await listRecipes()).toMatchObject([{ servings: 4, notes: 'Servings: unknown, so set to 4' }])
})

describe('a recipe without lines', () => {
  const createBareRecipe = fields => createPaprikaRecipe({ ingredients: '', directions: '', servings: '', ...fields })

  test.each([
    ['a photo', { photo_data: PHOTO_BASE64 }, { photos: [PHOTO_BYTES] }],
    ['notes', { notes: 'Eggs, flour, milk.' }, { authorNotes: 'Eggs, flour, milk.' }],
    ['a link', { source_url: 'https://example.com/a' }, { sourceUrl: 'https://example.com/a' }],
  ])('arrives with only %s', async (_, fields, expectedFields) => {
    expect(await importFile(stores, createBareRecipe(fields))).toMatchObject({ addedCount: 1, warnings: [] })
    expect(await listRecipes()).toMatchObject([{ ingredients: [], steps: [], notes: '', ...expectedFields }])
  })

  test.each([
    ['photo', label => ({ photo_data: createBase64Photo(label) })],
    ['note', label => ({ notes: label })],
    ['link', label => ({ source_url: `https://example.com/${label}` })],
  ])('is a duplicate only if its %s is the same too', async (_, createFields) => {
    const archive = createArchive(['a', 'b', 'a'].map(label => createBareRecipe(createFields(label))))

    expect(await importFile(stores, archive)).toMatchObject({ addedCount: 2, duplicateCount: 1 })
    expect(await importFile(stores, archive)).toMatchObject({ addedCount: 0, completedRecipes: [] })
  })
})

describe('duplicates', () => {
  const DETAILED_COPY = createMelaRecipe({
    notes: 'Use buttermilk.\n\nRest it.',
    link: 'https://example.com/pancakes',
    prepTime: '5min',
    favorite: true,
    wantToCook: true,
    categories: ['Brunch'],
    images: ['stack', 'pan'].map(createBase64Photo),
  })
  const PLAIN_COPY = createPaprikaRecipe({ notes: 'Rest it.', rating: 3, photo_data: createBase64Photo('pan') })

  test.each([
    ['a later file', [PLAIN_COPY, DETAILED_COPY]],
    ['the same file', [createArchive([PLAIN_COPY, DETAILED_COPY])]],
  ])('a copy in %s contributes what the saved recipe lacks', async (_, files) => {
    for (const file of files) await importFile(stores, file)

    expect(await listRecipes()).toMatchObject([
      {
        notes: 'Use buttermilk.\n\nRest it.',
        sourceUrl: 'https://example.com/pancakes',
        prepMinutes: 5,
        rating: 3,
        isFavorite: true,
        tags: expect.arrayContaining(['want to cook']),
        collectionNames: ['Brunch'],
        photos: ['pan', 'stack'].map(createPhoto),
      },
    ])
  })

  test("other notes go below the cook's own", async () => {
    await importFile(stores, PLAIN_COPY)

    const { completedRecipes } = await importFile(stores, createPaprikaRecipe({ notes: 'Freezes well.' }))

    expect(completedRecipes).toMatchObject([{ title: 'Pancakes' }])
    expect(await listRecipes()).toMatchObject([{ notes: 'Rest it.\n\nFreezes well.' }])
  })

  test('a copy contributes only once', async () => {
    await importFile(stores, createArchive([PLAIN_COPY, DETAILED_COPY]))
    const expectedRecipes = await listRecipes()

    expect(await importFile(stores, DETAILED_COPY)).toMatchObject({ duplicateCount: 1, completedRecipes: [] })
    expect(await listRecipes()).toEqual(expectedRecipes)
  })

  test('a link that the cook removed does not come back', async () => {
    const { lastRecipeId } = await importFile(stores, DETAILED_COPY)
    const draftId = stores.draftStore.startEditing(await stores.recipeStore.loadRecipe(lastRecipeId))
    await stores.draftStore.updateForm(draftId, { sourceUrl: '' })
    await stores.draftStore.saveDraft(draftId)

    await importFile(stores, DETAILED_COPY)

    expect(await listRecipes()).toMatchObject([{ sourceUrl: null }])
  })

  test('a second import adds nothing', async () => {
    await importFile(stores, createNumberedArchive(7))

    expect(await importFile(stores, createNumberedArchive(7))).toMatchObject({ addedCount: 0, duplicateCount: 7 })
  })

  test('a repeat within the file is skipped, whatever its letter case', async () => {
    const archive = createArchive([createPaprikaRecipe(), createMelaRecipe({ title: 'PANCAKES' })])

    expect(await importFile(stores, archive)).toMatchObject({ addedCount: 1, duplicateCount: 1 })
  })

  test('a recipe that was edited since is still recognized', async () => {
    const draftId = stores.draftStore.startEditing(await saveRecipe(stores))
    await stores.draftStore.updateForm(draftId, { title: 'Crêpes' })
    await stores.draftStore.saveDraft(draftId)

    expect(await importFile(stores, createPaprikaRecipe())).toMatchObject({ addedCount: 0, duplicateCount: 1 })
  })

  test('another recipe with the same title is added', async () => {
    await saveRecipe(stores)

    expect(await importFile(stores, createPaprikaRecipe({ ingredients: '2 eggs' }))).toMatchObject({ addedCount: 1 })
  })
})

describe('a recipe that violates a rule', () => {
  async function importUntilConfirmation() {
    await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])
    const hummus = createPaprikaRecipe({ name: 'Hummus', ingredients: '3 tbsp tahini' })
    const session = await openFile(stores, createArchive([hummus, createPaprikaRecipe()]))
    const { archiveImport } = session.contents
    const completion = archiveImport.importRecipes()
    await when(() => archiveImport.status === 'confirming')
    return { session, archiveImport, completion }
  }

  test('is saved only after the cook confirms', async () => {
    const { archiveImport, completion } = await importUntilConfirmation()
    expect(await listTitles()).toEqual(['Pancakes'])

    archiveImport.setViolationsAccepted(true)
    await completion

    expect(await listTitles()).toEqual(['Pancakes', 'Hummus'])
  })

  test('is listed as not imported if the cook declines', async () => {
    const { archiveImport, completion } = await importUntilConfirmation()

    archiveImport.setViolationsAccepted(false)
    await completion

    expect(archiveImport.failures).toEqual([{ title: 'Hummus', reason: expect.stringContaining('contains sesame') }])
  })

  test('is left out if the screen closes', async () => {
    const { session, completion } = await importUntilConfirmation()

    session.closeFile()
    await completion

    expect(await listTitles()).toEqual(['Pancakes'])
  })
})

test('cancelling keeps the saved recipes, and the same file then adds the rest', async () => {
  const archive = createNumberedArchive(57)
  const { archiveImport } = (await openFile(stores, archive)).contents
  when(
    () => archiveImport.addedCount > 0,
    () => archiveImport.task.cancel(),
  )

  await archiveImport.importRecipes()

  expect(archiveImport).toMatchObject({ status: 'stopped', error: null, addedCount: 50 })
  expect(await importFile(stores, archive)).toMatchObject({ status: 'finished', addedCount: 7, duplicateCount: 50 })
})

test('a full disk stops the import, says why, and leaves no photo file of the unsaved batch', async () => {
  await failInserts(stores.database, 'steps')

  const archiveImport = await importFile(stores, createPaprikaRecipe({ photo_data: PHOTO_BASE64 }))

  expect(archiveImport).toMatchObject({ status: 'stopped', addedCount: 0 })
  expect(archiveImport.error.message).toMatch(/out of storage/)
  expect(await listTitles()).toEqual([])
  expect(await stores.services.photoFiles.listPhotoIds()).toEqual([])
})
