import { getFoodByName, hasTrait } from '../../foods/foodTable'
import { getTermsBefore, getTermsFrom } from '../../text/tokenQueries'
import { convertTemperature } from '../units/temperature'
import { readTemperature } from './readTemperature'
import {
  ADJUSTMENT_TERMS,
  APPLIANCE_VERBS,
  DONENESS_TERMS,
  FRYING_WORDS,
  NON_TEMPERATURE_TERMS,
  OVEN_NOUNS,
  OVEN_VERBS,
  REMOVAL_PREPOSITIONS,
  ROTATION_VERBS,
  SETTING_FOLLOWERS,
  SETTING_INTRODUCERS,
  STOVETOP_VERBS,
  SUGAR_WORK_WORDS,
  VERB_INTRODUCERS,
} from './stepWords'

/**
 * @typedef {object} Temperature
 * @property {number} celsius Unrounded. The lower bound of a range.
 * @property {boolean} isOven
 * @property {number} start Character offset.
 * @property {number} end
 * @property {number} startIndex Token index.
 * @property {number} endIndex
 * @property {'F' | 'C' | null} scale As written, or inferred. If null, the figure is never converted.
 * @property {number} degrees In `scale`.
 * @property {number | null} maxDegrees
 * @property {string | null} rangeSeparator
 */

const MIN_USUAL_OVEN_CELSIUS = 105
const MAX_OVEN_CELSIUS = 290
const MIN_USUAL_OVEN_FAHRENHEIT = 250
const BOILING_POINT_CELSIUS = 100
// Boiling sugar stays below this, so a hotter figure with no other clue is an oven setting.
const MIN_PRESUMED_OVEN_CELSIUS = 135
const UNMARKED_SETTING_RANGE = { min: 100, max: 550 }
const ROTATION_DEGREES = [45, 90, 180, 360]
// With no scale, a smaller number of degrees is a difference: "it will rise 5 degrees".
const MIN_UNSCALED_DEGREES = 26
const FOLLOWING_CONTEXT_LENGTH = 3
const APPLIANCE_CONTEXT_LENGTH = 6

const isFryingTerm = term => FRYING_WORDS.has(term) || hasTrait(getFoodByName(term), 'fryingFat')
const isSugarWorkTerm = term => SUGAR_WORK_WORDS.has(term) || hasTrait(getFoodByName(term), 'boiledSugar')
/** Marks a temperature in the oven's range as that of frying fat or boiling sugar. */
const isStovetopTerm = term => term === 'thermometer' || isFryingTerm(term) || isSugarWorkTerm(term)
const isStovetopVerb = term => STOVETOP_VERBS.has(term)
const isDonenessTerm = term => DONENESS_TERMS.has(term)

/** Returns "oven", "food" or null for the term at `index` of `terms`, which run backwards through a sentence. */
function classifyCue(terms, index, isFoodTerm) {
  const term = terms[index]
  if (term === 'oven' && terms[index + 1] === 'dutch') return null
  if (OVEN_NOUNS.has(term) || OVEN_VERBS.has(term) || terms[index + 1] === 'air') return 'oven'
  return isFoodTerm(term) ? 'food' : null
}

function findNearestCue(termsBefore, isFoodTerm) {
  for (let index = 0; index < termsBefore.length; index++) {
    const cue = classifyCue(termsBefore, index, isFoodTerm)
    if (cue) return cue
  }
  return null
}

/** "Roast at 200°F" and "oven to 200°F" are settings. "Grill to 150°F" and "off the grill at 130°F" are not. */
function isLowSetting(termsBefore) {
  const nounIndex = termsBefore.slice(0, APPLIANCE_CONTEXT_LENGTH).findIndex(term => OVEN_NOUNS.has(term))
  if (nounIndex === -1) return termsBefore[0] === 'at'
  const [noun, previousTerm, earlierTerm] = termsBefore.slice(nounIndex)
  if (REMOVAL_PREPOSITIONS.has(previousTerm) || REMOVAL_PREPOSITIONS.has(earlierTerm)) return false
  const isVerb = APPLIANCE_VERBS.has(noun) && (previousTerm === undefined || VERB_INTRODUCERS.has(previousTerm))
  return !isVerb || termsBefore[0] === 'at'
}

function isOvenTemperature(celsius, { termsBefore, termsAfter }) {
  if (OVEN_NOUNS.has(termsAfter[0])) return true
  if (celsius >= MIN_USUAL_OVEN_CELSIUS) {
    // In "bake the tomatoes with the oil at 400F", the verb decides and the oil does not.
    const isBakingSetting = termsBefore[0] === 'at' && termsBefore.some(term => OVEN_VERBS.has(term))
    const cue = findNearestCue(termsBefore, isBakingSetting ? isStovetopVerb : isStovetopTerm)
    if (cue) return cue === 'oven'
    const isReading = termsBefore.some(isDonenessTerm) || termsAfter.some(isStovetopTerm)
    return !isReading && celsius >= MIN_PRESUMED_OVEN_CELSIUS
  }
  if (termsAfter.some(isDonenessTerm)) return false
  return isLowSetting(termsBefore) && findNearestCue(termsBefore, isDonenessTerm) === 'oven'
}

/** Whether the words before a figure change a setting. "Reduce heat to" does, and "heat the milk to" does not. */
function isAdjustment({ termsBefore }) {
  const verbIndex = termsBefore.findIndex(term => ADJUSTMENT_TERMS.has(term))
  if (termsBefore[0] !== 'to' || verbIndex === -1 || termsBefore[verbIndex + 1] === 'internal') return false
  return termsBefore.slice(0, verbIndex).every(term => isFryingTerm(term) || !getFoodByName(term))
}

/** Whether a bare number is an oven setting: "Bake at 350 for 20 minutes", "a 350 oven". */
function isUnmarkedSetting({ degrees }, context) {
  const { termsBefore, termsAfter, ovenScale } = context
  if (degrees > UNMARKED_SETTING_RANGE.max) return false
  if (termsAfter[0] === 'oven') return true
  const isSecondSetting = ovenScale !== null && termsBefore[0] === 'then'
  if (!SETTING_INTRODUCERS.has(termsBefore[0]) && !isSecondSetting) return false
  const endsPhrase = termsAfter.length === 0 || SETTING_FOLLOWERS.has(termsAfter[0]) || /^\d/.test(termsAfter[0])
  const isNewSetting = isAdjustment(context) && (ovenScale !== null || degrees >= MIN_USUAL_OVEN_FAHRENHEIT)
  return endsPhrase && (isNewSetting || findNearestCue(termsBefore, isDonenessTerm) === 'oven')
}

function isTemperature(figure, context) {
  const { termsBefore, termsAfter } = context
  const previousTerm = termsBefore[0] === 'about' ? termsBefore[1] : termsBefore[0]
  if (NON_TEMPERATURE_TERMS.has(previousTerm) || (termsAfter[0] !== 'by' && NON_TEMPERATURE_TERMS.has(termsAfter[0])))
    return false
  if (figure.scale) return true
  if (!figure.hasDegreeMark) return isUnmarkedSetting(figure, context)
  const isRotation =
    ROTATION_DEGREES.includes(figure.degrees) &&
    previousTerm !== 'to' &&
    termsBefore.some(term => ROTATION_VERBS.has(term))
  return !isRotation && figure.degrees >= MIN_UNSCALED_DEGREES
}

/** Returns the scale of a figure that names none, or null where a wrong guess would spoil the dish. */
function inferScale({ degrees }, context, defaultScale) {
  const { termsBefore, ovenScale } = context
  if (degrees > MAX_OVEN_CELSIUS) return 'F'
  if (ovenScale && isAdjustment(context)) return ovenScale
  if (degrees >= MIN_USUAL_OVEN_FAHRENHEIT) return ovenScale ?? defaultScale
  const cue = findNearestCue(termsBefore, isDonenessTerm)
  const isDryHeat = cue === 'oven' || termsBefore.some(isFryingTerm)
  // Cups are no proof of Fahrenheit here: an Australian recipe has cups and bakes at 180 degrees.
  if (isDryHeat || degrees <= BOILING_POINT_CELSIUS) return defaultScale === 'C' ? 'C' : null
  const isSugarWork = termsBefore.some(isSugarWorkTerm)
  return cue === 'food' && !isSugarWork ? 'F' : defaultScale
}

function createTemperature(tokens, figure, defaultScale, ovenScale) {
  if (!figure.scale && !figure.hasDegreeMark && figure.degrees < UNMARKED_SETTING_RANGE.min) return null
  const termsAfter = getTermsFrom(tokens, figure.endIndex).slice(0, FOLLOWING_CONTEXT_LENGTH)
  const context = { termsBefore: getTermsBefore(tokens, figure.startIndex), termsAfter, ovenScale }
  if (!isTemperature(figure, context)) return null
  const scale = figure.scale ?? inferScale(figure, context, defaultScale)
  const celsius = convertTemperature(figure.degrees, scale ?? 'C', 'C')
  const { start } = tokens[figure.startIndex]
  const { end } = tokens[figure.endIndex - 1]
  return { ...figure, scale, celsius, isOven: isOvenTemperature(celsius, context), start, end }
}

/** Returns the scale of the first oven setting among `temperatures`, or null. */
export function findOvenScale(temperatures) {
  return temperatures.find(temperature => temperature.isOven)?.scale ?? null
}

/**
 * Finds the temperatures in a line.
 * @param {'F' | 'C' | null} defaultScale The scale of a figure that names none and is plausible in both.
 * @param {'F' | 'C' | null} [earlierOvenScale] The scale in which an earlier step set the oven.
 * @returns {Temperature[]}
 */
export function findTemperatures(tokens, defaultScale, earlierOvenScale = null) {
  const temperatures = []
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index].type !== 'number' && (index === 0 || tokens[index].normalized !== '-')) continue
    const figure = readTemperature(tokens, index)
    if (!figure) continue
    const ovenScale = earlierOvenScale ?? findOvenScale(temperatures)
    const temperature = createTemperature(tokens, figure, defaultScale, ovenScale)
    if (temperature) temperatures.push(temperature)
    index = figure.endIndex - 1
  }
  return temperatures
}
