import { z } from 'zod'
import { planEnum } from '../database/schema.js'

const MAX_EMAIL_LENGTH = 254
const INVISIBLE_CHARACTERS = /\p{Cf}/gu

/** Accepts an address as typed or pasted, and outputs the form that identifies the account. */
export const emailSchema = z
  .string("That doesn't look like an email address. Check it and try again.")
  .overwrite(email => email.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase())
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(z.regexes.html5Email)
  .refine(email => email.lastIndexOf('.') > email.indexOf('@'))

export const planSchema = z.enum(planEnum.enumValues)

const entitlementSchema = z
  .object({ plan: planSchema, expiresAt: z.iso.datetime().nullable() })
  .meta({ id: 'Entitlement', description: '`plan` is `free` once `expiresAt` has passed.' })

export const accountSchema = z
  .object({ id: z.uuid(), email: z.string(), entitlement: entitlementSchema })
  .meta({ id: 'Account' })
