import { DIET_TRAITS } from './dietTraits'

const MEATS = 'meat, beef, pork, lamb, poultry, game'
const ANIMALS = 'beef, pork, lamb, poultry, game, fish, shellfish'
const ALCOHOLS = 'spirit, liqueur, wine, beer'

/**
 * The boolean attributes of the food table, for `hasTrait`. A food has a trait if it is in one of `families` or is a
 * kind of one of `foods`, unless it is a kind of one of `exceptions`.
 * @type {Record<string, { families?: string, foods?: string, exceptions?: string }>}
 */
export const TRAITS = {
  ...DIET_TRAITS,

  // What a food is
  meat: { families: MEATS },
  animal: { families: ANIMALS },
  protein: { families: `${ANIMALS}, plant_protein` },
  alcoholic: { families: ALCOHOLS },
  baked: { families: 'bread, dessert, pastry' },
  sweet: { families: 'sweetener, candy, dessert' },
  savory: { foods: 'onion, garlic, shallot, scallion, leek, tomato, mushroom, soy sauce, stock, mustard' },
  dessertBase: { families: 'flour, pastry, dairy, plant_dairy, egg, nut, candy, dessert' },
  liquid: {
    families: `${ALCOHOLS}, beverage, water, stock, vinegar`,
    foods: 'oil, milk, cream, syrup, lemon juice, lime juice',
    exceptions: 'ice, bouillon, coffee bean, instant coffee, matcha, milk powder, sour cream, whipped cream',
  },
  /** Neither this nor `liquid` holds for a sauce, a paste or an egg. */
  solid: {
    families: 'candy, dried_fruit, fruit, grain, herb, nut, pickle, seed, spice, vegetable',
    foods: 'butter, ice, sugar, coffee bean, instant coffee, matcha',
    exceptions: 'lemon juice, lime juice',
  },
  lowCalorie: {
    families: 'beverage, fruit, herb, mushroom, pickle, seaweed, spice, stock, vegetable, vinegar, water',
    foods: 'food coloring, sweetener, vanilla',
    exceptions: 'avocado, coconut, plantain, potato, sweet potato',
  },
  /** Even with no stated amount, it is likely to be much of a dish. */
  substantial: { families: `${MEATS}, bread, dessert, dish, fish, grain, pasta, pastry, plant_protein, shellfish` },
  carbonated: { foods: 'soda, sparkling wine, beer, hard cider, hard seltzer, kombucha' },
  /** The wheat of its flour is its only certain allergen. */
  flourProduct: { foods: 'batter, bread, cookie, cracker, dough, flour tortilla, noodle, pasta, pizza dough' },

  // How a recipe uses it
  /** A step may use it without listing it. */
  assumed: { foods: 'water, ice, salt, black pepper, cooking spray' },
  seasoning: { foods: 'salt, black pepper' },
  addedToTaste: { families: 'spice, herb, oil, water' },
  panCoating: { foods: 'oil, butter, shortening, lard, flour, rice flour, cornmeal, semolina' },
  /** A dish can be about it. */
  featured: {
    families: 'vegetable, mushroom, fruit, dried_fruit, legume, grain, nut, cheese, egg',
    exceptions: 'garlic, ginger',
  },
  /** A recipe can make it, as it can any dish. */
  prepared: { families: 'sauce, spread, pickle, stock, candy, snack, beverage, plant_dairy' },
  /** A recipe can make a flavoured kind of it: whipped cream, but not cream. */
  flavorable: { families: 'dairy, sweetener, spice, oil, baking' },
  /** A recipe makes it if it is the only food in the title: "Homemade ricotta". */
  makeable: { families: 'cheese, dairy, baking, wine, liqueur' },

  fryingFat: { families: 'oil', foods: 'ghee' },
  boiledSugar: { foods: 'sugar, syrup, candy, caramel' },

  // How it is measured
  /** Its amount can be a length: "1 inch ginger". */
  measuredByLength: { families: 'herb, seaweed, spice, vegetable', foods: 'baguette' },
  /** Its name takes no plural after a count of packages: "2 - 8 oz. sour cream". */
  uncountable: {
    families: 'baking, beverage, cheese, dairy, flour, oil, plant_dairy, sauce, spread, stock, sweetener',
  },
  /** A small weight of it can be measured with a spoon. */
  spoonable: {
    families: `${ALCOHOLS}, baking, dairy, flour, oil, sauce, seed, spice, spread, sweetener, vinegar, water`,
    foods: `cayenne, chili powder, garlic powder, ground ginger, instant coffee, lemon juice, lime juice, onion powder,
      paprika, red pepper flake`,
    exceptions: 'cardamom pod, chocolate',
  },
  swellsWhenCooked: { families: 'grain, pasta', foods: 'lentil, split pea, pigeon pea, mung bean' },
  shrinksWhenDried: {
    families: 'fish, fruit, herb, mushroom, shellfish, vegetable',
    exceptions: `ancho, bay leaf, cayenne, chile de arbol, coconut, fennel seed, guajillo, marjoram, onion flake, oregano,
      pasilla, red pepper flake, sage, split pea, sun dried tomato`,
  },

  // How it is named
  /** Its family's name can stand for it: flank steak is "the beef". */
  namedByFamily: { families: `${MEATS}, fish, cheese, pasta, bread` },
  /** It is never called by the food that it is made from: chicken stock is not "the chicken". */
  derived: { families: 'stock, oil, vinegar, flour, pasta, spread, plant_dairy' },
  /** Its name is short only for a product that contains it: cherry tomatoes are not "the cherries". */
  basic: { families: 'vegetable, fruit, legume, nut, dairy, egg, sweetener' },
  /** Another food's name inside its own is only a comparison: oyster mushroom. */
  unprocessed: { families: 'vegetable, mushroom, fruit, herb, legume, fish' },
  /** A dish's name before it is only its purpose: "pie apples". */
  filling: { families: 'cheese, fruit, pickle, vegetable' },
  /** A line for its parent does not supply it: a listed "milk" is not the buttermilk. */
  distinctFromParent: { foods: 'buttermilk, condensed milk, evaporated milk, sour cream, cream cheese' },

  // How it is sold
  /** Its size makes no difference to what is bought. */
  soldUngraded: { families: 'egg, fruit, herb, mushroom, vegetable' },
  soldFreshOrCanned: { families: 'beef, fish, fruit, legume, mushroom, pork, poultry, shellfish, vegetable' },
  /** An ounce of it is a fluid ounce. */
  soldByVolume: {
    families: `${ALCOHOLS}, beverage, vinegar, water`,
    foods: `oil, milk, cream, lemon juice, lime juice, maple syrup, simple syrup, plant milk, almond milk, coconut milk,
      oat milk, soy milk, stock, beef stock, chicken stock, fish stock, vegetable stock, clam juice`,
    exceptions: `bouillon, clotted cream, coconut oil, coffee bean, condensed milk, creme fraiche, hot chocolate, ice,
      instant coffee, matcha, milk powder, sour cream, tea, whipped cream`,
  },
  /** US packages divide it into 4 oz sticks. */
  soldInSticks: { foods: 'butter, margarine' },
  /** A number and "x" beside it is a grade: "10x sugar". */
  soldByFineness: { foods: 'sugar', exceptions: 'sugar cube' },
  /** A bracketed weight after its count is often that of one piece: "4 salmon fillets (6 oz)". */
  soldByPortion: {
    families: 'fish',
    foods: `breast, chicken breast, chicken thigh, chops, cutlet, duck breast, fillet, lamb, pork chop, shank, sirloin,
      steak, thigh, turkey, veal, venison`,
    exceptions: 'anchovy, sardine',
  },
  /** "Powder" or "paste" after its name changes nothing: "cumin powder", "miso paste". */
  soldProcessed: {
    families: 'spice',
    foods: `arrowroot, bouillon, cayenne, chicken bouillon, cocoa, gelatin, gochujang, harissa, instant coffee, miso,
      paprika, tahini, tamarind, vanilla`,
  },
  /** When fresh, a cup of it is bought as whole items. */
  soldByPiece: {
    foods: `apple, avocado, banana, beet, bell pepper, carrot, chile, citrus, cucumber, egg, eggplant, fennel, leek,
      mango, melon, nectarine, onion, parsnip, peach, pear, pineapple, tomato, turnip, zucchini`,
    exceptions: 'baby carrot, cherry tomato, grape tomato, pearl onion',
  },
  /** A cup of it is bought as a weight. */
  soldByWeight: {
    families: `${ANIMALS}, candy, cheese, dried_fruit, flour, fruit, grain, legume, meat, mushroom, nut, pasta, pickle,
      plant_protein, seed, snack, spread, vegetable`,
    foods: `breadcrumb, butter, chocolate, chocolate chip, cocoa, creme fraiche, lard, margarine, shortening,
      sour cream, sugar, yogurt`,
  },
  /** A cook who has its parent does not thereby have it, nor the reverse: bacon and pork, scallions and onions. */
  stockedSeparately: {
    foods: `bacon, ham, pancetta, guanciale, sausage, salt pork, pork rind, spam, corned beef, pastrami, bresaola, veal,
      oxtail, bone marrow, chicken liver, anchovy, smoked salmon, scallion, shallot, hominy, baked bean, refried bean,
      cottage cheese, ricotta, mascarpone, paneer, halloumi, creme fraiche, clotted cream, milk powder, kefir, ghee,
      brown sugar, powdered sugar, vital wheat gluten, puffed rice, sesame oil, coconut oil, truffle oil, chile oil,
      crouton, flatbread, bun, bagel, naan, english muffin, cornbread, banana bread`,
  },
  usuallyFresh: { foods: 'chervil, chive, cilantro, fennel frond, lemongrass, mint, parsley, thai basil' },
}
