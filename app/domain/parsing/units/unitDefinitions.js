import { createWordSet } from '../../text/wordLists'

// `baseSize` is in milliliters for a volume and in grams for a mass. `words` agree in number with their amount and
// `abbreviations` never change. `label` spells a unit that conversion or scaling introduces.

export const IMPERIAL_VOLUME_UNITS = [
  {
    name: 'teaspoon',
    baseSize: '5',
    label: 'tsp',
    words: 'teaspoonful',
    abbreviations: 'tsp tsps tspn tspns teaspn teasp ts t',
  },
  {
    name: 'tablespoon',
    baseSize: '15',
    label: 'tbsp',
    words: 'tablespoonful',
    abbreviations: 'tbsp tbsps tbs tbl tbls tblsp tblsps tblspn tbspn tbspns tb',
  },
  { name: 'fluid ounce', baseSize: '30', label: 'oz', abbreviations: 'floz' },
  { name: 'cup', baseSize: '240', label: 'cup', words: 'cupful', abbreviations: 'c' },
  { name: 'pint', baseSize: '480', label: 'pint', abbreviations: 'pt pts' },
  { name: 'quart', baseSize: '960', label: 'quart', abbreviations: 'qt qts' },
  { name: 'gallon', baseSize: '3840', label: 'gallon', abbreviations: 'gal' },
]

export const IMPERIAL_MASS_UNITS = [
  { name: 'ounce', baseSize: '28.35', label: 'oz', abbreviations: 'oz ozs' },
  { name: 'pound', baseSize: '453.6', label: 'lb', abbreviations: 'lb lbs' },
]

/** A US stick of butter. Any other stick is a count. */
export const BUTTER_STICK_UNIT = { name: 'stick', baseSize: '113.4', label: 'stick' }

/** Milliliters in the units that a region sizes differently from the US. */
export const REGIONAL_SIZES = {
  uk: { pint: '568' },
  au: { pint: '568', tablespoon: '20' },
}

/** The spec's cup is 240 ml, but food is weighed by the true US cup. */
export const TRUE_CUP_SIZE = 236.6

export const METRIC_VOLUME_UNITS = [
  {
    name: 'milliliter',
    baseSize: '1',
    label: 'ml',
    words: 'millilitre mililiter mililitre',
    abbreviations: 'ml mls cc',
  },
  { name: 'centiliter', baseSize: '10', label: 'cl', words: 'centilitre', abbreviations: 'cl' },
  { name: 'deciliter', baseSize: '100', label: 'dl', words: 'decilitre', abbreviations: 'dl' },
  { name: 'liter', baseSize: '1000', label: 'l', words: 'litre', abbreviations: 'l lt ltr ltrs' },
]

export const METRIC_MASS_UNITS = [
  { name: 'gram', baseSize: '1', label: 'g', words: 'gramme', abbreviations: 'g gr gm gms grm grms grs' },
  { name: 'kilogram', baseSize: '1000', label: 'kg', words: 'kilo kilogramme', abbreviations: 'kg kgs' },
]

/** Packages are not labelled in these. */
export const KITCHEN_UNIT_NAMES = createWordSet('teaspoon tablespoon cup')

/** Counted units whose stated weight or volume is the size of one. */
export const PACKAGE_UNIT_NAMES = createWordSet(`
  bag bar block bottle box brick can carton container envelope jar pack package packet pouch punnet sachet tin tub tube
`)

/** Counted units that are judged by eye, so "a pinch" states no quantity. */
export const APPROXIMATE_UNIT_NAMES = createWordSet(`
  bunch dash dollop drizzle drop glug grind handful knob pinch rinse shake splash sprig sprinkle squeeze topup
`)

/** Counted units that are never shown as a fraction. */
export const INDIVISIBLE_UNIT_NAMES = createWordSet(`
  dash drizzle drop glug grind pinch rinse shake splash sprinkle squeeze topup
`)

export const PIECE_UNIT_NAMES = createWordSet(`
  ball barspoon batch branch bulb bundle capsule chunk clove cube dessertspoon dozen ear fillet glass head katori ladle
  leaf link loaf milligram mug part piece rack rasher recipe rib scoop sheet shot slab slice spear spoonful square stalk
  stem stick strip twist wedge wheel
`)

export const COUNT_UNIT_ABBREVIATIONS = {
  pkg: 'package',
  pkgs: 'package',
  pkt: 'packet',
  pc: 'piece',
  pcs: 'piece',
  nos: 'piece',
  dsp: 'dessertspoon',
  bsp: 'barspoon',
  doz: 'dozen',
  mg: 'milligram',
}

export const US_UNIT_NAMES = { pack: 'package', packet: 'package', tin: 'can' }

export const FLUID_PREFIXES = createWordSet('fl fluid fld')
