import { buildPhraseIndex, hasPhrase } from '../../text/findPhrases'
import { tokenizeText } from '../../text/tokenizeText'
import { splitSentenceTokens } from '../../text/tokenQueries'
import { listIngredients, listPartIngredients } from '../parts'
import { findSentenceFoods, findStepPhrases } from './findStepPhrases'
import { CROSS_REFERENCE_PHRASES } from './lineWords'
import { narrowReferences } from './narrowReferences'
import { createScope, hasHeadWord } from './resolvePhrase'
import { findResults, getResultCertainty } from './results'
import { getStepLabel, listHeadingWords } from './sections'
import { separateSubstitutes } from './separateSubstitutes'
import { isDefinite } from './wordSenses'

const SUB_RECIPE_UNIT_NAMES = ['batch', 'recipe']

const crossReferenceIndex = buildPhraseIndex([[CROSS_REFERENCE_PHRASES]])

/** Sets `location`, `sectionWords` and `isLabel` on each of `lines`. */
function locateLines(lines, partIndex, field) {
  let sectionWords = []
  lines.forEach((line, lineIndex) => {
    const headingTokens = field === 'steps' || line.isHeading ? getStepLabel(line) : []
    if (headingTokens.length > 0) sectionWords = listHeadingWords(headingTokens)
    line.location = { partIndex, field, lineIndex }
    line.sectionWords = sectionWords
    line.isLabel = headingTokens.length > 0 && headingTokens.length >= line.tokens.length - 1
  })
}

/** Whether the line is what another section or part makes: "1 batch marinade", "pesto (from above)". */
function isRecipeResult(line, sectionNames) {
  if (hasPhrase(crossReferenceIndex, line.tokens)) return true
  if (line.quantity !== null && !SUB_RECIPE_UNIT_NAMES.includes(line.unit)) return false
  const name = listHeadingWords(line.nameTokens).join(' ')
  return name !== '' && sectionNames.includes(name)
}

/** A food in a line's note is an addition unless the recipe accounts for it: "fat from the steak". */
function isAccountedFor({ scope, results }, { tokens }, phrase) {
  if (scope.linesByLineageId.has(phrase.food.id) || results.statedIds.has(phrase.food.id)) return true
  if (!isDefinite(tokens, phrase)) return phrase.isAmbiguous
  return (
    hasHeadWord(scope, tokens[phrase.startIndex].lemma) ||
    getResultCertainty({ scope, results }, tokens, phrase) !== null
  )
}

function analyzeIngredient(context, recipe, line) {
  const otherParts = recipe.parts.filter((part, partIndex) => partIndex !== line.location.partIndex)
  line.isRecipeResult = isRecipeResult(
    line,
    otherParts.map(part => listHeadingWords(tokenizeText(part.name)).join(' ')),
  )
  for (const phrase of line.phrases) {
    if (phrase.role === 'mention' && !isAccountedFor(context, line, phrase)) phrase.role = 'addition'
  }
}

function splitStep(step) {
  // A heading that ends in a colon may be an instruction: "Add the peanuts:".
  if (step.isHeading && !step.text.endsWith(':')) return []
  const { text, location } = step
  return splitSentenceTokens(step.tokens).map(tokens => ({
    step,
    text,
    location,
    tokens,
    ...findSentenceFoods(tokens),
  }))
}

/**
 * Completes the parsed lines of `recipe` in place with what depends on the other lines.
 * @returns {import('../types').Sentence[]} The sentences of every step, with their food phrases.
 */
export function analyzeRecipe(recipe) {
  recipe.parts.forEach((part, partIndex) => {
    locateLines(part.ingredients, partIndex, 'ingredients')
    locateLines(part.steps, partIndex, 'steps')
  })
  const scope = createScope(listIngredients(recipe))
  const partScopes =
    recipe.parts.length === 1 ? [scope] : recipe.parts.map(part => createScope(listPartIngredients(part)))
  const sentences = recipe.parts.flatMap(part => part.steps.flatMap(splitStep))
  const context = {
    scope,
    partScopes,
    isDrink: recipe.kind === 'drink',
    results: findResults(recipe, scope, sentences),
  }
  for (const line of scope.lines) analyzeIngredient(context, recipe, line)
  for (const sentence of sentences) sentence.phrases = findStepPhrases(context, sentence)
  narrowReferences(sentences)
  separateSubstitutes(sentences)
  return sentences
}
