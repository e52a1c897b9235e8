import { formatHeading, isHeading, removeBullet } from '../../html/textLines.js'
import { toArray } from '../schemaOrg.js'
import { isUnmarkedHeading, normalizeHeadings } from './headings.js'
import { readFirstLines, readLines } from './readLines.js'

const ENTRY_SEPARATORS = [
  // A comma before an amount, outside parentheses: "1 leek, 2 eggs"
  /, ?(?<!\d,)(?=\p{N})(?![^(),]*\))/u,
  // Nothing, where the site stripped the tags between entries: "1 leek2 eggs"
  /(?<=\p{Ll}{2}[.)]?)(?=\p{N})/u,
]
const MIN_JOINED_ENTRY_COUNT = 3
// Amount, unit, food and note
const MAX_COLUMN_COUNT = 4
// A number that is not in a note
const AMOUNT = /^[^(,]*\p{N}/u
// What a template prints for an unset unit or note: "2 null leeks"
const UNSET_VALUE = /(?:^| )(?:null|undefined)(?= |$)/g

/** Returns the lines of each entry in `value`. A group's name is an entry of its own. */
function readEntries(value) {
  return toArray(value).flatMap(entry => {
    if (typeof entry !== 'object') return [readLines(entry)]
    if (entry.item) return readEntries(entry.item)

    const members = entry.itemListElement ?? entry.ingredients
    if (members) return [readLines(entry.name).map(formatHeading), ...readEntries(members)]

    const amount = entry.value ?? entry.amount ?? entry.quantity
    const columns = readLines([amount, entry.unitText ?? entry.unit, entry.name ?? entry.ingredient])
    return [columns.length > 0 ? [columns.join(' ')] : readFirstLines(entry.text, entry.textContent)]
  })
}

/** Unless an entry is a list in itself, its line breaks only separate the amount, the unit and the food. */
function joinWrappedEntries(entries) {
  const isList = lines => lines.length > MAX_COLUMN_COUNT || lines.filter(line => AMOUNT.test(line)).length > 1
  const hasHeading = lines => lines.some(line => isHeading(line) || isUnmarkedHeading(line))
  if (entries.length === 1 || entries.some(isList)) return entries.flat()
  return entries.flatMap(lines => (hasHeading(lines) ? lines : lines.join(' ')))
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
    .replace(/\( ?\(((?:[^()]|\([^()]*\))*)\) ?\)/g, '($1)')
    .replace(/ ?\((,[^()]*)\)/g, '$1')
    .replaceAll(' ,', ',')
}

/** Returns one line per ingredient, from strings, an ItemList or PropertyValue nodes. */
export function normalizeIngredients(value) {
  const entries = readEntries(value).filter(lines => lines.length > 0)
  const lines = splitJoinedEntries(joinWrappedEntries(entries))
    .map(line => line.replace(UNSET_VALUE, '').trim())
    .filter(Boolean)
  return normalizeHeadings(lines.map(removeBullet).map(normalizeNotePunctuation))
}
