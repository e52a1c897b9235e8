import { buffer } from 'node:stream/consumers'

import axios from 'axios'
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent'

import { MAX_PAGE_BYTES } from '../import.constants.js'
import { createImportError } from '../import.errors.js'
import { isHttpUrl } from './isHttpUrl.js'

// These check the resolved IP address as the socket connects, so DNS cannot answer differently after the check.
const FILTERING_AGENTS = { httpAgent: globalHttpAgent, httpsAgent: globalHttpsAgent }
const TEXT_MEDIA_TYPES = new Set(['text/html', 'application/xhtml+xml', 'text/plain', 'application/json'])

const client = axios.create({
  headers: {
    Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
    'Accept-Language': 'en,*;q=0.5',
    'User-Agent': 'Mozilla/5.0 (compatible; Saltbox/1.0)',
  },
  maxContentLength: MAX_PAGE_BYTES,
  // Each redirect target needs its own choice of agent, and a proxy would bypass the agents.
  maxRedirects: 0,
  proxy: false,
  responseType: 'stream',
  validateStatus: null,
})

function parseContentType(header = 'text/html') {
  return { mediaType: header.split(/[;,]/)[0].trim().toLowerCase(), charset: header.match(/charset="?([\w-]+)/i)?.[1] }
}

/** Neither axios nor the filtering agent gives these errors a distinct code. */
function getFailureReason(error, signal) {
  if (signal.aborted) return 'page_timeout'
  if (error.message.includes('maxContentLength')) return 'page_too_large'
  return error.message.includes('is not allowed') ? 'address_blocked' : 'site_unreachable'
}

/**
 * Sends one GET request to a public http(s) address or to one of `allowedOrigins`. Follows no redirect.
 * @param {URL} url
 * @returns {Promise<{ status: number, location?: string, mediaType: string, charset?: string, body: Buffer | null }>}
 *   `body` is downloaded only for a successful response with a text media type.
 */
export async function sendRequest(url, { allowedOrigins, signal, headers: requestHeaders }) {
  if (!isHttpUrl(url)) throw createImportError('address_blocked')
  try {
    const agents = allowedOrigins.includes(url.origin) ? {} : FILTERING_AGENTS
    const { status, headers, data, request } = await client.get(url.href, {
      ...agents,
      signal,
      headers: requestHeaders,
    })
    const { mediaType, charset } = parseContentType(headers['content-type'])
    const body = status < 300 && TEXT_MEDIA_TYPES.has(mediaType) ? await buffer(data) : null
    if (!body) {
      // Destroying the unread stream releases its abort listener but leaves the socket open.
      data.destroy()
      request.destroy()
    }
    return { status, location: headers.location, mediaType, charset, body }
  } catch (error) {
    throw createImportError(getFailureReason(error, signal), error)
  }
}
