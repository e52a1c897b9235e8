import { makeAutoObservable, runInAction } from 'mobx'

import * as photoRepository from '../../database/photoRepository'
import { deleteMedia, fetchMedia, uploadMedia } from '../../api/mediaApi'
import { coalesceCalls } from '../../lib/coalesceCalls'
import { UnreadableImageError } from '../../lib/UnreadableImageError'

const REJECTED_FILE_CODES = ['invalid_request', 'too_large']

/** Keeps the signed-in account's copies on the server in step with the photos of saved recipes. */
export class PhotoUploadStore {
  pendingCount = 0
  /** The account whose quota refused an upload. Its uploads pause until a copy is deleted or the app relaunches. */
  overQuotaAccountId = null

  constructor({ database, services, apiClient, accountStore, settingsStore }) {
    makeAutoObservable(this)
    this.database = database
    this.photoFiles = services.photoFiles
    this.network = services.network
    this.apiClient = apiClient
    this.accountStore = accountStore
    this.settingsStore = settingsStore
    this.processQueue = coalesceCalls(() => this.syncAccount(this.accountId))
  }

  /** Null while signed out. */
  get accountId() {
    return this.accountStore.isSignedIn ? this.accountStore.account.id : null
  }

  /** The signed-in account's answer, or null. An answer never carries over to another account. */
  get consent() {
    const { isPhotoUploadAllowed, photoUploadAccountId } = this.settingsStore
    return this.accountId !== null && this.accountId === photoUploadAccountId ? isPhotoUploadAllowed : null
  }

  get needsConsent() {
    return this.accountId !== null && this.consent === null
  }

  get isOverQuota() {
    return this.accountId !== null && this.accountId === this.overQuotaAccountId
  }

  setConsent(isPhotoUploadAllowed) {
    this.overQuotaAccountId = null
    return this.settingsStore.updateSettings({ isPhotoUploadAllowed, photoUploadAccountId: this.accountId })
  }

  /** Resolves to the bytes of the signed-in account's copy, or null if it has none. */
  async fetchCopy(photoId) {
    const mediaId = await photoRepository.findMediaId(this.database, { accountId: this.accountId, photoId })
    return mediaId && fetchMedia(this.apiClient, mediaId)
  }

  /** Deletes first, which frees quota for the uploads. Rejects at the first failed request; the rest stay queued. */
  async syncAccount(accountId) {
    if (accountId === null) return
    const photoIds = this.consent ? await photoRepository.listPhotoIdsToUpload(this.database, accountId) : []
    runInAction(() => (this.pendingCount = photoIds.length))
    if (!(await this.network.isConnected())) return
    await this.deleteOrphanedUploads(accountId)
    for (const photoId of photoIds) {
      if (!this.canUpload(accountId)) return
      await this.uploadPhoto(accountId, photoId)
    }
  }

  canUpload(accountId) {
    return accountId === this.accountId && this.consent === true && !this.isOverQuota
  }

  async deleteOrphanedUploads(accountId) {
    for (const upload of await photoRepository.listOrphanedUploads(this.database, accountId)) {
      // Another account's session would get a 404, which would pass for a completed deletion.
      if (accountId !== this.accountId) return
      if (upload.mediaId) await deleteMedia(this.apiClient, upload.mediaId)
      await photoRepository.deleteUpload(this.database, upload)
      runInAction(() => (this.overQuotaAccountId = null))
    }
  }

  async uploadPhoto(accountId, photoId) {
    const recordUpload = mediaId => photoRepository.insertUpload(this.database, { accountId, photoId, mediaId })
    try {
      const photoUri = await this.photoFiles.findPhotoUri(photoId)
      const filePart = photoUri && (await this.photoFiles.createUploadPart(photoUri))
      // The account or its consent may have changed during encoding.
      if (!this.canUpload(accountId)) return
      if (filePart) await recordUpload((await uploadMedia(this.apiClient, filePart)).id)
    } catch (error) {
      if (error.code === 'quota_exceeded') runInAction(() => (this.overQuotaAccountId = accountId))
      if (!(error instanceof UnreadableImageError) && !REJECTED_FILE_CODES.includes(error.code)) throw error
      await recordUpload(null)
    }
    runInAction(() => this.pendingCount--)
  }
}
