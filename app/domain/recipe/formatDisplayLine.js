/** Precedes an amount that a typical density converted between weight and volume. */
export const APPROXIMATION_MARK = '≈'

/** Returns the text that a cook sees for one segment of a DisplayLine. */
export function formatSegment({ text, isApproximate }) {
  return isApproximate ? APPROXIMATION_MARK + text : text
}

/**
 * Returns a line as plain text, with its approximation marks and its hint.
 * @param {import('./types').DisplayLine} line
 */
export function formatDisplayLine({ segments, hint }) {
  const text = segments.map(formatSegment).join('')
  return hint ? `${text} (${hint.toLowerCase()})` : text
}
