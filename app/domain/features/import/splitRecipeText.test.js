import { splitRecipeText } from './splitRecipeText'

const INGREDIENTS = ['200 g orzo', '1 1/2 tbsp butter', '2 cloves garlic, sliced', '1 lemon']
const STEPS = ['Boil the orzo for 8-9 minutes.', 'Melt the butter with the garlic.', 'Toss everything with the lemon.']
const EXPECTED_RECIPE = { title: 'Lemon orzo', servings: 2, ingredients: INGREDIENTS, steps: STEPS }

const joinLines = (...lines) => lines.flat(2).join('\n')
const addPrefixes = (lines, getPrefix) => lines.map((line, index) => getPrefix(index + 1) + line)
const createText = (ingredients = INGREDIENTS, steps = STEPS) =>
  joinLines('Lemon orzo', 'Serves 2', 'Ingredients', ingredients, 'Method', steps)

function splitText(text, options) {
  const { title, servings, parts } = splitRecipeText(text, options)
  return { title, servings, ingredients: parts[0].ingredients, steps: parts[0].steps }
}

const TEXTS_BY_LAYOUT = {
  'labelled sections': createText(),
  'no labels': joinLines('Lemon orzo', '2 servings', INGREDIENTS, STEPS),
  'the method first': joinLines('Lemon orzo (serves 2)', 'Directions:', STEPS, 'You’ll need:', INGREDIENTS),
  Markdown: joinLines(
    '# Lemon orzo',
    '**Serves:** 2',
    '## Ingredients',
    addPrefixes(INGREDIENTS, () => '* '),
    '**Steps**',
    STEPS,
  ),
  'a blog post': joinLines(
    ['Lemon orzo', 'We ate this every day in Crete, and I have thought about it ever since.', 'Jump to recipe'],
    ['Prep time: 5 minutes', 'Servings: 2', 'Ingredients', '1x 2x 3x', INGREDIENTS, 'Instructions', STEPS],
    [
      'Notes',
      'Add feta if you like.',
      'Nutrition',
      'Protein 12 g',
      'Comments',
      'Made it with 2 cups of rice. Add salt!',
    ],
  ),
  'a caption': joinLines(
    [
      'You have to try this lemon orzo!! 😍',
      '⠀',
      '🛒 Ingredients (serves 2) 👇',
      addPrefixes(INGREDIENTS, () => '✔️ '),
    ],
    [
      '👩🏽‍🍳 Method',
      addPrefixes(STEPS, number => `${number}\ufe0f\u20e3 `),
      'Follow @orzofan for more!',
      '.',
      '#orzo #30minutemeals',
    ],
    '@sam Add chili, trust me',
  ),
  'a one-line caption with commas': [
    `Lemon orzo 🍋 Serves 2. Ingredients: ${INGREDIENTS.join(', ')}.`,
    `Method: ${STEPS.join(' ')} Link in bio! #orzo`,
  ].join(' '),
  'a one-line caption with emoji': [
    `Lemon orzo ✨ Serves 2 🔸${INGREDIENTS.join(' 🔸')}`,
    ...addPrefixes(STEPS, number => `${number}. `),
    'Save this for later 📌 #orzo',
  ].join(' '),
  'a one-line caption with dashes': [
    `Lemon orzo! Serves 2 Ingredients: - ${INGREDIENTS.join(' - ')}`,
    `Steps: - ${STEPS.join(' - ')}`,
  ].join(' '),
  'a one-line caption with only spaces': createText().replace(/\n/g, ' '),
}

describe.each(Object.entries(TEXTS_BY_LAYOUT))('text with %s', (_, text) => {
  test('is split into title, servings, ingredients and steps', () => {
    expect(splitText(text)).toEqual(EXPECTED_RECIPE)
  })

  test.each([
    ['CRLF line ends', text.replace(/\n/g, '\r\n')],
    ['CR line ends', text.replace(/\n/g, '\r')],
    ['blank lines and trailing spaces', `\n${text.replace(/\n/g, ' \t\n\n\n')}\n`],
    ['a byte-order mark', `\ufeff${text}`],
    ['no-break spaces', text.replace(/ /g, '\u00a0')],
  ])('gives the same recipe with %s', (__, variant) => {
    expect(splitText(variant)).toEqual(EXPECTED_RECIPE)
  })

  test.each(['toUpperCase', 'toLowerCase'])('gives the same recipe after %s', method => {
    expect(JSON.stringify(splitText(text[method]())).toLowerCase()).toBe(JSON.stringify(EXPECTED_RECIPE).toLowerCase())
  })
})

describe('numbering', () => {
  test.each(['N. ', 'N.', 'N) ', '(N) ', 'N - ', 'N ', 'Step N: ', 'STEP N\n', 'N\n', '• '])(
    '%j is removed from steps',
    format => {
      const steps = addPrefixes(STEPS, number => format.replace('N', number))
      expect(splitText(createText(INGREDIENTS, steps))).toEqual(EXPECTED_RECIPE)
    },
  )

  test('is removed from ingredients', () => {
    expect(splitText(createText(addPrefixes(INGREDIENTS, number => `${number}. `)))).toEqual(EXPECTED_RECIPE)
  })
})

describe('ingredients', () => {
  test.each([
    '1.5 cups stock',
    '2 - 3 shallots',
    '2 - large eggs',
    '(2) 14 oz cans beans',
    'Brown sugar',
    'Butter, for the pan',
    'Squeeze of lime',
    'Zorbleberries',
    '2 portions udon',
    '1 star anise',
    '1 scoop whey, use code SAM',
    '@acme peanut butter',
    'Toppings: peanuts, mint',
    'Protein: 200 g shrimp',
    'Any crunchy thing that you have in the cupboard will do here, and we like peanuts best.',
  ])('"%s" is kept as written', line => {
    expect(splitText(createText([...INGREDIENTS, line])).ingredients).toEqual([...INGREDIENTS, line])
  })

  test('a promotion in brackets is cut from its ingredient', () => {
    expect(splitText(createText(['2 eggs', 'Whey (link in bio)'])).ingredients).toEqual(['2 eggs', 'Whey'])
  })

  test('groups become headings in one part', () => {
    const text = createText(['For the orzo', '200 g orzo', 'Dressing:', '1 lemon', 'Topping ingredients:', '50 g feta'])
    expect(splitText(text).ingredients).toEqual([
      '# For the orzo',
      '200 g orzo',
      '# Dressing',
      '1 lemon',
      '# Topping',
      '50 g feta',
    ])
  })

  test('a list on the line of its label is split', () => {
    const text = joinLines(
      'Toast',
      'So easy!',
      'Ingredients: bread, 1 egg (large, cold), butter, sea salt',
      'Method:',
      STEPS,
    )
    expect(splitText(text).ingredients).toEqual(['bread', '1 egg (large, cold)', 'butter', 'sea salt'])
  })

  test('an amount on a line of its own joins its ingredient', () => {
    expect(splitText(createText(['2', 'eggs', '1/2', 'cup milk'])).ingredients).toEqual(['2 eggs', '1/2 cup milk'])
  })

  test('a list repeated in other units is taken once', () => {
    const ingredients = ['7 oz orzo', '1 oz butter', '1 lemon']
    expect(splitText(createText([...ingredients, '200 g orzo', '30 g butter', '1 lemon'])).ingredients).toEqual(
      ingredients,
    )
  })
})

describe('steps', () => {
  test.each([
    'It should look a little loose.',
    '20 min at 180°C',
    'Parmesan on top',
    'Mix the dry ingredients: flour and salt.',
    'Follow the packet instructions, and save this water for the sauce.',
    'Divide into 4 portions.',
    'Scoop with a #40 scoop.',
  ])('"%s" is kept as written', line => {
    expect(splitText(createText(INGREDIENTS, [...STEPS, line]))).toEqual({
      ...EXPECTED_RECIPE,
      steps: [...STEPS, line],
    })
  })

  test('lines wrapped at a fixed width are joined', () => {
    const lines = [
      'Boil the orzo in plenty of well salted water until it is just',
      'tender, then drain it.',
      'Serve hot.',
    ]
    expect(splitText(createText(INGREDIENTS, lines)).steps).toEqual([`${lines[0]} ${lines[1]}`, lines[2]])
  })
})

describe('structure', () => {
  test('components with their own lists and methods are all kept', () => {
    const text = joinLines(
      createText(),
      'For the crumbs:',
      '1 cup panko',
      '2 tbsp olive oil',
      'Fry the panko in the oil.',
    )
    expect(splitText(text)).toMatchObject({
      ingredients: [...INGREDIENTS, '# For the crumbs', '1 cup panko', '2 tbsp olive oil'],
      steps: [...STEPS, 'Fry the panko in the oil.'],
    })
  })

  test('a hashtag that is a word of the recipe is kept', () => {
    const text = createText(['1 cup #oats, toasted', '1 tbsp #tahini'], ['Stir and top with #peanuts #fyp #easy'])
    expect(splitText(text)).toMatchObject({
      ingredients: ['1 cup oats, toasted', '1 tbsp tahini'],
      steps: ['Stir and top with peanuts'],
    })
  })

  test('a tip between two steps does not end the method', () => {
    const steps = [STEPS[0], 'Tip: keep a cup of the water.', STEPS[1]]
    expect(splitText(createText(INGREDIENTS, steps)).steps).toEqual(steps)
  })

  test('a narrated method is kept', () => {
    const steps = ['I usually boil the orzo first.', 'It all goes in one pan after that.']
    expect(splitText(joinLines('Lemon orzo', INGREDIENTS, steps)).steps).toEqual(steps)
  })

  test('a recipe printed twice is taken once', () => {
    expect(splitText(joinLines(createText(), 'Ingredients', INGREDIENTS, 'Method', STEPS))).toEqual(EXPECTED_RECIPE)
  })

  test('a caption without a method has no steps', () => {
    expect(splitText(joinLines('Lemon orzo', INGREDIENTS, '#orzo'))).toEqual({
      ...EXPECTED_RECIPE,
      servings: null,
      steps: [],
    })
  })

  test('labels in another language are recognized', () => {
    const [ingredients, steps] = [
      ['200 g Mehl', '2 Eier', 'Salz'],
      ['Alles verrühren.', 'Goldbraun backen.'],
    ]
    const text = joinLines('Pfannkuchen', '4 Portionen', 'Zutaten', ingredients, 'Zubereitung', steps)
    expect(splitText(text)).toEqual({ title: 'Pfannkuchen', servings: 4, ingredients, steps })
  })
})

describe('title', () => {
  test.each([
    ['15-minute orzo', '15-minute orzo'],
    ['Roast chicken orzo', 'Roast chicken orzo'],
    ['Recipe: Nan’s Friday special', 'Nan’s Friday special'],
    ['Hi everyone!\nSo good!\nLemon orzo recipe', 'Lemon orzo'],
    ['This creamy lemon orzo is all I want to eat', 'Creamy lemon orzo'],
    ['How to make lemon orzo', 'Lemon orzo'],
    ['Replying to @sam Lemon orzo\nYou will make this weekly\nMacros per bowl: 420 cal', 'Lemon orzo'],
    ['You will not believe it', ''],
  ])('of a text that starts with %j is %j', (preamble, expectedTitle) => {
    expect(splitText(joinLines(preamble, INGREDIENTS, STEPS))).toEqual({
      ...EXPECTED_RECIPE,
      servings: null,
      title: expectedTitle,
    })
  })

  test('the page’s own title is preferred', () => {
    expect(splitText(createText(), { title: 'Greek orzo 🍋 #shorts' }).title).toBe('Greek orzo')
  })

  test('a 2,000-character caption never becomes the title', () => {
    const caption = 'lovely lemon orzo on a sunny day '.repeat(61).trim()
    expect(splitText(caption, { title: caption })).toMatchObject({ title: '', steps: [caption] })
  })
})
