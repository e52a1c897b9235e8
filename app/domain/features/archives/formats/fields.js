import { z } from 'zod'

import { formatHeading } from '../../../text/headings'
import { capitalizeText } from '../../../text/strings'

/** Unlike normalizeText, it keeps the joiners that emoji and some scripts need in a title or note. */
export function normalizeField(value) {
  return String(value ?? '')
    .normalize('NFC')
    .replace(/\r\n?|\u2028/g, '\n')
    .replaceAll('\u00a0', ' ')
    .trim()
}

export const textSchema = z.union([z.string(), z.number()]).nullish().transform(normalizeField)

/** A text, or an object whose `name` is that text. */
export const nameSchema = z.union([textSchema, z.object({ name: textSchema }).transform(({ name }) => name)])

export function createTextFields(names) {
  return Object.fromEntries(names.map(name => [name, textSchema]))
}

/** Also accepts a lone item, or none. */
export function createListSchema(itemSchema) {
  return z
    .unknown()
    .optional()
    .transform(value => [value ?? []].flat())
    .pipe(z.array(itemSchema))
}

export function joinTexts(texts, separator = '\n') {
  return texts.filter(Boolean).join(separator)
}

/** Puts `title`, unless it is empty, as a heading above `text`. */
export function formatSection(title, text) {
  return joinTexts([title && formatHeading(title), text])
}

function getNutrientUnit(label) {
  if (/calories|serving/.test(label)) return ''
  return /sodium|cholesterol/.test(label) ? ' mg' : ' g'
}

/** Formats `{ calories: 250, fat_content: '12' }` as "Calories 250, fat 12 g". Keys may be in camel or snake case. */
export function formatNutrients(valuesByKey) {
  const texts = Object.entries(valuesByKey ?? {})
    .filter(([key, value]) => !key.startsWith('@') && value && typeof value !== 'object')
    .map(([key, value]) => {
      const label = key
        .replace(/_?content$/i, '')
        .replace(/_|\B(?=[A-Z])/g, ' ')
        .toLowerCase()
      return `${label} ${Number.isFinite(Number(value)) ? Number(value) + getNutrientUnit(label) : value}`
    })
  return capitalizeText(texts.join(', '))
}
