/**
 * A habit that marks a dish as belonging to certain registers. Every other register avoids it.
 * @typedef {object} Convention
 * @property {string} name The avoid-list entry. It is also matched as a phrase.
 * @property {string[]} registers The registers that may use it.
 * @property {string[]} phrases Further wordings. Each must be unambiguous, since one match rejects a reply: "foam" and
 *   "tweezers" are absent because any cook skims foam and pulls pin bones.
 * @property {string[]} [requestPhrases] Ambiguous wordings, which count only as the user asking for it.
 */

const PLATING_CONVENTIONS = [
  {
    name: 'tweezer plating',
    registers: ['chefs_table'],
    phrases: ['plating tweezers', 'plate with tweezers', 'arrange with tweezers', 'garnish with tweezers'],
    requestPhrases: ['tweezers'],
  },
  {
    name: 'sauce smears',
    registers: ['chefs_table'],
    phrases: ['smear of puree', 'smear the puree', 'swoosh of puree', 'swoosh the puree', 'swipe of puree'],
    requestPhrases: ['smear', 'swoosh'],
  },
  { name: 'dots of puree', registers: ['chefs_table'], phrases: ['dots of gel', 'dots of sauce', 'dot the plate'] },
  { name: 'microgreens', registers: ['chefs_table'], phrases: ['micro greens', 'micro herbs', 'microherbs'] },
  { name: 'edible flowers', registers: ['chefs_table'], phrases: ['edible petals'] },
  { name: 'gold leaf', registers: ['chefs_table'], phrases: ['edible gold'] },
  { name: 'quenelles', registers: ['bistro', 'chefs_table'], phrases: ['rocher of'] },
  { name: 'plating rings', registers: ['bistro', 'chefs_table'], phrases: ['presentation ring'] },
  {
    name: 'paper-lined baskets',
    registers: ['diner', 'backyard_fire'],
    phrases: ['diner basket', 'burger basket', 'checkered paper', 'chequered paper'],
  },
  { name: 'paper plates', registers: ['weeknight', 'diner', 'backyard_fire'], phrases: ['paper boat'] },
  { name: 'frilled toothpicks', registers: ['diner'], phrases: ['frilly toothpick', 'frilled pick', 'frill pick'] },
  {
    name: 'serving on butcher paper',
    registers: ['backyard_fire'],
    phrases: ['serve on butcher paper', 'served on butcher paper', 'pile onto butcher paper'],
    requestPhrases: ['butcher paper'],
  },
  {
    name: 'family-style serving',
    registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'diner', 'bistro'],
    phrases: ['family style'],
  },
]

const BREAD_CONVENTIONS = [
  { name: 'brioche', registers: ['weeknight', 'sunday_supper', 'bistro', 'chefs_table'], phrases: [] },
  {
    name: 'baguette',
    registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'bistro', 'chefs_table'],
    phrases: ['ficelle'],
    requestPhrases: ['banh mi', 'french dip', 'french onion', 'crostini', 'bruschetta'],
  },
  { name: 'pain de campagne', registers: ['sunday_supper', 'bistro', 'chefs_table'], phrases: ['pain au levain'] },
  { name: 'Texas toast', registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'diner'], phrases: [] },
  {
    name: 'supermarket white bread',
    registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'diner'],
    phrases: ['wonder bread', 'squishy white bread', 'squishy bun', 'supermarket bun'],
    requestPhrases: ['white bread'],
  },
  {
    name: 'hot dog buns',
    registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'diner'],
    phrases: ['hotdog bun', 'hot dog roll'],
    requestPhrases: ['hot dog', 'hotdog', 'lobster roll'],
  },
]

const WORDING_CONVENTIONS = [
  { name: 'amuse-bouche', registers: ['bistro', 'chefs_table'], phrases: ['amuse gueule', 'mignardises'] },
  { name: 'tasting-menu portions', registers: ['chefs_table'], phrases: ['tasting menu', 'tasting portion'] },
  { name: 'deconstructed dishes', registers: ['weeknight', 'chefs_table'], phrases: ['deconstructed'] },
  {
    name: 'French kitchen jargon',
    registers: ['bistro', 'chefs_table'],
    phrases: ['monter au beurre', 'monte au beurre', 'beurre monte', 'a la minute', 'brunoise', 'arroser', 'cuisson'],
  },
  {
    name: 'short-order slang',
    registers: ['diner'],
    phrases: ['blue plate special', 'greasy spoon', 'cup of joe', 'smothered and covered'],
  },
  { name: 'pitmaster slang', registers: ['backyard_fire'], phrases: ['pitmaster', 'pit master', 'texas crutch'] },
  {
    name: 'dump-and-go wording',
    registers: ['weeknight'],
    phrases: ['dump and go', 'dump and bake', 'dump dinner', 'weeknight hack'],
  },
]

const TECHNIQUE_CONVENTIONS = [
  { name: 'sous vide', registers: ['bistro', 'chefs_table'], phrases: ['immersion circulator'] },
  {
    name: 'spherification',
    registers: ['chefs_table'],
    phrases: ['spherify', 'spherified', 'sodium alginate'],
    requestPhrases: ['molecular'],
  },
  {
    name: 'siphon foams',
    registers: ['chefs_table'],
    phrases: ['espuma', 'lecithin foam', 'culinary foam'],
    requestPhrases: ['foam', 'siphon', 'molecular'],
  },
  { name: 'fluid gels', registers: ['chefs_table'], phrases: ['gellan'], requestPhrases: ['gel', 'molecular'] },
  { name: 'liquid nitrogen', registers: ['chefs_table'], phrases: [] },
  { name: 'smoking gun', registers: ['chefs_table'], phrases: ['smoke gun', 'smoke filled cloche'] },
  {
    name: 'pit smoking',
    registers: ['backyard_fire'],
    phrases: ['offset smoker', 'pellet smoker', 'barbecue pit', 'mop sauce'],
    requestPhrases: ['smoker', 'smoke', 'smoked', 'barbecue', 'bbq'],
  },
  {
    name: 'processed cheese',
    registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'diner'],
    phrases: ['american cheese', 'velveeta', 'cheez whiz', 'kraft singles'],
  },
  {
    name: 'packet mixes',
    registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'diner'],
    phrases: ['boxed cake mix', 'onion soup mix', 'gravy granules', 'instant gravy', 'seasoning packet'],
    requestPhrases: ['cake mix'],
  },
  {
    name: 'condensed soup',
    registers: ['weeknight', 'sunday_supper', 'backyard_fire', 'diner'],
    phrases: ['condensed cream of'],
    requestPhrases: ['canned soup'],
  },
]

/** @type {Convention[]} */
export const CONVENTIONS = [
  ...PLATING_CONVENTIONS,
  ...BREAD_CONVENTIONS,
  ...WORDING_CONVENTIONS,
  ...TECHNIQUE_CONVENTIONS,
]
