import { z } from 'zod'

import { DRINK_METHODS } from '../../recipe/drinkMethods'
import {
  MAX_LEAD_TIME_HOURS,
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PART_COUNT,
  MAX_SERVINGS,
  MAX_TIME_MINUTES,
  MAX_TITLE_LENGTH,
  MIN_SERVINGS,
} from '../../recipe/limits'
import { parseMinutes } from './parseMinutes'
import { splitLines } from './splitLines'

/** @import { RecipeText } from '../../recipe/types' */
/** @import { RecipeForm } from './recipeForm' */

/** Accepts a decimal point or comma. An empty field becomes null. */
function createDecimalSchema(max, message) {
  return z
    .string()
    .trim()
    .transform(text => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(z.number(message).min(0, message).max(max, message).nullable())
}

const SERVINGS_MESSAGE = `How many does it serve? Enter a whole number from ${MIN_SERVINGS} to ${MAX_SERVINGS}.`
const TIME_MESSAGE = 'Enter a time like 45 min or 1 h 30 min.'
const LINK_MESSAGE = 'Enter a link like example.com/recipe, or leave this empty.'

const URL_WITHOUT_SCHEME = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#]|$)/u

const nameSchema = z.string().trim().max(MAX_TITLE_LENGTH, `Keep this to ${MAX_TITLE_LENGTH} characters.`)

const optionalNameSchema = nameSchema.transform(text => text || null)

const notesSchema = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, `Keep this to ${MAX_NOTES_LENGTH} characters.`)
  .transform(text => text.replace(/\r\n?/g, '\n') || null)

const timeSchema = z
  .string()
  .trim()
  .transform(text => (text === '' ? 0 : parseMinutes(text)))
  .pipe(z.number(TIME_MESSAGE).max(MAX_TIME_MINUTES, 'Enter a time of up to a year.'))
  .transform(minutes => minutes || null)

const linkSchema = z
  .string()
  .trim()
  .overwrite(text => (URL_WITHOUT_SCHEME.test(text) ? `https://${text}` : text))
  .regex(/^(https?:\/\/\S+)?$/i, LINK_MESSAGE)
  .transform(url => url || null)

const lineSchema = z.string().max(MAX_LINE_LENGTH, `One line is over ${MAX_LINE_LENGTH} characters. Split it up.`)

const linesSchema = z
  .string()
  .transform(splitLines)
  .pipe(z.array(lineSchema).max(MAX_LINE_COUNT, `That's over ${MAX_LINE_COUNT} lines. Split the recipe into parts.`))

const partSchema = z
  .object({
    name: nameSchema,
    leadTimeHours: createDecimalSchema(MAX_LEAD_TIME_HOURS, `Enter hours from 0 to ${MAX_LEAD_TIME_HOURS}, like 1.5.`),
    ingredients: linesSchema,
    steps: linesSchema,
  })
  .transform(({ name, leadTimeHours, ingredients, steps }) => {
    return { name, leadTimeMinutes: Math.round((leadTimeHours ?? 0) * 60), ingredients, steps }
  })

/** Keeps one part if all are empty. */
function removeEmptyParts(parts) {
  const filledParts = parts.filter(part => part.name !== '' || part.ingredients.length > 0 || part.steps.length > 0)
  return filledParts.length > 0 ? filledParts : parts.slice(0, 1)
}

const partsSchema = z
  .array(partSchema)
  .max(MAX_PART_COUNT, `A recipe can have up to ${MAX_PART_COUNT} parts.`)
  .transform(removeEmptyParts)

const drinkSpecSchema = z
  .object({
    method: z.string().nullable(),
    glass: nameSchema,
    dilutionPct: createDecimalSchema(100, 'Enter a percentage from 0 to 100.'),
  })
  .refine(({ method, glass, dilutionPct }) => method !== null || (glass === '' && dilutionPct === null), {
    error: 'Choose how the drink is made.',
    path: ['method'],
  })
  .transform(({ method, glass, dilutionPct }) => {
    return method && { method, glass, dilutionPct: dilutionPct ?? DRINK_METHODS[method].defaultDilutionPct }
  })

const foodSchema = z.looseObject({
  title: nameSchema.min(1, 'Give the recipe a title.'),
  servings: createDecimalSchema(MAX_SERVINGS, SERVINGS_MESSAGE).pipe(
    z.int(SERVINGS_MESSAGE).min(MIN_SERVINGS, SERVINGS_MESSAGE),
  ),
  parts: partsSchema,
  drinkSpec: z.unknown().transform(() => null),
  techniqueSummary: z.string().transform(text => text.trim() || null),
  substitutionLadder: z.array(z.unknown()).transform(ladder => (ladder.length > 0 ? ladder : null)),
  sourceUrl: linkSchema,
  sourceName: optionalNameSchema,
  description: notesSchema,
  authorNotes: notesSchema,
  prepMinutes: timeSchema,
  cookMinutes: timeSchema,
  totalMinutes: timeSchema,
  yieldText: optionalNameSchema,
})

const drinkSchema = foodSchema.extend({ drinkSpec: drinkSpecSchema })

/**
 * @param {RecipeForm} form
 * @returns {{ recipeText: RecipeText | null, errors: Record<string, string> }} `errors` is keyed by field path, such as
 *   "parts.0.steps"; `recipeText` is null when there is one.
 */
export function validateRecipeForm(form) {
  const result = (form.kind === 'drink' ? drinkSchema : foodSchema).safeParse(form)
  if (result.success) return { recipeText: result.data, errors: {} }
  // A fourth path segment is a line index within the field.
  const errors = result.error.issues.map(issue => [issue.path.slice(0, 3).join('.'), issue.message])
  return { recipeText: null, errors: Object.fromEntries(errors) }
}
