import { createWordSet } from '../../text/wordLists'

/** Appliances that are set to a temperature. */
export const OVEN_NOUNS = createWordSet('airfryer barbecue bbq broiler convection dehydrator fan gas grill oven smoker')

export const OVEN_VERBS = createWordSet('bake baked baking broil preheat preheated reheat roast roasted roasting smoke')

export const FRYING_WORDS = createWordSet('fat fry fryer frying')

export const SUGAR_WORK_WORDS = createWordSet('ball boil crack mixture')

export const STOVETOP_VERBS = createWordSet('boil fry frying keep maintain')

/** Mark a temperature below the oven's usual range as that of the food. */
export const DONENESS_TERMS = createWordSet(`
  center centre cool cooled inside internal internally probe reach reached reaches read reads register registers
  thermometer thickest until
`)

/** Before a number of degrees, these make it an angle. */
export const ROTATION_VERBS = createWordSet('rotate rotated rotating turn turning')

/** Next to a number of degrees, these make it an angle or a difference. */
export const NON_TEMPERATURE_TERMS = createWordSet(`
  angle angles another by cooler higher hotter less lower turn warmer
`)

/** May stand between the settings in "200C/180C fan/gas 6 (400F)". */
export const SETTING_CONNECTORS = createWordSet(`
  / | ( ) [ ] , ; * = . - – about approx conventional convection degrees fan for forced gas mark or
`)

/** Before a count, these make it a number of pieces or a reference: "cut into 8 slices", "step 2". */
export const PIECE_COUNT_INTRODUCERS = createWordSet(`
  every fit form have into make makes mark serve step steps yield yields
`)

/** After "each", these name an occasion and not a piece of food: "on each side". */
export const NON_PORTION_NOUNS = createWordSet('addition other side time')

/** Handle one piece at a time: "Lay 1 sheet on the counter", "Scoop 1/4 cup of batter onto the griddle". */
export const PORTIONING_VERBS = createWordSet('dip dollop drop ladle lay pipe place pour put roll scoop spoon take')

/** What a recipe makes and then divides into pieces. */
export const MIXTURE_NOUNS = createWordSet('batter dough filling mixture stuffing')

/** What one portion is poured or dropped on. */
export const COOKING_SURFACES = createWordSet('griddle iron maker pan sheet sheets skillet tray trays')

/** With "into", "among" or "between", these give the number of pieces that a recipe makes. */
export const DIVIDING_VERBS = createWordSet(`
  distribute divide form ladle mold mould pat portion pour press roll scoop separate shape split spoon
`)
export const DIVIDING_PREPOSITIONS = createWordSet('among amongst between into')
export const CUTTING_VERBS = createWordSet('cut slice')

/** Lemmas of what a step makes in the food, and not of it: "Make 4 slits". */
export const INCISION_NOUNS = createWordSet('gash hole incision slash slit vent')

/** Directly before a count, these say that it is what the recipe makes: "to make 12 balls". */
export const YIELD_VERBS = createWordSet('form get have make makes making serves shape yield yields')

/** With "into", these give the size of each piece: "Shape into 2 tbsp rounds". */
export const SHAPING_VERBS = createWordSet('cut divide form portion roll scoop shape')

/** May stand between an amount and its food: "1 cup of the stock". */
export const PARTITIVE_TERMS = createWordSet('of the your')

/** May precede an oven setting that has no degree sign or scale. */
export const SETTING_INTRODUCERS = createWordSet('at to @ on bake roast oven')

/** Before "to" and a bare number, these change a setting: "Reduce heat to 325". */
export const ADJUSTMENT_TERMS = createWordSet('decrease drop heat increase lower raise reduce temp temperature turn')

/** May follow such a setting. */
export const SETTING_FOLLOWERS = createWordSet(
  'after and before fan for in once or then to until when while with , ( ) / about x *',
)

export const DEGREE_TERMS = createWordSet('° deg degree degrees')

/** Typed on keyboards without a degree sign: 350*F. */
export const DEGREE_SUBSTITUTES = createWordSet(`* ' ’ " ” ^`)

export const DEGREE_RANGE_CONNECTORS = createWordSet('- – — to and')

export const SCALES_BY_TERM = new Map(
  Object.entries({
    f: 'F',
    '℉': 'F',
    fahrenheit: 'F',
    farenheit: 'F',
    c: 'C',
    '℃': 'C',
    celsius: 'C',
    celcius: 'C',
    centigrade: 'C',
  }),
)

/** May stand between a portion and its size: "balls of about 50 g". */
export const SIZE_INTRODUCERS = createWordSet('of about approximately around roughly weighing , (')

export const SINGLE_PIECE_TERMS = createWordSet('a an one')

/** Appliances that are also verbs at the start of a clause: "Grill to 150°F". */
export const APPLIANCE_VERBS = createWordSet('barbecue bbq grill')
export const VERB_INTRODUCERS = createWordSet('and then or , :')

/** Shortly before an appliance, these show that the food leaves it: "Pull from the oven at 125°F". */
export const REMOVAL_PREPOSITIONS = createWordSet('from off')
