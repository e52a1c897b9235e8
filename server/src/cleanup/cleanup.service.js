import { Dependencies, Injectable, Logger } from '@nestjs/common'
import { Interval } from '@nestjs/schedule'
import { CleanupRepository } from './cleanup.repository.js'

const CLEANUP_INTERVAL_MS = 15 * 60_000

/** Deletes expired rows at start-up and periodically. The deletion is idempotent, so every instance runs it. */
@Injectable()
@Dependencies(CleanupRepository)
export class CleanupService {
  constructor(cleanupRepository) {
    this.cleanupRepository = cleanupRepository
    this.logger = new Logger(CleanupService.name)
  }

  async onApplicationBootstrap() {
    await this.runCleanup()
  }

  @Interval(CLEANUP_INTERVAL_MS)
  async runCleanup() {
    try {
      await this.cleanupRepository.deleteExpiredRows()
    } catch (error) {
      this.logger.warn(error)
    }
  }
}
