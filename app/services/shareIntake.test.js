import { addEventListener as addLinkingListener, getLinkingURL } from 'expo-linking'
import { ShareIntentModule } from 'expo-share-intent'
import { AppState, Platform } from 'react-native'

import { PAGE_URL } from '../../test/imports'
import { addShareListener } from './shareIntake'

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'saltbox' } }))
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn(() => null) }))
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: { addListener: jest.fn(), clearShareIntent: jest.fn(), getShareIntent: jest.fn() },
}))

const EXTENSION_URL = 'saltbox://dataUrl=saltboxShareKey?nonce=1#weburl'
const NO_TEXT = { text: null, title: null }

const listener = jest.fn()

beforeEach(() => jest.clearAllMocks())

function startListening(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName)
  addShareListener(listener)
}

function emitEvent(addListenerMock, eventName, payload) {
  const [, handleEvent] = addListenerMock.mock.calls.find(([name]) => name === eventName)
  handleEvent(payload)
}

describe('on iOS', () => {
  test('a cold start requests the share that the launch URL names', () => {
    getLinkingURL.mockReturnValueOnce(EXTENSION_URL)

    startListening('ios')

    expect(ShareIntentModule.getShareIntent.mock.calls).toEqual([[EXTENSION_URL]])
  })

  test.each([
    [EXTENSION_URL, [[EXTENSION_URL]]],
    ['saltbox://dataUrl=saltboxShareKey', []],
    ['saltbox://library#text', []],
  ])('a warm start with %s makes the requests %j', (url, expectedCalls) => {
    startListening('ios')

    emitEvent(addLinkingListener, 'url', { url })

    expect(ShareIntentModule.getShareIntent.mock.calls).toEqual(expectedCalls)
  })

  test('a delivered share is cleared from the app group', () => {
    startListening('ios')

    emitEvent(ShareIntentModule.addListener, 'onChange', { value: '{"text":"Pancakes","type":"text"}' })

    expect(ShareIntentModule.clearShareIntent.mock.calls).toEqual([['saltboxShareKey']])
  })
})

test('Android requests the launch intent at the start and on each return to the foreground', () => {
  startListening('android')

  emitEvent(AppState.addEventListener, 'change', 'background')
  emitEvent(AppState.addEventListener, 'change', 'active')

  expect(ShareIntentModule.getShareIntent.mock.calls).toEqual([[''], ['']])
})

test.each([
  ['ios', '{"text":"2 eggs","type":"text"}', { text: '2 eggs', title: null }],
  [
    'ios',
    JSON.stringify({ weburls: [{ url: PAGE_URL, meta: '{"title":"Pancakes"}' }], type: 'weburl' }),
    { text: PAGE_URL, title: 'Pancakes' },
  ],
  ['ios', '{"files":[{"path":"file:///a.txt","mimeType":"text/plain"}],"type":"file"}', NO_TEXT],
  ['android', { text: `Try ${PAGE_URL}`, meta: { title: 'Pancakes' } }, { text: `Try ${PAGE_URL}`, title: 'Pancakes' }],
  ['android', { text: null, type: 'text', meta: { title: null } }, NO_TEXT],
])('the %s payload %j is delivered as %j', (platformName, value, expectedShare) => {
  startListening(platformName)

  emitEvent(ShareIntentModule.addListener, 'onChange', { value })

  expect(listener.mock.calls).toEqual([[expectedShare]])
})

test('a native error is delivered as a share without text', () => {
  startListening('android')

  emitEvent(ShareIntentModule.addListener, 'onError', { value: 'empty uri for file sharing' })

  expect(listener.mock.calls).toEqual([[NO_TEXT]])
})
