import { UserFacingError } from '../../../lib/errors'
import { decodeBase64 } from '../../../lib/files/bytes'
import { isImage } from '../../../lib/files/images'

/** Resolves to null if `source` is missing, damaged, too large or no image. */
async function readSource(source, yieldControl) {
  try {
    const bytes = typeof source?.readBytes === 'function' ? await source.readBytes(yieldControl) : decodeBase64(source)
    return isImage(bytes) ? bytes : null
  } catch (error) {
    if (error instanceof UserFacingError) return null
    throw error
  }
}

/**
 * @param {import('./types').ArchiveRecipe['photos']} photoSources
 * @returns {Promise<{ photos: import('./types').Photo[], unreadablePhotoCount: number }>}
 */
export async function readPhotos(photoSources, yieldControl) {
  const photos = []
  for (const copies of photoSources) {
    let bytes = null
    for (const source of [copies].flat()) bytes ??= await readSource(source, yieldControl)
    if (bytes) photos.push({ id: copies.photoId, bytes })
  }
  return { photos, unreadablePhotoCount: photoSources.length - photos.length }
}
