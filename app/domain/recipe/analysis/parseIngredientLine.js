import { memoize } from '../../../lib/memoize'
import { STEP_NAMES_BY_FOOD_ID } from '../../foods/data/stepNames'
import { getFoodLineage } from '../../foods/foodTable'
import { parseIngredient } from '../../parsing/ingredients/parseIngredient'
import { findLinePhrases } from './findLinePhrases'
import { DESCRIPTOR_WORDS, REMARK_OPENERS } from './lineWords'

const DESCRIPTOR_SUFFIX = /(?:[^e]ed|ly|...ing)$/

function listKeywords(tokens) {
  return tokens
    .filter(({ type, lemma }) => type === 'word' && !DESCRIPTOR_WORDS.has(lemma) && !DESCRIPTOR_SUFFIX.test(lemma))
    .map(token => token.lemma)
}

const listStepNames = memoize(food =>
  getFoodLineage(food).flatMap(({ id, family }) => (family === food.family && STEP_NAMES_BY_FOOD_ID.get(id)) || []),
)

function listNameKeywords(tokens) {
  const remarkIndex = tokens.findIndex(
    (token, index) => REMARK_OPENERS.has(token.lemma) && tokens[index - 1]?.type === 'word',
  )
  return listKeywords(remarkIndex === -1 ? tokens : tokens.slice(0, remarkIndex))
}

/** Collects the words by which a step can refer to a line that offers `phrases`. */
function collectWords({ tokens, nameTokens }, phrases) {
  const nameKeywords = listNameKeywords(nameTokens)
  const headWords = nameKeywords.slice(-1)
  const foodKeywords = []
  for (const { food, startIndex, endIndex } of phrases) {
    const lastWord = tokens[endIndex - 1].lemma
    if (!DESCRIPTOR_WORDS.has(lastWord)) headWords.push(lastWord)
    headWords.push(...listStepNames(food))
    foodKeywords.push(...listKeywords(tokens.slice(startIndex, endIndex)))
  }
  return { headWords: new Set(headWords), keywords: new Set(headWords.concat(nameKeywords, foodKeywords)) }
}

/** Whether the line supplies the food of `phrase`, as opposed to naming it in a remark. */
export function isOfferedPhrase({ role }) {
  return role !== 'mention' && role !== 'addition'
}

/**
 * Parses an ingredient line and finds its foods. Outside a recipe, it has no location or section.
 * @returns {import('../types').Ingredient}
 */
export function parseIngredientLine(text, { isDrink = false } = {}) {
  const ingredient = parseIngredient(text, { isDrink })
  const { phrases, absentRanges } = ingredient.isHeading
    ? { phrases: [], absentRanges: [] }
    : findLinePhrases(ingredient, isDrink)
  const offeredPhrases = phrases.filter(isOfferedPhrase)
  const food = phrases.find(phrase => phrase.role === 'main')?.food ?? null
  const foods = offeredPhrases.map(phrase => phrase.food)
  return Object.assign(ingredient, { phrases, absentRanges, food, foods }, collectWords(ingredient, offeredPhrases))
}
