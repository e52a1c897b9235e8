import { mockAiReplies } from '../../test/aiReplies'
import {
  corruptFile,
  createArchive,
  createPaprikaRecipe,
  importFile,
  PHOTO_BASE64,
  PHOTO_BYTES,
} from '../../test/archives'
import { createBackup, omitBackupTime, openBackup, packBackup, restoreBackup, unpackBackup } from '../../test/backups'
import { createVersion1Contents } from '../../test/backupVersion1'
import { createRecipeText } from '../../test/recipes'
import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, enableAssistant, relaunchStores, saveRecipe } from '../../test/testStores'
import { updateRecipe } from '../database/recipeRepository'
import { SECTION_NAMES } from '../domain/features/backup/backupFormat'
import { runWithPhotoRollback } from './backup/photoRollback'

const MANIFEST = 'saltbox-backup.json'
const RECIPES = 'data/recipes-1.json'
const BACKUP = packBackup(createVersion1Contents())

let stores
beforeEach(async () => (stores = await createTestStores()))

function editBackup(editContents) {
  const contents = createVersion1Contents()
  editContents(contents)
  return packBackup(contents)
}

async function getContents(sourceStores) {
  return omitBackupTime(unpackBackup(await createBackup(sourceStores)))
}

describe('a backup restored into an empty app', () => {
  test('gives back every record of a version 1 file', async () => {
    await restoreBackup(stores, BACKUP)

    const { manifest, ...version1Files } = omitBackupTime(createVersion1Contents())
    delete version1Files['data/planEntries-1.json']
    delete version1Files['data/shoppingLines-1.json']
    expect(await getContents(stores)).toMatchObject({
      ...version1Files,
      'data/meals-1.json': [
        { id: 'plan-1', date: '2026-03-05', kind: 'dinner' },
        { id: 'plan-2', date: '2026-03-06', kind: 'dinner' },
      ],
      'data/dishes-1.json': [
        { mealId: 'plan-1', recipeId: 'flatbread', servings: 6 },
        { mealId: 'plan-2', title: 'Lentil soup' },
      ],
      'data/shoppingSources-1.json': [{ recipeId: 'flatbread', servings: 6, isActive: true }],
      'data/purchases-1.json': [
        { sourceId: 'flatbread', text: '3 cups flour', factor: 1.5, status: 'checked' },
        { sourceId: 'flatbread', text: '2 leeks', factor: 1.5, status: 'cleared' },
      ],
      'data/typedItems-1.json': [{ text: 'Foil', isChecked: false }],
      manifest: { version: 2, photoIds: ['flatbread'] },
    })
  })

  test('leaves off the shopping list what version 1.0 had cleared', async () => {
    await restoreBackup(stores, BACKUP)

    expect(stores.shoppingStore.list.itemsToBuy).toMatchObject([{ name: 'Foil' }])
    expect(stores.shoppingStore.list.hiddenItems).toMatchObject([{ name: 'Leeks' }])
  })

  test.each(['recipes', 'variants', 'parts', 'ingredients', 'steps', 'auditFindings'])(
    'has the same %s rows, derived columns included',
    async tableName => {
      await saveRecipe(stores, { ingredients: ['2 eggs', '3 tbsp tahini'], steps: ['Bake at 350°F for 10 minutes.'] })
      const emptyStores = await createTestStores()

      await restoreBackup(emptyStores, await createBackup(stores))

      const selectRows = ({ database }) => database.getAll(`SELECT * FROM ${tableName}`)
      expect(await selectRows(stores)).not.toEqual([])
      expect(await selectRows(emptyStores)).toEqual(await selectRows(stores))
    },
  )

  test('has what every feature wrote through its own store', async () => {
    const { chatStore, clockStore, cookingStore, mealStore, ruleStore, shoppingStore } = stores
    await enableAssistant(stores)
    await ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'sesame', member: 'Maya' }])
    const recipe = await saveRecipe(stores)
    await importFile(stores, createPaprikaRecipe({ name: 'Waffles', categories: ['Brunch'], photo_data: PHOTO_BASE64 }))
    mockAiReplies(stores, { suggestedChanges: ['Add lemon zest'] }, { recipe: createRecipeText({ servings: 2.5 }) })
    const recipeChat = await chatStore.openRecipeChat(recipe)
    await recipeChat.sendMessage({ text: 'We love lemon', isTyped: true })
    await chatStore.askChat.sendMessage({ text: 'Pancakes', isTyped: true })
    await cookingStore.openSession(recipe)
    await cookingStore.finishSession(recipe.id)
    await stores.menuStore.saveEstimate({ key: `${recipe.variant.id}.0`, dish: { recipeId: recipe.id } }, 25)
    await mealStore.addDish({ date: clockStore.today, kind: 'dinner' }, { recipeId: recipe.id })
    await mealStore.updateMeal({ date: clockStore.today, kind: 'lunch' }, { serveTime: '12:30', note: 'Out' })
    await shoppingStore.addRecipe(recipe.id, 6)
    await shoppingStore.checkItem(shoppingStore.list.items[0])
    await shoppingStore.editItem(shoppingStore.list.items[0], { stock: 'staple' })
    await shoppingStore.saveAisles(shoppingStore.list.orderedAisles)
    await shoppingStore.addTypedText('Foil')
    await stores.kitchenStore.toggleEquipment('Wok')
    const emptyStores = await createTestStores()

    const addedCounts = await restoreBackup(emptyStores, await createBackup(stores))

    expect(SECTION_NAMES.filter(sectionName => addedCounts[sectionName] === 0)).toEqual([])
    expect(await getContents(emptyStores)).toEqual(await getContents(stores))
  })

  test('has every recipe of a library that takes several pages', async () => {
    const files = Array.from({ length: 101 }, (_, index) => createPaprikaRecipe({ name: `Dish ${index}` }))
    await importFile(stores, createArchive(files))

    expect(await restoreBackup(await createTestStores(), await createBackup(stores))).toMatchObject({ recipes: 101 })
  })

  test('shows in the stores without a relaunch', async () => {
    await stores.recipeStore.loadRecipe('gimlet')

    await restoreBackup(stores, BACKUP)

    expect(stores.ruleStore.rules).toHaveLength(2)
    expect(stores.recipeStore.recipesById.get('gimlet')).toMatchObject({ id: 'gimlet' })
  })

  test('may have been unzipped into a directory and zipped again', async () => {
    const files = Object.entries(createVersion1Contents()).map(([path, content]) => [`Backup/${path}`, content])

    expect(await restoreBackup(stores, packBackup(Object.fromEntries(files)))).toMatchObject({ recipes: 2, photos: 1 })
  })
})

describe('making a backup', () => {
  beforeEach(() => restoreBackup(stores, BACKUP))

  test('leaves out the session, the entitlement and consent', async () => {
    const signedOutContents = await getContents(stores)

    await enableAssistant(stores)

    expect(await getContents(stores)).toEqual(signedOutContents)
  })

  test('leaves out a recipe that was just deleted, with everything that refers to it', async () => {
    await updateRecipe(stores.database, 'flatbread', { deletedAt: new Date().toISOString() })

    const addedCounts = await restoreBackup(await createTestStores(), await createBackup(stores))

    expect(addedCounts).toMatchObject({ recipes: 1, photos: 0, chatChanges: 0, dishes: 1, typedItems: 1 })
  })

  test('counts a photo whose file is gone', async () => {
    const { photoId } = await stores.recipeStore.loadRecipe('flatbread')
    await stores.services.photoFiles.deletePhoto(photoId)

    expect(await stores.backupStore.shareBackup()).toEqual({ missingPhotoCount: 1 })
  })

  test('shares no partial file after a failure', async () => {
    jest.spyOn(stores.services.photoFiles, 'readPhoto').mockRejectedValue(new Error('I/O error'))

    await expect(stores.backupStore.shareBackup()).rejects.toThrow('I/O error')
    expect(stores.services.documents).toMatchObject({ sharedFiles: [], openDocumentCount: 0 })
  })

  test('shares nothing if cancelled', async () => {
    const result = stores.backupStore.shareBackup()
    stores.backupStore.runner.cancelTask()

    expect(await result).toBeNull()
    expect(stores.services.documents).toMatchObject({ sharedFiles: [], openDocumentCount: 0 })
  })
})

test('after the app is killed during a restore, the next launch deletes only the uncommitted photos', async () => {
  await restoreBackup(stores, BACKUP)
  const { photoFiles } = stores.services
  const committedPhotoIds = await photoFiles.listPhotoIds()
  await new Promise(resolve => {
    runWithPhotoRollback(stores, addPhoto => new Promise(() => addPhoto(PHOTO_BYTES).then(resolve)))
  })

  await relaunchStores(stores)

  expect(await photoFiles.listPhotoIds()).toEqual(committedPhotoIds)
})

describe('a restore that cannot finish changes nothing', () => {
  let writePhoto
  beforeEach(() => (writePhoto = jest.spyOn(stores.services.photoFiles, 'writePhoto')))

  async function expectEmptyApp() {
    expect(Object.keys(unpackBackup(await createBackup(stores)))).toEqual([MANIFEST])
    expect(await stores.services.photoFiles.listPhotoIds()).toEqual([])
  }

  test.each([
    ['a newer version', editBackup(files => (files[MANIFEST] = { format: 'saltbox-backup', version: 3 })), /newer/],
    ['a truncated file', { ...BACKUP, bytes: BACKUP.bytes.slice(0, -30) }, /damaged or incomplete/],
    ['a changed bit in a record', corruptFile(BACKUP, 'Foil'), /damaged or incomplete/],
    ['a changed bit in a photo', corruptFile(BACKUP, PHOTO_BYTES), /damaged or incomplete/],
    ['a missing page', editBackup(files => delete files['data/cookLog-1.json']), /cookLog-1.json is missing/],
    ['a missing photo', editBackup(files => delete files['photos/flatbread.jpg']), /flatbread.jpg is missing/],
    ['a reference to no recipe', editBackup(files => files[RECIPES].shift()), /one of its recipes is missing/],
    ['a repeated id', editBackup(files => files[RECIPES].push(files[RECIPES][0])), /recipes appears twice/],
    ['no current variant', editBackup(files => files[RECIPES][0].variants.pop()), /invalid currentVariantId/],
    [
      'a value out of range',
      editBackup(files => (files[RECIPES][1].variants[0].recipeText.servings = 0)),
      /recipes-1.json has an invalid servings/,
    ],
    [
      'a source link that is no web address',
      editBackup(files => (files[RECIPES][1].variants[0].recipeText.sourceUrl = 'tel:911')),
      /invalid sourceUrl/,
    ],
    ['a learned rule', editBackup(files => (files['data/rules-1.json'][0].source = 'learned')), /invalid source/],
    ['a rule among the tastes', editBackup(files => (files['data/tastes-1.json'][0].kind = 'diet')), /invalid kind/],
    ['a photo in place of a backup', { name: 'a.png', bytes: PHOTO_BYTES }, /found no recipes/],
    ['a backup inside a ZIP', createArchive([BACKUP]), /another ZIP, “Saltbox backup.zip”/],
    [
      'a photo id that is a path',
      editBackup(files => files[MANIFEST].photoRecipeIds.push('../a')),
      /invalid photoRecipeIds/,
    ],
  ])('%s is refused with its reason', async (_, file, expectedMessage) => {
    await expect(openBackup(stores, file)).rejects.toThrow(expectedMessage)

    expect(stores.services.documents.openDocumentCount).toBe(0)
    await expectEmptyApp()
  })

  test.each(['steps', 'preferences', 'typedItems'])('when the disk fills at %s, and a retry works', async table => {
    const endFailure = await failInserts(stores.database, table)
    const restore = await openBackup(stores, BACKUP)

    await expect(restore.restoreBackup(restore.incomingRules)).rejects.toThrow(/out of storage/)
    await expectEmptyApp()

    await endFailure()
    await restore.restoreBackup([])
    expect(restore.result.addedCounts).toMatchObject({ recipes: 2, photos: 1 })
  })

  test('when a photo cannot be written', async () => {
    writePhoto.mockRejectedValue(new Error('I/O error'))

    await expect(restoreBackup(stores, BACKUP)).rejects.toThrow('I/O error')
    await expectEmptyApp()
  })

  test('when the cook cancels', async () => {
    const restore = await openBackup(stores, BACKUP)
    const completion = restore.restoreBackup([])
    restore.runner.cancelTask()
    await completion

    expect(restore.result).toBeNull()
    expect(writePhoto).toHaveBeenCalled()
    await expectEmptyApp()
  })

  test('when its rules would exceed the limit', async () => {
    for (let index = 0; index < 99; index++) {
      await stores.ruleStore.saveConfirmedRules([{ kind: 'allergy', subject: 'kiwi', member: `Guest ${index}` }])
    }

    await expect(restoreBackup(stores, BACKUP)).rejects.toThrow(/up to 100 rules/)
    expect(await countRows(stores.database, 'recipes')).toBe(0)
  })
})
