import { groupByKeys } from '../../../../lib/collections'
import { hasTrait } from '../../../foods/foodTable'
import { CONDITIONS } from '../../../foods/ruleGroups'
import { listIngredients } from '../../../recipe/parts'
import { buildPhraseIndex, hasPhrase } from '../../../text/findPhrases'
import { getRangeText, getTerm, hasLemma } from '../../../text/tokenQueries'
import { COOLING_PHRASES, READY_TO_EAT_WORDS } from './conditionWords'
import { hasCooking, isLineCooked, listUsedLines } from './isLineCooked'
import { getRawCondition } from './statedConditions'

/** @import { ScannedFood } from '../scanLine' */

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
  return conditions.length > 0 && hasCooking({ tokens }) ? [] : conditions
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
  const lastCookingIndex = sentences.findLastIndex(hasCooking)
  const isCooled = sentences.slice(lastCookingIndex).some(({ tokens }) => hasPhrase(coolingIndex, tokens))
  const needsCooking = line => getChilledCondition(line) || (sentences.length > 0 && hasTrait(line.food, 'soldRaw'))
  const sentenceIndexesByLine = groupByKeys(sentences.keys(), index => listUsedLines(sentences[index]))

  const findUncookedFood = line => {
    if (lastCookingIndex === -1) return findUncookedIngredient(line, false)
    const firstUseIndex = sentenceIndexesByLine.get(line)?.[0]
    if (firstUseIndex === undefined || isLineCooked(line, sentences.slice(firstUseIndex))) return null
    // It may still cook with another food, or in the hot pan.
    return findUncookedIngredient(line, firstUseIndex <= lastCookingIndex || !isCooled)
  }
  const ingredients = listIngredients(recipe)
    .filter(line => needsCooking(line) && !line.isRecipeResult)
    .map(line => ({ location: line.location, food: findUncookedFood(line) }))
  const additions = sentences.slice(lastCookingIndex + 1).flatMap(sentence => {
    const phrases = sentence.phrases.filter(phrase => phrase.role === 'addition')
    return findUncookedMentions({ ...sentence, phrases }).map(food => ({ location: sentence.location, food }))
  })
  return ingredients.filter(({ food }) => food).concat(additions)
}
