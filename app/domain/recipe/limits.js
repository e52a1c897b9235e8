export const MIN_SERVINGS = 1
export const MAX_SERVINGS = 100
/** Also applies to part names, `yieldText` and `sourceName`. */
export const MAX_TITLE_LENGTH = 200
export const MAX_PART_COUNT = 20
export const MAX_LEAD_TIME_HOURS = 365 * 24
/** Applies separately to the ingredients and to the steps of each part. */
export const MAX_LINE_COUNT = 400
export const MAX_LINE_LENGTH = 5000
/** Applies separately to `description` and `authorNotes`. It holds the longest text that can be imported. */
export const MAX_NOTES_LENGTH = 100_000
export const MAX_TIME_MINUTES = MAX_LEAD_TIME_HOURS * 60
export const MAX_RATING = 5
