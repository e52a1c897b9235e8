import { createWordSet, splitList } from '../../../text/wordLists'

/** Near one of these, fat or flour is only for the pan. */
export const GREASING_WORDS = createWordSet(`
  grease greasing spray sprayed spritz mist dust dusted dusting floured counter grate sticking sticky
`)

/** Oil shortly after one of these only coats a pan or a food: "a little oil". */
export const SMALL_AMOUNT_WORDS = createWordSet('little bit some drizzle splash dash glug film coat lightly')

const SERVING_PHRASES = splitList(`serve, served, serving with, serving over, enjoy, enjoyed, eat, eaten, pair, paired,
  garnish, garnished, decorate, accompany, accompanied, alongside, express, rim, rimming, toppings, scoop up with,
  goes well, good with, good on, delicious, great, lovely, perfect, excellent, wonderful, use as, use in, use on,
  use it, use to, offer, pass around`)
const VARIATION_PHRASES = splitList(`optional, optionally, feel free, alternatively, substitute, swap, sub, try, prefer,
  recommend, suggest, suggestion, favorite, favourite, for extra, for an extra, for added, for more, traditionally,
  usually, sometimes, to reheat, when reheating, leftovers`)
const CONDITION_PHRASES = splitList(`if desired, if you, if youre, if your, if there, if it, if its, if the, if they,
  if too, if needed, if necessary, if making, if serving, unless`)
const COMMENT_PHRASES = splitList(`i, im, ive, my, we, you can, can also, can be, can use, can add, could, may, might,
  will, should, helps, allows, because, so that, make sure, ensure, to release, to prevent, to avoid, such as, like,
  similar to, think, for example, eg`)
const PROHIBITION_PHRASES = splitList('never add, never use, do not add, do not use, dont add, dont use')
const BLIND_BAKING_PHRASES = splitList('weights, baking bean, blind bake, bake blind')

/** Every food after one of these, in the same sentence, is a suggestion or an explanation. */
export const SUGGESTION_PHRASES = [
  ...SERVING_PHRASES,
  ...VARIATION_PHRASES,
  ...CONDITION_PHRASES,
  ...COMMENT_PHRASES,
  ...PROHIBITION_PHRASES,
  ...BLIND_BAKING_PHRASES,
]

/** A food shortly before one of these is a suggestion. */
export const OPTION_PHRASES = splitList(`if, optional, desired, as needed, instead, to serve, for serving, for garnish,
  to garnish, as garnish, as a garnish, for dipping, on the side, your choice, of choice, etc, would, works,
  as necessary, as required`)

/** In the last step, a food after one of these is a garnish. */
export const TOPPING_PHRASES = splitList(`top with, topped with, finish with, sprinkle with, sprinkled with,
  drizzle with, dust with, squeeze of, sprinkle of, dollop of, sprig of`)

/** A food after one of OUTCOME_WORDS describes a result, unless one of CLAUSE_STARTERS comes between them. */
export const OUTCOME_WORDS = createWordSet('until is are till til')
export const CLAUSE_STARTERS = createWordSet(', : then add adding stir pour before with')

/** With "a" and an adjective, these also introduce a result. */
export const OUTCOME_PREPOSITIONS = createWordSet('to into')

/** A step whose label has one of these is commentary: "Tip: …". */
export const NOTE_WORDS = createWordSet('note tip variation substitution suggestion storage leftover optional')

/** After a food's name, these show that it only describes something else: "the egg mixture", "ice cream scoop". */
export const DESCRIPTION_SUFFIXES = createWordSet(`
  mixture mix batter dough filling layer base flavor flavour size shape shaped like style color colour colored coloured
  consistency texture pan tin tray dish iron scoop spray glass twist smell aroma scent topping coating marinade glaze
  bottle container
`)

/** In a drink, a food with one of these beside it is the garnish. */
export const DRINK_GARNISH_WORDS = createWordSet('twist peel zest wheel slice wedge sprig grate skewered rim')

export const ALTERNATIVE_JOINERS = createWordSet('or /')
