import { createWordSet } from '../text/wordLists'

/** Precede a number of servings: "Serves 4". */
export const SERVING_VERBS = createWordSet('feeds serve serves servings')

/** Lemmas that follow a number of servings: "4 people". */
export const SERVING_NOUNS = createWordSet('people person portion serve serving')

/** May stand between one of SERVING_VERBS and its number. */
export const FILLER_TERMS = createWordSet(': about approximately around to up')
