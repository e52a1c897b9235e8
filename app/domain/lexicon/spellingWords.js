import { createWordSet } from '../text/wordSet'

/** Names that are guessed from one typing error in any line, because missing them would miss a major allergen. */
export const ALLERGEN_NAMES = createWordSet(`
  almond anchovy butter cashew celery cheddar cheese chicken flour hazelnut lobster macadamia mussel mustard parmesan
  peanut pecan pistachio prawn salmon scallop sesame shrimp tahini walnut yogurt
`)

/** Lemmas that are one edit from one of ALLERGEN_NAMES and are no misspelling. */
export const CORRECT_SPELLINGS = createWordSet('better bitter butler floor floury four')

/** Words that name a food only when they are the whole name in an ingredient line: "2 tbsp soy", "3 whites". */
export const FOOD_ID_BY_SHORT_NAME = new Map(
  Object.entries({
    ap: 'all purpose flour',
    flower: 'flour',
    hamburg: 'ground beef',
    muscles: 'mussel',
    philly: 'cream cheese',
    shells: 'pasta shell',
    soy: 'soy sauce',
    subs: 'hoagie roll',
    til: 'sesame',
    whites: 'egg white',
    xo: 'xo sauce',
    yoke: 'egg yolk',
    yokes: 'egg yolk',
  }),
)
