import { groupItems, narrowItems } from '../../../lib/collections'
import { formatMeasure } from '../../parsing/units/formatMeasure'
import { roundMeasure } from '../../parsing/units/roundMeasure'
import { INDIVISIBLE_UNIT_NAMES } from '../../parsing/units/unitDefinitions'
import { getUnit } from '../../parsing/units/units'
import { isCounted, roundUp, sumValues, TOLERANCE, UNSTATED } from './amounts'

const TEASPOONS = { minSize: 0, name: 'teaspoon', steps: [1 / 8] }
const TABLESPOONS = { minSize: 15, name: 'tablespoon', steps: [1 / 2] }
const LITERS = { minSize: 1000, name: 'liter', steps: [0.05] }

// A sum takes the first row whose `minSize`, in grams or milliliters, it reaches, and rounds up to the nearest step.
const SHOP_UNITS = {
  imperial: {
    mass: [
      { minSize: 434, name: 'pound', steps: [1 / 4] },
      { minSize: 56, name: 'ounce', steps: [1] },
      { minSize: 0, name: 'ounce', steps: [1 / 4] },
    ],
    volume: [
      { minSize: 1920, name: 'quart', steps: [1 / 4] },
      { minSize: 60, name: 'cup', steps: [1 / 4, 1 / 3] },
      TABLESPOONS,
      TEASPOONS,
    ],
    drinkVolume: [{ minSize: 7, name: 'fluid ounce', steps: [1 / 4] }, TEASPOONS],
  },
  metric: {
    mass: [
      { minSize: 1000, name: 'kilogram', steps: [0.05] },
      { minSize: 20, name: 'gram', steps: [5] },
      { minSize: 0, name: 'gram', steps: [1] },
    ],
    volume: [LITERS, { minSize: 50, name: 'milliliter', steps: [5] }, TABLESPOONS, TEASPOONS],
    drinkVolume: [LITERS, { minSize: 0, name: 'milliliter', steps: [5] }],
  },
}

function formatMeasured({ key, value }, { system, isDrink }) {
  const rows = SHOP_UNITS[system][isDrink && key === 'volume' ? 'drinkVolume' : key]
  const { name, steps } = rows.find(row => value >= row.minSize * (1 - TOLERANCE))
  const unit = getUnit(name)
  const count = Math.min(...steps.map(step => roundUp(value / unit.baseSize.valueOf(), step)))
  return formatMeasure({ value: count, maxValue: null, unit })
}

function formatCounted({ value, unit, sizes }, { system }) {
  const count = roundUp(value, 1)
  const text = formatMeasure({ value: count, maxValue: null, unit })
  if (!sizes) return text
  const size = sizes.find(candidate => candidate.unit.system === system) ?? sizes[0]
  return `${text} (${formatMeasure(roundMeasure(size, { units: system, isPackageSize: true }))}${count > 1 ? ' each' : ''})`
}

/**
 * Adds `amounts`, and only then rounds up, so that two half onions are one onion. Units that the food table cannot
 * convert are joined: "2 whole + 1/2 cup". A pinch or a splash beside a real amount is left out.
 * @param {import('./listAmountOptions').AmountOption[]} amounts
 * @param {{ system: 'imperial' | 'metric', isDrink: boolean }} options
 * @returns {{ amountText: string, count: number | null }} `count` is the number of whole items, if there is one.
 */
export function formatAmounts(amounts, options) {
  const statedAmounts = amounts.filter(({ key }) => key !== UNSTATED.key)
  const shownAmounts = narrowItems(statedAmounts, ({ unit }) => !INDIVISIBLE_UNIT_NAMES.has(unit?.name))
  const sums = groupItems(shownAmounts, amount => amount.key).map(group => {
    return { ...group[0], value: sumValues(group.map(amount => amount.value)) }
  })
  const texts = sums.map(sum => {
    if (!isCounted(sum)) return formatMeasured(sum, options)
    // "2 + 1/2 cup" would read as two and a half cups.
    return formatCounted(sum, options) + (sum.key === 'whole' && sums.length > 1 ? ' whole' : '')
  })
  const wholeSum = sums.find(sum => isCounted(sum) && sum.unit === null)
  return { amountText: texts.join(' + '), count: wholeSum ? roundUp(wholeSum.value, 1) : null }
}
