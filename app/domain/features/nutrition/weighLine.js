import { NUTRIENT_NAMES } from '../../foods/figures/figureTable'
import { getFoodFigures, getVolumeFigures } from '../../foods/figures/foodFigures'
import { getFood, hasTrait, isKindOf } from '../../foods/foodTable'
import { listMeasures } from '../../recipe/listMeasures'
import { weighMeasure } from '../../recipe/weighMeasure'
import { hasLemma } from '../../text/tokenQueries'
import { BONELESS_WORDS, REDUCED_SODIUM_CLAIM, SUGAR_FREE_CLAIM } from './nutritionWords'

// A model-estimated typical value.
const REDUCED_SODIUM_SHARE = 0.5

const FRUIT_PARTS_BY_WORD = new Map(Object.entries({ juice: 'juice', juiced: 'juice', zest: 'zest', zested: 'zest' }))

/** Of "Juice of 1 lemon" and "1 lime, zested", only that part is eaten. */
function selectEatenPart(ingredient) {
  const fruit = ingredient.foods.find(food => isKindOf(food, 'citrus'))
  const partToken = fruit && ingredient.tokens.findLast(({ lemma }) => FRUIT_PARTS_BY_WORD.has(lemma))
  const food = partToken && getFood(`${fruit.id} ${FRUIT_PARTS_BY_WORD.get(partToken.lemma)}`)
  return food ? { ...ingredient, food } : ingredient
}

/** "Vegan sausages" share nothing with the figures of pork. */
function isImitationMeat({ food, phrases }) {
  if (!hasTrait(food, 'animal')) return false
  return phrases.some(phrase => phrase.food === food && phrase.excludedIds?.some(id => isKindOf(food, id)))
}

function hasClaim({ tokens, noteStart }, pattern) {
  const nameTokens = tokens.filter(({ type, start }) => type === 'word' && start < (noteStart ?? Infinity))
  return pattern.test(nameTokens.map(token => token.normalized).join(' '))
}

function applySodiumClaim(line, figures) {
  if (!hasClaim(line, REDUCED_SODIUM_CLAIM)) return figures
  const getShare = index => (NUTRIENT_NAMES[index] === 'sodium' ? REDUCED_SODIUM_SHARE : 1)
  return { ...figures, nutrients: figures.nutrients.map((value, index) => value * getShare(index)) }
}

function isWeight({ unit, sizes }) {
  return (sizes?.[0].unit ?? unit)?.dimension === 'mass'
}

function findMeasureFigures(ingredient, { unit }) {
  if (unit?.dimension === 'volume') return getVolumeFigures(ingredient)
  return getFoodFigures(ingredient, unit?.name === 'can' ? 'canned' : 'usual')
}

/** listMeasures gives the upper bound of a range, and the estimate takes its middle. */
function getRangeFactor({ quantity, quantityMax }) {
  return quantityMax ? (1 + quantity.num / quantity.den / (quantityMax.num / quantityMax.den)) / 2 : 1
}

/**
 * Returns the edible grams of an ingredient line with the figures of its food, or null if either is unknown.
 * @param {import('../../recipe/types').Ingredient} line
 * @returns {{ grams: number, figures: import('../../foods/figures/figureTable').FoodFigures } | null}
 */
export function weighLine(line) {
  if (isImitationMeat(line) || hasClaim(line, SUGAR_FREE_CLAIM)) return null
  const ingredient = selectEatenPart(line)
  const measures = listMeasures(ingredient)
  const statedWeight = measures.find(isWeight)
  for (const measure of statedWeight ? [statedWeight] : measures) {
    const grams = weighMeasure(ingredient, measure)
    const figures = grams && findMeasureFigures(ingredient, measure)
    if (!figures) continue
    const hasRefuse = statedWeight && figures.refusePercent > 0 && !hasLemma(ingredient.tokens, BONELESS_WORDS)
    const edibleShare = hasRefuse ? 1 - figures.refusePercent / 100 : 1
    return { grams: grams * edibleShare * getRangeFactor(ingredient), figures: applySodiumClaim(line, figures) }
  }
  return null
}
