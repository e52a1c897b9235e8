import { countRecipesAndPhotos, readStoredSection } from '../../database/backupRepository'
import {
  BACKUP_FORMAT,
  BACKUP_SECTIONS,
  BACKUP_VERSION,
  getPageName,
  getPhotoName,
  MANIFEST_NAME,
  SECTION_NAMES,
} from '../../domain/features/backup/backupFormat'
import { ZipWriter } from '../../lib/files/ZipWriter'

async function writeSections(transaction, zipWriter, task) {
  task.startCounting(await countRecipesAndPhotos(transaction))
  const pageCounts = {}
  const photoIds = new Set()
  for (const sectionName of SECTION_NAMES) {
    pageCounts[sectionName] = 0
    await readStoredSection(transaction, sectionName, records => {
      // Parsing drops what the format lacks, and fails now on anything that a restore would refuse later.
      const page = records.map(record => BACKUP_SECTIONS[sectionName].schema.parse(record))
      zipWriter.addJsonFile(`data/${getPageName(sectionName, ++pageCounts[sectionName])}`, page)
      if (sectionName !== 'recipes') return task.yieldControl()
      records.flatMap(recipe => recipe.photoIds).forEach(photoId => photoIds.add(photoId))
      return task.completeItems(records.length)
    })
  }
  return { pageCounts, photoIds }
}

/** Writes a backup to `document`. `missingPhotoCount` counts the photos whose file is not on the phone. */
export async function writeBackup({ database, services }, document, task) {
  const zipWriter = new ZipWriter(document)
  // One transaction, so that no section refers to a row that was written after its own section was read.
  const { pageCounts, photoIds } = await database.runTransaction(transaction =>
    writeSections(transaction, zipWriter, task),
  )

  const writtenPhotoIds = []
  for (const photoId of photoIds) {
    const bytes = await services.photoFiles.readPhoto(photoId)
    if (bytes) {
      zipWriter.addFile(`photos/${getPhotoName(photoId)}`, bytes)
      writtenPhotoIds.push(photoId)
    }
    await task.completeItems(1)
  }

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: new Date().toISOString() }
  zipWriter.addJsonFile(MANIFEST_NAME, { ...header, pageCounts, photoIds: writtenPhotoIds })
  zipWriter.writeDirectory()
  return { missingPhotoCount: photoIds.size - writtenPhotoIds.length }
}
