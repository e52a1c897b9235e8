import { ApiError } from '../http/apiError.js'

const PASTE_ADVICE = 'Copy the recipe and paste its text instead.'

// `code` defaults to the key.
const ERRORS_BY_REASON = {
  address_blocked: { message: `That link doesn't lead to a public website. ${PASTE_ADVICE}` },
  site_refused: { message: `That site won't let us read the page. ${PASTE_ADVICE}` },
  site_unreachable: { message: "We couldn't reach that site. Check the link, or try again later." },
  redirect_loop: { code: 'site_unreachable', message: `That link keeps redirecting. ${PASTE_ADVICE}` },
  page_not_found: { message: "That page doesn't exist, or has moved. Check the link." },
  page_timeout: { message: 'That page took too long to load. Try again, or paste the recipe instead.' },
  page_too_large: { message: `That page is over 5 MB, which is more than we can read. ${PASTE_ADVICE}` },
  page_too_complex: { code: 'page_too_large', message: `There's too much on that page to read. ${PASTE_ADVICE}` },
  page_empty: { message: `We couldn't find any text on that page. ${PASTE_ADVICE}` },
  unsupported_media_type: { code: 'page_empty', message: `That link opens a file, not a web page. ${PASTE_ADVICE}` },
  caption_unavailable: { message: `We couldn't read that post's caption. ${PASTE_ADVICE}` },
  photo_unreadable: { message: "We couldn't find a recipe in that. Try a sharper photo, or type the recipe in." },
}

/** @param {keyof typeof ERRORS_BY_REASON} reason */
export function createImportError(reason, cause) {
  const { code = reason, message } = ERRORS_BY_REASON[reason]
  return new ApiError(code, message, { cause })
}
