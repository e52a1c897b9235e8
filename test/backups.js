import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'

/** Makes a backup, and resolves to the shared `{ name, bytes }`. */
export async function createBackup({ backupStore, services }) {
  await backupStore.shareBackup()
  return services.documents.sharedFiles.pop()
}

export function openBackup({ backupStore, services }, file) {
  services.documents.pickedFile = file
  return backupStore.openBackup()
}

/** Restores `file` with all of its rules confirmed, and resolves to the added counts. */
export async function restoreBackup(stores, file) {
  await openBackup(stores, file)
  return stores.backupStore.restoreBackup(stores.backupStore.incomingRules)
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
  const files = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    ArrayBuffer.isView(content) ? content : strToU8(JSON.stringify(content)),
  ])
  return { name: 'Saltbox backup.zip', bytes: zipSync(Object.fromEntries(files), { level: 0 }) }
}

/** Returns unpacked contents without the time of the backup, so that two backups can be compared. */
export function omitBackupTime({ 'saltbox-backup.json': { createdAt, ...manifest }, ...contentsByPath }) {
  return { manifest, ...contentsByPath }
}
