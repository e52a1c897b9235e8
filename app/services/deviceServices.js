import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'

import * as alarm from './alarm'
import { getBrowserAgent } from './browserAgent'
import * as calendar from './calendar'
import * as clipboard from './clipboard'
import * as documents from './documents'
import { API_URL, PRIVACY_URL, SENTRY_DSN, TERMS_URL } from '../config/environment'
import { cacheSuccess } from '../lib/cacheSuccess'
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
import * as speech from './speech'
import * as tokenStorage from './tokenStorage'

/** Everything that the app needs from outside itself. An entry point creates it and passes it to App. */
export function createDeviceServices() {
  return {
    alarm,
    apiUrl: API_URL,
    calendar,
    clipboard,
    // On Android a second wrapper would share the native connection, and close it when it is garbage collected.
    connectDatabase: cacheSuccess(() => openDatabaseAsync('saltbox.db')),
    createBilling: createAccountBilling,
    createId: randomUUID,
    documents,
    errorReporter: createErrorReporter(SENTRY_DSN, `saltbox@${Constants.expoConfig?.version}`),
    getBrowserAgent,
    locale,
    network,
    notifications,
    photoFiles,
    photoPicker,
    printing,
    privacyUrl: PRIVACY_URL,
    shareIntake,
    sharing,
    speech,
    termsUrl: TERMS_URL,
    tokenStorage,
  }
}
