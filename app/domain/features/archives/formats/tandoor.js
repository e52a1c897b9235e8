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

const itemSchema = z.object(createTextFields(['name', 'plural_name'])).nullish()

const ingredientSchema = z.looseObject({ amount: textSchema, unit: itemSchema, food: itemSchema, note: textSchema })

const stepSchema = z.object({
  ...createTextFields(['name', 'instruction']),
  time: z.number().nullish(),
  ingredients: createListSchema(ingredientSchema),
})

const schema = z.looseObject({
  ...createTextFields(['name', 'description', 'source_url', 'servings', 'servings_text']),
  ...createTextFields(['working_time', 'waiting_time']),
  keywords: createListSchema(nameSchema),
  steps: createListSchema(stepSchema),
})

function formatIngredientRow({ unit, food, note, ...row }) {
  if (row.is_header) return formatSection(note || food?.name)
  if (row.no_amount) return formatIngredient({ food: food?.name, note })
  const amount = Number(row.amount)
  return formatIngredient({ amount, unit: getInflectedName(unit, amount), food: getInflectedName(food, amount), note })
}

/** Tandoor keeps each ingredient with the step that uses it. */
function formatIngredients(steps) {
  const filledSteps = steps.filter(step => step.ingredients.length > 0)
  const formatStepIngredients = ({ name, ingredients }) =>
    formatSection(filledSteps.length > 1 && name, joinTexts(ingredients.map(formatIngredientRow)))
  return joinTexts(filledSteps.map(formatStepIngredients))
}

function formatStep({ name, instruction, time }) {
  return formatSection(name, joinTexts([instruction, time > 0 && `(${time} min)`], ' '))
}

function mapRecipe(recipe, listImages) {
  return {
    title: recipe.name,
    description: recipe.description,
    servingsText: recipe.servings,
    yieldText: joinTexts([recipe.servings, recipe.servings_text], ' '),
    ingredients: formatIngredients(recipe.steps),
    steps: joinTexts(recipe.steps.map(formatStep)),
    link: recipe.source_url,
    times: { prepMinutes: recipe.working_time, cookMinutes: recipe.waiting_time },
    details: { Nutrition: formatNutrients(recipe.nutrition) },
    tags: recipe.keywords,
    photos: listImages('').filter(({ name }) => name.startsWith('image.')),
  }
}

/** @type {import('../types').JsonFormat} */
export const TANDOOR_FORMAT = {
  appName: 'Tandoor',
  isRecipe: json => 'working_time' in json && Array.isArray(json.steps),
  schema,
  mapRecipe,
}
