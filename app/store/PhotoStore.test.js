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
  return photoStore.setPhoto(recipeId, photoFiles.addSourceFile(bytes))
}

async function importPhoto() {
  await photoStore.importPhoto(recipeId, IMAGE_URL)
  await photoStore.syncPhotos()
}

async function expectOnlyPhoto(expectedBytes) {
  const { photoId } = await stores.recipeStore.loadRecipe(recipeId)
  expect(photoFiles.listPhotoIds()).toEqual([photoId])
  expect(await photoFiles.readPhoto(photoId)).toEqual(expectedBytes)
}

test('a new photo replaces the previous file', async () => {
  await pickPhoto(PAGE_IMAGE)
  await pickPhoto(PICKED_IMAGE)

  await expectOnlyPhoto(PICKED_IMAGE)
})

test('an unreadable image is refused and the previous photo stays', async () => {
  await pickPhoto()

  await expect(pickPhoto(NON_IMAGE)).rejects.toThrow("couldn't read that picture")
  await expectOnlyPhoto(PICKED_IMAGE)
})

test('a photo survives an undone deletion', async () => {
  await pickPhoto()
  await stores.deletionStore.deleteRecipe(recipeId)
  await stores.deletionStore.undoDeletion(recipeId)

  await expectOnlyPhoto(PICKED_IMAGE)
})

test('purging a recipe deletes its photo file', async () => {
  await pickPhoto()
  await stores.deletionStore.purgeRecipe(recipeId)

  expect(photoFiles.listPhotoIds()).toEqual([])
})

test('a missing or unreadable file has no data URI', async () => {
  await photoFiles.writePhoto('unreadable', NON_IMAGE)

  expect(await photoStore.createDataUri('missing', 900)).toBeNull()
  expect(await photoStore.createDataUri('unreadable', 900)).toBeNull()
})

describe("an imported page's image", () => {
  test('waits while offline, and downloads after a relaunch', async () => {
    setConnected(false)
    await importPhoto()
    expect(downloadImage).not.toHaveBeenCalled()

    setConnected(true)
    await (await relaunchStores(stores)).photoStore.syncPhotos()

    await expectOnlyPhoto(PAGE_IMAGE)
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

    await expectOnlyPhoto(PAGE_IMAGE)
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

    expect(photoFiles.listPhotoIds()).toEqual([])
    expect(await countRows(stores.database, 'photoDownloads')).toBe(0)
  })

  test('never replaces a photo that was picked during its download', async () => {
    downloadImage.mockImplementation(() => pickPhoto().then(() => PAGE_IMAGE))
    await importPhoto()

    await expectOnlyPhoto(PICKED_IMAGE)
  })

  test('leaves no file when its recipe is purged during its download', async () => {
    downloadImage.mockImplementation(() => stores.deletionStore.purgeRecipe(recipeId).then(() => PAGE_IMAGE))
    await importPhoto()

    expect(photoFiles.listPhotoIds()).toEqual([])
  })
})
