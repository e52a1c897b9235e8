import { Directory, File, Paths } from 'expo-file-system'

import { StorageError } from '../database/Database'
import { encodeImage } from './encodeImage'

const DIRECTORY_NAME = 'photos'
// For every format, since decoders go by the contents.
const EXTENSION = '.jpg'

// Only the id is stored, since iOS moves the document directory when the app is updated.
function getPhotoFile(photoId) {
  return new File(Paths.document, DIRECTORY_NAME, photoId + EXTENSION)
}

/** Calls `writeFile(file)`, and leaves no partial file if it fails. */
async function createPhotoFile(photoId, writeFile) {
  const file = getPhotoFile(photoId)
  try {
    file.parentDirectory.create({ idempotent: true })
    await writeFile(file)
  } catch (error) {
    await deletePhoto(photoId)
    throw new StorageError(error)
  }
}

async function encodeFile(uri, options) {
  return encodeImage({ uri, bytes: await new File(uri).bytes() }, options)
}

export async function listPhotoIds() {
  const directory = new Directory(Paths.document, DIRECTORY_NAME)
  return directory.exists ? directory.list().map(file => file.name.replace(EXTENSION, '')) : []
}

/** Resolves to null if the file is missing. */
export async function findPhotoUri(photoId) {
  const file = getPhotoFile(photoId)
  return file.exists ? file.uri : null
}

/** @returns {Promise<Uint8Array | null>} Null if the file is missing. */
export async function readPhoto(photoId) {
  const file = getPhotoFile(photoId)
  return file.exists ? file.bytes() : null
}

/** Stores `bytes` unchanged. */
export function writePhoto(photoId, bytes) {
  return createPhotoFile(photoId, file => file.write(bytes))
}

/** Stores a downscaled copy of the image at `sourceUri`. */
export async function saveImage(photoId, sourceUri) {
  const { uri } = await encodeFile(sourceUri)
  await createPhotoFile(photoId, file => new File(uri).move(file, { overwrite: true }))
}

export async function createDataUri(photoUri, maxDimension) {
  return (await encodeFile(photoUri, { maxDimension, base64: true })).dataUri
}

export async function deletePhoto(photoId) {
  const file = getPhotoFile(photoId)
  if (file.exists) file.delete()
}

/**
 * Resolves to a FormData value that is valid until the next call. It re-encodes, since a photo from an archive may be
 * HEIC, exceed the server's size limit or carry a location.
 */
export async function createUploadPart(photoUri) {
  const { uri, mimeType } = await encodeFile(photoUri)
  const file = new File(Paths.cache, 'upload.jpg')
  await new File(uri).move(file, { overwrite: true })
  return { uri: file.uri, name: file.name, type: mimeType }
}
