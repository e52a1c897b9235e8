import { createHash, timingSafeEqual } from 'node:crypto'
import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import { getBearerToken } from '../auth/getBearerToken.js'
import { ApiError } from '../http/apiError.js'

// timingSafeEqual requires inputs of equal length.
const computeDigest = text => createHash('sha256').update(text).digest()

@Injectable()
@Dependencies(ConfigService)
export class WebhookSecretGuard {
  constructor(config) {
    this.secretDigest = computeDigest(config.get('BILLING_WEBHOOK_SECRET'))
  }

  canActivate(context) {
    const token = getBearerToken(context.switchToHttp().getRequest())
    if (token && timingSafeEqual(computeDigest(token), this.secretDigest)) return true
    throw new ApiError('unauthorized', 'The bearer token must be BILLING_WEBHOOK_SECRET.')
  }
}
