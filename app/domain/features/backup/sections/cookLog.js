import { z } from 'zod'

import { MAX_RATING } from '../../../recipe/limits'
import { idSchema } from './fields'

const cookLogEntrySchema = z.object({
  id: idSchema,
  recipeId: idSchema,
  variantId: idSchema,
  date: z.iso.date(),
  rating: z.int().min(1).max(MAX_RATING).nullable().default(null),
  note: z.string().default(''),
})

const stepEstimateSchema = z.object({ id: idSchema, recipeId: idSchema, minutes: z.int().min(0) })

export const COOK_LOG_SECTIONS = {
  cookLog: { schema: cookLogEntrySchema, references: { recipeId: 'recipes' } },
  stepEstimates: { schema: stepEstimateSchema, references: { recipeId: 'recipes' } },
}
