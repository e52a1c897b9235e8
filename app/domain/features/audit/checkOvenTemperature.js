import { buildPhraseIndex, hasPhrase } from '../../text/findPhrases'
import { capitalizeText } from '../../text/strings'
import { getRangeText, hasLemma, isCompoundHyphen } from '../../text/tokenQueries'
import { createStepFinding } from './findings'
import {
  APPLIANCE_PHRASES,
  BAKING_VERBS,
  HOLDING_WORDS,
  INSTRUCTION_BOUNDARIES,
  INSTRUCTION_OPENERS,
  NON_OVEN_BAKING_PHRASES,
  NON_OVEN_ROASTING_PHRASES,
  SAME_OVEN_PHRASES,
} from './words/temperatureWords'

// Below this nothing bakes or dries.
const MIN_BAKING_CELSIUS = 45
const MAX_HOLDING_CELSIUS = 120
const MAX_QUOTED_TOKEN_COUNT = 10

const applianceIndex = buildPhraseIndex([[APPLIANCE_PHRASES]])
const sameOvenIndex = buildPhraseIndex([[SAME_OVEN_PHRASES]])
const nonOvenBakingIndex = buildPhraseIndex([[NON_OVEN_BAKING_PHRASES]])
const nonOvenRoastingIndex = buildPhraseIndex([[NON_OVEN_BAKING_PHRASES], [NON_OVEN_ROASTING_PHRASES]])

/** Tells "cover and roast" and "blind-bake" from "the roast" and "no-bake". */
export function isBakingInstruction(token, index, tokens) {
  if (!BAKING_VERBS.has(token.normalized)) return false
  if (isCompoundHyphen(tokens, index - 1)) return INSTRUCTION_OPENERS.has(tokens[index - 2].normalized)
  const previousToken = tokens[index - 1]
  return previousToken?.type !== 'word' || INSTRUCTION_OPENERS.has(previousToken.normalized) || token.text === 'Bake'
}

function findOvenWord(tokens) {
  return tokens.findIndex(({ lemma }, index) => lemma === 'oven' && tokens[index - 1]?.lemma !== 'dutch')
}

/** A low oven for proofing dough or keeping food warm says nothing about the bake. */
function hasBakingTemperature({ ovenTempC, temperatures, tokens }) {
  if (ovenTempC === null) return false
  const maxCelsius = Math.max(ovenTempC, ...temperatures.filter(({ isOven }) => isOven).map(({ celsius }) => celsius))
  if (maxCelsius > MAX_HOLDING_CELSIUS) return true
  return maxCelsius >= MIN_BAKING_CELSIUS && (!hasLemma(tokens, HOLDING_WORDS) || tokens.some(isBakingInstruction))
}

function needsOven({ tokens }, hasOvenMention) {
  const verb = tokens.find(isBakingInstruction)
  if (!verb) return false
  if (verb.normalized !== 'roast') return hasOvenMention || !hasPhrase(nonOvenBakingIndex, tokens)
  return findOvenWord(tokens) !== -1 || !hasPhrase(nonOvenRoastingIndex, tokens)
}

function quoteInstruction(sentence) {
  const { tokens } = sentence
  const startIndex = tokens.findIndex(isBakingInstruction)
  const boundaryIndex = tokens.findIndex(
    (token, index) => index > startIndex && INSTRUCTION_BOUNDARIES.has(token.lemma),
  )
  const clauseEndIndex = boundaryIndex === -1 ? tokens.length : boundaryIndex
  const endIndex = Math.min(clauseEndIndex, startIndex + MAX_QUOTED_TOKEN_COUNT)
  const clause = getRangeText(sentence, { startIndex, endIndex })
  return `“${capitalizeText(clause)}${endIndex < clauseEndIndex ? '…' : ''}”`
}

/** Reports a part that bakes or roasts and gives no oven temperature in any of its steps. */
export function checkOvenTemperature(recipe, partIndex) {
  const part = recipe.parts[partIndex]
  const sentences = recipe.sentences.filter(({ location }) => location.partIndex === partIndex)
  const keepsOven = sentences.some(({ tokens }) => hasPhrase(sameOvenIndex, tokens))
  const ovenParts = keepsOven ? recipe.parts : [part]
  if (ovenParts.some(({ steps }) => steps.some(hasBakingTemperature))) return []
  const hasOvenMention = sentences.some(({ tokens }) => findOvenWord(tokens) !== -1)
  const bakingSentences = sentences.filter(sentence => needsOven(sentence, hasOvenMention))
  if (bakingSentences.length === 0) return []
  if (!hasOvenMention && sentences.some(({ tokens }) => hasPhrase(applianceIndex, tokens))) return []
  const sentence = bakingSentences.find(({ step }) => step.timers.length > 0) ?? bakingSentences[0]
  const message = `${quoteInstruction(sentence)} doesn’t say how hot.`
  return [
    createStepFinding(recipe, sentence, { type: 'no_oven_temp', subject: part.name.trim().toLowerCase(), message }),
  ]
}
