import { createTestStores, relaunchStores, saveRecipe } from '../../../test/testStores'

const IMAGE = Uint8Array.of(0xff, 1)

let stores

beforeEach(async () => {
  stores = await createTestStores()
})

/** Android kills the app while the camera is open, and holds the photo for the next process. */
async function relaunchDuringCapture(owner) {
  const { photoFiles, photoPicker } = stores.services
  await stores.photoPickerStore.pickImages({ source: 'camera', limit: 1, owner })
  photoPicker.pendingUris = [photoFiles.addSourceFile(IMAGE)]
  stores = await relaunchStores(stores)
}

function readPhotos({ photoIds }) {
  return Promise.all(photoIds.map(stores.services.photoFiles.readPhoto))
}

test('a pending photo is added once to the recipe that it was taken for', async () => {
  const { id } = await saveRecipe(stores)
  await relaunchDuringCapture({ recipeId: id })

  await stores.photoPickerStore.recoverImages()
  await stores.photoPickerStore.recoverImages()

  expect(await readPhotos(await stores.recipeStore.loadRecipe(id))).toEqual([IMAGE])
})

test('a pending photo is added to the stored draft that it was taken for', async () => {
  const draftId = await stores.draftStore.addDraft({ origin: 'editor' })
  await relaunchDuringCapture({ draftId })

  await stores.photoPickerStore.recoverImages()

  expect(await readPhotos(stores.draftStore.getDraft(draftId))).toEqual([IMAGE])
})

test('a pending photo of a draft that was never stored starts a new draft', async () => {
  await relaunchDuringCapture({ draftId: stores.draftStore.startDraft({ origin: 'editor' }) })

  await stores.photoPickerStore.recoverImages()

  expect(await readPhotos(stores.draftStore.storedDrafts[0])).toEqual([IMAGE])
})
