import { createListMap, createWordSet, splitList } from '../../../text/wordLists'

/** An ingredient line with one of these, or under a heading with one, needs no step. */
export const OPTIONAL_LINE_PHRASES = splitList(`optional, optionally, garnish, garnishing, to taste, your taste,
  to serve, serve with, for serving, decorate, decorating, decoration, for topping, to top, for dusting, to dust,
  for sprinkling, for drizzling, for greasing, to grease, for frying, for cooking, for the pan, for pan, for dipping,
  to finish, for finishing, as needed, if needed, as required, desired, if using, you like, accompaniment,
  cooking spray, oil spray, stick spray, nonstick spray, baking spray, lemon wedge, lime wedge, for brushing,
  for rolling, for coating the pan, for the tin, for the dish, for the bowl, for the grill, for boiling, for soaking,
  on the side`)
export const OPTIONAL_SECTION_WORDS = createWordSet('optional garnish serve serving decorate decoration')

const DRY_FAMILIES = 'flour, baking, sweetener, spice, grain, nut, seed, dried_fruit, herb, candy, bread, snack'
const WET_FAMILIES = `dairy, plant_dairy, egg, oil, vinegar, sweetener, baking, water, beverage, stock, sauce, spread,
  fruit, vegetable, cheese, spirit, liqueur, wine, beer`
const VEGETABLE_FAMILIES = 'vegetable, mushroom, legume'

/** Words that stand for every listed food of some families: "add the vegetables". */
export const FAMILIES_BY_GROUP_WORD = createListMap({
  vegetables: VEGETABLE_FAMILIES,
  veggies: VEGETABLE_FAMILIES,
  veg: VEGETABLE_FAMILIES,
  aromatics: 'vegetable, herb, spice',
  spices: 'spice, herb',
  seasonings: 'spice, herb',
  herbs: 'herb',
  fruit: 'fruit, dried_fruit',
  fruits: 'fruit, dried_fruit',
  nuts: 'nut, seed',
  seafood: 'fish, shellfish',
  spirits: 'spirit, liqueur',
  liquids: WET_FAMILIES,
  sauces: 'sauce',
  slurry: 'flour',
  leavening: 'baking',
  leaveners: 'baking',
  bird: 'poultry',
})

/** Adjectives that narrow "ingredients" to some families. */
export const FAMILIES_BY_GROUP_ADJECTIVE = createListMap({
  dry: DRY_FAMILIES,
  wet: WET_FAMILIES,
  liquid: WET_FAMILIES,
})

/** A sentence that starts with one of these handles the ingredients without using them: "Gather the ingredients". */
export const PREPARATION_VERBS = createWordSet('gather prep prepare weigh read check')

/** Before any ingredient has been named, one of these takes in all of them: "Shake with ice". */
export const MIXING_VERBS = createWordSet('shake stir build blend blitz combine mix whisk swizzle')

/** After a verb, these show that it has no object. */
export const NON_OBJECT_WORDS = createWordSet('with without in on over until for and all together well hard')

/** These use the listed salt and pepper. */
export const SEASONING_VERBS = splitList('season, seasoned, seasoning, salted')

export const TOPPING_NOUNS = splitList('toppings, garnishes, fixings, accompaniments, condiments')

/** After a group word, these start a list of its members: "herbs such as dill". */
export const LIST_OPENERS = createWordSet(': like such')

/** Lemmas of kitchen supplies that are not food. */
export const SUPPLY_NOUNS = createWordSet(`
  cheesecloth foil liner paper parchment skewer string thermometer toothpick twine
`)
