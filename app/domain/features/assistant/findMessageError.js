import { MAX_MESSAGE_LENGTH } from './limits'

/** Returns why `text` cannot be sent as a request's input, or null. Text past the limit is refused, never cut. */
export function findMessageError(text) {
  if (text.length <= MAX_MESSAGE_LENGTH) return null
  return `That's too long to send. Keep it to ${MAX_MESSAGE_LENGTH.toLocaleString('en')} characters.`
}
