import { StandardSchemaValidationPipe } from '@nestjs/common'
import { z } from 'zod'
import { ApiError } from './apiError.js'

function describeIssue({ code, path, maximum }) {
  const field = path?.join('.') || 'the body'
  return code === 'too_big'
    ? `That's too much to send: the limit for ${field} is ${maximum}.`
    : `We couldn't read that request: ${field} is missing or invalid.`
}

/** Validates a parameter declared as `Body({ schema })`. A message in the schema overrides the default one. */
export function createValidationPipe() {
  // The Standard Schema interface takes no error map, so the default message is global.
  z.config({ customError: describeIssue })
  return new StandardSchemaValidationPipe({
    exceptionFactory: ([issue]) => new ApiError('invalid_request', issue.message),
  })
}
