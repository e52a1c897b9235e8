/** Applies to the decompressed body. */
export const MAX_PAGE_BYTES = 5 * 1024 * 1024
/** Fits a page of MAX_PAGE_BYTES after JSON escaping. */
export const MAX_REQUEST_BYTES = 12 * 1024 * 1024
export const MAX_IMAGE_COUNT = 6
export const MAX_URL_LENGTH = 4000
export const MAX_REDIRECT_COUNT = 10
/** Covers every request of one import: redirects, a caption and the page that it links to. */
export const FETCH_TIMEOUT_MS = 15_000
/** Starts when a worker takes the page. */
export const PARSE_TIMEOUT_MS = 10_000
