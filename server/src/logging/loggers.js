import { pino } from 'pino'
import { serializeError } from './serializeError.js'

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination)
}

/** Adapts a pino logger to Nest's LoggerService. Nest's start-up messages are logged at the debug level. */
export function createNestLogger(logger) {
  const createMethod =
    level =>
    (entry, ...parameters) =>
      logger[level]({ context: parameters.at(-1), [entry instanceof Error ? 'error' : 'msg']: entry })

  return { log: createMethod('debug'), warn: createMethod('warn'), error: createMethod('error') }
}

/** Creates a middleware that logs one line per request. It names the route's pattern, never the requested URL. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now()
    response.once('close', () => {
      const { errorCode, error } = response.locals
      logger[error ? 'error' : 'info']({
        method: request.method,
        route: request.route?.path,
        status: response.headersSent ? response.statusCode : 'aborted',
        durationMs: Math.round(performance.now() - startTime),
        errorCode,
        error,
      })
    })
    next()
  }
}
