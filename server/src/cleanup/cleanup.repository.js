import { Dependencies, Injectable } from '@nestjs/common'
import { lte } from 'drizzle-orm'
import { DATABASE } from '../database/database.module.js'
import { rateLimits, sessions, signInCodes } from '../database/schema.js'

@Injectable()
@Dependencies(DATABASE)
export class CleanupRepository {
  constructor(database) {
    this.database = database
  }

  async deleteExpiredRows() {
    const now = new Date()
    await this.database.delete(signInCodes).where(lte(signInCodes.expiresAt, now))
    await this.database.delete(sessions).where(lte(sessions.expiresAt, now))
    await this.database.delete(rateLimits).where(lte(rateLimits.expire, now))
  }
}
