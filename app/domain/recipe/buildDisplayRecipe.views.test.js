import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { buildDisplayRecipe } from './buildDisplayRecipe'
import { formatDisplayLine } from './formatDisplayLine'

/** Returns the first part of a recipe for 4, scaled by `factor`. */
function buildPart({ factor = 1, units, ...fields }) {
  return buildDisplayRecipe(parseTestRecipe(fields), { servings: 4 * factor, units }).parts[0]
}

function formatIngredient(text, { otherLines = [], ...options }) {
  return formatDisplayLine(buildPart({ ...options, ingredients: [text, ...otherLines] }).ingredients[0])
}

describe.each([
  [
    'original',
    [
      ['1½ cups (188 g) flour', 1, '1½ cups (188 g) flour'],
      ['1 1/2 cups (188 g) flour', 2, '3 cups (376 g) flour'],
      ['225g/8oz leeks', 0.5, '115g/4oz leeks'],
      ['0.33333334326744 cup sugar', 1, '1/3 cup sugar'],
      ['1.6666666269302 onions', 1, '1 2/3 onions'],
      ['1.500 g flour', 1, '1.500 g flour'],
      ['100 g pasta per person', 3, '100 g pasta per person'],
      ['1 egg per serving', 0.5, '1 egg per serving'],
      ['1 tsp salt per pound of meat', 3, '1 tsp salt per pound of meat'],
      ['1 tsp salt per 500 g meat', 2, '2 tsp salt per 1 kg meat'],
      ['8 tortillas - 2 per person', 2, '16 tortillas - 2 per person'],
      ['1 tsp salt as per taste', 2, '2 tsp salt as per taste'],
      ['1 cup rice cooked per package directions', 2, '2 cups rice cooked per package directions'],
    ],
  ],
  [
    'imperial',
    [
      ['1 1/2 Tbsp. oil', 0.5, '2 1/4 tsp oil'],
      ['1/4 cup oil', 0.5, '2 tbsp oil'],
      ['1/3 cup oil', 0.5, '2 tbsp plus 2 tsp oil'],
      ['3/4 cup oil', 0.5, '6 tbsp oil'],
      ['2 teaspoons vanilla', 3, '2 tablespoons vanilla'],
      ['1 tsp salt', 24, '1/2 cup salt'],
      ['6 tablespoons butter', 3, '1 cup plus 2 tablespoons butter'],
      ['2 tbsp oil', 25, '3 cups plus 2 tbsp oil'],
      ['20 oz ground beef', 3, '3 3/4 lb ground beef'],
      ['12 ounces pasta', 3, '2 1/4 pounds pasta'],
      ['3/4 lb pasta', 0.5, '6 oz pasta'],
      ['1 quart stock', 0.5, '2 cups stock'],
      ['1-2 tsp honey', 3, '1-2 tbsp honey'],
      ['2-4 tbsp water', 2, '1/4-1/2 cup water'],
      ['150 ml milk', 1, '2/3 cup milk'],
      ['400 g leeks', 1, '14 oz leeks'],
      ['10 g salt', 1, '≈1 1/2 tsp salt'],
      ['7 g instant yeast', 1, '≈2 1/4 tsp instant yeast'],
      ['30 g butter', 1, '1 oz butter'],
      ['15 g dark chocolate', 1, '1/2 oz dark chocolate'],
      ['5 g samphire', 1, '5 g samphire'],
      ['3 eggs', 0.5, '1 1/2 eggs (use 1 egg plus about 5 tsp beaten egg)'],
      ['3 hard-boiled eggs', 0.5, '1 1/2 hard-boiled eggs'],
    ],
  ],
  [
    'metric',
    [
      ['1 1/2 tbsp chopped parsley', 1, '25 ml chopped parsley'],
      ['7-8 lb brisket', 3, '9.53-10.89 kg brisket'],
      ['375 g flour', 3, '1125 g flour'],
      ['1 tsp cumin', 3, '3 tsp cumin'],
      ['2 tsp cumin', 6, '60 ml cumin'],
      ['12 oz beer', 1, '360 ml beer'],
      ['1 (12 oz) can of cola', 1, '1 (360 ml) can of cola'],
      ['14 oz sweetened condensed milk', 1, '395 g sweetened condensed milk'],
      ['15 oz pumpkin puree', 1, '425 g pumpkin puree'],
      ['2 oz ground coffee', 1, '55 g ground coffee'],
      ['1 egg', 0.5, '1/2 egg (use about 25 g beaten egg)'],
      ['3 egg whites', 1.5, '4 1/2 egg whites (use 4 egg whites plus about 17 g beaten egg white)'],
    ],
  ],
  [
    'weight',
    [
      ['1 cup butter', 1, '≈225 g butter'],
      ['1 1/2 cups flour', 2, '≈375 g flour'],
      ['1 packed cup brown sugar', 1, '≈220 g brown sugar'],
      ['1 cup sliced onion', 1, '≈115 g sliced onion'],
      ['1 cup chopped onion', 1, '≈160 g chopped onion'],
      ['1/2 cup popcorn kernels', 1, '≈100 g popcorn kernels'],
      ['500 ml water', 1, '≈500 g water'],
      ['1 cup (140 g) flour', 1, '140 g flour'],
      ['1 cup (4 oz) flour', 1, '115 g flour'],
      ['1 cup (2 sticks; 226g) butter', 1, '226g butter'],
      ['1 cup (240 ml) milk', 1, '≈245 g milk'],
      ['2 cups flour, about 300 g', 1, '≈300 g flour, about 300 g'],
      ['1 cup flour, plus 2 tbsp for dusting', 1, '≈125 g flour, plus ≈16 g for dusting'],
      ['1 cup honey or 1 cup sugar', 1, '≈340 g honey or ≈200 g sugar'],
      ['1 cup honey or sugar', 1, '240 ml honey or sugar'],
      ['1 tbsp each salt and cumin', 1, '15 ml each salt and cumin'],
      ['4 tsp baking powder', 1, '4 tsp baking powder'],
      ['1 tbsp sugar', 0.5, '1 1/2 tsp sugar'],
      ['2 eggs', 1, '2 eggs'],
      ['1 cup samphire', 1, '240 ml samphire'],
      ['1 cup dried strawberries', 1, '240 ml dried strawberries'],
      ['2 tbsp banana powder', 1, '30 ml banana powder'],
      ['2 heaped tbsp flour', 1, '30 ml (heaped) flour'],
      ['1 (400 ml) can coconut milk', 1, '1 (400 ml) can coconut milk'],
    ],
  ],
])('the %s view', (units, cases) => {
  test.each(cases)('shows %j times %d as %j', (text, factor, expected) => {
    expect(formatIngredient(text, { factor, units })).toBe(expected)
  })
})

test.each([
  ['Add 1/2 cup of the flour.', 'Add ≈70 g of the flour.'],
  ['Stir in 2 tbsp sugar.', 'Stir in ≈25 g sugar.'],
  ['Stir in the rest of the sugar (1/4 cup).', 'Stir in the rest of the sugar (≈50 g).'],
  ['Add 1/4 cup lemon juice.', 'Add ≈60 g lemon juice.'],
  ['Fold in 1 cup of the flour mixture.', 'Fold in 240 ml of the flour mixture.'],
])('the weight view shows the step %j as %j', (text, expected) => {
  const ingredients = ['1 cup (140 g) flour', '1 cup sugar', '2 lemons']
  expect(formatDisplayLine(buildPart({ units: 'weight', ingredients, steps: [text] }).steps[0])).toBe(expected)
})

test('the weight view leaves the liquids of a drink in milliliters', () => {
  expect(formatIngredient('3/4 oz lime juice', { units: 'weight', kind: 'drink' })).toBe('22.5 ml lime juice')
})

test('as written, many tablespoons in a metric recipe become milliliters and not cups', () => {
  expect(formatIngredient('3 tbsp oil', { factor: 3, units: 'original', otherLines: ['200 g flour'] })).toBe(
    '135 ml oil',
  )
})

test.each([
  ['1 pint milk', { otherLines: ['225g plain flour'] }, '570 ml milk'],
  ['1 pint milk', { otherLines: ['225g plain flour', '1 cup sugar'] }, '480 ml milk'],
  ['1 pint milk', { sourceUrl: 'https://cook.example.co.uk/custard' }, '570 ml milk'],
  ['1 pint milk', { sourceUrl: 'https://example.com/recipes.uk' }, '480 ml milk'],
  ['2 tbsp oil', { sourceUrl: 'https://example.com.au/salad' }, '40 ml oil'],
  ['2 tbsp oil', { sourceUrl: 'https://cook.example.co.uk/salad' }, '30 ml oil'],
])('%j with %j is %j', (text, fields, expected) => {
  expect(formatIngredient(text, { ...fields, units: 'metric' })).toBe(expected)
})

test.each([
  [3, '3 tsp oil'],
  [8, '2 tbsp oil'],
])('%d teaspoons in an Australian recipe read %j', (factor, expected) => {
  expect(formatIngredient('1 tsp oil', { factor, units: 'original', sourceUrl: 'https://example.com.au/' })).toBe(
    expected,
  )
})

test('an amount before "per package directions" in a step scales', () => {
  const fields = { ingredients: ['1 cup rice'], steps: ['Cook 1 cup rice per package directions.'] }

  const [step] = buildPart({ ...fields, factor: 2, units: 'original' }).steps

  expect(step.text).toBe('Cook 2 cups rice per package directions.')
})
