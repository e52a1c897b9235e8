import { Dependencies, Injectable, PayloadTooLargeException } from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import getRawBody from 'raw-body'
import { catchError } from 'rxjs'
import { ApiError } from './apiError.js'
import { BodyLimit } from './bodyLimit.decorator.js'
import { parseJsonBody } from './parseJsonBody.js'

const DEFAULT_BODY_LIMIT = { bytes: 4 * 1024, message: "That's too much to send. The limit is 4 KB." }

const createLimitError = limit => new ApiError('too_large', limit.message)

async function readBodyText(request, limit) {
  try {
    // Decoding chunk by chunk would leave a second copy of the text on the heap.
    return new TextDecoder().decode(await getRawBody(request, { limit: limit.bytes }))
  } catch (error) {
    if (error.type === 'entity.too.large') throw createLimitError(limit)
    throw new ApiError('invalid_request', "That request didn't arrive in full. Try again.")
  }
}

/**
 * Enforces the route's body limit and parses a JSON body. Interceptors run after guards, so the body of an
 * unauthorized request is never buffered.
 */
@Injectable()
@Dependencies(Reflector)
export class RequestBodyInterceptor {
  constructor(reflector) {
    this.reflector = reflector
  }

  async intercept(context, next) {
    const request = context.switchToHttp().getRequest()
    const limit = this.reflector.get(BodyLimit, context.getHandler()) ?? DEFAULT_BODY_LIMIT

    if (Number(request.get('Content-Length')) > limit.bytes) throw createLimitError(limit)
    if (request.is('json')) {
      const text = await readBodyText(request, limit)
      // Some clients declare JSON on requests that have no body.
      if (text) request.body = parseJsonBody(text)
    }

    // A multipart body is parsed later, by the route's own interceptor.
    return next.handle().pipe(
      catchError(error => {
        throw error instanceof PayloadTooLargeException ? createLimitError(limit) : error
      }),
    )
  }
}
