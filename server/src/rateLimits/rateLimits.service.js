import { Dependencies, Injectable } from '@nestjs/common'
import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible'
import { DATABASE } from '../database/database.module.js'
import { rateLimits } from '../database/schema.js'
import { ApiError } from '../http/apiError.js'

/**
 * @typedef {object} RateLimitPolicy
 * @property {string} name Prefix of the policy's keys.
 * @property {number} limit Requests allowed per key in one window.
 * @property {number} windowSeconds The window starts at the key's first request.
 * @property {string} message Shown to the user who exceeds the limit.
 * @property {'rate_limited'|'quota_exceeded'} [code] Defaults to `rate_limited`.
 */

/** Fixed-window counters in PostgreSQL, shared by all instances. */
@Injectable()
@Dependencies(DATABASE)
export class RateLimitsService {
  constructor(database) {
    this.database = database
  }

  /**
   * Counts one request, and throws a 429 ApiError if it exceeds the limit.
   * @param {RateLimitPolicy} policy
   * @param {string} key Stored as given, so hash personal data first.
   */
  async consumePoint(policy, key) {
    try {
      await this.createLimiter(policy).consume(key)
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection
      // A refused request keeps no point; otherwise it would cancel the refund of a concurrent request.
      await this.refundPoint(policy, key)
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000)
      throw new ApiError(policy.code ?? 'rate_limited', policy.message, { retryAfterSeconds })
    }
  }

  /** Undoes one `consumePoint`, for a request that failed through no fault of the user. */
  async refundPoint(policy, key) {
    await this.createLimiter(policy).reward(key)
  }

  /**
   * Counts one request on each of `counters`, then runs `task`. A refusal or a failed task counts on none of them.
   * @param {{ policy: RateLimitPolicy, key: string }[]} counters
   */
  async runCounted(counters, task) {
    const consumedCounters = []
    try {
      for (const counter of counters) {
        await this.consumePoint(counter.policy, counter.key)
        consumedCounters.push(counter)
      }
      return await task()
    } catch (error) {
      for (const { policy, key } of consumedCounters) await this.refundPoint(policy, key)
      throw error
    }
  }

  createLimiter({ name, limit, windowSeconds }) {
    return new RateLimiterDrizzle({
      storeClient: this.database,
      schema: rateLimits,
      keyPrefix: name,
      points: limit,
      duration: windowSeconds,
      // CleanupService deletes expired rows.
      clearExpiredByTimeout: false,
    })
  }
}
