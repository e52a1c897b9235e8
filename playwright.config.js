import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/findChromium'
import { APP_URL, FAKE_SERVER_URL, HOST_RESOLVER_RULES, SERVER_URL, SETTINGS } from './e2e/support/settings.mjs'

const COLD_START_TIMEOUT_MS = 600_000

export default defineConfig({
  testDir: 'e2e',
  // All tests share one database and one fake model mode.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-gpu', `--host-resolver-rules=${HOST_RESOLVER_RULES}`],
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'node ../e2e/support/recreateDatabase.mjs && npm run build && npm run migrate && npm start',
      cwd: 'server',
      url: `${SERVER_URL}/health`,
    },
    { name: 'fake', command: 'node dev/fakeServer/main.mjs', url: `${FAKE_SERVER_URL}/pages/` },
    { name: 'app', command: 'node e2e/support/serveApp.mjs', url: APP_URL },
  ].map(server => ({ ...server, env: SETTINGS, timeout: COLD_START_TIMEOUT_MS })),
})
