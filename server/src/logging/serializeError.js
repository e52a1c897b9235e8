const MAX_CAUSE_DEPTH = 3

function getStackFrames({ stack = '', message }) {
  // A multi-line message can contain lines that look like frames, so it is removed first.
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim())
}

/**
 * Reduces an error to its type, code and stack frames. Messages are omitted because libraries put SQL parameters,
 * email addresses and request content in them.
 */
export function serializeError(error, depth = 0) {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.constructor.name,
    code: error.code,
    stack: getStackFrames(error),
    cause: error.cause && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined,
  }
}
