import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { parseRecipe } from '../../recipe/parseRecipe'
import { auditRecipe, isBlockingFinding } from './auditRecipe'

function auditLines(ingredients, steps) {
  return auditRecipe(parseTestRecipe({ ingredients, steps }))
}

function auditParts(parts) {
  const fullParts = parts.map(part => ({ leadTimeMinutes: 0, ...part }))
  return auditRecipe(parseRecipe({ title: 'Dinner', kind: 'food', servings: 4, parts: fullParts }))
}

test.each([
  ['an ingredient that no step names', ['1 cup flour', '2 eggs'], ['Sift the flour.'], ['unused_ingredient']],
  ['a food that is not listed', ['1 cup flour'], ['Whisk the flour with the buttermilk.'], ['missing_ingredient']],
  ['a bake with no temperature', ['1 cup flour'], ['Sift the flour.', 'Bake 20 minutes'], ['no_oven_temp']],
  [
    'an internal temperature in place of the oven’s',
    ['1 chicken'],
    ['Roast the chicken until it reads 165°F inside.'],
    ['no_oven_temp'],
  ],
  [
    'a fan oven and a gas mark',
    ['1 chicken'],
    ['Heat the oven to 200C/180C fan/gas 6.', 'Roast the chicken for 1 hour.'],
    [],
  ],
  [
    'roasted peppers and baking soda',
    ['1 jar roasted peppers', '1 tsp baking soda'],
    ['Blend the roasted peppers with the baking soda.'],
    [],
  ],
  ['roasting in a skillet', ['2 tsp cumin seeds'], ['Dry roast the cumin in a skillet.'], []],
  [
    'a general name, salted water and a serving suggestion',
    ['2 garlic cloves', '1 lb spaghetti'],
    ['Boil the pasta in salted water.', 'Toss with the garlic and serve with bread.'],
    [],
  ],
  [
    'the dry ingredients and the batter',
    ['2 cups flour', '1 tsp baking powder', '1 cup milk'],
    ['Whisk the dry ingredients, then stir in the milk to make a batter.'],
    [],
  ],
  ['one of two oils', ['2 tbsp olive oil', '1 tsp sesame oil'], ['Warm the olive oil.'], ['unused_ingredient']],
  [
    'a comparison',
    ['1 cup flour', '4 tbsp butter'],
    ['Rub the butter into the flour until it looks like breadcrumbs.'],
    [],
  ],
])('classifies %s', (description, ingredients, steps, expectedTypes) => {
  expect(auditLines(ingredients, steps).map(finding => finding.type)).toEqual(expectedTypes)
})

test('names and locates the line of each finding, without numbering headings', () => {
  const steps = ['# Batter', 'Whisk the flour with the buttermilk.', 'Bake 20 minutes, then cool.']
  expect(auditLines(['1 cup flour', '2 eggs'], steps)).toMatchObject([
    {
      lineLabel: '2 eggs',
      message: 'No step mentions the eggs.',
      location: { partIndex: 0, field: 'ingredients', lineIndex: 1 },
    },
    {
      lineLabel: 'Step 1',
      lineText: steps[1],
      message: 'The ingredients don’t list buttermilk.',
      location: { partIndex: 0, field: 'steps', lineIndex: 1 },
    },
    { lineLabel: 'Step 2', message: '“Bake 20 minutes” doesn’t say how hot.' },
  ])
})

test.each([
  ['unused_ingredient', true],
  ['missing_ingredient', true],
  ['no_oven_temp', true],
  ['other', false],
])('whether %s blocks saving is %s', (type, expected) => {
  expect(isBlockingFinding({ type })).toBe(expected)
})

test('reads capitals, no-break spaces and decomposed accents like clean text', () => {
  expect(
    auditLines(['\uFEFF2 JALAPEN\u0303OS \r', '1 tbsp olive\u00A0oil'], ['fry the jalapeños in the OLIVE OIL']),
  ).toEqual([])
})

describe('keys', () => {
  const listKeys = (ingredients, steps) => auditLines(ingredients, steps).map(finding => finding.key)

  test('survive reordering, new amounts and reworded steps', () => {
    const keys = listKeys(['1 cup flour', '2 eggs'], ['Whisk the flour and milk.', 'Bake 20 minutes.'])
    const laterSteps = ['Sift the flour.', 'Pour in the milk.', 'Bake for 25 minutes.']
    expect(keys).toHaveLength(3)
    expect(listKeys(['3 large eggs', '2 cups flour'], laterSteps)).toEqual(keys)
  })

  test('differ between two lines of the same food', () => {
    expect(new Set(listKeys(['1 cup flour', '2 eggs', '1 egg'], ['Sift the flour.'])).size).toBe(2)
  })
})

describe('a recipe with several parts', () => {
  const custard = { name: 'Custard', ingredients: ['3 eggs'], steps: ['Heat the oven to 300°F.', 'Beat the eggs.'] }

  test('does not count one part’s eggs as using another’s', () => {
    const crust = { name: 'Crust', ingredients: ['1 cup flour', '1 egg'], steps: ['Sift the flour.'] }
    expect(auditParts([custard, crust])).toMatchObject([{ type: 'unused_ingredient', lineText: '1 egg' }])
  })

  test('lets a step use an ingredient that only another part lists', () => {
    const base = { ...custard, ingredients: ['3 eggs', '2 tbsp honey'] }
    expect(auditParts([base, { name: 'Finish', ingredients: [], steps: ['Warm the honey.'] }])).toEqual([])
  })

  test('counts a part’s name as made', () => {
    const syrup = { name: 'Ginger syrup', ingredients: ['1 cup sugar'], steps: ['Dissolve the sugar.'] }
    expect(auditParts([syrup, { name: 'Finish', ingredients: [], steps: ['Add the ginger syrup.'] }])).toEqual([])
  })

  test('needs an oven temperature in each part that bakes', () => {
    const crust = { name: 'Crust', ingredients: [], steps: ['Bake 15 minutes.'] }
    expect(auditParts([custard, crust])).toMatchObject([{ type: 'no_oven_temp', lineLabel: 'Crust, step 1' }])
  })
})

test.each([
  [['2 c. flour', '1 t. soda', '1 egg'], 'Beat the egg and add dry ingredients.'],
  [['1 egg', '1 c. milk'], 'Beat egg. Add rest.'],
  [['1 egg'], 'Beat egg. Bake 350 20 min.'],
  [['2 pints tomatoes', '1/2 cup olive oil'], 'Bake tomatoes with the oil at 400F.'],
])('terse text has no finding: %j, "%s"', (ingredients, step) => {
  expect(auditRecipe(parseTestRecipe({ ingredients, steps: [step] }))).toEqual([])
})

test('a part may bake in the oven that another part has set', () => {
  const parts = [
    { name: 'Base', ingredients: ['1 cup flour'], steps: ['Bake the flour at 350°F.'] },
    { name: 'Top', ingredients: ['2 eggs'], steps: ['Add the eggs. Return to the same oven and bake 20 minutes.'] },
  ]
  expect(auditRecipe(parseTestRecipe({ parts }))).toEqual([])
})
