import { splitList } from '../../lexicon/wordLists'
import { createWordSet } from '../../text/wordSet'

/** Foods that a step may use without listing them, with their kinds. */
export const STAPLE_FOOD_IDS = splitList('water, ice, salt, black pepper, cooking spray')

/** Fat or flour is only for the pan in a sentence with one of GREASING_WORDS. */
export const GREASE_FOOD_IDS = splitList('oil, butter, shortening, lard, flour, rice flour, cornmeal, semolina')
export const GREASING_WORDS = createWordSet(`
  grease greasing spray sprayed spritz mist dust dusted dusting floured counter grate sticking sticky
`)

/** Oil shortly after one of these only coats a pan or a food: "a little oil". */
export const SMALL_AMOUNT_WORDS = createWordSet('little bit some drizzle splash dash glug film coat lightly')

/** Every food after one of these, in the same sentence, is a suggestion or an explanation. */
export const SUGGESTION_PHRASES = splitList(`serve, served, serving with, serving over, enjoy, eat, pair, paired,
  garnish, garnished, decorate, accompany, accompanied, alongside, express, rim, rimming, optional, optionally,
  if desired, if you, you can, you could, you may, can also, can be, feel free, alternatively, substitute, such as,
  like, similar to, for example, eg, suggestion, favorite, favourite, toppings, try, delicious, great, recommend,
  prefer, for extra, for an extra, goes well, traditionally, usually, i use, i used, i love, i add, ive, we, will,
  should, helps, allows, because, so that, make sure, ensure, to release, to prevent, to avoid, weights, if there,
  if it, my kid, my family, scoop up with, never add, never use, do not add, do not use, dont add, dont use`)

/** A food shortly before one of these is a suggestion. */
export const OPTION_PHRASES = splitList(`if, optional, desired, as needed, instead, to serve, for serving, for garnish,
  to garnish, as garnish, as a garnish, for dipping, on the side, your choice, of choice, etc, would, works`)

/** In the last step, a food after one of these is a garnish. */
export const TOPPING_PHRASES = splitList(`top with, topped with, finish with, sprinkle with, sprinkled with,
  drizzle with, dust with, squeeze of, sprinkle of, dollop of, sprig of`)

/** A food after one of OUTCOME_WORDS describes a result, unless one of CLAUSE_STARTERS comes between them. */
export const OUTCOME_WORDS = createWordSet('until is are till til')
export const CLAUSE_STARTERS = new Set([',', ':', ...splitList('then, add, adding, stir, pour, before, with')])

/** A step whose label has one of these is commentary: "Tip: …". */
export const NOTE_WORDS = createWordSet('note tip variation substitution suggestion storage leftover optional')

/** After a food's name, these show that it only describes something else: "the egg mixture", "ice cream scoop". */
export const DESCRIPTION_SUFFIXES = createWordSet(`
  mixture mix batter dough filling layer base flavor flavour size shape shaped like style color colour colored coloured
  consistency texture pan tin tray dish iron scoop spray glass twist
`)

/** In a drink, a food with one of these beside it is the garnish. */
export const DRINK_GARNISH_WORDS = createWordSet('twist peel zest wheel slice wedge sprig grate skewered rim')

export const ALTERNATIVE_JOINERS = createWordSet('or /')

/** After a fat, these show that it is a verb: "butter a dish". */
export const DETERMINERS = createWordSet('a an the your')
