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
  const photos = []
  for (const sectionName of SECTION_NAMES) {
    pageCounts[sectionName] = 0
    await readStoredSection(transaction, sectionName, records => {
      // Parsing drops what the format lacks, and fails now on anything that a restore would refuse later.
      const page = records.map(record => BACKUP_SECTIONS[sectionName].schema.parse(record))
      zipWriter.addJsonFile(`data/${getPageName(sectionName, ++pageCounts[sectionName])}`, page)
      if (sectionName !== 'recipes') return task.yieldControl()
      photos.push(...records.filter(recipe => recipe.photoId).map(({ id, photoId }) => ({ recipeId: id, photoId })))
      return task.completeItems(records.length)
    })
  }
  return { pageCounts, photos }
}

/** Writes a backup to `document`. `missingPhotoCount` counts the recipes whose photo file is not on the phone. */
export async function writeBackup({ database, services }, document, task) {
  const zipWriter = new ZipWriter(document)
  // One transaction, so that no section refers to a row that was written after its own section was read.
  const { pageCounts, photos } = await database.runTransaction(transaction =>
    writeSections(transaction, zipWriter, task),
  )

  const photoRecipeIds = []
  for (const { recipeId, photoId } of photos) {
    const bytes = await services.photoFiles.readPhoto(photoId)
    if (bytes) {
      zipWriter.addFile(`photos/${getPhotoName(recipeId)}`, bytes)
      photoRecipeIds.push(recipeId)
    }
    await task.completeItems(1)
  }

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: new Date().toISOString() }
  zipWriter.addJsonFile(MANIFEST_NAME, { ...header, pageCounts, photoRecipeIds })
  zipWriter.writeDirectory()
  return { missingPhotoCount: photos.length - photoRecipeIds.length }
}
