import { formatDecimal } from '../../parsing/quantities/rounding'
import { createScale } from './createScale'
import { parseTypedNumber } from './scaleByAmount'

/**
 * @typedef {object} Pan
 * @property {keyof typeof PAN_SHAPES} shape
 * @property {number} width The diameter of a round pan.
 * @property {number | null} length Null unless the shape has one.
 * @property {'inch' | 'cm'} unit
 * @property {number} count
 */

/** @typedef {Omit<Pan, 'width' | 'length' | 'count'> & Record<'width' | 'length' | 'count', string>} PanForm */

export const PAN_SHAPES = {
  round: { label: 'Round', hasLength: false },
  square: { label: 'Square', hasLength: false },
  rectangular: { label: 'Rectangular', hasLength: true },
  loaf: { label: 'Loaf', hasLength: true },
}

export const SIDE_LIMITS_BY_UNIT = { inch: { min: 2, max: 30 }, cm: { min: 5, max: 75 } }
export const MAX_PAN_COUNT = 12
const CENTIMETERS_BY_UNIT = { inch: 2.54, cm: 1 }

/** Returns the area of all `count` pans in square centimeters. */
function getPanArea({ shape, width, length, unit, count }) {
  const area = shape === 'round' ? Math.PI * (width / 2) ** 2 : width * (length ?? width)
  return count * area * CENTIMETERS_BY_UNIT[unit] ** 2
}

/** Formats a Pan as "one 9 × 13 inch pan" or "2 round pans, 20 cm each". */
export function formatPan({ shape, width, length, unit, count }) {
  const size = `${[width, length].filter(Boolean).map(formatDecimal).join(' × ')} ${unit}`
  const noun = shape === 'rectangular' ? 'pan' : `${shape} pan`
  return count === 1 ? `one ${size} ${noun}` : `${count} ${noun}s, ${size} each`
}

/**
 * @param {Partial<Pan>} pan
 * @returns {PanForm}
 */
export function createPanForm({ shape = 'round', width, length, unit, count = 1 }) {
  const formatSide = side => (side ? formatDecimal(side) : '')
  return { shape, unit, width: formatSide(width), length: formatSide(length), count: String(count) }
}

/**
 * @param {PanForm} form
 * @returns {{ pan: Pan | null, errors: { width?: string, length?: string, count?: string } }}
 */
export function parsePanForm(form) {
  const { shape, unit } = form
  const [width, length, count] = [form.width, form.length, form.count].map(text => parseTypedNumber(text)?.valueOf())
  const { hasLength } = PAN_SHAPES[shape]
  const { min, max } = SIDE_LIMITS_BY_UNIT[unit]
  const errors = {}
  if (!(width >= min && width <= max)) errors.width = `Enter ${min} to ${max}.`
  if (hasLength && !(length >= min && length <= max)) errors.length = `Enter ${min} to ${max}.`
  if (!Number.isInteger(count) || count > MAX_PAN_COUNT) errors.count = `Enter 1 to ${MAX_PAN_COUNT}.`
  const isValid = Object.keys(errors).length === 0
  return { pan: isValid ? { shape, width, length: hasLength ? length : null, unit, count } : null, errors }
}

/**
 * Scales by area, which keeps the depth of the food the same.
 * @returns {import('./createScale').Scale}
 */
export function scaleByPan(recipe, sourcePan, targetPan) {
  return createScale((recipe.servings * getPanArea(targetPan)) / getPanArea(sourcePan), formatPan(targetPan))
}
