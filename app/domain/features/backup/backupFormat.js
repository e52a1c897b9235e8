// Version 1 of the format in docs/backup.md. Every later release must open it, so give a new field a default, and
// never tighten or remove one. A schema must also accept all that the app can store, or making a backup fails.
import { z } from 'zod'

import { DRINK_METHODS } from '../../recipe/drinkMethods'
import { MAX_LINE_COUNT, MAX_LINE_LENGTH, MAX_PART_COUNT, MAX_SERVINGS, MIN_SERVINGS } from '../../recipe/limits'
import { EFFORTS, REGISTERS } from '../../recipe/styles'
import { foldText } from '../../text/foldText'

export const BACKUP_FORMAT = 'saltbox-backup'
export const BACKUP_VERSION = 1
export const MANIFEST_NAME = 'saltbox-backup.json'

const idSchema = z.string().min(1)
const instantSchema = z.iso.datetime()
const servingsSchema = z.int().min(MIN_SERVINGS).max(MAX_SERVINGS)
const textsSchema = z.array(z.string())
const lineSchema = z.string().max(MAX_LINE_LENGTH)
const linesSchema = z.array(lineSchema).max(MAX_LINE_COUNT)
const styleFields = { register: z.enum(REGISTERS).nullable(), effort: z.enum(EFFORTS).nullable() }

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
})

const recipeTextSchema = z.object({
  title: z.string(),
  kind: z.enum(['food', 'drink']),
  servings: servingsSchema,
  parts: z.array(partSchema).min(1).max(MAX_PART_COUNT),
  ...optionalRecipeFields.partial().shape,
})

const shapedBySchema = z.array(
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
    selectedServings: servingsSchema.nullable(),
    notes: z.string(),
    variants: z.array(variantSchema),
    findings: z.array(findingSchema),
  })
  .refine(recipe => recipe.variants.some(variant => variant.id === recipe.currentVariantId), {
    path: ['currentVariantId'],
  })

const preferenceFields = {
  id: idSchema,
  subject: lineSchema.min(1),
  active: z.boolean(),
  createdAt: instantSchema,
}

const ruleSchema = z.object({
  ...preferenceFields,
  kind: z.enum(['allergy', 'diet']),
  confidence: z.literal(1),
  source: z.literal('stated'),
  member: lineSchema.nullable(),
  endsOn: z.iso.date().nullable(),
})

const tasteSchema = z.object({
  ...preferenceFields,
  kind: z.enum(['like', 'dislike']),
  confidence: z.number().min(0).max(1),
  source: z.enum(['learned', 'stated']),
})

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
      ideas: z.array(z.object({ title: z.string(), description: z.string() })),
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

const cookLogEntrySchema = z.object({ id: idSchema, recipeId: idSchema, variantId: idSchema, date: z.iso.date() })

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

/**
 * The sections of a backup, each after those that it refers to.
 * `references` maps a field to the section whose id it holds. A record is not restored if the phone has one with the
 * same id or the same `getMergeKey`.
 * @type {Record<string, { schema: z.ZodType, references?: Record<string, string>, getMergeKey?: Function }>}
 */
export const BACKUP_SECTIONS = {
  recipes: { schema: recipeSchema },
  rules: { schema: ruleSchema },
  tastes: { schema: tasteSchema, getMergeKey: taste => foldText(taste.subject) },
  chats: { schema: chatSchema, references: { recipeId: 'recipes' } },
  chatMessages: { schema: chatMessageSchema, references: { chatId: 'chats' } },
  chatChanges: { schema: chatChangeSchema, references: { messageId: 'chatMessages' } },
  cookLog: { schema: cookLogEntrySchema, references: { recipeId: 'recipes' } },
  planEntries: { schema: planEntrySchema, references: { recipeId: 'recipes' }, getMergeKey: entry => entry.date },
  shoppingLines: {
    schema: shoppingLineSchema,
    references: { recipeId: 'recipes' },
    // Otherwise a recipe that was added to the list again would have its amounts doubled.
    getMergeKey: line => line.recipeId ?? foldText(line.text),
  },
}

export const SECTION_NAMES = Object.keys(BACKUP_SECTIONS)

/** The part of the manifest that no version may change. */
export const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) })

export const manifestSchema = versionSchema.extend({
  createdAt: instantSchema,
  pageCounts: z.partialRecord(z.enum(SECTION_NAMES), z.int().min(0)),
  photoRecipeIds: z.array(idSchema),
})

export function getPageName(sectionName, pageNumber) {
  return `${sectionName}-${pageNumber}.json`
}

export function getPhotoName(recipeId) {
  return `${recipeId}.jpg`
}
