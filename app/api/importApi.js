/** @import { ImportRequest, ImportResult } from './types' */

/**
 * @param {ImportRequest} request
 * @returns {Promise<ImportResult>}
 */
export function requestImport(apiClient, request, signal) {
  return apiClient.sendRequest({ method: 'POST', url: '/import', data: request, signal })
}
