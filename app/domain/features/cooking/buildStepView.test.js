import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { buildDisplayRecipe } from '../../recipe/buildDisplayRecipe'
import { buildStepView } from './buildStepView'

const INGREDIENTS = ['4 tbsp butter', '2 onions, sliced', '1 cup milk', 'salt']

/** Builds the view of the last of `steps`. */
function buildView(steps, { ingredients = INGREDIENTS, servings = 4 } = {}) {
  const recipe = parseTestRecipe({ ingredients, steps })
  const displayRecipe = buildDisplayRecipe(recipe, { servings, units: 'imperial' })
  return buildStepView(recipe, displayRecipe, { partIndex: 0, lineIndex: steps.length - 1 })
}

function listIngredientTexts(view) {
  return view.ingredients.map(({ line }) => line.text)
}

test('marks the ingredients in the scaled text', () => {
  expect(buildView(['Add 1/2 cup milk and stir.'], { servings: 12 }).spans).toEqual([
    { text: 'Add 1 1/2 cups ', isIngredient: false },
    { text: 'milk', isIngredient: true },
    { text: ' and stir.', isIngredient: false },
  ])
})

test('lists each mentioned ingredient once, scaled, in order of mention', () => {
  const view = buildView(['Fry the onions in the butter until the onions brown.'], { servings: 8 })
  expect(listIngredientTexts(view)).toEqual(['4 onions, sliced', '1/2 cup butter'])
})

test.each([
  ['Melt 1 tbsp of the butter.', '4 tbsp butter in all'],
  ['Melt the remaining butter.', '4 tbsp butter in all'],
  ['Add half the onions.', '2 onions, sliced, in all'],
  ['Add some salt.', 'salt'],
])('lists the ingredient of "%s" as "%s"', (step, expected) => {
  expect(listIngredientTexts(buildView([step]))).toEqual([expected])
})

test('a food that is listed under two headings resolves to the section of the step', () => {
  const ingredients = ['# Cake', '1 cup sugar', '# Glaze', '2 tbsp sugar']
  const view = buildView(['# Cake', 'Beat the sugar.', '# Glaze', 'Melt the sugar.'], { ingredients })
  expect(listIngredientTexts(view)).toEqual(['2 tbsp sugar'])
})

test.each([
  ['Fry the onions for 5 minutes.', ['Fry onions']],
  ['Add the milk and simmer 10–12 min.', ['Simmer']],
  ['Cook the onions for 5 minutes, add the milk and cook for 1 minute.', ['Cook', 'Cook']],
])('names the timers of "%s"', (step, expected) => {
  expect(buildView([step]).timers.map(timer => timer.name)).toEqual(expected)
})

test('marks a line that the step may mean instead of another', () => {
  const view = buildView(['Add the oil.'], { ingredients: ['1 tbsp olive oil', '1 tsp sesame oil'] })
  expect(view.ingredients.map(({ isAlternative }) => isAlternative)).toEqual([false, true])
})

test('marks a name that scaling has made plural', () => {
  const { spans } = buildView(['Add 1 egg and stir.'], { ingredients: ['1 egg'], servings: 8 })
  expect(spans.filter(span => span.isIngredient)).toEqual([{ text: 'eggs', isIngredient: true }])
})
