import { createRecipeText } from '../../../../test/recipes'
import { parseRecipe } from '../../recipe/parseRecipe'
import { buildRecipeDocument } from './buildRecipeDocument'
import { renderHtml } from './renderHtml'
import { renderText } from './renderText'

const SESAME_RULE = { kind: 'allergy', subject: 'sesame', member: 'Maya', active: true }
const PAGE_OPTIONS = { stylesheet: '', photoUri: null }

function buildDocument(fields, options) {
  const parsedRecipe = parseRecipe(createRecipeText(fields))
  return buildRecipeDocument(parsedRecipe, { servings: 4, units: 'imperial', rules: [], ...options })
}

test('the text holds every part at the chosen servings and units', () => {
  const parts = [
    {
      name: 'Dough',
      leadTimeMinutes: 1440,
      ingredients: ['1 1/2 cups flour'],
      steps: ['Mix.', '# Next day', 'Shape.'],
    },
    { name: '', leadTimeMinutes: 0, ingredients: ['1 egg'], steps: [] },
  ]
  const substitutionLadder = [{ ingredient: 'flour', options: ['spelt', 'rye'] }]
  const fields = {
    parts,
    substitutionLadder,
    register: 'diner',
    techniqueSummary: 'Rest it cold.',
    sourceUrl: 'https://example.com/a',
  }

  expect(renderText(buildDocument(fields, { servings: 8, units: 'metric' })).split('\n\n')).toEqual([
    'Pancakes\n8 servings · Diner\nScaled 2× from 4 servings',
    'Technique\nRest it cold.',
    'DOUGH\nStart 24 h ahead',
    'Ingredients\n• 720 ml flour',
    'Steps\n1. Mix.\nNext day:\n2. Shape.',
    'PART 2',
    'Ingredients\n• 2 eggs',
    "If you can't find it\nflour:\n1. spelt\n2. rye",
    'Always check product labels for allergens yourself.\nFrom https://example.com/a',
  ])
})

describe.each([
  ['text', renderText],
  ['page', recipeDocument => renderHtml(recipeDocument, PAGE_OPTIONS)],
])('the %s', (_, renderDocument) => {
  test('quotes the scaled line in a rule warning', () => {
    const recipeDocument = buildDocument({ ingredients: ['3 tbsp tahini'] }, { servings: 8, rules: [SESAME_RULE] })

    expect(renderDocument(recipeDocument)).toContain('“6 tbsp tahini”: contains sesame. Sesame allergy (Maya).')
  })

  test("has a drink's build and batch water", () => {
    const drinkSpec = { method: 'stir', glass: 'Coupe', dilutionPct: 20 }
    const recipeDocument = buildDocument({ kind: 'drink', drinkSpec, ingredients: ['400 ml gin'] }, { units: 'metric' })

    expect(renderDocument(recipeDocument)).toMatch(/Stirred.*Coupe.*20%.*Add 80 ml water/s)
  })

  test("has the author's yield, times, description, notes and source", () => {
    const texts = { yieldText: 'Makes 12', description: 'Lacy.', authorNotes: 'They freeze.', sourceName: 'Nan' }

    expect(renderDocument(buildDocument({ ...texts, prepMinutes: 10, totalMinutes: 90 }))).toMatch(
      /Makes 12.*Prep 10 min · Total 1 h 30 min.*Lacy.*Notes.*They freeze.*From Nan/s,
    )
  })

  test('has the label checks and safety notes', () => {
    const advice = { labelChecks: ['Flour may have soy.'], safetyNotes: ['Cook it through.'] }

    expect(renderDocument(buildDocument({}, { advice }))).toMatch(
      /Labels to check.*may have soy.*Food safety.*Cook it/s,
    )
  })

  test('has no empty section for a recipe with only a title', () => {
    expect(renderDocument(buildDocument({ ingredients: [], steps: [] }))).not.toMatch(/Ingredients|Steps|Notes/)
  })

  test('marks a weight that was converted from a volume', () => {
    expect(renderDocument(buildDocument({ ingredients: ['1 cup sugar'] }, { units: 'weight' }))).toContain('≈200 g')
  })

  test('cautions about a scaled bake', () => {
    expect(renderDocument(buildDocument({ steps: ['Bake at 350°F.'] }, { servings: 8 }))).toContain('larger pan')
  })

  test('shows nothing for absent fields', () => {
    expect(renderDocument(buildDocument())).not.toMatch(/null|undefined|false|Technique|<img/)
  })
})

test('the page escapes every field of the recipe', () => {
  const text = '<x-tag a="1">&amp;'
  const fields = {
    title: text,
    kind: 'drink',
    drinkSpec: { method: 'stir', glass: text, dilutionPct: 20 },
    techniqueSummary: text,
    substitutionLadder: [{ ingredient: text, options: [text] }],
    sourceUrl: text,
    sourceName: text,
    description: text,
    authorNotes: text,
    yieldText: text,
    parts: [
      {
        name: text,
        leadTimeMinutes: 0,
        ingredients: [`# ${text}`, `1 tbsp tahini, ${text}`, `1 cup ${text} soda`],
        steps: [text],
      },
    ],
  }
  const recipeDocument = buildDocument(fields, {
    rules: [{ ...SESAME_RULE, member: text }],
    advice: { labelChecks: [text] },
  })

  const html = renderHtml(recipeDocument, { stylesheet: 'a > b {}', photoUri: text })

  expect(html).not.toMatch(/<x-tag|a="1"/)
  expect(html).toContain('<h1>&lt;x-tag a=&quot;1&quot;&gt;&amp;amp;</h1>')
  expect(html).toContain('<style>a > b {}</style>')
})
