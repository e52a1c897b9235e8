import { findClosingBracket, getRangeText, getTerm, isCompoundHyphen, skipTerms } from '../../text/tokenQueries'
import { readNounPhrase } from '../amounts/readNounPhrase'
import { NAME_PREFIXES, NOTE_STARTERS } from './ingredientWords'

const LEADING_SEPARATORS = /^[\s,;:–—-]+/

function findNoteIndex(tokens, nameIndex, limit) {
  // The comma in "skinless, boneless thighs" precedes the head noun and starts no note.
  const { headIndex } = readNounPhrase(tokens, nameIndex)
  for (let index = Math.max(nameIndex, headIndex) + 1; index < limit; index++) {
    const isInCompound = isCompoundHyphen(tokens, index) || isCompoundHyphen(tokens, index - 1)
    if (NOTE_STARTERS.has(getTerm(tokens, index)) && !isInCompound) return index
  }
  return limit
}

function getNote(line, startIndex, endIndex) {
  const isBracketed = findClosingBracket(line.tokens, startIndex) === endIndex - 1
  const range = isBracketed ? { startIndex: startIndex + 1, endIndex: endIndex - 1 } : { startIndex, endIndex }
  return getRangeText(line, range).replace(LEADING_SEPARATORS, '') || null
}

/**
 * Splits the tokens from `startIndex` to `endIndex` into the name of the food and a note. A name that ends with the
 * unit at `unitIndex` ("garlic cloves") loses that word.
 * @returns {{ name: string, nameTokens: object[], note: string | null, noteStart: number | null }} `noteStart` is a
 *   character offset.
 */
export function splitNameAndNote(line, { startIndex, endIndex = line.tokens.length, unitIndex = -1 }) {
  const { tokens } = line
  const afterBracketIndex = findClosingBracket(tokens, startIndex) + 1
  const hasLeadingBracket = afterBracketIndex > 0 && afterBracketIndex < endIndex
  const nameIndex = skipTerms(tokens, hasLeadingBracket ? afterBracketIndex : startIndex, NAME_PREFIXES)
  const noteIndex = findNoteIndex(tokens, nameIndex, endIndex)
  const nameEndIndex = unitIndex === noteIndex - 1 && unitIndex > nameIndex ? unitIndex : noteIndex
  const note = endIndex === tokens.length ? getNote(line, noteIndex, endIndex) : null
  const name = getRangeText(line, { startIndex: nameIndex, endIndex: nameEndIndex })
  return {
    name,
    nameTokens: tokens.slice(nameIndex, nameEndIndex),
    note,
    noteStart: note ? tokens[noteIndex - 1].end : null,
  }
}
