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

export function createResponseError(status, body) {
  // A proxy in front of the server may answer with a page of its own.
  if (!body?.code) return new ApiError('server_error', { status })
  return new ApiError(body.code, { status, message: body.message })
}

/** Drops an `error` from axios or fetch itself, since it may hold the request body and the session token. */
export function toApiError(error) {
  if (error instanceof ApiError) return error
  return error.response ? createResponseError(error.response.status, error.response.data) : new ApiError('offline')
}
