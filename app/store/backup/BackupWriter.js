import {
  BACKUP_FORMAT,
  BACKUP_SECTIONS,
  BACKUP_VERSION,
  getPageName,
  getPhotoName,
  MANIFEST_NAME,
} from '../../domain/features/backup/backupFormat'
import { ZipWriter } from '../../lib/files/ZipWriter'

/** Writes a file in the backup format: its pages, then its photos, then its manifest. */
export class BackupWriter {
  #zipWriter
  #pageCounts = {}
  #referencedPhotoIds = new Set()
  #writtenPhotoIds = []

  /** @param {import('../../lib/files/types').OutputDocument} document */
  constructor(document) {
    this.#zipWriter = new ZipWriter(document)
  }

  get missingPhotoCount() {
    return this.#referencedPhotoIds.size - this.#writtenPhotoIds.length
  }

  writePage(sectionName, records) {
    // Parsing drops what the format lacks, and fails now on anything that a restore would refuse later.
    const page = records.map(record => BACKUP_SECTIONS[sectionName].schema.parse(record))
    this.#pageCounts[sectionName] = (this.#pageCounts[sectionName] ?? 0) + 1
    this.#zipWriter.addJsonFile(`data/${getPageName(sectionName, this.#pageCounts[sectionName])}`, page)
    if (sectionName === 'recipes')
      page.flatMap(recipe => recipe.photoIds).forEach(id => this.#referencedPhotoIds.add(id))
  }

  /** Writes the photos of the written recipes. `readPhoto(photoId)` resolves to null for one that is missing. */
  async writePhotos(readPhoto, task) {
    for (const photoId of this.#referencedPhotoIds) {
      const bytes = await readPhoto(photoId)
      if (bytes) {
        this.#zipWriter.addFile(`photos/${getPhotoName(photoId)}`, bytes)
        this.#writtenPhotoIds.push(photoId)
      }
      await task.completeItems(1)
    }
  }

  /** @param {{ share?: { name: string, isCollection: boolean } }} [fields] */
  writeManifest(fields) {
    this.#zipWriter.addJsonFile(MANIFEST_NAME, {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: new Date().toISOString(),
      pageCounts: this.#pageCounts,
      photoIds: this.#writtenPhotoIds,
      ...fields,
    })
    this.#zipWriter.writeDirectory()
  }
}
