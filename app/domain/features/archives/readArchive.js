import { UserFacingError } from '../../../lib/errors'
import { DamagedFileError, parseJsonBytes } from '../../../lib/files/bytes'
import { gunzipBytes, isGzip } from '../../../lib/files/decompression'
import { assertEntrySize } from '../../../lib/files/limits'
import { isZip, listZipEntries } from '../../../lib/files/listZipEntries'
import { findRecipeSchema } from './archiveFormats'

/** @import { FileEntry, InputDocument } from '../../../lib/files/types' */

function createWholeFileEntry(document) {
  return {
    name: document.name,
    async readBytes() {
      assertEntrySize(document)
      return document.readBytes(0, document.size)
    },
  }
}

/**
 * Lists the recipe files in a Paprika or Mela export, which may itself be one recipe file.
 * @param {InputDocument} document
 * @returns {Promise<FileEntry[]>}
 */
export async function listRecipeEntries(document) {
  const entries = (await isZip(document)) ? await listZipEntries(document) : [createWholeFileEntry(document)]
  const recipeEntries = entries.filter(entry => findRecipeSchema(entry.name))
  if (recipeEntries.length === 0) {
    throw new UserFacingError(
      'There are no Paprika or Mela recipes in that file. Choose one whose name ends in .paprikarecipes or .melarecipes.',
    )
  }
  return recipeEntries
}

/** Both apps name a recipe's file after its title. */
export function getEntryTitle(entry) {
  return entry.name.replace(/\.\w+$/, '').normalize('NFC')
}

/** @returns {Promise<import('./archiveFormats').ArchiveRecipe>} */
export async function readArchiveRecipe(entry, yieldControl) {
  const bytes = await entry.readBytes(yieldControl)
  const json = parseJsonBytes(isGzip(bytes) ? await gunzipBytes(bytes, yieldControl) : bytes)
  const { success, data: recipe } = findRecipeSchema(entry.name).safeParse(json)
  if (!success) throw new DamagedFileError()
  return { ...recipe, title: recipe.title || getEntryTitle(entry) }
}
