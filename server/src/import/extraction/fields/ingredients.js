import { removeBullet } from '../../html/textLines.js'
import { toArray } from '../schemaOrg.js'
import { normalizeHeadings } from './headings.js'
import { readFirstLines, readLines } from './readLines.js'

const ENTRY_SEPARATORS = [
  // A comma before an amount, outside parentheses: "1 leek, 2 eggs"
  /, ?(?<!\d,)(?=\p{N})(?![^(),]*\))/u,
  // Nothing, where the site stripped the tags between entries: "1 leek2 eggs"
  /(?<=\p{Ll}{2}[.)]?)(?=\p{N})/u,
]
const MIN_JOINED_ENTRY_COUNT = 3

function readEntry(entry) {
  if (typeof entry !== 'object') return readLines(entry)
  if (entry.itemListElement) return toArray(entry.itemListElement).flatMap(readEntry)
  const line = readLines([entry.value ?? entry.amount, entry.unitText, entry.name]).join(' ')
  return line ? [line] : readFirstLines(entry.text, entry.textContent)
}

/** Some sites join the whole list into one line. */
function splitJoinedEntries(lines) {
  if (lines.length !== 1) return lines
  const candidates = ENTRY_SEPARATORS.map(separator => lines[0].split(separator))
  return candidates.find(entries => entries.length >= MIN_JOINED_ENTRY_COUNT) ?? lines
}

/** Plugins put parentheses around an author's note even if it has its own, or starts with a comma. */
function normalizeNotePunctuation(line) {
  return line
    .replace(/\( ?\(([^()]*)\) ?\)/g, '($1)')
    .replace(/ ?\((,[^()]*)\)/g, '$1')
    .replaceAll(' ,', ',')
}

/** Returns one line per ingredient, from strings, an ItemList or PropertyValue nodes. */
export function normalizeIngredients(value) {
  const lines = splitJoinedEntries(toArray(value).flatMap(readEntry))
  return normalizeHeadings(lines.map(removeBullet).map(normalizeNotePunctuation))
}
