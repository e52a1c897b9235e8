import { ANIMAL_FAMILIES } from '../../foods/findFoods'
import { createWordSet, splitList } from '../../text/wordLists'

export const ALCOHOL_FAMILIES = createWordSet('spirit liqueur wine beer')
export const PROTEIN_FAMILIES = new Set([...ANIMAL_FAMILIES, 'plant_protein'])

/** Families whose foods become the main ingredient when the title names one and the dish has no protein. */
export const FEATURED_FAMILIES = createWordSet('vegetable mushroom fruit dried_fruit legume grain nut cheese egg')

/** Too general or too minor to be a main ingredient. */
export const UNFEATURED_FOOD_IDS = createWordSet('garlic ginger chili wheat gluten fruit vegetable')

/** A line with one of these is an imitation of the meat that it names. */
export const IMITATION_MEAT_WORDS = createWordSet('vegan vegetarian veggie meatless plant')

/** Spirits that are added by the dash. */
export const ACCENT_SPIRIT_WORDS = createWordSet('bitter absinthe dash drop rinse spray')

/** A protein with one of these on its line only flavours the dish, unless the title names it. */
export const ACCENT_MEAT_WORDS = createWordSet(`
  bacon chorizo pancetta prosciutto anchovy bonito lard dripping optional
`)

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

/** With no course in its title, a dessert has a food of each of these two lists and no vegetable. */
export const DESSERT_BASE_FAMILIES = createWordSet('flour pastry dairy plant_dairy egg nut candy dessert')
export const SWEET_FAMILIES = createWordSet('sweetener candy dessert')

/** A recipe with one of these foods, or with a protein, is no dessert. */
export const SAVORY_FOOD_IDS = splitList(
  'onion, garlic, shallot, scallion, leek, tomato, mushroom, soy sauce, stock, mustard',
)
