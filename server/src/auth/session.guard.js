import { Dependencies, Injectable } from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import { ApiError } from '../http/apiError.js'
import { SkipSessionGuard } from './auth.decorators.js'
import { AuthService } from './auth.service.js'
import { getBearerToken } from './getBearerToken.js'

/** Global guard: denies a request without a valid session token, and sets `request.account` otherwise. */
@Injectable()
@Dependencies(Reflector, AuthService)
export class SessionGuard {
  constructor(reflector, authService) {
    this.reflector = reflector
    this.authService = authService
  }

  async canActivate(context) {
    if (this.reflector.getAllAndOverride(SkipSessionGuard, [context.getHandler(), context.getClass()])) return true

    const request = context.switchToHttp().getRequest()
    const token = getBearerToken(request)
    request.account = token && (await this.authService.authenticateToken(token))
    if (!request.account) throw new ApiError('unauthorized', 'Sign in to continue.')
    return true
  }
}
