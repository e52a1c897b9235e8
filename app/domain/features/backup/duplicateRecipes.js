// Compares a stored recipe with another copy of it, from a backup, an archive or a shared file.
import { foldText } from '../../text/foldText'
import { addTags } from '../library/tagEdits'

const SOURCE_FIELDS = ['sourceUrl', 'sourceName', 'description', 'authorNotes']
/** These may no longer hold once the lines have been edited. */
const LINE_DEPENDENT_FIELDS = ['prepMinutes', 'cookMinutes', 'totalMinutes', 'yieldText']

/** Importers differ in which lines they mark as headings. */
const HEADING_MARKS = /^# |:$/g

function listLines({ parts }) {
  return parts.flatMap(part => [...part.ingredients, ...part.steps])
}

function listIdentifyingTexts(recipeText) {
  const lines = listLines(recipeText)
  if (lines.length > 0) return lines
  return (recipeText.sourceUrl ? [recipeText.sourceUrl] : [recipeText.description, recipeText.authorNotes]).filter(
    Boolean,
  )
}

/** Equal for two copies of a recipe: its title with its lines, or else with its link, or else with its notes. */
export function getContentKey(recipeText) {
  return [recipeText.title, ...listIdentifyingTexts(recipeText)]
    .map(text => foldText(text).replace(HEADING_MARKS, ''))
    .join('\n')
}

/** Whether the content key is only the title, as for a photographed card. */
export function hasOnlyTitle(recipeText) {
  return listIdentifyingTexts(recipeText).length === 0
}

function includesText(text, part) {
  return foldText(text).includes(foldText(part))
}

/** Appends the paragraphs of `incomingNotes` that `storedNotes` lacks. */
export function mergeNotes(storedNotes, incomingNotes) {
  const foldedNotes = foldText(storedNotes)
  const newParagraphs = incomingNotes.split(/\n{2,}/).filter(paragraph => !foldedNotes.includes(foldText(paragraph)))
  return newParagraphs.length === 0 ? storedNotes : [storedNotes.trim(), ...newParagraphs].filter(Boolean).join('\n\n')
}

/** Returns the fields of the `stored` recipe that `incoming` fills in or extends. It replaces no value. */
export function findMissingFields(stored, incoming) {
  const { added, removed } = stored.tagEdits
  const newTags = incoming.tagEdits.added.filter(tag => !added.includes(tag) && !removed.includes(tag))
  const extendsNotes = includesText(incoming.notes, stored.notes) && !includesText(stored.notes, incoming.notes)
  const fields = {
    notes: extendsNotes && incoming.notes,
    rating: !stored.rating && incoming.rating,
    isFavorite: !stored.isFavorite && incoming.isFavorite,
    originalText: !stored.originalText && incoming.originalText,
    tagEdits: newTags.length > 0 && addTags(stored.tagEdits, newTags.join('\n')),
  }
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value))
}

/**
 * Returns the fields of `incomingText` that none of a recipe's `variants` has had, so that one which the cook removed
 * stays removed.
 */
export function findMissingDetails({ variants, currentVariant }, incomingText) {
  const hasSameLines = getContentKey(currentVariant.recipeText) === getContentKey(incomingText)
  const fieldNames = [...SOURCE_FIELDS, ...(hasSameLines ? LINE_DEPENDENT_FIELDS : [])]
  const isMissing = name => incomingText[name] && !variants.some(variant => variant.recipeText[name])
  return Object.fromEntries(fieldNames.filter(isMissing).map(name => [name, incomingText[name]]))
}
