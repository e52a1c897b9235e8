import { ApiError } from '../../api/ApiError'
import { downloadImage } from '../../api/downloadImage'
import { deleteDownload, insertDownload, listDownloads } from '../../database/photoDownloadRepository'
import { coalesceCalls } from '../../lib/coalesceCalls'
import { UnreadableImageError } from '../../lib/UnreadableImageError'

const RETRY_PERIOD_MS = 7 * 24 * 60 * 60 * 1000

/** Downloads the images of imported pages. The queue is in SQLite, so it survives a relaunch. */
export class DownloadQueue {
  processQueue = coalesceCalls(async () => {
    for (const download of await listDownloads(this.database)) {
      if (await this.network.isConnected()) await this.attemptDownload(download)
    }
  })

  /** @param {(recipeId: string, bytes: Uint8Array) => Promise<void>} saveDownload Must dequeue the download. */
  constructor({ database, services }, saveDownload) {
    this.database = database
    this.network = services.network
    this.saveDownload = saveDownload
  }

  enqueueDownload(recipeId, imageUrl) {
    return insertDownload(this.database, { recipeId, imageUrl, createdAt: new Date().toISOString() })
  }

  async attemptDownload({ recipeId, imageUrl, createdAt }) {
    try {
      const bytes = await downloadImage(imageUrl)
      if (bytes) return await this.saveDownload(recipeId, bytes)
    } catch (error) {
      const isRetryable = error instanceof ApiError
      if (!isRetryable && !(error instanceof UnreadableImageError)) throw error
      if (isRetryable && Date.now() - Date.parse(createdAt) < RETRY_PERIOD_MS) return
    }
    await deleteDownload(this.database, recipeId)
  }
}
