// The `npm run dev` command.
import { execSync } from 'node:child_process'
import { existsSync } from 'node:fs'

import concurrently from 'concurrently'

import { createDatabaseIfMissing } from './database.mjs'
import { createSettings } from './settings.mjs'

const SETTINGS_FILE = 'server/.env'

if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE)
const settings = createSettings(process.env)
Object.assign(process.env, settings)

try {
  await createDatabaseIfMissing(settings.DATABASE_URL)
  execSync('npm run --silent migrate', { cwd: 'server', stdio: 'inherit' })
} catch (error) {
  console.error(error.message)
  process.exit(1)
}

console.log(`
Browser preview  http://localhost:${settings.APP_PORT}
Server           http://localhost:${settings.PORT}
Sample pages     http://localhost:${settings.FAKE_SERVER_PORT}/pages/
Sign-in codes are printed here. Ctrl-C stops everything.
`)

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server' },
    { name: 'fake', command: 'node dev/fakeServer/main.mjs' },
    // Expo needs the terminal itself for its QR code and key commands.
    { name: 'app', command: `expo start dev --dev-client --port ${settings.APP_PORT}`, raw: true },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: 'auto' },
)

await result.catch(() => {
  process.exitCode = 1
})
