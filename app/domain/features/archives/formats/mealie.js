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
import { formatIngredient, getInflectedName } from './formatIngredient'

/** Exports have keys in snake case. A recipe that is downloaded from the API has them in camel case. */
function convertKeysToSnakeCase(object) {
  const convertKey = key => key.replace(/[A-Z]+/g, letters => `_${letters.toLowerCase()}`)
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [convertKey(key), value]))
}

function createObjectSchema(fields) {
  return z.looseObject({}).transform(convertKeysToSnakeCase).pipe(z.looseObject(fields))
}

const itemSchema = createObjectSchema(createTextFields(['name', 'plural_name', 'abbreviation'])).nullish()

const ingredientSchema = z.union([
  z.string().transform(note => ({ note })),
  createObjectSchema({
    ...createTextFields(['title', 'note']),
    quantity: z.number().nullish(),
    unit: itemSchema,
    food: itemSchema,
    referenced_recipe: itemSchema,
  }),
])

const schema = createObjectSchema({
  ...createTextFields(['name', 'description', 'org_url', 'recipe_yield', 'recipe_servings']),
  ...createTextFields(['prep_time', 'perform_time', 'cook_time', 'total_time']),
  recipe_yield_quantity: z.number().nullish(),
  recipe_ingredient: createListSchema(ingredientSchema),
  recipe_instructions: createListSchema(z.object(createTextFields(['title', 'summary', 'text']))),
  recipe_category: createListSchema(nameSchema),
  tags: createListSchema(nameSchema),
  tools: createListSchema(nameSchema),
  notes: createListSchema(z.object(createTextFields(['title', 'text']))),
  comments: createListSchema(z.object({ text: textSchema })),
})

function formatIngredientRow({ title, quantity, unit, note, ...row }) {
  const food = row.food ?? row.referenced_recipe
  // With amounts disabled, the note is the whole line, and the quantity is a placeholder of 1.
  const amount = row.disable_amount && !food && !unit ? null : quantity
  const unitName = (unit?.use_abbreviation && unit.abbreviation) || getInflectedName(unit, amount)
  return formatSection(title, formatIngredient({ amount, unit: unitName, food: getInflectedName(food, amount), note }))
}

function formatStep({ title, summary, text }) {
  return formatSection(title, joinTexts([summary, text], ': '))
}

/** The other files in `images` are smaller copies. The ZIP of a single recipe has the original beside the JSON. */
function listPhotos(listImages) {
  const originals = [...listImages(''), ...listImages('images/')].filter(({ name }) => name.startsWith('original.'))
  return [...originals.slice(0, 1), ...listImages('assets/')]
}

function mapRecipe(recipe, listImages) {
  return {
    title: recipe.name,
    description: recipe.description,
    servingsText: recipe.recipe_servings,
    yieldText: joinTexts([recipe.recipe_yield_quantity, recipe.recipe_yield], ' ') || recipe.recipe_servings,
    ingredients: joinTexts(recipe.recipe_ingredient.map(formatIngredientRow)),
    steps: joinTexts(recipe.recipe_instructions.map(formatStep)),
    link: recipe.org_url,
    times: {
      prepMinutes: recipe.prep_time,
      cookMinutes: recipe.perform_time || recipe.cook_time,
      totalMinutes: recipe.total_time,
    },
    authorNotes: joinTexts(
      recipe.notes.map(({ title, text }) => joinTexts([title, text], ': ')),
      '\n\n',
    ),
    details: { Equipment: recipe.tools.join(', '), Nutrition: formatNutrients(recipe.nutrition) },
    notes: joinTexts(
      recipe.comments.map(comment => comment.text),
      '\n\n',
    ),
    rating: recipe.rating,
    categories: recipe.recipe_category,
    tags: recipe.tags,
    photos: listPhotos(listImages),
  }
}

/** @type {import('../types').JsonFormat} */
export const MEALIE_FORMAT = {
  appName: 'Mealie',
  isRecipe: json => 'slug' in json && ('recipe_ingredient' in json || 'recipeIngredient' in json),
  schema,
  mapRecipe,
}
