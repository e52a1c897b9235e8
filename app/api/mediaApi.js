/** @import { Photo } from './types' */

/**
 * @param {*} filePart A FormData file value.
 * @returns {Promise<Photo>}
 */
export function uploadMedia(apiClient, filePart) {
  const data = new FormData()
  data.append('photo', filePart)
  return apiClient.sendRequest({ method: 'POST', url: '/media', data })
}

/** @returns {Promise<Uint8Array>} */
export async function fetchMedia(apiClient, mediaId) {
  const buffer = await apiClient.sendRequest({ method: 'GET', url: `/media/${mediaId}`, responseType: 'arraybuffer' })
  return new Uint8Array(buffer)
}

/** Also resolves if the server no longer has `mediaId`. */
export async function deleteMedia(apiClient, mediaId) {
  try {
    await apiClient.sendRequest({ method: 'DELETE', url: `/media/${mediaId}` })
  } catch (error) {
    if (error.code !== 'not_found') throw error
  }
}
