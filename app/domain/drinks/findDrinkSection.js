import { tokenizeText } from '../text/tokenizeText'
import { ASSEMBLY_WORDS, COMPONENT_WORDS } from './drinkWords'

/** @typedef {{ title: string, partIndex: number, ingredients: import('../recipe/types').Ingredient[] }} Section */

function listSections(part, partIndex) {
  const sections = [{ title: part.name, partIndex, ingredients: [] }]
  for (const ingredient of part.ingredients) {
    if (ingredient.isHeading) sections.push({ title: ingredient.name, partIndex, ingredients: [] })
    else sections.at(-1).ingredients.push(ingredient)
  }
  return sections.filter(section => section.ingredients.length > 0)
}

function hasTitleWord(section, words) {
  return tokenizeText(section.title).some(token => words.has(token.lemma))
}

/**
 * Finds the ingredients of the drink itself, apart from those of a syrup or garnish that the recipe also makes.
 * @returns {Section | null} Null if the titles do not single out one section.
 */
export function findDrinkSection(parsedRecipe) {
  const sections = parsedRecipe.parts.flatMap(listSections)
  const candidateLists = [
    sections,
    sections.filter(section => !hasTitleWord(section, COMPONENT_WORDS)),
    sections.filter(section => hasTitleWord(section, ASSEMBLY_WORDS)),
  ]
  return candidateLists.find(candidates => candidates.length === 1)?.[0] ?? null
}
