import { ApiError } from './ApiError'
import { fetchPage } from './fetchPage'

/** @import { ImportRequest, ImportResult } from './types' */

const REFUSAL_CODES = ['site_refused', 'caption_unavailable']

/**
 * If a site refuses the server its page or caption, the phone fetches the page and posts it. No other error leads to
 * that, so the phone never requests a link that the server's address guard blocked.
 * @param {ImportRequest} request
 * @returns {Promise<ImportResult>}
 */
export async function requestImport(apiClient, request, { signal, getBrowserAgent }) {
  const postImport = data => apiClient.sendRequest({ method: 'POST', url: '/import', data, signal })

  async function postFetchedPage(url) {
    const fetchedPage = await fetchPage(url, { signal, userAgent: await getBrowserAgent() })
    return fetchedPage && postImport({ ...request, ...fetchedPage })
  }

  const result = await postImport(request).catch(async error => {
    const retryResult = REFUSAL_CODES.includes(error.code) && (await postFetchedPage(request.url))
    if (!retryResult) throw error
    return retryResult
  })
  if (!result.refusedUrl) return result

  // The caption stands if the page that it links to can't be read.
  const linkedResult = await postFetchedPage(result.refusedUrl).catch(error => {
    if (!(error instanceof ApiError) || error.code === 'cancelled') throw error
  })
  return linkedResult ?? result
}
