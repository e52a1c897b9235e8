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
import { editRecipe } from '../../../test/editRecipe'
import { createTestStores, enableAssistant, saveRecipe } from '../../../test/testStores'
import { listMessages } from '../../database/chatRepository'
import { updateRecipePhotos } from '../../database/photoRepository'
import { purgeRecipe, updateRecipe } from '../../database/recipeRepository'
import { listStepEstimates, saveStepEstimate } from '../../database/scheduleRepository'
import { getStepKey } from '../../domain/features/cooking/listCookSteps'

const ARCHIVE = createMelaRecipe({ categories: ['Brunch'], images: ['stack', 'pan'].map(createBase64Photo) })
const PHOTOS = ['stack', 'pan'].map(createPhoto)
const VERSION_1_BACKUP = packBackup(createVersion1Contents())

let source, destination, recipeId
beforeEach(async () => {
  source = await createTestStores()
  destination = await createTestStores()
  recipeId = (await importFile(source, ARCHIVE)).lastRecipeId
})

const restoreToDestination = async () => runRestore(destination, await createBackup(source))

async function renameRecipe(stores, id, title) {
  await editRecipe(stores, await stores.recipeStore.loadRecipe(id), { title })
}

test('photos keep their ids and order', async () => {
  await restoreToDestination()

  const [{ photoIds }] = await listStoredRecipes(source)
  expect(await listStoredRecipes(destination)).toMatchObject([{ photoIds, photos: PHOTOS }])
})

test('a photo keeps its id even if the backup lacks its file', async () => {
  const [{ photoIds }] = await listStoredRecipes(source)
  await source.services.photoFiles.deletePhoto(photoIds[0])

  await restoreToDestination()

  expect(await listStoredRecipes(destination)).toMatchObject([{ photoIds, photos: [null, PHOTOS[1]] }])
})

describe('a recipe that both phones have', () => {
  beforeEach(restoreToDestination)

  test('gains the notes, rating and favorite that it lacks', async () => {
    const fields = { notes: 'Rest it.', rating: 4, isFavorite: true }
    await updateRecipe(source.database, recipeId, fields)

    const { result } = await restoreToDestination()

    expect(result).toMatchObject({
      addedCounts: { recipes: 0, notes: 1, rating: 1, isFavorite: 1 },
      recipeConflicts: [],
    })
    expect(await listStoredRecipes(destination)).toMatchObject([fields])
  })

  test('gains a photo that it lacks, and one whose file is missing', async () => {
    await updateRecipePhotos(destination.database, recipeId, photoIds => photoIds.slice(0, 1))
    const { photoFiles } = destination.services
    await Promise.all((await photoFiles.listPhotoIds()).map(photoFiles.deletePhoto))

    expect((await restoreToDestination()).result.addedCounts.photos).toBe(2)
    expect(await listStoredRecipes(destination)).toMatchObject([{ photos: PHOTOS }])
  })

  test('shows a restored photo that a screen had found missing', async () => {
    const [{ photoId }] = await listStoredRecipes(destination)
    await destination.services.photoFiles.deletePhoto(photoId)
    await destination.photoStore.loadPhoto(photoId)
    await restoreToDestination()

    expect(destination.photoStore.urisByPhotoId.get(photoId)).toBe(`file:///photos/${photoId}`)
  })

  describe('with other values on each', () => {
    beforeEach(async () => {
      await updateRecipe(source.database, recipeId, { notes: 'Rest it.', rating: 4 })
      await updateRecipe(destination.database, recipeId, { notes: 'Use buttermilk.', rating: 2 })
      await renameRecipe(destination, recipeId, 'Crêpes')
    })

    test("keeps its own and names the backup's", async () => {
      const { result } = await restoreToDestination()

      expect(result.recipeConflicts).toEqual([
        { recipeId, title: 'Pancakes', notes: 'Rest it.', rating: 4, variantLabel: 'Original' },
      ])
      expect(await listStoredRecipes(destination)).toMatchObject([
        { title: 'Crêpes', notes: 'Use buttermilk.', rating: 2 },
      ])
    })

    test("can take the backup's notes as well", async () => {
      await (await restoreToDestination()).appendConflictingNotes()

      expect(await listStoredRecipes(destination)).toMatchObject([{ notes: 'Use buttermilk.\n\nRest it.' }])
    })
  })
})

describe('a recipe that both phones imported from the same archive', () => {
  let destinationRecipeId
  beforeEach(async () => {
    destinationRecipeId = (await importFile(destination, ARCHIVE)).lastRecipeId
  })

  test('is not duplicated, nor are its variant, photos and collection', async () => {
    const expectedRecipes = await listStoredRecipes(destination)

    const { result } = await restoreToDestination()

    expect(new Set(Object.values(result.addedCounts))).toEqual(new Set([0]))
    expect(result.recipeConflicts).toEqual([])
    expect(await listStoredRecipes(destination)).toEqual(expectedRecipes)
  })

  test('has each edit once after restores in both directions', async () => {
    await renameRecipe(source, recipeId, 'Crêpes')
    await renameRecipe(destination, destinationRecipeId, 'Blini')

    await restoreToDestination()
    await restoreBackup(source, await createBackup(destination))
    await restoreToDestination()

    expect(await listStoredRecipes(source)).toMatchObject([{ title: 'Crêpes', variantSummaries: { length: 3 } }])
    expect(await listStoredRecipes(destination)).toMatchObject([{ title: 'Blini', variantSummaries: { length: 3 } }])
  })

  test('gains the step estimates of its copy', async () => {
    const loadStepKey = async (stores, id) => getStepKey((await stores.recipeStore.loadRecipe(id)).variant.id, 0)
    await saveStepEstimate(source.database, { id: await loadStepKey(source, recipeId), recipeId, minutes: 7 })

    await restoreToDestination()

    const expectedId = await loadStepKey(destination, destinationRecipeId)
    expect(await listStepEstimates(destination.database)).toEqual([{ id: expectedId, minutes: 7 }])
  })

  test('is the recipe that a chat card of its copy opens', async () => {
    await enableAssistant(source)
    mockAiReplies(source, { savedRecipeIds: [recipeId] })
    await source.chatStore.askChat.sendMessage({ text: 'Pancakes?', isTyped: true })

    await restoreToDestination()

    const messages = await listMessages(destination.database, source.chatStore.askChat.id)
    expect(messages.at(-1).savedRecipes).toMatchObject([{ id: destinationRecipeId }])
  })

  test('gains the chat of its copy', async () => {
    await enableAssistant(source)
    mockAiReplies(source, { text: 'Yes.' })
    const chat = await source.chatStore.openRecipeChat(await source.recipeStore.loadRecipe(recipeId))
    await chat.sendMessage({ text: 'Lemon?', isTyped: true })

    await restoreToDestination()

    expect(await listMessages(destination.database, destinationRecipeId)).toMatchObject([
      { text: 'Lemon?' },
      { text: 'Yes.' },
    ])
  })
})

test('a deleted recipe that awaits its purge is restored', async () => {
  await restoreToDestination()
  await updateRecipe(destination.database, recipeId, { deletedAt: new Date().toISOString() })
  await restoreToDestination()
  await destination.deletionStore.purgeDeletedRecipes()

  expect(await listStoredRecipes(destination)).toMatchObject([{ id: recipeId, photos: PHOTOS }])
})

test('two equal recipes in one backup stay apart', async () => {
  const { id } = await saveRecipe(source)
  await restoreToDestination()
  await purgeRecipe(destination.database, id)

  expect((await restoreToDestination()).result.addedCounts.recipes).toBe(1)
})

test('the photo of a format 1 backup replaces a missing cover file', async () => {
  await restoreBackup(destination, VERSION_1_BACKUP)
  await updateRecipePhotos(destination.database, 'flatbread', () => ['missing'])

  await restoreBackup(destination, VERSION_1_BACKUP)

  expect((await listStoredRecipes(destination))[0]).toMatchObject({ photoIds: ['missing'], photos: [PHOTO_BYTES] })
})

test('a rule and a taste that were changed on the phone are named', async () => {
  await restoreBackup(destination, VERSION_1_BACKUP)
  await destination.ruleStore.saveConfirmedRules([{ id: 'rule-1', kind: 'allergy', subject: 'peanut' }])
  await destination.database.runStatement("UPDATE preferences SET kind = 'dislike' WHERE id = 'taste-1'")

  const { conflictingRules, result } = await runRestore(destination, VERSION_1_BACKUP)

  expect(conflictingRules).toMatchObject([{ subject: 'sesame' }])
  expect(Object.entries(result.conflictCounts).filter(([, count]) => count > 0)).toEqual([['tastes', 1]])
})
