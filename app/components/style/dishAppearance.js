import { COURSES } from '../../domain/features/tags/courses'
import { getFoodByName } from '../../domain/foods/foodTable'
import { singularizeWord } from '../../domain/text/inflection'

// The register colors double as the palette for recipes that have no register.
const GREEN = 'weeknight'
const BROWN = 'sunday_supper'
const RED = 'backyard_fire'
const TEAL = 'diner'
const PINK = 'bistro'
const INDIGO = 'chefs_table'

/** The first entry that shares a tag with a recipe is used: a dish's form precedes its main ingredient. */
const APPEARANCES = [
  { tags: ['coffee', 'hot chocolate'], icon: 'coffee-outline', colorKey: BROWN },
  { tags: ['tea'], icon: 'tea-outline', colorKey: GREEN },
  { tags: ['smoothie', 'soft drink'], icon: 'cup-outline', colorKey: PINK },
  { tags: ['syrup', 'infusion'], icon: 'bottle-tonic-outline', colorKey: BROWN },
  { tags: ['cocktail', 'mocktail', 'garnish', ...COURSES.drink.tags], icon: 'glass-cocktail', colorKey: TEAL },
  { tags: COURSES.soup.tags, icon: 'bowl-mix-outline', colorKey: RED },
  { tags: ['stew', 'curry'], icon: 'pot-steam-outline', colorKey: RED },
  { tags: COURSES.salad.tags, icon: 'leaf', colorKey: GREEN },
  { tags: ['sandwich'], icon: 'hamburger', colorKey: TEAL },
  { tags: ['pizza'], icon: 'pizza', colorKey: RED },
  { tags: COURSES.bread.tags, icon: 'baguette', colorKey: BROWN },
  { tags: COURSES.dessert.tags, icon: 'cupcake', colorKey: PINK },
  { tags: COURSES.breakfast.tags, icon: 'weather-sunset-up', colorKey: BROWN },
  { tags: COURSES.sauce.tags, icon: 'soy-sauce', colorKey: INDIGO },
  { tags: COURSES.starter.tags, icon: 'room-service-outline', colorKey: INDIGO },
  { tags: ['pasta'], icon: 'pasta', colorKey: BROWN },
  { tags: ['noodles'], icon: 'noodles', colorKey: BROWN },
  { tags: ['rice'], icon: 'rice', colorKey: INDIGO },
  { families: ['poultry'], icon: 'food-drumstick-outline', colorKey: BROWN },
  { families: ['beef', 'pork', 'lamb', 'game', 'meat'], icon: 'food-steak', colorKey: RED },
  { tags: ['seafood'], families: ['fish', 'shellfish'], icon: 'fish', colorKey: TEAL },
  { families: ['egg'], icon: 'egg-fried', colorKey: BROWN },
  { families: ['cheese'], icon: 'cheese', colorKey: BROWN },
  { families: ['fruit'], icon: 'fruit-cherries', colorKey: PINK },
  {
    tags: COURSES.side.tags,
    families: ['vegetable', 'mushroom', 'legume', 'plant_protein'],
    icon: 'carrot',
    colorKey: GREEN,
  },
]

const DEFAULTS_BY_KIND = {
  food: { icon: 'silverware-fork-knife', colorKey: INDIGO },
  drink: { icon: 'glass-cocktail', colorKey: TEAL },
}

/** @returns {{ icon: string, colorKey: string }} `colorKey` is a key of the theme's `registerColors`. */
export function getDishAppearance({ kind, tags }) {
  const families = tags.map(tag => getFoodByName(singularizeWord(tag))?.family)
  const isMatch = entry =>
    entry.tags?.some(tag => tags.includes(tag)) || entry.families?.some(family => families.includes(family))
  return APPEARANCES.find(isMatch) ?? DEFAULTS_BY_KIND[kind]
}
