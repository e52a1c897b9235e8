import { createWordSet } from '../../text/wordLists'

/** Lexicon ids of the foods that would go flat in a batch. */
export const CARBONATED_FOOD_IDS = ['soda', 'sparkling wine', 'beer', 'hard cider', 'hard seltzer', 'kombucha']

export const TOPPER_WORDS = createWordSet(
  'carbonated drizzle fizzy float floated floating soda sparkling top topping topup',
)

export const GARNISH_WORDS = createWordSet(
  'decorate decoration garnish garnishing mist rim rimming rinse rinsing spray',
)

/** Lexicon families whose foods add no liquid, unless the line has one of LIQUID_WORDS. */
export const SOLID_FAMILIES = createWordSet('candy dried_fruit fruit herb nut pickle seed spice vegetable')

export const LIQUID_FAMILIES = createWordSet('beverage liqueur spirit wine')

/** These mark a solid that is named after a liquid: "coffee beans", "tea bags". */
export const SOLID_WORDS = createWordSet('bag bean powder')

export const LIQUID_WORDS = createWordSet(`
  bitter brine cordial cream juice juiced liqueur milk nectar puree shrub solution syrup tea water
`)

/** Milliliters in the bar units that the unit table treats as counts. */
export const BAR_UNIT_SIZES = new Map([
  ['barspoon', 5],
  ['dash', 1],
  ['dessertspoon', 10],
  ['drop', 0.05],
  ['splash', 5],
])

/** In the title of a part or section, these name something that is made for the drink. */
export const COMPONENT_WORDS = createWordSet(`
  cordial foam garnish ice infused infusion oleo puree rim salt shrub sugar syrup tincture topping washed
`)

/** In the title of a part or section, these name the drink itself. */
export const ASSEMBLY_WORDS = createWordSet('assemble assembly build cocktail drink mocktail')

export const HEAT_WORDS = createWordSet('boil boiling heat hot simmer steaming warm warmed')

export const ICE_WORDS = createWordSet('ice iced')
