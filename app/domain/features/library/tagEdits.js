import { suggestTags } from '../tags/suggestTags'

/**
 * The cook's corrections to the suggested tags. They are stored apart from the tags, so that they outlive a variant
 * with other suggestions.
 * @typedef {{ added: string[], removed: string[] }} TagEdits
 */

export const MAX_TAG_INPUT_LENGTH = 100

/** @type {TagEdits} */
export const EMPTY_TAG_EDITS = { added: [], removed: [] }

export function buildTags(parsedRecipe, { added, removed }) {
  return [...new Set([...added, ...suggestTags(parsedRecipe)])].filter(tag => !removed.includes(tag))
}

function parseTags(text) {
  return text
    .normalize('NFC')
    .toLowerCase()
    .split(/[,;#\n]/)
    .map(tag => tag.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
}

/** Adds the tags in `text`, as people type them: "Party food, #summer". */
export function addTags({ added, removed }, text) {
  const tags = parseTags(text)
  return { added: [...new Set([...added, ...tags])], removed: removed.filter(tag => !tags.includes(tag)) }
}

export function removeTag({ added, removed }, removedTag) {
  return { added: added.filter(tag => tag !== removedTag), removed: [...removed, removedTag] }
}

/** Applies to `savedEdits` what `draftEdits` changed since `baseEdits`, so that a draft undoes no later save. */
export function mergeTagEdits({ baseEdits, draftEdits, savedEdits }) {
  const addedTags = draftEdits.added.filter(tag => !baseEdits.added.includes(tag))
  const removedTags = draftEdits.removed.filter(tag => !baseEdits.removed.includes(tag))
  return removedTags.reduce(removeTag, addTags(savedEdits, addedTags.join(',')))
}
