import * as Sentry from '@sentry/react-native'

import { UserFacingError } from '../lib/errors'

const ERROR_INTEGRATION_NAMES = ['ReactNativeErrorHandlers', 'RewriteFrames', 'Release', 'SdkInfo']

function scrubFrame({ filename, lineno, colno, in_app, ...frame }) {
  return { function: frame.function, filename, lineno, colno, in_app }
}

function scrubException({ type, value: message = '', stacktrace }) {
  // Frames are parsed from a string that starts with the message, so a later line of it can pass for a frame.
  const frames = stacktrace?.frames?.filter(({ lineno, colno }) => colno && !message.includes(`:${lineno}:${colno}`))
  return { type, stacktrace: { frames: frames?.map(scrubFrame) } }
}

/** Copies an allow-list of fields, since a message, breadcrumb or context may quote a recipe or a rule. */
function scrubEvent({ event_id, timestamp, platform, level, release, dist, sdk, debug_meta, exception }) {
  if (!exception) return null
  const values = exception.values.map(scrubException)
  return { event_id, timestamp, platform, level, release, dist, sdk, debug_meta, exception: { values } }
}

/** Reports the type and stack of errors to `dsn`. Without one, Sentry stays off. */
export function createErrorReporter(dsn, release) {
  if (dsn) {
    Sentry.init({
      dsn,
      // The SDK would ask its native half, which is off.
      release,
      // The native SDKs send crashes, sessions and breadcrumbs without passing through beforeSend.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      integrations: integrations => integrations.filter(({ name }) => ERROR_INTEGRATION_NAMES.includes(name)),
      beforeSend: scrubEvent,
    })
  }
  return {
    /** An expected failure, such as being offline, is not reported; the error that caused it is. */
    reportError(error) {
      const unexpectedError = error instanceof UserFacingError ? error.cause : error
      if (unexpectedError) Sentry.captureException(unexpectedError)
    },
  }
}
