import { listRecipeLines } from './listRecipeLines'

/**
 * Returns a copy of `recipeText` with `part` at `partIndex`. The other parts are the same objects as before.
 * A `part` without a name keeps the name of the part that it replaces, since other parts refer to it by that name.
 */
export function replacePart(recipeText, partIndex, part) {
  const { parts } = recipeText
  if (!Number.isInteger(partIndex) || partIndex < 0 || partIndex >= parts.length) {
    throw new RangeError(`partIndex must be an integer from 0 to ${parts.length - 1}, got ${partIndex}`)
  }
  const namedPart = { ...part, name: part.name || parts[partIndex].name }
  return { ...recipeText, parts: parts.map((currentPart, index) => (index === partIndex ? namedPart : currentPart)) }
}

/** Lists the lines that replacePart copied to `recipeText`, without any that the part at `partIndex` also has. */
export function listCopiedLines(recipeText, partIndex) {
  const partLines = listRecipeLines({ parts: [recipeText.parts[partIndex]] })
  return listRecipeLines(recipeText).filter(line => !partLines.includes(line))
}
