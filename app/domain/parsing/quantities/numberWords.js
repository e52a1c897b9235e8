import { createWordSet } from '../../text/wordLists'

const ONE_TO_NINETEEN = createWordSet(`
  one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen
  nineteen
`)
const TENS = createWordSet('twenty thirty forty fifty sixty seventy eighty ninety')

export const CARDINAL_VALUES = new Map([
  ...Array.from(ONE_TO_NINETEEN, (word, index) => [word, index + 1]),
  ...Array.from(TENS, (word, index) => [word, (index + 2) * 10]),
])

export const DENOMINATOR_VALUES = new Map(Object.entries({ half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8 }))

export const ARTICLES = createWordSet('a an')

/** Join a whole number to its fraction: "2 and 3/4", "1-1/2". */
export const FRACTION_CONNECTORS = createWordSet('and & + -')

export const RANGE_CONNECTORS = createWordSet('- – — ‒ ~ to or')

/** May follow a denominator: "1/3rd". */
export const ORDINAL_SUFFIXES = createWordSet('rd rds th ths')
