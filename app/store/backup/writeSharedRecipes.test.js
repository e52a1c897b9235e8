import { createBase64Photo, createPhoto, importFile, listStoredRecipes, openFile } from '../../../test/archives'
import { packBackup, unpackBackup } from '../../../test/backups'
import { createRecipeText } from '../../../test/recipes'
import { countRows } from '../../../test/sqliteConnection'
import { createTestStores, saveRecipe } from '../../../test/testStores'
import { appendVariant, insertRecipes } from '../../database/recipeRepository'
import { createChildVariant, createFirstVariant } from '../../domain/features/library/variant'
import { MAX_NOTES_LENGTH } from '../../domain/recipe/limits'

const PHOTO_IDS = ['bowl', 'plate']
const SAFETY_NOTE = 'Boil dried chickpeas hard for 10 minutes.'

let sender, receiver

/** Every personal value holds "Maya" or "private". */
async function savePersonalRecipe({ database, ruleStore, services }) {
  await ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'private', member: 'Maya' }])
  const createdAt = '2026-03-01T10:00:00.000Z'
  const tagEdits = { added: ['private tag'], removed: [] }
  const variant = createFirstVariant({
    id: 'first',
    recipeId: 'hummus',
    createdAt,
    recipeText: createRecipeText({ title: 'A private attempt' }),
  })
  const fields = { notes: 'A private note', originalText: 'A private message', rating: 5, isFavorite: true }
  await insertRecipes(database, [{ variant, tagEdits, photoIds: PHOTO_IDS, ...fields }])
  const currentVariant = createChildVariant(variant, {
    id: 'second',
    createdAt,
    label: 'For Maya',
    changeSummary: 'A private change',
    shapedBy: [{ id: 'rule', kind: 'allergy', subject: 'private', member: 'Maya' }],
    labelChecks: ['Check the label for a private allergen.'],
    safetyNotes: [SAFETY_NOTE, 'Cool Maya’s portion first.'],
    recipeText: createRecipeText({ title: 'Hummus', description: 'Silky.', ingredients: ['3 tbsp tahini'] }),
  })
  await appendVariant(database, currentVariant, tagEdits)
  for (const photoId of PHOTO_IDS) await services.photoFiles.writePhoto(photoId, createPhoto(photoId))
}

async function shareRecipes(options) {
  await sender.backupStore.shareRecipes({ recipeIds: ['hummus'], name: 'Hummus', ...options })
  return sender.services.documents.sharedFiles.pop()
}

beforeEach(async () => {
  sender = await createTestStores()
  receiver = await createTestStores()
  await savePersonalRecipe(sender)
})

test('the receiver gets the current variant with its photos and safety notes', async () => {
  await importFile(receiver, await shareRecipes())

  expect(await listStoredRecipes(receiver)).toMatchObject([
    {
      title: 'Hummus',
      description: 'Silky.',
      ingredients: ['3 tbsp tahini'],
      variant: { safetyNotes: [SAFETY_NOTE] },
      photos: PHOTO_IDS.map(createPhoto),
    },
  ])
})

test('the file holds nothing personal', async () => {
  const { name, bytes } = await shareRecipes()

  expect(name).toBe('Hummus.saltbox')
  expect(bytes.toString()).toContain('3 tbsp tahini')
  expect(bytes.toString()).not.toMatch(/maya|private|"rating":5|"isFavorite":true|2026-03-01/i)
})

test('photos are encoded again, which removes their location', async () => {
  const encodedPhoto = createPhoto('encoded')
  jest
    .spyOn(sender.services.photoFiles, 'createDataUri')
    .mockResolvedValue(`data:image/jpeg;base64,${Buffer.from(encodedPhoto).toString('base64')}`)

  await importFile(receiver, await shareRecipes())

  expect(await listStoredRecipes(receiver)).toMatchObject([{ photos: [encodedPhoto] }])
})

test("opening the file checks it against the receiver's rules and adds nothing", async () => {
  await receiver.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame' }])

  const { contents } = await openFile(receiver, { ...(await shareRecipes()), name: 'attachment' })

  expect(contents.type).toBe('sharedRecipes')
  expect(contents.archiveImport.items).toMatchObject([
    { violations: expect.arrayContaining([expect.objectContaining({ severity: 'contains', foodName: 'tahini' })]) },
  ])
  expect(await countRows(receiver.database, 'recipes')).toBe(0)
})

test.each([
  [true, ['Mezze']],
  [false, []],
])('with isCollection %p, the recipes arrive in the collections %j', async (isCollection, collectionNames) => {
  const recipeIds = ['hummus', (await saveRecipe(sender)).id]

  await importFile(receiver, await shareRecipes({ recipeIds, name: 'Mezze', isCollection }))

  expect(await listStoredRecipes(receiver)).toMatchObject([{ collectionNames }, { collectionNames }])
})

test('opening the same file again adds nothing', async () => {
  const file = await shareRecipes()
  await importFile(receiver, file)

  expect(await importFile(receiver, file)).toMatchObject({ addedCount: 0, duplicateCount: 1, completedRecipes: [] })
})

test('sharing only deleted recipes fails without leaving a file', async () => {
  await expect(shareRecipes({ recipeIds: ['deleted'] })).rejects.toThrow('no recipes to share')
  expect(sender.services.documents).toMatchObject({ sharedFiles: [], openDocumentCount: 0 })
})

test('a recipe that comes back to its sender does not repeat its photos', async () => {
  const { photoFiles } = sender.services
  jest
    .spyOn(photoFiles, 'createDataUri')
    .mockImplementation(async uri => `data:image/jpeg;base64,${createBase64Photo(uri)}`)
  const { lastRecipeId } = await importFile(receiver, await shareRecipes())
  await receiver.backupStore.shareRecipes({ recipeIds: [lastRecipeId], name: 'Hummus' })
  await importFile(sender, receiver.services.documents.sharedFiles.pop())

  expect(await listStoredRecipes(sender)).toMatchObject([{ photoIds: PHOTO_IDS }])
})

test.each([
  ['Cool Theo’s portion first.', { kind: 'allergy', subject: 'kiwi', member: 'Theo Park' }],
  ['Use a board that has not touched peanuts.', { kind: 'allergy', subject: 'peanut' }],
  ['Wash the whisk, given the allergy at home.', { kind: 'allergy', subject: 'kiwi' }],
  ['As you are pregnant, cook the eggs through.', { kind: 'diet', subject: 'pregnancy' }],
])('the safety note "%s" is left out, since it reveals a rule', async (note, rule) => {
  await sender.ruleStore.saveConfirmedRules([rule])
  const draftFields = { origin: 'assistant', recipeText: createRecipeText(), safetyNotes: [note, SAFETY_NOTE] }
  const recipeId = await sender.draftStore.saveDraft(sender.draftStore.startDraft(draftFields))
  await importFile(receiver, await shareRecipes({ recipeIds: [recipeId] }))

  expect(await listStoredRecipes(receiver)).toMatchObject([{ variant: { safetyNotes: [SAFETY_NOTE] } }])
})

test('a file with a recipe over the limits of the editor is refused before its preview', async () => {
  const contents = unpackBackup(await shareRecipes())
  contents['data/recipes-1.json'][0].variants[0].recipeText.authorNotes = 'x'.repeat(MAX_NOTES_LENGTH + 1)

  await expect(openFile(receiver, packBackup(contents))).rejects.toThrow('damaged')
})
