import { File, Paths } from 'expo-file-system'
import { addEventListener as addLinkingListener } from 'expo-linking'
import { AppState, Platform } from 'react-native'

import { addShareListener } from './shareIntake'

// Each native module holds one value until it is cleared. Clearing the payloads also deletes their files.
const mockNative = { url: null, payloads: [], files: [] }

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: () => mockNative.url,
  clearInitialURL: () => (mockNative.url = null),
}))
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockNative.payloads,
  clearSharedPayloads() {
    mockNative.payloads = []
    mockNative.files.splice(0).forEach(file => file.delete())
  },
}))

const PAGE_URL = 'https://example.com/pancakes'
const SHARE_URL = 'saltbox://expo-sharing'
const BYTES = Uint8Array.of(1, 2)

const listener = jest.fn()
const onError = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  Object.assign(mockNative, { url: null, payloads: [], files: [] })
})

const createTextPayload = value => ({ shareType: URL.canParse(value) ? 'url' : 'text', value })
const listShares = () => listener.mock.calls.map(([share]) => share)
const emitUrl = url => addLinkingListener.mock.lastCall[1]({ url })
const enterForeground = () => AppState.addEventListener.mock.lastCall[1]('active')

function launchApp(platformName = 'ios') {
  jest.replaceProperty(Platform, 'OS', platformName)
  addShareListener(listener, onError)
  return enterForeground()
}

function writeFile(...pathSegments) {
  const file = new File(Paths.document, ...pathSegments)
  file.parentDirectory.create({ idempotent: true })
  file.write(BYTES)
  return file
}

function shareImage() {
  mockNative.files = [writeFile('group', 'card.png')]
  mockNative.payloads = [{ shareType: 'image', mimeType: 'image/png', value: mockNative.files[0].uri }]
}

test('the share that launched the app is delivered once', async () => {
  mockNative.payloads = [createTextPayload('2 eggs')]

  await launchApp()
  await emitUrl(SHARE_URL)
  await enterForeground()

  expect(listShares()).toEqual([{ text: '2 eggs', files: [] }])
})

test.each([
  ['its URL', () => emitUrl(SHARE_URL)],
  ['a recreated activity, without a URL', enterForeground],
])('a share to the running app is delivered on %s', async (_, emitEvent) => {
  await launchApp('android')
  mockNative.payloads = [createTextPayload(PAGE_URL)]

  await emitEvent()

  expect(listShares()).toEqual([{ text: PAGE_URL, files: [] }])
})

test.each([
  [['Pancakes', PAGE_URL], `Pancakes\n${PAGE_URL}`],
  [[`Try ${PAGE_URL}`, PAGE_URL], `Try ${PAGE_URL}`],
  [[PAGE_URL, PAGE_URL], PAGE_URL],
])('the attachments %j become the text %j', async (values, expectedText) => {
  mockNative.payloads = values.map(createTextPayload)

  await launchApp()

  expect(listShares()[0].text).toBe(expectedText)
})

test('a shared file outlives the clearing of its payload', async () => {
  shareImage()

  await launchApp()

  const [file] = listShares()[0].files
  expect(file).toMatchObject({ name: 'card.png', mimeType: 'image/png' })
  expect(await new File(file.uri).bytes()).toEqual(BYTES)
})

test('a share that arrives while a file is copied is delivered too', async () => {
  shareImage()
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(() => (mockNative.payloads = [createTextPayload('2 eggs')]))

  await launchApp()
  await emitUrl(SHARE_URL)

  expect(listShares().map(share => share.text)).toEqual([null, '2 eggs'])
})

test('an unreadable file is reported once', async () => {
  mockNative.payloads = [{ shareType: 'file', value: new File(Paths.cache, 'missing.zip').uri }]

  await launchApp()
  await enterForeground()

  expect(onError.mock.calls).toEqual([[expect.objectContaining({ name: 'UserFacingError' })]])
})

test('an Android share without a payload is delivered as empty', async () => {
  await launchApp('android')

  await emitUrl(SHARE_URL)

  expect(listShares()).toEqual([{ text: null, files: [] }])
})

describe('a file that is opened from another app', () => {
  let inboxFile

  beforeEach(() => {
    inboxFile = writeFile('Inbox', 'Soups.saltbox')
    mockNative.url = inboxFile.uri
  })

  test('is delivered once', async () => {
    await launchApp()
    await enterForeground()

    expect(listShares()).toMatchObject([{ text: null, files: [{ name: 'Soups.saltbox' }] }])
  })

  test("is removed from iOS's Inbox", async () => {
    await launchApp()

    expect(inboxFile.exists).toBe(false)
  })

  test("is ignored on Android unless it is a content URI, since a path could name the app's own data", async () => {
    await launchApp('android')

    expect(listShares()).toEqual([])
  })
})
