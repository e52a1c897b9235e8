// The little that the fake model knows about food. It doesn't share the app's lexicon, so that the app's checks on a
// reply are independent of the code that wrote it.

const MEAT = ['meat', 'vegetarian', 'vegan', 'pescatarian']
const PORK = ['pork', 'halal', 'kosher', ...MEAT]
const FISH = ['fish', 'vegetarian', 'vegan']
const SHELLFISH = ['shellfish', 'kosher', 'crustacean', 'mollusc', 'vegetarian', 'vegan']
// Leaving out all dairy is the simplest way to keep it apart from meat.
const DAIRY = ['milk', 'dairy', 'dairy-free', 'lactose', 'vegan', 'kosher']
const EGG = ['egg', 'vegan']
const FODMAP = ['low fodmap']
const GLUTEN = ['wheat', 'gluten', 'gluten-free', ...FODMAP]
const PEANUT = ['peanut', 'nut']
const TREE_NUT = ['tree nut', 'nut']

/** Each food with the rule subjects that exclude it, and its replacements in order of preference. */
export const FOODS = [
  ['chicken', MEAT, ['mushrooms', 'cauliflower']],
  ['chicken thigh', MEAT, ['mushrooms', 'cauliflower']],
  ['chicken stock', MEAT, ['vegetable stock']],
  ['beef', MEAT, ['portobello mushrooms', 'eggplant']],
  ['beef chuck', MEAT, ['portobello mushrooms', 'eggplant']],
  ['beef stock', MEAT, ['vegetable stock']],
  ['ground beef', MEAT, ['mashed black beans']],
  ['skirt steak', ['beef', ...MEAT], ['portobello mushrooms', 'eggplant']],
  ['burger', MEAT, ['black bean burger']],
  ['pot roast', MEAT, ['mushroom braise']],
  ['bacon', PORK, ['mushrooms']],
  ['pork', PORK, ['chicken', 'mushrooms']],
  ['salmon', FISH, ['cauliflower']],
  ['shrimp', SHELLFISH, ['chicken', 'mushrooms']],
  ['scallop', SHELLFISH, ['thick-cut mushrooms']],
  ['butter', DAIRY, ['sunflower oil']],
  ['milk', [...DAIRY, ...FODMAP], ['coconut milk', 'rice milk']],
  ['heavy cream', [...DAIRY, ...FODMAP], ['coconut milk', 'rice milk']],
  ['cheddar', DAIRY, ['vegan cheddar']],
  ['mozzarella', DAIRY, ['vegan mozzarella']],
  ['parmesan', ['vegetarian', 'pescatarian', ...DAIRY], ['nutritional yeast']],
  ['egg', EGG, ['ripe bananas']],
  ['mayonnaise', EGG, ['ketchup']],
  ['all-purpose flour', GLUTEN, ['gluten-free flour']],
  ['bread flour', GLUTEN, ['gluten-free flour']],
  ['flour', GLUTEN, ['gluten-free flour']],
  ['spaghetti', GLUTEN, ['gluten-free spaghetti']],
  ['hamburger bun', GLUTEN, ['gluten-free buns']],
  ['soy sauce', ['soy', ...GLUTEN], ['coconut aminos']],
  ['almond', TREE_NUT, ['pumpkin seeds']],
  ['walnut', TREE_NUT, ['pumpkin seeds']],
  ['peanut', PEANUT, ['sunflower seeds']],
  ['peanut butter', PEANUT, ['sunflower seed butter']],
  ['sesame seed', ['sesame'], ['poppy seeds']],
  ['sesame oil', ['sesame'], ['sunflower oil']],
  ['tahini', ['sesame'], ['sunflower seed butter']],
  ['dijon mustard', ['mustard'], ['capers']],
  ['white rum', ['alcohol', 'halal', 'pregnancy'], []],
  ['garlic clove', FODMAP, ['chives']],
  ['garlic', FODMAP, ['chives']],
  ...['onion', 'shallot', 'leek', 'pea', 'lentil', 'chickpea', 'white bean', 'cauliflower', 'mushroom'].map(name => [
    name,
    FODMAP,
    [],
  ]),
  ['black bean burger', [], []],
  ['coconut milk', [], ['rice milk']],
  ['rice milk', [], []],
  ['sunflower seed butter', [], []],
  ['vegan cheddar', [], []],
  ['vegan mozzarella', [], []],
  ['gluten-free flour', [], []],
  ['gluten-free spaghetti', [], []],
].map(([name, subjects, replacements]) => ({ name, subjects, replacements }))

export const VEGETABLES = ['sweet potatoes', 'mushrooms', 'zucchini', 'broccoli', 'squash', 'eggplant', 'kale']

/** What a template dish can be built on. */
export const MAIN_FOODS = [
  ...['chicken', 'turkey', 'steak', 'beef', 'pork', 'ham', 'lamb', 'sausage', 'salmon', 'shrimp', 'tofu'],
  ...['chickpeas', 'lentils', 'cauliflower'],
  ...VEGETABLES,
]
