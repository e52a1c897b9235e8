import { test as baseTest, expect } from '@playwright/test'

import { truncateTables } from '../../dev/environment/database.mjs'
import { FakeServerClient } from './FakeServerClient'
import { SETTINGS } from './settings.mjs'

/** Each test starts with a fresh install, an empty server database and the fake model in its normal mode. */
export const test = baseTest.extend({
  fakeServer: ({ request }, runTest) => runTest(new FakeServerClient(request)),

  resetServers: [
    async ({ fakeServer }, runTest) => {
      await Promise.all([truncateTables(SETTINGS.DATABASE_URL), fakeServer.resetModel()])
      await runTest()
    },
    { auto: true },
  ],

  context: async ({ context }, runTest) => {
    const pageErrors = []
    context.on('weberror', webError => pageErrors.push(webError.error().stack || webError.error().message))
    await runTest(context)
    expect(pageErrors, 'Uncaught page errors').toEqual([])
  },
})

export { expect }
