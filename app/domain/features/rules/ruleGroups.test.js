import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { RULE_GROUPS } from '../../foods/ruleGroups'
import { splitList } from '../../text/wordLists'
import { findRuleViolations } from './findRuleViolations'

function getSeverity(subject, ingredient) {
  const recipe = parseTestRecipe({ ingredients: [ingredient] })
  return findRuleViolations(recipe, [{ kind: 'allergy', subject }])[0]?.severity ?? 'none'
}

/** Expands `{ subject: 'line; line' }` into `[subject, line]` rows. */
function listRows(linesBySubject) {
  return Object.entries(linesBySubject).flatMap(([subject, lines]) =>
    splitList(lines, ';').map(line => [subject, line]),
  )
}

test.each(
  listRows({
    peanut: '2 tbsp groundnut oil; satay sauce; 3 Snickers bars; no-stir peanut butter',
    Peanuts: '1/4 cup peanut butter',
    'tree nuts': '50 g marzipan; pesto; 1 oz orgeat; Nutella; almond milk; chopped nuts; 30 ml Frangelico',
    sesame: "3 tbsp tahini; 1 tsp za'atar; hummus; gingelly oil; furikake; 3 tbsp peanut-free tahini",
    egg: '2 tbsp mayonnaise; 2 eggs size M; 3 eggs free-range; brioche buns; 12 savoiardi; dairy-free lemon curd',
    milk: `1 cup oat milk or whole milk; whole or oat milk; paneer; white chocolate; lactose-free milk;
      dairy-free or regular milk; regular or vegan butter; butter (or vegan butter); non-vegan butter; buttermilk`,
    dairy: '2 tbsp ghee; fresh mozz; oat milk (or regular); vegan butter, or real',
    gluten: `2 tbsp soy sauce; pearl barley; seitan; orzo; alcohol-free beer; pasta (gluten-free if needed);
      all-purpose or gluten-free flour; malt vinegar; 4 wraps; for serving rolls`,
    wheat: '2 cups self-rising; 1 cup (wheat-free) flour; 2 tbsp soy; 1 cup flour; couscous; spelt flour',
    soy: 'tofu; white miso; tamari; edamame; gluten-free soy sauce',
    fish: '1 tbsp Worcestershire sauce; dashi; Caesar dressing; imitation crab; 2 sole fillets; 1 lb char',
    shellfish: 'oyster sauce; belacan; calamari; 8 langoustines; XO sauce',
    mustard: 'Dijon; piccalilli',
    celery: 'celeriac; Old Bay',
    lupin: 'lupini beans',
    sulphites: 'dry white wine; balsamic vinegar',
    vegetarian: '1 tsp gelatin; chicken or vegetable stock; lardons; nduja; suet; 200 g cold turkey; fish sauce',
    vegan: '1 tbsp honey; egg noodles; whey powder; dairy-free mayonnaise',
    pescatarian: 'vegetarian-fed capon; fat from the steak; pancetta; duck fat',
    'no pork': 'chorizo; lard; prosciutto; 4 sausages',
    'no alcohol': 'mirin; 2 dashes Angostura; Shaoxing wine; Marsala',
    kiwi: '2 kiwis, sliced',
    coconut: '1 can coconut milk',
    mushroom: '20 g dried porcini',
    cilantro: 'fresh coriander',
    coriander: 'cilantro; ground coriander',
    tomatoes: 'ketchup; passata',
    quandong: '6 dried quandongs',
    'red 40': 'Red #40 food dye',
  }),
)('%s: "%s" contains it', (subject, line) => {
  expect(getSeverity(subject, line)).toBe('contains')
})

test.each(
  listRows({
    shellfish: '2 tbsp red curry paste; kimchi; 1 kg mussles',
    sesame: '4 burger buns; 1 tsp sesme oil',
    peanut: 'penut butter; mixed nuts; granola; nut-free peanut butter',
    'tree nuts': 'vegan butter; non-dairy milk',
    milk: 'non-dairy creamer; dark chocolate; margarine; butter-flavored shortening; 8 oz mozzerella',
    egg: 'egg substitute',
    gluten: 'rolled oats; 1 stock cube; wheat-free bread; vegan sausages',
    wheat: 'gluten-free flour; cauliflower pizza crust; almond flour crackers',
    vegetarian: 'Parmesan; 2 cups stock',
    'no pork': 'gelatin; chicken sausages; 2 porkchops',
  }),
)('%s: "%s" needs a label check', (subject, line) => {
  expect(getSeverity(subject, line)).toBe('check_label')
})

test.each(
  listRows({
    peanut: '1 cup peanut-free granola; almond butter',
    'tree nuts': '1 tsp nutmeg; 1 butternut squash; water chestnuts; chestnut mushrooms; peanuts; coconut',
    egg: '1 eggplant; 1 flax egg; egg-free mayonnaise; egg- and dairy-free brioche',
    milk: `1 can coconut milk; 1 tsp cream of tartar; cocoa butter; butter beans; non-dairy milk; non dairy yogurt;
      vegan or dairy-free butter; dairy-free dark chocolate chips; oil instead of butter; vegan cheddar cheese`,
    lactose: 'lactose-free milk',
    wheat: 'soy, almond or rice milk; 6 pie apples; dosa batter; four floury potatoes',
    shellfish: '200 g oyster mushrooms; oyster or shiitake mushrooms; crab apples; vegetarian oyster sauce',
    gluten: `1 cup buckwheat flour; gluten-free all-purpose flour; pasta (gluten-free); rice vermicelli noodles;
      corn tortillas; glutinous rice; 3 tart apples; 2 tbsp sugar, for the crust; gluten and dairy free bread;
      vegan, gluten-free cookies; feta crumbles`,
    vegetarian: `2 beefsteak tomatoes; goat cheese; 2 duck eggs; kidney beans; kale, ribs removed; 2 ribs celery;
      1 cauliflower, cut into steaks; hamburger buns; lamb's lettuce; vegetarian Parmesan`,
    vegan: '2 tbsp vegan butter; honeydew melon; plant-based mince; dairy-free cream cheese',
    pescatarian: 'goats’ milk; swordfish steaks; crab meat',
    'no pork': 'turkey bacon; lamb chops',
    'no alcohol': 'red wine vinegar; ginger beer; non-alcoholic gin',
    cherries: 'cherry tomatoes',
    cloves: '2 garlic cloves',
    beef: 'vegan beef strips',
    quandong: 'quandong-free jam',
  }),
)('%s: "%s" is not flagged', (subject, line) => {
  expect(getSeverity(subject, line)).toBe('none')
})

test.each(Object.values(RULE_GROUPS).map(group => [splitList(group.aliases)[0], group.examples]))(
  'the examples that are shown for %s all break its rule',
  (subject, examples) => {
    expect(examples.filter(example => getSeverity(subject, example) !== 'contains')).toEqual([])
  },
)
