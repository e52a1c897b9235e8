import { makeAutoObservable, runInAction } from 'mobx'

import { ApiError } from '../../api/ApiError'
import { deleteMedia, fetchMedia, listMediaIds, renameMedia, uploadMedia } from '../../api/mediaApi'
import * as uploadRepository from '../../database/photoUploadRepository'
import { coalesceCalls } from '../../lib/coalesceCalls'
import { UnreadableImageError } from '../../lib/UnreadableImageError'

const REJECTED_FILE_CODES = ['invalid_request', 'too_large']

/** Keeps the signed-in account's copies on the server synchronized with the photos of saved recipes. */
export class PhotoUploadStore {
  pendingCount = 0
  /** The account whose quota refused an upload. Its uploads pause until a copy is deleted or the app relaunches. */
  overQuotaAccountId = null
  /** The photos that have been looked up on the server since launch. */
  checkedPhotoIdsByAccountId = new Map()
  /** The accounts that have no copy left to fetch. */
  fetchedAccountIds = new Set()

  /** @param {(photoId: string, bytes: Uint8Array) => Promise<void>} restorePhoto Stores a fetched copy. */
  constructor({ database, services, apiClient, accountStore, settingsStore }, restorePhoto) {
    makeAutoObservable(this, { checkedPhotoIdsByAccountId: false, fetchedAccountIds: false })
    this.restorePhoto = restorePhoto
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

  /** Fetches the signed-in account's copy of a missing file, if it has one. */
  async requestCopy(photoId) {
    if (!(await uploadRepository.hasUpload(this.database, { accountId: this.accountId, photoId }))) return
    this.fetchedAccountIds.clear()
    await this.processQueue()
  }

  /** Deletes before it uploads, which frees quota. Rejects at the first failed request; the rest stay queued. */
  async syncAccount(accountId) {
    if (accountId === null) return
    let photoIds = await this.loadUploadQueue(accountId)
    if (!(await this.network.isConnected())) return
    if (await this.needsMediaIds(accountId, photoIds)) photoIds = await this.reconcileUploads(accountId)
    await this.renameLegacyUploads(accountId)
    await this.deleteOrphanedUploads(accountId)
    await this.fetchMissingFiles(accountId)
    if (photoIds.length > 0 && this.canUpload(accountId)) await this.uploadPhotos(accountId)
  }

  /** Resolves to the photos that have no known copy. */
  async loadUploadQueue(accountId) {
    const photoIds = await uploadRepository.listPhotoIdsToUpload(this.database, accountId)
    runInAction(() => (this.pendingCount = photoIds.length))
    return photoIds
  }

  /** Ends the sync once `accountId` is signed out. Another account would get a 404, which reads as a deleted copy. */
  getApiClient(accountId) {
    if (accountId !== this.accountId) throw new ApiError('cancelled')
    return this.apiClient
  }

  /** Another install can find a copy only under its photo's id. */
  async renameLegacyUploads(accountId) {
    for (const upload of await uploadRepository.listLegacyUploads(this.database, accountId)) {
      await renameMedia(this.getApiClient(accountId), upload.mediaId, upload.photoId)
      await uploadRepository.upsertUpload(this.database, { ...upload, mediaId: upload.photoId })
    }
  }

  /** Known copies are verified once per launch, and each of `photoIds` is looked up once. */
  async needsMediaIds(accountId, photoIds) {
    const checkedPhotoIds = this.checkedPhotoIdsByAccountId.get(accountId)
    if (photoIds.some(photoId => !checkedPhotoIds?.has(photoId))) return true
    if (!checkedPhotoIds && (await uploadRepository.hasAnyUpload(this.database, accountId))) return true
    return uploadRepository.hasQueuedDeletions(this.database)
  }

  /**
   * Records the copies that another install made or deleted, and those whose upload response was lost. Resolves to the
   * photos that have no copy.
   */
  async reconcileUploads(accountId) {
    const mediaIds = await listMediaIds(this.getApiClient(accountId))
    const newCopyCount = await uploadRepository.recordServerCopies(this.database, accountId, mediaIds)
    if (newCopyCount > 0) this.fetchedAccountIds.clear()
    const photoIds = await this.loadUploadQueue(accountId)
    this.checkedPhotoIdsByAccountId.set(accountId, new Set(photoIds))
    return photoIds
  }

  async fetchMissingFiles(accountId) {
    if (this.fetchedAccountIds.has(accountId)) return
    const uploadedPhotoIds = await uploadRepository.listUploadedPhotoIds(this.database, accountId)
    const storedPhotoIds = new Set(uploadedPhotoIds.length > 0 ? await this.photoFiles.listPhotoIds() : [])
    for (const photoId of uploadedPhotoIds.filter(id => !storedPhotoIds.has(id))) {
      const bytes = await fetchMedia(this.getApiClient(accountId), photoId)
      if (bytes) await this.restorePhoto(photoId, bytes)
      else await uploadRepository.deleteUpload(this.database, { accountId, photoId })
    }
    this.fetchedAccountIds.add(accountId)
  }

  canUpload(accountId) {
    return accountId === this.accountId && this.consent === true && !this.isOverQuota
  }

  async deleteOrphanedUploads(accountId) {
    for (const upload of await uploadRepository.listOrphanedUploads(this.database, accountId)) {
      if (upload.mediaId) await deleteMedia(this.getApiClient(accountId), upload.mediaId)
      await uploadRepository.deleteUpload(this.database, upload)
      runInAction(() => (this.overQuotaAccountId = null))
    }
  }

  async uploadPhotos(accountId) {
    for (const photoId of await this.loadUploadQueue(accountId)) {
      if (!this.canUpload(accountId)) return
      await this.uploadPhoto(accountId, photoId)
    }
  }

  async uploadPhoto(accountId, photoId) {
    const recordUpload = mediaId => uploadRepository.upsertUpload(this.database, { accountId, photoId, mediaId })
    try {
      const photoUri = await this.photoFiles.findPhotoUri(photoId)
      const filePart = photoUri && (await this.photoFiles.createUploadPart(photoUri))
      // The account or its consent may have changed during encoding.
      if (!this.canUpload(accountId)) return
      if (filePart) await recordUpload((await uploadMedia(this.apiClient, photoId, filePart)).id)
    } catch (error) {
      if (error.code === 'quota_exceeded') runInAction(() => (this.overQuotaAccountId = accountId))
      if (!(error instanceof UnreadableImageError) && !REJECTED_FILE_CODES.includes(error.code)) throw error
      await recordUpload(null)
    }
    runInAction(() => this.pendingCount--)
  }
}
