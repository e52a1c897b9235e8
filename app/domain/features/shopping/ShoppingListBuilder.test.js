import * as fc from 'fast-check'

import { createRecipeText } from '../../../../test/recipes'
import { parseRecipe } from '../../recipe/parseRecipe'
import { groupByAisle, listAisles } from './aisles'
import { formatShoppingList } from './formatShoppingList'
import { listProductLines } from './productLines'
import { ShoppingListBuilder } from './ShoppingListBuilder'

const TODAY = '2027-03-10'

function buildItems(ingredients, { servings = 4, units = 'imperial', kind = 'food', purchases = [] } = {}) {
  const variant = { id: 'variant-1', recipeText: createRecipeText({ ingredients, steps: [], kind, servings: 4 }) }
  const source = { id: 'recipe-1', slot: null, isActive: true, recipes: [{ variant, servings }] }
  const builder = new ShoppingListBuilder()
  return builder.buildItems(builder.indexNeeds([source], TODAY), {
    purchases,
    typedItems: [],
    editsByKey: new Map(),
    units,
  })
}

function formatSharedText(ingredients, rules) {
  return formatShoppingList(groupByAisle(buildItems(ingredients), listAisles([])), () => rules)
}

function formatItems(items) {
  return items.map(({ name, amountText }) => (amountText ? `${name}: ${amountText}` : name)).sort()
}

test.each([
  [['2 tbsp butter', '1/4 cup butter, melted'], 'Butter: 3 oz'],
  [['1 stick butter', '1/4 cup softened butter'], 'Butter: 6 oz'],
  [['1 onion', '2 large onions, diced'], 'Onions: 3'],
  [['1/2 onion', '1/2 onion'], 'Onion: 1'],
  [['1 onion', '1/2 cup chopped onion'], 'Onions: 2'],
  [['2 cloves garlic', '3 garlic cloves, minced'], 'Garlic: 1 head'],
  [['3 cloves garlic', '1 tbsp minced garlic', '1 head garlic'], 'Garlic: 2 heads'],
  [['1 cup flour', '7 oz flour'], 'Flour: 12 oz'],
  [['1/4 cup lemon juice', '1 tbsp lemon zest'], 'Lemons: 2'],
  [['Juice of 2 limes', 'Zest of 2 limes', '1 lime, cut into wedges'], 'Limes: 3'],
  [['3 egg yolks', '2 egg whites', '1 egg'], 'Eggs: 4'],
  [['1 cup milk', '240 g milk'], 'Milk: 2 cups'],
  [['1 (8 oz) package cream cheese', '4 oz cream cheese'], 'Cream cheese: 2 packages (8 oz each)'],
  [['1 tsp cayenne', '1 pinch cayenne'], 'Cayenne: 1 tsp'],
  [['2 scallions', '3 spring onions'], 'Spring onions: 1 bunch'],
  [['1 cup chicken broth', '2 cups chicken stock'], 'Chicken broth: 3 cups'],
  [['1 tsp cumin', '2 tsp ground cumin'], 'Cumin: 1 tbsp'],
  [['4 oz cheddar', '4 oz grated cheddar cheese'], 'Cheddar cheese: 8 oz'],
  [['12 oz ground beef', '1 lb 4 oz beef mince'], 'Ground beef: 2 lb'],
  [['1 tbsp olive oil', 'Extra-virgin olive oil, to serve'], 'Extra virgin olive oil: 1 tbsp'],
  [['2 tbsp chopped parsley', '2 tbsp fresh parsley leaves'], 'Fresh parsley: 1 bunch'],
  [['1 (15-ounce) can chickpeas', '2 (15 oz) cans garbanzo beans'], 'Garbanzo beans: 3 cans (15 oz each)'],
  [['1 (14 oz) can tomatoes', '1 (28 oz) can tomatoes'], 'Tomatoes: 1 can (14 oz) + 1 can (28 oz)'],
  [['1 cup heavy cream or milk', '1 cup heavy cream'], 'Heavy cream: 2 cups'],
  [['1 cup chicken or vegetable stock', '1 cup chicken stock'], 'Chicken stock: 2 cups'],
  [['1 (14 oz) can tomatoes', '1 can tomatoes'], 'Tomatoes: 2 cans (14 oz each)'],
  [['1 (15 oz) can chickpeas', '400g tin chickpeas'], 'Chickpeas: 2 cans (15 oz each)'],
  [['2 tbsp butter', '2 tbsp soft unsalted butter'], 'Unsalted butter: 2 oz'],
  [['1 onion', '1 yellow onion'], 'Yellow onions: 2'],
  [['1 cup hot milk', '1 cup organic whole milk'], 'Organic whole milk: 2 cups'],
  [['1 cup flour', '1 cup King Arthur all-purpose flour'], 'King Arthur all-purpose flour: 9 oz'],
  [['1 cup hot chicken stock', '1 cup low-sodium chicken broth'], 'Low-sodium chicken broth: 2 cups'],
  [['2 hard-boiled eggs', '2 free-range eggs', '1 extra-large egg'], 'Free-range eggs: 5'],
  [['1 lb chicken breasts', '1 lb boneless, skinless chicken breasts'], 'Boneless, skinless chicken breasts: 2 lb'],
  [['1 tsp oregano', '1 tsp dried oregano'], 'Dried oregano: 2 tsp'],
  [['8 basil leaves', '2 tbsp chopped basil'], 'Fresh basil: 1 bunch'],
  [['8 oz spaghetti', '8 oz dried spaghetti'], 'Spaghetti: 1 lb'],
  [['8 oz broccoli', '8 oz broccoli florets'], 'Broccoli: 1 lb'],
  [['4 oz toasted walnuts', '4 oz walnut halves'], 'Walnuts: 8 oz'],
  [['1 cup rice', '3 cups cooked rice'], 'Rice: 13 oz'],
  [['1 dozen eggs', '2 large eggs'], 'Eggs: 14'],
  [['1\u00a0JALAPEÑO ', '2 jalapen\u0303os'], 'Jalapeños: 3'],
])('%j merge into "%s"', (ingredients, expected) => {
  expect(formatItems(buildItems(ingredients)).map(text => text.normalize())).toEqual([expected])
})

test.each([
  ['1 tbsp olive oil', '1 tbsp sesame oil'],
  ['1 tsp fresh thyme', '1 tsp dried thyme'],
  ['1 tsp thyme, fresh', '1 tsp thyme (dried)'],
  ['1 tbsp parsley', '1 tbsp dried parsley'],
  ['1 red onion', '1 yellow onion'],
  ['1 cup peas', '1 cup peas (frozen)'],
  ['2 tbsp butter, salted', '2 tbsp butter, unsalted'],
  ['1 lb tomatoes', '1 (14 oz) can tomatoes'],
  ['1 can diced tomatoes', '1 can whole tomatoes'],
  ['1 tsp grated ginger', '1 tsp ground ginger'],
  ['1 lb beef', '1 lb minced beef'],
  ['1 cup almonds', '1 cup sliced almonds'],
  ['1 cup rice', '250 g pouch cooked rice'],
  ['1 cup flour', '1 cup gluten-free flour'],
  ['1 cup milk', '1 cup oat milk'],
  ['2 tbsp butter', '2 tbsp Earth Balance butter'],
  ['8 oz dried tagliatelle', '8 oz fresh tagliatelle'],
  ['1 cup chocolate milk', '1 cup milk chocolate'],
  ['2 chicken thighs', '2 chicken breasts'],
  ['2 salmon fillets', '2 salmon steaks'],
  ['1 lb large shrimp', '1 lb small shrimp'],
  ['2 cinnamon sticks', '1 tsp cinnamon'],
  ['4 pork ribs', '1 lb pork'],
  ['3 cloves', '3 cloves garlic'],
  ['1 lemon', '1/2 cup bottled lemon juice'],
  ['1 lb pork', '1 lb pork (Boston) butt'],
  ['1 tsp zorblax', '1 tsp constructor'],
])('"%s" and "%s" stay apart', (first, second) => {
  expect(buildItems([first, second])).toHaveLength(2)
})

test.each([
  ['3 eggs', { servings: 6 }, 'Eggs: 5'],
  ['100 g pasta per person', { servings: 6, units: 'metric' }, 'Pasta: 600 g'],
  ['2 slices bacon per sandwich', {}, 'Bacon'],
  ['1 lemon', { servings: 1 }, 'Lemon: 1'],
  ['4 beef short ribs', { servings: 6 }, 'Beef short ribs: 6'],
  ['2 celery ribs', {}, 'Celery: 1 head'],
  ['8 cups sliced apples (about 7 apples)', {}, 'Apples: 7'],
  ['1 cup chopped onion (1 medium)', {}, 'Onion: 1'],
  ['1/4 cup lime juice (from 3 limes)', {}, 'Limes: 3'],
  ['1/2 cup chopped onion (or 3 shallots)', {}, 'Onion: 1'],
  ['2-3 carrots', {}, 'Carrots: 3'],
  ['1/4 + 1/8 teaspoon fine sea salt', { servings: 8 }, 'Fine sea salt: 3/4 tsp'],
  ['1 (14 oz) can coconut milk', { servings: 6 }, 'Coconut milk: 2 cans (14 oz each)'],
  ['1 pork shoulder (about 4 lb)', { servings: 6 }, 'Pork shoulder: 6 lb'],
  ['1/2 cup juice from about 3 lemons', {}, 'Lemons: 3'],
  ['2 plum (Roma) tomatoes', {}, 'Plum tomatoes: 2'],
  ['2 tbsp paprika', { units: 'metric' }, 'Paprika: 2 tbsp'],
  ['2 tbsp butter', { units: 'weight' }, 'Butter: 30 g'],
  ['450 g spaghetti', { units: 'original' }, 'Spaghetti: 450 g'],
  ['12 oz cauliflower rice', {}, 'Cauliflower rice: 12 oz'],
  ['440 g flour', {}, 'Flour: 1 lb'],
  ['6 cloves (2 tablespoons) garlic', {}, 'Garlic: 1 head'],
  ['Juice of 1 lemon', { servings: 8 }, 'Lemons: 2'],
  ['2 tbsp butter or 1 tbsp oil', { servings: 8 }, 'Butter: 2 oz'],
  ['1 1/2 cups milk', { units: 'metric' }, 'Milk: 360 ml'],
  ['4 lb potatoes', { units: 'metric' }, 'Potatoes: 1.8 kg'],
  ['1 cup (120 g) flour', { units: 'metric' }, 'Flour: 120 g'],
  ['450 g spaghetti', {}, 'Spaghetti: 1 lb'],
  ['2 oz gin', { kind: 'drink', units: 'metric' }, 'Gin: 60 ml'],
  ['1 large or 2 small onions', { servings: 8 }, 'Onions: 2'],
  ['1 cup chocolate chips (nut-free)', {}, 'Nut-free chocolate chips: 6 oz'],
  ['1 cup oats (certified gluten-free)', {}, 'Certified gluten-free oats: 4 oz'],
  ['2 cups measure for measure gluten-free flour', {}, 'Measure for measure gluten-free flour: 9 oz'],
  ['1 cup milk, non-dairy', {}, 'Non-dairy milk: 1 cup'],
  ['1 cup milk (oat)', {}, 'Oat milk: 1 cup'],
  ['1 cup nuts (walnuts, pecans)', {}, 'Nuts: 5 oz'],
  ['2 tbsp butter (or vegan butter)', {}, 'Butter: 2 tbsp'],
])('"%s" with %j is bought as "%s"', (ingredient, options, expected) => {
  expect(formatItems(buildItems([ingredient], options))).toEqual([expected])
})

test.each([
  ['Salt and freshly ground black pepper, to taste', ['Black pepper', 'Salt']],
  ['1 tsp each cumin and paprika', ['Cumin: 1 tsp', 'Paprika: 1 tsp']],
  ['To serve: rice (optional), lime wedges and cilantro', ['Fresh cilantro', 'Lime', 'Rice']],
  ['2 eggs plus 1 egg yolk', ['Eggs: 3']],
  ['1 cup flour, plus 2 tbsp for the chicken', ['Flour: 5 oz']],
  ['1/4 cup water mixed with 1 tbsp cornstarch', ['Cornstarch: 1 tbsp']],
  ['1 egg, beaten with 1 tbsp milk', ['Egg: 1', 'Milk: 1 tbsp']],
  ['2 tbsp butter, or replace with 1 tbsp oil', ['Butter: 2 tbsp']],
  ['Half and half, to serve', ['Half and half']],
  ['Oil, for frying the onions and peppers', ['Oil']],
  ['Pinch of salt, (if the butter is unsalted)', ['Salt']],
])('"%s" gives %j', (ingredient, expected) => {
  expect(formatItems(buildItems([ingredient]))).toEqual(expected)
})

test.each([
  '4 cups water',
  '1/2 cup lukewarm tap water',
  'Boiling water',
  '1 cup reserved pasta water',
  'Ice',
  '# Sauce',
])('"%s" is not shopped for', ingredient => expect(buildItems([ingredient])).toEqual([]))

test.each(['1 cup sparkling water', '1 tsp rose water', '2 cups stock or water', '1 can water chestnuts'])(
  '"%s" is shopped for',
  ingredient => expect(buildItems([ingredient])).toHaveLength(1),
)

test('what another part of the recipe makes is not shopped for', () => {
  const parts = [
    { name: 'Pesto', leadTimeMinutes: 0, ingredients: ['2 cups basil'], steps: [] },
    { name: 'Pasta', leadTimeMinutes: 0, ingredients: ['1 lb pasta', '1 batch pesto'], steps: [] },
  ]

  const texts = listProductLines(parseRecipe(createRecipeText({ title: 'Pasta with pesto', parts }))).map(
    line => line.text,
  )

  expect(texts).toEqual(['2 cups basil', '1 lb pasta'])
})

test.each([
  ['2 sprigs thyme', 'Fruit and vegetables'],
  ['1 tsp dried thyme', 'Spices'],
  ['1 cup frozen peas', 'Frozen'],
  ['Vanilla ice cream', 'Frozen'],
  ['14 oz chopped tomatoes (1 can)', 'Cans and jars'],
  ['1 can black beans', 'Cans and jars'],
  ['1 cup dried black beans', 'Pasta, rice and beans'],
  ['1 tbsp garlic infused oil', 'Oils and sauces'],
  ['2 cups chicken stock or water', 'Cans and jars'],
  ['4 chicken sausages with apple', 'Meat and fish'],
  ['8 wooden skewers', 'Other'],
])('"%s" is under %s', (ingredient, aisle) => {
  expect(buildItems([ingredient])[0].aisleId).toBe(aisle)
})

test('the shared text lists the aisles in the order of a shop', () => {
  expect(formatSharedText(['Salt', '2 tbsp butter', '1 onion'], [])).toBe(
    'Fruit and vegetables\n- Onion: 1\n\nDairy and chilled\n- Butter: 2 tbsp\n\nSpices\n- Salt',
  )
})

test.each([
  ['2 tbsp butter', '- Butter: 2 tbsp (Contains milk)'],
  ['1 cup shortening (or butter)', '- Shortening: 8 oz (Check the label for milk)'],
  ['2 tbsp butter (dairy-free)', '- Dairy-free butter: 2 tbsp'],
])(`with Maya's milk allergy, "%s" is shared as "%s"`, (ingredient, expected) => {
  const rule = { kind: 'allergy', subject: 'milk', member: 'Maya' }

  const text = formatSharedText([ingredient], [rule])

  expect(text.split('\n')[1]).toBe(expected)
})

describe('for any lines, servings and units', () => {
  const words =
    '0 1 1/2 2-3 14 oz g cup can stick dozen each plus and or of ( ) , : + water butter thyme eggs yolks lemon juice diced x'
  const line = fc.array(fc.constantFrom(...words.split(' ')), { minLength: 1 }).map(terms => terms.join(' '))
  const view = fc.record({
    servings: fc.integer({ min: 1, max: 100 }),
    units: fc.constantFrom('original', 'imperial', 'metric', 'weight'),
  })

  test('each item has a name and a readable amount', () => {
    fc.assert(
      fc.property(fc.array(line), view, (ingredients, options) => {
        for (const item of buildItems(ingredients, options)) {
          expect(item.name.trim()).not.toBe('')
          expect(item.amountText).not.toMatch(/NaN|Infinity|undefined|null|^0(?!\.)/)
        }
      }),
    )
  })

  test('buying every shortfall checks the same items and leaves none needed', () => {
    fc.assert(
      fc.property(fc.array(line), view, (ingredients, options) => {
        const items = buildItems(ingredients, options)
        const purchases = items.flatMap(({ id, shortfalls }) =>
          shortfalls.map(shortfall => ({ ...shortfall, batchId: id, status: 'checked', date: TODAY })),
        )

        const laterItems = buildItems(ingredients, { ...options, purchases })

        expect(laterItems.map(item => item.status)).toEqual(items.map(() => 'checked'))
        expect(formatItems(laterItems)).toEqual(formatItems(items))
      }),
    )
  })
})

test.each([
  [
    ['2 peppers, sliced', '1/2 tsp black pepper'],
    ['Black pepper: 1/2 tsp', 'Peppers: 2'],
  ],
  [['2 carrots, 2 celery stalks, 1 onion'], ['Carrots: 2', 'Celery: 1 head', 'Onion: 1']],
  [['3 oz avocado, about 1/2 avocado'], ['Avocado: 3 oz']],
  [['1/2 cup pesto (from above)'], []],
])('%j is bought as %j', (ingredients, expected) => {
  expect(formatItems(buildItems(ingredients))).toEqual(expected)
})

test.each([
  ['3 cups cold cooked rice', 'Rice: 6 oz'],
  ['3 cups day-old rice', 'Rice: 6 oz'],
  ['8 oz old fashioned oats', 'Old fashioned oats: 8 oz'],
  ['1 lb cooked pasta', 'Pasta: 7 oz'],
  ['8 oz rice, cooked', 'Rice: 8 oz'],
  ['8 oz ready-cooked rice', 'Ready-cooked rice: 8 oz'],
  ['8 oz cooked chicken', 'Cooked chicken: 8 oz'],
])('"%s" is bought as "%s"', (ingredient, expected) => {
  expect(formatItems(buildItems([ingredient]))).toEqual([expected])
})
