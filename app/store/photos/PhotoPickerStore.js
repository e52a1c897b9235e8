import { getSettings, saveSettings } from '../../database/settingsRepository'

/**
 * What photos belong to. It is JSON, so it can be stored and be a route parameter.
 * @typedef {{ recipeId: string } | { draftId: string } | { importId: string }} PhotoOwner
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

  /** @param {PhotoOwner} owner */
  getPhotoIds({ recipeId, draftId, importId }) {
    if (recipeId) return this.recipeStore.recipesById.get(recipeId)?.photoIds ?? []
    return (draftId ? this.draftStore.getDraft(draftId) : this.importStore.getImport(importId)).photoIds
  }

  /**
   * Resolves to the URIs of cache files. `owner` is stored for recoverImages.
   * @param {{ source: 'camera' | 'library', limit: number, owner: PhotoOwner }} request
   */
  async pickImages({ source, limit, owner }) {
    await saveSettings(this.database, { pickedPhotoOwner: owner })
    return source === 'camera' ? this.photoPicker.takePhoto() : this.photoPicker.chooseImages(limit)
  }

  /** Adds the images that were picked while Android destroyed the app. Resolves to their owner, or null if none. */
  async recoverImages() {
    const sourceUris = await this.photoPicker.takePendingImages()
    if (sourceUris.length === 0) return null
    const { pickedPhotoOwner } = await getSettings(this.database)
    // A draft is stored only from its first change.
    const isDraftLost = pickedPhotoOwner.draftId && !this.draftStore.getDraft(pickedPhotoOwner.draftId)
    const owner = isDraftLost ? { draftId: this.draftStore.startDraft({ origin: 'editor' }) } : pickedPhotoOwner
    await this.addImages(owner, sourceUris)
    return owner
  }

  async addImages(owner, sourceUris) {
    if (owner.recipeId) return this.photoStore.addPhotos(owner.recipeId, sourceUris)
    const photoIds = await this.photoStore.saveImages(sourceUris)
    return this.setUnsavedPhotoIds(owner, [...this.getPhotoIds(owner), ...photoIds])
  }

  removePhoto(owner, photoId) {
    if (owner.recipeId) return this.photoStore.removePhoto(owner.recipeId, photoId)
    return this.setUnsavedPhotoIds(
      owner,
      this.getPhotoIds(owner).filter(id => id !== photoId),
    )
  }

  setCover(owner, photoId) {
    if (owner.recipeId) return this.photoStore.setCover(owner.recipeId, photoId)
    return this.setUnsavedPhotoIds(owner, [...new Set([photoId, ...this.getPhotoIds(owner)])])
  }

  setUnsavedPhotoIds({ draftId, importId }, photoIds) {
    if (draftId) return this.draftStore.updateDraft(draftId, { photoIds })
    return this.importStore.updateImport(importId, { photoIds })
  }
}
