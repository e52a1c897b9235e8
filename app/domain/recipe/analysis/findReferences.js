import { findFoods, isFoodName } from '../../foods/findFoods'
import { compareRanges } from '../../text/tokenQueries'
import { indexIngredients } from './indexIngredients'
import { CLAUSE_OPENERS, VERB_HOMONYMS } from './mentionWords'
import { resolvePhrase } from './resolvePhrase'
import { isVerb } from './wordSenses'

/**
 * A phrase of a step that names a food or shares a keyword with an ingredient line.
 * @typedef {object} Reference
 * @property {import('../../foods/findFoods').Food | null} food
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {boolean} isAmbiguous
 * @property {import('./resolvePhrase').Resolution} resolution Has no candidates for a food that is not listed.
 */

function isVerbHomonym(tokens, { startIndex, endIndex }) {
  if (endIndex - startIndex > 1 || !VERB_HOMONYMS.has(tokens[startIndex].normalized)) return false
  const previousToken = tokens[startIndex - 1]
  const isListItem = previousToken !== undefined && [',', 'and'].includes(tokens[endIndex]?.lemma)
  return !isListItem && (previousToken?.type !== 'word' || CLAUSE_OPENERS.has(previousToken.lemma))
}

/** A food name outside every match is one that the lexicon rejected, as in "butter knife". */
function findKeywords(scope, tokens, foodMatches) {
  const isInFood = new Array(tokens.length).fill(false)
  for (const { startIndex, endIndex } of foodMatches) isInFood.fill(true, startIndex, endIndex)
  const matches = []
  tokens.forEach(({ lemma }, index) => {
    if (scope.entriesByKeyword.has(lemma) && !isInFood[index] && !isFoodName(lemma)) {
      matches.push({ food: null, startIndex: index, endIndex: index + 1, isAmbiguous: false })
    }
  })
  return matches
}

/**
 * Finds the references in a step of the part at `partIndex`. Other parts' lines count only where that part has none.
 * @param {import('../types').ParsedRecipe} recipe
 * @returns {Reference[]} In text order.
 */
export function findReferences(recipe, partIndex, tokens) {
  const { partScopes, recipeScope } = indexIngredients(recipe)
  const foodMatches = findFoods(tokens)
  const nounMatches = foodMatches.filter(
    (match, index) => !isVerb(tokens, foodMatches, index) && !isVerbHomonym(tokens, match),
  )
  return [...nounMatches, ...findKeywords(recipeScope, tokens, foodMatches)].sort(compareRanges).map(match => {
    const phraseTokens = tokens.slice(match.startIndex, match.endIndex)
    const partResolution = resolvePhrase(partScopes[partIndex], match.food, phraseTokens)
    const isInPart = partResolution.candidates.length > 0
    return { ...match, resolution: isInPart ? partResolution : resolvePhrase(recipeScope, match.food, phraseTokens) }
  })
}
