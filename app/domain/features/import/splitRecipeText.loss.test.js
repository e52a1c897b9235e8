import * as fc from 'fast-check'

import { splitRecipeText } from './splitRecipeText'

const INGREDIENTS = ['200 g udon', '2 tbsp butter', '3 cloves garlic']
const STEPS = ['Boil the udon.', 'Melt the butter with the garlic.']

function splitLines(...lines) {
  const { parts, ...recipe } = splitRecipeText(lines.flat().join('\n'))
  return { ...recipe, ingredients: parts[0].ingredients, steps: parts[0].steps }
}

describe('no line is lost', () => {
  const ingredientArbitrary = fc.constantFrom(
    ...INGREDIENTS,
    ...['1 cup peanuts', 'Sesame oil', 'a handful of basil', 'Tofu 200 g', 'Zorbleberries', 'salt, to taste'],
    ...['1 scoop whey, use code SAM', 'Optional: walnuts', 'Protein: 2 eggs'],
  )
  const stepArbitrary = fc.constantFrom(
    ...STEPS,
    ...['Noodles back in', 'Butter and garlic in a pan', 'Low for 8 hrs', 'It should look glossy', 'Patience'],
    ...['10 minutes before serving, add the peas', 'Is it thick yet?', 'Top with nuts and let me know how it goes'],
  )
  const asideArbitrary = fc.constantFrom(
    ...['', 'Ingredients', 'Method:', 'Notes', 'Toppings', 'For the sauce:', '**Filling**', 'Nutrition', 'Serves 4'],
    ...['Tip: work fast', 'Cook time: 8 hours on low', 'Follow for more!', 'Love, Gran', 'https://example.com/a'],
  )
  const formatArbitrary = fc.constantFrom('@', '- @', 'N. @', '🔸 @', '**@**', '[09:41] Ann: @', '> @', '@\n')
  const groupArbitrary = fc.record({
    asides: fc.array(asideArbitrary, { maxLength: 2 }),
    lines: fc.oneof(
      ...[ingredientArbitrary, stepArbitrary].map(line => fc.array(line, { minLength: 2, maxLength: 5 })),
    ),
    format: formatArbitrary,
  })

  test('from any mix of lists, markers, labels and sign-offs', () => {
    const property = fc.property(fc.array(groupArbitrary, { minLength: 1, maxLength: 6 }), groups => {
      const body = groups.flatMap(({ asides, lines, format }) => [
        ...asides,
        ...lines.map((line, index) => format.replace('N', index + 1).replace('@', line)),
      ])
      const recipe = splitLines('Hi all!', 'Garlic udon', INGREDIENTS, body, '#udon #easy')
      const result = [recipe.description, recipe.authorNotes, ...recipe.ingredients, ...recipe.steps].join('\n')

      const lines = [...INGREDIENTS, ...groups.flatMap(group => group.lines)]
      expect(lines.filter(line => !result.includes(line))).toEqual([])
    })
    fc.assert(property, { seed: 20270108, numRuns: 1000 })
  })

  test('when numbered steps have no verb', () => {
    const steps = ['Boil the udon', 'Butter and garlic in a pan', 'Noodles back in']
    expect(
      splitLines(
        INGREDIENTS,
        steps.map((step, index) => `${index + 1}. ${step}`),
      ).steps,
    ).toEqual(steps)
  })

  test('when steps look like chapters or message headers', () => {
    const steps = ['0:00 Boil the udon', '0:30 Drain', 'Melt the butter today at 9:00']
    expect(splitLines(INGREDIENTS, 'Method', steps).steps).toEqual(steps)
  })

  test('when a list follows the method', () => {
    const { ingredients } = splitLines(INGREDIENTS, STEPS, 'Toppings', '1 tbsp peanut butter')
    expect(ingredients).toEqual([...INGREDIENTS, '# Toppings', '1 tbsp peanut butter'])
  })

  test('when two components list the same lines', () => {
    const { ingredients } = splitLines('Dark layer:', INGREDIENTS, 'White layer:', INGREDIENTS, STEPS)
    expect(ingredients).toEqual(['# Dark layer', ...INGREDIENTS, '# White layer', ...INGREDIENTS])
  })

  test.each(['Tip: keep a cup of the water.', 'Cook time: 8 hours on low', '10 minutes before serving, add the peas.'])(
    'when "%s" is between two steps',
    line => {
      expect(splitLines(INGREDIENTS, STEPS[0], line, STEPS[1]).steps).toEqual([STEPS[0], line, STEPS[1]])
    },
  )

  test('when a tip under its own label is between two numbered steps', () => {
    const recipe = splitLines(INGREDIENTS, `1. ${STEPS[0]}`, 'Tip:', 'It swells a lot.', `2. ${STEPS[1]}`)
    expect(recipe).toMatchObject({ steps: STEPS, authorNotes: 'Tip:\nIt swells a lot.' })
  })
})

test.each([
  ['2 tbsp creamy #peanutbutter', '2 tbsp creamy peanutbutter'],
  ['1 tsp #toastedsesameoil', '1 tsp toasted sesame oil'],
  ['1 cup almond #milk #vegan', '1 cup almond milk'],
  ['2 tbsp 🥜 butter', '2 tbsp peanut butter'],
  ['1/2 cup chopped 🥜', '1/2 cup chopped peanut'],
  ['🥕 500 ml stock', '500 ml stock'],
  ['2 tbsp 🍯 maple syrup', '2 tbsp maple syrup'],
  ['1 egg 🥚', '1 egg'],
  ['**1 cup peanuts**', '1 cup peanuts'],
  ['1 cup [rice](https://example.com/rice)', '1 cup rice'],
  ['| Shallot | 1, minced |', 'Shallot, 1, minced'],
])('the ingredient %j reads %j', (line, expectedLine) => {
  expect(splitLines(INGREDIENTS, line, STEPS).ingredients).toEqual([...INGREDIENTS, expectedLine])
})

test('a Markdown table gives ingredients with the amount first', () => {
  const table = ['| Ingredient | Amount |', '|---|---|', '| Rice | 150 g |', '| Shallot | 1, minced |']
  expect(splitLines(table, STEPS).ingredients).toEqual(['150 g Rice', '1 Shallot, minced'])
})

test('an order above its ingredients also becomes a step', () => {
  expect(splitLines('Cream together:', '1 c. butter', '1 c. sugar', 'Bake 10 min.')).toMatchObject({
    ingredients: ['# Cream together', '1 c. butter', '1 c. sugar'],
    steps: ['Cream together: 1 c. butter, 1 c. sugar', 'Bake 10 min.'],
  })
})

test.each(['[09:47] Ann: ', '[3/9/24, 5:41:02 PM] Ann Lee: ', '3/9/24, 17:41 – Ann: ', 'Ann: ', '> '])(
  'the message prefix %j is removed',
  prefix => {
    const lines = ['*Garlic udon*', INGREDIENTS.join(', '), ...STEPS].map(line => prefix + line)
    expect(splitLines(lines)).toMatchObject({ title: 'Garlic udon', ingredients: INGREDIENTS, steps: STEPS })
  },
)

describe('text around the recipe', () => {
  test('is dropped if it is a mail’s headers, greeting and signature', () => {
    const header = ['From: Ann <ann@example.com>', 'Subject: Re: garlic udon', '', 'Hi Bo,', 'Here you go.', '']
    const recipe = splitLines(header, INGREDIENTS, STEPS, '', 'Best,', 'Ann Lee', '', 'Sent from my iPad')
    expect(recipe).toMatchObject({ title: 'Garlic udon', steps: STEPS, description: null, authorNotes: null })
  })

  test('is dropped if it is a video’s chapters and links', () => {
    const recipe = splitLines(INGREDIENTS, STEPS, '0:00 Intro', '1:12 The pork', 'My knife: https://example.com/knife')
    expect(recipe).toMatchObject({ steps: STEPS, authorNotes: null })
  })

  test('goes to the notes and is counted if it fits no field', () => {
    const recipe = splitLines('We always add peanuts.', 'Garlic udon', INGREDIENTS, STEPS, '', 'Good for a crowd')
    expect(recipe).toMatchObject({ authorNotes: 'We always add peanuts.\nGood for a crowd', unplacedLineCount: 2 })
  })

  test('goes to the notes uncounted if the author labelled it so', () => {
    const recipe = splitLines('Garlic udon', INGREDIENTS, STEPS, 'Notes', 'Add chili if you like.')
    expect(recipe).toMatchObject({ steps: STEPS, authorNotes: 'Add chili if you like.', unplacedLineCount: 0 })
  })

  test('fills the description, times, yield and source name', () => {
    const details = ['A bowl for late nights.', 'Prep 5 min | Cook: 1 hour | Makes 2 bowls', 'From the kitchen of Ann']
    expect(splitLines('Garlic udon', details, INGREDIENTS, STEPS)).toMatchObject({
      description: 'A bowl for late nights.',
      prepMinutes: 5,
      cookMinutes: 60,
      yieldText: 'Makes 2 bowls',
      sourceName: 'Ann',
      authorNotes: null,
    })
  })

  test('of a page is dropped, except for its labelled notes', () => {
    const lines = ['Cakes', 'Ingredients', ...INGREDIENTS, 'Method', ...STEPS, 'Notes', 'It keeps.', 'Comments', 'Yum']
    expect(splitRecipeText(lines.join('\n'), { title: 'Udon', isPage: true }).authorNotes).toBe('It keeps.')
  })
})

test('a second group of the same foods in smaller units is no unit conversion', () => {
  const ingredients = ['1 cup flour', '1 cup sugar', '1 cup butter', '2 tbsp flour', '2 tbsp sugar', '2 tbsp butter']
  const { parts } = splitRecipeText(['Crumb cake', ...ingredients, 'Bake for 30 minutes.'].join('\n'))

  expect(parts[0].ingredients).toEqual(ingredients)
})

test.each([
  'Follow along the edge with a knife.',
  'Share this between two bowls.',
  'Ladle out some of the liquid. Save this for later.',
])('the step "%s" is no promotion', step => {
  const steps = ['Boil the udon.', step, 'Stir in the butter.']
  const { parts } = splitRecipeText(['Udon', '200 g udon', '2 tbsp butter', ...steps].join('\n'))

  expect(parts[0].steps).toEqual(steps)
})
