import { YIELD_LABELS, YIELD_UNITS } from './sectionWords'

const LABEL_SEPARATORS = new Set([':', '-', '–', '~', 'about', 'around', 'approx', 'approximately'])
const RANGE_SEPARATORS = new Set(['-', '–', 'to'])
const YIELD_END = /[.!|;,)](?!\d)|$/

function isYieldLabel(tokens, index) {
  const valueIndex = tokens.findIndex(
    (token, nextIndex) => nextIndex > index && !LABEL_SEPARATORS.has(token.normalized),
  )
  return tokens[valueIndex]?.type === 'number' || (index === 0 && valueIndex !== -1)
}

/** Finds "4 servings" or "4 to 6 people", but not the ingredient "2 portions udon". Returns its first index or -1. */
function findCountIndex(tokens) {
  const index = tokens.findIndex(
    (token, numberIndex) =>
      token.type === 'number' &&
      YIELD_UNITS.has(tokens[numberIndex + 1]?.lemma) &&
      tokens[numberIndex + 2]?.type !== 'word',
  )
  const isRange = RANGE_SEPARATORS.has(tokens[index - 1]?.normalized) && tokens[index - 2]?.type === 'number'
  return isRange ? index - 2 : index
}

/** Returns the part of a line that states a yield ("Serves 4", "6 portions"), or null. */
export function findYieldText(text, tokens) {
  const labelIndex = tokens.findIndex(token => YIELD_LABELS.has(token.normalized))
  const countIndex = findCountIndex(tokens)
  const hasLabel =
    labelIndex !== -1 && isYieldLabel(tokens, labelIndex) && (countIndex === -1 || labelIndex < countIndex)
  const firstToken = tokens[hasLabel ? labelIndex : countIndex]
  if (!firstToken) return null
  const remainder = text.slice(firstToken.start)
  return remainder.slice(0, remainder.search(YIELD_END))
}
