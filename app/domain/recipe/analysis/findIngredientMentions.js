import { getFoodLineage } from '../../foods/findFoods'
import { selectNegatedRanges } from '../../text/negation'
import { tokenizeText } from '../../text/tokenizeText'
import { getTokensAround, hasLemma } from '../../text/tokenQueries'
import { findReferences } from './findReferences'
import { listHeadingWords } from './indexIngredients'
import { BY_PRODUCT_WORDS, RESULT_WORDS, SEASONING_WORDS } from './mentionWords'
import { narrowEntries } from './resolvePhrase'

const SEASONING_WORD_DISTANCE = 4

/** "Pepper" alone is the spice in "salt and pepper" and the vegetable in "slice the peppers". */
function selectPepperEntries(tokens, { food: spice, startIndex, endIndex, resolution }) {
  const { lemma, normalized } = tokens[startIndex]
  const nearbyTokens = getTokensAround(tokens, { startIndex, endIndex }, SEASONING_WORD_DISTANCE)
  const isSpice = normalized === lemma && hasLemma(nearbyTokens, SEASONING_WORDS)
  if (isSpice) return resolution.entries.filter(entry => entry.foods.some(food => getFoodLineage(food).includes(spice)))
  return narrowEntries(resolution.candidates, entry => entry.food?.family === 'vegetable')
}

function selectEntries(tokens, reference) {
  const { food, startIndex, endIndex, isAmbiguous, resolution } = reference
  // A line that is the food wins over one that offers it as an alternative.
  const entries = narrowEntries(resolution.entries, entry => getFoodLineage(entry.food).includes(food))
  if (endIndex - startIndex > 1) return entries
  const { lemma, normalized } = tokens[startIndex]
  if (lemma === 'pepper') return selectPepperEntries(tokens, reference)
  if (BY_PRODUCT_WORDS.has(normalized)) return []
  if (RESULT_WORDS.has(lemma)) return entries.filter(entry => entry.food?.id === lemma)
  const isModifier = entry => entry.keywords.has(lemma) && !entry.headWords.has(lemma)
  return isAmbiguous ? entries.filter(entry => !isModifier(entry)) : entries
}

function listStepSectionWords(steps, stepIndex) {
  const heading = steps.slice(0, stepIndex).findLast(step => step.isHeading)
  return heading ? listHeadingWords(heading.tokens) : []
}

/** Joins consecutive words that refer to one line, such as "broccoli" and "florets". */
function mergeAdjacentMentions(mentions) {
  const mergedMentions = []
  for (const mention of mentions) {
    const previous = mergedMentions.at(-1)
    const isAdjacent = previous?.endIndex === mention.startIndex
    const entries = isAdjacent ? previous.entries.filter(entry => mention.entries.includes(entry)) : []
    if (entries.length > 0) Object.assign(previous, { endIndex: mention.endIndex, entries })
    else mergedMentions.push(mention)
  }
  return mergedMentions
}

/**
 * Finds the character ranges of `stepText` that refer to listed ingredients.
 * @param {import('../types').ParsedRecipe} recipe
 * @param {string} stepText A step of the part at `partIndex`, as written or as scaled for display.
 * @param {number} [stepIndex] With it, a food that is listed under several headings resolves to the step's own.
 * @returns {{ start: number, end: number, locations: import('../types').LineLocation[] }[]}
 */
export function findIngredientMentions(recipe, partIndex, stepText, stepIndex = 0) {
  const tokens = tokenizeText(stepText)
  const references = findReferences(recipe, partIndex, tokens)
  const negatedReferences = new Set(selectNegatedRanges(tokens, references, false))
  const sectionWords = listStepSectionWords(recipe.parts[partIndex].steps, stepIndex)
  const isInSection = entry => entry.sectionWords.some(word => sectionWords.includes(word))
  const mentions = references
    .filter(reference => !negatedReferences.has(reference) && tokens[reference.endIndex]?.lemma !== 'mixture')
    .map(reference => ({ ...reference, entries: narrowEntries(selectEntries(tokens, reference), isInSection) }))
    .filter(mention => mention.entries.length > 0)
  return mergeAdjacentMentions(mentions).map(({ startIndex, endIndex, entries }) => ({
    start: tokens[startIndex].start,
    end: tokens[endIndex - 1].end,
    locations: entries.map(entry => entry.location),
  }))
}
