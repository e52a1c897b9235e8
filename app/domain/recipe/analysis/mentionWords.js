import { createListMap, createWordSet, splitList } from '../../text/wordLists'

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

/** These end a remark. */
export const ALTERNATIVE_OPENERS = createWordSet('or plus sub substitute swap replace')

/** Words for a part or a cut of a food. A step's "lemon zest" or "bacon fat" comes from the listed lemon or bacon. */
export const PART_WORDS = createWordSet(`
  juice zest peel rind wedge wheel twist segment pulp flesh puree leaf sprig stem stalk root floret kernel seed pod
  clove bulb flake chip chunk crumb shaving curl yolk wash meat breast thigh leg wing drumstick fillet steak chop rib
  bone grease dripping shell water brine fat tender cutlet patty
`)

/** Words for what a cook does to a food. A step's "whipped cream" is the listed cream. */
export const STATE_WORDS = createWordSet(`
  fresh frozen canned dried raw chopped mixed whole ground minced crushed shredded flaked mashed whipped roast roasted
  toasted browned fried boiled hard scrambled pickled pulled candied
`)

export const MEAT_FAMILIES = createWordSet('meat beef pork lamb poultry game')

/** A step can call any food of these families by the family's name: flank steak is "the beef". */
export const NAMED_FAMILIES = new Set([...MEAT_FAMILIES, 'fish', 'cheese', 'pasta', 'bread'])

/** Alone, these more often mean what the recipe makes than a listed product: "the sauce" is not the soy sauce. */
export const RESULT_WORDS = createWordSet(`
  sauce dressing glaze gravy syrup paste puree soup salad curry batter cake pie frosting icing topping filling mix rub
  marinade
`)

/** Alone, these are rarely a listed ingredient: "until the juices run clear", "cut into wedges". */
export const BY_PRODUCT_WORDS = createWordSet('juices oils seeds flake wedge wedges chunks peel')

/** A product in these families is never called by the food it is made from: chicken stock is not "the chicken". */
export const PRODUCT_FAMILIES = createWordSet('stock oil vinegar flour pasta spread plant_dairy')

/** A food of these families is short only for a product that contains it: cherry tomatoes are not "the cherries". */
export const WHOLE_FOOD_FAMILIES = createWordSet('vegetable fruit legume nut dairy egg sweetener')

/** Kinds that their parent's line does not supply: a listed "milk" is not the buttermilk. */
export const DISTINCT_KIND_IDS = new Set(
  splitList('buttermilk, condensed milk, evaporated milk, sour cream, cream cheese'),
)

/** With no line of that name, these mean the listed meat or fish: sirloin is "the steak". */
export const CUT_WORDS = createWordSet('steak fillet filet cutlet breast thigh')

/** Food names that are verbs when they are singular and open a clause: "and toast until golden". */
export const VERB_HOMONYMS = createWordSet(`
  roll wrap toast chop mince sprinkle crumble crisp pulse char preserve roast rub spread dip squash
`)
export const CLAUSE_OPENERS = createWordSet('and then to or now finely roughly lightly gently tightly evenly')

/** Near "pepper", these show that it is the spice. */
export const SEASONING_WORDS = createWordSet('salt season seasoning pinch grind ground cracked taste')

/** Words of a heading that do not say which section it is: "To make the sauce". */
export const HEADING_FILLER_WORDS = createWordSet('a the and for to of make making prepare ingredient')

/** What a step may call any kind of a food, although its line lacks the word: a poblano is "the pepper". */
export const GENERAL_NAMES_BY_FOOD_ID = createListMap({
  'bell pepper': 'pepper',
  chile: 'pepper',
  citrus: 'zest',
  'coleslaw mix': 'cabbage',
  craisin: 'cranberry',
  'dumpling wrapper': 'wrapper',
  'wonton wrapper': 'wrapper',
  'rice paper': 'wrapper',
  'sparkling wine': 'bubbly, fizz',
})
