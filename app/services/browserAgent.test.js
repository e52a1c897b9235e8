import Constants from 'expo-constants'

import { getBrowserAgent } from './browserAgent'

jest.mock('expo-constants', () => ({ getWebViewUserAgentAsync: jest.fn() }))

test.each([
  ['Mozilla/5.0 (iPhone)', /iPhone/],
  ['Dalvik/2.1.0 (Linux; U; Android 16)', /^Mozilla.*Chrome/],
  [null, /^Mozilla.*Chrome/],
])("gives a browser's agent where the system gives %s", async (systemAgent, expectedAgent) => {
  Constants.getWebViewUserAgentAsync.mockResolvedValue(systemAgent)

  expect(await getBrowserAgent()).toMatch(expectedAgent)
})
