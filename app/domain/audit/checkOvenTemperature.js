import { isCompoundHyphen } from '../text/tokenQueries'
import { getSourceText } from './analyzeSteps'
import { createPhraseFinder } from './createPhraseFinder'
import { createStepFinding } from './findings'
import {
  APPLIANCE_PHRASES,
  BAKING_VERBS,
  INSTRUCTION_OPENERS,
  NON_OVEN_BAKING_PHRASES,
  NON_OVEN_ROASTING_PHRASES,
} from './words/temperatureWords'

const OVEN_FIGURE_RANGE = { min: 100, max: 550 }
const OVEN_FIGURE_DISTANCE = 3
const MAX_QUOTED_TOKEN_COUNT = 10
const CLAUSE_BOUNDARIES = new Set([',', ';', ':', '(', ')', 'or', 'and', 'then'])

const findAppliance = createPhraseFinder(APPLIANCE_PHRASES)
const findNonOvenBaking = createPhraseFinder(NON_OVEN_BAKING_PHRASES)
const findNonOvenRoasting = createPhraseFinder([...NON_OVEN_BAKING_PHRASES, ...NON_OVEN_ROASTING_PHRASES])

/** Tells "cover and roast" and "blind-bake" from "the roast" and "no-bake". */
function isBakingInstruction(token, index, tokens) {
  if (!BAKING_VERBS.has(token.normalized)) return false
  if (isCompoundHyphen(tokens, index - 1)) return INSTRUCTION_OPENERS.has(tokens[index - 2].normalized)
  const previousToken = tokens[index - 1]
  return previousToken?.type !== 'word' || INSTRUCTION_OPENERS.has(previousToken.normalized) || token.text === 'Bake'
}

function findOvenWord(tokens) {
  return tokens.findIndex(({ lemma }, index) => lemma === 'oven' && tokens[index - 1]?.lemma !== 'dutch')
}

/** Accepts a setting whose unit is mistyped or left out: "oven on 350*". */
function hasOvenFigure({ tokens }) {
  const ovenIndex = findOvenWord(tokens)
  const followingTokens = ovenIndex === -1 ? [] : tokens.slice(ovenIndex + 1, ovenIndex + 1 + OVEN_FIGURE_DISTANCE)
  return followingTokens.some(
    ({ text }) => Number(text) >= OVEN_FIGURE_RANGE.min && Number(text) <= OVEN_FIGURE_RANGE.max,
  )
}

function needsOven({ tokens }, partNamesOven) {
  const verb = tokens.find(isBakingInstruction)
  if (!verb) return false
  if (verb.normalized !== 'roast') return partNamesOven || findNonOvenBaking(tokens) === -1
  return findOvenWord(tokens) !== -1 || findNonOvenRoasting(tokens) === -1
}

function quoteInstruction(sentence) {
  const { tokens } = sentence
  const startIndex = tokens.findIndex(isBakingInstruction)
  const boundaryIndex = tokens.findIndex((token, index) => index > startIndex && CLAUSE_BOUNDARIES.has(token.lemma))
  const clauseEndIndex = boundaryIndex === -1 ? tokens.length : boundaryIndex
  const endIndex = Math.min(clauseEndIndex, startIndex + MAX_QUOTED_TOKEN_COUNT)
  const clause = getSourceText(sentence, { startIndex, endIndex })
  return `“${clause[0].toUpperCase()}${clause.slice(1)}${endIndex < clauseEndIndex ? '…' : ''}”`
}

/** Reports a part that bakes or roasts and gives no oven temperature in any of its steps. */
export function checkOvenTemperature(part, sentences) {
  if (part.steps.some(step => step.ovenTempC !== null) || sentences.some(hasOvenFigure)) return []
  const namesOven = sentences.some(({ tokens }) => findOvenWord(tokens) !== -1)
  const bakingSentences = sentences.filter(sentence => needsOven(sentence, namesOven))
  if (bakingSentences.length === 0) return []
  if (!namesOven && sentences.some(({ tokens }) => findAppliance(tokens) !== -1)) return []
  const sentence = bakingSentences.find(({ step }) => step.timers.length > 0) ?? bakingSentences[0]
  const message = `${quoteInstruction(sentence)} doesn’t say how hot.`
  return [createStepFinding(sentence, { type: 'no_oven_temp', subject: part.name.trim().toLowerCase(), message })]
}
