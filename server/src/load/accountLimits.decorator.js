import { Reflector } from '@nestjs/core'

/**
 * @typedef {object} AccountLimits
 * @property {number} maxPerAccount Requests of one account in flight on this instance.
 * @property {number} maxPerInstance Requests of all accounts in flight on this instance.
 * @property {{ name: string, settingName: string, message: string }} [hourlyLimit] Counts the requests of an account
 *   across all instances, valid or not, up to the value of the setting.
 */

/** `@AccountLimits(limits)` bounds the work that a route with a session accepts. */
export const AccountLimits = Reflector.createDecorator()
