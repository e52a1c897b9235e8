// Builds the files that other apps export, as `{ name, bytes }`.
import { gzipSync, strToU8, zipSync } from 'fflate'

/** A valid PNG of one pixel. */
export const PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPY7K0JAALcASj5wGDoAAAAAElFTkSuQmCC'
export const PHOTO_BYTES = new Uint8Array(Buffer.from(PHOTO_BASE64, 'base64'))

const INGREDIENTS = '1 1/2 cups flour\n1 cup milk'
const STEPS = 'Whisk the flour and milk.'

export function createPaprikaRecipe({ name = 'Pancakes', ...fields } = {}) {
  const recipe = { name, servings: '4', ingredients: INGREDIENTS, directions: STEPS, photo_data: null, ...fields }
  return { name: `${name}.paprikarecipe`, bytes: gzipSync(strToU8(JSON.stringify(recipe))) }
}

export function createMelaRecipe({ title = 'Pancakes', ...fields } = {}) {
  const recipe = { title, yield: '4', ingredients: INGREDIENTS, instructions: STEPS, images: [], ...fields }
  return { name: `${title}.melarecipe`, bytes: strToU8(JSON.stringify(recipe)) }
}

/** Each file gets its own directory, so that two may have the same name. A `level` of 0 stores them uncompressed. */
export function createArchive(files, { level = 6 } = {}) {
  const bytesByPath = Object.fromEntries(files.map(({ name, bytes }, index) => [`${index}/${name}`, bytes]))
  return { name: 'My Recipes.paprikarecipes', bytes: zipSync(bytesByPath, { level }) }
}

/** Returns a copy of `file` with one bit changed in the first occurrence of `content`, a string or bytes. */
export function corruptFile(file, content) {
  const bytes = Buffer.from(file.bytes)
  bytes[bytes.indexOf(content)] ^= 1
  return { ...file, bytes }
}

/** Returns distinct bytes for each `label`, which start like a JPEG. */
export function createPhoto(label) {
  return Uint8Array.of(0xff, 0xd8, 0xff, ...strToU8(label))
}

export function createBase64Photo(label) {
  return Buffer.from(createPhoto(label)).toString('base64')
}

function encodeContent(content) {
  if (ArrayBuffer.isView(content)) return content
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content))
}

/** `content` is bytes, text, or a value to write as JSON. */
export function createFile(name, content) {
  return { name, bytes: encodeContent(content) }
}

export function createZipFile(contentsByPath, name = 'export.zip') {
  const files = Object.entries(contentsByPath).map(([path, content]) => [path, encodeContent(content)])
  return { name, bytes: zipSync(Object.fromEntries(files), { level: 0 }) }
}

/** Picks `file`, and resolves to the FileSession that has it open. */
export async function openFile({ backupStore, services }, file) {
  services.documents.pickedFile = file
  const session = backupStore.createFileSession()
  await session.openFile()
  return session
}

/** Imports an archive or shared `file`, and resolves to the finished ArchiveImport. */
export async function importFile(stores, file) {
  const session = await openFile(stores, file)
  const { archiveImport } = session.contents
  await archiveImport.importRecipes()
  session.closeFile()
  return archiveImport
}

/** Resolves to every recipe in insertion order, with its RecipeText, first part, photos and collections flattened. */
export async function listStoredRecipes({ database, recipeStore, services }) {
  async function loadRecipe({ id }) {
    const recipe = await recipeStore.loadRecipe(id)
    const { recipeText } = recipe.variant
    const collections = await database.getAll(
      'SELECT name FROM collectionRecipes JOIN collections ON id = collectionId WHERE recipeId = ? ORDER BY name',
      [id],
    )
    const photos = await Promise.all(recipe.photoIds.map(photoId => services.photoFiles.readPhoto(photoId)))
    return {
      ...recipeText,
      ...recipeText.parts[0],
      ...recipe,
      photos,
      collectionNames: collections.map(({ name }) => name),
    }
  }
  return Promise.all((await database.getAll('SELECT id FROM recipes ORDER BY rowid')).map(loadRecipe))
}
