import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { findRuleViolations } from './findRuleViolations'

function listSeverities(subject, fields) {
  const violations = findRuleViolations(parseTestRecipe(fields), [{ kind: 'allergy', subject }])
  return [...new Set(violations.map(violation => violation.severity))]
}

test.each([
  ['egg', '1/2 cup aquafaba', 'This takes twice as long as egg whites do.'],
  ['gluten', '1 cup quinoa', 'Traditional tabbouleh uses bulgur, which is wheat.'],
  ['wheat', '1 cup rice flour', 'Rub until you have coarse breadcrumbs.'],
  ['sesame', '1 can chickpeas', "Skip the za'atar, which contains sesame."],
  ['sesame', '1 tsp pumpkin seed oil', 'The oil gives the toasty note of sesame oil.'],
  ['vegetarian', '1 lb mushrooms', 'Fry until crisp, like little lardons.'],
  ['tree nuts', '1 cup pumpkin seeds', "Chop them as finely as you'd chop pistachios."],
  ['peanut', '1/2 cup tahini', 'In Indonesia this would be a peanut sauce.'],
  ['wheat', '2 cups oats', 'Blend the oats to a fine flour. Sift the flour.'],
  ['wheat', '3 zucchini', 'Spiralize into noodles. Toss the noodles.'],
  ['milk', '1 cup cashews', 'Blend with water to make a smooth cream.'],
  ['milk', '1 chicken', 'The skin gets crisper than with butter.'],
  ['vegetarian', '2 cups walnuts', 'Spoon the "meat" into bowls.'],
  ['milk', '1 cup soy milk', 'Let it curdle; this is your buttermilk. Whisk the buttermilk.'],
])('a step that only discusses or imitates %s gives a label check: "%s", "%s"', (subject, ingredient, step) => {
  expect(listSeverities(subject, { ingredients: [ingredient], steps: [step] })).toEqual(['check_label'])
})

test.each([
  ['soy', 'The secret is a teaspoon of miso.'],
  ['no alcohol', 'Once the wine has evaporated, add the rice.'],
  ['tree nuts', 'To a blender add water, the rice, cashews and salt.'],
  ['gluten', 'Serve with rice or any Indian flatbreads.'],
  ['egg', 'Dip each ball into beaten egg.'],
  ['gluten', 'Line the tins with the pastry.'],
])('a step adds unlisted %s: "%s"', (subject, step) => {
  expect(listSeverities(subject, { ingredients: ['1 cup rice'], steps: [step] })).toEqual(['contains'])
})

test.each([
  ['sesame', 'Salad', '2 cucumbers', 'Go easy on the sesame oil: a few drops are plenty.'],
  ['tree nuts', 'Pasta', '1 lb penne', 'Add the pesto: stir it in off the heat.'],
  ['sesame', 'Sesame chicken', '1 lb chicken', 'Sprinkle with the seeds.'],
  ['peanut', 'Peanut Butter Blossoms', '1 cup sugar', 'Beat in the peanut butter.'],
  ['milk', 'Savory yogurt bowls', '1 cucumber', 'Divide the yogurt.'],
  ['gluten', 'Chicken pitas', '1 lb chicken', 'Fill the pitas.'],
  ['gluten', 'Beef noodles', '1 tsp cornstarch', 'Prepare the noodles.'],
  ['gluten', 'Cake', '100 g ground almonds', 'Fold in the flour and ground almonds.'],
  ['tree nuts', 'Salad', '1 lettuce', 'Top with something crunchy like walnuts.'],
  ['milk', 'Batter', '2 eggs', 'Take the eggs and milk out of the fridge.'],
  ['peanut', 'Brittle', '1 cup raw, not roasted peanuts', 'Stir.'],
  ['tree nuts', 'Cake', '1 cup sugar', 'Use chopped rather than ground almonds.'],
  ['shellfish', 'Pasta', '1 lb penne', 'Cook 3 minutes, depending on the size of your shrimp.'],
  ['milk', 'Soup', '2 leeks', "There's no substitute for butter here."],
  ['milk', 'Soup', '2 leeks', 'Nothing finishes it better than Parmesan.'],
  ['tree nuts', 'Salad', '1 cup basil', 'Make sure the pesto is cold.'],
  ['tree nuts', 'Chicken pesto', '1 lb chicken', 'Spread the pesto over the chicken.'],
  ['gluten', 'Eggs', '2 eggs', 'Serve with bacon and toast.'],
  ['milk', 'Pasta', '1 lb penne', 'Never serve it without Parmesan.'],
])('unlisted %s is reported in "%s" with "%s" and "%s"', (subject, title, ingredient, step) => {
  expect(listSeverities(subject, { title, ingredients: [ingredient], steps: [step] })).not.toEqual([])
})

test('the title of a recipe with no lines gives a mention', () => {
  const recipe = parseTestRecipe({ title: 'Peanut butter cookies', ingredients: [], steps: [] })
  expect(findRuleViolations(recipe, [{ kind: 'allergy', subject: 'peanut' }])).toMatchObject([{ isMention: true }])
})

test.each([
  ['gluten', '1 lb gluten-free pasta, such as penne', []],
  ['gluten', '1 lb gluten-free pasta or penne', ['contains']],
  ['tree nuts', '1 cup dairy-free milk, such as almond milk', ['contains']],
])('for %s, "%s" gives %j', (subject, ingredient, expected) => {
  expect(listSeverities(subject, { ingredients: [ingredient] })).toEqual(expected)
})

test.each([
  ['gluten', '2 cups almond flour', 'Roll out on a floured board.', ['check_label']],
  ['gluten', '2 cups gluten-free flour', 'Dust the counter with flour.', ['check_label']],
  ['milk', '1/2 cup vegan butter', 'Press into a buttered pan.', ['check_label']],
  ['gluten', '2 cups almond flour, plus more for dusting', 'Roll out on a floured board.', []],
  ['gluten', '2 cups almond flour', 'Dust the board with almond flour.', []],
  ['gluten', '2 cups flour', 'Roll out on a floured board.', ['contains']],
])('a coating: for %s, "%s" with "%s" gives %j', (subject, ingredient, step, expected) => {
  expect(listSeverities(subject, { ingredients: [ingredient], steps: [step] })).toEqual(expected)
})

test.each([
  ['Serve with salad and toast on the side.', ['contains']],
  ['Serve with the pecans and toast for dipping.', ['contains']],
  ['Add the pecans and toast on the side of the grill.', []],
])('a side dish: for gluten, "%s" gives %j', (step, expected) => {
  expect(listSeverities('gluten', { ingredients: ['1 cup pecans'], steps: [step] })).toEqual(expected)
})

test.each([
  ['milk', '1 cup almond ricotta', ['check_label']],
  ['milk', '2 tbsp oat butter', ['check_label']],
  ['milk', '1 cup almond cream', ['check_label']],
  ['milk', '1 cup Kite Hill ricotta', []],
  ['milk', '2 tbsp Miyoko’s butter', []],
  ['egg', '1 cup JUST Egg', ['check_label']],
  ['egg', '2 tbsp aquafaba mayo', ['check_label']],
  ['vegetarian', '8 oz seitan chicken', ['check_label']],
  ['tree nuts', '1 cup almond ricotta', ['contains']],
  ['milk', '1 almond ricotta cake', ['contains']],
  ['milk', '2 tbsp garlic butter', ['contains']],
  ['egg', 'Glaze of just egg', ['contains']],
  ['shellfish', '1 lb coconut shrimp', ['contains']],
])('an imitation: for %s, "%s" gives %j', (subject, ingredient, expected) => {
  expect(listSeverities(subject, { ingredients: [ingredient], steps: [] })).toEqual(expected)
})

test.each([
  ['1 tin coconut milk', 'Scoop off the thick cream. Whip the cream.', ['check_label']],
  ['1 tin coconut milk, cream only', 'Whip.', ['check_label']],
  ['The cream from 1 tin of coconut milk', 'Whip the cream.', ['check_label']],
  ['1 tin coconut milk', 'Add the coconut milk and the cream.', ['contains']],
  ['1 tin coconut milk', 'Stir in 1/2 cup cream.', ['contains']],
  ['1 tin coconut milk', 'Stir in the heavy cream.', ['contains']],
])('coconut cream: for milk, "%s" with "%s" gives %j', (ingredient, step, expected) => {
  expect(listSeverities('milk', { ingredients: [ingredient], steps: [step] })).toEqual(expected)
})
