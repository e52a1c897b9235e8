import { PARTS_BY_FOOD_ID } from '../../foods/data/retailUnits'
import { FRUIT_PARTS } from '../../parsing/amounts/phraseWords'
import { listIngredients } from '../../recipe/parts'
import { splitIngredient } from '../../recipe/splitIngredient'
import { tokenizeText } from '../../text/tokenizeText'

/**
 * What one ingredient line needs: any one of some food names, joined as "butter|margarine". A food name is the id of a
 * food, or the words of one that the food table lacks.
 * @typedef {string} Requirement
 */

const SEPARATOR = '|'

export function listAlternatives(requirement) {
  return requirement.split(SEPARATOR)
}

/** Returns the food name for `text`, which names no known food. */
export function getUnknownFoodName(text) {
  return tokenizeText(text)
    .filter(token => token.type === 'word')
    .map(token => token.lemma)
    .join(' ')
}

export function isOptionalLine({ tokens, sectionWords }) {
  return tokens.some(token => token.lemma === 'optional') || Boolean(sectionWords?.includes('optional'))
}

function listFoodNames({ name, food, phrases }) {
  if (!food) return [getUnknownFoodName(name)]
  // "Juice of 1 lemon" needs a lemon.
  const fruit = FRUIT_PARTS.has(food.id) && phrases.find(phrase => phrase.food.family === 'fruit')?.food
  const alternatives = phrases.filter(phrase => phrase.role === 'alternative').map(phrase => phrase.food)
  return [fruit || food, ...alternatives].map(({ id }) => id)
}

/**
 * @param {import('../../recipe/types').Ingredient} line One result of splitIngredient.
 * @returns {Requirement} Empty for a line without words.
 */
export function getRequirement(line) {
  const names = listFoodNames(line).flatMap(name => [name, PARTS_BY_FOOD_ID.get(name)?.productId ?? name])
  return [...new Set(names)].join(SEPARATOR)
}

/** @returns {Requirement[]} Without optional lines, and without what `recipe` itself makes. */
export function listRequirements(recipe) {
  const requirements = listIngredients(recipe)
    .filter(line => !line.isRecipeResult && !isOptionalLine(line))
    .flatMap(line => splitIngredient(line, { isDrink: recipe.kind === 'drink' }))
    .map(getRequirement)
  return [...new Set(requirements)].filter(Boolean)
}
