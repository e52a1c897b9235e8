import * as fc from 'fast-check'

import { tokenizeText } from '../text/tokenizeText'
import { findFoods } from './findFoods'
import { getFood, getFoodLineage, isKindOf, listFoods } from './foodTable'

function findFoodIds(text) {
  return findFoods(tokenizeText(text)).map(match => match.food.id)
}

describe('findFoods', () => {
  test('gives the token range of each match', () => {
    expect(findFoods(tokenizeText('2 tbsp extra-virgin olive oil and salt'))).toMatchObject([
      { food: { id: 'extra virgin olive oil' }, startIndex: 2, endIndex: 7 },
      { food: { id: 'salt' }, startIndex: 8, endIndex: 9 },
    ])
  })

  test.each([
    ['JALAPEÑOS', 'jalapeno'],
    ['cre\u0300me frai\u0302che', 'creme fraiche'],
    ['za’atar', 'zaatar'],
    ["goat's\u00a0cheese", 'goat cheese'],
    ['anchovies', 'anchovy'],
    ['bay leaves', 'bay leaf'],
    ['chapatis', 'chapati'],
    ['half-and-half', 'half and half'],
    ['half & half', 'half and half'],
  ])('ignores case, accents, punctuation and number in %s', (text, expectedId) => {
    expect(findFoodIds(text)).toEqual([expectedId])
  })

  test.each([
    ['coriander leaves', 'cilantro'],
    ['aubergine', 'eggplant'],
    ['capsicum', 'bell pepper'],
    ['besan', 'chickpea flour'],
    ['groundnut oil', 'peanut oil'],
    ['soya milk', 'soy milk'],
  ])('resolves %s to its US name', (text, expectedId) => {
    expect(findFoodIds(text)).toEqual([expectedId])
  })

  test.each([
    ['cream of tartar', 'cream of tartar'],
    ['red wine vinegar', 'red wine vinegar'],
    ['cheddar cheese', 'cheddar'],
    ['tuna steaks', 'tuna'],
    ['3 cloves garlic', 'garlic'],
  ])('reads %s as one food', (text, expectedId) => {
    expect(findFoodIds(text)).toEqual([expectedId])
  })

  test.each([
    ['coconut, milk', ['coconut', 'milk']],
    ['peanuts - butter', ['peanut', 'butter']],
  ])('does not join words across the punctuation in "%s"', (text, expectedIds) => {
    expect(findFoodIds(text)).toEqual(expectedIds)
  })

  test('leaves a shared word to the later name', () => {
    expect(findFoodIds('basmati rice flour')).toEqual(['basmati rice', 'rice flour'])
  })

  test.each([
    ['kidney or pinto beans', ['kidney bean', 'pinto bean']],
    ['whole or oat milk', ['whole milk', 'oat milk']],
    ['all-purpose or almond flour', ['all purpose flour', 'almond flour']],
    ['butter or olive oil', ['butter', 'olive oil']],
    ['sherry or rice vinegar', ['sherry', 'rice vinegar']],
  ])('reads both alternatives of "%s"', (text, expectedIds) => {
    expect(findFoodIds(text)).toEqual(expectedIds)
  })

  test.each([
    ['lionfish', 'fish'],
    ['Teewurst', 'sausage'],
    ['spoonbread', 'bread'],
  ])('reads the unlisted compound %s as its last part', (text, expectedId) => {
    expect(findFoodIds(text)).toEqual([expectedId])
  })

  test.each(['potato masher', 'butter knife', 'plastic wrap', 'muffin tins', 'walnut-size balls', 'constructor', ''])(
    'finds no food in "%s"',
    text => {
      expect(findFoodIds(text)).toEqual([])
    },
  )

  test('returns ordered ranges that never overlap', () => {
    const words = fc.oneof(
      fc.constantFrom(...listFoods().map(food => food.id)),
      fc.constantFrom('or', '/', '-', 'whole'),
    )
    fc.assert(
      fc.property(fc.array(words), items => {
        const bounds = findFoods(tokenizeText(items.join(' '))).flatMap(match => [match.startIndex, match.endIndex])
        expect(bounds).toEqual([...bounds].sort((first, second) => first - second))
      }),
      { seed: 11, numRuns: 500 },
    )
  })
})

test('getFoodLineage lists a food and then its ancestors', () => {
  expect(getFoodLineage(getFood('stilton')).map(food => food.id)).toEqual(['stilton', 'blue cheese', 'cheese'])
})

test.each([
  ['whole milk', true],
  ['oat milk', false],
])('isKindOf(%s, milk) is %s', (id, expected) => {
  expect(isKindOf(getFood(id), 'milk')).toBe(expected)
})

test('getFood returns null for an unknown id', () => {
  expect(getFood('constructor')).toBeNull()
})
