import { File, Paths } from 'expo-file-system'

import { encodeImage } from './encodeImage'
import {
  createUploadPart,
  deletePhoto,
  findPhotoUri,
  listPhotoIds,
  readPhoto,
  saveImage,
  writePhoto,
} from './photoFiles'

jest.mock('./encodeImage')

const ORIGINAL_BYTES = Uint8Array.of(1, 2)
const ENCODED_BYTES = Uint8Array.of(3)

beforeEach(() => {
  jest.restoreAllMocks()
  encodeImage.mockImplementation(async () => {
    const file = new File(Paths.cache, 'encoded.jpg')
    file.write(ENCODED_BYTES)
    return { uri: file.uri, mimeType: 'image/jpeg' }
  })
})

test('a photo is stored unchanged in the document directory', async () => {
  await writePhoto('written', ORIGINAL_BYTES)

  expect(await findPhotoUri('written')).toBe(new File(Paths.document, 'photos', 'written.jpg').uri)
  expect(await readPhoto('written')).toEqual(ORIGINAL_BYTES)
})

test('a stored photo is listed by its id', async () => {
  await writePhoto('listed', ORIGINAL_BYTES)

  expect(await listPhotoIds()).toContain('listed')
})

test('a deleted photo reads as null, and can be deleted again', async () => {
  await writePhoto('deleted', ORIGINAL_BYTES)
  await deletePhoto('deleted')
  await deletePhoto('deleted')

  expect([await findPhotoUri('deleted'), await readPhoto('deleted')]).toEqual([null, null])
})

test('saveImage can re-encode a photo in place', async () => {
  await writePhoto('encoded', ORIGINAL_BYTES)
  await saveImage('encoded', await findPhotoUri('encoded'))

  expect(await readPhoto('encoded')).toEqual(ENCODED_BYTES)
})

test('a failed write rejects with a StorageError and leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function failMidway() {
    this.create()
    throw new Error('No space left on device')
  })

  await expect(writePhoto('partial', ORIGINAL_BYTES)).rejects.toMatchObject({ name: 'StorageError' })
  expect(await findPhotoUri('partial')).toBeNull()
})

test("an upload part has the fields that React Native's FormData requires", async () => {
  const expectedUri = new File(Paths.cache, 'upload.jpg').uri
  await writePhoto('uploaded', ORIGINAL_BYTES)

  const part = await createUploadPart(await findPhotoUri('uploaded'))

  expect(part).toEqual({ uri: expectedUri, name: 'upload.jpg', type: 'image/jpeg' })
})
