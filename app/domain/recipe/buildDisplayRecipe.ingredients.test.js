import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { buildDisplayRecipe } from './buildDisplayRecipe'

function formatIngredient({ text, servings, units, ...recipeFields }) {
  const recipe = parseTestRecipe({ ...recipeFields, ingredients: [text] })
  return buildDisplayRecipe(recipe, { servings, units }).parts[0].ingredients[0].text
}

// Recipes serve 4 unless a case sets `baseServings`.
test.each([
  { text: '1 1/2 cups flour', servings: 8, units: 'imperial', expected: '3 cups flour' },
  { text: '1 1/2 cups flour', servings: 8, units: 'metric', expected: '720 ml flour' },
  { text: '1 cup milk', servings: 8, units: 'imperial', expected: '2 cups milk' },
  { text: '2 cups milk', servings: 1, units: 'imperial', expected: '1/2 cup milk' },
  { text: '3⁄4 cup oats', servings: 8, units: 'imperial', expected: '1 1/2 cups oats' },
  { text: '⅔ cup tahini', servings: 12, units: 'imperial', expected: '2 cups tahini' },
  { text: '2 and 3/4 cups stock', servings: 8, units: 'imperial', expected: '5 1/2 cups stock' },
  { text: '1-1/2 cups sugar', servings: 8, units: 'imperial', expected: '3 cups sugar' },
  { text: '1 T honey', servings: 4, units: 'metric', expected: '15 ml honey' },
  { text: '250g dark chocolate', servings: 8, units: 'metric', expected: '500g dark chocolate' },
  { text: '1/2 cup plus 1 tbsp cream', servings: 8, units: 'imperial', expected: '1 cup plus 2 tbsp cream' },
  { text: '225g/8oz leeks', servings: 8, units: 'metric', expected: '450g leeks' },
  { text: '¼–½ tsp mace', servings: 8, units: 'imperial', expected: '1/2–1 tsp mace' },
  { text: '1,25 l water', servings: 8, units: 'metric', expected: '2.5 l water' },
  { text: '1,000 g flour', servings: 2, units: 'metric', expected: '500 g flour' },
  { text: '1/4 tsp cayenne', baseServings: 8, servings: 1, units: 'imperial', expected: '1 pinch cayenne' },
  { text: '1/4 cup oil', servings: 1, units: 'imperial', expected: '1 tbsp oil' },
  { text: '500 g flour', baseServings: 3, servings: 4, units: 'metric', expected: '665 g flour' },
  { text: '12 g salt', servings: 8, units: 'metric', expected: '24 g salt' },
  { text: '1 bay leaf', servings: 12, units: 'imperial', expected: '3 bay leaves' },
  { text: '2 peaches', servings: 2, units: 'imperial', expected: '1 peach' },
  { text: '1 large egg, beaten', servings: 8, units: 'imperial', expected: '2 large eggs, beaten' },
  { text: '1 clove garlic', servings: 12, units: 'imperial', expected: '3 cloves garlic' },
  { text: '1 garlic clove, minced', servings: 8, units: 'imperial', expected: '2 garlic cloves, minced' },
  { text: '6 cloves', servings: 2, units: 'imperial', expected: '3 cloves' },
  { text: '2 lb carrots', servings: 2, units: 'imperial', expected: '1 lb carrots' },
  { text: '1 1/2 lb lamb', servings: 4, units: 'metric', expected: '680 g lamb' },
  { text: '1 oz Parmesan', servings: 4, units: 'metric', expected: '30 g Parmesan' },
  { text: '2 oz gin', kind: 'drink', servings: 4, units: 'metric', expected: '60 ml gin' },
  { text: '3/4 oz lime juice', kind: 'drink', servings: 4, units: 'metric', expected: '22.5 ml lime juice' },
  { text: '45 ml rum', kind: 'drink', servings: 4, units: 'imperial', expected: '1 1/2 oz rum' },
  { text: 'salt to taste', servings: 8, units: 'metric', expected: 'salt to taste' },
  { text: '1/4 oz instant yeast', servings: 4, units: 'metric', expected: '7 g instant yeast' },
  { text: '5 g curing salt', servings: 2, units: 'metric', expected: '2.5 g curing salt' },
  { text: '1/4 tsp baking soda', servings: 4, units: 'metric', expected: '1/4 tsp baking soda' },
  { text: '1 (14 oz) can tomatoes', servings: 8, units: 'imperial', expected: '2 (14 oz) cans tomatoes' },
  { text: '1 cup (2 sticks) butter', servings: 8, units: 'imperial', expected: '2 cups (4 sticks) butter' },
  { text: 'Juice of 1 lemon', servings: 8, units: 'imperial', expected: 'Juice of 2 lemons' },
  { text: '1 cup 2% milk', servings: 8, units: 'imperial', expected: '2 cups 2% milk' },
  {
    text: '2 lb beef chuck, cut into 1-inch cubes',
    servings: 8,
    units: 'imperial',
    expected: '4 lb beef chuck, cut into 1-inch cubes',
  },
  { text: '200 g 00 flour', servings: 8, units: 'metric', expected: '400 g 00 flour' },
  { text: '0.5 kg potatoes', servings: 2, units: 'metric', expected: '250 g potatoes' },
])('shows $text for $servings in $units as $expected', ({ expected, ...input }) => {
  expect(formatIngredient(input)).toBe(expected)
})

describe.each([
  [
    'number agreement',
    [
      ['1 leg of goat', 8, 'imperial', '2 legs of goat'],
      ['1 quince or pear', 8, 'imperial', '2 quinces or pears'],
      ['1 ham or beef stock cube', 8, 'imperial', '2 ham or beef stock cubes'],
      ['1 duck egg white', 8, 'imperial', '2 duck egg whites'],
      ['1 turnip thinly sliced', 8, 'imperial', '2 turnips thinly sliced'],
      ['an apricot', 12, 'imperial', '3 apricots'],
      ['1 or 2 figs', 12, 'imperial', '3 to 6 figs'],
      ['3 dashes bitters', 2, 'imperial', '2 dashes bitters'],
    ],
  ],
  [
    'sizes',
    [
      ['400g tin hominy', 8, 'metric', '2 x 400g tins hominy'],
      ['400 ml can kefir', 8, 'imperial', '2 x 13 1/2 oz cans kefir'],
      ['Two 400g tins hominy', 2, 'metric', '1 x 400g tin hominy'],
      ['4 quarter-pound patties', 2, 'metric', '2 x 115 g patties'],
      ['1 can (15 oz) hominy', 8, 'imperial', '2 cans (15 oz) hominy'],
      ['1 15-ounce can hominy', 6, 'imperial', '1 1/2 x 15-ounce cans hominy'],
      ['1 15-ounce can hominy', 8, 'metric', '2 x 425 g cans hominy'],
      ['1 8 oz. can hominy', 4, 'metric', '1 x 225 g can hominy'],
      ['1 - 8 oz. sour cream', 8, 'imperial', '2 - 8 oz. sour cream'],
      ['2-8 oz cream cheese', 8, 'imperial', '4-8 oz cream cheese'],
      ['1 - 3 lb. chicken', 8, 'imperial', '2 - 3 lb. chickens'],
      ['2-15 oz cans hominy', 3, 'imperial', '1 1/2 x 15 oz cans hominy'],
      ['2-5 lb brisket', 8, 'imperial', '4-10 lb brisket'],
      ['1 T. 10x sugar', 12, 'imperial', '3 T. 10x sugar'],
      ['1 cup powdered sugar (10X)', 8, 'imperial', '2 cups powdered sugar (10X)'],
      ['2x chicken breasts', 8, 'imperial', '4x chicken breasts'],
      ['6 qt. Crock Pot', 12, 'metric', '6 qt. Crock Pot'],
      ['2 cups tuna casserole', 8, 'imperial', '4 cups tuna casserole'],
      ['2-inch piece turmeric', 8, 'imperial', '2 x 2-inch pieces turmeric'],
      ['2 trout, about 12 oz each', 8, 'imperial', '4 trout, about 12 oz each'],
      ['4 hake fillets (6 oz)', 8, 'imperial', '8 hake fillets (6 oz)'],
      ['1 quince, cut into 8 wedges', 8, 'imperial', '2 quinces, cut into 8 wedges'],
      ['1 lb 80/20 beef', 8, 'imperial', '2 lb 80/20 beef'],
      ['1 lb prawns (16/20)', 8, 'imperial', '2 lb prawns (16/20)'],
    ],
  ],
  [
    'counts without a number',
    [
      ['a pinch of mace', 8, 'imperial', 'a pinch of mace'],
      ['a pinch of mace', 100, 'imperial', '25 pinches of mace'],
      ['Pinch of mace', 1, 'imperial', 'Pinch of mace'],
      ['Large pinch mace', 12, 'imperial', '3 large pinches mace'],
      ['A small handful of lovage', 8, 'imperial', '2 small handfuls of lovage'],
      ['Can of hominy', 2, 'imperial', '1/2 can of hominy'],
      ['Thumb-sized piece of galangal', 8, 'imperial', '2 thumb-sized pieces of galangal'],
      ['Juice of a bergamot', 8, 'imperial', 'Juice of 2 bergamots'],
      ['Glass noodles', 8, 'imperial', 'Glass noodles'],
      ['Sprigs of savory', 8, 'imperial', 'Sprigs of savory'],
    ],
  ],
  [
    'lengths',
    [
      ['1 inch galangal', 8, 'imperial', '2 inches galangal'],
      ['2 inches galangal', 1, 'imperial', '1/2 inch galangal'],
      ['5cm/2in galangal', 2, 'metric', '2.5cm/1in galangal'],
      ['9-inch tart shell', 8, 'imperial', '2 x 9-inch tart shells'],
    ],
  ],
  [
    'further amounts in a line',
    [
      ['2 quinces (about 1 pound)', 8, 'imperial', '4 quinces (about 2 pounds)'],
      ['1 envelope (2 1/4 tsp) yeast', 8, 'imperial', '2 envelopes (1 1/2 tbsp) yeast'],
      ['1 tbsp lovage, or 1 tsp dried', 8, 'imperial', '2 tbsp lovage, or 2 tsp dried'],
      ['2 tbsp yuzu juice (from 1 fruit)', 8, 'imperial', '4 tbsp yuzu juice (from 2 fruits)'],
    ],
  ],
  [
    'two-part amounts',
    [
      ['1 lb 2 oz mutton', 8, 'imperial', '2 lb 4 oz mutton'],
      ['1 lb 8 oz mutton', 8, 'imperial', '3 lb mutton'],
      ['1 lb 2 oz mutton', 2, 'imperial', '9 oz mutton'],
      ['1/2 cup plus 1 tbsp kefir', 4, 'metric', '135 ml kefir'],
    ],
  ],
  [
    "the author's figures in both systems",
    [
      ['1 cup (120 g) spelt', 4, 'imperial', '1 cup (120 g) spelt'],
      ['1 cup (120 g) spelt', 4, 'metric', '120 g spelt'],
      ['1 cup (120 g) spelt', 8, 'imperial', '2 cups spelt'],
      ['1 cup spelt (120 g), sifted', 8, 'metric', '240 g spelt, sifted'],
      ['1 cup spelt ((120 g) or rye)', 8, 'metric', '240 g spelt (or rye)'],
      ['2 quinces (8 ounces; 225 g)', 8, 'metric', '4 quinces (450 g)'],
      ['175g/6oz samphire', 4, 'imperial', '6oz samphire'],
      ['4 tbsp (1/2 stick/56 g) butter', 8, 'imperial', '1/2 cup (1 stick) butter'],
    ],
  ],
  [
    'conversion',
    [
      ['225 g samphire', 4, 'imperial', '8 oz samphire'],
      ['1 kg mutton', 4, 'imperial', '2 1/4 lb mutton'],
      ['480 ml kefir', 4, 'imperial', '2 cups kefir'],
      ['20 ml kefir', 4, 'imperial', '4 tsp kefir'],
      ['2 g curing salt', 4, 'imperial', '2 g curing salt'],
      ['2-3 lb mutton', 4, 'metric', '905-1360 g mutton'],
      ['5 cups whey', 4, 'metric', '1.2 l whey'],
      ['1 oz. Comté', 4, 'metric', '30 g Comté'],
      ['1 stick salted butter', 4, 'metric', '115 g salted butter'],
      ['1 stick rhubarb', 4, 'metric', '1 stick rhubarb'],
      ['2 heaped tbsp miso', 4, 'metric', '30 ml (heaped) miso'],
      ['1 cup whey (110°F)', 4, 'metric', '240 ml whey (43°C)'],
    ],
  ],
])('%s', (_, cases) => {
  test.each(cases)('shows %j for %d in %s as %j', (text, servings, units, expected) => {
    expect(formatIngredient({ text, servings, units })).toBe(expected)
  })
})
