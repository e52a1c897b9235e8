import { DamagedFileError } from '../../../lib/files/bytes'
import { BACKUP_SECTIONS, SECTION_NAMES } from './backupFormat'

// Each rule becomes a row for the cook to confirm.
const MAX_REVIEWED_RULE_COUNT = 500

/** Checks that ids are unique within their section, and that each reference names an id that was added before. */
class IdRegistry {
  #idsBySection = Object.fromEntries([...SECTION_NAMES, 'variants'].map(sectionName => [sectionName, new Set()]))

  addRecord(sectionName, record) {
    const { references = {} } = BACKUP_SECTIONS[sectionName]
    Object.entries(references).forEach(([field, referencedName]) =>
      this.#assertReference(referencedName, record[field]),
    )
    // A record without an id, which links two others, is identified by its values.
    this.#addId(sectionName, record.id ?? JSON.stringify(record))
    record.variants?.forEach(variant => this.#addId('variants', variant.id))
  }

  #assertReference(sectionName, id) {
    if (id !== null && !this.#idsBySection[sectionName].has(id)) {
      throw new DamagedFileError(`one of its ${sectionName} is missing`)
    }
  }

  get recipeIds() {
    return this.#idsBySection.recipes
  }

  getCounts() {
    return Object.fromEntries(SECTION_NAMES.map(sectionName => [sectionName, this.#idsBySection[sectionName].size]))
  }

  #addId(sectionName, id) {
    if (this.#idsBySection[sectionName].has(id)) throw new DamagedFileError(`one of its ${sectionName} appears twice`)
    this.#idsBySection[sectionName].add(id)
  }
}

/**
 * Reads all of a backup, photos included, and rejects if any part is damaged.
 * @param {import('./BackupReader').BackupReader} reader
 * @param {{ startCounting: Function, completeItems: Function, yieldControl: Function }} task
 * @returns {Promise<{ counts: Record<string, number>, people: object[], rules: object[], recipeIds: Set<string> }>}
 *   `counts` has each section and `photos`.
 */
export async function verifyBackup(reader, task) {
  const { photoIds } = reader.manifest
  task.startCounting(
    SECTION_NAMES.reduce((sum, sectionName) => sum + reader.getPageCount(sectionName), photoIds.length),
  )

  const registry = new IdRegistry()
  const reviewedRecords = { people: [], rules: [] }
  for (const sectionName of SECTION_NAMES) {
    const verifyPage = records => {
      for (const record of records) {
        registry.addRecord(sectionName, record)
        reviewedRecords[sectionName]?.push(record)
      }
      return task.completeItems(1)
    }
    await reader.readSection(sectionName, verifyPage, task.yieldControl)
  }
  if (reviewedRecords.rules.length > MAX_REVIEWED_RULE_COUNT) {
    throw new DamagedFileError(`it has over ${MAX_REVIEWED_RULE_COUNT} rules`)
  }

  for (const photoId of photoIds) {
    await reader.readPhoto(photoId, task.yieldControl)
    await task.completeItems(1)
  }
  return {
    counts: { ...registry.getCounts(), photos: photoIds.length },
    ...reviewedRecords,
    recipeIds: registry.recipeIds,
  }
}
