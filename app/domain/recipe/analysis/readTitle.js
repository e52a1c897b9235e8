import { findFoods } from '../../foods/findFoods'
import { getFoodByName, hasTrait } from '../../foods/foodTable'
import { getComposition } from '../../foods/getComposition'
import { selectPresentFoods } from '../../foods/selectPresentFoods'
import { tokenizeText } from '../../text/tokenizeText'
import { getTerm } from '../../text/tokenQueries'
import { NAMING_VERBS } from './referenceWords'
import { isMeatless, isQuoted } from './wordSenses'

const SUBSTITUTE_FAMILIES = ['plant_dairy', 'plant_protein']

export function isPrepared(food) {
  return food.isDish || hasTrait(food, 'prepared') || (hasTrait(food, 'flavorable') && food.id.includes(' '))
}

/** In "Cinnamon roll casserole", the rolls are bought. */
function isBakedIngredient({ food, endIndex }, nextMatch) {
  return nextMatch?.startIndex === endIndex && hasTrait(food, 'baked') && food.parentId !== null
}

/** Whether `matches[index]` is a food that the recipe imitates: "mushroom burgers", "tofu feta", "this is your egg". */
export function isImitated(tokens, matches, index) {
  const [match, previousMatch] = [matches[index], matches[index - 1]]
  const { food, startIndex } = match
  if (isMeatless(tokens, match, previousMatch) || isQuoted(tokens, match)) return true
  if (getTerm(tokens, startIndex - 1) === 'your') return NAMING_VERBS.has(getTerm(tokens, startIndex - 2))
  const followsPlantProtein = previousMatch?.endIndex === startIndex && previousMatch.food.family === 'plant_protein'
  return followsPlantProtein && (hasTrait(food, 'protein') || hasTrait(food, 'makeable'))
}

/** In a title, "Mushroom scallops" and "Chicken scampi" may have only their first food. */
function isCookingStyle({ food, startIndex }, previousMatch) {
  if (previousMatch?.endIndex !== startIndex || !hasTrait(food, 'animal')) return false
  return hasTrait(previousMatch.food, 'meatSubstitute') || hasTrait(previousMatch.food, 'animal')
}

/** A step may call tempeh bacon "the bacon". */
function listShortNamedFoods(tokens, { food, endIndex }) {
  return [food, getFoodByName(tokens[endIndex - 1].lemma) ?? food]
}

/** "Peanut butter cookies" makes the cookies and not the peanut butter; "Homemade ricotta" makes its only food. */
export function readTitle(title, sources) {
  const tokens = tokenizeText(title)
  const { matches, absentRanges } = selectPresentFoods(tokens, findFoods(tokens), 'step')
  const isMadeProduct = food => isPrepared(food) || (matches.length === 1 && hasTrait(food, 'makeable'))
  const madeMatches = matches
    .filter((match, index) => sources.has('flour') || !isBakedIngredient(match, matches[index + 1]))
    .filter(match => match.food.isDish || (match === matches.at(-1) && isMadeProduct(match.food)))
  const conjunctionIndex = tokens.findIndex(token => token.lemma === 'with')
  const headMatch = matches.findLast(match => conjunctionIndex === -1 || match.startIndex < conjunctionIndex)
  // In "Spaghetti and meatballs", neither is the dish as a whole.
  const isDish = madeMatches.includes(headMatch) && !['and', '&'].includes(getTerm(tokens, headMatch.startIndex - 1))
  // A claim covers the whole title: "Dairy-free pasta with cheese".
  const excludedIds = absentRanges.flatMap(range => range.foodIds ?? [])
  const isExcluded = food => excludedIds.some(id => getComposition(food.id).contains.has(id))
  const isMade = (match, index) =>
    madeMatches.includes(match) ||
    SUBSTITUTE_FAMILIES.includes(match.food.family) ||
    isCookingStyle(match, matches[index - 1]) ||
    isExcluded(match.food) ||
    isImitated(tokens, matches, index)
  return {
    dishFoods: isDish ? [headMatch.food] : [],
    titleFoods: matches.filter(isMade).flatMap(match => listShortNamedFoods(tokens, match)),
    titleIngredients: matches.filter((match, index) => !isMade(match, index)).map(match => match.food),
    titleWords: new Set(tokens.map(token => token.lemma)),
  }
}
