import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'

import * as calendar from './calendar'
import * as clipboard from './clipboard'
import * as documents from './documents'
import { API_URL, SENTRY_DSN } from '../config/environment'
import { createAccountBilling } from './billing'
import { createErrorReporter } from './errorReporter'
import * as locale from './locale'
import * as network from './network'
import * as notifications from './notifications'
import * as photoFiles from './photoFiles'
import * as photoPicker from './photoPicker'
import * as printing from './printing'
import * as shareIntake from './shareIntake'
import * as sharing from './sharing'
import * as tokenStorage from './tokenStorage'

/** Everything that the app needs from outside itself. An entry point creates it and passes it to App. */
export function createDeviceServices() {
  return {
    apiUrl: API_URL,
    calendar,
    clipboard,
    connectDatabase: () => openDatabaseAsync('saltbox.db'),
    createBilling: createAccountBilling,
    createId: randomUUID,
    documents,
    errorReporter: createErrorReporter(SENTRY_DSN),
    locale,
    network,
    notifications,
    photoFiles,
    photoPicker,
    printing,
    shareIntake,
    sharing,
    tokenStorage,
  }
}
