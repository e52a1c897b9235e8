import { formatDuration } from '../../parsing/durations/durations'
import { EFFORT_LABELS, REGISTER_LABELS } from '../../recipe/styles'
import { parseIngredient } from '../../parsing/ingredients/parseIngredient'
import { tokenizeText } from '../../text/tokenizeText'
import { alignItems } from './alignItems'

/** @import { RecipeText } from '../../recipe/types' */

/**
 * One field or line in two recipes. `before` and `after` are display text.
 * @typedef {object} ComparisonRow
 * @property {'added' | 'removed' | 'changed' | 'moved' | 'unchanged'} type
 * @property {keyof typeof FIELD_LABELS} field
 * @property {string | null} partName Null for a field of the whole recipe.
 * @property {string | null} before Null when added.
 * @property {string | null} after Null when removed.
 */

export const FIELD_LABELS = {
  title: 'Title',
  kind: 'Kind',
  servings: 'Servings',
  yieldText: 'Yield',
  prepMinutes: 'Prep time',
  cookMinutes: 'Cook time',
  totalMinutes: 'Total time',
  register: 'Register',
  effort: 'Effort',
  drinkSpec: 'Build and glass',
  description: 'Description',
  authorNotes: 'Author’s notes',
  techniqueSummary: 'Technique',
  substitutionLadder: 'Substitutions',
  sourceName: 'Source',
  sourceUrl: 'Source link',
  name: 'Part name',
  leadTimeMinutes: 'Lead time',
  ingredients: 'Ingredients',
  steps: 'Steps',
}

/** Two lines that share less than this fraction of their terms are a removal and an addition, not an edit. */
const MIN_LINE_SIMILARITY = 0.5

const EMPTY_PART = { name: '', leadTimeMinutes: 0, ingredients: [], steps: [] }
const RECIPE_FIELDS = Object.keys(FIELD_LABELS).filter(field => !(field in EMPTY_PART))

const FIELD_FORMATTERS = {
  prepMinutes: formatDuration,
  cookMinutes: formatDuration,
  totalMinutes: formatDuration,
  leadTimeMinutes: formatDuration,
  register: register => REGISTER_LABELS[register],
  effort: effort => EFFORT_LABELS[effort],
  drinkSpec: ({ method, glass, dilutionPct }) => [method, glass, `${dilutionPct}% dilution`].filter(Boolean).join(', '),
  substitutionLadder: ladder => ladder.map(entry => `${entry.ingredient}: ${entry.options.join(', ')}`).join('\n'),
}

function createRow({ field, partName, before, after, isEqual = before === after, isMoved = false }) {
  const row = { field, partName, before, after }
  if (before === null) return { type: 'added', ...row }
  if (after === null) return { type: 'removed', ...row }
  if (!isEqual) return { type: 'changed', ...row }
  return { type: isMoved ? 'moved' : 'unchanged', ...row }
}

function compareFields(fields, records, partName) {
  return fields.flatMap(field => {
    const formatValue = FIELD_FORMATTERS[field] ?? String
    const [before, after] = records.map(record => (record[field] ? formatValue(record[field]).trim() : null))
    return before === null && after === null ? [] : [createRow({ field, partName, before, after })]
  })
}

function collectTerms(tokens) {
  return new Set(tokens.filter(token => token.type === 'word').map(token => token.lemma))
}

function createLineItem(text) {
  const tokens = tokenizeText(text)
  return { text, key: tokens.map(token => token.normalized).join(' '), terms: collectTerms(tokens) }
}

/** An ingredient is matched by its name, whatever its amount and note. */
function createIngredientItem(text) {
  return { ...createLineItem(text), terms: collectTerms(tokenizeText(parseIngredient(text).name)) }
}

function createPartItem(part) {
  return { part, key: createLineItem(part.name).key, terms: collectTerms(tokenizeText(part.ingredients.join(' '))) }
}

function compareLines(field, parts, partName) {
  const createItem = field === 'ingredients' ? createIngredientItem : createLineItem
  const [beforeItems, afterItems] = parts.map(part => part[field].map(createItem))
  return alignItems(beforeItems, afterItems, MIN_LINE_SIMILARITY).map(({ before, after, isMoved }) => {
    const isEqual = before?.key === after?.key
    return createRow({ field, partName, before: before?.text ?? null, after: after?.text ?? null, isEqual, isMoved })
  })
}

function compareParts(beforePart = EMPTY_PART, afterPart = EMPTY_PART) {
  const parts = [beforePart, afterPart]
  const partName = afterPart.name || beforePart.name
  return [
    ...compareFields(['name', 'leadTimeMinutes'], parts, partName),
    ...compareLines('ingredients', parts, partName),
    ...compareLines('steps', parts, partName),
  ]
}

/**
 * Aligns every field and line of two recipes. Parts are matched by name, then by their ingredients. Lines that differ
 * only in spacing or letter case are equal.
 * @param {RecipeText} beforeText
 * @param {RecipeText} afterText
 * @returns {ComparisonRow[]}
 */
export function compareRecipes(beforeText, afterText) {
  const partPairs = alignItems(beforeText.parts.map(createPartItem), afterText.parts.map(createPartItem), 0)
  return [
    ...compareFields(RECIPE_FIELDS, [beforeText, afterText], null),
    ...partPairs.flatMap(({ before, after }) => compareParts(before?.part, after?.part)),
  ]
}

/** @returns {ComparisonRow[]} The rows whose text `afterText` adds, removes or changes. */
export function diffRecipes(beforeText, afterText) {
  return compareRecipes(beforeText, afterText).filter(({ type }) => type !== 'unchanged' && type !== 'moved')
}
