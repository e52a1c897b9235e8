import { SERVING_NOUNS } from '../parsing/amounts/amountWords'
import { readMeasure } from '../parsing/amounts/readMeasure'
import { skipLength } from '../parsing/amounts/skipSize'
import { readArticle, readQuantity } from '../parsing/quantities/readQuantity'
import { tokenizeText } from '../text/tokenizeText'
import { getPreviousTerm, getTerm } from '../text/tokenQueries'
import { MAX_SERVINGS, MIN_SERVINGS } from './limits'
import { FILLER_TERMS, SERVING_VERBS } from './yieldWords'

const DOZEN = 12

function readYield(tokens, index) {
  const quantity =
    readQuantity(tokens, index) ?? (getTerm(tokens, index + 1) === 'dozen' ? readArticle(tokens, index) : null)
  if (!quantity) return null
  const { value, endIndex } = quantity
  const count = value.valueOf() * (getTerm(tokens, endIndex) === 'dozen' ? DOZEN : 1)
  const isServings =
    SERVING_NOUNS.has(tokens[endIndex]?.lemma) || SERVING_VERBS.has(getPreviousTerm(tokens, index, FILLER_TERMS))
  return { count, isServings, endIndex }
}

/** Returns the counts in `text`, without pan sizes, weights and volumes. */
function findYields(text) {
  const tokens = tokenizeText(text)
  const yields = []
  let index = 0
  while (index < tokens.length) {
    const sizeEndIndex = readMeasure({ text, tokens }, index)?.endIndex ?? skipLength(tokens, index)
    const recipeYield = sizeEndIndex === index ? readYield(tokens, index) : null
    if (recipeYield) yields.push(recipeYield)
    index = recipeYield?.endIndex ?? Math.max(sizeEndIndex, index + 1)
  }
  return yields
}

/**
 * Reads the servings from a yield such as "Serves 4–6" (4), "Makes 2 dozen" (24) or "1 loaf (10 slices)" (10).
 * @param {string | null | undefined} yieldText
 * @returns {number | null} Null if `yieldText` has no count from 1 to 100. A weight or volume is no count.
 */
export function parseServings(yieldText) {
  const yields = findYields(yieldText ?? '')
  const bestYield = yields.find(({ isServings }) => isServings) ?? yields.find(({ count }) => count > 1) ?? yields[0]
  const servings = Math.round(bestYield?.count ?? 0)
  return servings >= MIN_SERVINGS && servings <= MAX_SERVINGS ? servings : null
}
