import { z } from 'zod'

import { UNIT_VIEWS } from '../../../parsing/units/unitViews'
import { DRINK_METHODS } from '../../../recipe/drinkMethods'
import { MAX_PART_COUNT, MAX_RATING } from '../../../recipe/limits'
import { isScalableTo } from '../../../recipe/servings'
import { idSchema, instantSchema, linesSchema, photoIdSchema, servingsSchema, styleFields, textsSchema } from './fields'

const minutesSchema = z.int().min(0).nullable()

const partSchema = z.object({
  name: z.string(),
  leadTimeMinutes: z.int().min(0),
  ingredients: linesSchema,
  steps: linesSchema,
})

const drinkSpecSchema = z.object({
  method: z.enum(Object.keys(DRINK_METHODS)),
  glass: z.string(),
  dilutionPct: z.number().min(0),
})

const optionalRecipeFields = z.object({
  ...styleFields,
  sourceUrl: z
    .string()
    .regex(/^https?:\/\//i)
    .nullable(),
  drinkSpec: drinkSpecSchema.nullable(),
  techniqueSummary: z.string().nullable(),
  substitutionLadder: z.array(z.object({ ingredient: z.string(), options: textsSchema })).nullable(),
  sourceName: z.string().nullable(),
  description: z.string().nullable(),
  authorNotes: z.string().nullable(),
  prepMinutes: minutesSchema,
  cookMinutes: minutesSchema,
  totalMinutes: minutesSchema,
  yieldText: z.string().nullable(),
})

export const recipeTextSchema = z.object({
  title: z.string(),
  kind: z.enum(['food', 'drink']),
  servings: servingsSchema,
  parts: z.array(partSchema).min(1).max(MAX_PART_COUNT),
  ...optionalRecipeFields.partial().shape,
})

export const shapedBySchema = z.array(
  z.object({
    id: z.string(),
    kind: z.enum(['like', 'dislike', 'allergy', 'diet']),
    subject: z.string(),
    member: z.string().nullish(),
  }),
)

const variantSchema = z.object({
  id: idSchema,
  parentVariantId: idSchema.nullable(),
  createdAt: instantSchema,
  label: z.string(),
  changeSummary: z.string(),
  shapedBy: shapedBySchema,
  labelChecks: textsSchema.default([]),
  safetyNotes: textsSchema.default([]),
  recipeText: recipeTextSchema,
})

const findingSchema = z.object({
  key: z.string(),
  variantId: idSchema,
  type: z.string(),
  message: z.string(),
  state: z.enum(['open', 'fixed', 'dismissed']),
})

const recipeSchema = z
  .object({
    id: idSchema,
    currentVariantId: idSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    tagEdits: z.object({ added: textsSchema, removed: textsSchema }),
    selectedServings: z.number().refine(isScalableTo).nullable(),
    scaleTarget: z.string().nullable().default(null),
    units: z.enum(Object.keys(UNIT_VIEWS)).nullable().default(null),
    notes: z.string(),
    isFavorite: z.boolean().default(false),
    rating: z.int().min(1).max(MAX_RATING).nullable().default(null),
    originalText: z.string().nullable().default(null),
    photoIds: z.array(photoIdSchema),
    variants: z.array(variantSchema),
    findings: z.array(findingSchema),
  })
  .refine(recipe => recipe.variants.some(variant => variant.id === recipe.currentVariantId), {
    path: ['currentVariantId'],
  })

export const RECIPE_SECTIONS = {
  recipes: { schema: recipeSchema },
}
