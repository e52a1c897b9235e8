import { createWordSet } from './wordLists'

/** A noun phrase starts at one of these. */
export const ARTICLES = createWordSet('the a an any some your this that these those each all its')

/** At the start of a clause, these tell the cook to use or handle what follows. */
export const INSTRUCTION_VERBS = createWordSet(`
  add arrange bake baste beat blanch blend blitz boil braise brown brush chop coat combine cook cover crack crumble crush
  deglaze dice dip drain dredge dress fill fold fry glaze grate grill heat knead layer marinate mash melt mix pat place
  poach pour press put rinse roast rub saute sear season shave shred sift simmer slice soak soften spread steam stir
  stuff sweeten swirl thicken toast toss tuck warm whip whisk
`)

/** These may precede the verb of an instruction: "then gently fold". */
export const VERB_PREFIXES = createWordSet(`
  and then or first next now finally just simply lightly gently finely roughly tightly evenly
`)

export const NEGATED_VERBS = createWordSet(`
  not never isnt arent wasnt aint cant cannot wont wouldnt couldnt shouldnt mustnt dont doesnt didnt havent hasnt
`)

/** Matches "chopped", but not "seed". */
export const PARTICIPLE = /[^e]ed$/
