import { z } from 'zod'

const MIN_SECRET_LENGTH = 32
const HTTP_PROTOCOL = /^https?$/
const REASONING_EFFORTS = ['none', 'minimal', 'low', 'medium', 'high', 'xhigh']

const text = z.string()
const secret = text.min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
const logLevel = z.enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
const reasoningEffort = z.enum(REASONING_EFFORTS, `must be one of ${REASONING_EFFORTS.join(', ')}`)
const mailbox = text.includes('@', 'must contain an email address')
const origin = z
  .url({ protocol: HTTP_PROTOCOL, error: 'must be a comma-separated list of http:// or https:// origins' })
  .transform(url => new URL(url).origin)
const originList = text
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(origin))
  .default([])

function createIntegerSchema(min, max = 2 ** 31 - 1) {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max)
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
})

const settingsSchema = databaseSettingsSchema.extend({
  PORT: createIntegerSchema(0, 65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: mailbox,
  REPORT_EMAIL: mailbox.optional(),
  AUTH_SECRET: secret,
  BILLING_WEBHOOK_SECRET: secret,
  MODEL_BASE_URL: z.url({ protocol: HTTP_PROTOCOL, error: 'must be an http:// or https:// URL' }),
  MODEL_API_KEY: text,
  MODEL_NAME: text,
  MODEL_REASONING_EFFORT: text.toLowerCase().pipe(reasoningEffort).optional(),
  CORS_ORIGINS: originList,
  TRUST_PROXY_HOPS: createIntegerSchema(0, 10).default(0),
  IMPORT_ALLOWED_ORIGINS: originList,
  LOG_LEVEL: text.toLowerCase().pipe(logLevel).default('info'),
  AI_DAILY_QUOTA: createIntegerSchema(1).default(200),
  IMPORT_HOURLY_LIMIT: createIntegerSchema(1).default(120),
  UPLOAD_HOURLY_LIMIT: createIntegerSchema(1).default(1000),
  SIGN_IN_HOURLY_LIMIT_PER_EMAIL: createIntegerSchema(1).default(5),
  SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: createIntegerSchema(1).default(30),
  MEDIA_QUOTA_MB: createIntegerSchema(1).default(1024),
})

/**
 * Validates environment variables. Values are trimmed, and a blank value counts as unset.
 * @throws {Error} One line that names every invalid variable and none of their values.
 */
export function parseSettings(environment, schema = settingsSchema) {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, environment[name]?.trim() || undefined]),
  )
  const result = schema.safeParse(values)
  if (result.success) return result.data

  const problems = result.error.issues.map(
    ({ path: [name], message }) => `${name} ${values[name] ? message : 'is not set'}`,
  )
  throw new Error(`Invalid settings: ${[...new Set(problems)].join('; ')}.`)
}
