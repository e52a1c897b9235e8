import { isFoodName } from '../../foods/foodTable'
import {
  findClosingBracket,
  getTerm,
  isCapitalized,
  isCompoundHyphen,
  isPlural,
  MAX_CONTEXT_TOKENS,
} from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import { DESCRIPTOR_CONNECTORS, DESCRIPTORS, PHRASE_BOUNDARIES } from './phraseWords'

const DESCRIPTOR_SUFFIX = /(ed|ly|less|wise)$/
const APOSTROPHE = /['’]/
const NAME_SYMBOLS = createWordSet(`® ™ % " “ ” ' ‘ ’`)

/** Tells a noun with the ending of a descriptor: "flaxseed", "pork belly". */
function endsFoodName(tokens, index) {
  const term = getTerm(tokens, index)
  return isFoodName(term) || isFoodName(`${getTerm(tokens, index - 1)} ${term}`)
}

/** Whether the word at `index` describes a food ("large", "chopped", "bone-in") and does not name one. */
function isDescriptor(tokens, index) {
  const { text, normalized: term } = tokens[index]
  if (term === 'white' && getTerm(tokens, index - 1) === 'egg') return false
  if (DESCRIPTORS.has(term) || isCompoundHyphen(tokens, index + 1)) return true
  if (text.length !== term.length && APOSTROPHE.test(text)) return true
  if (PHRASE_BOUNDARIES.has(term) && isCompoundHyphen(tokens, index - 1)) return true
  return DESCRIPTOR_SUFFIX.test(term) && !endsFoodName(tokens, index)
}

function isBoundary(tokens, index) {
  const { type, normalized } = tokens[index]
  if (type === 'number') return getTerm(tokens, index + 1) !== '%'
  if (type === 'symbol') return !isCompoundHyphen(tokens, index) && !NAME_SYMBOLS.has(normalized)
  return (
    PHRASE_BOUNDARIES.has(normalized) && !isCompoundHyphen(tokens, index - 1) && !isCompoundHyphen(tokens, index + 1)
  )
}

/** A plural ends the name ("2 lemons zest only"), unless it belongs to a proper noun ("Brussels sprout"). */
function canReplaceHead(head, token) {
  return !isPlural(head) || isPlural(token) || isCapitalized(head)
}

/**
 * Reads the noun phrase that starts at token `startIndex`. Its head is the noun that agrees with a count: "egg" in
 * "large egg, beaten", "leg" in "leg of lamb".
 * @returns {{ headIndex: number, endIndex: number }} `headIndex` is -1 if the phrase has no noun.
 */
export function readNounPhrase(tokens, startIndex) {
  const limit = Math.min(tokens.length, startIndex + MAX_CONTEXT_TOKENS)
  let headIndex = -1
  let index = startIndex
  for (; index < limit; index++) {
    const token = tokens[index]
    if (isBoundary(tokens, index)) {
      if (headIndex >= 0) break
      const closingIndex = findClosingBracket(tokens, index)
      if (closingIndex >= 0) index = closingIndex
      else if (index === startIndex || !DESCRIPTOR_CONNECTORS.has(token.normalized)) break
    } else if (token.type === 'word' && !isDescriptor(tokens, index)) {
      if (headIndex < 0 || canReplaceHead(tokens[headIndex], token)) headIndex = index
    }
  }
  return { headIndex, endIndex: index }
}

/** Returns the first index at or after `startIndex` that is not part of a run of descriptors. */
export function skipDescriptors(tokens, startIndex) {
  const limit = Math.min(tokens.length, startIndex + MAX_CONTEXT_TOKENS)
  let index = startIndex
  while (index < limit) {
    const isConnector = index > startIndex && DESCRIPTOR_CONNECTORS.has(tokens[index].normalized)
    const isDescriptorWord = tokens[index].type === 'word' && isDescriptor(tokens, index)
    if (!isConnector && !isDescriptorWord && !isCompoundHyphen(tokens, index)) break
    index++
  }
  return index
}
