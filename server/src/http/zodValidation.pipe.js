import { ApiError } from './apiError.js'

function describeIssue({ code, path, maximum }) {
  const field = path?.join('.') || 'the body'
  return code === 'too_big'
    ? `That's too much to send: the limit for ${field} is ${maximum}.`
    : `We couldn't read that request: ${field} is missing or invalid.`
}

/** Validates a parameter declared as `Body({ schema })`. A message in the schema overrides the default one. */
export class ZodValidationPipe {
  transform(value, { schema }) {
    if (!schema) return value
    const result = schema.safeParse(value, { error: describeIssue })
    if (!result.success) throw new ApiError('invalid_request', result.error.issues[0].message)
    return result.data
  }
}
