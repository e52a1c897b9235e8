import { getFoodLineage } from '../../foods/findFoods'
import { skipHyphen } from '../../text/phraseIndex'
import { tokenizeText } from '../../text/tokenizeText'
import { findIngredientFoods } from './findIngredientFoods'
import { ALTERNATIVE_OPENERS, DESCRIPTOR_WORDS, GENERAL_NAMES_BY_FOOD_ID, REMARK_OPENERS } from './mentionWords'

/**
 * The foods and words by which a step can refer to an ingredient line.
 * @typedef {object} IngredientDescription
 * @property {import('../../foods/findFoods').Food | null} food The food that the line stands for.
 * @property {import('../../foods/findFoods').Food[]} foods Every food that the line offers, alternatives included.
 * @property {Set<string>} keywords Lemmas that can identify the line, as "Dijon" can and "chopped" cannot.
 * @property {Set<string>} headWords The last word of the name and of each food.
 */

const DESCRIPTOR_SUFFIX = /(?:[^e]ed|ly|...ing)$/

function listKeywords(tokens) {
  return tokens
    .filter(({ type, lemma }) => type === 'word' && !DESCRIPTOR_WORDS.has(lemma) && !DESCRIPTOR_SUFFIX.test(lemma))
    .map(token => token.lemma)
}

/** Leaves out of `matches` the gluten of "gluten-free". */
export function selectPresentFoods(tokens, matches) {
  const isClaim = index => tokens[index]?.lemma === 'free' && tokens[skipHyphen(tokens, index + 1)]?.lemma !== 'range'
  return matches.filter(match => !isClaim(skipHyphen(tokens, match.endIndex)))
}

/** Leaves out the foods in a remark, such as "for frying the chicken" or "not pie filling". */
function findOfferedFoods(tokens) {
  let isInRemark = false
  return selectPresentFoods(tokens, findIngredientFoods(tokens)).filter((match, index, matches) => {
    if (index === 0) return true
    const gapWords = tokens.slice(matches[index - 1].endIndex, match.startIndex).map(token => token.lemma)
    isInRemark ||= gapWords.some(word => REMARK_OPENERS.has(word))
    isInRemark &&= !gapWords.some(word => ALTERNATIVE_OPENERS.has(word))
    return !isInRemark
  })
}

/** Skips a food that modifies the next word ("oil-packed tuna") and a vague one ("4 fillets of cod"). */
function selectMainFood(tokens, matches) {
  const heads = matches.filter(
    ({ endIndex }, index) => matches[index + 1]?.startIndex !== endIndex && skipHyphen(tokens, endIndex) === endIndex,
  )
  return (heads.find(match => match.food.family !== 'meat') ?? matches[0])?.food ?? null
}

function listGeneralNames({ food }) {
  return getFoodLineage(food).flatMap(
    ({ id, family }) => (family === food.family && GENERAL_NAMES_BY_FOOD_ID.get(id)) || [],
  )
}

function listNameKeywords(name) {
  const tokens = tokenizeText(name)
  const remarkIndex = tokens.findIndex(
    (token, index) => REMARK_OPENERS.has(token.lemma) && tokens[index - 1]?.type === 'word',
  )
  return listKeywords(remarkIndex === -1 ? tokens : tokens.slice(0, remarkIndex))
}

/**
 * @param {import('../types').Ingredient} ingredient
 * @returns {IngredientDescription}
 */
export function describeIngredient({ tokens, name }) {
  const matches = findOfferedFoods(tokens)
  const nameKeywords = listNameKeywords(name)
  const foodKeywords = matches.flatMap(match => listKeywords(tokens.slice(match.startIndex, match.endIndex)))
  const foodHeadWords = matches
    .map(match => tokens[match.endIndex - 1].lemma)
    .filter(word => !DESCRIPTOR_WORDS.has(word))
  const headWords = new Set([...nameKeywords.slice(-1), ...foodHeadWords, ...matches.flatMap(listGeneralNames)])
  const keywords = new Set([...headWords, ...nameKeywords, ...foodKeywords])
  // Otherwise "peel the cloves" would name an unlisted spice.
  if (keywords.has('garlic')) keywords.add('clove')
  return { food: selectMainFood(tokens, matches), foods: matches.map(match => match.food), keywords, headWords }
}
