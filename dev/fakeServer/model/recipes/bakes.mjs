import { createRecipe } from './createRecipe.mjs'

export const BAKES = [
  {
    keywords: ['pizza', 'dough', 'multi-day'],
    introduction: 'Three days in the refrigerator do the kneading for you. **Start 72 hours ahead.**',
    recipe: createRecipe({
      title: 'Three-day pan pizza',
      effort: 'multi_day',
      parts: [
        {
          name: 'Dough',
          leadTimeMinutes: 4320,
          ingredients: ['4 cups bread flour', '1/2 tsp instant yeast', '1 tbsp kosher salt', '1 2/3 cups cool water'],
          steps: [
            'Stir the bread flour, yeast, salt and water until no dry patches remain. Cover and rest for 30 minutes.',
            'Fold the dough over itself from each side, cover tightly and refrigerate until the day you serve it.',
          ],
        },
        {
          name: 'Sauce',
          leadTimeMinutes: 1440,
          ingredients: [
            '2 garlic cloves, sliced',
            '1 tbsp olive oil',
            '2 cups crushed tomatoes',
            '1 tsp dried oregano',
          ],
          steps: [
            'Warm the garlic in the olive oil over medium heat for 2 minutes, until pale gold.',
            'Add the crushed tomatoes and oregano and simmer for 20 minutes. Cool, cover and refrigerate.',
          ],
        },
        {
          name: 'Pizza',
          leadTimeMinutes: 150,
          ingredients: ['3 tbsp olive oil', '12 oz mozzarella, grated', '1/2 cup basil'],
          steps: [
            'Coat a rimmed baking sheet with the olive oil, press in the dough and let it rise for 2 hours.',
            'Heat the oven to 500°F. Dimple the dough out to the corners, then top with the sauce and mozzarella.',
            'Bake on the lowest rack for 14–16 minutes, until the underside is deep gold. Tear the basil over.',
          ],
        },
      ],
    }),
  },
  {
    keywords: ['brownie', 'chocolate', 'dessert', 'something sweet'],
    introduction: 'One bowl and no mixer. **Take them out while the middle is still soft**; they set as they cool.',
    recipe: createRecipe({
      title: 'Cocoa brownies',
      servings: 9,
      effort: 'standard',
      ingredients: [
        '10 tbsp butter',
        '1 1/4 cups sugar',
        '3/4 cup cocoa powder',
        '1/2 tsp kosher salt',
        '2 eggs',
        '1/2 cup all-purpose flour',
      ],
      steps: [
        'Heat the oven to 325°F and line an 8-inch square pan.',
        'Melt the butter, stir in the sugar, cocoa powder and salt, and cool for 5 minutes.',
        'Beat in the eggs until the batter shines, then fold in the all-purpose flour.',
        'Bake for 22–25 minutes, until a toothpick comes out with damp crumbs. Cool in the pan before cutting.',
      ],
    }),
  },
]
