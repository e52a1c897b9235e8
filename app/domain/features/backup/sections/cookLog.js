import { z } from 'zod'

import { idSchema } from './fields'

const cookLogEntrySchema = z.object({ id: idSchema, recipeId: idSchema, variantId: idSchema, date: z.iso.date() })

export const COOK_LOG_SECTIONS = {
  cookLog: { schema: cookLogEntrySchema, references: { recipeId: 'recipes' } },
}
