/**
 * Runs `operation(addPhoto)`, and deletes the photo files that it added if it rejects. `addPhoto(bytes)` resolves to
 * a new photo id, so no existing file is overwritten.
 */
export async function runWithPhotoRollback({ createId, photoFiles }, operation) {
  const photoIds = []

  async function addPhoto(bytes) {
    const photoId = createId()
    photoIds.push(photoId)
    await photoFiles.writePhoto(photoId, bytes)
    return photoId
  }

  try {
    return await operation(addPhoto)
  } catch (error) {
    await Promise.allSettled(photoIds.map(photoId => photoFiles.deletePhoto(photoId)))
    throw error
  }
}
