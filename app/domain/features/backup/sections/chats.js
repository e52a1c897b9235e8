import { z } from 'zod'

import { idSchema, instantSchema, styleFields, textsSchema } from './fields'
import { recipeTextSchema, shapedBySchema } from './recipes'

const chatSchema = z.object({
  id: idSchema,
  recipeId: idSchema.nullable(),
  variantId: idSchema.nullable(),
  ...styleFields,
  inputText: z.string(),
  updatedAt: instantSchema,
})

const messageFields = { id: idSchema, chatId: idSchema, text: z.string(), createdAt: instantSchema }

const chatMessageSchema = z.discriminatedUnion('role', [
  z.object({
    ...messageFields,
    role: z.literal('user'),
    details: z.looseObject({ isTyped: z.boolean(), answeredHintKeys: textsSchema }),
  }),
  z.object({
    ...messageFields,
    role: z.literal('assistant'),
    details: z.looseObject({
      // A reply's recipe has not passed the editor's validation yet.
      recipe: recipeTextSchema.extend({ servings: z.number(), sourceUrl: z.string().nullish() }).nullable(),
      shapedBy: shapedBySchema,
      ideas: z.array(z.object({ title: z.string(), description: z.string(), mainFoods: textsSchema.optional() })),
      savedRecipes: z.array(z.object({ id: idSchema, title: z.string() })).optional(),
      changeDetails: z.array(z.object({ text: z.string(), removes: textsSchema, adds: textsSchema })).optional(),
      labelChecks: textsSchema.optional(),
      safetyNotes: textsSchema.optional(),
      draftId: idSchema.optional(),
    }),
  }),
])

const chatChangeSchema = z.object({
  id: idSchema,
  messageId: idSchema,
  text: z.string(),
  status: z.enum(['suggested', 'skipped', 'pending', 'removed', 'applied']),
})

export const CHAT_SECTIONS = {
  chats: { schema: chatSchema, references: { recipeId: 'recipes' } },
  chatMessages: { schema: chatMessageSchema, references: { chatId: 'chats' } },
  chatChanges: { schema: chatChangeSchema, references: { messageId: 'chatMessages' } },
}
