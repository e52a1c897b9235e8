import { createListMap, createWordSet } from '../../../text/wordLists'

/** The food after one of these is made by the recipe: "to make the pesto". */
export const RESULT_VERBS = createWordSet('make making form create prepare become assemble')

/** Besides dishes, a recipe can make the foods of these families. */
export const PREPARED_FAMILIES = createWordSet('sauce spread pickle stock candy snack beverage plant_dairy')

/** In these families it can make only foods with a longer name: whipped cream, but not cream. */
export const FLAVORED_FAMILIES = createWordSet('dairy sweetener spice oil baking')

/** In these it can make a food that is the only one in its title: "Homemade ricotta", "Sangria". */
export const TITLE_FAMILIES = createWordSet('cheese dairy baking wine liqueur')

/** A recipe with no flour does not make the foods of these families that only qualify its title. */
export const BAKED_FAMILIES = createWordSet('bread dessert pastry')

/** With a listed food before it, one of these names a mixture of the two: "cinnamon sugar". */
export const CARRIER_WORDS = createWordSet('sugar butter oil cream mayo mayonnaise yogurt')

/** Foods that a cook makes in passing, each with the foods that it can be made from. */
export const SOURCE_IDS_BY_FOOD_ID = createListMap({
  'brown butter': 'butter',
  ghee: 'butter',
  'simple syrup': 'sugar',
  'caramel sauce': 'sugar',
  'coconut cream': 'coconut milk',
  crouton: 'bread',
  breadcrumb: 'bread',
  aquafaba: 'chickpea',
  gelatin: 'jello',
  burger: 'meat',
  'whipped topping': 'cream',
  meringue: 'egg',
  'mashed potato': 'potato',
  'oat flour': 'oat',
  'almond flour': 'almond',
  mirepoix: 'celery',
  'pork rind': 'pork',
  popcorn: 'corn',
  espresso: 'coffee',
})
