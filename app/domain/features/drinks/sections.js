import { tokenizeText } from '../../text/tokenizeText'
import { hasLemma } from '../../text/tokenQueries'
import { ASSEMBLY_WORDS, COMPONENT_WORDS } from './drinkWords'

/**
 * The ingredients under one part name or heading.
 * @typedef {object} Section
 * @property {import('../../text/tokenizeText').Token[]} titleTokens
 * @property {import('../../recipe/types').Ingredient[]} ingredients
 * @property {import('../../recipe/types').Step[]} steps All steps of its part.
 */

function listPartSections({ name, ingredients, steps }) {
  const createSection = title => ({ titleTokens: tokenizeText(title), ingredients: [], steps })
  const sections = [createSection(name)]
  for (const ingredient of ingredients) {
    if (ingredient.isHeading) sections.push(createSection(ingredient.name))
    else sections.at(-1).ingredients.push(ingredient)
  }
  return sections.filter(section => section.ingredients.length > 0)
}

/** @returns {Section[]} */
export function listSections(parsedRecipe) {
  return parsedRecipe.parts.flatMap(listPartSections)
}

/**
 * Finds the section of the drink itself, apart from those of a syrup or garnish that the recipe also makes.
 * @returns {Section | null} Null if the titles do not single out one section.
 */
export function findDrinkSection(sections) {
  const candidateLists = [
    sections,
    sections.filter(section => !hasLemma(section.titleTokens, COMPONENT_WORDS)),
    sections.filter(section => hasLemma(section.titleTokens, ASSEMBLY_WORDS)),
  ]
  return candidateLists.find(candidates => candidates.length === 1)?.[0] ?? null
}
