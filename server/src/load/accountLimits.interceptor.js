import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import { Reflector } from '@nestjs/core'
import { finalize, from, switchMap } from 'rxjs'
import { ApiError } from '../http/apiError.js'
import { RateLimitsService } from '../rateLimits/rateLimits.service.js'
import { AccountLimits } from './accountLimits.decorator.js'

const RETRY_AFTER_SECONDS = 2
const HOUR_SECONDS = 3600

function createRefusal(message) {
  return new ApiError('rate_limited', message, { retryAfterSeconds: RETRY_AFTER_SECONDS })
}

/**
 * Enforces AccountLimits before the body is read. A request stays in flight until its handler settles, since work can
 * continue after the client has disconnected.
 */
@Injectable()
@Dependencies(Reflector, ConfigService, RateLimitsService)
export class AccountLimitsInterceptor {
  constructor(reflector, config, rateLimitsService) {
    this.reflector = reflector
    this.config = config
    this.rateLimitsService = rateLimitsService
    /** @type {Map<Function, string[]>} The account id of each request in flight, by route handler. */
    this.accountIdsByHandler = new Map()
  }

  intercept(context, next) {
    const handler = context.getHandler()
    const limits = this.reflector.get(AccountLimits, handler)
    if (!limits) return next.handle()

    const accountId = context.switchToHttp().getRequest().account.id
    const releaseSlot = this.acquireSlot(handler, accountId, limits)
    return from(this.countRequest(accountId, limits)).pipe(
      switchMap(() => next.handle()),
      finalize(releaseSlot),
    )
  }

  acquireSlot(handler, accountId, { maxPerAccount, maxPerInstance }) {
    const accountIds = this.accountIdsByHandler.get(handler) ?? []
    if (accountIds.filter(id => id === accountId).length >= maxPerAccount) {
      throw createRefusal("We're still working on what you sent before. Try again in a moment.")
    }
    if (accountIds.length >= maxPerInstance) throw createRefusal("We're very busy right now. Try again in a moment.")
    accountIds.push(accountId)
    this.accountIdsByHandler.set(handler, accountIds)
    return () => accountIds.splice(accountIds.indexOf(accountId), 1)
  }

  async countRequest(accountId, { hourlyLimit }) {
    if (!hourlyLimit) return
    const { name, settingName, message } = hourlyLimit
    const policy = { name, message, limit: this.config.get(settingName), windowSeconds: HOUR_SECONDS }
    await this.rateLimitsService.consumePoint(policy, accountId)
  }
}
