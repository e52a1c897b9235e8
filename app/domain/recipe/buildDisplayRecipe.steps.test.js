import { parseTestRecipe } from '../../../test/parseTestRecipe'
import { buildDisplayRecipe } from './buildDisplayRecipe'

const INGREDIENTS = ['3 eggs', '6 cloves garlic', '8 tortillas', '2 oz Comté', '2 cans hominy', '2 cups kefir']

function formatStep({ text, servings = 4, units = 'imperial', ingredients = INGREDIENTS }) {
  return buildDisplayRecipe(parseTestRecipe({ ingredients, steps: [text] }), { servings, units }).parts[0].steps[0].text
}

// Recipes serve 4.
test.each([
  {
    text: 'Add 1/2 cup of the broth; cook 8 minutes.',
    servings: 8,
    units: 'imperial',
    expected: 'Add 1 cup of the broth; cook 8 minutes.',
    ingredients: ['2 cups broth'],
  },
  { text: 'Beat in 1 egg.', servings: 8, units: 'imperial', expected: 'Beat in 2 eggs.', ingredients: ['2 eggs'] },
  { text: 'Roast at 425°F for 25 minutes.', servings: 8, units: 'metric', expected: 'Roast at 220°C for 25 minutes.' },
  {
    text: 'Cook until the thickest part reads 165°F.',
    servings: 4,
    units: 'metric',
    expected: 'Cook until the thickest part reads 74°C.',
  },
  { text: 'Bake at 180°C.', servings: 4, units: 'imperial', expected: 'Bake at 355°F.' },
  { text: 'Pour into a 9x13-inch pan.', servings: 8, units: 'imperial', expected: 'Pour into a 9x13-inch pan.' },
  { text: 'Warm a 2-quart saucepan.', servings: 8, units: 'imperial', expected: 'Warm a 2-quart saucepan.' },
  {
    text: 'Scoop 2 tablespoons of dough per cookie.',
    servings: 8,
    units: 'imperial',
    expected: 'Scoop 2 tablespoons of dough per cookie.',
  },
])('shows $text for $servings in $units as $expected', ({ expected, ...input }) => {
  expect(formatStep(input)).toBe(expected)
})

test.each([
  ['Add 2 eggs, one at a time.', 'Add 4 eggs, one at a time.'],
  ['Crush 1 garlic clove with 1 egg yolk.', 'Crush 2 garlic cloves with 2 egg yolks.'],
  ['Cut the lard into 1 cup of the hominy.', 'Cut the lard into 2 cups of the hominy.'],
  ['Shape into 4 patties.', 'Shape into 8 patties.'],
  ['Cut into 4 portions. Makes 4 servings.', 'Cut into 8 portions. Makes 8 servings.'],
  ['Divide among four warm bowls.', 'Divide among 8 warm bowls.'],
  ['Add the kefir to the pot (about 2 cups).', 'Add the kefir to the pot (about 4 cups).'],
  ['Stir in 2 oz. Cover pan.', 'Stir in 4 oz. Cover pan.'],
  ['Separate 2 of the eggs.', 'Separate 4 of the eggs.'],
  ['Reserve a cup of the liquid.', 'Reserve 2 cups of the liquid.'],
  ['Add 1 can (15 oz) hominy.', 'Add 2 cans (15 oz) hominy.'],
  ['Whisk in 2 tbsp pan drippings.', 'Whisk in 4 tbsp pan drippings.'],
  ['Rub each side with 1/2 tsp mace.', 'Rub each side with 1 tsp mace.'],
  ['Add 1 tsp. each salt and mace and 1 cup kefir.', 'Add 2 tsp. each salt and mace and 2 cups kefir.'],
])('doubles the ingredient amounts in %j', (text, expected) => {
  expect(formatStep({ text, servings: 8 })).toBe(expected)
})

test.each([
  'Butter a 12 cup muffin tin.',
  'Brown in a 5 qt. Dutch oven.',
  'Tip into a greased 6 qt. Crock Pot.',
  'Grease a 10 c. Bundt pan.',
  'Pour into a casserole (2 qt.).',
  'Use a large pot (at least 6 quarts).',
  'Use a 6-quart or larger slow cooker.',
  'Put the kefir in a bowl that holds 4 cups.',
  'Pour 1/4 c. on a hot griddle.',
  'Per serving: 320 calories, 12 g fat, 30 g carbs, 5 g sugar',
  'Calories 320; Fat 12g; Protein 9g',
  '12 g fat',
  'Cut the Comté into 4 pieces.',
  'Divide each half into 4 balls.',
  'Shape into 6 patties.',
  'Make 4 slits in the crust.',
  'Put in 2 qt. Casserole dish.',
  'Line 2 baking sheets.',
  'Use a 1/4 cup measure.',
  'Cut into 8 wedges, about 3 oz each.',
  'Top each tortilla with 2 tbsp kefir and 1 egg.',
  'Spoon 1/4 cup kefir over each bowl.',
  'Pour in the kefir, 1/2 cup at a time.',
  'Ladle 1/3 cup of the batter onto the griddle.',
  'Shape into 2 oz logs.',
  'Follow steps 1 and 2 of the egg recipe.',
  'Roll into 12 balls of about 2 oz.',
  'Place a tablespoon of hominy on a tortilla.',
  'Allow 20 minutes per 2 lb.',
  'Cut into 8 sticks and brush with butter.',
  'For every 2 cups of juice, add 1 cup sugar.',
  'Lay 1 tortilla on the board.',
  'Fry 2 tortillas. Repeat with the rest.',
  'Mix 2 parts kefir with 1 part water.',
  'Stir in 1/3 of the kefir, as in step 2.',
])('does not scale %j', text => {
  expect(formatStep({ text, servings: 8 })).toBe(text)
})

test.each([
  ['Add 2 oz. Comté. Add 2 oz. Stir.', 'metric', 'Add 55 g Comté. Add 55 g. Stir.'],
  ['Pour in 1/2 cup at a time.', 'metric', 'Pour in 120 ml at a time.'],
  ['Warm a 2-quart saucepan.', 'metric', 'Warm a 2-quart saucepan.'],
  ['Bring your oven up to 350°F (180°C).', 'metric', 'Bring your oven up to 180°C.'],
  ['Bring your oven up to 350°F (180°C).', 'imperial', 'Bring your oven up to 350°F (180°C).'],
  ['Set the oven to 200C/180C fan/gas 6.', 'imperial', 'Set the oven to 390°F/355°F fan/gas 6.'],
  ['Set the oven to 200C/180C fan/400F.', 'imperial', 'Set the oven to 200C/180C fan/400F.'],
  ['Bake at 350 for an hour.', 'metric', 'Bake at 175°C for an hour.'],
  ['Bake at 350 degrees F. until set.', 'metric', 'Bake at 175°C until set.'],
  ['Bake at 425. Reduce heat to 325 and cover.', 'metric', 'Bake at 220°C. Reduce heat to 165°C and cover.'],
  ['Bake at 425. Lower to 275 for an hour.', 'metric', 'Bake at 220°C. Lower to 135°C for an hour.'],
  ['Bake at 450 for 10 minutes, then 350 for 40.', 'metric', 'Bake at 230°C for 10 minutes, then 175°C for 40.'],
  ['Turn the oven down to 325 after an hour.', 'metric', 'Turn the oven down to 165°C after an hour.'],
  ['Bake at 350°F.', 'weight', 'Bake at 175°C.'],
  ['Bake at 350°F.', 'original', 'Bake at 350°F.'],
  ['Bake at 180 degrees.', 'metric', 'Bake at 180 degrees.'],
  ['Bake until the center reads 190-200°F.', 'metric', 'Bake until the center reads 88-93°C.'],
  ['Heat the oil in a Dutch oven to 350°F.', 'metric', 'Heat the oil in a Dutch oven to 177°C.'],
  ['Freeze at -18°C.', 'imperial', 'Freeze at 0°F.'],
  ['Rotate the tray 180 degrees.', 'metric', 'Rotate the tray 180 degrees.'],
  ['Lower the oven by 25°F.', 'metric', 'Lower the oven by 25°F.'],
])('shows %j in %s as %j', (text, units, expected) => {
  expect(formatStep({ text, units })).toBe(expected)
})

test('does not turn a count of the listed items into a proportion of them', () => {
  expect(formatStep({ text: 'Beat 1 of the eggs.', servings: 2 })).toBe('Beat 1/2 egg.')
})

test('reads a bare setting in the scale of an earlier step', () => {
  const recipe = parseTestRecipe({ steps: ['Roast at 220C.', 'Turn the heat down to 160.'] })
  const { steps } = buildDisplayRecipe(recipe, { servings: 4, units: 'imperial' }).parts[0]
  expect(steps[1].text).toBe('Turn the heat down to 320°F.')
})

test('scales a count that equals the yield to a whole number', () => {
  const recipe = parseTestRecipe({ yieldText: '15 cookies', steps: ['Roll into 15 balls.'] })
  expect(buildDisplayRecipe(recipe, { servings: 2, units: 'imperial' }).parts[0].steps[0].text).toBe(
    'Roll into 8 balls.',
  )
})
