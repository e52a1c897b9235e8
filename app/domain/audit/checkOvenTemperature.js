import { getSourceText } from './analyzeSteps'
import { BAKING_VERBS, INSTRUCTION_OPENERS, NON_OVEN_BAKING_PHRASES, NON_OVEN_ROASTING_PHRASES } from './auditWords'
import { createStepFinding } from './findings'
import { createPhraseFinder } from './phraseLists'

const MAX_QUOTED_TOKEN_COUNT = 10
const CLAUSE_BOUNDARIES = new Set([',', ';', ':', '(', ')', 'or', 'and', 'then'])

const NON_OVEN_FINDERS = {
  bake: createPhraseFinder(NON_OVEN_BAKING_PHRASES),
  roast: createPhraseFinder([...NON_OVEN_BAKING_PHRASES, ...NON_OVEN_ROASTING_PHRASES]),
}

/** Tells "cover and roast" and "blind-bake" from "the roast" and "no-bake". */
function isBakingInstruction(token, index, tokens) {
  if (!BAKING_VERBS.has(token.normalized)) return false
  const isHyphenated = tokens[index - 1]?.text === '-' && tokens[index - 1].end === token.start
  const previousToken = tokens[index - (isHyphenated ? 2 : 1)]
  return previousToken?.type !== 'word' || INSTRUCTION_OPENERS.has(previousToken.normalized) || token.text === 'Bake'
}

/** Returns the index of the verb that puts the food in the oven, or -1. */
function findOvenVerb({ tokens }) {
  const verbIndex = tokens.findIndex(isBakingInstruction)
  if (verbIndex === -1 || tokens.some(token => token.lemma === 'oven')) return verbIndex
  const findNonOvenPhrase = NON_OVEN_FINDERS[tokens[verbIndex].normalized === 'roast' ? 'roast' : 'bake']
  return findNonOvenPhrase(tokens) === -1 ? verbIndex : -1
}

function quoteInstruction(sentence) {
  const { tokens } = sentence
  const startIndex = findOvenVerb(sentence)
  const boundaryIndex = tokens.findIndex((token, index) => index > startIndex && CLAUSE_BOUNDARIES.has(token.lemma))
  const clauseEndIndex = boundaryIndex === -1 ? tokens.length : boundaryIndex
  const endIndex = Math.min(clauseEndIndex, startIndex + MAX_QUOTED_TOKEN_COUNT)
  const clause = getSourceText(sentence, { startIndex, endIndex })
  return `“${clause[0].toUpperCase()}${clause.slice(1)}${endIndex < clauseEndIndex ? '…' : ''}”`
}

/** Reports a part that bakes or roasts and gives no oven temperature in any of its steps. */
export function checkOvenTemperature(part, sentences) {
  if (part.steps.some(step => step.ovenTempC !== null)) return []
  const bakingSentences = sentences.filter(sentence => findOvenVerb(sentence) !== -1)
  const sentence = bakingSentences.find(({ step }) => step.timers.length > 0) ?? bakingSentences[0]
  if (!sentence) return []
  const message = `${quoteInstruction(sentence)} doesn’t say how hot.`
  return [createStepFinding(sentence, { type: 'no_oven_temp', subject: part.name.trim().toLowerCase(), message })]
}
