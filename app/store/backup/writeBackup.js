import { countRecipesAndPhotos, readStoredSection } from '../../database/backupRepository'
import { SECTION_NAMES } from '../../domain/features/backup/backupFormat'

/** @param {{ writer: import('./BackupWriter').BackupWriter, task: import('./FileTask').FileTask }} output */
export async function writeBackup({ database, services }, { writer, task }) {
  // One transaction, so that no section refers to a row that was written after its own section was read.
  await database.runTransaction(async transaction => {
    task.startCounting(await countRecipesAndPhotos(transaction))
    for (const sectionName of SECTION_NAMES) {
      await readStoredSection(transaction, sectionName, records => {
        writer.writePage(sectionName, records)
        return sectionName === 'recipes' ? task.completeItems(records.length) : task.yieldControl()
      })
    }
  })
  await writer.writePhotos(photoId => services.photoFiles.readPhoto(photoId), task)
  writer.writeManifest()
}
