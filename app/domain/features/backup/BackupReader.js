import { z } from 'zod'

import { UserFacingError } from '../../../lib/errors'
import { DamagedFileError, parseJsonBytes } from '../../../lib/files/bytes'
import {
  BACKUP_SECTIONS,
  BACKUP_VERSION,
  getPageName,
  getPhotoName,
  MANIFEST_NAME,
  manifestSchema,
  versionSchema,
} from './backupFormat'
import { createPageUpgrader, getVersion1SourceName, version1ManifestSchema } from './upgradeVersion1'

/** @import { FileEntry } from '../../../lib/files/types' */

/** Reads a backup part by part. What it returns is in the current format, and has passed its checksum and schema. */
export class BackupReader {
  /** @type {z.infer<typeof manifestSchema>} */
  manifest = null
  #entriesByName
  #photoIds

  /** @param {FileEntry[]} entries */
  constructor(entries) {
    this.#entriesByName = new Map(entries.map(entry => [entry.name, entry]))
  }

  async readManifest(yieldControl) {
    const { version } = await this.#readJsonFile(MANIFEST_NAME, versionSchema, yieldControl)
    if (version > BACKUP_VERSION) {
      throw new UserFacingError('This file was made by a newer Saltbox. Update the app to open it.')
    }
    this.manifest = await this.#readJsonFile(
      MANIFEST_NAME,
      version === 1 ? version1ManifestSchema : manifestSchema,
      yieldControl,
    )
    this.#photoIds = new Set(this.manifest.photoIds)
  }

  getPageCount(sectionName) {
    return this.manifest.pageCounts[this.#getSourceName(sectionName)] ?? 0
  }

  /** Awaits `handlePage(records)` for each page of the section, in order. */
  async readSection(sectionName, handlePage, yieldControl) {
    const pageSchema = this.#createPageSchema(sectionName)
    const sourceName = this.#getSourceName(sectionName)
    for (let pageNumber = 1; pageNumber <= this.getPageCount(sectionName); pageNumber++) {
      await handlePage(await this.#readJsonFile(getPageName(sourceName, pageNumber), pageSchema, yieldControl))
    }
  }

  hasPhoto(photoId) {
    return this.#photoIds.has(photoId)
  }

  async readPhoto(photoId, yieldControl) {
    return this.#readFile(getPhotoName(photoId), yieldControl)
  }

  #getSourceName(sectionName) {
    return this.manifest.version === 1 ? getVersion1SourceName(sectionName) : sectionName
  }

  #createPageSchema(sectionName) {
    const pageSchema = z.array(BACKUP_SECTIONS[sectionName].schema)
    if (this.manifest.version > 1) return pageSchema
    return z.array(z.looseObject({})).transform(createPageUpgrader(sectionName, this.#photoIds)).pipe(pageSchema)
  }

  #readFile(fileName, yieldControl) {
    if (!this.#entriesByName.has(fileName)) throw new DamagedFileError(`${fileName} is missing`)
    return this.#entriesByName.get(fileName).readBytes(yieldControl)
  }

  async #readJsonFile(fileName, schema, yieldControl) {
    const { data, error } = schema.safeParse(parseJsonBytes(await this.#readFile(fileName, yieldControl)))
    if (!error) return data
    const fieldName = error.issues[0].path.findLast(key => typeof key === 'string') ?? 'record'
    throw new DamagedFileError(`${fileName} has an invalid ${fieldName}`)
  }
}
