import { getSettings, saveSettings } from '../../database/settingsRepository'

/**
 * What photos belong to. It is JSON, so it can be stored and be a route parameter.
 * @typedef {{ recipeId: string } | { draftId: string } | { importId: string }} PhotoTarget
 */

/** Picks images, and edits the photos of a recipe, a draft or a pending import alike. */
export class PhotoPickerStore {
  constructor({ database, services, draftStore, importStore, photoStore, recipeStore }) {
    this.database = database
    this.photoPicker = services.photoPicker
    this.draftStore = draftStore
    this.importStore = importStore
    this.photoStore = photoStore
    this.recipeStore = recipeStore
  }

  /** @param {PhotoTarget} target */
  getPhotoIds({ recipeId, draftId, importId }) {
    if (recipeId) return this.recipeStore.recipesById.get(recipeId)?.photoIds ?? []
    return (draftId ? this.draftStore.getDraft(draftId) : this.importStore.getImport(importId)).photoIds
  }

  /**
   * Resolves to the URIs of cache files. `target` is stored for recoverImages.
   * @param {{ source: 'camera' | 'library', limit: number, target: PhotoTarget }} request
   */
  async pickImages({ source, limit, target }) {
    await saveSettings(this.database, { photoPickerTarget: target })
    return source === 'camera' ? this.photoPicker.takePhoto() : this.photoPicker.chooseImages(limit)
  }

  /** Adds the images that were picked while Android destroyed the app. Resolves to their target, or null if none. */
  async recoverImages() {
    const sourceUris = await this.photoPicker.takePendingImages()
    if (sourceUris.length === 0) return null
    const { photoPickerTarget } = await getSettings(this.database)
    // A draft is stored only from its first change.
    const isDraftLost = photoPickerTarget.draftId && !this.draftStore.getDraft(photoPickerTarget.draftId)
    const target = isDraftLost ? { draftId: this.draftStore.startDraft({ origin: 'editor' }) } : photoPickerTarget
    await this.addImages(target, sourceUris)
    return target
  }

  async addImages(target, sourceUris) {
    if (target.recipeId) return this.photoStore.addPhotos(target.recipeId, sourceUris)
    const photoIds = await this.photoStore.saveImages(sourceUris)
    return this.setUnsavedPhotoIds(target, [...this.getPhotoIds(target), ...photoIds])
  }

  removePhoto(target, photoId) {
    if (target.recipeId) return this.photoStore.removePhoto(target.recipeId, photoId)
    return this.setUnsavedPhotoIds(
      target,
      this.getPhotoIds(target).filter(id => id !== photoId),
    )
  }

  setCover(target, photoId) {
    if (target.recipeId) return this.photoStore.setCover(target.recipeId, photoId)
    return this.setUnsavedPhotoIds(target, [...new Set([photoId, ...this.getPhotoIds(target)])])
  }

  setUnsavedPhotoIds({ draftId, importId }, photoIds) {
    if (draftId) return this.draftStore.updateDraft(draftId, { photoIds })
    return this.importStore.updateImport(importId, { photoIds })
  }
}
