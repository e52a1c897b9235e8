import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { analyzeNutrition, estimateNutrition } from './estimateNutrition'
import { formatNutrition } from './formatNutrition'

function analyzeLines(ingredients) {
  const { perServing, uncountedLines } = analyzeNutrition(parseTestRecipe({ baseServings: 1, ingredients }))
  return { calories: perServing && Math.round(perServing.calories), uncounted: uncountedLines.map(line => line.text) }
}

test('gives seven nutrients per serving, to two figures', () => {
  const recipe = parseTestRecipe({
    baseServings: 2,
    ingredients: ['200 g flour', '100 g unsalted butter', '1 tsp salt'],
  })

  expect(formatNutrition(estimateNutrition(recipe)).map(({ label, text }) => `${label} ${text}`)).toEqual([
    'Calories 720 kcal',
    'Protein 11 g',
    'Fat 42 g',
    'Carbohydrate 76 g',
    'Fiber 3 g',
    'Sugar under 1 g',
    'Sodium 1200 mg',
  ])
})

test.each([
  ['1 cup sugar', 774],
  ['2 large eggs', 143],
  ['1 cup (140 g) flour', 510],
  ['100-300 g flour', 728],
  ['1 cup rice', 675],
  ['1 cup cooked rice', 205],
  ['2 (400 g) cans chickpeas', 704],
  ['Juice of 1 lemon', 11],
  ['1 kg whole chicken', 1462],
  ['500 g chicken thighs, boneless and skinless', 605],
  ['1 l oil, for frying', 815],
  ['50 g each sugar and flour', 376],
])('%j has %d kcal', (line, expected) => {
  expect(analyzeLines([line])).toEqual({ calories: expected, uncounted: [] })
})

test.each([
  'salt, to taste',
  '2 tbsp salt, for the pasta water',
  '12 oz diet cola',
  '1 tsp sumac',
  '1 cup walnuts (optional)',
  'rice, to serve',
  '1 tbsp Horlicks',
  '8 skewers',
])('lists %j as uncounted, and still gives a figure', line => {
  expect(analyzeLines(['1 cup sugar', line])).toEqual({ calories: 774, uncounted: [line] })
})

test.each(['500 g Horlicks', 'pork ribs', '2 bags potatoes', '8 vegan sausages'])(
  'gives no figure if %j cannot be counted',
  line => {
    expect(analyzeLines(['1/2 cup sugar', line])).toEqual({ calories: null, uncounted: [line] })
  },
)

test('counts the measured part of a line that also asks for more to serve', () => {
  expect(analyzeLines(['1 cup sugar, plus more to serve']).calories).toBe(774)
})

test('gives no figure for a recipe without ingredients', () => {
  expect(estimateNutrition(parseTestRecipe({}))).toBeNull()
})

test('an amount per serving is not divided by the servings', () => {
  const recipe = parseTestRecipe({ baseServings: 4, ingredients: ['100 g flour per serving'] })

  expect(estimateNutrition(recipe).calories).toBe(364)
})

test('a low-sodium product counts half the sodium', () => {
  const getSodium = line => estimateNutrition(parseTestRecipe({ ingredients: [line] })).sodium

  expect(getSodium('4 cups low-sodium chicken broth')).toBe(getSodium('2 cups chicken broth'))
})

test('counts only the absorbed share of the fat of a confit', () => {
  const getCalories = title => estimateNutrition(parseTestRecipe({ title, ingredients: ['750 g duck fat'] })).calories
  expect(getCalories('Duck confit')).toBeCloseTo(getCalories('Pastry') / 10)
})
