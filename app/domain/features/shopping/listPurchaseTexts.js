import { findFoods } from '../../foods/findFoods'
import { ADDITION_TERMS, APPROXIMATION_TERMS } from '../../parsing/amounts/amountWords'
import { parseIngredient } from '../../parsing/ingredients/parseIngredient'
import { tokenizeText } from '../../text/tokenizeText'
import { findClosingBracket, getPreviousTerm, getTerm } from '../../text/tokenQueries'
import { describeProduct, isTapWater } from './describeProduct'
import {
  ACCOMPANIMENT_STARTERS,
  LIST_SEPARATORS,
  MIXING_WORDS,
  PREPARATION_WORDS,
  REMARK_STARTERS,
} from './shoppingWords'

const SUB_RECIPE_UNIT_NAMES = ['batch', 'recipe']

function namesFood(ingredient) {
  return describeProduct(ingredient).food !== null
}

/** Splits the text from token `startIndex` at commas and "and", but not in "half and half", brackets or a remark. */
function splitAtSeparators({ text, tokens }, startIndex) {
  const foodEndIndexes = new Map(findFoods(tokens).map(match => [match.startIndex, match.endIndex]))
  const segments = []
  let start = tokens[startIndex - 1]?.end ?? 0
  let index = startIndex
  while (index < tokens.length && !REMARK_STARTERS.has(getTerm(tokens, index))) {
    if (LIST_SEPARATORS.has(getTerm(tokens, index))) {
      segments.push(text.slice(start, tokens[index].start))
      start = tokens[index].end
    }
    index = foodEndIndexes.get(index) ?? Math.max(index, findClosingBracket(tokens, index)) + 1
  }
  return [...segments, text.slice(start, tokens[index]?.start)]
}

function isNote(segment) {
  return segment.startsWith('(') || tokenizeText(segment).every(token => PREPARATION_WORDS.has(token.normalized))
}

/** Returns a line for each food of "Salt and pepper", "To serve: rice, limes" or "1 tsp each cumin and paprika". */
function splitFoodList(ingredient, parseLine) {
  const { text, tokens, amounts } = ingredient
  const hasSharedAmount = amounts.length === 1 && getTerm(tokens, amounts[0].endIndex) === 'each'
  if (amounts.length > 0 && !hasSharedAmount) return [ingredient]

  const startIndex = (hasSharedAmount ? amounts[0].endIndex : tokens.findIndex(token => token.text === ':')) + 1
  const prefix = hasSharedAmount ? text.slice(0, tokens[startIndex - 1].start) : ''
  const lines = splitAtSeparators(ingredient, startIndex)
    .map(segment => segment.trim())
    .filter(segment => !isNote(segment))
    .map(segment => parseLine(prefix + segment))
  return lines.length > 1 && namesFood(lines[0]) && lines.slice(1).some(namesFood) ? lines : [ingredient]
}

/** Returns a line for each further amount: "1 cup flour, plus 2 tbsp for dusting", "2 eggs plus 1 yolk". */
function listAdditions({ text, tokens, amounts, name }, parseLine) {
  return amounts.slice(1).flatMap(({ measure, endIndex }) => {
    const introducer = getPreviousTerm(tokens, measure.startIndex, APPROXIMATION_TERMS)
    const isMixedIn =
      MIXING_WORDS.has(getTerm(tokens, measure.startIndex - 2)) && ACCOMPANIMENT_STARTERS.has(introducer)
    if (!ADDITION_TERMS.has(introducer) && !isMixedIn) return []
    const addition = parseLine(text.slice(measure.start))
    if (!REMARK_STARTERS.has(getTerm(tokens, endIndex)) && findFoods(tokenizeText(addition.name)).length > 0) {
      return [addition]
    }
    // "Divided into 1 cup and 2 tbsp" adds nothing.
    return introducer === 'plus' || introducer === '+'
      ? [parseLine(`${text.slice(measure.start, measure.end)} ${name}`)]
      : []
  })
}

/** Whether `ingredient` is the result of another part of the recipe: "1 batch marinade". */
function isSubRecipe(ingredient, product, otherParts) {
  const isWholeResult = ingredient.quantity === null || SUB_RECIPE_UNIT_NAMES.includes(ingredient.unit)
  return isWholeResult && otherParts.some(part => describeProduct(parseIngredient(part.name)).key === product.key)
}

/**
 * Lists the ingredient lines to shop for, one product a line. Headings, tap water and sub-recipes are left out.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {string[]}
 */
export function listPurchaseTexts({ kind, parts }) {
  const parseLine = text => parseIngredient(text, { isDrink: kind === 'drink' })
  return parts.flatMap(part => {
    const otherParts = parts.filter(other => other !== part)
    return part.ingredients
      .filter(ingredient => !ingredient.isHeading)
      .flatMap(ingredient => [...splitFoodList(ingredient, parseLine), ...listAdditions(ingredient, parseLine)])
      .filter(ingredient => {
        const product = describeProduct(ingredient)
        return !isTapWater(product) && !isSubRecipe(ingredient, product, otherParts)
      })
      .map(ingredient => ingredient.text)
  })
}
