import { createWordSet } from './wordLists'

/** Kitchen words with no plural form, which `pluralize` would give one. */
export const INVARIANT_WORDS = createWordSet(`
  anise asparagus bass biscotti bok broccoli calvados cannoli cassis celery choi choy cinnamon citrus corn couscous
  dozen fennel galangal garlic ginger gnocchi gras haddock haggis halibut hibiscus hummus kohlrabi kombu lemongrass
  molasses naan nori okra pastis ravioli schnapps shrimp squash squid swiss tilapia turmeric watercress zucchini
`)

/** Kitchen words that only add "s", which `pluralize` inflects otherwise. */
export const REGULAR_WORDS = createWordSet(`
  aioli base blondie brie brioche brownie calorie chile chive ciabatta cookie endive ganache kiwi mousse olive pierogi
  quiche roti salami smoothie veggie
`)

export const IRREGULAR_PLURALS = { chili: 'chilies', chilli: 'chillies', mango: 'mangoes', octopus: 'octopuses' }

const MEASURE_ABBREVIATIONS = createWordSet('approx c fl lb lbs oz pkg pt qt tb tbs tbsp tsp')

/** A period after one of these ends a sentence only before a capital letter. */
export const ABBREVIATIONS = new Set([...MEASURE_ABBREVIATIONS, ...createWordSet('deg hr hrs in min mins sec t')])

/** In text whose letter case is unreliable, a period after one of these ends no sentence. */
export const NON_FINAL_ABBREVIATIONS = new Set([...MEASURE_ABBREVIATIONS, 'no', 'st'])
