import { formatHeading } from '../../html/textLines.js'
import { getFieldForLabel } from '../sectionLabels.js'

const HEADING_PATTERNS = [
  // Up to four words and a colon: "Sauce:", "To serve:"
  /^[^\p{N}.,:\s]+( [^\p{N}.,:\s]+){0,3} ?:$/u,
  // "For the sauce", "For the brown butter icing:"
  /^for the( [^\p{N}.,:\s]+){1,4} ?:?$/iu,
]
// "--- Sauce ---", "== Sauce =="
const DECORATED_HEADING = /^[-=*_]{2,10} ?(\p{L}[^=*_]*?) ?[-=*_]{2,10}$/u

export function isUnmarkedHeading(line) {
  return HEADING_PATTERNS.some(pattern => pattern.test(line))
}

/** Marks section headings with "# ", and drops the list's own label ("Ingredients"). */
export function normalizeHeadings(lines) {
  return lines
    .map(line => line.replace(DECORATED_HEADING, (_, text) => formatHeading(text)))
    .filter((line, index) => index > 0 || getFieldForLabel(line) === null)
    .map((line, index, { length }) => (index < length - 1 && isUnmarkedHeading(line) ? formatHeading(line) : line))
}
