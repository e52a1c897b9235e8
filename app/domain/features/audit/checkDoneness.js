import { listIngredients } from '../../recipe/parts'
import { getTokensBefore, hasLemma } from '../../text/tokenQueries'
import { createStepFinding } from './findings'
import {
  CARRYOVER_WORDS,
  COOKING_VERBS,
  DONENESS_WORDS,
  GROUND_MEAT_WORDS,
  HEATED_MEDIUM_WORDS,
  PRECOOKED_MEAT_WORDS,
} from './words/temperatureWords'

/** The USDA's safe minimum internal temperatures. */
const GROUND_MEAT_MINIMUM = { label: 'ground meat', fahrenheit: 160, celsius: 71 }
const MINIMUM_BY_FAMILY = new Map([
  ['poultry', { label: 'poultry', fahrenheit: 165, celsius: 74 }],
  ['game', { label: 'game', fahrenheit: 160, celsius: 71 }],
  ['beef', { label: 'beef and veal', fahrenheit: 145, celsius: 63, isRedMeat: true }],
  ['pork', { label: 'pork', fahrenheit: 145, celsius: 63, isRedMeat: true }],
  ['lamb', { label: 'lamb', fahrenheit: 145, celsius: 63, isRedMeat: true }],
  ['fish', { label: 'fish', fahrenheit: 145, celsius: 63 }],
  ['shellfish', { label: 'shellfish', fahrenheit: 145, celsius: 63 }],
])

/** A lower temperature is for chilling or proofing. */
const MIN_DONENESS_CELSIUS = 40
/** Two figures this close are one temperature in both scales. */
const CONVERSION_TOLERANCE_CELSIUS = 2

function getMinimum({ food, tokens }) {
  const minimum = MINIMUM_BY_FAMILY.get(food?.family)
  if (!minimum || hasLemma(tokens, PRECOOKED_MEAT_WORDS)) return null
  return minimum.isRedMeat && hasLemma(tokens, GROUND_MEAT_WORDS) ? GROUND_MEAT_MINIMUM : minimum
}

function findMinimum(lines) {
  const line = lines.find(getMinimum)
  return line ? getMinimum(line) : null
}

/** In "simmer the chicken in the sauce", the sauce is not what is measured. */
function isHeatedMedium({ lemma }, index, tokens) {
  return HEATED_MEDIUM_WORDS.has(lemma) && !getTokensBefore(tokens, index, 2).some(token => token.lemma === 'in')
}

/** The temperature is that of the meat named nearest before it, or else of the part's first raw meat. */
function findMeasuredMinimum(recipe, { tokens, phrases, location }, temperature) {
  const meatPhrases = phrases.filter(({ lines }) => findMinimum(lines))
  const meatBefore = meatPhrases.findLast(({ startIndex }) => tokens[startIndex].start < temperature.start)
  const tokensBetween = tokens.slice(meatBefore?.endIndex ?? 0).filter(token => token.start < temperature.start)
  const isInternal = tokens.some(token => token.lemma === 'internal')
  if (!isInternal && tokensBetween.some(isHeatedMedium)) return null
  const meatPhrase = meatBefore ?? meatPhrases[0]
  if (meatPhrase) return findMinimum(meatPhrase.lines)
  return findMinimum(recipe.parts[location.partIndex].ingredients) ?? findMinimum(listIngredients(recipe))
}

function selectFinalTemperature(tokens, temperatures) {
  const values = temperatures.map(temperature => temperature.celsius)
  const finalCelsius = hasLemma(tokens, CARRYOVER_WORDS) ? Math.max(...values) : Math.min(...values)
  return temperatures.find(({ celsius }) => Math.abs(celsius - finalCelsius) <= CONVERSION_TOLERANCE_CELSIUS)
}

function listDonenessTemperatures({ step, tokens }) {
  const temperatures = step.temperatures
    .filter(({ start }) => start >= tokens[0].start && start < tokens.at(-1).end)
    .filter(temperature => temperature.celsius >= MIN_DONENESS_CELSIUS && !temperature.isOven)
  if (temperatures.length === 0 || hasLemma(tokens, DONENESS_WORDS)) return temperatures
  const isTarget = ({ startIndex }) => step.tokens[startIndex - 1]?.lemma === 'to'
  return hasLemma(tokens, COOKING_VERBS) ? temperatures.filter(isTarget) : []
}

function listReadings(recipe, sentence) {
  const temperatures = listDonenessTemperatures(sentence)
  if (temperatures.length === 0) return []
  const temperature = selectFinalTemperature(sentence.tokens, temperatures)
  const minimum = findMeasuredMinimum(recipe, sentence, temperature)
  return minimum ? [{ sentence, temperature, minimum }] : []
}

function createFinding(recipe, { sentence, temperature, minimum }) {
  const temperatureText = sentence.step.text.slice(temperature.start, temperature.end)
  const advice = `${minimum.fahrenheit}°F (${minimum.celsius}°C)${minimum.isRedMeat ? ', then a 3-minute rest' : ''}`
  return createStepFinding(recipe, sentence, {
    type: 'other',
    subject: `doneness:${minimum.label}:${Math.round(temperature.celsius)}`,
    message: `${temperatureText} is below the USDA minimum for ${minimum.label}: ${advice}.`,
  })
}

/** Reports a meat whose last stated temperature is below the USDA minimum. Earlier ones precede a sear or a rest. */
export function checkDoneness(recipe) {
  const readings = recipe.sentences.flatMap(sentence => listReadings(recipe, sentence))
  const lastReadings = new Map(readings.map(reading => [reading.minimum, reading]))
  return [...lastReadings.values()]
    .filter(({ temperature, minimum }) => Math.round(temperature.celsius) < minimum.celsius)
    .map(reading => createFinding(recipe, reading))
}
