import { Dependencies, Injectable } from '@nestjs/common'
import { and, eq, sql } from 'drizzle-orm'
import { DATABASE } from '../database/database.module.js'
import { runTransaction } from '../database/runTransaction.js'
import { accounts, photos } from '../database/schema.js'

const matchOwnedPhoto = (accountId, photoId) => and(eq(photos.accountId, accountId), eq(photos.id, photoId))

@Injectable()
@Dependencies(DATABASE)
export class MediaRepository {
  constructor(database) {
    this.database = database
  }

  /** @returns {Promise<{ id: string } | { refusal: 'account_deleted'|'quota_exceeded' }>} */
  insertPhotoWithinQuota(accountId, content, quotaBytes) {
    return runTransaction(this.database, async transaction => {
      // The row lock serializes one account's uploads, so that no two of them count the same free space.
      const [account] = await transaction
        .select({ id: accounts.id })
        .from(accounts)
        .where(eq(accounts.id, accountId))
        .for('no key update')
      if (!account) return { refusal: 'account_deleted' }

      const [{ usedBytes }] = await transaction
        .select({ usedBytes: sql`coalesce(sum(octet_length(${photos.content})), 0)`.mapWith(Number) })
        .from(photos)
        .where(eq(photos.accountId, accountId))
      if (usedBytes + content.length > quotaBytes) return { refusal: 'quota_exceeded' }

      const [photo] = await transaction.insert(photos).values({ accountId, content }).returning({ id: photos.id })
      return photo
    })
  }

  async findPhotoContent(accountId, photoId) {
    const [photo] = await this.database
      .select({ content: photos.content })
      .from(photos)
      .where(matchOwnedPhoto(accountId, photoId))
    return photo?.content ?? null
  }

  /** Returns whether the account had the photo. */
  async deletePhoto(accountId, photoId) {
    const { rowCount } = await this.database.delete(photos).where(matchOwnedPhoto(accountId, photoId))
    return rowCount > 0
  }
}
