import { createRecipeText } from '../../../../test/recipes'
import { fillChangeSummaries, summarizeChanges } from './summarizeChanges'

function summarizeFields(beforeFields, afterFields) {
  return summarizeChanges(createRecipeText(beforeFields), createRecipeText(afterFields))
}

test('ingredients come first, then steps, then other fields', () => {
  const before = { ingredients: ['200 g sugar'], steps: ['Bake for 25 minutes.'] }
  const after = { servings: 6, ingredients: ['150 g sugar'], steps: ['Bake for 30 minutes.'] }

  expect(summarizeFields(before, after)).toBe('Sugar 200 g → 150 g; bake 5 min longer; servings 4 → 6')
})

test.each([
  [['1 egg'], ['2 eggs'], 'Eggs 1 → 2'],
  [['1 cup sugar, sifted twice'], ['150g sugar'], 'Sugar 1 cup → 150g'],
  [['2 garlic cloves'], ['4 garlic cloves'], 'Garlic 2 cloves → 4 cloves'],
  [['1 (14 oz) can tomatoes'], ['1 (28 oz) can tomatoes'], 'Tomatoes 14 oz → 28 oz'],
  [['1 cup white sugar'], ['1 cup brown sugar'], 'White sugar → brown sugar'],
  [['1 cup sugar'], ['1/2 cup brown sugar'], '1 cup sugar → 1/2 cup brown sugar'],
  [['50 g butter, softened'], ['50 g butter, melted'], 'Butter: “softened” → “melted”'],
  [['1 tsp salt'], ['1 tsp vanilla'], 'Removed salt; added vanilla'],
  [['1 egg'], ['Batter:', '1 egg'], 'Added a heading'],
  [['1 egg', 'salt', 'milk', '1 egg'], ['2 eggs', 'salt', 'milk', '1 egg'], 'Eggs 1 → 2'],
  [['1 egg'], ['1 Egg'], 'Small edits'],
  [[], ['salt', 'sage', 'dill', 'mint', 'basil'], 'Added salt; added sage; added dill; and 2 more'],
])('ingredients %j to %j are summarized as %p', (before, after, expected) => {
  expect(summarizeFields({ ingredients: before }, { ingredients: after })).toBe(expected)
})

test.each([
  [['Bake at 350°F (175°C).'], ['Bake at 375°F (190°C).'], 'Oven 350°F → 375°F'],
  [['Simmer it gently for 2 hours.'], ['Simmer it gently for 90 minutes.'], 'Simmer 30 min less'],
  [['Fry over medium heat.'], ['Fry over very high heat.'], '“medium” → “very high”'],
  [['Mix.'], ['Mix.', 'Rest the batter in the fridge.'], 'Added step “Rest the batter in…”'],
  [['Salt it.', 'Sear it.'], ['Sear it.', 'Salt it.'], 'Reordered steps'],
])('steps %j to %j are summarized as %p', (before, after, expected) => {
  expect(summarizeFields({ steps: before }, { steps: after })).toBe(expected)
})

test('fillChangeSummaries fills only the missing summaries of child variants', () => {
  const variants = [
    { id: 'a', parentVariantId: null, changeSummary: '', recipeText: createRecipeText() },
    { id: 'b', parentVariantId: 'a', changeSummary: 'For a crowd.', recipeText: createRecipeText({ servings: 20 }) },
    { id: 'c', parentVariantId: 'a', changeSummary: '', recipeText: createRecipeText({ servings: 2 }) },
  ]

  expect(fillChangeSummaries(variants).map(variant => variant.changeSummary)).toEqual([
    '',
    'For a crowd.',
    'Servings 4 → 2',
  ])
})
