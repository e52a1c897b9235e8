import { Dependencies, Injectable } from '@nestjs/common'
import { sql } from 'drizzle-orm'
import { DATABASE } from '../database/database.module.js'

@Injectable()
@Dependencies(DATABASE)
export class HealthRepository {
  constructor(database) {
    this.database = database
  }

  async pingDatabase() {
    await this.database.execute(sql`select 1`)
  }
}
