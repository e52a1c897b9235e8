import { findReferences } from '../../recipe/analysis/findReferences'
import { isCapitalized, isSentenceEnd } from '../../text/tokenQueries'

/**
 * @typedef {object} Sentence
 * @property {import('../../recipe/types').Step} step
 * @property {import('../../recipe/types').LineLocation} location
 * @property {string} lineLabel
 * @property {string} text The whole step, which the offsets of `tokens` refer to.
 * @property {import('../../text/tokenizeText').Token[]} tokens
 * @property {import('../../recipe/analysis/findReferences').Reference[]} references
 */

const MAX_LABEL_TOKEN_COUNT = 6

function splitSentenceTokens(tokens) {
  const sentences = []
  let startIndex = 0
  tokens.forEach((token, index) => {
    const isBoundary = isSentenceEnd(tokens, index)
    if (isBoundary || index === tokens.length - 1) {
      sentences.push(tokens.slice(startIndex, isBoundary ? index : index + 1))
      startIndex = index + 1
    }
  })
  return sentences.filter(sentence => sentence.length > 0)
}

/**
 * Splits the steps of one part into sentences, each with its references. Headings are not numbered or analysed.
 * @returns {Sentence[]}
 */
export function analyzeSteps(recipe, partIndex) {
  const part = recipe.parts[partIndex]
  const labelPrefix = recipe.parts.length > 1 && part.name ? `${part.name}, step` : 'Step'
  let stepNumber = 0
  return part.steps.flatMap((step, lineIndex) => {
    if (step.isHeading) return []
    stepNumber += 1
    const location = { partIndex, field: 'steps', lineIndex }
    return splitSentenceTokens(step.tokens).map(tokens => ({
      step,
      text: step.text,
      location,
      lineLabel: `${labelPrefix} ${stepNumber}`,
      tokens,
      references: findReferences(recipe, partIndex, tokens),
    }))
  })
}

/** Returns the tokens of a heading, or of a label at the start of a step: "For the pesto: blend…". */
export function getStepLabel({ tokens, isHeading }) {
  const isTitleCase = token => isCapitalized(token) && token.text !== token.text.toUpperCase()
  if (isHeading || (tokens.length <= MAX_LABEL_TOKEN_COUNT && tokens.every(isTitleCase))) return tokens
  const colonIndex = tokens.slice(0, MAX_LABEL_TOKEN_COUNT + 1).findIndex(token => token.text === ':')
  return tokens.slice(0, Math.max(0, colonIndex))
}
