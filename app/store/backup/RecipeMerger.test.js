import { mockAiReplies } from '../../../test/aiReplies'
import {
  createBase64Photo,
  createMelaRecipe,
  createPhoto,
  importFile,
  listStoredRecipes,
  PHOTO_BYTES,
} from '../../../test/archives'
import { createBackup, packBackup, restoreBackup, runRestore } from '../../../test/backups'
import { createVersion1Contents } from '../../../test/backupVersion1'
import { createTestStores, enableAssistant, saveRecipe } from '../../../test/testStores'
import { listMessages } from '../../database/chatRepository'
import { updateRecipePhotos } from '../../database/photoRepository'
import { purgeRecipe, updateRecipe } from '../../database/recipeRepository'

const ARCHIVE = createMelaRecipe({ categories: ['Brunch'], images: ['stack', 'pan'].map(createBase64Photo) })
const PHOTOS = ['stack', 'pan'].map(createPhoto)
const VERSION_1_BACKUP = packBackup(createVersion1Contents())

let source, target, recipeId
beforeEach(async () => {
  source = await createTestStores()
  target = await createTestStores()
  recipeId = (await importFile(source, ARCHIVE)).lastRecipeId
})

const restoreToTarget = async () => runRestore(target, await createBackup(source))

async function renameRecipe({ draftStore, recipeStore }, id, title) {
  const draftId = draftStore.startEditing(await recipeStore.loadRecipe(id))
  await draftStore.updateForm(draftId, { title })
  await draftStore.saveDraft(draftId)
}

test('photos keep their ids and order', async () => {
  await restoreToTarget()

  const [{ photoIds }] = await listStoredRecipes(source)
  expect(await listStoredRecipes(target)).toMatchObject([{ photoIds, photos: PHOTOS }])
})

test('a photo keeps its id even if the backup lacks its file', async () => {
  const [{ photoIds }] = await listStoredRecipes(source)
  await source.services.photoFiles.deletePhoto(photoIds[0])

  await restoreToTarget()

  expect(await listStoredRecipes(target)).toMatchObject([{ photoIds, photos: [null, PHOTOS[1]] }])
})

describe('a recipe that both phones have', () => {
  beforeEach(restoreToTarget)

  test('gains the notes, rating and favorite that it lacks', async () => {
    const fields = { notes: 'Rest it.', rating: 4, isFavorite: true }
    await updateRecipe(source.database, recipeId, fields)

    const { result } = await restoreToTarget()

    expect(result).toMatchObject({
      addedCounts: { recipes: 0, notes: 1, rating: 1, isFavorite: 1 },
      recipeConflicts: [],
    })
    expect(await listStoredRecipes(target)).toMatchObject([fields])
  })

  test('gains a photo that it lacks, and one whose file is missing', async () => {
    await updateRecipePhotos(target.database, recipeId, photoIds => photoIds.slice(0, 1))
    const { photoFiles } = target.services
    await Promise.all((await photoFiles.listPhotoIds()).map(photoFiles.deletePhoto))

    expect((await restoreToTarget()).result.addedCounts.photos).toBe(2)
    expect(await listStoredRecipes(target)).toMatchObject([{ photos: PHOTOS }])
  })

  describe('with other values on each', () => {
    beforeEach(async () => {
      await updateRecipe(source.database, recipeId, { notes: 'Rest it.', rating: 4 })
      await updateRecipe(target.database, recipeId, { notes: 'Use buttermilk.', rating: 2 })
      await renameRecipe(target, recipeId, 'Crêpes')
    })

    test("keeps its own and names the backup's", async () => {
      const { result } = await restoreToTarget()

      expect(result.recipeConflicts).toEqual([
        { recipeId, title: 'Pancakes', notes: 'Rest it.', rating: 4, variantLabel: 'Original' },
      ])
      expect(await listStoredRecipes(target)).toMatchObject([{ title: 'Crêpes', notes: 'Use buttermilk.', rating: 2 }])
    })

    test("can take the backup's notes as well", async () => {
      await (await restoreToTarget()).appendConflictingNotes()

      expect(await listStoredRecipes(target)).toMatchObject([{ notes: 'Use buttermilk.\n\nRest it.' }])
    })
  })
})

describe('a recipe that both phones imported from the same archive', () => {
  let targetRecipeId
  beforeEach(async () => {
    targetRecipeId = (await importFile(target, ARCHIVE)).lastRecipeId
  })

  test('is not duplicated, nor are its variant, photos and collection', async () => {
    const expectedRecipes = await listStoredRecipes(target)

    const { result } = await restoreToTarget()

    expect(new Set(Object.values(result.addedCounts))).toEqual(new Set([0]))
    expect(result.recipeConflicts).toEqual([])
    expect(await listStoredRecipes(target)).toEqual(expectedRecipes)
  })

  test('has each edit once after restores in both directions', async () => {
    await renameRecipe(source, recipeId, 'Crêpes')
    await renameRecipe(target, targetRecipeId, 'Blini')

    await restoreToTarget()
    await restoreBackup(source, await createBackup(target))
    await restoreToTarget()

    expect(await listStoredRecipes(source)).toMatchObject([{ title: 'Crêpes', variantSummaries: { length: 3 } }])
    expect(await listStoredRecipes(target)).toMatchObject([{ title: 'Blini', variantSummaries: { length: 3 } }])
  })

  test('gains the chat of its copy', async () => {
    await enableAssistant(source)
    mockAiReplies(source, { text: 'Yes.' })
    const chat = await source.chatStore.openRecipeChat(await source.recipeStore.loadRecipe(recipeId))
    await chat.sendMessage({ text: 'Lemon?', isTyped: true })

    await restoreToTarget()

    expect(await listMessages(target.database, targetRecipeId)).toMatchObject([{ text: 'Lemon?' }, { text: 'Yes.' }])
  })
})

test('two equal recipes in one backup stay apart', async () => {
  const { id } = await saveRecipe(source)
  await restoreToTarget()
  await purgeRecipe(target.database, id)

  expect((await restoreToTarget()).result.addedCounts.recipes).toBe(1)
})

test('the photo of a format 1 backup replaces a missing cover file', async () => {
  await restoreBackup(target, VERSION_1_BACKUP)
  await updateRecipePhotos(target.database, 'flatbread', () => ['missing'])

  await restoreBackup(target, VERSION_1_BACKUP)

  expect((await listStoredRecipes(target))[0]).toMatchObject({ photoIds: ['missing'], photos: [PHOTO_BYTES] })
})

test('a rule and a taste that were changed on the phone are named', async () => {
  await restoreBackup(target, VERSION_1_BACKUP)
  await target.ruleStore.saveConfirmedRule({ id: 'rule-1', kind: 'allergy', subject: 'peanut' })
  await target.database.runStatement("UPDATE preferences SET kind = 'dislike' WHERE id = 'taste-1'")

  const { conflictingRules, result } = await runRestore(target, VERSION_1_BACKUP)

  expect(conflictingRules).toMatchObject([{ subject: 'sesame' }])
  expect(Object.entries(result.conflictCounts).filter(([, count]) => count > 0)).toEqual([['tastes', 1]])
})
