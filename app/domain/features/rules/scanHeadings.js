import { parseIngredientLine } from '../../recipe/analysis/parseIngredientLine'
import { listIngredients } from '../../recipe/parts'
import { scanIngredient, scanLine } from './scanLine'

const HEADING_MARKS = /^[#\s]+|[:\s]+$/g

function parseHeading(text) {
  return parseIngredientLine(text.replace(HEADING_MARKS, ''))
}

/** A title says what its lines make, so its foods are mentions, and none if vague ("Dough") or listed ("Cream"). */
function scanTitle(title, recipe) {
  const isListed = ({ startIndex, endIndex }) =>
    endIndex - startIndex === 1 &&
    listIngredients(recipe).some(line => line.headWords.has(title.tokens[startIndex].lemma))
  return { ...scanLine(title, [title], phrase => !phrase.isAmbiguous && !isListed(phrase)), isAdvisory: true }
}

/** A heading with an amount, or with no line under it, is an ingredient: "# 1 cup peanuts", "Peanuts, to serve:". */
function scanIngredientHeading({ text, location }, nextLine, recipe) {
  const title = parseHeading(text)
  const isIngredient = title.quantity !== null || !nextLine || nextLine.isHeading
  return { ...(isIngredient ? scanIngredient(title) : scanTitle(title, recipe)), text, location }
}

/**
 * Scans the names of parts, and the headings among ingredients and steps. A recipe with no lines has only its title to
 * show what is in it.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {import('./scanLine').ScannedLine[]}
 */
export function scanHeadings(recipe) {
  const hasLines = recipe.parts.some(part => part.ingredients.length > 0 || part.steps.length > 0)
  if (!hasLines) return [scanTitle(parseHeading(recipe.title), recipe)]
  return recipe.parts.flatMap(({ name, ingredients, steps }) => {
    const titles = [name, ...steps.filter(step => step.isHeading).map(step => step.text)].filter(Boolean)
    return [
      ...ingredients.flatMap((line, index) =>
        line.isHeading ? scanIngredientHeading(line, ingredients[index + 1], recipe) : [],
      ),
      ...titles.map(text => scanTitle(parseHeading(text), recipe)),
    ]
  })
}
