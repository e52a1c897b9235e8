/** A one-part recipe that passes the audit. `ingredients` and `steps` replace those of its part. */
export function createRecipeText({
  ingredients = ['1 1/2 cups flour', '1 cup milk'],
  steps = ['Whisk the flour and milk.'],
  ...fields
} = {}) {
  const parts = [{ name: '', leadTimeMinutes: 0, ingredients, steps }]
  return { title: 'Pancakes', kind: 'food', servings: 4, parts, ...fields }
}
