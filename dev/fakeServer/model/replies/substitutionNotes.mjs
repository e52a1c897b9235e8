/** What a food does in a dish, a default replacement, and the effects of replacing it. The last entry fits any food. */
export const SUBSTITUTION_NOTES = [
  {
    foods: ['butter'],
    replacement: 'olive oil',
    role: 'Butter brings fat, a little water, and the solids that brown.',
    effects: [
      '**Flavor:** less round and nutty, so add a pinch more salt.',
      '**Browning:** slower, so allow 1–2 minutes longer.',
      '**Texture:** a little looser. If it looks greasy, hold back a quarter next time.',
    ],
  },
  {
    foods: ['milk', 'cream', 'yogurt'],
    replacement: 'coconut milk',
    role: 'It is there for body, and to soften the sharp flavors.',
    effects: [
      '**Body:** it may come out thinner, so simmer 2–3 minutes longer.',
      '**Flavor:** sweeter, so finish with 1 tsp of something sharp.',
      '**Heat:** keep it below a boil, or it can split.',
    ],
  },
  {
    foods: ['chicken', 'beef', 'steak', 'pork', 'salmon', 'scallop', 'shrimp'],
    replacement: 'mushrooms',
    role: 'It gives the dish its savory base and sets the cooking time.',
    effects: [
      '**Timing:** start checking at two thirds of the time.',
      '**Browning:** dry it well and leave room in the pan.',
      '**Depth:** less fat renders out, so add 1 tbsp of oil.',
    ],
  },
  {
    foods: ['flour', 'sugar', 'egg'],
    role: 'It is part of the structure, so the swap will show.',
    effects: [
      '**Texture:** denser and more fragile, so cool it fully before cutting.',
      '**Moisture:** rest the mixture for 15 minutes, then loosen it 1 tbsp at a time.',
      '**Browning:** start checking 5 minutes early.',
    ],
  },
  {
    foods: [],
    role: 'It is there for flavor more than structure.',
    effects: [
      '**Flavor:** the change will show, so taste as you go.',
      '**Timing:** unchanged, though anything tender goes in for the last 2 minutes.',
      '**Balance:** check the salt and acid before serving.',
    ],
  },
]
