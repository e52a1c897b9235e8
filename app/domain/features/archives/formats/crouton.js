import pluralize from 'pluralize'
import { z } from 'zod'

import { createListSchema, createTextFields, formatSection, joinTexts, nameSchema, textSchema } from './fields'
import { formatIngredient } from './formatIngredient'

/** Any other quantity type is an English word, such as CUP or PINCH. */
const UNIT_SYMBOLS = new Map(
  Object.entries({ ITEM: '', GRAMS: 'g', KGS: 'kg', MILLS: 'ml', CENTILITER: 'cl', DECILITER: 'dl', LITRES: 'l' }),
)

const orderSchema = z.number().default(0)

const quantitySchema = z.object({
  quantityType: textSchema,
  amount: z.number().nullish(),
  secondaryAmount: z.number().nullish(),
})

const schema = z.looseObject({
  ...createTextFields(['name', 'serves', 'notes', 'webLink', 'sourceName', 'duration', 'cookingDuration']),
  // Crouton's own spelling.
  neutritionalInfo: textSchema,
  ingredients: createListSchema(
    z.object({ order: orderSchema, ingredient: nameSchema, quantity: quantitySchema.nullish() }),
  ),
  steps: createListSchema(z.looseObject({ order: orderSchema, step: textSchema })),
  tags: createListSchema(nameSchema),
  images: createListSchema(z.unknown()),
})

function formatIngredientRow({ ingredient: food, quantity }) {
  if (!quantity) return food
  const { quantityType, amount, secondaryAmount: maxAmount } = quantity
  if (quantityType === 'SECTION') return formatSection(food)
  const unitWord = quantityType.toLowerCase().replaceAll('_', ' ')
  const unit = UNIT_SYMBOLS.get(quantityType) ?? ((maxAmount || amount) > 1 ? pluralize(unitWord) : unitWord)
  return formatIngredient({ amount, maxAmount, unit, food })
}

function formatRows(rows, formatRow) {
  return joinTexts([...rows].sort((first, second) => first.order - second.order).map(formatRow))
}

function mapRecipe(recipe) {
  return {
    title: recipe.name,
    yieldText: recipe.serves,
    ingredients: formatRows(recipe.ingredients, formatIngredientRow),
    steps: formatRows(recipe.steps, ({ step, isSection }) => (isSection ? formatSection(step) : step)),
    link: recipe.webLink,
    sourceName: recipe.sourceName,
    times: { prepMinutes: recipe.duration, cookMinutes: recipe.cookingDuration },
    details: { Nutrition: recipe.neutritionalInfo },
    notes: recipe.notes,
    rating: recipe.rating,
    tags: recipe.tags,
    photos: recipe.images,
  }
}

/** @type {import('../types').JsonFormat} */
export const CROUTON_FORMAT = {
  appName: 'Crouton',
  extension: 'crumb',
  isRecipe: json => 'uuid' in json && Array.isArray(json.ingredients) && Array.isArray(json.steps),
  schema,
  mapRecipe,
}
