import pluralize from 'pluralize'

import { createWordSet } from './wordSet'

// Kitchen words that the general English rules of `pluralize` get wrong.
const INVARIANT_WORDS = createWordSet(`
  anise asparagus bass biscotti bok broccoli calvados cannoli cassis celery choi choy cinnamon citrus corn couscous
  dozen fennel galangal garlic ginger gnocchi gras haddock haggis halibut hibiscus hummus kohlrabi kombu lemongrass molasses
  naan nori okra pastis ravioli schnapps shrimp squash squid swiss tilapia turmeric watercress zucchini
`)
const REGULAR_WORDS = createWordSet(`
  aioli base blondie brie brioche brownie calorie chile chive ciabatta cookie endive ganache kiwi mousse olive pierogi
  quiche roti salami smoothie veggie
`)
const IRREGULAR_PLURALS = { chili: 'chilies', chilli: 'chillies', mango: 'mangoes', octopus: 'octopuses' }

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
