import { createWordSet } from '../../../text/wordLists'

export const COOKING_VERBS = createWordSet(`
  add adjust allow apply arrange assemble bake baste beat blanch blend blitz bloom boil braise break bring broil brown
  brush build butter caramelise caramelize carve char check chill chop chuck churn clean coat combine continue cook cool
  cover crack cream crumble crush cut deglaze dice dip discard dissolve divide dollop drain dredge dress drizzle drop
  dump dust enjoy fill finish flatten flip fluff fold form freeze fry garnish gather glaze grate grease grill grind
  halve heat insert keep knead ladle lay layer leave let lift line lower make marinate mash massage measure melt
  microwave mince mix muddle nestle pack parboil pat peel pile pipe place poach pop pour preheat prepare press prick
  process proof prove pull pulse puree put reduce refrigerate reheat remove render repeat rest return rinse roast roll
  rub saute scatter scoop score scramble scrape seal sear season separate serve set shake shape shred sieve sift simmer
  skim slather slice smash smear smoke soak soften spoon spray spread sprinkle squash squeeze steam steep stir store
  strain stretch stuff sweat take taste tear thaw thread throw tip toast top toss transfer trim turn warm wash whip
  whisk whizz wipe wrap
`)

/** Words that may come before the verb of an instruction: "then gently fold". */
export const ADVERBS = createWordSet(`
  first then next now finally lastly meanwhile and just simply gently carefully slowly quickly gradually lightly finely
  thinly roughly coarsely thoroughly generously evenly immediately pre air deep pan
`)

/** Words that open a phrase before the verb: "in a large bowl, whisk". */
export const PHRASE_OPENERS = createWordSet('in into on to with using once when while after before over working')

/** After a word that is both a verb and a food, these show the verb: "butter the dish". */
export const OBJECT_WORDS = createWordSet('the a an your each it them all everything together until in up out')

/** A sentence cannot end on one of these. */
export const INCOMPLETE_ENDINGS = createWordSet('the a some with of and or in add chopped crushed fresh')

/** A number after one of these continues the same ingredient: "2 to 3", "cut into 4". */
export const AMOUNT_CONNECTORS = createWordSet(`
  to or x about approx around plus of from into in at for by per / ⁄ - – × + ~ :
`)

/** Outside a food's name, these show a step that has no verb: "garlic into the pan", "peas next". */
export const ACTION_WORDS = createWordSet(`
  the it them everything into onto over top bottom together first then next last until till til meanwhile after before
  while when once overnight oven pan pot wok skillet bowl tray blender fridge freezer lid heat
`)

/** At the end of a clause, these stand for a verb: "rice in", "lid off". */
export const ACTION_PARTICLES = createWordSet('in on out off back')

/** The rest of an ingredient line after one of these is a remark: "butter, for the pan". */
export const REMARK_OPENERS = createWordSet('( for to if or plus from of')
