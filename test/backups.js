import { strFromU8, unzipSync } from 'fflate'

import { createZipFile, openFile } from './archives'

/** Makes a backup, and resolves to the shared `{ name, bytes }`. */
export async function createBackup({ backupStore, services }) {
  await backupStore.shareBackup()
  return services.documents.sharedFiles.pop()
}

/** Resolves to the BackupRestore of `file`, which awaits confirmation. */
export async function openBackup(stores, file) {
  return (await openFile(stores, file)).contents.restore
}

/** Restores `file` with all of its rules confirmed, and resolves to the finished BackupRestore. */
export async function runRestore(stores, file) {
  const session = await openFile(stores, file)
  const { restore } = session.contents
  await restore.restoreBackup(restore.incomingRules).finally(() => session.closeFile())
  return restore
}

/** Like runRestore, but resolves to the added counts. */
export async function restoreBackup(stores, file) {
  return (await runRestore(stores, file)).result.addedCounts
}

/** Returns a backup's files by path: parsed JSON, or the bytes of a photo. */
export function unpackBackup({ bytes }) {
  const files = Object.entries(unzipSync(new Uint8Array(bytes)))
  return Object.fromEntries(
    files.map(([path, content]) => [path, path.endsWith('.json') ? JSON.parse(strFromU8(content)) : content]),
  )
}

/** The inverse of unpackBackup. */
export function packBackup(contentsByPath) {
  return createZipFile(contentsByPath, 'Saltbox backup.zip')
}

/** Returns unpacked contents without the time of the backup, so that two backups can be compared. */
export function omitBackupTime({ 'saltbox-backup.json': { createdAt, ...manifest }, ...contentsByPath }) {
  return { manifest, ...contentsByPath }
}
