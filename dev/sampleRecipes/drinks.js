export const DRINKS = [
  {
    title: 'Negroni',
    kind: 'drink',
    servings: 1,
    register: 'bistro',
    effort: 'quick',
    drinkSpec: { glass: 'Rocks glass', method: 'stir', dilutionPct: 20 },
    parts: [
      {
        name: '',
        leadTimeMinutes: 0,
        ingredients: ['30 ml gin', '30 ml Campari', '30 ml sweet vermouth', '1 strip orange peel, to garnish'],
        steps: [
          'Stir the gin, Campari and vermouth with plenty of ice for 30 seconds.',
          'Strain over one large ice cube.',
          'Squeeze the orange peel over the glass and drop it in.',
        ],
      },
    ],
  },
  {
    title: 'Cucumber Mint Cooler',
    kind: 'drink',
    servings: 1,
    register: 'backyard_fire',
    effort: 'quick',
    drinkSpec: { glass: 'Highball', method: 'build', dilutionPct: 10 },
    parts: [
      {
        name: '',
        leadTimeMinutes: 0,
        ingredients: [
          '4 slices cucumber',
          '8 mint leaves',
          '25 ml lime juice',
          '20 ml simple syrup',
          '120 ml soda water',
        ],
        steps: [
          'Press the cucumber and mint in the bottom of the glass, just enough to bruise them.',
          'Add the lime juice and syrup, then fill the glass with ice.',
          'Top with the soda water and lift once with a spoon.',
        ],
      },
    ],
  },
]
