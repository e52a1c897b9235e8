// What the model must return for each task. Providers disagree on which JSON Schema bounds strict mode accepts, so
// these schemas emit only types and enums. Refinements stay out of the JSON Schema and run on the model's output.

import { z } from 'zod'
import { DRINK_METHODS, EFFORTS, RECIPE_KINDS, REGISTERS } from './ai.schemas.js'

const hasIngredients = part => part.ingredients.length > 0
const hasSteps = part => part.steps.length > 0

const requiredTextSchema = z.string().refine(text => text.trim() !== '')
const textListSchema = z.array(z.string())
// z.int() would emit bounds.
const integerSchema = z.number().meta({ type: 'integer' })

const partSchema = z.object({
  name: z.string(),
  leadTimeMinutes: integerSchema.describe('Whole minutes from starting this part to serving the dish.'),
  ingredients: textListSchema,
  steps: textListSchema,
})

const ladderSchema = z.array(z.object({ ingredient: z.string(), options: textListSchema }))
const drinkSpecSchema = z.object({ glass: z.string(), method: z.enum(DRINK_METHODS), dilutionPct: z.number() })

const recipeSchema = z.object({
  title: requiredTextSchema,
  kind: z.enum(RECIPE_KINDS),
  servings: integerSchema.describe('A whole number from 1 to 100.'),
  register: z.enum(REGISTERS).nullable(),
  effort: z.enum(EFFORTS).nullable(),
  parts: z.array(partSchema).refine(parts => parts.some(hasIngredients) && parts.some(hasSteps)),
  drinkSpec: drinkSpecSchema.nullable(),
  techniqueSummary: z.string().nullable(),
  substitutionLadder: ladderSchema,
})

// A cook's own recipe can lack ingredients or steps, which a revision must be free to leave as it is.
const revisedRecipeSchema = recipeSchema.extend({
  parts: z.array(partSchema).refine(parts => parts.some(hasIngredients) || parts.some(hasSteps)),
})

const elevatedRecipeSchema = recipeSchema.extend({
  techniqueSummary: requiredTextSchema,
  substitutionLadder: ladderSchema.refine(ladder => ladder.length > 0),
})

const transcribedRecipeSchema = revisedRecipeSchema.pick({ title: true, kind: true, parts: true }).extend({
  servings: integerSchema.nullable(),
  yieldText: z.string().nullable(),
})

const replyShape = { text: requiredTextSchema, usedPreferenceIds: textListSchema }

const variantShape = {
  variantLabel: z.string().describe('Two to four words that name this version, such as "Olive oil, extra garlic".'),
  changeSummary: z.string().describe('One or two plain sentences on what differs from the recipe that was sent.'),
  ...replyShape,
}

export const OUTPUT_SCHEMAS = {
  chat: z.object({
    recipe: recipeSchema.nullable(),
    ideas: z.array(z.object({ title: z.string(), description: z.string() })).describe('Empty, or exactly three.'),
    suggestedChanges: textListSchema,
    agreedChanges: textListSchema,
    ...replyShape,
  }),
  rebuild: z.object({ recipe: revisedRecipeSchema, ...variantShape }),
  elevate: z.object({ recipe: elevatedRecipeSchema, ...variantShape }),
  regenerate_part: z.object({ part: partSchema.refine(hasSteps), ...variantShape }),
  fix_finding: z.object({ recipe: revisedRecipeSchema, ...variantShape }),
  fill_week: z.object({
    planSuggestions: z.array(z.object({ date: z.string(), recipeId: z.string().nullable(), title: z.string() })),
    ...replyShape,
  }),
  import: z.object({ recipe: transcribedRecipeSchema.nullable() }),
}
