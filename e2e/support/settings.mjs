import { replaceDatabaseName } from '../../dev/environment/database.mjs'
import { createSettings, DEFAULT_DATABASE_URL } from '../../dev/environment/settings.mjs'

const FIRST_PORT = 14000
const PORT_COUNT_PER_SLOT = 10
const MAX_SLOT = 99
const API_HOST = 'api.saltbox.test'
const FAKE_SERVER_HOST = 'fake.saltbox.test'

const slot = Number(process.env.TEST_SLOT ?? 0)
if (!Number.isInteger(slot) || slot < 0 || slot > MAX_SLOT) {
  throw new Error(`TEST_SLOT must be an integer from 0 to ${MAX_SLOT}, received "${process.env.TEST_SLOT}".`)
}

const getPort = offset => String(FIRST_PORT + slot * PORT_COUNT_PER_SLOT + offset)

export const SETTINGS = createSettings({
  PORT: getPort(0),
  FAKE_SERVER_PORT: getPort(1),
  FAKE_SMTP_PORT: getPort(2),
  APP_PORT: getPort(3),
  DATABASE_URL: replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, `saltbox_e2e_${slot}`),
  EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
  EXPO_PUBLIC_FAKE_SERVER_URL: `http://${FAKE_SERVER_HOST}`,
})

export const SERVER_URL = `http://localhost:${SETTINGS.PORT}`
export const FAKE_SERVER_URL = `http://localhost:${SETTINGS.FAKE_SERVER_PORT}`
export const APP_URL = `http://localhost:${SETTINGS.APP_PORT}`

// The bundle holds fixed host names, which Chromium maps to this slot's ports, so all slots share one Metro cache.
// No other host name resolves.
export const HOST_RESOLVER_RULES = [
  `MAP ${API_HOST} 127.0.0.1:${SETTINGS.PORT}`,
  `MAP ${FAKE_SERVER_HOST} 127.0.0.1:${SETTINGS.FAKE_SERVER_PORT}`,
  'MAP * ~NOTFOUND',
  'EXCLUDE localhost',
].join(',')
