import { AxiosError } from 'axios'

import { UserFacingError } from '../lib/errors'

const CLIENT_ERROR_MESSAGES = {
  offline: "You're offline; try again when connected",
  timeout: 'That took too long, so Saltbox stopped waiting.',
  cancelled: 'Cancelled.',
  server_error: "Saltbox's server is having trouble. Try again in a moment.",
}

export class ApiError extends UserFacingError {
  name = 'ApiError'

  /** @param {string} code The server's error code, or a key of CLIENT_ERROR_MESSAGES. */
  constructor(code, { message = CLIENT_ERROR_MESSAGES[code], status = null } = {}) {
    super(message)
    this.code = code
    this.status = status
  }

  /** The session is invalid (401) or the account is not Premium (403). */
  get isRefusal() {
    return this.status === 401 || this.status === 403
  }
}

/** Drops `axiosError` itself, since it holds the request body and the session token. */
export function toApiError(axiosError) {
  if (axiosError.code === AxiosError.ERR_CANCELED) return new ApiError('cancelled')
  if (!axiosError.response) return new ApiError('offline')

  const { status, data } = axiosError.response
  // A proxy in front of the server may answer with a page of its own.
  if (!data?.code) return new ApiError('server_error', { status })
  return new ApiError(data.code, { status, message: data.message })
}
