import { z } from 'zod'

import { foldText } from '../../../text/foldText'
import { idSchema, lineSchema, servingsSchema } from './fields'

const planFields = { id: idSchema, date: z.iso.date() }

const planEntrySchema = z.union([
  z.object({ ...planFields, recipeId: idSchema, servings: servingsSchema, suggestionTitle: z.null() }),
  z.object({ ...planFields, recipeId: z.null(), servings: z.null(), suggestionTitle: z.string() }),
])

const shoppingLineSchema = z.object({
  id: idSchema,
  recipeId: idSchema.nullable(),
  planEntryId: idSchema.nullable(),
  text: lineSchema,
  servings: servingsSchema,
  baseServings: servingsSchema,
  isChecked: z.boolean(),
})

export const MEAL_SECTIONS = {
  planEntries: { schema: planEntrySchema, references: { recipeId: 'recipes' }, getMergeKey: entry => entry.date },
  shoppingLines: {
    schema: shoppingLineSchema,
    references: { recipeId: 'recipes' },
    // Otherwise a recipe that was added to the list again would have its amounts doubled.
    getMergeKey: line => line.recipeId ?? foldText(line.text),
  },
}
