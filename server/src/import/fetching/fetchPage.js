import { MAX_REDIRECT_COUNT } from '../import.constants.js'
import { createImportError } from '../import.errors.js'

const REDIRECT_STATUSES = [301, 302, 303, 307, 308]
const NOT_FOUND_STATUSES = [404, 410]

/** Bot protection answers with 402, 405, 406 and 451 as well as 403. */
function isRefusalStatus(status) {
  return (status >= 400 && status < 500) || status === 503
}

function assertPageResponse({ status, body }) {
  if (NOT_FOUND_STATUSES.includes(status)) throw createImportError('page_not_found')
  if (isRefusalStatus(status)) throw createImportError('site_refused')
  if (status >= 300) throw createImportError('site_unreachable')
  if (!body) throw createImportError('unsupported_media_type')
}

/**
 * Follows redirects from `startUrl`, and returns the last response with its `url`.
 * @param {URL} startUrl
 * @param {(url: URL) => Promise<object>} sendRequest Sends one request, as sendRequest.js does.
 * @param {(url: URL) => boolean} [shouldStop] A URL that satisfies this is not requested; the result is `{ url }`.
 */
export async function fetchPage(startUrl, sendRequest, shouldStop = () => false) {
  let url = startUrl
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (shouldStop(url)) return { url }
    const response = await sendRequest(url)
    const nextUrl =
      REDIRECT_STATUSES.includes(response.status) && response.location && URL.parse(response.location, url)
    if (!nextUrl) {
      assertPageResponse(response)
      return { ...response, url }
    }
    url = nextUrl
  }
  throw createImportError('redirect_loop')
}
