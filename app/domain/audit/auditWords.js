import { createWordSet, splitList } from '../lexicon/wordLists'

function createFamilyMap(familiesByWord) {
  return new Map(Object.entries(familiesByWord).map(([word, families]) => [word, splitList(families)]))
}

/** A full stop after one of these does not end a sentence. */
export const ABBREVIATIONS = createWordSet('tbsp, tbs, tsp, oz, lb, approx, qt, pkg, e, g, st')

/** An ingredient line with one of these, or under a heading with one, needs no step. */
export const OPTIONAL_LINE_PHRASES = splitList(`optional, optionally, garnish, garnishing, to taste, your taste,
  to serve, serve with, for serving, decorate, decorating, decoration, for topping, to top, for dusting, to dust,
  for sprinkling, for drizzling, for greasing, to grease, for frying, for cooking, for the pan, for pan, for dipping,
  to finish, for finishing, as needed, if needed, as required, desired, if using, you like, accompaniment, spray`)
export const OPTIONAL_SECTION_WORDS = createWordSet('optional, garnish, serve, serving, decorate, decoration')

const DRY_FAMILIES = 'flour, baking, sweetener, spice, grain, nut, seed, dried_fruit, herb, candy'
const WET_FAMILIES = `dairy, plant_dairy, egg, oil, vinegar, sweetener, baking, water, beverage, stock, sauce, spread,
  fruit, spirit, liqueur, wine, beer`
const VEGETABLE_FAMILIES = 'vegetable, mushroom, legume'

/** Words that stand for every listed food of some families: "add the vegetables". */
export const FAMILIES_BY_GROUP_WORD = createFamilyMap({
  vegetables: VEGETABLE_FAMILIES,
  veggies: VEGETABLE_FAMILIES,
  veg: VEGETABLE_FAMILIES,
  aromatics: 'vegetable, herb, spice',
  spices: 'spice, herb',
  seasonings: 'spice, herb',
  herbs: 'herb',
  fruit: 'fruit, dried_fruit',
  fruits: 'fruit, dried_fruit',
  nuts: 'nut',
  seafood: 'fish, shellfish',
  spirits: 'spirit, liqueur',
  liquids: WET_FAMILIES,
})

/** Adjectives that narrow "ingredients" to some families. */
export const FAMILIES_BY_GROUP_ADJECTIVE = createFamilyMap({
  dry: DRY_FAMILIES,
  wet: WET_FAMILIES,
  liquid: WET_FAMILIES,
})

/** A sentence that starts with one of these handles the ingredients without using them: "Gather the ingredients". */
export const PREPARATION_VERBS = createWordSet('gather, prep, prepare, weigh, read, check')

/** These use the listed salt and pepper. */
export const SEASONING_VERBS = createWordSet('season, seasoned, seasoning, salted')

/** Foods that a step may use without listing them, with their kinds. */
export const STAPLE_FOOD_IDS = splitList('water, ice, salt, black pepper, cooking spray')

/** Fat or flour is only for the pan in a sentence with one of GREASING_WORDS. */
export const GREASE_FOOD_IDS = splitList('oil, butter, shortening, lard, flour, cornmeal, semolina')
export const GREASING_WORDS = createWordSet(`grease, greasing, spray, sprayed, respray, spritz, mist, dust, dusted,
  dusting, floured, counter, grate, sticking, sticky`)

/** Oil shortly after one of these only coats a pan or a food: "a little oil". */
export const SMALL_AMOUNT_WORDS = createWordSet('little, bit, some, drizzle, splash, dash, glug, film, coat, lightly')

/** Every food after one of these, in the same sentence, is a suggestion. */
export const SUGGESTION_PHRASES = splitList(`serve, served, serving with, serving over, enjoy, eat, pair, paired,
  garnish, garnished, decorate, accompany, accompanied, alongside, express, optional, optionally, if desired, if you,
  you can, you could, you may, can also, can be, feel free, alternatively, substitute, such as, like, similar to,
  for example, eg, suggestion, favorite, favourite, toppings, try, delicious, great, recommend, prefer, for extra,
  for an extra, i, we`)

/** A food shortly before one of these is a suggestion. */
export const OPTION_PHRASES = splitList(`if, optional, desired, as needed, instead, to serve, for serving, for garnish,
  to garnish, as garnish, as a garnish, for dipping, on the side, your choice, of choice, etc, would, works`)

/** In the last step, a food after one of these is a garnish. */
export const TOPPING_PHRASES =
  splitList(`top with, topped with, finish with, sprinkle with, sprinkled with, drizzle with,
  dust with, squeeze of, sprinkle of, dollop of, sprig of`)

/** A step whose label has one of these is commentary: "Tip: …". */
export const NOTE_WORDS = createWordSet('note, tip, variation, substitution, suggestion, storage, leftover, optional')

/** After a food's name, these show that it only describes something else: "the egg mixture", "pea-shaped". */
export const DESCRIPTION_SUFFIXES = createWordSet(`mixture, mix, batter, dough, filling, layer, base, flavor, flavour,
  shape, shaped, like, style, color, colour, colored, coloured, consistency, texture`)

/** The food after one of these is made by the recipe: "to make the pesto". */
export const RESULT_VERBS = createWordSet('make, making, form, create, prepare, become, assemble')

/** No recipe makes a food of these families. */
export const RAW_FAMILIES = createWordSet(`vegetable, mushroom, fruit, herb, nut, seed, legume, grain, flour, egg, beef,
  pork, lamb, poultry, game, fish, shellfish`)

const PROTEIN_FAMILIES = 'meat, beef, pork, lamb, poultry, game, fish, plant_protein'

/**
 * Names that the lexicon marks as ambiguous, but that are a missing ingredient unless the recipe lists a food of one
 * of these families to make them from.
 */
export const SOURCE_FAMILIES_BY_AMBIGUOUS_NAME = createFamilyMap({
  steak: PROTEIN_FAMILIES,
  mince: PROTEIN_FAMILIES,
  thigh: PROTEIN_FAMILIES,
  breast: PROTEIN_FAMILIES,
  fillet: PROTEIN_FAMILIES,
  broth: 'water, stock',
  stock: 'water, stock',
  pastry: 'flour, pastry',
  bun: 'flour, pastry, bread',
  cracker: 'flour, snack',
  pickle: 'vinegar, pickle',
  squash: '',
  date: '',
})

export const BAKING_VERBS = createWordSet('bake, roast, prebake, parbake')

/** Words after which "bake" or "roast" is an instruction. It is one after any punctuation too. */
export const INSTRUCTION_OPENERS = createWordSet(`and, then, to, or, now, first, next, finally, just, simply, blind,
  par, pre, slow, oven, let, it, them, will, should`)

/** In a sentence that names one of these and no oven, baking or roasting happens outside the oven. */
export const NON_OVEN_BAKING_PHRASES = splitList(`microwave, bread machine, bread maker, breadmaker, waffle iron,
  waffle maker, air fryer, airfryer, slow cooker, pressure cooker, griddle, grill, barbecue, bbq, smoker, coal, ember,
  campfire, stovetop`)
export const NON_OVEN_ROASTING_PHRASES = splitList(`dry roast, pan roast, skillet, frying pan, dry pan, saucepan, wok,
  kadai, tawa, flame, burner, fire, stove, hob, broiler, low heat, medium heat, high heat`)

/** A temperature in a sentence with one of these is that of the food's inside. */
export const DONENESS_WORDS = createWordSet(`internal, internally, inside, thermometer, register, read, reach, hit,
  center, centre, thickest, probe, rare, doneness, until, pull, cook`)

/** A temperature that follows one of these more closely than any meat is not the meat's. */
export const HEATED_MEDIUM_WORDS = createWordSet(`oil, water, bath, vide, circulator, milk, cream, sugar, syrup,
  mixture, custard, sauce, broth, stock, brine, dough, cool, cooled, reheat, warm`)

/** In a sentence with one of these, the meat ends at the highest temperature stated. */
export const CARRYOVER_WORDS = createWordSet('rest, resting, rise, climb, carry, carryover')

export const GROUND_MEAT_WORDS = createWordSet('ground, mince, minced, sausage, burger, hamburger, patty, meatball')
export const PRECOOKED_MEAT_WORDS = createWordSet(`cooked, precooked, smoked, cured, leftover, rotisserie, canned, ham,
  bacon, pancetta, prosciutto, salami, pepperoni, anchovy, fat, lard`)
