import { parseServings } from '../../../recipe/parseServings'

/** A table puts "Servings" and its figure on separate lines. */
function getYieldText(lines, index) {
  const [line, nextLine] = [lines[index], lines[index + 1]]
  const isSplit = /^(serves|servings|makes|yields?):?$/i.test(line.text) && nextLine
  return isSplit ? `${line.text} ${nextLine.text}` : line.yieldText
}

/**
 * Reads the yield, the times and the source's name. Of several, the one nearest the recipe's first line is the recipe's own.
 * @param {import('./classifyLine').Line[]} lines
 * @returns {Partial<import('../../../recipe/types').RecipeText>}
 */
export function readDetails(lines, recipeIndex) {
  const nearestLines = lines
    .map((line, index) => ({ ...line, yieldText: getYieldText(lines, index), distance: Math.abs(index - recipeIndex) }))
    .sort((first, second) => first.distance - second.distance)
  const metadataLines = nearestLines.filter(line => line.type === 'metadata')
  const yieldLine =
    nearestLines.find(line => line.yieldText && parseServings(line.yieldText) !== null) ??
    metadataLines.find(line => /\p{N}/u.test(line.yieldText ?? ''))
  const times = metadataLines.flatMap(line => line.times).reverse()
  return {
    yieldText: yieldLine?.yieldText ?? null,
    sourceName: metadataLines.find(line => line.sourceName)?.sourceName ?? null,
    ...Object.fromEntries(times.map(time => [time.field, time.minutes])),
  }
}
