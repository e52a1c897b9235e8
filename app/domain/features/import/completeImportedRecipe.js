import {
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TIME_MINUTES,
  MAX_TITLE_LENGTH,
} from '../../recipe/limits'
import { parseServings } from '../../recipe/parseServings'
import { isDrinkRecipe } from './isDrinkRecipe'

/** The longest piece that ends at a space, or failing that at MAX_LINE_LENGTH. */
const LINE_PIECE = new RegExp(`[^]{1,${MAX_LINE_LENGTH}}(?=\\s|$)|[^]{1,${MAX_LINE_LENGTH}}`, 'g')

/** "4", "Serves 4" and "4 servings" say no more than `servings` does. */
export const PLAIN_YIELD =
  /^(?:(?:serves|servings|portions) ?:? ?)?\d+(?: (?:servings?|serving\(s\)|portions?|people))?$/i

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

function fitMinutes(minutes) {
  return minutes >= 1 && minutes <= MAX_TIME_MINUTES ? Math.round(minutes) : null
}

function fitText(text, maxLength) {
  return text?.trim().slice(0, maxLength) || null
}

function fitDetails(recipe) {
  const yieldText = fitText(recipe.yieldText?.replace(/^yields? ?:/i, ''), MAX_TITLE_LENGTH)
  return {
    description: fitText(recipe.description, MAX_NOTES_LENGTH),
    authorNotes: fitText(recipe.authorNotes, MAX_NOTES_LENGTH),
    sourceName: fitText(recipe.sourceName, MAX_TITLE_LENGTH),
    yieldText: PLAIN_YIELD.test(yieldText ?? '') ? null : yieldText,
    prepMinutes: fitMinutes(recipe.prepMinutes),
    cookMinutes: fitMinutes(recipe.cookMinutes),
    totalMinutes: fitMinutes(recipe.totalMinutes),
  }
}

/**
 * Turns an imported recipe into RecipeText: fits it into the limits, reads its servings and recognizes a drink.
 * @returns {import('../../recipe/types').RecipeText} `servings` is null when the source gives none.
 */
export function completeImportedRecipe(recipe) {
  return {
    ...recipe,
    kind: recipe.kind === 'drink' || isDrinkRecipe(recipe) ? 'drink' : 'food',
    servings: recipe.servings ?? parseServings(recipe.yieldText),
    ...fitDetails(recipe),
    parts: recipe.parts.map(part => ({
      ...part,
      ingredients: fitLines(part.ingredients),
      steps: fitLines(part.steps),
    })),
  }
}
