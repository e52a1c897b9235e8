import { strFromU8 } from 'fflate'

import { ApiError } from './ApiError'

// Both equal the limits of the server's own fetch.
export const MAX_PAGE_BYTES = 5 * 1024 * 1024
const FETCH_TIMEOUT_MS = 15_000

const HTML_MEDIA_TYPE = /^(text\/html|application\/xhtml\+xml)/i
const CHARSET_PARAMETER = /charset="?([\w-]+)/i

const ERROR_MESSAGES = {
  page_too_large: 'That page is over 5 MB, which is more than we can read. Copy the recipe and paste its text instead.',
  page_timeout: 'That page took too long to load. Try again, or paste the recipe instead.',
}

function createPageError(code) {
  return new ApiError(code, { message: ERROR_MESSAGES[code] })
}

/** Counts bytes as they arrive, since Content-Length is often absent or gives the compressed size. */
async function readBodyAsBase64(response) {
  const reader = response.body.getReader()
  let byteString = ''
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteString.length + chunk.value.length > MAX_PAGE_BYTES) throw createPageError('page_too_large')
    byteString += strFromU8(chunk.value, true)
  }
  return btoa(byteString)
}

/**
 * Fetches a web page from the phone, with no session token and no cookies. The bytes stay undecoded: Hermes decodes
 * only UTF-8, and the server decodes every charset.
 * @returns {Promise<Pick<import('./types').ImportRequest, 'url' | 'page'> | null>} `url` is the address after
 *   redirects. Null if the site gives the phone no page either.
 * @throws {ApiError} With the code `page_too_large`, `page_timeout` or `cancelled`.
 */
export async function fetchPage(url, { signal, userAgent, timeoutMs = FETCH_TIMEOUT_MS }) {
  const controller = new AbortController()
  const timeout = setTimeout(() => controller.abort(), timeoutMs)
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      headers: { Accept: 'text/html,application/xhtml+xml', 'User-Agent': userAgent },
      signal: AbortSignal.any([signal, controller.signal]),
    })
    const contentType = response.headers.get('Content-Type') ?? 'text/html'
    if (!response.ok || !HTML_MEDIA_TYPE.test(contentType)) return null
    const page = { base64: await readBodyAsBase64(response), charset: contentType.match(CHARSET_PARAMETER)?.[1] }
    return { url: response.url || url, page }
  } catch (error) {
    if (error instanceof ApiError) throw error
    if (signal.aborted) throw new ApiError('cancelled')
    if (controller.signal.aborted) throw createPageError('page_timeout')
    return null
  } finally {
    clearTimeout(timeout)
    // Stops the download of an unread body.
    controller.abort()
  }
}
