import { createWordSet, splitList } from '../lexicon/wordLists'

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
export const FAMILIES_BY_GROUP_WORD = new Map(
  Object.entries({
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
  }).map(([word, families]) => [word, splitList(families)]),
)

/** Adjectives that narrow "ingredients" to some families. */
export const FAMILIES_BY_GROUP_ADJECTIVE = new Map([
  ['dry', splitList(DRY_FAMILIES)],
  ['wet', splitList(WET_FAMILIES)],
  ['liquid', splitList(WET_FAMILIES)],
])

/** A sentence that starts with one of these handles the ingredients without using them: "Gather the ingredients". */
export const PREPARATION_VERBS = createWordSet('gather, prep, prepare, weigh, read, check')

/** These use the listed salt and pepper. */
export const SEASONING_VERBS = createWordSet('season, seasoned, seasoning, salted')

/** Foods that a step may use without listing them, with their kinds. */
export const STAPLE_FOOD_IDS = splitList('water, ice, salt, black pepper')

/** Fat or flour is only for the pan in a sentence with one of GREASING_WORDS. */
export const GREASE_FOOD_IDS = splitList('oil, butter, shortening, lard, flour, cooking spray, cornmeal')
export const GREASING_WORDS = createWordSet(`grease, greased, greasing, spray, sprayed, spritz, mist, dust, dusted,
  dusting, surface, counter, grate, sticking, sticky, lightly`)

/** A food after one of these, in the same sentence, is a suggestion. */
export const SUGGESTION_PHRASES = splitList(`serve, served, serving with, serving over, enjoy, eat, pair, paired,
  garnish, garnished, decorate, accompany, accompanied, alongside, such as, like, for example, eg, favorite, favourite,
  topping, express, try, delicious, great, recommend, prefer, i, we`)

/** Every food in a sentence with one of these is a suggestion. */
export const OPTION_PHRASES = splitList(`optional, optionally, desired, if you, if using, if needed, if necessary,
  you can, you could, you may, can also, can be, feel free, alternatively, substitute, instead, to serve, for serving,
  for garnish, to garnish, as garnish, for dipping, on the side, your choice, of choice, etc`)

/** A step that starts with one of these is commentary. */
export const NOTE_WORDS = createWordSet('note, tip, variation, substitution, suggestion, storage, leftover')

/** After a food's name, these show that it describes something already made: "the egg mixture". */
export const RESULT_NOUNS = createWordSet('mixture, mix, batter, dough, filling, layer, base, flavor, flavour, shape')

/** The food after one of these is made by the recipe: "to make the pesto", "for the pesto:". */
export const RESULT_VERBS = createWordSet('make, making, form, create, prepare, become, assemble')

/** Families whose foods are prepared from others, so that a recipe which names one in its title may be making it. */
export const PREPARED_FAMILIES =
  createWordSet(`bread, pastry, snack, dessert, candy, sauce, spread, pickle, stock, dish,
  beverage`)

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

export const GROUND_MEAT_WORDS = createWordSet('ground, mince, minced, sausage, burger, hamburger, patty, meatball')
export const PRECOOKED_MEAT_WORDS = createWordSet(`cooked, precooked, smoked, cured, leftover, rotisserie, canned, ham,
  bacon, pancetta, prosciutto, salami, pepperoni, anchovy, fat, lard`)
