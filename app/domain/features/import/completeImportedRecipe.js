import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from '../../recipe/limits'
import { parseServings } from '../../recipe/parseServings'
import { isDrinkRecipe } from './isDrinkRecipe'

/** The longest piece that ends at a space, or failing that at MAX_LINE_LENGTH. */
const LINE_PIECE = new RegExp(`[^]{1,${MAX_LINE_LENGTH}}(?=\\s|$)|[^]{1,${MAX_LINE_LENGTH}}`, 'g')

function splitLongLine(line) {
  return line.length > MAX_LINE_LENGTH ? line.match(LINE_PIECE).map(piece => piece.trim()) : line
}

/** Fits `lines` into the editor's limits by splitting and joining them, so that no text is dropped. */
function fitLines(lines) {
  const shortLines = lines.flatMap(splitLongLine)
  if (shortLines.length <= MAX_LINE_COUNT) return shortLines
  const keptCount = MAX_LINE_COUNT / 2
  return shortLines.slice(0, keptCount).concat(splitLongLine(shortLines.slice(keptCount).join(' ')))
}

/**
 * Turns an imported recipe into RecipeText: reads its servings from `yieldText`, and recognizes a drink.
 * @returns {import('../../recipe/types').RecipeText} `servings` is null when the source gives none.
 */
export function completeImportedRecipe({ yieldText, ...recipe }) {
  return {
    ...recipe,
    kind: recipe.kind === 'drink' || isDrinkRecipe(recipe) ? 'drink' : 'food',
    servings: recipe.servings ?? parseServings(yieldText),
    parts: recipe.parts.map(part => ({
      ...part,
      ingredients: fitLines(part.ingredients),
      steps: fitLines(part.steps),
    })),
  }
}
