import { gzipSync, strToU8 } from 'fflate'
import { when } from 'mobx'

import {
  corruptFile,
  createArchive,
  createMelaRecipe,
  createPaprikaRecipe,
  importFile,
  PHOTO_BASE64,
  PHOTO_BYTES,
} from '../../test/archives'
import { failInserts } from '../../test/sqliteConnection'
import { createTestStores, saveRecipe } from '../../test/testStores'

let stores
beforeEach(async () => (stores = await createTestStores()))

async function listRecipes() {
  const rows = await stores.database.getAll('SELECT id FROM recipes ORDER BY rowid')
  return Promise.all(rows.map(row => stores.recipeStore.loadRecipe(row.id)))
}

async function listTitles() {
  return (await listRecipes()).map(recipe => recipe.variant.recipeText.title)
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
])('imports %s and closes the file', async (_, file) => {
  expect(await importFile(stores, file)).toMatchObject({ status: 'finished', addedCount: 1, failures: [] })
  expect(await listTitles()).toEqual(['Pancakes'])
  expect(stores.services.documents.openDocumentCount).toBe(0)
})

test('saves the notes, tags and photo, and refreshes the Library', async () => {
  await importFile(stores, createPaprikaRecipe({ notes: 'Rest it.', categories: ['Sunday'], photo_data: PHOTO_BASE64 }))

  const [recipe] = await listRecipes()
  expect(recipe).toMatchObject({ notes: 'Rest it.', tags: expect.arrayContaining(['sunday']) })
  expect(await stores.services.photoFiles.readPhoto(recipe.photoId)).toEqual(PHOTO_BYTES)
})

test('a cancelled picker starts no import', async () => {
  expect(await importFile(stores, null)).toBeNull()
})

test.each([
  ['a text file', { name: 'notes.txt', bytes: strToU8('Hello') }, /no Paprika or Mela recipes/],
  ['an empty file', { name: 'a.paprikarecipes', bytes: new Uint8Array() }, /no Paprika or Mela recipes/],
  ['a ZIP of other files', createArchive([{ name: 'a.html', bytes: strToU8('<p>') }]), /no Paprika or Mela recipes/],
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
    createPaprikaRecipe({ name: 'Bookmark', ingredients: '', directions: '' }),
    createPaprikaRecipe(),
  ]

  const { failures } = await importFile(stores, corruptFile(createArchive(files, { level: 0 }), '7 eggs'))

  expect(failures).toEqual([
    { title: 'Flipped bit', reason: 'The file is damaged or incomplete.' },
    { title: 'Cut off', reason: 'The file is damaged or incomplete.' },
    { title: 'Huge', reason: expect.stringContaining('over 100 times its size') },
    { title: 'Bookmark', reason: 'It has no ingredients or steps.' },
  ])
  expect(await listTitles()).toEqual(['Pancakes'])
})

test.each([
  ['servings', { servings: '' }, /set to 4/],
  ['readable photo', { photo_data: '!!!' }, /photo is unreadable/],
])('a recipe without %s is added with a warning', async (_, fields, expectedReason) => {
  const { warnings } = await importFile(stores, createPaprikaRecipe(fields))

  const [recipe] = await listRecipes()
  expect(warnings).toEqual([{ title: 'Pancakes', reason: expect.stringMatching(expectedReason), recipeId: recipe.id }])
})

describe('duplicates', () => {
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

describe('a recipe that breaks a rule', () => {
  async function importUntilConfirmation() {
    await stores.ruleStore.saveConfirmedRule({ kind: 'allergy', subject: 'sesame' })
    const hummus = createPaprikaRecipe({ name: 'Hummus', ingredients: '3 tbsp tahini' })
    const completion = importFile(stores, createArchive([hummus, createPaprikaRecipe()]))
    await when(() => stores.archiveStore.currentImport?.status === 'confirming')
    return { archiveImport: stores.archiveStore.currentImport, completion }
  }

  test('is saved only after the cook confirms', async () => {
    const { archiveImport, completion } = await importUntilConfirmation()
    expect(await listTitles()).toEqual(['Pancakes'])

    archiveImport.answerRuleBreakers(true)
    await completion

    expect(await listTitles()).toEqual(['Pancakes', 'Hummus'])
  })

  test('is listed as not imported if the cook declines', async () => {
    const { archiveImport, completion } = await importUntilConfirmation()

    archiveImport.answerRuleBreakers(false)
    await completion

    expect(archiveImport.failures).toEqual([{ title: 'Hummus', reason: expect.stringContaining('contains sesame') }])
  })

  test('is left out if the screen closes', async () => {
    const { completion } = await importUntilConfirmation()

    stores.archiveStore.closeImport()
    await completion

    expect(await listTitles()).toEqual(['Pancakes'])
  })
})

test('cancelling keeps the saved recipes, and the same file then adds the rest', async () => {
  when(
    () => stores.archiveStore.currentImport?.addedCount > 0,
    () => stores.archiveStore.currentImport.task.cancel(),
  )

  const archive = createNumberedArchive(57)
  expect(await importFile(stores, archive)).toMatchObject({ status: 'stopped', error: null, addedCount: 50 })
  expect(await importFile(stores, archive)).toMatchObject({ status: 'finished', addedCount: 7, duplicateCount: 50 })
})

test('a full disk stops the import, says why, and leaves no photo file of the unsaved batch', async () => {
  await failInserts(stores.database, 'steps')

  const archiveImport = await importFile(stores, createPaprikaRecipe({ photo_data: PHOTO_BASE64 }))

  expect(archiveImport).toMatchObject({ status: 'stopped', addedCount: 0 })
  expect(archiveImport.error.message).toMatch(/out of storage/)
  expect(await listTitles()).toEqual([])
  expect(stores.services.photoFiles.listPhotoIds()).toEqual([])
})
