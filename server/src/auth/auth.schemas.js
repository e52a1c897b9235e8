import { z } from 'zod'
import { accountSchema, emailSchema } from '../accounts/accounts.schemas.js'
import { CODE_DIGIT_COUNT } from './auth.constants.js'

// Spaces, dashes and invisible formatting characters.
const CODE_SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu

const codeSchema = z
  .string(`Enter the ${CODE_DIGIT_COUNT}-digit code from the email.`)
  .overwrite(code => code.normalize('NFKC').replace(CODE_SEPARATORS, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`))

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' })

export const sessionRequestSchema = z.object({ email: emailSchema, code: codeSchema }).meta({ id: 'SessionRequest' })

export const sessionSchema = z.object({ token: z.string(), account: accountSchema }).meta({ id: 'Session' })
