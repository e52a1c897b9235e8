import { Reflector } from '@nestjs/core'

/** `@BodyLimit({ bytes, message })` sets a route's maximum body size and the message of its 413 response. */
export const BodyLimit = Reflector.createDecorator()
