import { z } from 'zod'

/**
 * A Paprika or Mela recipe under common field names. An absent text is empty.
 * @typedef {object} ArchiveRecipe
 * @property {string} title
 * @property {string} yieldText
 * @property {string} ingredients
 * @property {string} steps
 * @property {string} link A web address, or any text.
 * @property {string[]} paragraphs The description and the cook's notes.
 * @property {Record<string, string>} details What Saltbox has no field for, by the label that it gets in the notes.
 * @property {string[]} tags
 * @property {unknown[]} encodedPhotos In base64, the preferred one first.
 */

/** Unlike normalizeText, it keeps the joiners that emoji and some scripts need in a title or note. */
function normalizeField(value) {
  return String(value ?? '')
    .normalize('NFC')
    .replace(/\r\n?|\u2028/g, '\n')
    .replaceAll('\u00a0', ' ')
    .trim()
}

const textSchema = z.union([z.string(), z.number()]).nullish().transform(normalizeField)

function createTextFields(names) {
  return Object.fromEntries(names.map(name => [name, textSchema]))
}

function createListSchema(itemSchema) {
  return z
    .array(itemSchema)
    .nullish()
    .transform(items => items ?? [])
}

/** `photo_data` is a thumbnail. `photo_large` names its full-size original among `photos`. */
function listPaprikaPhotos({ photo_data: thumbnail, photo_large: originalName, photos }) {
  const original = photos.find(photo => photo.filename === originalName)
  return [original?.data, thumbnail, ...photos.map(photo => photo.data)].filter(Boolean)
}

const paprikaSchema = z
  .looseObject({
    ...createTextFields(['name', 'servings', 'ingredients', 'directions', 'description', 'notes', 'source']),
    ...createTextFields(['source_url', 'prep_time', 'cook_time', 'total_time', 'difficulty', 'nutritional_info']),
    categories: createListSchema(textSchema),
    photos: createListSchema(z.looseObject({})),
  })
  .transform(recipe => ({
    title: recipe.name,
    yieldText: recipe.servings,
    ingredients: recipe.ingredients,
    steps: recipe.directions,
    link: recipe.source_url,
    paragraphs: [recipe.description, recipe.notes],
    details: {
      'Prep time': recipe.prep_time,
      'Cook time': recipe.cook_time,
      'Total time': recipe.total_time,
      Difficulty: recipe.difficulty,
      Rating: recipe.rating > 0 ? `${recipe.rating} out of 5` : '',
      Nutrition: recipe.nutritional_info,
      From: recipe.source_url.toLowerCase().includes(recipe.source.toLowerCase()) ? '' : recipe.source,
    },
    tags: [...recipe.categories, recipe.on_favorites ? 'favorite' : ''],
    encodedPhotos: listPaprikaPhotos(recipe),
  }))

const melaSchema = z
  .looseObject({
    ...createTextFields(['title', 'yield', 'ingredients', 'instructions', 'text', 'notes', 'link']),
    ...createTextFields(['prepTime', 'cookTime', 'totalTime', 'nutrition']),
    categories: createListSchema(textSchema),
    images: createListSchema(z.unknown()),
  })
  .transform(recipe => ({
    title: recipe.title,
    yieldText: recipe.yield,
    ingredients: recipe.ingredients,
    steps: recipe.instructions,
    link: recipe.link,
    paragraphs: [recipe.text, recipe.notes],
    details: {
      'Prep time': recipe.prepTime,
      'Cook time': recipe.cookTime,
      'Total time': recipe.totalTime,
      Nutrition: recipe.nutrition,
    },
    tags: [...recipe.categories, recipe.favorite ? 'favorite' : '', recipe.wantToCook ? 'want to cook' : ''],
    encodedPhotos: recipe.images.filter(Boolean),
  }))

// Mail and chat apps may append a second extension.
const FORMATS = [
  { fileNamePattern: /\.paprikarecipe(\.\w+)?$/i, schema: paprikaSchema },
  { fileNamePattern: /\.melarecipe(\.\w+)?$/i, schema: melaSchema },
]

/** Returns the schema that turns the JSON of a recipe file into an ArchiveRecipe, or undefined for any other file. */
export function findRecipeSchema(fileName) {
  return FORMATS.find(format => format.fileNamePattern.test(fileName))?.schema
}
