import { getFoodLineage, getFoodTag, hasTrait, isKindOf } from '../../foods/foodTable'
import { hasLemma } from '../../text/tokenQueries'
import { ACCENT_MEAT_WORDS, ACCENT_SPIRIT_WORDS, GENERAL_TAGS, IMITATION_MEAT_WORDS } from './tagWords'

function isProtein(line) {
  const { family } = line.food
  return family === 'plant_protein' || (hasTrait(line.food, 'protein') && !hasLemma(line.tokens, IMITATION_MEAT_WORDS))
}

/** Returns the tag of the first food in the title that one of `lines` supplies. */
function findTitleTag({ titleFoods }, lines) {
  const listedTags = new Set(lines.map(line => getFoodTag(line.food)))
  return titleFoods.map(getFoodTag).find(tag => listedTags.has(tag)) ?? null
}

function getFirstTag(lines) {
  return lines.length > 0 ? getFoodTag(lines[0].food) : null
}

/** Returns the meat, seafood or plant protein that the dish is built on, or null. */
export function getProteinTag(traits) {
  const proteins = traits.lines.filter(isProtein)
  return (
    findTitleTag(traits, proteins) ?? getFirstTag(proteins.filter(line => !hasLemma(line.tokens, ACCENT_MEAT_WORDS)))
  )
}

/** Returns "pasta", "noodles" or null. */
export function getPastaTag({ lines }) {
  const line = lines.find(({ food }) => food.family === 'pasta')
  if (!line) return null
  return getFoodLineage(line.food).some(({ id }) => id === 'pasta') ? 'pasta' : 'noodles'
}

/** Returns the fruit, vegetable or flavour that the title features, or null. */
export function getFeaturedTag({ titleFoods, lines }) {
  const listedIds = new Set(
    lines.flatMap(({ food }) => [...getFoodLineage(food).map(({ id }) => id), ...food.containsIds]),
  )
  const isFeatured = food => hasTrait(food, 'featured') && listedIds.has(food.id) && !GENERAL_TAGS.has(food.id)
  const featuredFood = titleFoods.find(food => isFeatured(food) || isKindOf(food, 'chocolate'))
  return featuredFood ? getFoodTag(featuredFood) : null
}

/** Returns a drink's first spirit, or else its first other alcohol, or null. */
export function getBaseAlcoholTag({ lines }) {
  const alcohols = lines.filter(line => hasTrait(line.food, 'alcoholic'))
  const bases = alcohols.filter(line => !hasLemma(line.tokens, ACCENT_SPIRIT_WORDS))
  return getFirstTag([...bases.filter(line => line.food.family === 'spirit'), ...bases, ...alcohols])
}
