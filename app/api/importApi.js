import { fetchPage } from './fetchPage'

/** @import { ImportRequest, ImportResult } from './types' */

/**
 * If the site refuses the server, the phone fetches the page and posts it. No other error leads to that, so the phone
 * never requests a link that the server's address guard blocked.
 * @param {ImportRequest} request
 * @returns {Promise<ImportResult>}
 */
export async function requestImport(apiClient, request, signal) {
  const postImport = data => apiClient.sendRequest({ method: 'POST', url: '/import', data, signal })
  try {
    return await postImport(request)
  } catch (error) {
    const page = error.code === 'site_refused' && (await fetchPage(request.url, { signal }))
    if (!page) throw error
    return postImport({ ...request, page })
  }
}
