import { createWordSet, splitList } from '../../text/wordLists'

/** A food after one of these prepositions, in a sentence with one of these verbs, is served with the dish. */
export const SERVING_VERBS = createWordSet('serve served serving enjoy eat accompany accompanied garnish pair')

export const TOPPING_VERBS = createWordSet('top topped sprinkle scatter finish')

export const SERVING_PREPOSITIONS = createWordSet('with on over in alongside atop onto')

/** Food names that are verbs before an object and add none of that food. "Butter the pan" does add butter. */
export const FOOD_VERBS = createWordSet('cream fish bread sandwich rice')

/** Before another food, these are nouns: "Fish tacos". */
export const RARE_FOOD_VERBS = createWordSet('bread fish rice')

export const OBJECT_WORDS = createWordSet('the your each it them out softened vegan wet')

/** After a food, these leave it open whether the product has any: "egg substitute", "butter-flavored". */
export const IMITATION_SUFFIXES = createWordSet(`
  substitute alternative replacement replacer style flavor flavour flavored flavoured flavoring flavouring seasoning rub
`)

/** A food with the first trait, directly before one with the second, may imitate it: "almond ricotta". */
export const IMITATION_TRAIT_PAIRS = [
  ['dairySubstitute', 'dairyProduct'],
  ['eggSubstitute', 'eggProduct'],
  ['meatAnalogue', 'animal'],
]

/** Vegan products that only letter case tells from ordinary words: "brush with just egg". */
export const CASE_SENSITIVE_BRANDS = new Set(splitList('JUST Egg, JUST egg, Just Egg, JUST Mayo, Just Mayo'))

/** At the end of a clause, these make the food before them a side dish. */
export const SIDE_DISH_PHRASES = splitList('on the side, alongside, for dipping, for dunking')

/** Lemmas that show that a fat or a flour coats a surface. */
export const COATING_WORDS = createWordSet(
  'board buttered counter dust dusting floured grease greasing surface worktop',
)

/** After "cream", these make it a part of another food: "coconut milk, cream only". */
export const LAYER_WORDS = createWordSet('from layer only part')

/** Before a food in a step, these set it apart from a listed substitute: "or use regular milk". */
export const CONTRAST_WORDS = createWordSet('regular real normal ordinary standard dairy traditional')

export const DEFINITE_WORDS = createWordSet('the each your remaining reserved')

/** End the phrase that a food belongs to. */
export const CONJUNCTIONS = createWordSet('and or with plus')

/** Food names that are verbs when they are singular and open a clause: "and toast until golden". */
export const VERB_HOMONYMS = createWordSet(`
  roll wrap toast chop mince sprinkle crumble crisp pulse char preserve roast rub spread dip squash
`)

/** Near "pepper", these show that it is the spice. */
export const SEASONING_WORDS = createWordSet('salt season seasoning pinch grind ground cracked taste tsp teaspoon')

/** After a food, these make it a colour: "turns hazelnut brown". */
export const COLOR_WORDS = createWordSet('brown green yellow red pink color colour colored coloured hue')

/** Tools whose name, after "a", reads as a piece of food. */
export const TOOL_NAMES = new Set(splitList('cake slice, egg slice, fish slice, egg whisk, fish turner'))

/** Shortly before a food, these show that it is bought ready-made. A package word needs "of": "a jar of pesto". */
export const READY_MADE_WORDS = createWordSet('bought storebought premade readymade jarred bottled canned tinned')
export const PACKAGE_WORDS = createWordSet('bag bottle box can carton container jar pack package packet pouch tin tub')

/** Before "like", these make it a comparison rather than an example, as in "a hard cheese like Parmesan". */
export const LIKENESS_WORDS = createWordSet(`
  just very much bit lot little rather more exactly almost uncannily remarkably surprisingly up act behave work looking
  tasting flaky creamy smooth crisp crispy crunchy chewy stretchy set melt shred cook bind whip spread roll wrap
  fold it them
`)

/** Between two "as", these compare nothing: "as well as peanuts". */
export const NON_COMPARING_WORDS = createWordSet('well soon long far much many little')

export const QUOTATION_MARKS = createWordSet(`" ' “ ” ‘ ’`)

/** May stand between a food and the "would" of a comparison: "the tartness wine normally would". */
export const HABIT_ADVERBS = createWordSet('normally usually otherwise traditionally typically')
