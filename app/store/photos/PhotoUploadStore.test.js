import { createFakeMediaServer } from '../../../test/fakes/mediaServer'
import { createTestStores, relaunchStores, saveRecipe, signIn } from '../../../test/testStores'
import { ApiError } from '../../api/ApiError'
import { addRecipePhotos } from '../../database/photoRepository'
import { upsertUpload } from '../../database/photoUploadRepository'
import { updateRecipe } from '../../database/recipeRepository'

const IMAGE = Uint8Array.of(0xff, 1)

let stores, server, sendRequest

const isListRequest = ({ method, url }) => method === 'GET' && url === '/media'

/** `sendRequest` gets every /media request but the one that lists ids. */
function setStores(nextStores) {
  stores = nextStores
  sendRequest = jest.fn(server.sendRequest)
  stores.apiClient.sendRequest = async request => {
    if (!request.url.startsWith('/media')) return undefined
    return isListRequest(request) ? server.sendRequest(request) : sendRequest(request)
  }
}

async function installApp() {
  setStores(await createTestStores({ network: { isConnected: async () => true } }))
}

beforeEach(async () => {
  server = createFakeMediaServer(() => stores.accountStore.account.id)
  await installApp()
  await signIn(stores)
  await stores.photoStore.uploadStore.setConsent(true)
})

afterEach(() => expect(stores.services.errorReporter.errors).toEqual([]))

/** Writes the file and `photoId` directly, as a restore does. Resolves to the recipe's id. */
async function addRecipeWithPhoto(photoId = 'photo-1', bytes = IMAGE) {
  const { id } = await saveRecipe(stores)
  await stores.services.photoFiles.writePhoto(photoId, bytes)
  await addRecipePhotos(stores.database, id, [photoId])
  return id
}

/** Runs one sync, and resolves to the requests that it sent. */
async function syncPhotos() {
  sendRequest.mockClear()
  await stores.photoStore.syncPhotos()
  return sendRequest.mock.calls.map(([{ method, url }]) => `${method} ${url}`)
}

async function addUploadedPhoto() {
  const recipeId = await addRecipeWithPhoto()
  await syncPhotos()
  return recipeId
}

async function switchAccount() {
  const account = { ...stores.accountStore.account, id: 'account-2' }
  await stores.accountStore.clearAccount()
  await stores.accountStore.startSession({ token: 'token-2', account })
}

describe('uploads', () => {
  test('each photo once', async () => {
    await addRecipeWithPhoto()

    expect(await syncPhotos()).toEqual(['POST /media'])
    expect(await syncPhotos()).toEqual([])
  })

  test.each([
    ['consent is withdrawn', () => stores.photoStore.uploadStore.setConsent(false)],
    ['the cook signs out', () => stores.accountStore.clearAccount()],
    ['another account signs in', switchAccount],
  ])('nothing if %s, even while a photo is being encoded', async (_, changeState) => {
    await addRecipeWithPhoto()
    stores.services.photoFiles.createUploadPart = () => changeState().then(() => new Blob([IMAGE]))

    expect(await syncPhotos()).toEqual([])
    expect(await syncPhotos()).toEqual([])
  })

  test('to another account once that account consents', async () => {
    await addUploadedPhoto()
    await switchAccount()
    expect(stores.photoStore.uploadStore.needsConsent).toBe(true)
    await stores.photoStore.uploadStore.setConsent(true)

    expect(await syncPhotos()).toEqual(['POST /media'])
  })

  test('the rest of the queue after a failed request and a relaunch', async () => {
    await addRecipeWithPhoto('photo-1')
    await addRecipeWithPhoto('photo-2')
    sendRequest.mockRejectedValue(new ApiError('offline'))
    expect(await syncPhotos()).toHaveLength(1)
    expect(stores.photoStore.uploadStore.pendingCount).toBe(2)

    setStores(await relaunchStores(stores))

    expect(await syncPhotos()).toHaveLength(2)
  })

  test('past an unreadable or rejected file, which is not sent again', async () => {
    await addRecipeWithPhoto('photo-1', Uint8Array.of(0))
    await addRecipeWithPhoto('photo-2')
    await addRecipeWithPhoto('photo-3')
    sendRequest.mockRejectedValueOnce(new ApiError('too_large', { status: 413 }))

    expect(await syncPhotos()).toHaveLength(2)
    expect(await syncPhotos()).toEqual([])
  })

  test('nothing more at a full quota until a copy is deleted', async () => {
    const recipeId = await addUploadedPhoto()
    await addRecipeWithPhoto('photo-2')
    sendRequest.mockRejectedValueOnce(new ApiError('quota_exceeded', { status: 429 }))
    await syncPhotos()
    expect(await syncPhotos()).toEqual([])

    await stores.photoStore.removePhoto(recipeId, 'photo-1')

    expect(await syncPhotos()).toEqual(['DELETE /media/photo-1', 'POST /media'])
  })
})

describe('the deletion of a copy', () => {
  test("waits for the recipe's purge", async () => {
    const recipeId = await addUploadedPhoto()
    await updateRecipe(stores.database, recipeId, { deletedAt: new Date().toISOString() })
    expect(await syncPhotos()).toEqual([])

    await stores.deletionStore.purgeDeletedRecipes()

    expect(await syncPhotos()).toEqual(['DELETE /media/photo-1'])
  })

  test.each([
    ['offline', null, ['DELETE /media/photo-1']],
    ['not_found', 404, []],
  ])('that failed with %s (%s) is followed by %j', async (errorCode, status, expectedRequests) => {
    await stores.photoStore.removePhoto(await addUploadedPhoto(), 'photo-1')
    sendRequest.mockRejectedValueOnce(new ApiError(errorCode, { status }))
    await syncPhotos()

    expect(await syncPhotos()).toEqual(expectedRequests)
  })

  test('waits for the account that owns it', async () => {
    const recipeId = await addUploadedPhoto()
    await switchAccount()
    await stores.photoStore.removePhoto(recipeId, 'photo-1')
    expect(await syncPhotos()).toEqual([])

    await signIn(stores)

    expect(await syncPhotos()).toEqual(['DELETE /media/photo-1'])
  })

  test('follows an upload whose photo was removed in flight', async () => {
    const recipeId = await addRecipeWithPhoto()
    sendRequest.mockImplementationOnce(request =>
      stores.photoStore.removePhoto(recipeId, 'photo-1').then(() => server.sendRequest(request)),
    )
    await syncPhotos()

    expect(await syncPhotos()).toEqual(['DELETE /media/photo-1'])
  })
})

describe('a missing file', () => {
  beforeEach(async () => {
    await addUploadedPhoto()
    await stores.services.photoFiles.deletePhoto('photo-1')
  })

  test('is fetched back when a screen loads it', async () => {
    await stores.photoStore.loadPhoto('photo-1')

    expect(await stores.services.photoFiles.readPhoto('photo-1')).toEqual(IMAGE)
  })

  test('is fetched by the next sync if the first request fails', async () => {
    sendRequest.mockRejectedValueOnce(new ApiError('offline'))
    await stores.photoStore.loadPhoto('photo-1')
    expect(stores.photoStore.urisByPhotoId.get('photo-1')).toBeNull()

    await syncPhotos()

    expect(stores.photoStore.urisByPhotoId.get('photo-1')).toBe('file:///photos/photo-1')
  })

  test("is not requested with another account's session", async () => {
    await switchAccount()
    await stores.photoStore.loadPhoto('photo-1')

    expect(await stores.services.photoFiles.readPhoto('photo-1')).toBeNull()
  })
})

describe('on a new install that has restored an uploaded photo', () => {
  let recipeId

  beforeEach(async () => {
    await addUploadedPhoto()
    await installApp()
    recipeId = await addRecipeWithPhoto()
  })

  test('the photo is not uploaded again', async () => {
    await signIn(stores)
    await stores.photoStore.uploadStore.setConsent(true)

    expect(await syncPhotos()).toEqual([])
  })

  test('a removal before sign-in deletes the copy after it', async () => {
    await stores.photoStore.removePhoto(recipeId, 'photo-1')
    await signIn(stores)
    await syncPhotos()

    expect([...server.getCopies().keys()]).toEqual([])
  })

  test('a missing file is fetched after sign-in, before any screen loads it', async () => {
    await stores.services.photoFiles.deletePhoto('photo-1')
    await signIn(stores)
    await syncPhotos()

    expect(await stores.services.photoFiles.readPhoto('photo-1')).toEqual(IMAGE)
  })

  test("the copy of another phone's photo is kept", async () => {
    await signIn(stores)
    server.getCopies().set('photo-2', IMAGE)
    await syncPhotos()

    expect([...server.getCopies().keys()]).toEqual(['photo-1', 'photo-2'])
  })
})

describe('a copy from version 1.0', () => {
  let recipeId

  beforeEach(async () => {
    recipeId = await addRecipeWithPhoto()
    await upsertUpload(stores.database, { accountId: 'account-1', photoId: 'photo-1', mediaId: 'media-1' })
    server.getCopies().set('media-1', IMAGE)
  })

  test("gets its photo's id without another upload", async () => {
    expect(await syncPhotos()).toEqual(['PATCH /media/media-1'])
    expect([...server.getCopies().keys()]).toEqual(['photo-1'])
  })

  test('is still renamed after a server that lacked the route is upgraded', async () => {
    stores.apiClient.sendRequest = () => Promise.reject(new ApiError('not_found', { status: 404 }))
    await syncPhotos()
    setStores(stores)
    await syncPhotos()

    expect([...server.getCopies().keys()]).toEqual(['photo-1'])
  })

  test('is deleted if its photo was removed first', async () => {
    await stores.photoStore.removePhoto(recipeId, 'photo-1')
    await syncPhotos()

    expect([...server.getCopies().keys()]).toEqual([])
  })
})

test('a photo that stays on the phone is looked up on the server only once', async () => {
  await stores.photoStore.uploadStore.setConsent(false)
  await addRecipeWithPhoto()
  const sendAnyRequest = jest.spyOn(stores.apiClient, 'sendRequest')

  await syncPhotos()
  await syncPhotos()

  expect(sendAnyRequest).toHaveBeenCalledTimes(1)
})

test('a copy that another phone deleted is uploaded again after a relaunch, since this phone has the photo', async () => {
  await addUploadedPhoto()
  server.getCopies().clear()
  setStores(await relaunchStores(stores))
  await syncPhotos()

  expect([...server.getCopies().keys()]).toEqual(['photo-1'])
})
