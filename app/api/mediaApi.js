/** @import { Photo } from './types' */

/** Resolves to null if the server does not have `mediaId`. */
async function requestMedia(apiClient, mediaId, config) {
  try {
    return await apiClient.sendRequest({ url: `/media/${mediaId}`, ...config })
  } catch (error) {
    // Not the error code, which a binary response leaves unparsed.
    if (error.status === 404) return null
    throw error
  }
}

/**
 * Repeating an upload with the same `mediaId` stores nothing more.
 * @param {*} filePart A FormData file value.
 * @returns {Promise<Photo>}
 */
export function uploadMedia(apiClient, mediaId, filePart) {
  const data = new FormData()
  data.append('id', mediaId)
  data.append('photo', filePart)
  return apiClient.sendRequest({ method: 'POST', url: '/media', data })
}

export async function listMediaIds(apiClient) {
  const { ids } = await apiClient.sendRequest({ method: 'GET', url: '/media' })
  return ids
}

/** @returns {Promise<Uint8Array | null>} */
export async function fetchMedia(apiClient, mediaId) {
  const buffer = await requestMedia(apiClient, mediaId, { method: 'GET', responseType: 'arraybuffer' })
  return buffer && new Uint8Array(buffer)
}

export function renameMedia(apiClient, mediaId, newId) {
  return requestMedia(apiClient, mediaId, { method: 'PATCH', data: { id: newId } })
}

export function deleteMedia(apiClient, mediaId) {
  return requestMedia(apiClient, mediaId, { method: 'DELETE' })
}
