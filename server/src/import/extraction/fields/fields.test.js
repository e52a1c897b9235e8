import { describe, expect, test } from 'vitest'

import { normalizeImageUrl } from './imageUrl.js'
import { normalizeIngredients } from './ingredients.js'
import { normalizeMinutes } from './minutes.js'
import { readLines } from './readLines.js'
import { normalizeSteps } from './steps.js'
import { normalizeYieldText } from './yieldText.js'

describe('readLines', () => {
  test.each([
    ['decodes entities', '&frac12; cup cr&egrave;me &#38; milk', ['½ cup crème & milk']],
    ['decodes entities that were escaped twice', 'Ada&amp;#39;s pie', ["Ada's pie"]],
    ['removes inline tags', '<b>2</b> <a href="/eggs">eggs</a>', ['2 eggs']],
    ['removes escaped tags', '&lt;p&gt;Mix.&lt;/p&gt;&lt;p&gt;Bake.&lt;/p&gt;', ['Mix.', 'Bake.']],
    ['removes a stray closing tag', 'Mix.</span>', ['Mix.']],
    ['keeps comparison signs', 'Cool to <40°C but >20°C', ['Cool to <40°C but >20°C']],
    ['keeps a superscript fraction apart from its whole number', '1<sup>1</sup>/<sub>2</sub> cups', ['1 1/2 cups']],
    ['splits at any line ending', 'a\r\nb\rc\n\nd<br>e', ['a', 'b', 'c', 'd', 'e']],
    ['normalises spaces and accents', '\ufeff 2\u00a0 jalapen\u0303os\u200b ', ['2 jalapeños']],
    ['decodes JSON escapes that were escaped twice', 'Use a 9\\" tin.\\r\\nBake.', ['Use a 9" tin.', 'Bake.']],
    ['removes Markdown links and bold', 'Add **all** the [stock](/stock).', ['Add all the stock.']],
    ['keeps footnote marks', '1 egg** and salt**', ['1 egg** and salt**']],
    ['drops a label for screen readers', '<span class="sr-only">Select</span>1 egg', ['1 egg']],
    ['drops a hidden amount', '500 ml<span style="display: none">2 cups</span> stock', ['500 ml stock']],
    ['keeps the text of a hidden tab', '<div hidden>Bake.</div>', ['Bake.']],
    ['drops lines without words', ['', '&nbsp;', '---'], []],
  ])('%s', (_, value, expected) => {
    expect(readLines(value)).toEqual(expected)
  })
})

describe('normalizeIngredients', () => {
  test.each([
    ['marks a heading that ends in a colon', ['Sauce:', '1 egg'], ['# Sauce', '1 egg']],
    ['marks a "For the" heading', ['For the sauce', '1 egg'], ['# For the sauce', '1 egg']],
    ['keeps an ingredient that starts with "For the"', ['For the tin: butter'], ['For the tin: butter']],
    ["drops the list's own label", ['Ingredients:', '1 egg'], ['1 egg']],
    ['removes bullets', ['• 1 egg', '- salt'], ['1 egg', 'salt']],
    ['keeps a repeated line', ['1 egg', '1 egg'], ['1 egg', '1 egg']],
    ['removes doubled parentheses', ['1 egg ((large))'], ['1 egg (large)']],
    ['unwraps a note that starts with a comma', ['1 leek (, sliced)'], ['1 leek, sliced']],
    [
      'splits a list joined with commas',
      '1 leek, sliced, 1,5 l stock,2 eggs (big, 60 g)',
      ['1 leek, sliced', '1,5 l stock', '2 eggs (big, 60 g)'],
    ],
    [
      'splits a list joined with nothing',
      '1 leek2 eggs, beaten.1.5 cups milk',
      ['1 leek', '2 eggs, beaten.', '1.5 cups milk'],
    ],
    ['keeps a single ingredient with two amounts', '1 chicken, 2 kg', ['1 chicken, 2 kg']],
    ['marks a decorated heading', ['--- Sauce ---', '1 egg'], ['# Sauce', '1 egg']],
    ['keeps a label that holds an ingredient', ['Ingredients: 2 eggs'], ['Ingredients: 2 eggs']],
    ['removes doubled parentheses around others', ['1 egg ((large (60 g)))'], ['1 egg (large (60 g))']],
    ['removes unset template values', ['2 null leeks', 'salt undefined', 'null'], ['2 leeks', 'salt']],
    ['joins the columns of an entry', ['2\n leeks', '<p>1 l</p><p>stock</p>'], ['2 leeks', '1 l stock']],
    ['splits entries that are lists', ['1 egg\n2 leeks', 'oil\nsalt'], ['1 egg', '2 leeks', 'oil', 'salt']],
    ['keeps a heading apart from its entry', ['Sauce:\n1 egg', 'salt'], ['# Sauce', '1 egg', 'salt']],
    ['reads a named group', [{ name: 'Sauce', ingredients: [{ item: '1 egg' }] }], ['# Sauce', '1 egg']],
    ['joins a quantity, a unit and a food', [{ quantity: 1, unit: 'l', ingredient: 'stock' }], ['1 l stock']],
    ['joins a PropertyValue', [{ value: 2, unitText: 'cups', name: 'flour' }], ['2 cups flour']],
    ['flattens an ItemList', { itemListElement: ['1 egg', { name: 'salt' }] }, ['1 egg', 'salt']],
  ])('%s', (_, value, expected) => {
    expect(normalizeIngredients(value)).toEqual(expected)
  })
})

describe('normalizeSteps', () => {
  test.each([
    ['strings', ['Mix well.', 'Bake.']],
    ['an HTML list', '<ol><li>Mix well.</li><li>Bake.</li></ol>'],
    ['numbered lines', '1. Mix well.\nStep 2: Bake.'],
    ['numbers on their own lines', '<h4>Step 1</h4>Mix well.<p>2</p>Bake.'],
    ['numbers within one line', '1. Mix well. 2. Bake.'],
    ['sentences joined with nothing', 'Mix well.Bake.'],
    ['sentences joined with a comma', 'Mix well.,Bake.'],
    ['steps with only a name or a description', [{ name: 'Mix well.' }, { description: 'Bake.' }]],
    [
      'names that repeat the text',
      [
        { name: 'Step 1: Mix we…', text: 'Mix well.' },
        { name: 'Bake.', text: 'Bake.' },
      ],
    ],
    [
      'names that only number the step',
      [
        { name: 'Step 1', text: 'Mix well.' },
        { name: 'cake step 2', text: 'Bake.' },
      ],
    ],
    ['numbers with no space after them', ['1.Mix well.', '2)Bake.']],
    ['step labels within one line', 'Step 1: Mix well. Step 2: Bake.'],
    ['a step with a line break inside its sentence', [{ text: 'Mix\r\nwell.\nBake.' }]],
    ['a HowTo', { '@type': 'HowTo', step: [{ text: 'Mix well.' }, { text: 'Bake.' }] }],
    ['a step with text and a tip', [{ text: 'Mix well.', itemListElement: { text: 'Bake.' } }]],
    ['a section whose text repeats its steps', [{ text: 'Mix well. Bake.', itemListElement: ['Mix well.', 'Bake.'] }]],
    ['a step made of directions', [{ '@type': 'HowToStep', name: 'Mix', itemListElement: ['Mix well.', 'Bake.'] }]],
    ['an ItemList of ListItems', { itemListElement: [{ item: { text: 'Mix well.' } }, { item: 'Bake.' }] }],
    ['a section named after the list', [{ name: 'Instructions', itemListElement: ['Mix well.', 'Bake.'] }]],
  ])('reads %s', (_, value) => {
    expect(normalizeSteps(value)).toEqual(['Mix well.', 'Bake.'])
  })

  test.each(['Step 2 of 5', 'Krok 2', '2. lépés', 'Instructions'])('makes no heading of the step name %j', name => {
    expect(normalizeSteps(['Mix.', { name, text: 'Bake.' }])).toEqual(['Mix.', 'Bake.'])
  })

  test.each([
    [
      "makes a section's name a heading",
      ['Mix.', { name: 'Icing:', itemListElement: { text: 'Whisk.' } }],
      ['Mix.', '# Icing', 'Whisk.'],
    ],
    ["makes a step's own title a heading", [{ name: 'Dough', text: 'Mix.' }], ['# Dough', 'Mix.']],
    ['keeps a leading amount', ['1.5 hours later, drain.'], ['1.5 hours later, drain.']],
    ['keeps a number that ends a sentence', ['1. Heat to gas 4. Bake.'], ['Heat to gas 4. Bake.']],
    [
      'keeps an instruction that ends in a colon',
      ['Whisk the eggs with the milk:', 'Bake.'],
      ['Whisk the eggs with the milk:', 'Bake.'],
    ],
    [
      'keeps a name that is a sentence as a step',
      [{ name: 'Add the peanuts.', text: 'Stir.' }],
      ['Add the peanuts.', 'Stir.'],
    ],
  ])('%s', (_, value, expected) => {
    expect(normalizeSteps(value)).toEqual(expected)
  })
})

describe('normalizeYieldText', () => {
  test.each([
    ['a number', 4, '4'],
    ['text', 'Makes 24 cookies', 'Makes 24 cookies'],
    ['a count repeated with its unit', ['24', '24 cookies'], '24 cookies'],
    ['servings followed by another measure', ['8', '1 loaf'], '8'],
    ['a QuantitativeValue', { value: 6, unitText: 'bowls' }, '6 bowls'],
    ['zero', 0, null],
    ['a missing yield', undefined, null],
  ])('reads %s', (_, value, expected) => {
    expect(normalizeYieldText(value)).toBe(expected)
  })
})

describe('normalizeMinutes', () => {
  test.each([
    ['PT1H30M', 90],
    ['P0Y0M1DT0H5M0.000S', 1445],
    ['PT2700S', 45],
    ['1 hour 15 mins', 75],
    ['1½ hours', 90],
    ['20-25 minutes', 25],
    [40, 40],
    [{ minValue: 'PT10M', maxValue: 'PT15M' }, 15],
    ['PT0S', null],
    ['PT-471723H', null],
    ['overnight', null],
  ])('reads %j as %j', (value, expected) => {
    expect(normalizeMinutes(value)).toBe(expected)
  })
})

describe('normalizeImageUrl', () => {
  test.each([
    ['the first of a list', ['', '/a.jpg', '/b.jpg'], '/a.jpg'],
    [
      'the largest ImageObject',
      [
        { url: '/b.jpg', width: 300 },
        { url: '/a.jpg', width: '1200', height: 900 },
      ],
      '/a.jpg',
    ],
    ['the original among crops', ['/a-225x225.jpg', '/a.jpg?resize=500%2C375', '/a.jpg'], '/a.jpg'],
    ['an ImageObject', { contentUrl: '/a.jpg' }, '/a.jpg'],
    ['an escaped query', '/a.jpg?w=1&amp;h=2&copy=3', '/a.jpg?w=1&h=2&copy=3'],
    ['an inline placeholder', 'data:image/gif;base64,AAAA', null],
    ['a missing image', undefined, null],
  ])('reads %s', (_, value, expected) => {
    expect(normalizeImageUrl(value)).toBe(expected)
  })
})
