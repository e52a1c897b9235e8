import { promisify } from 'node:util'
import { Dependencies, Injectable } from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import express from 'express'
import { ApiError } from './apiError.js'
import { BodyLimit } from './bodyLimit.decorator.js'

const DEFAULT_BODY_LIMIT = { bytes: 4 * 1024, message: "That's too much to send. The limit is 4 KB." }

/**
 * Enforces the route's body limit and parses a JSON body. Interceptors run after guards, so the body of an
 * unauthorized request is never buffered.
 */
@Injectable()
@Dependencies(Reflector)
export class JsonBodyInterceptor {
  constructor(reflector) {
    this.reflector = reflector
  }

  async intercept(context, next) {
    const http = context.switchToHttp()
    const request = http.getRequest()
    const { bytes, message } = this.reflector.get(BodyLimit, context.getHandler()) ?? DEFAULT_BODY_LIMIT

    // The parser drains an oversized body before it reports the error, which can take as long as the upload.
    if (Number(request.get('Content-Length')) > bytes) throw new ApiError('too_large', message)
    try {
      await promisify(express.json({ limit: bytes }))(request, http.getResponse())
    } catch (error) {
      if (error.type === 'entity.too.large') throw new ApiError('too_large', message)
      throw new ApiError('invalid_request', "We couldn't read that request: it isn't valid JSON.")
    }
    return next.handle()
  }
}
