import { getStringAsync, getUrlAsync, hasStringAsync, hasUrlAsync } from 'expo-clipboard'
import { Platform } from 'react-native'

import { PAGE_URL } from '../../test/imports'
import { hasLink, readText } from './clipboard'

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => 'Pancakes'),
  getUrlAsync: jest.fn(),
  hasStringAsync: jest.fn(),
  hasUrlAsync: jest.fn(async () => true),
}))

beforeEach(() => jest.clearAllMocks())

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'))

  test('hasLink does not read the clipboard', async () => {
    expect(await hasLink()).toBe(true)

    expect(getStringAsync).not.toHaveBeenCalled()
    expect(getUrlAsync).not.toHaveBeenCalled()
  })

  test.each([
    ['text with a link', true, PAGE_URL, 'Pancakes'],
    ['a link without text', false, PAGE_URL, PAGE_URL],
    ['a link whose prompt is denied', false, null, ''],
  ])('readText reads %s once', async (_, hasString, url, expectedText) => {
    hasStringAsync.mockResolvedValue(hasString)
    getUrlAsync.mockResolvedValue(url)

    expect(await readText()).toBe(expectedText)

    expect([...getStringAsync.mock.calls, ...getUrlAsync.mock.calls]).toEqual([[]])
  })
})

test('Android calls none of the iOS-only functions', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  expect([await hasLink(), await readText()]).toEqual([false, 'Pancakes'])

  expect(hasUrlAsync).not.toHaveBeenCalled()
  expect(getUrlAsync).not.toHaveBeenCalled()
})
