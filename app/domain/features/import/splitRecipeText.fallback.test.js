import * as fc from 'fast-check'

import { MAX_TEXT_LENGTH, splitRecipeText } from './splitRecipeText'

test('text without a recipe goes to the steps whole', () => {
  const lines = ['Ask Nan how she does it.', 'Something with leeks, in the blue pot?', 'https://example.com/nan']
  expect(splitRecipeText(lines.join('\n')).parts).toMatchObject([{ ingredients: [], steps: lines }])
})

test('blank text gives an empty recipe', () => {
  const parts = [{ name: '', leadTimeMinutes: 0, ingredients: [], steps: [] }]
  expect(splitRecipeText(' \n')).toMatchObject({ title: '', kind: 'food', servings: null, parts })
})

test('no text with a letter or digit gives an empty recipe', () => {
  const wordArbitrary = fc.constantFrom(...'Ingredients Method Notes Serves : , \n 2 1. eggs Stir 🍋 #tag #'.split(' '))
  const property = fc.property(fc.array(wordArbitrary, { maxLength: 30, size: 'max' }), words => {
    const text = words.join(' ')
    const [{ ingredients, steps }] = splitRecipeText(text).parts
    expect(ingredients.length + steps.length > 0).toBe(/[a-z\d]/i.test(text))
  })
  fc.assert(property, { seed: 20270108, numRuns: 400 })
})

test('text past the length limit is refused', () => {
  expect(() => splitRecipeText('a'.repeat(MAX_TEXT_LENGTH + 1))).toThrow(RangeError)
})

test('keeps a sentence that ends in a link', () => {
  const text = 'Rice\n1 cup rice\n2 cups water\nBoil the rice.\n\nFreezes well, see https://example.com/freezing'
  const { parts, authorNotes } = splitRecipeText(text)
  expect([...parts[0].steps, authorNotes].join('\n')).toContain('Freezes well')
})
