// Builds the files that Paprika and Mela export, as `{ name, bytes }`.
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

/** Picks `file` on the archive screen, and resolves to the finished ArchiveImport. */
export async function importFile({ archiveStore, services }, file) {
  services.documents.pickedFile = file
  await archiveStore.importArchive()
  return archiveStore.currentImport
}
