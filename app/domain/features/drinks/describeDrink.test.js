import { createRecipeText } from '../../../../test/recipes'
import { parseRecipe } from '../../recipe/parseRecipe'
import { calculateBatch } from './calculateBatch'
import { describeDrink } from './describeDrink'

const NEGRONI = ['30 ml gin', '30 ml Campari', '30 ml sweet vermouth']

function parseDrink({ ingredients = NEGRONI, steps = ['Stir with ice.'], drinkSpec, ...fields } = {}) {
  const recipeText = createRecipeText({ kind: 'drink', servings: 1, ingredients, steps, ...fields })
  return parseRecipe({ ...recipeText, drinkSpec: { method: 'stir', glass: 'Rocks', dilutionPct: 20, ...drinkSpec } })
}

function getBatchAdvice(fields, { servings = 8, units = 'metric' } = {}) {
  return describeDrink(parseDrink(fields), { servings, units }).batchAdvice
}

test('attributes omit an unknown glass', () => {
  expect(describeDrink(parseDrink({ drinkSpec: { glass: '' } }), { servings: 1, units: 'metric' })).toEqual({
    attributes: [
      { label: 'Method', value: 'Stirred' },
      { label: 'Dilution', value: '20%' },
    ],
    batchAdvice: null,
  })
})

test.each([
  [8, 'metric', '145 ml'],
  [8, 'imperial', '4 3/4 oz'],
  [8, 'original', '145 ml'],
  [8, 'weight', '145 ml'],
  [2, 'metric', '35 ml'],
  [100, 'metric', '1.8 l'],
])('%i Negronis in %s units take %s of water', (servings, units, expected) => {
  expect(getBatchAdvice({}, { servings, units }).title).toBe(`Batching ahead? Add ${expected} water`)
})

test('the volume scales from the base servings', () => {
  expect(getBatchAdvice({ servings: 4, ingredients: ['12 oz gin'] }).title).toContain('145 ml')
})

test.each([
  ['1 cup ice', 0],
  ['240 ml crushed ice', 0],
  ['1 orange twist', 0],
  ['3 coffee beans', 0],
  ['1/4 cup mint leaves', 0],
  ['2 tbsp sugar', 0],
  ['1 tbsp honey, for the rim', 0],
  ['5 ml absinthe, to rinse the glass', 0],
  ['simple syrup, to taste', 0],
  ['1 oz lime juice, plus a wedge to garnish', 30],
  ['2 tbsp plus 1 tsp lemon juice', 35],
  ['2 cl Cynar', 20],
  ['2 dashes orange bitters', 2],
  ['1 barspoon maraschino liqueur', 5],
  ['20 g honey syrup', 20],
  ['1 (750 ml) bottle red wine', 750],
  ['1 tsp water', 5],
])('"%s" adds %d ml to the undiluted volume', (line, expectedMl) => {
  const batch = calculateBatch(parseDrink({ ingredients: [...NEGRONI, line] }), 1)

  expect(batch).toMatchObject({ volumes: { undilutedMl: 90 + expectedMl }, topperNames: [] })
})

test.each([
  ['120 ml soda water', 'Stir.', 'soda water'],
  ['3 oz Prosecco', 'Stir.', 'Prosecco'],
  ['ginger beer', 'Stir.', 'ginger beer'],
  ['1 egg white', 'Shake.', 'egg white'],
  ['15 ml dark rum, to float', 'Stir.', 'dark rum'],
  ['15 ml red wine', 'Float the wine on top.', 'red wine'],
  ['60 ml pineapple juice', 'Top each glass with pineapple juice.', 'pineapple juice'],
])('"%s" with the step "%s" is left out of the batch', (line, step, expectedName) => {
  const { title, text } = getBatchAdvice({ ingredients: [...NEGRONI, line], steps: [step] })

  expect(title).toContain('145 ml')
  expect(text).toContain(`Leave out the ${expectedName} until you serve.`)
})

test.each(['Top with a lime wheel.', 'Top with lime soda.', 'The foam will float on the lime juice.'])(
  'the step "%s" keeps lime juice in the batch',
  step => {
    const drink = parseDrink({ ingredients: ['60 ml gin', '30 ml lime juice'], steps: [step] })

    expect(calculateBatch(drink, 1).volumes.undilutedMl).toBe(90)
  },
)

test("a syrup's own ingredients are not counted", () => {
  const ingredients = ['# Honey syrup', '1 cup honey', '1 cup water', '# Bee’s Knees', '60 ml gin', '30 ml honey syrup']

  expect(getBatchAdvice({ ingredients }).title).toContain('145 ml')
})

test.each([
  ['amounts in parts', ['2 parts gin', '1 part dry vermouth']],
  ['the juice of a counted fruit', ['60 ml rum', '1 lime, juiced']],
  ['a syrup that only the steps add', ['# Ginger syrup', '2 tbsp water', '# Cooler', '30 ml lime juice']],
  ['two sections that may each be the drink', ['# Red layer', '30 ml Campari', '# Clear layer', '30 ml gin']],
])('a drink with %s gets a ratio in place of a total', (_, ingredients) => {
  expect(getBatchAdvice({ ingredients }).title).toBe('Batching ahead? Add 20 ml water per 100 ml')
})

test('the ratio is in ounces for imperial units', () => {
  expect(getBatchAdvice({ ingredients: ['2 parts gin'] }, { units: 'imperial' }).title).toContain(
    '2 oz water per 10 oz',
  )
})

test.each([
  ['has no dilution', { drinkSpec: { dilutionPct: 0 } }],
  ['already lists its water', { ingredients: [...NEGRONI, '20 ml filtered water'] }],
  ['is served hot', { ingredients: ['45 ml whiskey', '120 ml hot coffee'], steps: ['Stir in a mug.'] }],
])('a drink that %s gets no batch advice', (_, fields) => {
  expect(getBatchAdvice(fields)).toBeNull()
})

test.each([
  [['1 oz each gin, Campari and sweet vermouth']],
  [['2 oz gin', '1 oz fresh lime']],
  [['2 oz top-shelf tequila', '1 oz Cointreau']],
  [['1 oz vodka', '2 oz Ocean Spray cranberry juice']],
  [['2 oz vodka', '1 oz hot espresso']],
])('every ounce of %j counts toward the batch', ingredients => {
  const advice = getBatchAdvice(
    { ingredients, steps: ['Shake.'], drinkSpec: { method: 'shake' } },
    { units: 'imperial' },
  )
  expect(advice.title).toBe('Batching ahead? Add 4 3/4 oz water')
})

test('a drink that is blended with listed ice takes no water', () => {
  expect(getBatchAdvice({ ingredients: ['2 oz rum', '1 cup ice'], drinkSpec: { method: 'blend' } })).toBeNull()
})
