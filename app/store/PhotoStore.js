import { makeAutoObservable, runInAction } from 'mobx'

import { ApiError } from '../api/ApiError'
import { deleteDownload } from '../database/photoDownloadRepository'
import {
  addRecipePhotos,
  listUnsavedPhotoIds,
  selectUnusedPhotoIds,
  updateRecipePhotos,
} from '../database/photoRepository'
import { UnreadableImageError } from '../lib/UnreadableImageError'
import { DownloadQueue } from './photos/DownloadQueue'
import { PhotoUploadStore } from './photos/PhotoUploadStore'

/** The photo files of recipes, drafts and pending imports. A file never changes: a new photo gets a new id. */
export class PhotoStore {
  /** @type {Map<string, string | null>} The photos that screens have asked for. Null marks a missing file. */
  urisByPhotoId = new Map()
  /** The photos of drafts and pending imports, as of the last commit. */
  unsavedPhotoIds = []

  constructor({ database, services, apiClient, accountStore, settingsStore }) {
    makeAutoObservable(this, { unsavedPhotoIds: false })
    this.database = database
    this.createId = services.createId
    this.errorReporter = services.errorReporter
    this.photoFiles = services.photoFiles
    this.uploadStore = new PhotoUploadStore(
      { database, services, apiClient, accountStore, settingsStore },
      (photoId, bytes) => this.restorePhoto(photoId, bytes),
    )
    this.downloadQueue = new DownloadQueue({ database, services }, (recipeId, bytes) =>
      this.saveDownload(recipeId, bytes),
    )
    database.subscribe(['drafts', 'pendingImports'], () => this.trackUnsavedPhotos())
    database.subscribe(['recipePhotos'], () => this.refreshMissingUris())
  }

  /** Deletes the files that drafts and pending imports have dropped since the last call, unless a recipe took them. */
  async trackUnsavedPhotos() {
    const photoIds = await listUnsavedPhotoIds(this.database)
    const droppedPhotoIds = this.unsavedPhotoIds.filter(photoId => !photoIds.includes(photoId))
    this.unsavedPhotoIds = photoIds
    await this.deleteUnusedFiles(droppedPhotoIds)
  }

  /** Adds `photoId` to `urisByPhotoId`, and fetches the server's copy if the file is missing. */
  async loadPhoto(photoId) {
    if (this.urisByPhotoId.get(photoId)) return
    if (await this.refreshUri(photoId)) return
    await this.uploadStore.requestCopy(photoId).catch(error => this.reportSyncError(error))
  }

  /** Resolves to null if the file is missing or unreadable. */
  async createDataUri(photoId, maxDimension) {
    const photoUri = await this.photoFiles.findPhotoUri(photoId)
    try {
      return photoUri && (await this.photoFiles.createDataUri(photoUri, maxDimension))
    } catch (error) {
      if (error instanceof UnreadableImageError) return null
      throw error
    }
  }

  /** Stores each image as a photo file, or none if one fails. Resolves to their ids, for a draft or pending import. */
  async saveImages(sourceUris) {
    const photoIds = sourceUris.map(() => this.createId())
    try {
      // One at a time, since a decoded camera photo takes about 50 MB.
      for (const [index, photoId] of photoIds.entries()) await this.photoFiles.saveImage(photoId, sourceUris[index])
      return photoIds
    } catch (error) {
      await this.deleteUnusedFiles(photoIds)
      throw error
    }
  }

  /** Appends the images at `sourceUris` to the recipe's photos. */
  async addPhotos(recipeId, sourceUris) {
    const photoIds = await this.saveImages(sourceUris)
    try {
      await this.database.runTransaction(transaction => addRecipePhotos(transaction, recipeId, photoIds))
    } finally {
      await this.deleteUnusedFiles(photoIds)
    }
  }

  setCover(recipeId, photoId) {
    return this.updatePhotos(recipeId, photoIds => (photoIds.includes(photoId) ? [photoId, ...photoIds] : photoIds))
  }

  /** Deletes the file. The server's copy is deleted by the next sync. */
  removePhoto(recipeId, photoId) {
    return this.updatePhotos(recipeId, photoIds => photoIds.filter(id => id !== photoId))
  }

  releaseRecipe(recipeId) {
    return this.updatePhotos(recipeId, () => [])
  }

  /** Queues `imageUrl` as a photo of the recipe. It does not wait for the download, and never rejects. */
  async importPhoto(recipeId, imageUrl) {
    await this.downloadQueue.enqueueDownload(recipeId, imageUrl).catch(this.errorReporter.reportError)
  }

  /** Works through the queued downloads, deletions, uploads and restores. It never rejects. */
  async syncPhotos() {
    const tasks = [this.downloadQueue.processQueue(), this.uploadStore.processQueue()]
    await Promise.all(tasks.map(task => task.catch(error => this.reportSyncError(error))))
  }

  /** A failed request is expected, and its work stays queued. */
  reportSyncError(error) {
    if (!(error instanceof ApiError)) this.errorReporter.reportError(error)
  }

  async saveDownload(recipeId, bytes) {
    const photoId = this.createId()
    try {
      await this.photoFiles.writePhoto(photoId, bytes)
      await this.photoFiles.saveImage(photoId, await this.photoFiles.findPhotoUri(photoId))
      await this.database.runTransaction(async transaction => {
        await deleteDownload(transaction, recipeId)
        await addRecipePhotos(transaction, recipeId, [photoId])
      })
    } finally {
      await this.deleteUnusedFiles([photoId])
    }
  }

  async updatePhotos(recipeId, getPhotoIds) {
    const previousPhotoIds = await this.database.runTransaction(transaction =>
      updateRecipePhotos(transaction, recipeId, getPhotoIds),
    )
    await this.deleteUnusedFiles(previousPhotoIds)
  }

  async restorePhoto(photoId, bytes) {
    await this.photoFiles.writePhoto(photoId, bytes)
    await this.refreshUri(photoId)
    await this.deleteUnusedFiles([photoId])
  }

  async refreshUri(photoId) {
    const uri = await this.photoFiles.findPhotoUri(photoId)
    runInAction(() => this.urisByPhotoId.set(photoId, uri))
    return uri
  }

  /** A restore or an import may have written a file that was missing. */
  async refreshMissingUris() {
    for (const [photoId, uri] of [...this.urisByPhotoId]) {
      if (uri === null) await this.refreshUri(photoId)
    }
  }

  async deleteUnusedFiles(photoIds) {
    if (photoIds.length === 0) return
    for (const photoId of await selectUnusedPhotoIds(this.database, photoIds)) {
      runInAction(() => this.urisByPhotoId.delete(photoId))
      await this.photoFiles.deletePhoto(photoId)
    }
  }
}
