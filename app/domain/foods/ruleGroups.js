import { splitList } from '../text/wordLists'

const SHELLFISH_IDS = ['crustacean', 'mollusk']
const NON_PESCATARIAN_IDS = ['meat', 'gelatin', 'rennet', 'slaughter product']
const NON_VEGETARIAN_IDS = [...NON_PESCATARIAN_IDS, 'fish', ...SHELLFISH_IDS]
const ROOT_VEGETABLE_IDS = ['onion', 'garlic', 'leek', 'potato', 'sweet potato', 'carrot', 'beet', 'radish']
const RED_MEAT_IDS = ['beef', 'pork', 'lamb', 'goat', 'game']
const HIGH_MERCURY_IDS = ['shark', 'swordfish', 'marlin', 'king mackerel', 'tilefish', 'orange roughy', 'bigeye']
const LIVER_PRODUCT_IDS = ['pate', 'foie gras', 'liverwurst', 'haggis']
const HIGH_FODMAP_IDS = splitList(`garlic, onion, leek, wheat, rye, barley, lactose, legume, pea, honey, agave, cashew,
  pistachio, apple, pear, mango, watermelon, cherry, peach, nectarine, plum, prune, apricot, blackberry, fig, date,
  cauliflower, mushroom, asparagus, artichoke`)

/** What a diet can rule out that depends on how a food is prepared or combined. No value is the id of a food. */
export const CONDITIONS = {
  rawEgg: 'raw or runny egg',
  rawSeafood: 'raw seafood',
  rawMeat: 'undercooked meat',
  rawMilk: 'unpasteurized dairy',
  softCheese: 'uncooked soft-ripened cheese',
  coldCured: 'uncooked cured meat or fish',
  liver: 'animal liver',
  meatWithDairy: 'dairy with meat',
}

const { meatWithDairy, ...PREGNANCY_CONDITIONS } = CONDITIONS

/**
 * The allergens and diets that a subject can name. A food breaks a group's rule when it is, or is made with, one of
 * `foodIds`, and a warning names the first that applies. `aliases` are the ways of typing the subject, less the
 * words in SUBJECT_FILLER_WORDS. A group may also rule out `conditionIds`, and allow the foods with `exemptTrait`.
 */
export const RULE_GROUPS = {
  peanut: {
    foodIds: ['peanut'],
    aliases: 'peanut, pea nut, penut, peanutt, peanut butter, peanut oil',
    examples: ['peanut butter', 'groundnut oil', 'satay sauce'],
  },
  tree_nut: { foodIds: ['tree nut'], aliases: 'tree nut, treenut', examples: ['almonds', 'marzipan', 'pesto'] },
  nut: { foodIds: ['tree nut', 'peanut'], aliases: 'nut', examples: ['almonds', 'peanuts', 'marzipan'] },
  milk: {
    foodIds: ['milk'],
    aliases: 'milk, dairy, diary, cow milk, casein, whey, cmpa, cmpi, df',
    examples: ['butter', 'ghee', 'Parmesan'],
  },
  lactose: { foodIds: ['lactose'], aliases: 'lactose, lactos', examples: ['milk', 'cream', 'ricotta'] },
  egg: { foodIds: ['egg'], aliases: 'egg, egg white, egg yolk', examples: ['mayonnaise', 'meringue', 'brioche'] },
  gluten: {
    foodIds: ['gluten'],
    aliases: 'gluten, glutten, glutin, celiac, coeliac, celiacs, gf, ncgs',
    examples: ['flour', 'barley', 'soy sauce'],
  },
  wheat: { foodIds: ['wheat'], aliases: 'wheat, wheat flour', examples: ['flour', 'couscous', 'panko'] },
  soy: { foodIds: ['soy'], aliases: 'soy, soya, soja', examples: ['tofu', 'miso', 'edamame'] },
  sesame: {
    foodIds: ['sesame'],
    aliases: 'sesame, seasame, sesami, sesamee, sesame oil',
    examples: ['tahini', 'hummus', 'za’atar'],
  },
  fish: { foodIds: ['fish'], aliases: 'fish, finfish, finned fish', examples: ['anchovies', 'fish sauce', 'dashi'] },
  shellfish: {
    foodIds: SHELLFISH_IDS,
    aliases: 'shellfish, shell fish, shelfish',
    examples: ['shrimp', 'mussels', 'oyster sauce'],
  },
  crustacean: { foodIds: ['crustacean'], aliases: 'crustacean, crustacea', examples: ['shrimp', 'crab', 'belacan'] },
  mollusk: { foodIds: ['mollusk'], aliases: 'mollusk', examples: ['mussels', 'squid', 'oyster sauce'] },
  seafood: {
    foodIds: ['fish', ...SHELLFISH_IDS],
    aliases: 'seafood, sea food',
    examples: ['salmon', 'shrimp', 'fish sauce'],
  },
  mustard: {
    foodIds: ['mustard'],
    aliases: 'mustard, mustard seed',
    examples: ['Dijon', 'piccalilli', 'panch phoron'],
  },
  celery: { foodIds: ['celery'], aliases: 'celery', examples: ['celeriac', 'celery salt', 'mirepoix'] },
  lupin: { foodIds: ['lupin'], aliases: 'lupin', examples: ['lupin flour', 'lupini beans'] },
  sulfite: {
    foodIds: ['sulfite'],
    aliases: 'sulfite, sulphur, sulfur',
    examples: ['wine', 'sherry', 'Campden tablets'],
  },
  vegetarian: {
    foodIds: NON_VEGETARIAN_IDS,
    aliases: `vegetarian, vegetarianism, vegeterian, vegitarian, vegatarian, veggie, veg, lacto ovo, ovo lacto,
      lacto ovo vegetarian, ovo lacto vegetarian, eggetarian`,
    examples: ['chicken stock', 'anchovies', 'gelatin'],
  },
  lacto_vegetarian: {
    foodIds: [...NON_VEGETARIAN_IDS, 'egg'],
    aliases: 'lacto vegetarian, pure vegetarian, pure veg',
    examples: ['chicken stock', 'eggs', 'gelatin'],
  },
  ovo_vegetarian: {
    foodIds: [...NON_VEGETARIAN_IDS, 'milk'],
    aliases: 'ovo vegetarian',
    examples: ['chicken stock', 'butter', 'gelatin'],
  },
  jain: {
    foodIds: [...NON_VEGETARIAN_IDS, 'egg', 'honey', ...ROOT_VEGETABLE_IDS],
    aliases: 'jain',
    examples: ['eggs', 'garlic', 'potatoes'],
  },
  vegan: {
    foodIds: [...NON_VEGETARIAN_IDS, 'milk', 'egg', 'honey', 'animal product'],
    aliases: 'vegan, veganism, plant based, animal product',
    examples: ['butter', 'honey', 'gelatin'],
  },
  pescatarian: {
    foodIds: NON_PESCATARIAN_IDS,
    aliases: 'pescatarian, pescetarian, pescaterian, pesco vegetarian, meat, meatless',
    examples: ['bacon', 'chicken stock', 'gelatin'],
  },
  pork: { foodIds: ['pork'], aliases: 'pork, swine', examples: ['bacon', 'chorizo', 'lard'] },
  red_meat: {
    foodIds: RED_MEAT_IDS,
    aliases: 'red meat, alpha gal, mammal, mammal meat, mammalian meat',
    examples: ['beef', 'lamb', 'bacon'],
  },
  alcohol: {
    foodIds: ['alcohol'],
    aliases: 'alcohol, alcoholic, booze, teetotal, teetotaler, teetotaller, sober',
    examples: ['wine', 'mirin', 'rum'],
  },
  halal: { foodIds: ['pork', 'alcohol', 'blood'], aliases: 'halal', examples: ['bacon', 'lard', 'wine'] },
  kosher: {
    foodIds: ['pork', ...SHELLFISH_IDS, 'blood', 'rabbit', 'scaleless fish'],
    conditionIds: [meatWithDairy],
    aliases: 'kosher, kashrut',
    examples: ['bacon', 'shrimp', 'catfish'],
  },
  // After NHS and FDA advice.
  pregnancy: {
    foodIds: ['alcohol', ...LIVER_PRODUCT_IDS, ...HIGH_MERCURY_IDS, 'sashimi', 'ceviche', 'poke bowl'],
    conditionIds: Object.values(PREGNANCY_CONDITIONS),
    aliases: 'pregnancy, pregnant, pregnancy safe, pregnancy friendly, expecting',
    examples: ['wine', 'pâté', 'Brie', 'swordfish', 'runny eggs'],
  },
  // After Monash University's lists. Foods that are high only in a large serving are left out.
  low_fodmap: {
    foodIds: HIGH_FODMAP_IDS,
    exemptTrait: 'lowFodmap',
    aliases: 'low fodmap, fodmap, fodmap friendly, high fodmap',
    examples: ['garlic', 'onions', 'beans', 'honey'],
  },
  nightshade: {
    foodIds: ['tomato', 'potato', 'eggplant', 'bell pepper', 'chile', 'tomatillo', 'goji berry'],
    aliases: 'nightshade, night shade',
    examples: ['tomatoes', 'potatoes', 'paprika'],
  },
  allium: {
    foodIds: ['onion', 'garlic', 'leek', 'chive'],
    aliases: 'allium, onion family',
    examples: ['shallots', 'garlic', 'chives'],
  },
  pepper: {
    foodIds: ['black pepper', 'bell pepper', 'chile'],
    aliases: 'pepper',
    examples: ['bell peppers', 'jalapeños', 'black pepper'],
  },
  chocolate: {
    foodIds: ['chocolate', 'cocoa'],
    aliases: 'chocolate, cocoa',
    examples: ['cocoa powder', 'ganache', 'Nutella'],
  },
  legume: {
    foodIds: ['legume', 'peanut', 'soy', 'pea', 'green bean'],
    aliases: 'legume, pulse',
    examples: ['lentils', 'hummus', 'tofu'],
  },
}
