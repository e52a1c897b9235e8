import { createWordSet, splitList } from '../text/wordLists'

const PROTEINS = 'meat, fish, plant_protein'
const STARCHES =
  'flour, grain, bread, pastry, pasta, snack, dessert, baking, nut, seed, spread, legume, potato, cauliflower'

/**
 * Names that a step can use for something that the recipe makes or cuts, each with the families and foods that it can
 * come from. With none of them listed, the name is a separate food.
 */
const SOURCE_ROWS = [
  { names: 'carcass, chops, cutlet, dripping, filet, fillet, flank, jus, loin, mince, shank', sources: PROTEINS },
  { names: 'steak', sources: 'beef, fish, game, lamb, plant_protein, pork, turkey' },
  { names: 'breast, giblet, poultry, thigh, wing', sources: 'poultry, plant_protein, cauliflower' },
  { names: 'meat', sources: `${PROTEINS}, shellfish, coconut, jackfruit, winter squash` },
  { names: 'meatball', sources: `${PROTEINS}, legume` },
  {
    names: 'burger',
    sources: `${PROTEINS}, shellfish, beet, cheese, grain, legume, mushroom, nut, potato, sweet potato`,
  },
  { names: 'rib', sources: `${PROTEINS}, bell pepper, cabbage, celery, chile, greens, kale, lettuce` },
  { names: 'perch, pike, skate, sole', sources: 'fish' },
  { names: 'biscuit, bun, cookie, cracker, crumb, dough, dumpling, flatbread, roux', sources: STARCHES },
  { names: 'pastry', sources: 'flour, pastry' },
  { names: 'sourdough, toast', sources: 'bread, flour, baking' },
  { names: 'seafood', sources: 'fish, shellfish' },
  { names: 'dairy', sources: 'dairy, cheese, plant_dairy' },
  { names: 'citrus', sources: 'fruit, beverage' },
  { names: 'legume', sources: 'legume, pea' },
  { names: 'custard', sources: 'egg, dairy, plant_dairy, plant_protein' },
  { names: 'buttercream, caramel', sources: 'sweetener, dried_fruit, candy' },
  { names: 'ganache', sources: 'chocolate, cocoa' },
  { names: 'broth', sources: 'water, stock' },
  { names: 'pickle', sources: 'vinegar, pickle' },
  { names: 'dates, squash', sources: '' },
]

export const SOURCES_BY_NAME = new Map(
  SOURCE_ROWS.flatMap(({ names, sources }) => splitList(names).map(name => [name, splitList(sources)])),
)

/** Shortly before one of those names, these show that the recipe forms it: "cut into thick steaks". */
export const FORMING_WORDS = createWordSet('into form make shape')

/** A forming word does not reach across one of these: "stir into the meat". */
export const FORMING_BOUNDARIES = createWordSet(', . add and of sure the then with your')

/** Before one of HOMONYMS, these show that it is a noun: "brown the mince". */
export const NOUN_MARKERS = createWordSet('the your some add of on onto over')
