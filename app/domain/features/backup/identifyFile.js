import { isZip, listZipEntries } from '../../../lib/files/listZipEntries'
import { readLoneFile, readZipArchive } from '../archives/readArchive'
import { MANIFEST_NAME } from './backupFormat'
import { BackupReader } from './BackupReader'

/**
 * Tells by its contents what a file is.
 * @param {import('../../../lib/files/types').InputDocument} document
 * @returns {Promise<{ type: 'backup' | 'sharedRecipes', reader: BackupReader }
 *   | { type: 'archive', appName: string, items: import('../archives/types').ImportItem[] }>}
 * @throws {UserFacingError} If Saltbox cannot open it.
 */
export async function identifyFile(document, yieldControl) {
  if (!(await isZip(document))) return { type: 'archive', ...(await readLoneFile(document, yieldControl)) }

  const entries = await listZipEntries(document)
  if (!entries.some(entry => entry.name === MANIFEST_NAME)) {
    return { type: 'archive', ...(await readZipArchive(entries, yieldControl)) }
  }
  const reader = new BackupReader(entries)
  await reader.readManifest(yieldControl)
  return { type: reader.manifest.share ? 'sharedRecipes' : 'backup', reader }
}
