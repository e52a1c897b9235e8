// The server refuses a request that exceeds its limits (server/src/ai/limits.js). These are at or below them.

/** Applies to the input and to each message. The composer enforces it, since the input is never cut. */
export const MAX_MESSAGE_LENGTH = 10_000

/** The combined JSON length of the context's optional lists. */
export const MAX_OPTIONAL_CONTEXT_LENGTH = 32_000

export const MAX_ITEM_COUNTS = { preferences: 100, messages: 60, recentDinners: 14, savedRecipes: 120 }

export const MAX_VIOLATION_COUNT = 100
