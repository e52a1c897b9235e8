import { Fraction } from 'fraction.js'

import { getTerm, skipTerms } from '../../text/tokenQueries'
import { createWordSet } from '../../text/wordLists'
import * as definitions from './unitDefinitions'

/**
 * @typedef {object} Unit
 * @property {string} name Singular US name.
 * @property {'volume' | 'mass' | 'count'} dimension
 * @property {'imperial' | 'metric' | null} system Null for a count.
 * @property {string} label
 * @property {Fraction} [baseSize] Milliliters or grams in one unit.
 * @property {number} [size] `baseSize` as a number.
 * @property {'package' | 'approximate' | 'piece'} [countType]
 */

const PREFIX_SEPARATORS = createWordSet('. -')

const unitsByWord = new Map()
const unitsByAbbreviation = new Map()

function createMeasuredUnit({ name, baseSize, label }, system, dimension) {
  return { name, dimension, system, label, baseSize: new Fraction(baseSize), size: Number(baseSize) }
}

function registerMeasuredUnits(unitDefinitions, system, dimension) {
  for (const definition of unitDefinitions) {
    const unit = createMeasuredUnit(definition, system, dimension)
    unitsByWord.set(unit.name, unit)
    definition.words?.split(' ').forEach(word => unitsByWord.set(word, unit))
    definition.abbreviations.split(' ').forEach(abbreviation => unitsByAbbreviation.set(abbreviation, unit))
  }
}

function registerCountUnits(words, countType) {
  for (const word of words) {
    const name = definitions.US_UNIT_NAMES[word] ?? word
    unitsByWord.set(word, { name, dimension: 'count', system: null, label: name, countType })
  }
}

registerMeasuredUnits(definitions.IMPERIAL_VOLUME_UNITS, 'imperial', 'volume')
registerMeasuredUnits(definitions.IMPERIAL_MASS_UNITS, 'imperial', 'mass')
registerMeasuredUnits(definitions.METRIC_VOLUME_UNITS, 'metric', 'volume')
registerMeasuredUnits(definitions.METRIC_MASS_UNITS, 'metric', 'mass')
registerCountUnits(definitions.PACKAGE_UNIT_NAMES, 'package')
registerCountUnits(definitions.APPROXIMATE_UNIT_NAMES, 'approximate')
registerCountUnits(definitions.PIECE_UNIT_NAMES, 'piece')
for (const [abbreviation, word] of Object.entries(definitions.COUNT_UNIT_ABBREVIATIONS)) {
  unitsByAbbreviation.set(abbreviation, unitsByWord.get(word))
}

export const BUTTER_STICK = createMeasuredUnit(definitions.BUTTER_STICK_UNIT, 'imperial', 'mass')

/**
 * Returns the unit with the singular name `name`, or null.
 * @returns {Unit | null}
 */
export function getUnit(name) {
  return unitsByWord.get(name) ?? null
}

const regionalUnits = new Map(
  Object.entries(definitions.REGIONAL_SIZES).flatMap(([region, sizesByName]) =>
    Object.entries(sizesByName).map(([name, baseSize]) => [
      `${region} ${name}`,
      createMeasuredUnit({ ...getUnit(name), baseSize }, 'imperial', 'volume'),
    ]),
  ),
)

/** Returns the unit `name` as `region` sizes it, or null if that is the US size. */
export function getRegionalUnit(region, name) {
  return regionalUnits.get(`${region} ${name}`) ?? null
}

export function isUnitAbbreviation(term) {
  return unitsByAbbreviation.has(term)
}

function findTokenUnit(token) {
  if (token?.type !== 'word') return null
  // The one case-sensitive abbreviation: "T" is a tablespoon and "t" is a teaspoon.
  if (token.text === 'T') return getUnit('tablespoon')
  return unitsByAbbreviation.get(token.normalized) ?? getUnit(token.lemma)
}

/**
 * Reads the unit that starts at token `index`. It can have several tokens: "fl. oz", "table spoon".
 * @returns {{ unit: Unit, endIndex: number } | null}
 */
export function readUnit(tokens, index) {
  if (definitions.FLUID_PREFIXES.has(getTerm(tokens, index))) {
    const ounceIndex = skipTerms(tokens, index + 1, PREFIX_SEPARATORS)
    const isOunce = findTokenUnit(tokens[ounceIndex])?.name === 'ounce'
    return isOunce ? { unit: getUnit('fluid ounce'), endIndex: ounceIndex + 1 } : null
  }
  const spoonUnit = tokens[index + 1]?.lemma === 'spoon' && getUnit(`${getTerm(tokens, index)}spoon`)
  if (spoonUnit) return { unit: spoonUnit, endIndex: index + 2 }
  const unit = findTokenUnit(tokens[index])
  return unit && { unit, endIndex: index + 1 }
}

/**
 * Converts `value` exactly between two units of the same dimension.
 * @param {Fraction} value
 * @returns {Fraction}
 */
export function convertValue(value, sourceUnit, targetUnit) {
  return sourceUnit === targetUnit ? value : value.mul(sourceUnit.baseSize).div(targetUnit.baseSize)
}

/** Returns the Fraction `value` of a weight or volume `unit` as a number of grams or milliliters. */
export function getBaseValue(value, unit) {
  return value.mul(unit.baseSize).valueOf()
}

/** Returns the number `value` of a volume `unit` in the cups by which the food table weighs. */
export function getCupCount(value, unit) {
  return (value * unit.size) / (unit.system === 'metric' ? definitions.TRUE_CUP_SIZE : getUnit('cup').size)
}

/** Returns a measure in `unit` whose bounds are those of `measure`, passed through `mapValue`. */
export function mapBounds({ value, maxValue }, unit, mapValue) {
  return { value: mapValue(value), maxValue: maxValue ? mapValue(maxValue) : null, unit }
}
