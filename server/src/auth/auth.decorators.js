import { applyDecorators, createParamDecorator } from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import { ApiSecurity } from '@nestjs/swagger'
import { getBearerToken } from './getBearerToken.js'

/** Exempts a route or a controller from the global session guard, for one that has its own guard. */
export const SkipSessionGuard = Reflector.createDecorator()

/** Marks a route or a controller that requires no credentials. */
export const Public = () => applyDecorators(SkipSessionGuard(), ApiSecurity({}))

/** Binds the session's Account: `{ id, email, entitlement }`. */
export const CurrentAccount = createParamDecorator((_, context) => context.switchToHttp().getRequest().account)

export const BearerToken = createParamDecorator((_, context) => getBearerToken(context.switchToHttp().getRequest()))
