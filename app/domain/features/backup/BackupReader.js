import { z } from 'zod'

import { UserFacingError } from '../../../lib/errors'
import { DamagedFileError, parseJsonBytes } from '../../../lib/files/bytes'
import { toLocalDate } from '../../../lib/localDate'
import {
  BACKUP_SECTIONS,
  BACKUP_VERSION,
  getPageName,
  getPhotoName,
  MANIFEST_NAME,
  manifestSchema,
  versionSchema,
} from './backupFormat'
import { convertVersion1List } from './convertVersion1List'
import { getCurrentVariant } from './sharedRecipes'
import {
  createPageUpgrader,
  getVersion1SourceName,
  version1LineSchema,
  version1ManifestSchema,
} from './upgradeVersion1'

/** @import { FileEntry } from '../../../lib/files/types' */

/** From format 1, each of these is one page that is derived from the whole shopping list. */
const LIST_SECTION_NAMES = ['shoppingSources', 'purchases']

/** Reads a backup part by part. What it returns is in the current format, and has passed its checksum and schema. */
export class BackupReader {
  /** @type {z.infer<typeof manifestSchema>} */
  manifest = null
  #entriesByName
  #photoIds
  #version1List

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
    if (this.#isVersion1ListSection(sectionName)) return 1
    return this.manifest.pageCounts[this.#getSourceName(sectionName)] ?? 0
  }

  /** Awaits `handlePage(records)` for each page of the section, in order. */
  async readSection(sectionName, handlePage, yieldControl) {
    if (this.#isVersion1ListSection(sectionName)) {
      this.#version1List ??= await this.#readVersion1List(yieldControl)
      await handlePage(this.#version1List[sectionName])
    } else {
      const pageSchema = this.#createPageSchema(sectionName)
      await this.#readPages(this.#getSourceName(sectionName), pageSchema, { handlePage, yieldControl })
    }
  }

  hasPhoto(photoId) {
    return this.#photoIds.has(photoId)
  }

  async readPhoto(photoId, yieldControl) {
    return this.#readFile(getPhotoName(photoId), yieldControl)
  }

  async #readPages(sourceName, pageSchema, { handlePage, yieldControl }) {
    for (let pageNumber = 1; pageNumber <= (this.manifest.pageCounts[sourceName] ?? 0); pageNumber++) {
      await handlePage(await this.#readJsonFile(getPageName(sourceName, pageNumber), pageSchema, yieldControl))
    }
  }

  #isVersion1ListSection(sectionName) {
    return this.manifest.version === 1 && LIST_SECTION_NAMES.includes(sectionName)
  }

  async #readVersion1Records(sourceName, schema, yieldControl) {
    const pages = []
    await this.#readPages(sourceName, z.array(schema), { handlePage: page => pages.push(page), yieldControl })
    return pages.flat()
  }

  async #readIngredientTexts(recipeIds, yieldControl) {
    const textsByRecipeId = new Map()
    const collectTexts = recipes => {
      for (const recipe of recipes.filter(({ id }) => recipeIds.has(id))) {
        const texts = getCurrentVariant(recipe).recipeText.parts.flatMap(part => part.ingredients)
        textsByRecipeId.set(recipe.id, texts)
      }
    }
    if (recipeIds.size > 0) await this.readSection('recipes', collectTexts, yieldControl)
    return textsByRecipeId
  }

  async #readVersion1List(yieldControl) {
    const allLines = await this.#readVersion1Records('shoppingLines', version1LineSchema, yieldControl)
    const lines = allLines.filter(line => line.recipeId !== null)
    return convertVersion1List(lines, {
      planEntries: await this.#readVersion1Records('planEntries', z.looseObject({}), yieldControl),
      ingredientsByRecipeId: await this.#readIngredientTexts(new Set(lines.map(line => line.recipeId)), yieldControl),
      today: toLocalDate(Date.now()),
    })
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
