import { z } from 'zod'

import { MAX_TITLE_LENGTH } from '../../../recipe/limits'
import { foldText } from '../../../text/foldText'
import { MEAL_KINDS } from '../../planner/meals'
import { idSchema, lineSchema } from './fields'

const recipeFields = { recipeId: idSchema.nullable(), servings: z.number().positive().nullable() }

function hasServingsForRecipe({ recipeId, servings }) {
  return (recipeId === null) === (servings === null)
}

const mealSchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  kind: z.enum(MEAL_KINDS),
  serveTime: z.iso.time({ precision: -1 }).nullable(),
  note: z.string(),
  guestIds: z.array(idSchema),
})

const dishSchema = z
  .object({
    id: idSchema,
    mealId: idSchema,
    position: z.int(),
    isMain: z.boolean(),
    ...recipeFields,
    title: z.string().max(MAX_TITLE_LENGTH).nullable(),
    sourceDishId: idSchema.nullable(),
  })
  .refine(hasServingsForRecipe)
  .refine(
    ({ recipeId, title, sourceDishId }) => [recipeId, title, sourceDishId].filter(value => value !== null).length === 1,
  )

const shoppingSourceSchema = z
  .object({ id: idSchema, ...recipeFields, isActive: z.boolean() })
  .refine(hasServingsForRecipe)

const purchaseSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  sourceId: idSchema,
  text: lineSchema,
  factor: z.number().positive(),
  status: z.enum(['checked', 'cleared', 'removed']),
  date: z.iso.date().nullable(),
})

const typedItemSchema = z.object({ id: idSchema, text: lineSchema, isChecked: z.boolean() })

const productEditSchema = z.object({
  id: idSchema,
  name: lineSchema.nullable(),
  aisleId: idSchema.nullable(),
  stock: z.enum(['staple', 'bought']).nullable(),
  amountText: lineSchema.nullable(),
  amountKey: z.string().nullable(),
})

// A shopping source or a purchase may outlive its meal, so neither declares that reference.
export const MEAL_SECTIONS = {
  meals: { schema: mealSchema, getMergeKey: ({ date, kind }) => `${date}/${kind}` },
  dishes: {
    schema: dishSchema,
    references: { mealId: 'meals', recipeId: 'recipes', sourceDishId: 'dishes' },
    getMergeKey: dish => `${dish.mealId}/${dish.recipeId ?? dish.sourceDishId ?? foldText(dish.title)}`,
    // A meal that has dishes on the phone keeps exactly those.
    getGroupKey: dish => dish.mealId,
  },
  shoppingSources: { schema: shoppingSourceSchema, references: { recipeId: 'recipes' } },
  // Otherwise an item that was unchecked and checked again would count as bought twice.
  purchases: { schema: purchaseSchema, getMergeKey: ({ sourceId, text }) => `${sourceId}/${text}` },
  typedItems: { schema: typedItemSchema, getMergeKey: item => foldText(item.text) },
  productEdits: { schema: productEditSchema },
  aisles: { schema: z.object({ id: idSchema, name: lineSchema, position: z.int() }) },
}
