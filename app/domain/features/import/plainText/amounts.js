import { readArticle, readQuantity } from '../../../parsing/quantities/readQuantity'
import { readUnit } from '../../../parsing/units/units'
import { skipHyphen } from '../../../text/phraseIndex'
import { NON_AMOUNT_WORDS } from './sectionWords'

/** Whether an ingredient's amount starts at token `index`: "2", "four", "half a", "a pound", but not "15-minute". */
export function isAmountAt(tokens, index) {
  const endIndex = readQuantity(tokens, index)?.endIndex ?? (tokens[index].type === 'number' ? index + 1 : null)
  if (endIndex === null) return readArticle(tokens, index) !== null && readUnit(tokens, index + 1) !== null
  const nextIndex = skipHyphen(tokens, endIndex)
  const isCompoundWord = tokens[index].type === 'word' && nextIndex > endIndex && !readUnit(tokens, nextIndex)
  const isClockTime = tokens[endIndex]?.text === ':'
  return !isCompoundWord && !isClockTime && !NON_AMOUNT_WORDS.has(tokens[nextIndex]?.lemma)
}

export function hasNumberWithUnit(tokens) {
  return tokens.some((token, index) => token.type === 'number' && readUnit(tokens, index + 1) !== null)
}
