import { ApiError } from './apiError.js'

export const MAX_JSON_VALUE_COUNT = 50_000

/** Counts the array elements and object members in JSON text without parsing it. An empty container counts as one. */
function hasTooManyValues(text) {
  let valueCount = 0
  let isInString = false
  for (let index = 0; index < text.length; index++) {
    const character = text[index]
    if (character === '\\') index++
    else if (character === '"') isInString = !isInString
    else if (!isInString && (character === ',' || character === '[' || character === '{')) valueCount++
    if (valueCount > MAX_JSON_VALUE_COUNT) return true
  }
  return false
}

/**
 * A size limit alone does not bound the work: a few megabytes of `[[[` or `{},{},` block the event loop for seconds
 * in JSON.parse and exhaust the heap in validation. The values are therefore counted first.
 */
export function parseJsonBody(text) {
  if (hasTooManyValues(text)) {
    throw new ApiError('too_large', `That's too much to send. The limit is ${MAX_JSON_VALUE_COUNT} items.`)
  }
  try {
    return JSON.parse(text)
  } catch {
    throw new ApiError('invalid_request', "We couldn't read that request: it isn't valid JSON.")
  }
}
