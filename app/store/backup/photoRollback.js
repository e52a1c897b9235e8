import { listPhotoIdsInUse } from '../../database/photoRepository'
import { getSettings, saveSettings } from '../../database/settingsRepository'

/**
 * Runs `operation(addPhoto)`, and deletes the photo files that it added if it rejects. `addPhoto(bytes, photoId)`
 * resolves to `photoId`, which defaults to a new id. It never overwrites an existing file.
 */
export async function runWithPhotoRollback({ database, services }, operation) {
  const { createId, errorReporter, photoFiles } = services
  const photoIds = []

  async function addPhoto(bytes, photoId = createId()) {
    if (await photoFiles.findPhotoUri(photoId)) return photoId
    photoIds.push(photoId)
    await photoFiles.writePhoto(photoId, bytes)
    return photoId
  }

  await saveSettings(database, { hasUncommittedPhotos: true })
  try {
    return await operation(addPhoto)
  } catch (error) {
    await Promise.allSettled(photoIds.map(photoId => photoFiles.deletePhoto(photoId)))
    throw error
  } finally {
    await saveSettings(database, { hasUncommittedPhotos: false }).catch(errorReporter.reportError)
  }
}

/** Deletes the files of a runWithPhotoRollback that a killed app left unfinished. Nothing may add a photo meanwhile. */
export async function deleteUncommittedPhotos({ database, services: { photoFiles } }) {
  const { hasUncommittedPhotos } = await getSettings(database)
  if (!hasUncommittedPhotos) return

  const photoIdsInUse = new Set(await listPhotoIdsInUse(database))
  for (const photoId of await photoFiles.listPhotoIds()) {
    if (!photoIdsInUse.has(photoId)) await photoFiles.deletePhoto(photoId)
  }
  await saveSettings(database, { hasUncommittedPhotos: false })
}
