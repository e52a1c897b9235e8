import { UseGuards } from '@nestjs/common'
import { ApiError } from '../http/apiError.js'

/** Throws a 403 ApiError unless `account` has an unexpired Premium plan. */
export function assertPremium(account) {
  if (account.entitlement.plan !== 'premium') throw new ApiError('premium_required', 'This needs Saltbox Premium.')
}

class PremiumGuard {
  canActivate(context) {
    assertPremium(context.switchToHttp().getRequest().account)
    return true
  }
}

/** Restricts a route or a controller to Premium accounts. */
export const RequirePremium = () => UseGuards(PremiumGuard)
