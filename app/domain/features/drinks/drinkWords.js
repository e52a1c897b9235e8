import { createWordSet } from '../../text/wordLists'

export const CARBONATION_WORDS = createWordSet('carbonated fizzy soda sparkling')

export const TOPPER_WORDS = createWordSet('drizzle float floated floating top topping topup')

export const GARNISH_WORDS = createWordSet(
  'decorate decoration garnish garnishing mist rim rimming rinse rinsing spray',
)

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
