import { z } from 'zod'

import {
  createListSchema,
  createTextFields,
  formatNutrients,
  formatSection,
  joinTexts,
  nameSchema,
  textSchema,
} from './fields'

/** A text, or a schema.org HowToStep. */
const stepSchema = z.union([
  textSchema,
  z.object(createTextFields(['text', 'name'])).transform(step => step.text || step.name),
])

const sectionSchema = z
  .object({ name: textSchema, itemListElement: z.array(stepSchema) })
  .transform(({ name, itemListElement }) => formatSection(name, joinTexts(itemListElement)))

const schema = z.looseObject({
  ...createTextFields(['name', 'description', 'url', 'prepTime', 'cookTime', 'totalTime']),
  recipeYield: createListSchema(textSchema),
  recipeIngredient: createListSchema(textSchema),
  recipeInstructions: createListSchema(z.union([sectionSchema, stepSchema])),
  recipeCategory: createListSchema(textSchema),
  recipeCuisine: createListSchema(textSchema),
  keywords: createListSchema(textSchema),
  author: createListSchema(nameSchema),
  tool: createListSchema(nameSchema),
})

/** `aggregateRating` is left out: it is the rating by the source site's readers, not the cook's. */
function mapRecipe(recipe, listImages) {
  return {
    title: recipe.name,
    description: recipe.description,
    yieldText: recipe.recipeYield.at(-1) ?? '',
    ingredients: joinTexts(recipe.recipeIngredient),
    steps: joinTexts(recipe.recipeInstructions),
    link: recipe.url,
    sourceName: joinTexts(recipe.author, ', '),
    times: { prepMinutes: recipe.prepTime, cookMinutes: recipe.cookTime, totalMinutes: recipe.totalTime },
    details: { Equipment: recipe.tool.join(', '), Nutrition: formatNutrients(recipe.nutrition) },
    categories: recipe.recipeCategory,
    tags: [...recipe.keywords, ...recipe.recipeCuisine],
    photos: listImages('').filter(({ name }) => name.startsWith('full.')),
    imageUrl: typeof recipe.image === 'string' ? recipe.image : '',
  }
}

/** @type {import('../types').JsonFormat} */
export const NEXTCLOUD_FORMAT = {
  appName: 'Nextcloud Cookbook',
  isRecipe: json => json['@type'] === 'Recipe' || 'recipeIngredient' in json,
  schema,
  mapRecipe,
}
