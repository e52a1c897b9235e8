import { MAX_ITEM_COUNTS, MAX_NOTE_LENGTH, MAX_OPTIONAL_CONTEXT_LENGTH } from './limits'

/** The last question and its answer, which an input such as "yes, do that" refers to. */
const LATEST_MESSAGE_COUNT = 2

function isStated(preference) {
  return preference.source === 'stated'
}

function comparePreferences(first, second) {
  return isStated(second) - isStated(first) || second.confidence - first.confidence
}

function compareDinners(first, second) {
  return second.date.localeCompare(first.date)
}

/** Truncates `lists` at the first item that takes their combined JSON length past `maxLength`. */
function truncateLists(lists, maxLength) {
  let totalLength = 0
  return lists.map(items =>
    items.filter(item => {
      totalLength += JSON.stringify(item).length + 1
      return totalLength <= maxLength
    }),
  )
}

const truncateNote = note => note && note.slice(0, MAX_NOTE_LENGTH)

function trimRecipe({ description, authorNotes, ...recipe }) {
  return { ...recipe, description: truncateNote(description), authorNotes: truncateNote(authorNotes) }
}

function trimCookNotes(cookNotes) {
  return cookNotes.slice(0, MAX_ITEM_COUNTS.cookNotes).map(entry => ({ ...entry, note: truncateNote(entry.note) }))
}

/**
 * Fits the optional lists of `context` into the request limits. Items are dropped in this order: learned preferences
 * (least confident first), older messages, dinners (oldest first), saved recipes (last first), stated preferences,
 * the latest messages. Notes are cut to MAX_NOTE_LENGTH. Every other field is kept whole.
 */
export function trimContext({
  recipe = null,
  changes = [],
  messages = [],
  recentDinners = [],
  preferences = [],
  ...rest
}) {
  const rankedPreferences = [...preferences].sort(comparePreferences).slice(0, MAX_ITEM_COUNTS.preferences)
  const rankedMessages = messages
    .slice(-MAX_ITEM_COUNTS.messages)
    .map(({ role, text }) => ({ role, text }))
    .reverse()

  const [latestMessages, statedPreferences, savedRecipes, dinners, olderMessages, learnedPreferences] = truncateLists(
    [
      rankedMessages.slice(0, LATEST_MESSAGE_COUNT),
      rankedPreferences.filter(isStated),
      rest.week?.savedRecipes.slice(0, MAX_ITEM_COUNTS.savedRecipes) ?? [],
      [...recentDinners].sort(compareDinners).slice(0, MAX_ITEM_COUNTS.recentDinners),
      rankedMessages.slice(LATEST_MESSAGE_COUNT),
      rankedPreferences.filter(preference => !isStated(preference)),
    ],
    MAX_OPTIONAL_CONTEXT_LENGTH,
  )

  return {
    ...rest,
    ...(rest.week && { week: { ...rest.week, savedRecipes } }),
    ...(rest.cookNotes && { cookNotes: trimCookNotes(rest.cookNotes) }),
    recipe: recipe && trimRecipe(recipe),
    changes,
    messages: [...latestMessages, ...olderMessages].reverse(),
    recentDinners: dinners,
    preferences: [...statedPreferences, ...learnedPreferences],
  }
}
