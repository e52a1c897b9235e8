// fixtures/version1.0 holds what that release wrote, with a row in every table. Never edit it: add a directory for
// each release that changes a stored format.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { restoreBackup } from './backups'
import { createSqliteConnection } from './sqliteConnection'
import { createTestStores } from './testStores'

export const FIXTURE_TIME = new Date('2027-02-01T12:01:00Z')

export const FIXTURE_IDS = {
  pancakes: '00000000-0000-4000-8000-000000000006',
  photo: '00000000-0000-4000-8000-000000000009',
  ramen: '00000000-0000-4000-8000-000000000011',
  gimlet: '00000000-0000-4000-8000-000000000013',
}

export function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures/version1.0', fileName)))
}

/** Resolves to the stores of a phone that has just been updated from version 1.0. */
export async function openFixtureDatabase() {
  const connection = await createSqliteConnection(readFixture('saltbox.sqlite'))
  const stores = await createTestStores({ connectDatabase: async () => connection })
  await stores.services.photoFiles.writePhoto(FIXTURE_IDS.photo, readFixture('photo.jpg'))
  return stores
}

/** Resolves to the stores of a new phone that has restored the backup of that database. */
export async function restoreFixtureBackup() {
  const stores = await createTestStores()
  await restoreBackup(stores, { name: 'backup.zip', bytes: readFixture('backup.zip') })
  return stores
}
