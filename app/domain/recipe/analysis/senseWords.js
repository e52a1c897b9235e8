import { createWordSet, splitList } from '../../text/wordLists'

/** A food after one of these prepositions, in a sentence with one of these verbs, is served with the dish. */
export const SERVING_VERBS = createWordSet('serve served serving enjoy eat accompany accompanied garnish pair')

export const TOPPING_VERBS = createWordSet('top topped sprinkle scatter finish')

export const SERVING_PREPOSITIONS = createWordSet('with on over in alongside atop onto')

/** Food names that are verbs before an object and add none of that food. "Butter the pan" does add butter. */
export const FOOD_VERBS = createWordSet('cream fish bread milk toast roll wrap chop mince sandwich crumble rice squash')

/** Before another food, these are nouns: "Fish tacos". */
export const RARE_FOOD_VERBS = createWordSet('bread fish milk rice')

export const OBJECT_WORDS = createWordSet('the your each it them out softened vegan wet')

export const CLAUSE_OPENING_WORDS = createWordSet('and then to first next now just you lightly finely roughly')

/** After a food, these leave it open whether the product has any: "egg substitute", "butter-flavored". */
export const IMITATION_SUFFIXES = createWordSet(`
  substitute alternative replacement replacer style flavor flavour flavored flavoured flavoring flavouring seasoning rub
`)

/** Before a food in a step, these set it apart from a listed substitute: "or use regular milk". */
export const CONTRAST_WORDS = createWordSet('regular real normal ordinary standard dairy traditional')

export const DEFINITE_WORDS = createWordSet('the each your remaining reserved')

/** Verbs whose object the recipe makes: "prepare the béchamel". */
export const RESULT_VERBS = createWordSet('make making prepare preparing prep assemble')

/** In an ingredient line, these start a note on what the ingredient is for or how it is cut. */
export const PURPOSE_WORDS = createWordSet('for into from the')

export const DISCARD_WORDS = createWordSet('removed discarded trimmed cut stripped')

/** End the phrase that a food belongs to. */
export const CONJUNCTIONS = createWordSet('and or with plus')

/** Dishes whose name, before a food of one of COMPONENT_FAMILIES, is only that food's purpose. */
export const PURPOSE_DISHES = createWordSet('burger cake hamburger pancake pie pizza sandwich soup tart')

export const COMPONENT_FAMILIES = createWordSet('cheese fruit pickle vegetable')

/** Products whose only certain allergen is the wheat of their flour, which a flour named before them replaces. */
export const FLOUR_PRODUCT_IDS = new Set(
  splitList('batter, bread, cookie, cracker, dough, flour tortilla, noodle, pasta, pizza dough'),
)

/** May stand between "or" and an alternative. */
export const ALTERNATIVE_FILLERS = createWordSet('just use')
