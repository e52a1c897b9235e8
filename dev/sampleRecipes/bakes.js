export const BAKES = [
  {
    title: 'Buttermilk Biscuits',
    kind: 'food',
    servings: 8,
    register: 'diner',
    effort: 'standard',
    parts: [
      {
        name: '',
        leadTimeMinutes: 0,
        ingredients: [
          '2 1/2 cups all-purpose flour',
          '1 tablespoon baking powder',
          '1 teaspoon salt',
          '1/2 cup cold butter, cubed',
          '1 cup buttermilk',
        ],
        steps: [
          'Heat the oven to 425°F.',
          'Whisk the flour, baking powder and salt, then pinch in the butter until it is in flat flakes.',
          'Stir in the buttermilk. Pat the dough out and fold it in thirds, then repeat twice.',
          'Pat to 1 inch thick, cut into squares and set them close together on a baking sheet.',
          'Bake for 15–18 minutes, until tall and golden.',
        ],
      },
    ],
  },
  {
    title: 'Plum and Oat Crumble',
    kind: 'food',
    servings: 6,
    register: 'sunday_supper',
    effort: 'standard',
    parts: [
      {
        name: '',
        leadTimeMinutes: 0,
        ingredients: [
          '900 g plums, quartered and pitted',
          '150 g brown sugar',
          '1 tablespoon cornstarch',
          '150 g all-purpose flour',
          '75 g rolled oats',
          '1/2 teaspoon ground cardamom',
          '125 g cold butter, cubed',
        ],
        steps: [
          'Heat the oven to 190°C.',
          'Toss the plums with the cornstarch and a third of the sugar in a baking dish.',
          'Rub the flour, oats, cardamom, butter and remaining sugar into clumps and scatter them over the plums.',
          'Bake for 40 minutes, until the juices bubble through. Let it stand for 10 minutes before serving.',
        ],
      },
    ],
  },
]
