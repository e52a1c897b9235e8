import { splitList } from '../../text/wordLists'

/** Every kind of one of these foods takes its tag: bourbon is tagged "whiskey". */
export const TAG_BY_FOOD_ID = new Map([
  ...splitList(`chicken, turkey, duck, sausage, tofu, rice, potato, tomato, lemon, lime, orange, chocolate, gin,
    vodka, rum, tequila, mezcal, whiskey, brandy, sherry, vermouth`).map(id => [id, id]),

  ['bean', 'beans'],
  ['lentil', 'lentils'],
  ['chickpea', 'chickpeas'],
  ['oat', 'oats'],
])

export const TAG_BY_FAMILY = new Map([
  ...splitList('beef, pork, lamb, game, fish, pasta, cheese, mushroom, wine, beer').map(family => [family, family]),
  ['shellfish', 'seafood'],
  ['egg', 'eggs'],
])
