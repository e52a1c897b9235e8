import { SERVING_NOUNS } from '../parsing/amounts/amountWords'
import { tokenizeText } from '../text/tokenizeText'
import { getPreviousTerm } from '../text/tokenQueries'
import { canStartNumber } from '../parsing/quantities/readNumber'
import { parseIngredientLine } from './analysis/parseIngredientLine'
import { buildIngredientLine } from './buildDisplayLine'
import { createDisplayOptions } from './buildDisplayRecipe'
import { formatServings, roundServings } from './servings'
import { FILLER_TERMS, SERVING_VERBS } from './yieldWords'

/**
 * Parses a yield in its own word, such as "Makes about 36 cookies" or "2 cups", as an ingredient line.
 * @returns {import('./types').Ingredient | null} Null if the yield is only a number of servings.
 */
export function parseYield({ yieldText }) {
  const tokens = tokenizeText(yieldText ?? '')
  const index = tokens.findIndex(token => token.type !== 'symbol' && canStartNumber(token))
  if (index === -1 || SERVING_VERBS.has(getPreviousTerm(tokens, index, FILLER_TERMS))) return null
  const fullLine = parseIngredientLine(yieldText.slice(tokens[index].start))
  const noteToken = fullLine.tokens.find(
    (token, tokenIndex) => '(,;'.includes(token.text) && fullLine.tokens[tokenIndex - 1]?.type === 'word',
  )
  const line = noteToken ? parseIngredientLine(fullLine.text.slice(0, noteToken.start).trim()) : fullLine
  const hasOwnWord = Boolean(line.name || line.unit) && !line.tokens.some(token => SERVING_NOUNS.has(token.lemma))
  return line.quantity && hasOwnWord ? line : null
}

/**
 * Returns the yield line of `parsedRecipe` at a scale and view, or null if it has none.
 * @param {import('./buildDisplayRecipe').FormatOptions} options
 */
export function formatOwnYield(parsedRecipe, options) {
  const line = parseYield(parsedRecipe)
  return line && buildIngredientLine(line, createDisplayOptions(parsedRecipe, options)).text
}

/** Whether the servings of `parsedRecipe` are the count in its yield, as 36 is in "36 cookies". */
export function isCountedInYield(parsedRecipe) {
  const [amount] = parseYield(parsedRecipe)?.amounts ?? []
  return Boolean(amount?.item) && amount.measure.value.equals(parsedRecipe.servings)
}

/** Formats `servings` in the recipe's own word if it counts them in one: "72 cookies", or else "8 servings". */
export function formatYield(parsedRecipe, servings) {
  if (!isCountedInYield(parsedRecipe)) return formatServings(servings)
  return formatOwnYield(parsedRecipe, { servings: roundServings(servings), units: 'original' })
}
