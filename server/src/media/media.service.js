import { randomUUID } from 'node:crypto'
import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import { ApiError } from '../http/apiError.js'
import { encodePhoto } from './encodePhoto.js'
import { MEGABYTE } from './media.constants.js'
import { createPhotoNotFoundError } from './media.errors.js'
import { MediaRepository } from './media.repository.js'

@Injectable()
@Dependencies(ConfigService, MediaRepository)
export class MediaService {
  constructor(config, mediaRepository) {
    this.quotaMb = config.get('MEDIA_QUOTA_MB')
    this.mediaRepository = mediaRepository
  }

  async createPhoto(accountId, upload, id = randomUUID()) {
    if (!upload?.length) throw new ApiError('invalid_request', 'No photo was attached.')

    const content = await encodePhoto(upload)
    const { refusal } = await this.mediaRepository.insertPhotoWithinQuota(
      { accountId, id, content },
      this.quotaMb * MEGABYTE,
    )
    if (refusal === 'account_deleted') throw new ApiError('unauthorized', 'This account has been deleted.')
    if (refusal === 'quota_exceeded') {
      throw new ApiError(
        'quota_exceeded',
        `Your ${this.quotaMb} MB of photo storage is full. Remove some photos first.`,
      )
    }
    return { id }
  }

  async listPhotos(accountId) {
    return { ids: await this.mediaRepository.listPhotoIds(accountId) }
  }

  async renamePhoto(accountId, photoId, newId) {
    if (!(await this.mediaRepository.renamePhoto(accountId, photoId, newId))) throw createPhotoNotFoundError()
  }

  async getPhotoContent(accountId, photoId) {
    const content = await this.mediaRepository.findPhotoContent(accountId, photoId)
    if (!content) throw createPhotoNotFoundError()
    return content
  }

  async deletePhoto(accountId, photoId) {
    if (!(await this.mediaRepository.deletePhoto(accountId, photoId))) throw createPhotoNotFoundError()
  }
}
