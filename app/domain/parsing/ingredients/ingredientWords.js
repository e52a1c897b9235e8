import { createWordSet } from '../../text/wordLists'

/** May precede the first amount of a line without naming a food. */
export const LEAD_IN_TERMS = createWordSet(`
  a about additional an another approx approximately around at ca extra generous good heaped heaping just least level
  optional or over plus roughly rounded scant the to under up : . , ~ ≈ ( ) +
`)

/** Introduce the fruit in "Juice of 1 lemon". */
export const SOURCE_PREPOSITIONS = createWordSet('of from')

/** After one of these, a further count is an amount of food: "or 2 small onions", "(about 6)", "from 2 lemons". */
export const COUNT_INTRODUCERS = createWordSet('( [ , : + - – — / and from of or plus sub substitute use with x ×')

/** Say that a number in a note is how many pieces to cut or which step to read, and not an amount. */
export const NON_AMOUNT_INTRODUCERS = createWordSet('into in note notes page see size step steps')

/** After "a", these state no quantity: "a few sprigs", "a little oil". */
export const VAGUE_QUANTIFIERS = createWordSet('bit couple few little lot touch')

/** Join measures of the same food: "1 cup, plus 2 tbsp", "1 cup minus 2 tbsp". */
export const MEASURE_CONNECTORS = createWordSet(', + - – / and less minus or plus to')

/** May stand between an amount and the name of its food. */
export const NAME_PREFIXES = createWordSet('of the each , : . - – — )')

/** After the name of a food, these start its note. */
export const NOTE_STARTERS = createWordSet(`
  , ( [ ; : - – — * + × about as at for from if optional per plus preferably such to x
`)
