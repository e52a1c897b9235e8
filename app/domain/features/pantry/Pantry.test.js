import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { Pantry } from './Pantry'
import { parseFoodNames } from './parseFoodNames'
import { listRequirements } from './requirements'

function listMissingNames(text, ingredients) {
  const pantry = new Pantry({ foodNames: parseFoodNames(text) })
  return pantry.compareRequirements(listRequirements(parseTestRecipe({ ingredients }))).missingNames
}

test.each([
  ['2 Leeks, tinned tomatoes and feta', ['leek', 'canned tomato', 'feta']],
  ['eggs milk flour', ['egg', 'milk', 'flour']],
  ['aubergines;\npeppers,,', ['eggplant', 'bell pepper']],
  ['half a cabbage, no onions', ['cabbage']],
  ['brocoli, Zorblax', ['broccoli', 'zorblax']],
  [' , 42', []],
])('%j names %j', (text, expected) => {
  expect(parseFoodNames(text)).toEqual(expected)
})

test.each([
  ['chicken', '4 boneless chicken thighs'],
  ['cheddar', '1 cup grated cheese'],
  ['pasta', '1 lb spaghetti'],
  ['lemons', 'Juice of 1 lemon'],
  ['lemons', '2 tbsp lemon juice'],
  ['eggs', '2 egg yolks'],
  ['margarine', '2 tbsp butter or margarine'],
  ['stock', '2 cups chicken broth'],
  ['courgettes', '2 zucchini'],
  ['zorblax', '1 cup Zorblax'],
])('"%s" supplies "%s"', (text, line) => {
  expect(listMissingNames(text, [line])).toEqual([])
})

test.each([
  ['chicken', '2 cups chicken stock', 'chicken stock'],
  ['chicken breast', '4 chicken thighs', 'chicken thigh'],
  ['pork', '4 slices bacon', 'bacon'],
  ['bacon', '1 lb pork', 'pork'],
  ['onions', '1 tsp onion powder', 'onion powder'],
  ['milk', '1 cup coconut milk', 'coconut milk'],
  ['sour cream', '1 cup cream', 'cream'],
  ['carrots', '2 carrots, 1 onion', 'onion'],
])('"%s" does not supply "%s"', (text, line, expected) => {
  expect(listMissingNames(text, [line])).toEqual([expected])
})

test('the zest and the juice of a fruit are one missing item', () => {
  expect(listMissingNames('rice', ['1 tsp lemon zest', '2 tbsp lemon juice'])).toEqual(['lemon'])
})

test('headings, optional lines, water and staples are not missing', () => {
  const ingredients = ['# Sauce', 'Capers, optional', '1 cup warm water', 'Kosher salt and black pepper']

  expect(listMissingNames('rice', ingredients)).toEqual([])
})
