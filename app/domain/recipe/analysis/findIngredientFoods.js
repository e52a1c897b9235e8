import { findFoods } from '../../foods/findFoods'
import { findMisspelledFoods } from '../../foods/findMisspelledFoods'
import { getFood } from '../../foods/foodTable'
import { SHORT_NAMES_BY_FOOD_ID } from '../../foods/spellingWords'
import { DESCRIPTORS } from '../../parsing/amounts/phraseWords'
import { readUnit } from '../../parsing/units/units'
import { buildKeyIndex, findPhrases } from '../../text/findPhrases'
import { matchPhrase } from '../../text/phraseIndex'
import { compareRanges, isInRange } from '../../text/tokenQueries'

const shortNameIndex = buildKeyIndex(SHORT_NAMES_BY_FOOD_ID)

function isAmountToken({ type, normalized }, index, tokens) {
  return type !== 'word' || normalized === 'of' || DESCRIPTORS.has(normalized) || Boolean(readUnit(tokens, index))
}

/** Whether a token range has only an amount before it, and at most a note after it. */
function isWholeName(tokens, { startIndex, endIndex }) {
  const endsName = endIndex === tokens.length || tokens[endIndex].text === ',' || tokens[endIndex].text === '('
  return endsName && tokens.slice(0, startIndex).every(isAmountToken)
}

/** With another food in the line, the phrase may only qualify it: "soy, almond or oat milk". */
function applyShortName(tokens, matches) {
  if (matches.some(match => !matchPhrase(shortNameIndex, tokens, match.startIndex))) return matches
  const name = findPhrases(shortNameIndex, tokens).find(range => isWholeName(tokens, range))
  if (!name || !matches.every(match => isInRange(match, name.startIndex))) return matches
  return [{ food: getFood(name.value), startIndex: name.startIndex, endIndex: name.endIndex, isAmbiguous: false }]
}

/**
 * Finds the foods of an ingredient line, with short names ("2 tbsp soy") and misspellings ("sesme oil").
 * @returns {(import('../../foods/findFoods').FoodMatch & { isGuess?: true })[]} In text order.
 */
export function findIngredientFoods(tokens) {
  const matches = applyShortName(tokens, findFoods(tokens))
  const guesses = findMisspelledFoods(tokens, matches)
  return guesses.length === 0 ? matches : [...matches, ...guesses].sort(compareRanges)
}
