export const MULTI_PART_DISHES = [
  {
    title: 'Duck Confit with Lentils and Pickled Cherries',
    kind: 'food',
    servings: 4,
    register: 'bistro',
    effort: 'multi_day',
    parts: [
      {
        name: 'Duck confit',
        leadTimeMinutes: 72 * 60,
        ingredients: [
          '4 duck legs',
          '25 g kosher salt',
          '4 cloves garlic, crushed',
          '6 sprigs thyme',
          '750 g duck fat',
        ],
        steps: [
          'Rub the duck legs with the salt, garlic and thyme. Cover and refrigerate for 24 hours.',
          'Heat the oven to 130°C. Wipe the legs clean and pack them into a snug pot.',
          'Melt the duck fat, pour it over to cover and bake for 3 hours, until a skewer meets no resistance.',
          'Cool for 1 hour, then refrigerate in the pot until the day of serving.',
        ],
      },
      {
        name: 'Pickled cherries',
        leadTimeMinutes: 24 * 60,
        ingredients: ['120 ml red wine vinegar', '120 ml water', '50 g sugar', '250 g cherries, pitted'],
        steps: [
          'Simmer the vinegar, water and sugar for 2 minutes.',
          'Pour over the cherries in a jar. Cool, cover and refrigerate overnight.',
        ],
      },
      {
        name: 'Lentils and finishing',
        leadTimeMinutes: 120,
        ingredients: [
          '250 g green lentils',
          '1 carrot, finely diced',
          '1 shallot, finely diced',
          '750 ml chicken stock',
          '1 tablespoon Dijon mustard',
        ],
        steps: [
          'Take the duck out of the refrigerator and leave for 1 hour, so that the legs lift out whole.',
          'Simmer the lentils, carrot and shallot in the stock for 25 minutes. Drain and stir in the mustard.',
          'Meanwhile, heat the oven to 220°C and roast the duck legs skin side up for 20 minutes, until crisp and hot through.',
          'Set each leg on a bed of lentils and spoon the cherries around it.',
        ],
      },
    ],
  },
  {
    title: 'Scallops with Parsnip Purée and Brown Butter',
    kind: 'food',
    servings: 4,
    register: 'chefs_table',
    effort: 'project',
    techniqueSummary:
      'A 10-minute, 5% brine firms and seasons the scallops, and 30 minutes uncovered in the cold dries them enough to brown in 90 seconds.',
    substitutionLadder: [
      {
        ingredient: 'sea scallops',
        options: [
          'Monkfish medallions, seared for 3 minutes a side',
          'King oyster mushroom stems, scored and seared for 4 minutes a side',
        ],
      },
      { ingredient: 'sherry vinegar', options: ['Cider vinegar', 'Lemon juice'] },
    ],
    parts: [
      {
        name: 'Parsnip purée',
        leadTimeMinutes: 90,
        ingredients: ['400 g parsnips, cored and thinly sliced', '300 ml whole milk', '4 g salt'],
        steps: [
          'Simmer the parsnips in the milk with the salt for 18–20 minutes, until they crush without effort.',
          'Blend for 2 minutes, pass through a fine sieve and hold, covered, at 65°C.',
        ],
      },
      {
        name: 'Scallops',
        leadTimeMinutes: 50,
        ingredients: [
          '12 sea scallops',
          '25 g salt',
          '500 ml cold water',
          '1 tablespoon grapeseed oil',
          '60 g unsalted butter',
          '30 g hazelnuts, crushed',
          '2 teaspoons sherry vinegar',
        ],
        steps: [
          'Dissolve the salt in the water and brine the scallops for 10 minutes. Dry them and chill uncovered for 30 minutes.',
          'Heat the oil in a steel pan until it shimmers. Sear the scallops for 90 seconds, turn and cook for 30 seconds more. Lift out.',
          'Lower the heat, add the butter and hazelnuts and swirl until amber. Stop the browning with the vinegar.',
          'Spoon the purée onto warm plates, set the scallops on it and dress with the butter.',
        ],
      },
    ],
  },
]
