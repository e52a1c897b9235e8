/** Returns a recipe with every field of the model's output. `ingredients` and `steps` describe its only part. */
export function createRecipe({ ingredients, steps, ...fields }) {
  return {
    kind: 'food',
    servings: 4,
    register: null,
    effort: null,
    parts: [{ name: '', leadTimeMinutes: 0, ingredients, steps }],
    drinkSpec: null,
    techniqueSummary: null,
    ...fields,
    substitutionLadder: fields.substitutionLadder ?? [],
  }
}
