import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import { ApiError } from '../http/apiError.js'
import { RateLimitsService } from '../rateLimits/rateLimits.service.js'
import { MAX_DAILY_REFUND_COUNT } from './limits.js'

const DAY_SECONDS = 86_400

// The provider charges for refused and cancelled calls too, so refunds have a limit of their own.
const REFUND_POLICY = { name: 'ai_refunds', limit: MAX_DAILY_REFUND_COUNT, windowSeconds: DAY_SECONDS }

@Injectable()
@Dependencies(ConfigService, RateLimitsService)
export class AiQuota {
  constructor(config, rateLimitsService) {
    this.rateLimitsService = rateLimitsService
    this.policy = {
      name: 'ai_requests',
      limit: config.get('AI_DAILY_QUOTA'),
      windowSeconds: DAY_SECONDS,
      code: 'quota_exceeded',
      message: "You've reached the daily limit for the assistant. It resets within 24 hours.",
    }
  }

  /** Runs `operation` for one request of the account's daily quota, which is refunded if `operation` throws. */
  async chargeOperation(accountId, operation) {
    await this.rateLimitsService.consumePoint(this.policy, accountId)
    try {
      return await operation()
    } catch (error) {
      await this.refundRequest(accountId)
      throw error
    }
  }

  async refundRequest(accountId) {
    try {
      await this.rateLimitsService.consumePoint(REFUND_POLICY, accountId)
    } catch (error) {
      const isRefundLimitReached = error instanceof ApiError
      if (isRefundLimitReached) return
      throw error
    }
    await this.rateLimitsService.refundPoint(this.policy, accountId)
  }
}
