import * as Sentry from '@sentry/react-native'

import { UserFacingError } from '../lib/errors'
import { createErrorReporter } from './errorReporter'

const DSN = 'https://publickey@sentry.invalid/1'
const PRIVATE_TEXT = '3 tbsp tahini breaks Sesame allergy (Maya)'

const mockEnvelopes = []

// The real SDK, with a transport that records what it would send.
jest.mock('@sentry/react-native', () => {
  // The SDK starts cleanup intervals on import and in init, and close() does not clear them.
  jest.spyOn(global, 'setInterval').mockReturnValue(0)
  const sdk = jest.requireActual('@sentry/react-native')
  const transport = () => ({ send: async envelope => mockEnvelopes.push(envelope), flush: async () => true })
  return { ...sdk, init: options => sdk.init({ ...options, transport }) }
})

afterEach(async () => {
  await Sentry.close()
  Sentry.getCurrentScope().setClient(undefined)
  mockEnvelopes.length = 0
})

async function listSentItems() {
  await Sentry.flush()
  return mockEnvelopes.flatMap(([, items]) => items).map(([header, payload]) => ({ type: header.type, payload }))
}

test('sends nothing without a DSN', async () => {
  createErrorReporter(undefined).reportError(new Error('failed'))

  expect(await listSentItems()).toEqual([])
})

test('sends the type and the stack of an error', async () => {
  createErrorReporter(DSN).reportError(new TypeError('failed'))

  const [{ payload }] = await listSentItems()

  const frame = expect.objectContaining({ lineno: expect.any(Number) })
  expect(payload.exception.values).toEqual([
    { type: 'TypeError', stacktrace: { frames: expect.arrayContaining([frame]) } },
  ])
})

test('sends the release', async () => {
  createErrorReporter(DSN, 'saltbox@1.2.3').reportError(new Error('failed'))

  expect(await listSentItems()).toMatchObject([{ payload: { release: 'saltbox@1.2.3' } }])
})

test.each([
  ['a message', () => new Error(PRIVATE_TEXT)],
  ['a message line that resembles a stack frame', () => new Error(`Cannot parse\n    at ${PRIVATE_TEXT}:1:1`)],
  ['a cause', () => new Error('failed', { cause: new Error(PRIVATE_TEXT) })],
  ['a thrown object', () => ({ recipe: PRIVATE_TEXT })],
  ['a thrown string', () => PRIVATE_TEXT],
])('recipe text and rules in %s are not sent', async (_, createError) => {
  createErrorReporter(DSN).reportError(createError())

  expect(await listSentItems()).toMatchObject([{ type: 'event' }])
  expect(JSON.stringify(mockEnvelopes)).not.toMatch(/tahini|sesame|maya/i)
})

test('breadcrumbs and context are not sent', async () => {
  const errorReporter = createErrorReporter(DSN)
  Sentry.addBreadcrumb({ message: PRIVATE_TEXT })
  Sentry.setExtra('body', PRIVATE_TEXT)

  errorReporter.reportError(new Error('failed'))

  expect(await listSentItems()).toHaveLength(1)
  expect(JSON.stringify(mockEnvelopes)).not.toContain('tahini')
})

test('an expected failure is not reported', async () => {
  createErrorReporter(DSN).reportError(new UserFacingError("You're offline"))

  expect(await listSentItems()).toEqual([])
})
