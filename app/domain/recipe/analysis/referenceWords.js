import { createWordSet } from '../../text/wordLists'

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

/** Alone, these more often mean what the recipe makes than a listed product: "the sauce" is not the soy sauce. */
export const RESULT_WORDS = createWordSet(`
  sauce dressing glaze gravy syrup paste puree soup salad curry batter cake pie frosting icing topping filling mix rub
  marinade
`)

/** Alone, these are rarely a listed ingredient: "until the juices run clear", "cut into wedges". */
export const BY_PRODUCT_WORDS = createWordSet('juices oils seeds flake wedge wedges chunks peel')

/** With no line of that name, these mean the listed meat or fish: sirloin is "the steak". */
export const CUT_WORDS = createWordSet('steak fillet filet cutlet breast thigh')

/** The food after one of these is made by the recipe: "to make the pesto". */
export const RESULT_VERBS = createWordSet('make making form create prepare preparing prep become assemble')

/** A food after one of these may be formed from another. "Into" and "to" need one of FORMING_VERBS before them. */
export const FORMING_LINKS = createWordSet('make form create into to')
export const FORMING_VERBS = createWordSet(
  'blend blitz grind pulse process crush cut slice shave spiralize spiralise shape',
)

/** Before "your", these give a substitute the name of what it replaces: "this is your buttermilk". */
export const NAMING_VERBS = createWordSet('is are thats be become becomes as')

/** With a listed food before it, one of these names a mixture of the two: "cinnamon sugar". */
export const CARRIER_WORDS = createWordSet('sugar butter oil cream mayo mayonnaise yogurt')

/** Before a food, these take a part of its line. */
export const PORTION_WORDS = createWordSet(
  'additional another extra half little more pinch quarter remainder remaining reserved rest some third thirds',
)

/** A line with one of these is used in several steps. */
export const DIVIDED_LINE_WORDS = createWordSet('divided reserve reserved separated')

export const REMAINDER_WORDS = createWordSet('remainder remaining rest')

/** Before a food, these describe its state and do not add it. */
export const CONDITION_WORDS = createWordSet('after as excess if let once so till until when while')
