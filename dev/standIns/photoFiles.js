// Keeps each photo in the browser's Cache Storage, in the cache `photos`.
import { encodeImage } from '../../app/services/encodeImage'

const openCache = () => caches.open('photos')
const getCacheKey = photoId => `/photos/${photoId}`

async function findPhotoBlob(photoId) {
  const cache = await openCache()
  const response = await cache.match(getCacheKey(photoId))
  return response ? response.blob() : null
}

async function encodeFile(uri, options) {
  const response = await fetch(uri)
  return encodeImage({ uri, bytes: new Uint8Array(await response.arrayBuffer()) }, options)
}

async function encodeBlob(sourceUri) {
  const { uri } = await encodeFile(sourceUri)
  const response = await fetch(uri)
  return response.blob()
}

export async function listPhotoIds() {
  const cache = await openCache()
  const requests = await cache.keys()
  return requests.map(request => request.url.split('/').at(-1))
}

export async function findPhotoUri(photoId) {
  const blob = await findPhotoBlob(photoId)
  return blob && URL.createObjectURL(blob)
}

export async function readPhoto(photoId) {
  const blob = await findPhotoBlob(photoId)
  return blob && new Uint8Array(await blob.arrayBuffer())
}

export async function writePhoto(photoId, content) {
  const cache = await openCache()
  await cache.put(getCacheKey(photoId), new Response(content))
}

export async function saveImage(photoId, sourceUri) {
  await writePhoto(photoId, await encodeBlob(sourceUri))
}

export async function createDataUri(photoUri, maxDimension) {
  return (await encodeFile(photoUri, { maxDimension, base64: true })).dataUri
}

export async function deletePhoto(photoId) {
  const cache = await openCache()
  await cache.delete(getCacheKey(photoId))
}

export { encodeBlob as createUploadPart }
