import { randomUUID } from 'node:crypto'

import { UnreadableImageError } from '../../app/lib/UnreadableImageError'

const PHOTO_URI_PREFIX = 'file:///photos/'
const JPEG_FIRST_BYTE = 0xff

export function createFakePhotoFiles() {
  const bytesByUri = new Map()
  const getPhotoUri = photoId => PHOTO_URI_PREFIX + photoId

  function decodeImage(uri) {
    const bytes = bytesByUri.get(uri)
    if (bytes?.[0] !== JPEG_FIRST_BYTE) throw new UnreadableImageError()
    return bytes
  }

  return {
    findPhotoUri: async photoId => (bytesByUri.has(getPhotoUri(photoId)) ? getPhotoUri(photoId) : null),
    readPhoto: async photoId => bytesByUri.get(getPhotoUri(photoId)) ?? null,
    writePhoto: async (photoId, bytes) => void bytesByUri.set(getPhotoUri(photoId), bytes),
    saveImage: async (photoId, sourceUri) => void bytesByUri.set(getPhotoUri(photoId), decodeImage(sourceUri)),
    deletePhoto: async photoId => void bytesByUri.delete(getPhotoUri(photoId)),
    createUploadPart: async photoUri => new Blob([decodeImage(photoUri)]),
    createDataUri: async photoUri => `data:image/jpeg;base64,${Buffer.from(decodeImage(photoUri)).toString('base64')}`,

    /** Adds a file outside the photo directory, as the picker does. Returns its URI. */
    addSourceFile(bytes) {
      const uri = `file:///cache/${randomUUID()}.jpg`
      bytesByUri.set(uri, bytes)
      return uri
    },
    listPhotoIds: async () =>
      [...bytesByUri.keys()]
        .filter(uri => uri.startsWith(PHOTO_URI_PREFIX))
        .map(uri => uri.slice(PHOTO_URI_PREFIX.length)),
  }
}
