import { promisify } from 'node:util'
import { Dependencies, Injectable, PayloadTooLargeException } from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import express from 'express'
import { catchError } from 'rxjs'
import { ApiError } from './apiError.js'
import { BodyLimit } from './bodyLimit.decorator.js'

const DEFAULT_BODY_LIMIT = { bytes: 4 * 1024, message: "That's too much to send. The limit is 4 KB." }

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
    const http = context.switchToHttp()
    const request = http.getRequest()
    const { bytes, message } = this.reflector.get(BodyLimit, context.getHandler()) ?? DEFAULT_BODY_LIMIT
    const createLimitError = () => new ApiError('too_large', message)

    // The parsers drain an oversized body before they report it, which takes as long as the upload.
    if (Number(request.get('Content-Length')) > bytes) throw createLimitError()

    try {
      await promisify(express.json({ limit: bytes, inflate: false }))(request, http.getResponse())
    } catch (error) {
      if (error.type === 'entity.too.large') throw createLimitError()
      throw new ApiError('invalid_request', "We couldn't read that request: it isn't valid JSON.")
    }

    // A multipart body is parsed later, by the route's own interceptor.
    return next.handle().pipe(
      catchError(error => {
        throw error instanceof PayloadTooLargeException ? createLimitError() : error
      }),
    )
  }
}
