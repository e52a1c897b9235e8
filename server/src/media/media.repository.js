import { Dependencies, Injectable } from '@nestjs/common'
import { and, eq, ne, sql } from 'drizzle-orm'
import { DATABASE } from '../database/database.module.js'
import { runTransaction } from '../database/runTransaction.js'
import { accounts, photos } from '../database/schema.js'

const matchOwnedPhoto = (accountId, photoId) => and(eq(photos.accountId, accountId), eq(photos.id, photoId))

/** Serializes the writes of one account until `transaction` ends. Returns whether the account exists. */
async function lockAccount(transaction, accountId) {
  const rows = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update')
  return rows.length > 0
}

async function hasPhoto(database, accountId, photoId) {
  return (await database.$count(photos, matchOwnedPhoto(accountId, photoId))) > 0
}

@Injectable()
@Dependencies(DATABASE)
export class MediaRepository {
  constructor(database) {
    this.database = database
  }

  /**
   * Leaves an existing photo with the same `id` unchanged.
   * @returns {Promise<{ refusal?: 'account_deleted'|'quota_exceeded' }>}
   */
  insertPhotoWithinQuota({ accountId, id, content }, quotaBytes) {
    return runTransaction(this.database, async transaction => {
      // Without the lock, two uploads could count the same free space.
      if (!(await lockAccount(transaction, accountId))) return { refusal: 'account_deleted' }
      if (await hasPhoto(transaction, accountId, id)) return {}

      const [{ usedBytes }] = await transaction
        .select({ usedBytes: sql`coalesce(sum(octet_length(${photos.content})), 0)`.mapWith(Number) })
        .from(photos)
        .where(eq(photos.accountId, accountId))
      if (usedBytes + content.length > quotaBytes) return { refusal: 'quota_exceeded' }

      await transaction.insert(photos).values({ accountId, id, content })
      return {}
    })
  }

  async listPhotoIds(accountId) {
    const rows = await this.database.select({ id: photos.id }).from(photos).where(eq(photos.accountId, accountId))
    return rows.map(row => row.id)
  }

  /** If another photo has `newId`, that one is kept and this one deleted. Returns whether the account had `photoId`. */
  renamePhoto(accountId, photoId, newId) {
    return runTransaction(this.database, async transaction => {
      await lockAccount(transaction, accountId)
      const isIdTaken = await transaction.$count(photos, and(matchOwnedPhoto(accountId, newId), ne(photos.id, photoId)))
      const statement = isIdTaken ? transaction.delete(photos) : transaction.update(photos).set({ id: newId })
      const { rowCount } = await statement.where(matchOwnedPhoto(accountId, photoId))
      return rowCount > 0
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
