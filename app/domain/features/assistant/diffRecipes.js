import { formatDuration } from '../../parsing/durations/durations'
import { tokenizeText } from '../../text/tokenizeText'

/**
 * One difference between two recipes. `before` and `after` are display text.
 * @typedef {object} RecipeChange
 * @property {'added' | 'removed' | 'changed'} type
 * @property {'title' | 'servings' | 'drinkSpec' | 'name' | 'leadTimeMinutes' | 'ingredients' | 'steps'} field
 * @property {string | null} partName Null for a field of the whole recipe.
 * @property {string | null} before Null when added.
 * @property {string | null} after Null when removed.
 */

/** Two lines that share less than this fraction of their words are a removal and an addition, not an edit. */
const MIN_LINE_SIMILARITY = 0.5

const RECIPE_FIELD_FORMATTERS = {
  title: title => title.trim(),
  servings: String,
  drinkSpec: ({ method, glass, dilutionPct }) => [method, glass, `${dilutionPct}% dilution`].filter(Boolean).join(', '),
}
const PART_FIELD_FORMATTERS = { name: name => name.trim(), leadTimeMinutes: formatDuration }
const EMPTY_PART = { name: '', leadTimeMinutes: 0, ingredients: [], steps: [] }

function createChange(field, partName, before, after) {
  if (before === null) return { type: 'added', field, partName, before, after }
  return { type: after === null ? 'removed' : 'changed', field, partName, before, after }
}

function diffFields(formatters, parent, next, partName) {
  return Object.entries(formatters).flatMap(([field, formatValue]) => {
    const [before, after] = [parent[field], next[field]].map(value => (value ? formatValue(value) : null))
    return before === after ? [] : [createChange(field, partName, before, after)]
  })
}

function analyzeLine(text) {
  const tokens = tokenizeText(text)
  return {
    text,
    key: tokens.map(token => token.normalized).join(' '),
    terms: new Set(tokens.filter(token => token.type === 'word').map(token => token.lemma)),
  }
}

/** Returns the Dice coefficient of the items' `terms`, or a value above its maximum of 1 when their `key` is equal. */
function computeSimilarity(first, second) {
  if (first.key === second.key) return 2
  const sharedCount = [...first.terms].filter(term => second.terms.has(term)).length
  return sharedCount && (2 * sharedCount) / (first.terms.size + second.terms.size)
}

/** Matches items one to one, the most similar pairs first. An item without a match is paired with null. */
function matchItems(parentItems, nextItems, minSimilarity) {
  const candidates = nextItems
    .flatMap(next => parentItems.map(parent => ({ parent, next, similarity: computeSimilarity(parent, next) })))
    .filter(candidate => candidate.similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity)
  const parentByNext = new Map()
  const unmatchedParents = new Set(parentItems)
  for (const { parent, next } of candidates) {
    if (!parentByNext.has(next) && unmatchedParents.delete(parent)) parentByNext.set(next, parent)
  }
  return [
    ...[...unmatchedParents].map(parent => ({ parent, next: null })),
    ...nextItems.map(next => ({ parent: parentByNext.get(next) ?? null, next })),
  ]
}

function diffLines(field, parentPart, nextPart, partName) {
  return matchItems(parentPart[field].map(analyzeLine), nextPart[field].map(analyzeLine), MIN_LINE_SIMILARITY)
    .filter(({ parent, next }) => parent?.key !== next?.key)
    .map(({ parent, next }) => createChange(field, partName, parent?.text ?? null, next?.text ?? null))
}

function analyzePart(part) {
  return { part, key: analyzeLine(part.name).key, terms: analyzeLine(part.ingredients.join(' ')).terms }
}

function diffPart(parentPart, nextPart) {
  const partName = nextPart.name || parentPart.name
  return [
    ...diffFields(PART_FIELD_FORMATTERS, parentPart, nextPart, partName),
    ...diffLines('ingredients', parentPart, nextPart, partName),
    ...diffLines('steps', parentPart, nextPart, partName),
  ]
}

/**
 * Lists what `nextText` changes in `parentText`. Parts are matched by name, then by their ingredients. A line that
 * only moved within its list, or differs only in spacing or letter case, is not a change.
 * @returns {RecipeChange[]}
 */
export function diffRecipes(parentText, nextText) {
  const partPairs = matchItems(parentText.parts.map(analyzePart), nextText.parts.map(analyzePart), 0)
  return [
    ...diffFields(RECIPE_FIELD_FORMATTERS, parentText, nextText, null),
    ...partPairs.flatMap(({ parent, next }) => diffPart(parent?.part ?? EMPTY_PART, next?.part ?? EMPTY_PART)),
  ]
}
