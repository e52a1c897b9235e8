const MEATS = 'meat, beef, pork, lamb, poultry, game'
const ANIMALS = 'beef, pork, lamb, poultry, game, fish, shellfish'
const ALCOHOLS = 'spirit, liqueur, wine, beer'

/**
 * The boolean attributes of the food table, for `hasTrait`. A food has a trait if it is in one of `families` or is a
 * kind of one of `foods`, unless it is a kind of one of `exceptions`.
 * @type {Record<string, { families?: string, foods?: string, exceptions?: string }>}
 */
export const TRAITS = {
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
  usuallyFresh: { foods: 'chervil, chive, cilantro, fennel frond, lemongrass, mint, parsley, thai basil' },
}
