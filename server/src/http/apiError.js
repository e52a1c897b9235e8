export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  premium_required: 403,
  not_found: 404,
  too_large: 413,
  address_blocked: 422,
  site_refused: 422,
  site_unreachable: 422,
  page_not_found: 422,
  page_too_large: 422,
  page_timeout: 422,
  page_empty: 422,
  caption_unavailable: 422,
  photo_unreadable: 422,
  model_refused: 422,
  model_images_unsupported: 422,
  rate_limited: 429,
  quota_exceeded: 429,
  model_busy: 429,
  internal_error: 500,
  model_unavailable: 502,
  model_invalid_reply: 502,
  mail_unavailable: 503,
  database_unavailable: 503,
  model_timeout: 504,
}

/** An error that the client receives as `{ code, message }`. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof STATUS_BY_ERROR_CODE} code
   * @param {string} message The app shows this text to the user.
   * @param {{ cause?: unknown, retryAfterSeconds?: number }} [options]
   */
  constructor(code, message, { cause, retryAfterSeconds } = {}) {
    super(message, { cause })
    this.code = code
    this.status = STATUS_BY_ERROR_CODE[code]
    this.retryAfterSeconds = retryAfterSeconds
  }
}
