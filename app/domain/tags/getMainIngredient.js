import { getFoodLineage, isKindOf } from '../lexicon/findFoods'
import { ALCOHOL_FAMILIES } from './getDrinkType'
import { ACCENT_MEAT_WORDS, FEATURED_FAMILIES, PROTEIN_FAMILIES, TAG_BY_FAMILY, TAG_BY_FOOD_ID } from './tagFoods'

function getFoodTag(food) {
  const taggedFood = getFoodLineage(food).find(({ id }) => TAG_BY_FOOD_ID.has(id) && isKindOf(food, id))
  return TAG_BY_FOOD_ID.get(taggedFood?.id) ?? TAG_BY_FAMILY.get(food.family) ?? food.id
}

function isProtein({ food }) {
  return PROTEIN_FAMILIES.has(food.family)
}

function isAccent({ ingredient }) {
  return ingredient.tokens.some(token => ACCENT_MEAT_WORDS.has(token.lemma))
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
  return findTitleTag(traits, proteins) ?? getFirstTag(proteins.filter(entry => !isAccent(entry)))
}

/** Returns "pasta", "noodles" or null. */
export function getPastaTag({ entries }) {
  return getFirstTag(entries.filter(entry => entry.food.family === 'pasta'))
}

/** Returns the fruit, vegetable or flavour that the title features, or null. */
export function getFeaturedTag({ titleFoods, entries }) {
  const listedIds = new Set(
    entries.flatMap(({ food }) => [...getFoodLineage(food).map(({ id }) => id), ...food.containsIds]),
  )
  const isFeatured = food => FEATURED_FAMILIES.has(food.family) && listedIds.has(food.id)
  const featuredFood = titleFoods.find(food => isFeatured(food) || isKindOf(food, 'chocolate'))
  return featuredFood ? getFoodTag(featuredFood) : null
}

/** Returns a drink's first spirit, or else its first wine, beer or liqueur, or null. */
export function getBaseAlcoholTag({ entries }) {
  return getFirstTag(ALCOHOL_FAMILIES.flatMap(family => entries.filter(entry => entry.food.family === family)))
}
