// The server refuses a request that exceeds its limits (server/src/ai/limits.js). These are at or below them.

/** Applies to the input and to each message. The composer enforces it, since the input is never cut. */
export const MAX_MESSAGE_LENGTH = 10_000

/** The combined JSON length of the context's optional lists. */
export const MAX_OPTIONAL_CONTEXT_LENGTH = 32_000

export const MAX_ITEM_COUNTS = { preferences: 100, messages: 60, recentDinners: 14, savedRecipes: 120, cookNotes: 10 }

/** The saved recipes that go with a message on the Ask tab. */
export const MATCHING_RECIPE_COUNT = 6

/** Applies to a recipe's description and author's notes, and to each of the cook's notes. */
export const MAX_NOTE_LENGTH = 1000

export const MAX_VIOLATION_COUNT = 100
export const MAX_VIOLATION_LENGTH = 6000
