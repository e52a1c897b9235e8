import { indexIngredients } from '../mentions/indexIngredients'
import { OPTIONAL_LINE_PHRASES, OPTIONAL_SECTION_WORDS } from './auditWords'
import { findGroupReferences, isInGroup } from './findGroupReferences'
import { createPhraseFinder } from './phraseLists'

/** Where at least this share of the lines have an amount, a line without one is added to taste. */
const MEASURED_LINE_SHARE = 0.6

const findOptionalPhrase = createPhraseFinder(OPTIONAL_LINE_PHRASES)

function collectMentionedEntries(sentences) {
  const resolutions = new Set(sentences.flatMap(({ references }) => references.map(({ resolution }) => resolution)))
  return new Set([...resolutions].flatMap(resolution => resolution.candidates))
}

function isOptional({ ingredient, sectionWords }) {
  return findOptionalPhrase(ingredient.tokens) !== -1 || sectionWords.some(word => OPTIONAL_SECTION_WORDS.has(word))
}

function hasAmount({ ingredient }) {
  return ingredient.quantity !== null
}

function listCheckedEntries(entries) {
  const measuredEntries = entries.filter(hasAmount)
  if (measuredEntries.length >= MEASURED_LINE_SHARE * entries.length) return measuredEntries
  return entries.filter(entry => hasAmount(entry) || entry.food !== null)
}

function createFinding({ ingredient, location, food, keywords }) {
  return {
    type: 'unused_ingredient',
    key: `unused_ingredient:${food?.id ?? [...keywords].sort().join(' ')}`,
    message: `No step mentions the ${ingredient.name}.`,
    lineLabel: ingredient.text.trim(),
    lineText: ingredient.text,
    location,
  }
}

/** Reports each ingredient line that no step names, alone or as one of a group. */
export function checkUnusedIngredients(recipe, sentences) {
  const mentionedEntries = collectMentionedEntries(sentences)
  return indexIngredients(recipe).partScopes.flatMap(({ entries }, partIndex) => {
    const unmentionedEntries = listCheckedEntries(entries).filter(
      entry => !mentionedEntries.has(entry) && entry.keywords.size > 0 && !isOptional(entry),
    )
    if (unmentionedEntries.length === 0) return []
    const partSentences = sentences.filter(sentence => sentence.location.partIndex === partIndex)
    const groups = findGroupReferences(entries, partSentences)
    return unmentionedEntries.filter(entry => !isInGroup(groups, entry)).map(createFinding)
  })
}
