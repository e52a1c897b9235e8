import { expect, test } from 'vitest'
import { parseSettings } from './settings.js'

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://saltbox@database.test/saltbox',
  SMTP_URL: 'smtps://saltbox@mail.test',
  MAIL_FROM: 'Saltbox <hello@saltbox.test>',
  AUTH_SECRET: 'a'.repeat(32),
  BILLING_WEBHOOK_SECRET: 'b'.repeat(32),
  MODEL_BASE_URL: 'https://model.test/v1',
  MODEL_API_KEY: 'key',
  MODEL_NAME: 'model',
}

const parseOverrides = overrides => parseSettings({ ...REQUIRED_ENVIRONMENT, ...overrides })

test('the defaults trust no proxy and allow no origin', () => {
  expect(parseOverrides({})).toMatchObject({ TRUST_PROXY_HOPS: 0, CORS_ORIGINS: [], IMPORT_ALLOWED_ORIGINS: [] })
})

test.each(Object.keys(REQUIRED_ENVIRONMENT))('%s has no default', name => {
  expect(() => parseOverrides({ [name]: undefined })).toThrow(`Invalid settings: ${name} is not set.`)
})

test.each([
  ['PORT', ' 8080\r', 8080],
  ['PORT', '', 3000],
  ['LOG_LEVEL', 'WARN', 'warn'],
  ['CORS_ORIGINS', 'http://localhost:8081/, HTTPS://App.test:443,', ['http://localhost:8081', 'https://app.test']],
])('%s = %j is read as %j', (name, value, expected) => {
  expect(parseOverrides({ [name]: value })[name]).toEqual(expected)
})

test.each([
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['PORT', '65536', 'must be an integer from 0 to 65535'],
  ['TRUST_PROXY_HOPS', '1.5', 'must be an integer from 0 to 10'],
  ['DATABASE_URL', 'mysql://saltbox:password@database.test', 'must be a postgres:// URL'],
  ['SMTP_URL', 'mail.test:587', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Saltbox', 'must contain an email address'],
  ['AUTH_SECRET', 'a'.repeat(31), 'must have at least 32 characters'],
  ['CORS_ORIGINS', '*, app.test', 'must be a comma-separated list of http:// or https:// origins'],
  ['LOG_LEVEL', 'verbose', 'must be silent, error, warn, info or debug'],
])('%s = %j is refused without repeating the value', (name, value, problem) => {
  expect(() => parseOverrides({ [name]: value })).toThrow(new Error(`Invalid settings: ${name} ${problem}.`))
})

test('one line names every invalid setting', () => {
  expect(() => parseOverrides({ MAIL_FROM: '', MODEL_NAME: ' ' })).toThrow(
    'Invalid settings: MAIL_FROM is not set; MODEL_NAME is not set.',
  )
})
