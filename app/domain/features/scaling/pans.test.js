import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { findPan } from './findPan'
import { createPanForm, formatPan, parsePanForm, scaleByPan } from './pans'

const findStepPan = (...steps) => findPan(parseTestRecipe({ steps }))

test.each([
  ['Grease a 9x13 baking dish.', 'one 9 × 13 inch pan'],
  ['Line a 13-by-9-by-2-in. pan.', 'one 13 × 9 inch pan'],
  ['Butter an 8" x 8" dish.', 'one 8 inch square pan'],
  ['Flour two 9-inch cake pans.', '2 round pans, 9 inch each'],
  ['Line 3 x 20cm sandwich tins.', '3 round pans, 20 cm each'],
  ['Line a 23cm/9in springform tin.', 'one 23 cm round pan'],
  ['Oil an 8 1/2 by 4 1/2 inch loaf pan.', 'one 8.5 × 4.5 inch loaf pan'],
  ['Tip the bread into a 20 x 30 tin.', 'one 20 × 30 cm pan'],
  ['Use a square tin (20 cm).', 'one 20 cm square pan'],
])('%j names %s', (step, expected) => {
  expect(formatPan(findStepPan(step))).toBe(expected)
})

test.each([
  'Put 4-inch rounds on a tray.',
  'Roll into a 12-inch circle and lay it in a pan.',
  'Fry 4 in a pan.',
  'Cut into 4-inch pieces and add to pan.',
])('%j names no pan', step => {
  expect(findStepPan(step)).toBeNull()
})

test('the baking dish is preferred to an earlier skillet', () => {
  expect(findStepPan('Fry in a 12-inch skillet.', 'Bake in a 9x13 dish.').shape).toBe('rectangular')
})

test.each([
  [{ shape: 'square', width: 8, unit: 'inch', count: 1 }, 64 / 117],
  [{ shape: 'round', width: 9, unit: 'inch', count: 2 }, (2 * Math.PI * 4.5 ** 2) / 117],
  [{ shape: 'loaf', width: 22.86, length: 12.7, unit: 'cm', count: 1 }, 45 / 117],
])('from a 9 × 13 inch pan, %j scales by area', (pan, factor) => {
  const recipe = parseTestRecipe({ steps: ['Bake in a 9x13 pan.'] })
  expect(scaleByPan(recipe, findPan(recipe), pan).servings).toBeCloseTo(4 * factor)
})

test('a pan form gets an error for each field that is out of range', () => {
  const form = { ...createPanForm({ shape: 'loaf', unit: 'cm' }), width: '2', length: 'long', count: '1.5' }

  expect(parsePanForm(form)).toEqual({
    pan: null,
    errors: { width: 'Enter 5 to 75.', length: 'Enter 5 to 75.', count: 'Enter 1 to 12.' },
  })
})
