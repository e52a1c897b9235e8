// What the model must return for each task. Providers disagree on which JSON Schema bounds strict mode accepts, so
// these schemas emit only types and enums. Refinements stay out of the JSON Schema and run on the model's output.
// Defaults stay out too: they are for a host that doesn't enforce the schema, whose model may omit an empty field.

import { z } from 'zod'
import { DRINK_METHODS, EFFORTS, RECIPE_KINDS, REGISTERS } from './ai.schemas.js'

const hasIngredients = part => part.ingredients.length > 0
const hasSteps = part => part.steps.length > 0

const requiredTextSchema = z.string().refine(text => text.trim() !== '')
const createListSchema = itemSchema => z.array(itemSchema).default([])
const textListSchema = createListSchema(z.string())
// z.int() would emit bounds.
const integerSchema = z.number().meta({ type: 'integer' })

const minutesSchema = integerSchema.nullable().default(null)

const partSchema = z.object({
  name: z.string(),
  leadTimeMinutes: integerSchema.describe('Whole minutes from starting this part to serving, or 0 for the only part.'),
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
  prepMinutes: minutesSchema,
  cookMinutes: minutesSchema,
  totalMinutes: minutesSchema.describe('From starting to serving, rests included.'),
  drinkSpec: drinkSpecSchema.nullable().default(null),
  techniqueSummary: z.string().nullable().default(null),
  substitutionLadder: ladderSchema.default([]),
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
  description: z.string().nullable().default(null),
  authorNotes: z.string().nullable().default(null),
  sourceName: z.string().nullable().default(null),
  prepMinutes: minutesSchema,
  cookMinutes: minutesSchema,
  totalMinutes: minutesSchema,
})

const mainFoodsSchema = textListSchema.describe('Every food that the dish is built on, sauces included, named in full.')

// The name `text` is reserved for the reply's own field, which createProgressReporter finds by that name.
const changeSchema = z.preprocess(
  change => (typeof change === 'string' ? { instruction: change } : change),
  z.object({
    instruction: z.string(),
    removes: textListSchema.describe('The foods that the change takes out altogether.'),
    adds: textListSchema.describe('The foods that the change puts in or increases, named in full.'),
  }),
)

const ideaSchema = z.object({ title: z.string(), description: z.string(), mainFoods: mainFoodsSchema })

const planSuggestionSchema = z.object({
  date: z.string(),
  recipeId: z.string().nullable(),
  title: z.string(),
  mainFoods: mainFoodsSchema,
})

/** `text` comes first, so that it can be shown while the model writes the rest. */
function createReplySchema(shape) {
  return z.object({
    text: requiredTextSchema,
    ...shape,
    labelChecks: textListSchema.describe('One sentence for each bought product whose label must be read for a rule.'),
    safetyNotes: textListSchema.describe('One sentence for each food-safety risk, such as raw egg.'),
    usedPreferenceIds: textListSchema,
  })
}

const variantShape = {
  variantLabel: z.string().describe('Two to four words that name this version, such as "Olive oil, extra garlic".'),
  changeSummary: z.string().describe('One or two plain sentences on what differs from the recipe that was sent.'),
}

export const OUTPUT_SCHEMAS = {
  chat: createReplySchema({
    savedRecipeIds: textListSchema,
    recipe: recipeSchema.nullable().default(null),
    ideas: createListSchema(ideaSchema).describe('Empty, or exactly three.'),
    suggestedChanges: createListSchema(changeSchema),
    agreedChanges: createListSchema(changeSchema),
  }),
  rebuild: createReplySchema({ recipe: revisedRecipeSchema, ...variantShape }),
  elevate: createReplySchema({ recipe: elevatedRecipeSchema, ...variantShape }),
  regenerate_part: createReplySchema({ part: partSchema.refine(hasSteps), ...variantShape }),
  fix_finding: createReplySchema({ recipe: revisedRecipeSchema, ...variantShape }),
  fill_week: createReplySchema({ planSuggestions: z.array(planSuggestionSchema) }),
  import: z.object({ recipe: transcribedRecipeSchema.nullable() }),
}

function convertToJsonSchema(schema) {
  return z.toJSONSchema(schema, { target: 'draft-7', override: ({ jsonSchema }) => delete jsonSchema.default })
}

export const JSON_SCHEMAS = Object.fromEntries(
  Object.entries(OUTPUT_SCHEMAS).map(([task, schema]) => [task, convertToJsonSchema(schema)]),
)
