import axios from 'axios'

import { REQUEST_TIMEOUT_MS } from './ApiClient'
import { toApiError } from './ApiError'

const MAX_IMAGE_BYTES = 15 * 1024 * 1024
const RETRYABLE_CLIENT_STATUSES = [408, 429]
// A URL with a port is left out, since that port cannot also serve HTTPS.
const HTTP_SCHEME = /^http:(?=\/\/[^/:]+(?:\/|$))/i

function isPermanentStatus(status) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
}

/**
 * Downloads from a third-party site, without the session token or cookies. Release builds block cleartext, so an
 * `http://` image is requested over HTTPS.
 * @returns {Promise<Uint8Array | null>} Null if the site refuses or lacks HTTPS, or the image exceeds MAX_IMAGE_BYTES.
 * @throws {import('./ApiError').ApiError} If a later attempt may succeed.
 */
export async function downloadImage(imageUrl) {
  const controller = new AbortController()
  try {
    const response = await axios.get(imageUrl.replace(HTTP_SCHEME, 'https:'), {
      headers: { Accept: 'image/jpeg, image/png, image/webp, */*;q=0.5' },
      responseType: 'arraybuffer',
      timeout: REQUEST_TIMEOUT_MS,
      withCredentials: false,
      signal: controller.signal,
      // axios's maxContentLength has no effect with XMLHttpRequest.
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_IMAGE_BYTES) controller.abort()
      },
    })
    return new Uint8Array(response.data)
  } catch (axiosError) {
    if (controller.signal.aborted || isPermanentStatus(axiosError.response?.status)) return null
    if (!axiosError.response && /^http:/i.test(imageUrl)) return null
    throw toApiError(axiosError)
  }
}
