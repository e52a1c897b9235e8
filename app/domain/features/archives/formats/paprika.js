import { z } from 'zod'

import { createListSchema, createTextFields, textSchema } from './fields'

const schema = z.looseObject({
  ...createTextFields(['name', 'servings', 'ingredients', 'directions', 'description', 'notes', 'source']),
  ...createTextFields(['source_url', 'prep_time', 'cook_time', 'total_time', 'difficulty', 'nutritional_info']),
  categories: createListSchema(textSchema),
  photos: createListSchema(z.looseObject({})),
})

/** `photo_data` is a thumbnail. `photo_large` names its full-size original among `photos`. */
function listPhotos({ photo_data: thumbnail, photo_large: originalName, photos }) {
  const original = photos.find(photo => photo.filename === originalName)
  const coverSources = [original?.data, thumbnail].filter(Boolean)
  const otherPhotos = photos.filter(photo => photo !== original).map(photo => photo.data)
  return coverSources.length > 0 ? [coverSources, ...otherPhotos] : otherPhotos
}

function mapRecipe(recipe) {
  return {
    title: recipe.name,
    description: recipe.description,
    yieldText: recipe.servings,
    ingredients: recipe.ingredients,
    steps: recipe.directions,
    link: recipe.source_url,
    sourceName: recipe.source,
    times: { prepMinutes: recipe.prep_time, cookMinutes: recipe.cook_time, totalMinutes: recipe.total_time },
    details: { Difficulty: recipe.difficulty, Nutrition: recipe.nutritional_info },
    notes: recipe.notes,
    rating: recipe.rating,
    isFavorite: Boolean(recipe.on_favorites),
    categories: recipe.categories,
    photos: listPhotos(recipe),
  }
}

/** @type {import('../types').JsonFormat} */
export const PAPRIKA_FORMAT = {
  appName: 'Paprika',
  extension: 'paprikarecipe',
  isRecipe: json => 'name' in json && 'directions' in json,
  schema,
  mapRecipe,
}
