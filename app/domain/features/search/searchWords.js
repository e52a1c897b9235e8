import { createWordSet } from '../../text/wordLists'

/** Ignored in a query that has other words, so that "mac and cheese" finds "Mac & cheese". */
export const STOP_WORDS = createWordSet('a an and for in n of on or recipe the with')

/** Suffixes that complete a partly typed plural: "anchovie", "anchovi". */
export const PLURAL_COMPLETIONS = ['s', 'es']
