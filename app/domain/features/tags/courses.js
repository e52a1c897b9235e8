import { splitList } from '../../text/wordLists'

/**
 * A recipe belongs to each course for which it has a tag, so the cook corrects a course by editing tags. Beside the
 * suggested tags, each lists those that other apps export. Any recipe of `kind` belongs to it too.
 * @type {Record<string, { label: string, tags: string[], kind?: string }>}
 */
export const COURSES = {
  breakfast: { label: 'Breakfast', tags: splitList('breakfast, brunch') },
  starter: { label: 'Starters and snacks', tags: splitList('appetizer, appetizers, starter, starters, snack, snacks') },
  soup: { label: 'Soups', tags: splitList('soup, soups') },
  salad: { label: 'Salads', tags: splitList('salad, salads') },
  main: {
    label: 'Mains',
    tags: splitList('main, stew, curry, pizza, sandwich, mains, main course, main dish, dinner'),
  },
  side: { label: 'Sides', tags: splitList('side, sides, side dish') },
  bread: { label: 'Breads', tags: splitList('bread, breads') },
  dessert: { label: 'Desserts', tags: splitList('dessert, desserts') },
  sauce: { label: 'Sauces and preserves', tags: splitList('sauce, sauces, preserve, preserves') },
  drink: { label: 'Drinks', tags: splitList('drink, drinks, beverage'), kind: 'drink' },
}
