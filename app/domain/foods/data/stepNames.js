import { createListMap } from '../../text/wordLists'

/** What a step may call any kind of a food, although its line lacks the word: a poblano is "the pepper". */
export const STEP_NAMES_BY_FOOD_ID = createListMap({
  'bell pepper': 'pepper',
  chile: 'pepper',
  garlic: 'clove',
  citrus: 'zest',
  'coleslaw mix': 'cabbage',
  craisin: 'cranberry',
  'dumpling wrapper': 'wrapper',
  'wonton wrapper': 'wrapper',
  'rice paper': 'wrapper',
  'sparkling wine': 'bubbly, fizz',
})

/** Foods that a cook makes in passing, each with the foods that it can be made from. */
export const SOURCE_IDS_BY_FOOD_ID = createListMap({
  'brown butter': 'butter',
  'whipped cream': 'cream',
  'egg wash': 'egg',
  ghee: 'butter',
  'simple syrup': 'sugar',
  'caramel sauce': 'sugar',
  'coconut cream': 'coconut milk',
  crouton: 'bread',
  breadcrumb: 'bread',
  aquafaba: 'chickpea',
  gelatin: 'jello',
  burger: 'meat',
  'whipped topping': 'cream',
  meringue: 'egg',
  'mashed potato': 'potato',
  'oat flour': 'oat',
  'almond flour': 'almond',
  mirepoix: 'celery',
  'pork rind': 'pork',
  popcorn: 'corn',
  espresso: 'coffee',
})

/**
 * Words that name another food than usual: in a `drink`, when `counted` ("2 peppers") or when `spooned` into food
 * ("1 tsp soda").
 */
export const SENSES_BY_WORD = new Map([
  ['pepper', { counted: 'bell pepper' }],
  ['rye', { drink: 'rye whiskey' }],
  ['soda', { spooned: 'baking soda' }],
])
