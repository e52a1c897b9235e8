import { createWordSet } from '../../text/wordLists'

/** May stand between a number and its unit: "2 heaping cups". */
export const UNIT_MODIFIERS = createWordSet(`
  additional extra firmly full generous good heaped heaping large level lightly loosely more packed rounded scant
  slightly small tightly us very well
`)

/** May precede an amount without changing it. */
export const APPROXIMATION_TERMS = createWordSet('about approx approximately around ca generous roughly scant ~ ≈ .')

/** Join the two parts of "1/2 cup plus 1 tbsp". */
export const ADDITION_TERMS = createWordSet('plus + and &')

/** Separate the equivalents in "(1/2 stick/56 g)". */
export const EQUIVALENT_SEPARATORS = createWordSet('/ | , ; = or')

export const MULTIPLICATION_TERMS = createWordSet('x ×')

export const METRIC_LENGTH_UNITS = createWordSet('cm mm centimeter centimetre millimeter millimetre')
export const LENGTH_UNITS = new Set([...METRIC_LENGTH_UNITS, ...createWordSet('inch foot " ” ″')])

/** Lemmas after a number that make it something other than an amount of food. */
export const NON_AMOUNT_UNITS = createWordSet(`
  % ° ℃ ℉ : / abv am c calorie count ct day deg degree f grain hour hr kcal min minute month nd people percent person pm
  proof rd sec second serving spice st th time up week year
`)

/** Lemmas that turn the unit word before them into part of a name: "rib eye", "strip steak", "sheet pan". */
export const UNIT_COMPOUND_HEADS = createWordSet('chop eye pan roast steak tin')

/** Lemmas of equipment, whose capacity is neither scaled nor converted. */
export const EQUIPMENT_NOUNS = createWordSet(`
  baker basin blender bowl bundt capacity casserole cooker coupe crock crockpot dish fryer glass jigger jug kettle ladle
  measure mold mould mug oven pan pitcher plate pot processor ramekin roaster saucepan saucepot scoop scooper shaker skillet spoon
  stockpot tray wok
`)

/** Link equipment to a capacity that follows it: "casserole (2 qt.)", "pot of about 5 quarts". */
export const CAPACITY_INTRODUCERS = createWordSet(`
  ( [ , - – — capacity hold holding holds ideally is least minimum of preferably size
`)

/** The CAPACITY_INTRODUCERS that never introduce an amount of food. */
export const CAPACITY_TERMS = createWordSet('capacity hold holding holds size')

/** No sentence ends with one of these and a measure, so the period in "in a 5 qt. Dutch oven" ends none. */
export const SIZE_DETERMINERS = createWordSet('a an the your')

/** Capitalized words that start the name of equipment, and not a sentence. */
export const EQUIPMENT_PROPER_NOUNS = createWordSet('bundt crock crockpot dutch instant pyrex')

/** Lemmas that mark a line as nutrition facts. */
export const NUTRITION_TERMS = createWordSet('cal calorie carb carbohydrate cholesterol kcal nutrition nutritional')

/** Lemmas of what nutrition facts weigh. */
export const NUTRIENT_NOUNS = createWordSet('carb carbohydrate cholesterol fat fiber fibre protein sodium')

/** Lemmas of the pieces that food is divided into; a weight before one is the size of each. */
export const PORTION_NOUNS = createWordSet(`
  ball dollop increment mound patty piece portion puck round serving size sized
`)

/** Units that are equipment after one of EQUIPMENT_QUALIFIERS: "muffin tin", "measuring cup". */
export const EQUIPMENT_UNIT_NOUNS = createWordSet('cup sheet tin')
export const EQUIPMENT_QUALIFIERS = createWordSet(`
  baking bundt cake cookie custard loaf measuring muffin pie roasting tart
`)

/** End the clause that an amount belongs to. */
export const CLAUSE_BOUNDARIES = createWordSet(', ( ) and then until or')

/** Later in its clause, these make an amount a rate: "2 tbsp per cookie". */
export const RATE_TERMS = createWordSet('per apiece')

/** After "per", these show that it states no rate: "per package directions", "70 per cent". */
export const NON_RATE_NOUNS = createWordSet('cent choice directions instructions need preference requirement taste')

/** Lemmas that name a serving: "4 people", "per portion". */
export const SERVING_NOUNS = createWordSet('people person portion serve serving')

/** After one of these, a bracketed amount may belong to another food. */
export const FOOD_SEPARATORS = createWordSet('and or plus with from in into to for )')

/** Join the figures of a length: "9 x 13", "5cm/2in". */
export const DIMENSION_CONNECTORS = createWordSet('- x × by /')
