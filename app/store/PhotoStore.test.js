import { createRecipeText } from '../../test/recipes'
import { countRows, failInserts } from '../../test/sqliteConnection'
import { createTestStores, relaunchStores, saveRecipe } from '../../test/testStores'
import { ApiError } from '../api/ApiError'
import { downloadImage } from '../api/downloadImage'

jest.mock('../api/downloadImage')

const IMAGE_URL = 'https://example.com/dish.jpg'
const PICKED_IMAGE = Uint8Array.of(0xff, 1)
const PAGE_IMAGE = Uint8Array.of(0xff, 2)
const NON_IMAGE = Uint8Array.of(0x3c)

let stores, photoStore, photoFiles, recipeId

beforeEach(async () => {
  stores = await createTestStores()
  photoStore = stores.photoStore
  photoFiles = stores.services.photoFiles
  recipeId = (await saveRecipe(stores)).id
  setConnected(true)
  downloadImage.mockReset().mockResolvedValue(PAGE_IMAGE)
})

function setConnected(isConnected) {
  stores.services.network.isConnected = async () => isConnected
}

function pickPhoto(bytes = PICKED_IMAGE) {
  return photoStore.addPhotos(recipeId, [photoFiles.addSourceFile(bytes)])
}

async function importPhoto() {
  await photoStore.importPhoto(recipeId, IMAGE_URL)
  await photoStore.syncPhotos()
}

/** Also checks that the first photo is the cover, and that no other file exists. */
async function expectPhotos(expectedImages, id = recipeId) {
  const { photoId, photoIds } = await stores.recipeStore.loadRecipe(id)
  expect(await Promise.all(photoIds.map(photoFiles.readPhoto))).toEqual(expectedImages)
  expect(photoId).toBe(photoIds[0] ?? null)
  expect((await photoFiles.listPhotoIds()).sort()).toEqual([...photoIds].sort())
}

async function pickTwoPhotos() {
  await photoStore.addPhotos(recipeId, [PAGE_IMAGE, PICKED_IMAGE].map(photoFiles.addSourceFile))
  return (await stores.recipeStore.loadRecipe(recipeId)).photoIds
}

test('a new photo is appended and the cover stays', async () => {
  await pickPhoto(PAGE_IMAGE)
  await pickPhoto(PICKED_IMAGE)

  await expectPhotos([PAGE_IMAGE, PICKED_IMAGE])
})

test('setCover moves a photo to the front', async () => {
  const [, secondPhotoId] = await pickTwoPhotos()
  await photoStore.setCover(recipeId, secondPhotoId)

  await expectPhotos([PICKED_IMAGE, PAGE_IMAGE])
})

test('removing the cover makes the next photo the cover', async () => {
  const [coverId] = await pickTwoPhotos()
  await photoStore.removePhoto(recipeId, coverId)

  await expectPhotos([PICKED_IMAGE])
})

test('a selection with an unreadable image is refused and leaves no file', async () => {
  const sourceUris = [PICKED_IMAGE, NON_IMAGE].map(photoFiles.addSourceFile)

  await expect(photoStore.addPhotos(recipeId, sourceUris)).rejects.toThrow("couldn't read that picture")
  await expectPhotos([])
})

test('a photo survives an undone deletion', async () => {
  await pickPhoto()
  await stores.deletionStore.deleteRecipes([recipeId])
  await stores.deletionStore.undoDeletion()

  await expectPhotos([PICKED_IMAGE])
})

test('purging a recipe deletes its photo file', async () => {
  await pickPhoto()
  await stores.deletionStore.purgeRecipe(recipeId)

  expect(await photoFiles.listPhotoIds()).toEqual([])
})

test('a missing or unreadable file has no data URI', async () => {
  await photoFiles.writePhoto('unreadable', NON_IMAGE)

  expect(await photoStore.createDataUri('missing', 900)).toBeNull()
  expect(await photoStore.createDataUri('unreadable', 900)).toBeNull()
})

describe("a draft's photos", () => {
  async function addDraft(fields = { recipeText: createRecipeText() }) {
    const photoIds = await photoStore.saveImages([PICKED_IMAGE, PAGE_IMAGE].map(photoFiles.addSourceFile))
    return { photoIds, draftId: await stores.draftStore.addDraft({ origin: 'editor', photoIds, ...fields }) }
  }

  test("become the new recipe's on save", async () => {
    const { draftId } = await addDraft()

    await expectPhotos([PICKED_IMAGE, PAGE_IMAGE], await stores.draftStore.saveDraft(draftId))
  })

  test('are appended to those of an existing recipe', async () => {
    await pickPhoto(PAGE_IMAGE)
    const { draftId } = await addDraft({ recipe: await stores.recipeStore.loadRecipe(recipeId) })
    await stores.draftStore.saveDraft(draftId)

    await expectPhotos([PAGE_IMAGE, PICKED_IMAGE, PAGE_IMAGE])
  })

  test('are deleted when it is discarded after a relaunch', async () => {
    const { draftId } = await addDraft()
    await (await relaunchStores(stores)).draftStore.discardDraft(draftId)

    expect(await photoFiles.listPhotoIds()).toEqual([])
  })

  test('are deleted when they are removed from it', async () => {
    const { draftId, photoIds } = await addDraft()
    await stores.draftStore.updateDraft(draftId, { photoIds: photoIds.slice(1) })

    expect(await photoFiles.listPhotoIds()).toEqual(photoIds.slice(1))
  })

  test('survive its discarding while another draft uses them', async () => {
    const { draftId, photoIds } = await addDraft()
    await stores.draftStore.addDraft({ origin: 'editor', photoIds })
    await stores.draftStore.discardDraft(draftId)

    expect(await photoFiles.listPhotoIds()).toEqual(photoIds)
  })
})

describe("a pending import's photos", () => {
  let photoIds

  beforeEach(async () => {
    photoIds = await photoStore.saveImages([photoFiles.addSourceFile(PICKED_IMAGE)])
    await stores.importStore.updateImport('import-1', { photoIds })
  })

  test('are deleted when it is discarded', async () => {
    await stores.importStore.discardImport('import-1')

    expect(await photoFiles.listPhotoIds()).toEqual([])
  })

  test('survive when a draft replaces it', async () => {
    await stores.draftStore.addDraft({ origin: 'import', photoIds })
    await stores.importStore.discardImport('import-1')

    expect(await photoFiles.listPhotoIds()).toEqual(photoIds)
  })

  test('survive the cleanup after an interrupted restore', async () => {
    await stores.settingsStore.updateSettings({ hasUncommittedPhotos: true })
    await relaunchStores(stores)

    expect(await photoFiles.listPhotoIds()).toEqual(photoIds)
  })
})

describe("an imported page's image", () => {
  test('waits while offline, and downloads after a relaunch', async () => {
    setConnected(false)
    await importPhoto()
    expect(downloadImage).not.toHaveBeenCalled()

    setConnected(true)
    await (await relaunchStores(stores)).photoStore.syncPhotos()

    await expectPhotos([PAGE_IMAGE])
  })

  test('does not fail the save when it cannot be queued', async () => {
    await failInserts(stores.database, 'photoDownloads')

    await expect(photoStore.importPhoto(recipeId, IMAGE_URL)).resolves.toBeUndefined()
  })

  test('is downloaded once by overlapping syncs', async () => {
    await photoStore.importPhoto(recipeId, IMAGE_URL)
    await Promise.all([photoStore.syncPhotos(), photoStore.syncPhotos()])

    expect(downloadImage).toHaveBeenCalledTimes(1)
  })

  test('is retried after a temporary failure', async () => {
    downloadImage.mockRejectedValueOnce(new ApiError('timeout'))
    await importPhoto()
    await photoStore.syncPhotos()

    await expectPhotos([PAGE_IMAGE])
  })

  test('is dropped when it still fails after the retry period', async () => {
    downloadImage.mockRejectedValue(new ApiError('timeout'))
    await importPhoto()
    await stores.database.runStatement("UPDATE photoDownloads SET createdAt = '2020-01-01T00:00:00Z'")
    await photoStore.syncPhotos()

    expect(await countRows(stores.database, 'photoDownloads')).toBe(0)
  })

  test.each([
    ['refused', null],
    ['not an image', NON_IMAGE],
  ])('is dropped without a file when it is %s', async (_, response) => {
    downloadImage.mockResolvedValue(response)
    await importPhoto()

    expect(await photoFiles.listPhotoIds()).toEqual([])
    expect(await countRows(stores.database, 'photoDownloads')).toBe(0)
  })

  test('never replaces a cover that was picked during its download', async () => {
    downloadImage.mockImplementation(() => pickPhoto().then(() => PAGE_IMAGE))
    await importPhoto()

    await expectPhotos([PICKED_IMAGE, PAGE_IMAGE])
  })

  test('leaves no file when its recipe is purged during its download', async () => {
    downloadImage.mockImplementation(() => stores.deletionStore.purgeRecipe(recipeId).then(() => PAGE_IMAGE))
    await importPhoto()

    expect(await photoFiles.listPhotoIds()).toEqual([])
  })
})
