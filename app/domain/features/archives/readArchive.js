import { strFromU8 } from 'fflate'

import { groupByKeys } from '../../../lib/collections'
import { UserFacingError } from '../../../lib/errors'
import { createMemoryDocument, DamagedFileError, parseJsonBytes } from '../../../lib/files/bytes'
import { gunzipBytes, isGzip } from '../../../lib/files/decompression'
import { IMAGE_FILE_NAME } from '../../../lib/files/images'
import { assertEntrySize } from '../../../lib/files/limits'
import { listZipEntries } from '../../../lib/files/listZipEntries'
import { convertArchiveRecipe } from './convertArchiveRecipe'
import { APP_NAMES_TEXT, findFormatByContent, findFormatByName } from './formats'
import { mapRecipeKeeperRecipe, RECIPE_KEEPER_NAME, splitRecipeKeeperPage } from './formats/recipeKeeper'
import { TANDOOR_FORMAT } from './formats/tandoor'
import { readPhotos } from './readPhotos'

/** @import { FileEntry } from '../../../lib/files/types' */
/** @import { ImportItem } from './types' */

const HTML_FILE_NAME = /\.html$/i
const ARCHIVE_NAME = /\.(?:zip|paprikarecipes|melarecipes|saltbox)$/i
/** Tandoor exports a ZIP that holds one ZIP per recipe, named after its id. */
const TANDOOR_ARCHIVE_NAME = /^\d+\.zip$/

function getDirectory({ path, name }) {
  return path.slice(0, -name.length)
}

/** Returns a function that gives the `listImages` of a recipe's file. */
function indexImages(entries) {
  const images = entries.filter(entry => IMAGE_FILE_NAME.test(entry.name))
  const imagesByDirectory = groupByKeys(images, image => [getDirectory(image)])
  return entry => directory => imagesByDirectory.get(getDirectory(entry) + directory) ?? []
}

/** Apps name a recipe's file after its title, or else the directory of its `recipe.json`. */
function getEntryTitle({ path }) {
  return path
    .replace(/\/recipe\.json$|\.\w+$/, '')
    .split('/')
    .at(-1)
    .normalize('NFC')
}

/** `appName` is undefined for a file that only may be a recipe. */
function createItem({ appName, title }, readArchiveRecipe) {
  async function readRecipe(yieldControl) {
    const { photos, ...recipe } = await readArchiveRecipe(yieldControl)
    const convertedRecipe = convertArchiveRecipe({ ...recipe, title: recipe.title || title })
    return { ...convertedRecipe, ...(await readPhotos(photos, yieldControl)) }
  }
  return { appName, title, readRecipe }
}

async function readJson(entry, yieldControl) {
  const bytes = await entry.readBytes(yieldControl)
  return parseJsonBytes(isGzip(bytes) ? await gunzipBytes(bytes, yieldControl) : bytes)
}

async function readJsonRecipe(entry, listImages, yieldControl) {
  const json = await readJson(entry, yieldControl)
  const format = findFormatByContent(json) ?? findFormatByName(entry.name)
  const recipe = format?.schema.safeParse(json).data
  if (!recipe) throw new DamagedFileError()
  return format.mapRecipe(recipe, listImages)
}

function createNestedArchiveError({ name }) {
  return new UserFacingError(`There is another ZIP, “${name}”, inside this one. Unzip the file, then open that one.`)
}

async function readNestedRecipe(archiveEntry, yieldControl) {
  if (!TANDOOR_ARCHIVE_NAME.test(archiveEntry.name)) throw createNestedArchiveError(archiveEntry)
  const bytes = await archiveEntry.readBytes(yieldControl)
  const entries = await listZipEntries(createMemoryDocument({ name: archiveEntry.name, bytes }))
  const entry = entries.find(({ path }) => path === 'recipe.json')
  if (!entry) throw createNestedArchiveError(archiveEntry)
  return readJsonRecipe(entry, indexImages(entries)(entry), yieldControl)
}

function createNestedItem(entry) {
  const appName = TANDOOR_ARCHIVE_NAME.test(entry.name) ? TANDOOR_FORMAT.appName : undefined
  return createItem({ appName, title: entry.name }, yieldControl => readNestedRecipe(entry, yieldControl))
}

/** An export also holds JSON that is no recipe, such as settings. A damaged file is listed, so that it is reported. */
async function listJsonItems(entry, listImages, yieldControl) {
  let format = findFormatByName(entry.name)
  try {
    format ??= findFormatByContent(await readJson(entry, yieldControl))
    if (!format) return []
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error
  }
  const readArchiveRecipe = itemYieldControl => readJsonRecipe(entry, listImages, itemYieldControl)
  return [createItem({ appName: format?.appName, title: getEntryTitle(entry) }, readArchiveRecipe)]
}

async function listHtmlItems(entry, listImages, yieldControl) {
  return splitRecipeKeeperPage(strFromU8(await entry.readBytes(yieldControl))).map((recipeHtml, index) =>
    createItem({ appName: RECIPE_KEEPER_NAME, title: `Recipe ${index + 1}` }, () =>
      mapRecipeKeeperRecipe(recipeHtml, listImages),
    ),
  )
}

function listEntryItems(entry, listImages, yieldControl) {
  if (ARCHIVE_NAME.test(entry.name)) return [createNestedItem(entry)]
  if (findFormatByName(entry.name) || /\.json$/i.test(entry.name)) return listJsonItems(entry, listImages, yieldControl)
  return HTML_FILE_NAME.test(entry.name) ? listHtmlItems(entry, listImages, yieldControl) : []
}

function createNoRecipesError(entries) {
  if (entries.some(entry => entry.name === 'database.json')) {
    return new UserFacingError(
      'That looks like a backup of a whole Mealie server. Export the recipes from Mealie’s Manage Data page instead.',
    )
  }
  const nestedArchive = entries.find(entry => ARCHIVE_NAME.test(entry.name))
  if (nestedArchive) return createNestedArchiveError(nestedArchive)
  return new UserFacingError(
    `Saltbox found no recipes in that file. It opens its own backups and shared recipes, and exports from ${APP_NAMES_TEXT}.`,
  )
}

function createArchive(items, entries) {
  const appName = items.find(item => item.appName)?.appName
  if (!appName) throw createNoRecipesError(entries)
  return { appName, items }
}

/**
 * Lists the recipes in another app's ZIP.
 * @param {FileEntry[]} entries
 * @returns {Promise<{ appName: string, items: ImportItem[] }>}
 */
export async function readZipArchive(entries, yieldControl) {
  const getImageLister = indexImages(entries)
  const itemLists = []
  for (const entry of entries) {
    itemLists.push(await listEntryItems(entry, getImageLister(entry), yieldControl))
    await yieldControl()
  }
  return createArchive(itemLists.flat(), entries)
}

/**
 * Like readZipArchive, for a file that is no ZIP. Its name may lack an extension.
 * @param {import('../../../lib/files/types').InputDocument} document
 */
export async function readLoneFile(document, yieldControl) {
  async function readBytes() {
    assertEntrySize(document)
    return document.readBytes(0, document.size)
  }
  const entry = { name: document.name, path: document.name, readBytes }
  const listItems = HTML_FILE_NAME.test(entry.name) ? listHtmlItems : listJsonItems
  return createArchive(await listItems(entry, () => [], yieldControl), [])
}
