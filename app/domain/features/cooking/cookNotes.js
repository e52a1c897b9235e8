import { MAX_RATING } from '../../recipe/limits'

/**
 * One time that a variant was cooked.
 * @typedef {{ id: string, recipeId: string, variantId: string, date: string, rating: number | null, note: string }} CookLogEntry
 */

export const MAX_COOK_NOTE_LENGTH = 1000

export function isReviewed({ rating, note }) {
  return rating !== null || note.trim() !== ''
}

/** Returns "Rated 4 of 5: “Needs more salt”", or an empty string for an entry with neither. */
export function formatReview({ rating, note }) {
  return [rating && `Rated ${rating} of ${MAX_RATING}`, note.trim() && `“${note.trim()}”`].filter(Boolean).join(': ')
}

export function listVariantReviews(entries, variantId) {
  return entries.filter(entry => entry.variantId === variantId && isReviewed(entry))
}
