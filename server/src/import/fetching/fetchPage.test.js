import { once } from 'node:events'
import { gzipSync } from 'node:zlib'

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'

import { startTestSite } from '../../../test/support/testSite.js'
import { FETCH_TIMEOUT_MS, MAX_PAGE_BYTES } from '../import.constants.js'
import { fetchPage } from './fetchPage.js'
import { sendRequest } from './sendRequest.js'

let site
let privateSite

beforeEach(async () => {
  site = await startTestSite()
  privateSite = await startTestSite()
})

afterEach(async () => {
  vi.unstubAllEnvs()
  await Promise.all([site.close(), privateSite.close()])
})

function fetchUrl(url, timeoutMs = FETCH_TIMEOUT_MS) {
  const options = { allowedOrigins: [site.origin], signal: AbortSignal.timeout(timeoutMs) }
  return fetchPage(new URL(url), nextUrl => sendRequest(nextUrl, options))
}

describe('address guard', () => {
  test.each([
    ['a loopback address', url => url],
    ['a loopback address over https', url => url.replace('http:', 'https:')],
    ['a name that resolves to loopback', url => url.replace('127.0.0.1', 'localhost')],
    ['a decimal address', url => url.replace('127.0.0.1', '2130706433')],
    ['an IPv4-mapped address', url => url.replace('127.0.0.1', '[::ffff:127.0.0.1]')],
    ['an allowed origin used as credentials', url => url.replace('http://', `${site.origin}@`)],
    ['a redirect from an allowed origin', url => site.addRedirect(url)],
  ])('blocks %s without sending the request', async (_, transformUrl) => {
    await expect(fetchUrl(transformUrl(privateSite.addPage('secret')))).rejects.toMatchObject({
      code: 'address_blocked',
    })
    expect(privateSite.requestedUrls).toEqual([])
  })

  test('blocks a redirect to another scheme', async () => {
    await expect(fetchUrl(site.addRedirect('data:text/html,soup'))).rejects.toMatchObject({ code: 'address_blocked' })
  })

  test('ignores a proxy in the environment', async () => {
    vi.stubEnv('http_proxy', privateSite.origin)
    vi.stubEnv('no_proxy', 'other.test')
    await fetchUrl(site.addPage('soup'))
    expect(privateSite.requestedUrls).toEqual([])
  })
})

describe('redirects', () => {
  test('returns the final page and its URL', async () => {
    const pageUrl = new URL(site.addPage('soup'))
    const page = await fetchUrl(site.addRedirect(site.addRedirect(pageUrl.pathname)))
    expect([page.url.href, page.body.toString()]).toEqual([pageUrl.href, 'soup'])
  })

  test('stops in a loop', async () => {
    const url = site.addRoute(response => response.writeHead(302, { location: url }).end())
    await expect(fetchUrl(url)).rejects.toThrow('keeps redirecting')
  })
})

describe('failures', () => {
  test.each([
    [401, 'site_refused'],
    [402, 'site_refused'],
    [403, 'site_refused'],
    [406, 'site_refused'],
    [429, 'site_refused'],
    [503, 'site_refused'],
    [404, 'page_not_found'],
    [410, 'page_not_found'],
    [500, 'site_unreachable'],
    [302, 'site_unreachable'],
  ])('reports status %i as %s', async (status, code) => {
    await expect(fetchUrl(site.addPage('', { status }))).rejects.toMatchObject({ code })
  })

  test('reports a dropped connection', async () => {
    const url = site.addRoute(response => response.destroy())
    await expect(fetchUrl(url)).rejects.toMatchObject({ code: 'site_unreachable' })
  })

  test('refuses a file and closes its connection before the download ends', async () => {
    let closeEvent
    const url = site.addRoute(response => {
      closeEvent = once(response, 'close')
      response.writeHead(200, { 'content-type': 'application/pdf' }).write('%PDF')
    })
    await expect(fetchUrl(url, 2 * 60_000)).rejects.toThrow('not a web page')
    await closeEvent
  })
})

describe('limits', () => {
  const oversizedBody = Buffer.alloc(MAX_PAGE_BYTES + 1, 'a')

  test('accepts a page of exactly MAX_PAGE_BYTES', async () => {
    const { body } = await fetchUrl(site.addPage(oversizedBody.subarray(1)))
    expect(body.length).toBe(MAX_PAGE_BYTES)
  })

  test.each([
    ['as sent', oversizedBody, {}],
    ['after decompression', gzipSync(oversizedBody), { 'content-encoding': 'gzip' }],
  ])('refuses a page that exceeds MAX_PAGE_BYTES %s', async (_, body, headers) => {
    await expect(fetchUrl(site.addPage(body, { headers }))).rejects.toMatchObject({ code: 'page_too_large' })
  })

  test.each([
    ['never responds', () => {}],
    ['never ends its body', response => response.write('<html>')],
    [
      'never ends its compressed body',
      response => response.writeHead(200, { 'content-encoding': 'gzip' }).write(gzipSync('soup').subarray(0, 12)),
    ],
  ])('times out when the site %s', async (_, handleResponse) => {
    await expect(fetchUrl(site.addRoute(handleResponse), 200)).rejects.toMatchObject({ code: 'page_timeout' })
  })
})
