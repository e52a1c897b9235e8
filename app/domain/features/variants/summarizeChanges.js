import { getHeadingTitle } from '../../text/headings'
import { capitalizeText } from '../../text/strings'
import { compareRecipes, FIELD_LABELS } from './compareRecipes'
import { describeIngredientChange, describeStepChange, formatReplacement } from './describeLineChange'

const MAX_PHRASE_COUNT = 3
/** A field with a longer value is named without it. */
const MAX_VALUE_LENGTH = 30
/** In order of importance to a summary. Every other field follows these. */
const LINE_DESCRIBERS = { ingredients: describeIngredientChange, steps: describeStepChange }

function describeFieldChange({ type, field, before, after }) {
  const label = FIELD_LABELS[field].toLowerCase()
  const hasShortValues = type === 'changed' && Math.max(before.length, after.length) <= MAX_VALUE_LENGTH
  return hasShortValues ? `${label} ${formatReplacement(before, after)}` : `${type} ${label}`
}

function describeLineRow(row) {
  if (row.type === 'moved') return [`reordered ${row.field}`]
  const isHeading = [row.before, row.after].every(text => text === null || getHeadingTitle(text) !== null)
  return isHeading ? [`${row.type} a heading`] : LINE_DESCRIBERS[row.field](row)
}

/** Summarizes the result of compareRecipes: "Sugar 200 g → 150 g; bake 5 min longer". */
export function summarizeRows(comparisonRows) {
  const rows = comparisonRows.filter(row => row.type !== 'unchanged')
  const lineRows = Object.keys(LINE_DESCRIBERS).flatMap(field => rows.filter(row => row.field === field))
  const fieldRows = rows.filter(row => !(row.field in LINE_DESCRIBERS))
  const phrases = [...new Set([...lineRows.flatMap(describeLineRow), ...fieldRows.map(describeFieldChange)])]
  if (phrases.length === 0) return 'Small edits'

  const summary = capitalizeText(phrases.slice(0, MAX_PHRASE_COUNT).join('; '))
  return phrases.length > MAX_PHRASE_COUNT ? `${summary}; and ${phrases.length - MAX_PHRASE_COUNT} more` : summary
}

export function summarizeChanges(beforeText, afterText) {
  return summarizeRows(compareRecipes(beforeText, afterText))
}

/** Gives a `changeSummary` to each of a recipe's `variants` that was saved without one, as edits were in version 1.0. */
export function fillChangeSummaries(variants) {
  return variants.map(variant => {
    const parentVariant = variants.find(({ id }) => id === variant.parentVariantId)
    if (variant.changeSummary || !parentVariant) return variant
    return { ...variant, changeSummary: summarizeChanges(parentVariant.recipeText, variant.recipeText) }
  })
}
