import { getFoodLineage, isKindOf } from '../../foods/findFoods'
import { hasLemma } from '../../text/tokenQueries'
import {
  ACCENT_MEAT_WORDS,
  ACCENT_SPIRIT_WORDS,
  ALCOHOL_FAMILIES,
  FEATURED_FAMILIES,
  IMITATION_MEAT_WORDS,
  PROTEIN_FAMILIES,
  TAG_BY_FAMILY,
  TAG_BY_FOOD_ID,
  UNFEATURED_FOOD_IDS,
} from './tagFoods'

function getFoodTag(food) {
  const taggedFood = getFoodLineage(food).find(({ id }) => TAG_BY_FOOD_ID.has(id) && isKindOf(food, id))
  return TAG_BY_FOOD_ID.get(taggedFood?.id) ?? TAG_BY_FAMILY.get(food.family) ?? food.id
}

function isProtein(entry) {
  const { family } = entry.food
  return (
    family === 'plant_protein' ||
    (PROTEIN_FAMILIES.has(family) && !hasLemma(entry.ingredient.tokens, IMITATION_MEAT_WORDS))
  )
}

/** Returns the tag of the first food in the title that one of `entries` supplies. */
function findTitleTag({ titleFoods }, entries) {
  const listedTags = new Set(entries.map(entry => getFoodTag(entry.food)))
  return titleFoods.map(getFoodTag).find(tag => listedTags.has(tag)) ?? null
}

function getFirstTag(entries) {
  return entries.length > 0 ? getFoodTag(entries[0].food) : null
}

/** Returns the meat, seafood or plant protein that the dish is built on, or null. */
export function getProteinTag(traits) {
  const proteins = traits.entries.filter(isProtein)
  return (
    findTitleTag(traits, proteins) ??
    getFirstTag(proteins.filter(entry => !hasLemma(entry.ingredient.tokens, ACCENT_MEAT_WORDS)))
  )
}

/** Returns "pasta", "noodles" or null. */
export function getPastaTag({ entries }) {
  const entry = entries.find(({ food }) => food.family === 'pasta')
  if (!entry) return null
  return getFoodLineage(entry.food).some(({ id }) => id === 'pasta') ? 'pasta' : 'noodles'
}

/** Returns the fruit, vegetable or flavour that the title features, or null. */
export function getFeaturedTag({ titleFoods, entries }) {
  const listedIds = new Set(
    entries.flatMap(({ food }) => [...getFoodLineage(food).map(({ id }) => id), ...food.containsIds]),
  )
  const isFeatured = food =>
    FEATURED_FAMILIES.has(food.family) && listedIds.has(food.id) && !UNFEATURED_FOOD_IDS.has(food.id)
  const featuredFood = titleFoods.find(food => isFeatured(food) || isKindOf(food, 'chocolate'))
  return featuredFood ? getFoodTag(featuredFood) : null
}

/** Returns a drink's first spirit, or else its first other alcohol, or null. */
export function getBaseAlcoholTag({ entries }) {
  const alcohols = entries.filter(entry => ALCOHOL_FAMILIES.has(entry.food.family))
  const bases = alcohols.filter(entry => !hasLemma(entry.ingredient.tokens, ACCENT_SPIRIT_WORDS))
  return getFirstTag([...bases.filter(entry => entry.food.family === 'spirit'), ...bases, ...alcohols])
}
