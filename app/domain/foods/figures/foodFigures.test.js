import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { getFood } from '../foodTable'
import { FIGURE_TABLES_BY_FORM } from './data'
import { findFigures, getRowsById, NUTRIENT_NAMES } from './figureTable'
import { getFoodFigures, getGramsPerCup, getGramsPerPiece } from './foodFigures'

const entries = Object.keys(FIGURE_TABLES_BY_FORM).flatMap(form =>
  [...getRowsById(form).keys()].map(key => ({ form, id: key.replace('*', '') })),
)

test('every row is keyed by ids of the food table', () => {
  expect(entries.filter(({ id }) => !getFood(id))).toEqual([])
})

test('no food has two rows for one form', () => {
  const rows = Object.values(FIGURE_TABLES_BY_FORM)
    .flat()
    .flatMap(table => table.trim().split('\n'))
  const idCount = rows.flatMap(row => row.split('|')[0].split(',')).length
  expect(new Set(entries.map(({ form, id }) => `${form} ${id}`)).size).toBe(idCount)
})

test('every row has an NDB number, each nutrient and positive weights', () => {
  const isValid = ({ ndbNumber, nutrients, gramsByMeasure }) =>
    /^\d{5}$/.test(ndbNumber) &&
    nutrients.filter(value => value >= 0).length === NUTRIENT_NAMES.length &&
    [...gramsByMeasure.values()].every(grams => grams > 0)
  expect(entries.filter(({ form, id }) => !isValid(findFigures(getFood(id), form)))).toEqual([])
})

test.each([
  ['all-purpose flour', 125],
  ['dark brown sugar', 220],
  ['sifted powdered sugar', 100],
  ['powdered sugar, sifted', 120],
  ['grated carrot', 110],
  ['basmati rice', 185],
  ['cooked basmati rice', 158],
  ['rice, cooked until tender', 185],
  ['dried chickpeas', 200],
  ['shredded chicken', 140],
  ['cumin powder', 96],
  ['Morton kosher salt', 245],
])('a cup of %s weighs %d g', (name, expected) => {
  expect(getGramsPerCup(parseIngredientLine(`1 cup ${name}`))).toBe(expected)
})

test.each(['curing salt', 'french fried onions', 'cooked millet', 'freeze-dried raspberries', 'peach puree', 'gravel'])(
  '%s takes no figures from another food',
  name => {
    expect(getFoodFigures(parseIngredientLine(`1 cup ${name}`))).toBeNull()
  },
)

test.each([
  ['1 onion', null, 110],
  ['1 large onion', null, 150],
  ['1 onion, cut into large chunks', null, 110],
  ['1 Granny Smith apple', null, 182],
  ['1 clove garlic', 'clove', 3],
  ['1 salmon fillet', 'fillet', 170],
  ['1 bag onions', 'bag', null],
])('the piece in %j with the unit %s weighs %s g', (text, unitName, expected) => {
  expect(getGramsPerPiece(parseIngredientLine(text), unitName)).toBe(expected)
})
