// Lengths are in UTF-16 code units. A request past any limit is refused, never truncated.

export const MAX_BODY_MEGABYTES = 4
export const MAX_MESSAGE_LENGTH = 10_000
export const MAX_CHANGE_LENGTH = 2000
/** Applies to violations and audit findings, which quote a whole recipe line. */
export const MAX_DIAGNOSTIC_LENGTH = 6000
export const MAX_SUBJECT_LENGTH = 1000
/** Applies to titles, names and labels. */
export const MAX_TITLE_LENGTH = 200
export const MAX_ID_LENGTH = 100
/** Length of `context` as JSON. Rules are outside `context`, so they never compete with it for room. */
export const MAX_CONTEXT_LENGTH = 150_000
export const MAX_SOURCE_TEXT_LENGTH = 100_000
/** A streamed output that grows past this counts as cut off. */
export const MAX_OUTPUT_LENGTH = 2 * MAX_CONTEXT_LENGTH

export const MAX_RULE_COUNT = 1000
export const MAX_CONVENTION_COUNT = 300
export const MAX_PREFERENCE_COUNT = 200
export const MAX_SAVED_RECIPE_COUNT = 500
export const MAX_PLAN_DATE_COUNT = 7
/** Applies to every list without a limit of its own, such as messages, changes and violations. */
export const MAX_LIST_LENGTH = 100

// The recipe limits equal those in the app's domain/recipe/limits.js.
export const MAX_SERVINGS = 100
export const MAX_PART_COUNT = 20
export const MAX_LINE_COUNT = 400
export const MAX_LINE_LENGTH = 5000
export const MAX_NOTES_LENGTH = 100_000
export const MAX_TIME_MINUTES = 365 * 24 * 60

/** The longest wait for the model's next chunk, and so for the whole of an output that is not streamed. */
export const MODEL_IDLE_TIMEOUT_MS = 45_000
export const MODEL_TOTAL_TIMEOUT_MS = 120_000

/** Failed model calls per account and day that don't count towards the quota. */
export const MAX_DAILY_REFUND_COUNT = 100
