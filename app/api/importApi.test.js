import { once } from 'node:events'
import { createServer } from 'node:http'
import { gzipSync } from 'node:zlib'

import { createImportError } from '../../test/imports'
import { fetchPage, MAX_PAGE_BYTES } from './fetchPage'
import { requestImport } from './importApi'

const IMPORT_RESULT = { method: 'markup' }

const handleSiteRequest = jest.fn()
const site = createServer(handleSiteRequest)
const apiClient = { sendRequest: jest.fn() }
const getBrowserAgent = async () => 'Mozilla/5.0'
let url
let controller

beforeAll(async () => {
  await once(site.listen(0, '127.0.0.1'), 'listening')
  url = `http://127.0.0.1:${site.address().port}/soup`
})

beforeEach(() => {
  jest.resetAllMocks()
  controller = new AbortController()
})

afterAll(() => {
  site.closeAllConnections()
  site.close()
})

function servePage(body, { status = 200, headers } = {}) {
  handleSiteRequest.mockImplementation((_, response) => response.writeHead(status, headers).end(body))
}

function importAfterError(code) {
  apiClient.sendRequest.mockRejectedValueOnce(createImportError(code)).mockResolvedValue(IMPORT_RESULT)
  return requestImport(apiClient, { url, useModel: true }, { signal: controller.signal, getBrowserAgent })
}

test.each(['address_blocked', 'site_unreachable', 'page_empty', 'rate_limited', 'offline'])(
  'the phone fetches nothing after %s',
  async code => {
    await expect(importAfterError(code)).rejects.toMatchObject({ code })

    expect(handleSiteRequest).not.toHaveBeenCalled()
  },
)

test('after caption_unavailable, the page is posted with its address after redirects', async () => {
  handleSiteRequest.mockImplementation((request, response) =>
    request.url === '/soup' ? response.writeHead(302, { Location: '/soup/1' }).end() : response.end('<p>Soup</p>'),
  )

  await importAfterError('caption_unavailable')

  expect(apiClient.sendRequest.mock.lastCall[0].data).toMatchObject({ url: `${url}/1`, page: expect.any(Object) })
})

test.each([
  [200, 'markup'],
  [403, 'caption'],
])("a caption's refusedUrl that answers the phone with %i gives a %s result", async (status, expectedMethod) => {
  servePage('<p>Soup</p>', { status })
  apiClient.sendRequest.mockResolvedValueOnce({ method: 'caption', refusedUrl: url }).mockResolvedValue(IMPORT_RESULT)

  const result = await requestImport(apiClient, { url: `${url}/video` }, { signal: controller.signal, getBrowserAgent })

  expect(result.method).toBe(expectedMethod)
})

describe('after site_refused', () => {
  test('the site gets the browser agent', async () => {
    servePage('<p>Soup</p>')

    await importAfterError('site_refused')

    expect(handleSiteRequest.mock.lastCall[0].headers['user-agent']).toBe('Mozilla/5.0')
  })

  test("the page's exact bytes and charset are posted with the same options", async () => {
    const bytes = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte))
    servePage(bytes, { headers: { 'Content-Type': 'text/html; charset="windows-1252"' } })

    expect(await importAfterError('site_refused')).toBe(IMPORT_RESULT)

    const page = { base64: bytes.toString('base64'), charset: 'windows-1252' }
    expect(apiClient.sendRequest.mock.lastCall[0].data).toEqual({ url, useModel: true, page })
  })

  test('the site gets no token and no cookie', async () => {
    servePage('<p>Soup</p>')

    await importAfterError('site_refused')

    const [{ headers }] = handleSiteRequest.mock.lastCall
    expect([headers.authorization, headers.cookie]).toEqual([undefined, undefined])
  })

  test.each([
    ['refuses the phone too', () => servePage('Denied', { status: 403 })],
    ['sends a file', () => servePage('%PDF', { headers: { 'Content-Type': 'application/pdf' } })],
    ['drops the connection', () => handleSiteRequest.mockImplementation(request => request.destroy())],
  ])('the refusal stands if the site %s', async (_, configureSite) => {
    configureSite()

    await expect(importAfterError('site_refused')).rejects.toMatchObject({ code: 'site_refused' })
  })

  test('a page of MAX_PAGE_BYTES is posted', async () => {
    servePage('a'.repeat(MAX_PAGE_BYTES))

    expect(await importAfterError('site_refused')).toBe(IMPORT_RESULT)
  })

  test('a page that decompresses past MAX_PAGE_BYTES is rejected', async () => {
    servePage(gzipSync('a'.repeat(MAX_PAGE_BYTES + 1)), { headers: { 'Content-Encoding': 'gzip' } })

    await expect(importAfterError('site_refused')).rejects.toMatchObject({ code: 'page_too_large' })
  })

  test('cancelling stops the fetch', async () => {
    handleSiteRequest.mockImplementation(() => controller.abort())

    await expect(importAfterError('site_refused')).rejects.toMatchObject({ code: 'cancelled' })
  })
})

test('the timeout of fetchPage covers a body that never ends', async () => {
  handleSiteRequest.mockImplementation((_, response) => response.write('<p>'))

  const pagePromise = fetchPage(url, { signal: controller.signal, timeoutMs: 200 })

  await expect(pagePromise).rejects.toMatchObject({ code: 'page_timeout' })
})
