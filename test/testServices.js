import { randomUUID } from 'node:crypto'

import { createAccountBilling } from '../app/services/billing'
import { createFakeAlarm } from './fakes/alarm'
import { createFakeCalendar } from './fakes/calendar'
import { createFakeClipboard } from './fakes/clipboard'
import { createFakeDocuments } from './fakes/documents'
import { createFakeNotifications } from './fakes/notifications'
import { createFakePhotoFiles } from './fakes/photoFiles'
import { createFakePhotoPicker } from './fakes/photoPicker'
import { createFakeShareIntake } from './fakes/shareIntake'
import { createFakeSpeech } from './fakes/speech'
import { createSqliteConnection } from './sqliteConnection'

function createFakeTokenStorage() {
  let storedToken = null
  return {
    getToken: async () => storedToken,
    saveToken: async token => (storedToken = token),
    deleteToken: async () => (storedToken = null),
  }
}

function createFakeErrorReporter() {
  const errors = []
  return { errors, reportError: error => errors.push(error) }
}

/** The services of one in-memory phone. */
export async function createTestServices(overrides) {
  const connection = await createSqliteConnection()
  return {
    alarm: createFakeAlarm(),
    apiUrl: undefined,
    calendar: createFakeCalendar(),
    clipboard: createFakeClipboard(),
    connectDatabase: async () => connection,
    createBilling: createAccountBilling,
    createId: randomUUID,
    documents: createFakeDocuments(),
    errorReporter: createFakeErrorReporter(),
    getBrowserAgent: async () => 'Mozilla/5.0',
    locale: {
      getDefaultUnits: () => 'imperial',
      getFirstWeekday: () => 0,
      is24HourClock: () => true,
      getLanguageTag: () => 'en-US',
    },
    // Offline, so that no request leaves a test that has not mocked the API.
    network: { isConnected: async () => false, addReconnectListener: () => ({ remove() {} }) },
    notifications: createFakeNotifications(),
    photoFiles: createFakePhotoFiles(),
    photoPicker: createFakePhotoPicker(),
    shareIntake: createFakeShareIntake(),
    speech: createFakeSpeech(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  }
}
