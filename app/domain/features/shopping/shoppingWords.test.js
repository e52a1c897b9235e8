import { FOOD_FAMILIES, getFood } from '../../foods/findFoods'
import { getAisle } from './aisles'
import { IMPLIED_WORDS_BY_FOOD_ID, SOFT_HERB_IDS, SYNONYMOUS_FOOD_IDS } from './shoppingWords'

test('every food id in the word lists is in the lexicon', () => {
  const foodIds = [...SYNONYMOUS_FOOD_IDS, ...SOFT_HERB_IDS, ...IMPLIED_WORDS_BY_FOOD_ID.keys()]

  expect(foodIds.filter(id => getFood(id) === null)).toEqual([])
})

test('every family of the lexicon has an aisle', () => {
  expect(FOOD_FAMILIES.filter(family => getAisle({ food: { family }, terms: [] }) === 'Other')).toEqual([])
})
