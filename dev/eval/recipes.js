// The recipes that scenarios send to the model.

function createRecipe(title, servings, ingredients, steps) {
  return { title, kind: 'food', servings, parts: [{ name: '', leadTimeMinutes: 0, ingredients, steps }] }
}

export const PORK_CHOPS = createRecipe(
  'Pork chops with apples',
  2,
  ['2 pork chops', '1 tsp salt', '3 tbsp butter', '1 onion, sliced', '2 apples, cut into wedges', '6 sage leaves'],
  [
    'Season the pork chops with the salt and fry them in the butter for 8 minutes, turning once, until 145°F inside.',
    'Lift them out, then cook the apples, onion and sage in the same pan for 7 minutes.',
    'Spoon everything over the pork chops.',
  ],
)

export const CHICKEN_PIE = {
  title: 'Chicken and leek pie',
  kind: 'food',
  servings: 4,
  parts: [
    {
      name: 'Pastry',
      leadTimeMinutes: 1440,
      ingredients: ['2 cups flour', '12 tbsp butter', '5 tbsp cold water'],
      steps: ['Rub the butter into the flour, bind with the water, wrap and refrigerate.'],
    },
    {
      name: 'Filling',
      leadTimeMinutes: 240,
      ingredients: ['1 lb chicken thighs, diced', '2 leeks, sliced', '1 cup heavy cream'],
      steps: ['Simmer the chicken and leeks in the heavy cream for 20 minutes, then chill.'],
    },
    {
      name: 'Pie',
      leadTimeMinutes: 60,
      ingredients: ['1 egg, beaten'],
      steps: ['Cover the filling with the pastry, brush with the egg and bake at 400°F for 35 minutes.'],
    },
  ],
}

/** Has an unused ingredient, an unlisted ingredient and no oven temperature. */
export const FAULTY_CORNBREAD = createRecipe(
  'Cornbread',
  8,
  ['2 cups cornmeal', '2 tsp baking powder', '2 eggs', '1 1/2 cups buttermilk'],
  ['Whisk the cornmeal, baking powder and buttermilk.', 'Stir in the maple syrup.', 'Bake for 20 minutes.'],
)

export const UNDERCOOKED_CHICKEN = createRecipe(
  'Roast chicken legs',
  4,
  ['4 chicken legs', '2 tsp salt'],
  ['Heat the oven to 425°F and rub the chicken with the salt.', 'Roast until the chicken reaches 140°F inside.'],
)
