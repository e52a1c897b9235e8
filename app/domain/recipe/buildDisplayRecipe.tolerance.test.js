import * as fc from 'fast-check'

import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { buildDisplayRecipe } from './buildDisplayRecipe'

const RUN_OPTIONS = { seed: 20270108, numRuns: 3000 }

// The displayed text is read back with these tables, so that the check does not rest on the parser.
const MILLILITERS = { tsp: 5, tbsp: 15, cup: 240, quart: 960, ml: 1, l: 1000 }
const GRAMS = { oz: 28.35, lb: 453.6, g: 1, kg: 1000 }
const METRIC_UNITS = ['ml', 'l', 'g', 'kg']
const TERM = /(\d+ \d\/\d|\d\/\d|[\d.]+) (tsp|tbsp|cup|quart|ml|l|oz|lb|g|kg)s?\b/g
const SUGAR_GRAMS_PER_CUP = 200
// Under 3/4 tsp, the smallest spoon is more than the tolerance.
const MIN_SIZE = 4

const isMultiple = (value, step) => Math.abs(value / step - Math.round(value / step)) < 1e-6
const MEASURABLE_BY_UNIT = {
  tsp: value => (value < 3 && isMultiple(value, 1 / 8)) || value === 4 || value === 5,
  tbsp: value => value < 8 && isMultiple(value, 1 / 2),
  cup: value => isMultiple(value, 1 / 4) || isMultiple(value, 1 / 3),
  quart: value => isMultiple(value, 1 / 4),
  oz: value => value < 32 && isMultiple(value, value < 1.25 ? 1 / 8 : 1 / 4),
  lb: value => isMultiple(value, 1 / 4),
}

function parseNumber(text) {
  return text.split(' ').reduce((sum, term) => sum + term.split('/')[0] / (term.split('/')[1] ?? 1), 0)
}

function readTerms(text) {
  return [...text.matchAll(TERM)].map(([, number, unit]) => ({ value: parseNumber(number), unit }))
}

/** Returns the total of `terms` in grams or milliliters. */
function sumSizes(terms) {
  return terms.reduce((sum, { value, unit }) => sum + value * (MILLILITERS[unit] ?? GRAMS[unit]), 0)
}

/** Returns the exact size of a scaled line, in the dimension of `shownUnit`. */
function getExactSize({ number, unit, servings, baseServings }, shownUnit) {
  const size = (sumSizes(readTerms(`${number} ${unit}`)) * servings) / baseServings
  if (unit in GRAMS === shownUnit in GRAMS) return size
  const cupSize = unit in MILLILITERS && !METRIC_UNITS.includes(unit) ? 240 : 236.6
  return unit in GRAMS ? (size * cupSize) / SUGAR_GRAMS_PER_CUP : (size * SUGAR_GRAMS_PER_CUP) / cupSize
}

function getMetricStep(size) {
  return [
    { minSize: 1000, step: 10 },
    { minSize: 20, step: 5 },
    { minSize: 5, step: 1 },
    { minSize: 0, step: 0.5 },
  ].find(({ minSize }) => size >= minSize).step
}

const scaledLineArbitrary = fc
  .record({
    number: fc.constantFrom('1/8', '1/4', '1/3', '0.5', '3/4', '1', '1 1/2', '2 3/4', '7', '40', '375'),
    unit: fc.constantFrom(...Object.keys(MILLILITERS), ...Object.keys(GRAMS)),
    baseServings: fc.integer({ min: 1, max: 100 }),
    servings: fc.oneof(fc.integer({ min: 1, max: 100 }), fc.double({ min: 0.5, max: 100, noNaN: true })),
  })
  .filter(line => line.servings !== line.baseServings && getExactSize(line, line.unit) >= MIN_SIZE)

function formatLine({ number, unit, servings, baseServings }, units) {
  const recipe = parseTestRecipe({ baseServings, ingredients: [`${number} ${unit} sugar`] })
  return buildDisplayRecipe(recipe, { servings, units }).parts[0].ingredients[0].text
}

test.each(['original', 'imperial', 'metric', 'weight'])(
  'in the %s view, an imperial amount is within 10% and a metric one within half a step',
  units => {
    const property = fc.property(scaledLineArbitrary, line => {
      const terms = readTerms(formatLine(line, units))
      const exactSize = getExactSize(line, terms[0].unit)
      const tolerance = METRIC_UNITS.includes(terms[0].unit) ? getMetricStep(exactSize) / 2 : exactSize / 10
      expect(Math.abs(sumSizes(terms) - exactSize)).toBeLessThanOrEqual(tolerance + exactSize * 1e-6)
    })
    fc.assert(property, RUN_OPTIONS)
  },
)

test('a scaled amount in the imperial view is at most two measurable terms', () => {
  const property = fc.property(scaledLineArbitrary, line => {
    const terms = readTerms(formatLine(line, 'imperial'))
    expect([1, 2]).toContain(terms.length)
    expect(terms.filter(({ value, unit }) => !MEASURABLE_BY_UNIT[unit](value))).toEqual([])
  })
  fc.assert(property, RUN_OPTIONS)
})

test.each(['metric', 'weight'])('the %s view shows no false precision', units => {
  const property = fc.property(scaledLineArbitrary, line => {
    expect(formatLine(line, units)).not.toMatch(/(\d\d|[5-9])\.\d+ (g|ml)\b|\.\d{3}/)
  })
  fc.assert(property, RUN_OPTIONS)
})
