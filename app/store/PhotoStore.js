import { makeAutoObservable, runInAction } from 'mobx'

import { ApiError } from '../api/ApiError'
import { deleteDownload, isPhotoInUse, replaceRecipePhoto } from '../database/photoRepository'
import { coalesceCalls } from '../lib/coalesceCalls'
import { UnreadableImageError } from '../lib/UnreadableImageError'
import { DownloadQueue } from './photos/DownloadQueue'
import { PhotoUploadStore } from './photos/PhotoUploadStore'

/** The photo files of saved recipes. A file never changes: a new photo gets a new id. */
export class PhotoStore {
  /** @type {Map<string, string | null>} The photos that screens have asked for. Null marks a missing file. */
  urisByPhotoId = new Map()

  constructor({ database, services, apiClient, accountStore, settingsStore }) {
    makeAutoObservable(this)
    this.database = database
    this.createId = services.createId
    this.errorReporter = services.errorReporter
    this.photoFiles = services.photoFiles
    this.uploadStore = new PhotoUploadStore({ database, services, apiClient, accountStore, settingsStore })
    this.downloadQueue = new DownloadQueue({ database, services }, (recipeId, bytes) =>
      this.saveDownload(recipeId, bytes),
    )
    this.restoreMissingPhotos = coalesceCalls(async () => {
      for (const [photoId, uri] of [...this.urisByPhotoId]) {
        if (uri === null) await this.restorePhoto(photoId).catch(error => this.reportSyncError(error))
      }
    })
  }

  /** Adds `photoId` to `urisByPhotoId`, and fetches the server's copy if the file is missing. */
  async loadPhoto(photoId) {
    if (this.urisByPhotoId.has(photoId)) return
    if ((await this.refreshUri(photoId)) === null) await this.restoreMissingPhotos()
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

  setPhoto(recipeId, sourceUri) {
    return this.addPhoto(recipeId, async photoId => {
      await this.photoFiles.saveImage(photoId, sourceUri)
      return this.database.runTransaction(transaction => replaceRecipePhoto(transaction, recipeId, photoId))
    })
  }

  async removePhoto(recipeId) {
    await this.releaseRecipe(recipeId)
  }

  /** Deletes the recipe's photo file. The server's copy is deleted by the next sync. */
  async releaseRecipe(recipeId) {
    const photoId = await this.database.runTransaction(transaction => replaceRecipePhoto(transaction, recipeId, null))
    await this.deleteFile(photoId)
  }

  /** Queues `imageUrl` as the recipe's photo. It does not wait for the download, and never rejects. */
  async importPhoto(recipeId, imageUrl) {
    await this.downloadQueue.enqueueDownload(recipeId, imageUrl).catch(this.errorReporter.reportError)
  }

  /** Works through the queued downloads, deletions, uploads and restores. It never rejects. */
  async syncPhotos() {
    const tasks = [this.downloadQueue.processQueue(), this.uploadStore.processQueue(), this.restoreMissingPhotos()]
    await Promise.all(tasks.map(task => task.catch(error => this.reportSyncError(error))))
  }

  /** A failed request is expected, and its work stays queued. */
  reportSyncError(error) {
    if (!(error instanceof ApiError)) this.errorReporter.reportError(error)
  }

  saveDownload(recipeId, bytes) {
    return this.addPhoto(recipeId, async photoId => {
      await this.photoFiles.writePhoto(photoId, bytes)
      await this.photoFiles.saveImage(photoId, await this.photoFiles.findPhotoUri(photoId))
      return this.database.runTransaction(async transaction => {
        // Setting a photo or purging the recipe during the download has cancelled it.
        const isPending = await deleteDownload(transaction, recipeId)
        return isPending ? replaceRecipePhoto(transaction, recipeId, photoId) : photoId
      })
    })
  }

  /** `storePhoto(photoId)` writes the file and the recipe row, and resolves to the photo id that is left unused. */
  async addPhoto(recipeId, storePhoto) {
    const photoId = this.createId()
    let unusedPhotoId = photoId
    try {
      unusedPhotoId = await storePhoto(photoId)
    } finally {
      await this.deleteFile(unusedPhotoId)
    }
  }

  async restorePhoto(photoId) {
    const bytes = await this.uploadStore.fetchCopy(photoId)
    if (!bytes || !(await isPhotoInUse(this.database, photoId))) return
    await this.photoFiles.writePhoto(photoId, bytes)
    await this.refreshUri(photoId)
  }

  async refreshUri(photoId) {
    const uri = await this.photoFiles.findPhotoUri(photoId)
    runInAction(() => this.urisByPhotoId.set(photoId, uri))
    return uri
  }

  async deleteFile(photoId) {
    if (photoId === null) return
    this.urisByPhotoId.delete(photoId)
    await this.photoFiles.deletePhoto(photoId)
  }
}
