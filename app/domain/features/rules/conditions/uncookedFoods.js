import { hasTrait } from '../../../foods/foodTable'
import { CONDITIONS } from '../../../foods/ruleGroups'
import { listIngredients } from '../../../recipe/parts'
import { buildPhraseIndex, hasPhrase } from '../../../text/findPhrases'
import { getRangeText, getTerm, hasLemma } from '../../../text/tokenQueries'
import { COOKING_WORDS, COOLING_PHRASES, NON_COOKING_PHRASES, READY_TO_EAT_WORDS } from './conditionWords'
import { getRawCondition } from './statedConditions'

/** @import { ScannedFood } from '../scanLine' */

const cookingIndex = buildPhraseIndex([[[...COOKING_WORDS]], [NON_COOKING_PHRASES, null]])
const coolingIndex = buildPhraseIndex([[COOLING_PHRASES]])

/** Returns the condition of a food that is sold ready to eat but is a listeria or parasite risk until heated, or null. */
function getChilledCondition({ food, excludedIds }) {
  if (excludedIds?.includes('meat')) return null
  if (hasTrait(food, 'moldRipened')) return CONDITIONS.softCheese
  return hasTrait(food, 'coldCured') ? CONDITIONS.coldCured : null
}

/** @returns {ScannedFood[]} The conditions of the foods that a sentence of prose serves without cooking. */
export function findUncookedMentions({ text, tokens, phrases }) {
  const conditions = phrases.flatMap(phrase => {
    const isRaw = getTerm(tokens, phrase.startIndex - 1) === 'raw' && hasTrait(phrase.food, 'soldRaw')
    const id = getChilledCondition(phrase) ?? (isRaw && getRawCondition(phrase.food))
    return id ? { id, name: getRangeText({ text, tokens }, phrase) } : []
  })
  return conditions.length > 0 && hasPhrase(cookingIndex, tokens) ? [] : conditions
}

function findUncookedIngredient(line, isUncertain) {
  const phrase = line.phrases.find(({ role }) => role === 'main')
  const name = getRangeText(line, phrase)
  const chilledId = getChilledCondition(phrase)
  if (chilledId) return { id: chilledId, name }
  if (phrase.excludedIds?.includes('meat') || phrase.isUncertain || hasLemma(line.tokens, READY_TO_EAT_WORDS))
    return null
  return { id: getRawCondition(line.food), name, ...(isUncertain && { isUncertain }) }
}

/**
 * Finds the foods that no step cooks at or after their first use. Without steps, nothing is known to be raw.
 * @param {import('../../../recipe/types').ParsedRecipe} recipe
 * @returns {{ location: object, food: ScannedFood }[]}
 */
export function findUncookedFoods(recipe) {
  const { sentences } = recipe
  const lastCookingIndex = sentences.findLastIndex(sentence => hasPhrase(cookingIndex, sentence.tokens))
  const hasCooking = lastCookingIndex !== -1
  const listUsedLines = someSentences => someSentences.flatMap(({ phrases }) => phrases.flatMap(({ lines }) => lines))
  const laterSentences = sentences.slice(lastCookingIndex + 1)
  const needsCooking = line => getChilledCondition(line) || (sentences.length > 0 && hasTrait(line.food, 'soldRaw'))
  const lateLines = [...new Set(hasCooking ? listUsedLines(laterSentences) : listIngredients(recipe))].filter(
    needsCooking,
  )
  const cookedLines = lateLines.length > 0 ? listUsedLines(sentences.slice(0, lastCookingIndex + 1)) : []
  // A food that is added last may still cook in the hot pan.
  const mayBeHot =
    hasCooking && !sentences.slice(lastCookingIndex).some(({ tokens }) => hasPhrase(coolingIndex, tokens))

  const ingredients = lateLines
    .filter(line => !cookedLines.includes(line) && !line.isRecipeResult)
    .map(line => ({ location: line.location, food: findUncookedIngredient(line, mayBeHot) }))
  const additions = laterSentences.flatMap(sentence => {
    const phrases = sentence.phrases.filter(phrase => phrase.role === 'addition')
    return findUncookedMentions({ ...sentence, phrases }).map(food => ({ location: sentence.location, food }))
  })
  return ingredients.filter(({ food }) => food).concat(additions)
}
