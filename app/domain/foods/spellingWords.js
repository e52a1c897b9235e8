import { createWordSet } from '../text/wordLists'

/** Names that are guessed from one typing error in any line, because missing them would miss a major allergen. */
export const ALLERGEN_NAMES = createWordSet(`
  almond anchovy butter cashew celery cheddar cheese chicken flour hazelnut lobster macadamia mussel mustard parmesan
  peanut pecan pistachio prawn salmon scallop sesame shrimp tahini walnut yogurt
`)

/** Lemmas that are one edit from one of ALLERGEN_NAMES and are no misspelling. */
export const CORRECT_SPELLINGS = createWordSet('better bitter butler floor floury four')

/** Phrases that name a food only when they are the whole name in an ingredient line: "2 tbsp soy", "3 whites". */
export const SHORT_NAMES_BY_FOOD_ID = {
  'all purpose flour': 'all purpose, ap',
  'brazil nut': 'brazils',
  'bread flour': 'strong white',
  chicken: 'broiler, fryer, roaster',
  'chicken tender': 'tenders',
  'cream cheese': 'philly',
  'egg white': 'whites',
  'egg yolk': 'yoke',
  'ground beef': 'hamburg',
  'heavy cream': 'heavy whipping',
  'hoagie roll': 'subs',
  'stew meat': 'joint, roast, shoulder',
  mussel: 'muscles',
  'pasta shell': 'shells',
  'red wine': 'dry red',
  sausage: 'links',
  'self rising flour': 'self rising',
  sesame: 'til',
  'soy sauce': 'soy',
  'streaky bacon': 'streaky',
  'white wine': 'dry white',
  'xo sauce': 'xo',
}
