import { createWordSet } from '../../../text/wordLists'

export const COOKING_VERBS = createWordSet(`
  add adjust allow apply arrange assemble bake baste beat blanch blend blitz boil braise break bring broil brown brush
  build butter carve char check chill chop chuck churn clean coat combine continue cook cool cover crack cream crumble
  crush cut deglaze dice dip discard dissolve divide dollop drain dredge dress drizzle drop dump dust enjoy fill finish
  flatten flip fluff fold form freeze fry garnish gather glaze grate grease grill grind halve heat insert keep knead
  ladle lay layer leave let lift line lower make marinate mash massage measure melt microwave mince mix muddle pack pat
  peel pipe place poach pop pour preheat prepare press prick process proof prove pulse puree put reduce refrigerate
  reheat remove repeat rest return rinse roast roll rub saute scatter scoop score scramble scrape seal sear season
  separate serve set shake shape shred sieve sift simmer skim slice smash smoke soak soften spoon spray spread sprinkle
  squeeze steam steep stir store strain stuff sweat take taste tear thaw thread throw tip toast top toss transfer trim
  turn warm wash whip whisk whizz wipe wrap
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
export const INCOMPLETE_ENDINGS = createWordSet('the a some with of and or add chopped fresh')

/** A number after one of these continues the same ingredient: "2 to 3", "cut into 4". */
export const AMOUNT_CONNECTORS = createWordSet(`
  to or x about approx around plus of from into in at for by per / ⁄ - – × + ~ :
`)
