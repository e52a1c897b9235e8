import { createWordSet } from '../../text/wordLists'

/** Lemmas that set a line apart from the dish itself. */
export const ACCOMPANIMENT_WORDS = createWordSet(`
  accompaniment decorate decorating decoration desired dipping garnish garnishing optional serve serving
`)

/** Lemmas that say that a line without an amount needs only a little. */
export const SMALL_AMOUNT_WORDS = createWordSet(`
  brushing drizzling dusting few greasing little needed pinch sprinkling taste top topping
`)

/** What follows one of these does not describe the stated amount. */
export const REMARK_INTRODUCERS = createWordSet('+ more per plus')

/** Lemmas that show a line of salt to be poured away: "for the pasta water". */
export const DISCARDED_SALT_WORDS = createWordSet('blanching boiling brine brining pasta soaking water')

// Both match the words of a name, joined by spaces.
export const REDUCED_SODIUM_CLAIM = /\b(?:less|low|lower|no|reduced) (?:salt|sodium)\b/
export const SUGAR_FREE_CLAIM = /\b(?:diet|sugar free|zero sugar)\b/

/** Lemmas of cooking in a bath of fat, most of which is left over. */
export const FRYING_WORDS = createWordSet('confit fry fryer frying')

/** Lemmas that say that a weight of meat or shellfish includes no bone or shell. */
export const BONELESS_WORDS = createWordSet(`
  boned boneless chunk cube cubed diced fillet meat shelled shucked sliced strip
`)

/** Lemmas of supplies that recipes list among their ingredients. */
export const SUPPLY_NOUNS = createWordSet('bag foil jar liner paper skewer stick toothpick twine')
