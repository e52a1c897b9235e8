// The little that the fake model knows about food. It doesn't share the app's lexicon, so that the app's checks on a
// reply are independent of the code that wrote it.

const MEAT = ['meat', 'vegetarian', 'vegan', 'pescatarian']
const PORK = ['pork', ...MEAT]
const FISH = ['fish', 'vegetarian', 'vegan']
const SHELLFISH = ['shellfish', 'crustacean', 'mollusc', 'vegetarian', 'vegan']
const DAIRY = ['milk', 'dairy', 'dairy-free', 'lactose', 'vegan']
const EGG = ['egg', 'vegan']
const GLUTEN = ['wheat', 'gluten', 'gluten-free']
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
  ['bacon', PORK, ['mushrooms']],
  ['pork', PORK, ['chicken', 'mushrooms']],
  ['salmon', FISH, ['cauliflower']],
  ['shrimp', SHELLFISH, ['chicken', 'mushrooms']],
  ['scallop', SHELLFISH, ['thick-cut mushrooms']],
  ['butter', DAIRY, ['sunflower oil']],
  ['milk', DAIRY, ['coconut milk', 'rice milk']],
  ['heavy cream', DAIRY, ['coconut milk', 'rice milk']],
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
  ['white rum', ['alcohol'], []],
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
