import { finished } from 'node:stream'
import { Catch, HttpException, HttpStatus } from '@nestjs/common'
import { isDatabaseUnavailableError } from '../database/databaseErrors.js'
import { ApiError } from './apiError.js'
import { isEventStream, sendEvent } from './eventStream.js'

// The framework's own messages quote the request, so they are replaced.
function createClientError(status) {
  if (status === HttpStatus.NOT_FOUND) return new ApiError('not_found', "We couldn't find that.")
  return new ApiError('invalid_request', "We couldn't read that request.")
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error
  if (error instanceof HttpException && error.getStatus() < 500) return createClientError(error.getStatus())
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('database_unavailable', "We can't reach our database right now. Try again in a moment.")
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Try again in a moment.')
}

/**
 * Sends the whole response at once, and ends it when the request has been drained. Ending it earlier can close the
 * socket under a client that is still uploading, which then reports a broken pipe instead of this response.
 */
function sendJsonAndDrain(response, body) {
  const content = Buffer.from(JSON.stringify(body))
  response.type('json').set('Content-Length', content.length).write(content)
  finished(response.req.resume(), () => response.end())
}

@Catch()
export class ApiErrorFilter {
  catch(error, host) {
    const response = host.switchToHttp().getResponse()
    const { status, code, message, retryAfterSeconds } = convertToApiError(error)

    // The request logger reads these.
    response.locals.errorCode = code
    if (status >= 500) response.locals.error = error

    if (isEventStream(response)) {
      sendEvent(response, 'error', { code, message })
      return response.end()
    }
    if (response.headersSent) return response.destroy()
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds))
    sendJsonAndDrain(response.status(status), { code, message })
  }
}
