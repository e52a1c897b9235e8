import { INVARIANT_WORDS, IRREGULAR_PLURALS, REGULAR_WORDS } from './textWords'
import pluralize from 'pluralize'

INVARIANT_WORDS.forEach(word => pluralize.addUncountableRule(word))
REGULAR_WORDS.forEach(word => pluralize.addIrregularRule(word, `${word}s`))
Object.entries(IRREGULAR_PLURALS).forEach(([singular, plural]) => pluralize.addIrregularRule(singular, plural))
pluralize.addSingularRule(/(avocado)es$/i, '$1')

/** Returns the singular of `word` in the same letter case. */
export function singularizeWord(word) {
  // The suffix test spares most words the library's rule scan, the main cost of tokenizing new text.
  return /(s|feet|geese)$/i.test(word) ? pluralize.singular(word) : word
}

/** Returns the form of `word` that agrees with `count`: "1/2 cup", "1 cup", "1 1/2 cups". */
export function inflectWord(word, count) {
  return count > 1 ? pluralize.plural(word) : singularizeWord(word)
}
