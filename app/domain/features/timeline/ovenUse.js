import { findOvenTemperature } from '../../parsing/steps/findOvenTemperature'
import { convertTemperature, getTemperatureScale, roundTemperature } from '../../parsing/units/temperature'
import { getViewSystem } from '../../parsing/units/unitViews'
import { getTerm, getTokensBefore, hasLemma } from '../../text/tokenQueries'
import { isBakingInstruction } from '../audit/checkOvenTemperature'
import {
  BAKING_PARTICIPLES,
  BROILING_WORDS,
  OTHER_APPLIANCE_WORDS,
  OVEN_CONTROL_WORDS,
  OVEN_ENTRY_WORDS,
  OVEN_EXIT_WORDS,
  PREHEAT_WORDS,
} from './activityWords'

/** @import { OvenSetting } from './types' */

const MAX_SHARED_CELSIUS_DIFFERENCE = 15
export const BROIL_SETTING = { type: 'broil', celsius: 290 }
const UNSTATED_SETTING = { type: 'unstated', celsius: 180 }

function hasOvenAfter(tokens, words, distance) {
  return tokens.some(
    (_, index) => isOvenWord(tokens, index) && hasLemma(getTokensBefore(tokens, index, distance), words),
  )
}

/** Excludes "Dutch oven" and "oven-safe". */
function isOvenWord(tokens, index) {
  const isModifier = ['-', 'safe', 'proof'].includes(getTerm(tokens, index + 1))
  return tokens[index].lemma === 'oven' && getTerm(tokens, index - 1) !== 'dutch' && !isModifier
}

function mentionsOven({ tokens }) {
  return tokens.some((_, index) => isOvenWord(tokens, index))
}

export function usesOtherAppliance(sentence) {
  return hasLemma(sentence.tokens, OTHER_APPLIANCE_WORDS) && !mentionsOven(sentence)
}

export function preheatsOven({ tokens }) {
  return hasOvenAfter(tokens, OVEN_CONTROL_WORDS, 2)
}

export function entersOven(sentence) {
  return hasOvenAfter(sentence.tokens, OVEN_ENTRY_WORDS, 6) && !leavesOven(sentence) && !preheatsOven(sentence)
}

export function leavesOven({ tokens }) {
  return hasOvenAfter(tokens, OVEN_EXIT_WORDS, 3)
}

export function hasBakingInstruction({ tokens }) {
  const continuesBaking = ({ normalized }, index) =>
    BAKING_PARTICIPLES.has(normalized) && ['continue', 'finish'].includes(getTerm(tokens, index - 1))
  return tokens.some(isBakingInstruction) || tokens.some(continuesBaking)
}

/** A British grill, which food goes under, is a broiler. */
export function usesBroiler({ tokens }) {
  const hasTerm = term => tokens.some(token => token.normalized === term)
  return hasLemma(tokens, BROILING_WORDS) || (hasTerm('under') && hasTerm('grill'))
}

export function isPreheatOnly({ ovenTempC, tokens }) {
  return ovenTempC !== null && tokens.every(token => token.type !== 'word' || PREHEAT_WORDS.has(token.lemma))
}

/** @returns {OvenSetting | null} */
export function readOvenSetting(sentence) {
  const { step, tokens } = sentence
  if (step.ovenTempC === null || usesOtherAppliance(sentence)) return null
  const temperatures = step.temperatures.filter(
    ({ isOven, start }) => isOven && start >= tokens[0].start && start < tokens.at(-1).end,
  )
  const celsius = findOvenTemperature(tokens, temperatures)
  if (celsius === null) return null
  const fahrenheit =
    temperatures.find(({ scale }) => scale === 'F')?.degrees ??
    roundTemperature(convertTemperature(celsius, 'C', 'F'), true)
  return { type: 'stated', celsius, fahrenheit, scale: temperatures[0]?.scale ?? 'C' }
}

/** @returns {OvenSetting | null} The setting before any sentence states one. Null if the recipe uses no oven. */
export function getInitialOvenSetting(sentences) {
  const hasOven = sentences.some(mentionsOven)
  if (!hasOven && sentences.some(usesOtherAppliance)) return null
  const statedSetting = sentences.map(readOvenSetting).find(Boolean)
  const isBaked = hasOven || sentences.some(({ tokens }) => tokens.some(token => token.normalized === 'bake'))
  return statedSetting ?? (isBaked ? UNSTATED_SETTING : null)
}

export function canShareOven(firstSetting, secondSetting) {
  return Math.abs(firstSetting.celsius - secondSetting.celsius) <= MAX_SHARED_CELSIUS_DIFFERENCE
}

/** Returns "200°C" in the scale of the view `units`, "broil", or null if the recipe states no temperature. */
export function formatOvenSetting({ type, celsius, fahrenheit, scale }, units) {
  if (type !== 'stated') return type === 'broil' ? 'broil' : null
  const system = getViewSystem(units)
  return (system ? getTemperatureScale(system) : scale) === 'F' ? `${fahrenheit}°F` : `${celsius}°C`
}
