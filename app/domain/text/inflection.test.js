import { inflectWord } from './inflection'

test.each([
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
])('inflects %s and %s in both directions', (singular, plural) => {
  expect(inflectWord(singular, 1.5)).toBe(plural)
  expect(inflectWord(plural, 0.5)).toBe(singular)
})
