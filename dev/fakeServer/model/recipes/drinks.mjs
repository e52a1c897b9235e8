import { createRecipe } from './createRecipe.mjs'

export const DRINKS = [
  {
    keywords: ['cocktail', 'drink', 'daiquiri', 'rum'],
    introduction:
      'Three ingredients and nowhere to hide. **Shake until the tin frosts**: the melt is part of the drink.',
    recipe: createRecipe({
      title: 'Daiquiri',
      kind: 'drink',
      servings: 1,
      effort: 'quick',
      drinkSpec: { glass: 'Coupe', method: 'shake', dilutionPct: 28 },
      ingredients: ['2 oz white rum', '3/4 oz lime juice', '3/4 oz simple syrup', '1 lime wheel, for garnish'],
      steps: [
        'Chill a coupe in the freezer for 5 minutes.',
        'Pour the white rum, lime juice and simple syrup into a shaker, fill it with ice and shake hard for 12 seconds.',
        'Fine-strain into the coupe and float the lime wheel on top.',
      ],
    }),
  },
  {
    keywords: ['mocktail', 'alcohol-free', 'non-alcoholic', 'syrup', 'pairing', 'pair', 'cocktail', 'drink'],
    introduction: 'Ginger brings the bite and salt rounds it out. **Add the bubbles last** and stir only once.',
    recipe: createRecipe({
      title: 'Ginger and lime cooler',
      kind: 'drink',
      servings: 1,
      effort: 'quick',
      drinkSpec: { glass: 'Highball', method: 'build', dilutionPct: 12 },
      parts: [
        {
          name: 'Ginger syrup',
          leadTimeMinutes: 25,
          ingredients: ['1 tbsp grated ginger', '1 1/2 tbsp sugar', '2 tbsp water'],
          steps: ['Simmer the ginger, sugar and water for 2 minutes. Cool for 15 minutes, then strain.'],
        },
        {
          name: 'Cooler',
          leadTimeMinutes: 5,
          ingredients: ['1 oz lime juice', '1 pinch salt', '4 oz soda water', '1 mint sprig, for garnish'],
          steps: [
            'Stir the ginger syrup, lime juice and salt in a highball glass, then fill it with ice.',
            'Top with the soda water and stir once. Clap the mint between your hands and tuck it in.',
          ],
        },
      ],
    }),
  },
]
