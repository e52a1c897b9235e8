import { createWordSet } from '../text/wordLists'

/** Precede a number of servings: "Serves 4". */
export const SERVING_VERBS = createWordSet('feeds serve serves servings')

/** May stand between one of SERVING_VERBS and its number. */
export const FILLER_TERMS = createWordSet(': about approximately around to up')
