import { APIConnectionTimeoutError, APIError, RateLimitError } from 'openai'
import { ApiError } from '../http/apiError.js'

const MODEL_FAILURES = {
  refused: { code: 'model_refused', message: "The assistant can't help with that. Try asking another way." },
  busy: { code: 'model_busy', message: 'The assistant is busy right now. Try again in a minute.' },
  timeout: { code: 'model_timeout', message: 'The assistant took too long to answer. Try again.' },
  unavailable: { code: 'model_unavailable', message: "We can't reach the assistant right now. Try again later." },
  truncated: {
    code: 'model_invalid_reply',
    message: "The assistant's answer was cut off. Try again, or ask for something shorter.",
  },
  malformed: { code: 'model_invalid_reply', message: "We couldn't read the assistant's answer. Try again." },
  imagesUnsupported: {
    code: 'model_images_unsupported',
    message: "This server's assistant can't read photos. You can type the recipe in beside them instead.",
  },
  contextTooLong: {
    code: 'too_large',
    message: "That's more than the assistant can read at once. Start a new chat, or try a shorter recipe.",
  },
}

// Hosts share no error code or status for this. A text-only one may only say that `content` must be a string.
const IMAGE_REJECTION = /image|vision|multi-?modal|content.{0,40}string/i

/** @param {keyof typeof MODEL_FAILURES} failure */
export function createModelError(failure, cause) {
  const { code, message } = MODEL_FAILURES[failure]
  return new ApiError(code, message, { cause })
}

/**
 * Returns the key of MODEL_FAILURES for an error from the OpenAI client. The provider's status is never passed on:
 * the app would take its 401 or 403 to be about the user's session or plan.
 */
export function classifyModelError(error, { imageUrls = [] }) {
  // An error that is not an APIError comes from reading a 200 response.
  if (!(error instanceof APIError)) return 'malformed'

  if (error.code === 'content_filter') return 'refused'
  if (error.code === 'context_length_exceeded' || error.status === 413) return 'contextTooLong'
  // llama.cpp's name for the same failure.
  if (error.type === 'exceed_context_size_error') return 'contextTooLong'
  // A 429 with insufficient_quota means that the operator's credit has run out, which waiting doesn't fix.
  if (error instanceof RateLimitError && error.code !== 'insufficient_quota') return 'busy'
  if (imageUrls.length > 0 && IMAGE_REJECTION.test(error.message)) return 'imagesUnsupported'
  return error instanceof APIConnectionTimeoutError ? 'timeout' : 'unavailable'
}
