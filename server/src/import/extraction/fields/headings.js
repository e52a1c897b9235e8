import { formatHeading, isHeading } from '../../html/textLines.js'
import { getFieldForLabel } from '../sectionLabels.js'

const MAX_HEADING_LENGTH = 50
const HEADING_PATTERNS = [
  // "Sauce:", "To serve:"
  /^[^\p{N}.,:]+:$/u,
  // "For the sauce"
  /^for the [^\p{N}.,:\s]+( [^\p{N}.,:\s]+){0,2}$/iu,
]

function isUnmarkedHeading(line) {
  return line.length <= MAX_HEADING_LENGTH && HEADING_PATTERNS.some(pattern => pattern.test(line))
}

/** Marks section headings with "# ". Drops the list's own label ("Ingredients") and headings that end the list. */
export function normalizeHeadings(lines) {
  const markedLines = lines
    .map(line => (isHeading(line) || isUnmarkedHeading(line) ? formatHeading(line) : line))
    .filter((line, index) => index > 0 || getFieldForLabel(line) === null)
  return markedLines.slice(0, markedLines.findLastIndex(line => !isHeading(line)) + 1)
}
