import { createWordSet, splitList } from '../../text/wordLists'

/** Words of an ingredient's name that never identify it. Participles and adverbs are recognised by their suffix. */
export const DESCRIPTOR_WORDS = createWordSet(`
  a an the and or of for to in into on at as by with from if is it not no non plus more about any all each your you i my
  we our some few such like other see note recipe use optional choice favorite favourite taste good best quality
  homemade store bought large medium small big little mini baby jumbo extra size long short thick thin whole half
  quarter one two three four fine coarse light dark heavy double single full low high free fat sodium lean fresh frozen
  dry raw ripe hot warm lukewarm cold cool room temperature soft hard firm tender smooth creamy crunchy crispy plain
  regular pure natural organic virgin purpose instant quick active ready mild sweet sour spicy sharp strong neutral
  kosher boneless skinless seedless ground cut torn beaten leftover red green yellow white black brown golden purple
  pink blue flat round top side well very up out off cup tablespoon tbsp teaspoon tsp ounce oz pound lb gram g kg ml l
  inch cm pinch dash drop handful can tin jar bottle box bag pack packet package bunch piece slice cube stick sheet
  block scoop batch pan pot oven bowl table cook bake boil fry stir mix blend whip spread rise food liquid style skin
  serve garnish dish adjust
`)

/** After an ingredient's name, these start a remark, whose foods are not what the line supplies. */
export const REMARK_OPENERS = createWordSet('for to from into on if not')

/** Words of a heading that do not say which section it is: "To make the sauce". */
export const HEADING_FILLER_WORDS = createWordSet('a the and for to of make making prepare ingredient')

/** In an ingredient line, these start a note on what the ingredient is for or how it is cut. */
export const PURPOSE_WORDS = createWordSet('for into from the')

export const DISCARD_WORDS = createWordSet('removed discarded trimmed cut stripped')

/** Dishes whose name, before a filling, is only that food's purpose. */
export const PURPOSE_DISHES = createWordSet('burger cake hamburger pancake pie pizza sandwich soup tart')

/** May stand between "or" and an alternative. */
export const ALTERNATIVE_FILLERS = createWordSet('just use')

/** These end a remark. */
export const REMARK_CLOSERS = createWordSet('or plus sub substitute swap replace')

/** These point to another place in the recipe: "pesto (from above)". */
export const CROSS_REFERENCE_PHRASES = splitList(
  'from above, from step, made above, prepared above, made earlier, from before',
)

/** The last of these between two foods of a line gives the second its role. */
export const ROLES_BY_JOINER = new Map(
  Object.entries({
    alternative: 'or / ( sub substitute swap replace such like eg preferably',
    further: ', ; : and & + plus with in',
  }).flatMap(([role, words]) => words.split(' ').map(word => [word, role])),
)

export const PLUS_TERMS = createWordSet('+ plus')

export const EXAMPLE_WORDS = createWordSet('such like eg preferably')
