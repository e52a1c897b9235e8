import { z } from 'zod'
import * as limits from './limits.js'

export const REGISTERS = ['weeknight', 'sunday_supper', 'backyard_fire', 'diner', 'bistro', 'chefs_table']
export const EFFORTS = ['quick', 'standard', 'project', 'multi_day']
export const RECIPE_KINDS = ['food', 'drink']
export const DRINK_METHODS = ['shake', 'stir', 'build', 'blend']
export const CHAT_TASKS = ['chat', 'rebuild', 'elevate', 'regenerate_part', 'fix_finding', 'fill_week']

export const LEFTOVER_IDEA_COUNT = 3

const createListSchema = (itemSchema, maxLength = limits.MAX_LIST_LENGTH) => z.array(itemSchema).max(maxLength)

/** For a field that the app stores at any length. The cook sees the message, so `label` is in their words. */
function createLabelledTextSchema(label, maxLength) {
  const limit = `${maxLength.toLocaleString('en-US')} characters`
  return z.string().max(maxLength, `${label} is too long for the assistant. Shorten it to ${limit}.`)
}

const idSchema = z.string().max(limits.MAX_ID_LENGTH)
const titleSchema = z.string().max(limits.MAX_TITLE_LENGTH)
const subjectSchema = createLabelledTextSchema('One of your rules or tastes', limits.MAX_SUBJECT_LENGTH).min(1)
const messageTextSchema = z.string().max(limits.MAX_MESSAGE_LENGTH)
const diagnosticSchema = z.string().max(limits.MAX_DIAGNOSTIC_LENGTH)
const changesSchema = z
  .array(z.string().min(1).max(limits.MAX_CHANGE_LENGTH))
  .max(limits.MAX_LIST_LENGTH, `The assistant can take ${limits.MAX_LIST_LENGTH} agreed changes at once. Remove some.`)
const lineSchema = z.string().max(limits.MAX_LINE_LENGTH)
const linesSchema = createListSchema(lineSchema, limits.MAX_LINE_COUNT)
const notesSchema = z.string().max(limits.MAX_NOTES_LENGTH)
const minutesSchema = z.int().min(0).max(limits.MAX_TIME_MINUTES)
const styleShape = { register: z.enum(REGISTERS).nullish(), effort: z.enum(EFFORTS).nullish() }

const partSchema = z.object({
  name: titleSchema,
  leadTimeMinutes: z.int().min(0),
  ingredients: linesSchema,
  steps: linesSchema,
})

const ladderEntrySchema = z.object({ ingredient: lineSchema, options: createListSchema(lineSchema) })

export const recipeTextSchema = z
  .object({
    title: titleSchema,
    kind: z.enum(RECIPE_KINDS),
    servings: z.number().min(1).max(limits.MAX_SERVINGS),
    parts: createListSchema(partSchema, limits.MAX_PART_COUNT).min(1),
    ...styleShape,
    drinkSpec: z
      .object({ glass: titleSchema, method: z.enum(DRINK_METHODS), dilutionPct: z.number().min(0) })
      .nullish(),
    techniqueSummary: createLabelledTextSchema("The recipe's technique note", limits.MAX_LINE_LENGTH).nullish(),
    substitutionLadder: createListSchema(ladderEntrySchema).nullish(),
    sourceUrl: createLabelledTextSchema("The recipe's source link", limits.MAX_LINE_LENGTH).nullish(),
    sourceName: titleSchema.nullish(),
    description: notesSchema.nullish(),
    authorNotes: notesSchema.nullish(),
    prepMinutes: minutesSchema.nullish(),
    cookMinutes: minutesSchema.nullish(),
    totalMinutes: minutesSchema.nullish(),
    yieldText: titleSchema.nullish(),
  })
  .meta({ id: 'RecipeText' })

export const importedRecipeSchema = recipeTextSchema
  .extend({ servings: recipeTextSchema.shape.servings.nullable(), yieldText: z.string().nullable() })
  .meta({ id: 'ImportedRecipe' })

const ruleSchema = z
  .object({
    id: idSchema.optional(),
    kind: z.enum(['allergy', 'diet']),
    subject: subjectSchema,
    description: lineSchema.nullish().describe('What the diet rules out, for the model.'),
    member: titleSchema.nullish(),
    endsOn: z.iso.date().nullish(),
    active: z.boolean().optional(),
  })
  .meta({ id: 'Rule' })

export const rulesSchema = createListSchema(ruleSchema, limits.MAX_RULE_COUNT)

const preferenceSchema = z.object({
  id: idSchema,
  kind: z.enum(['like', 'dislike']),
  subject: subjectSchema,
  confidence: z.number().min(0).max(1),
  source: z.enum(['learned', 'stated']),
})

const savedRecipeSchema = z.object({ id: idSchema, title: titleSchema, ...styleShape })

const matchingRecipeSchema = savedRecipeSchema.extend({ mainFoods: createListSchema(titleSchema).default([]) })

const cookNoteSchema = z.object({
  date: z.iso.date().nullish(),
  rating: z.int().min(1).max(5).nullish(),
  note: messageTextSchema.nullish(),
})

const weekSchema = z.object({
  dates: createListSchema(z.iso.date(), limits.MAX_PLAN_DATE_COUNT).min(1),
  plannedTitles: createListSchema(titleSchema),
  savedRecipes: createListSchema(savedRecipeSchema, limits.MAX_SAVED_RECIPE_COUNT),
})

const contextSchema = z.object({
  units: z.enum(['imperial', 'metric']),
  recipe: recipeTextSchema.nullish(),
  messages: createListSchema(z.object({ role: z.enum(['user', 'assistant']), text: messageTextSchema })).default([]),
  recentDinners: createListSchema(z.object({ title: titleSchema, date: z.iso.date() })).default([]),
  preferences: createListSchema(preferenceSchema, limits.MAX_PREFERENCE_COUNT).default([]),
  changes: changesSchema.default([]),
  partIndex: z.int().min(0).nullish(),
  finding: z.object({ type: titleSchema, message: diagnosticSchema, lineText: lineSchema.nullish() }).nullish(),
  week: weekSchema.nullish(),
  date: z.iso.date().nullish().describe("Today, on the cook's calendar."),
  locale: idSchema.nullish().describe('A BCP 47 language tag.'),
  usualServings: z.int().min(1).max(limits.MAX_SERVINGS).nullish(),
  equipment: createListSchema(titleSchema).nullish(),
  savedRecipes: createListSchema(matchingRecipeSchema).nullish().describe('The saved recipes that best match `input`.'),
  cookNotes: createListSchema(cookNoteSchema).nullish().describe("The cook's ratings of `recipe`, and notes on it."),
})

const TASK_REQUIREMENTS = [
  { tasks: ['chat'], path: ['input'], isMet: ({ input }) => input.trim() !== '' },
  {
    tasks: ['rebuild', 'elevate', 'regenerate_part', 'fix_finding'],
    path: ['context', 'recipe'],
    isMet: ({ context }) => Boolean(context.recipe),
  },
  { tasks: ['rebuild'], path: ['context', 'changes'], isMet: ({ context }) => context.changes.length > 0 },
  {
    tasks: ['regenerate_part'],
    path: ['context', 'partIndex'],
    isMet: ({ context }) => Boolean(context.recipe?.parts[context.partIndex]),
  },
  { tasks: ['fix_finding'], path: ['context', 'finding'], isMet: ({ context }) => Boolean(context.finding) },
  { tasks: ['fill_week'], path: ['context', 'week'], isMet: ({ context }) => Boolean(context.week) },
]

function checkTaskRequirements(request, refinement) {
  for (const { tasks, path, isMet } of TASK_REQUIREMENTS) {
    if (tasks.includes(request.task) && !isMet(request)) refinement.addIssue({ code: 'custom', path })
  }
}

export const aiRequestSchema = z
  .object({
    task: z.enum(CHAT_TASKS),
    input: messageTextSchema,
    style: z.object(styleShape),
    avoidList: createListSchema(titleSchema, limits.MAX_CONVENTION_COUNT),
    // No default: a client that omits the rules gets an error instead of a reply that ignores them.
    rules: rulesSchema,
    violations: createListSchema(diagnosticSchema).default([]),
    context: contextSchema,
  })
  .superRefine(checkTaskRequirements)
  .meta({ id: 'AiRequest' })

const foodNamesSchema = createListSchema(lineSchema)

export const aiReplySchema = z
  .object({
    text: messageTextSchema.min(1),
    recipe: recipeTextSchema.nullable(),
    variantLabel: titleSchema.nullable(),
    changeSummary: lineSchema.nullable(),
    suggestedChanges: changesSchema,
    agreedChanges: changesSchema,
    changeDetails: z
      .array(z.object({ text: z.string(), removes: foodNamesSchema, adds: foodNamesSchema }))
      .describe('The foods that each suggested or agreed change takes out and puts in.'),
    ideas: z
      .array(z.object({ title: titleSchema.min(1), description: lineSchema, mainFoods: foodNamesSchema }))
      .refine(ideas => [0, LEFTOVER_IDEA_COUNT].includes(ideas.length))
      .describe(`Empty, or exactly ${LEFTOVER_IDEA_COUNT} ideas for leftovers.`),
    planSuggestions: z.array(
      z.object({
        date: z.iso.date(),
        recipeId: idSchema.nullable(),
        title: titleSchema.min(1),
        mainFoods: foodNamesSchema,
      }),
    ),
    savedRecipeIds: z.array(idSchema).describe('The entries of `context.savedRecipes` that the reply recommends.'),
    labelChecks: createListSchema(lineSchema),
    safetyNotes: createListSchema(lineSchema),
    usedPreferenceIds: z.array(idSchema),
  })
  .meta({ id: 'AiReply' })
