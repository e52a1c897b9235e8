import * as fc from 'fast-check'

import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { findTimers } from '../parsing/durations/findTimers'
import { findIngredientAmounts } from '../parsing/ingredients/findIngredientAmounts'
import { parseIngredient } from '../parsing/ingredients/parseIngredient'
import { findStepAmounts } from '../parsing/steps/findStepAmounts'
import { findTemperatures } from '../parsing/steps/findTemperatures'
import { UNIT_VIEWS } from '../parsing/units/unitViews'
import { tokenizeText } from '../text/tokenizeText'
import { buildDisplayRecipe } from './buildDisplayRecipe'
import { MAX_LINE_LENGTH, MAX_SERVINGS, MIN_SERVINGS } from './limits'

const RUN_OPTIONS = { seed: 20270108, numRuns: 1000 }
const LONG_DECIMAL = /\.\d{3}/

const NUMBER_FRAGMENTS = '0 1 2 12 350 999999 1/2 1/0 3⁄4 ½ ⅞ .5 0.001 1,5 1,000 a an one half quarter'.split(' ')
const NEUTRAL_FRAGMENTS = [
  ...NUMBER_FRAGMENTS,
  ...'dozen can cloves pinch inch cm egg eggs large of to or and plus each per x into about minutes h'.split(' '),
  ...'constructor __proto__ ( ) [ ] , . : / - – % # + " 🍋'.split(' '),
]
const FRAGMENTS_BY_SYSTEM = {
  imperial: ['cup', 'cups', 'tbsp', 'T', 'tsp', 'oz', 'fl', 'lb', 'stick', 'butter', '425°F,'],
  metric: ['g', 'kg', 'ml', 'litres', 'cl', '180°C,'],
}
const UNIT_SPELLINGS = { imperial: ['tsp', 'Tbsp.', 'cups', 'oz', 'lb', 'quart'], metric: ['g', 'kg', 'ml', 'litres'] }

function createTextArbitrary(fragments) {
  const spacedFragment = fc.tuple(fc.constantFrom(...fragments), fc.constantFrom(' ', ' ', ''))
  return fc.array(spacedFragment, { maxLength: 14, size: 'max' }).map(pairs => pairs.flat().join(''))
}

const servingsArbitrary = fc.integer({ min: MIN_SERVINGS, max: MAX_SERVINGS })
const settingsArbitrary = fc.record({
  kind: fc.constantFrom('food', 'drink'),
  baseServings: servingsArbitrary,
  servings: servingsArbitrary,
  units: fc.constantFrom(...Object.keys(UNIT_VIEWS)),
})
const anyTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  createTextArbitrary([
    ...NEUTRAL_FRAGMENTS,
    ...Object.values(FRAGMENTS_BY_SYSTEM).flat(),
    '°',
    'C',
    'degrees',
    'bake at',
  ]),
)
const numberArbitrary = fc.constantFrom('1/8', '¼', '1/3', '0.5', '1', '1 1/2', '2¾', '7', '40', '375')
const unitArbitrary = fc.constantFrom(...Object.values(UNIT_SPELLINGS).flat())

/** Formats `text` both as an ingredient line and as a step. A heading stays as written. */
function formatLine(text, { servings, units, ...recipeFields }) {
  const recipe = parseTestRecipe({ ...recipeFields, ingredients: [text], steps: [text] })
  const [{ ingredients, steps }] = buildDisplayRecipe(recipe, { servings, units }).parts
  const getText = line => (line.isHeading ? text : line.text)
  return { ingredient: getText(ingredients[0]), step: getText(steps[0]) }
}

test('no text throws or produces NaN', () => {
  const property = fc.property(anyTextArbitrary, settingsArbitrary, (text, settings) => {
    const { ingredient, step } = formatLine(text, settings)
    expect(ingredient + step).not.toMatch(/NaN|Infinity|undefined|null/)
  })
  fc.assert(property, RUN_OPTIONS)
})

test('every timer lasts a positive whole number of seconds', () => {
  const textArbitrary = createTextArbitrary([...NUMBER_FRAGMENTS, 'to', '-', 'and', 'sec', 'minutes', 'h'])
  const property = fc.property(textArbitrary, text =>
    findTimers(tokenizeText(text)).every(({ seconds }) => Number.isInteger(seconds) && seconds > 0),
  )
  fc.assert(property, RUN_OPTIONS)
})

test('no amount becomes zero', () => {
  const anyUnitArbitrary = fc.oneof(unitArbitrary, fc.constantFrom('', 'cans', 'pinch'))
  const property = fc.property(numberArbitrary, anyUnitArbitrary, settingsArbitrary, (number, unit, settings) => {
    const { ingredient } = formatLine(`${number} ${unit} quince`, settings)
    expect(parseIngredient(ingredient).quantity.num).toBeGreaterThan(0)
  })
  fc.assert(property, RUN_OPTIONS)
})

test('any unscaled text without a long decimal comes back as written', () => {
  const property = fc.property(anyTextArbitrary, text => {
    fc.pre(!LONG_DECIMAL.test(text))
    expect(formatLine(text, { servings: 4, units: 'original' })).toEqual({ ingredient: text, step: text })
  })
  fc.assert(property, RUN_OPTIONS)
})

test.each(['imperial', 'metric'])('an unscaled %s line comes back as written', units => {
  const fragments = [...NEUTRAL_FRAGMENTS, ...FRAGMENTS_BY_SYSTEM[units]]
  const property = fc.property(createTextArbitrary(fragments), servingsArbitrary, (text, servings) => {
    fc.pre(!LONG_DECIMAL.test(text))
    expect(formatLine(text, { baseServings: servings, servings, units })).toEqual({ ingredient: text, step: text })
  })
  fc.assert(property, RUN_OPTIONS)
})

/** Counts token reads, a measure of parsing work that does not depend on the machine. */
function countTokenReads(text) {
  let readCount = 0
  const tokens = new Proxy(tokenizeText(text), {
    get(target, key) {
      readCount++
      return target[key]
    },
  })
  const line = { text, tokens, isDrink: false }
  findIngredientAmounts(line, { startIndex: 0, leadIndex: 0 })
  findStepAmounts(line, new Map([['egg', parseIngredient('3 eggs')]]))
  findTemperatures(tokens, 'F')
  findTimers(tokens)
  return readCount
}

test('parsing work grows linearly with the length of a repetitive line', () => {
  const fragmentArbitrary = fc.constantFrom(...NEUTRAL_FRAGMENTS, ...FRAGMENTS_BY_SYSTEM.imperial)
  const property = fc.property(fc.array(fragmentArbitrary, { maxLength: 3 }), fragments => {
    const pattern = `1 ${fragments.join(' ')} `
    const halfLine = pattern.repeat(Math.floor(MAX_LINE_LENGTH / pattern.length / 2))
    expect(countTokenReads(halfLine + halfLine) / countTokenReads(halfLine)).toBeLessThan(2.3)
  })
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 15 })
})
