import { inflectWord } from './inflection'

const WORD_FORMS = [
  ['leaf', 'leaves'],
  ['clove', 'cloves'],
  ['olive', 'olives'],
  ['tomato', 'tomatoes'],
  ['avocado', 'avocados'],
  ['anchovy', 'anchovies'],
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['cookie', 'cookies'],
  ['pinch', 'pinches'],
  ['pita', 'pitas'],
  ['shrimp', 'shrimp'],
  ['asparagus', 'asparagus'],
  ['Cup', 'Cups'],
]

test.each(WORD_FORMS)('inflects %s to %s for a count above 1', (singular, plural) => {
  expect(inflectWord(singular, 1.5)).toBe(plural)
})

test.each(WORD_FORMS)('returns %s for %s and a count below 1', (singular, plural) => {
  expect(inflectWord(plural, 0.5)).toBe(singular)
})
