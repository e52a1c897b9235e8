import { z } from 'zod'

import { createListSchema, createTextFields, textSchema } from './fields'

const schema = z.looseObject({
  ...createTextFields(['title', 'yield', 'ingredients', 'instructions', 'text', 'notes', 'link']),
  ...createTextFields(['prepTime', 'cookTime', 'totalTime', 'nutrition']),
  categories: createListSchema(textSchema),
  images: createListSchema(z.unknown()),
})

function mapRecipe(recipe) {
  return {
    title: recipe.title,
    description: recipe.text,
    yieldText: recipe.yield,
    ingredients: recipe.ingredients,
    steps: recipe.instructions,
    link: recipe.link,
    times: { prepMinutes: recipe.prepTime, cookMinutes: recipe.cookTime, totalMinutes: recipe.totalTime },
    details: { Nutrition: recipe.nutrition },
    notes: recipe.notes,
    isFavorite: Boolean(recipe.favorite),
    categories: recipe.categories,
    tags: recipe.wantToCook ? ['want to cook'] : [],
    photos: recipe.images.filter(Boolean),
  }
}

/** @type {import('../types').JsonFormat} */
export const MELA_FORMAT = {
  appName: 'Mela',
  extension: 'melarecipe',
  isRecipe: json => 'title' in json && ('wantToCook' in json || typeof json.instructions === 'string'),
  schema,
  mapRecipe,
}
