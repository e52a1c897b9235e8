import { Fraction } from 'fraction.js'

import { formatFraction, roundToFraction } from '../parsing/quantities/rounding'
import { MAX_SERVINGS } from './limits'

// A recipe is written for 1 to 100 servings, but half a loaf and three times 48 cookies lie outside that.
export const MIN_SCALED_SERVINGS = 0.1
export const MAX_SCALED_SERVINGS = 1000

const MIN_ROUNDED_SERVINGS = 10
const SERVINGS_DENOMINATOR = 1e10
const MAX_SERVINGS_ERROR = 1e-9

const BATCH_SIZES = [
  { label: 'Half', factor: 0.5 },
  { label: 'As written', factor: 1 },
  { label: 'Double', factor: 2 },
  { label: 'Triple', factor: 3 },
  { label: 'Four times', factor: 4 },
  { label: 'Eight times', factor: 8 },
]

export function isScalableTo(servings) {
  return servings >= MIN_SCALED_SERVINGS && servings <= MAX_SCALED_SERVINGS
}

/**
 * Returns `servings / baseServings` as a rational. Stored servings are floating-point, so 1.3333333333 is read as 4/3.
 * @returns {Fraction}
 */
export function getScaleFactor(servings, baseServings) {
  if (Number.isInteger(servings)) return new Fraction(servings).div(baseServings)
  const decimal = new Fraction(Math.round(servings * SERVINGS_DENOMINATOR), SERVINGS_DENOMINATOR)
  return decimal.simplify(MAX_SERVINGS_ERROR).div(baseServings)
}

/** Rounds `servings` as they are shown: to a kitchen fraction, or to a whole number from 10. */
export function roundServings(servings) {
  return servings < MIN_ROUNDED_SERVINGS ? roundToFraction(servings) : Math.round(servings)
}

export function formatServings(servings) {
  const count = roundServings(servings)
  return `${formatFraction(count)} ${count > 1 ? 'servings' : 'serving'}`
}

/** Returns the servings at which the cook last viewed a saved recipe. They need not be whole. */
export function getCurrentServings(recipe) {
  return recipe.selectedServings ?? recipe.variant.recipeText.servings
}

/** Returns the usual multiples of `baseServings` that are whole and within the limit. */
export function listBatchSizes(baseServings) {
  return BATCH_SIZES.map(({ label, factor }) => ({ label, servings: baseServings * factor })).filter(
    ({ servings }) => Number.isInteger(servings) && servings <= MAX_SERVINGS,
  )
}

/** Returns the nearest whole servings below `servings`, or null if there are none. */
export function getPreviousServings(servings) {
  return Math.ceil(roundServings(servings)) - 1 || null
}

/** Returns the nearest whole servings above `servings`, or null from MAX_SERVINGS. */
export function getNextServings(servings) {
  return servings < MAX_SERVINGS ? Math.floor(roundServings(servings)) + 1 : null
}
