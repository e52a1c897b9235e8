/** Lists the text of a RecipeText line by line, without its title. */
export function listRecipeLines({ parts, techniqueSummary, substitutionLadder }) {
  return [
    ...parts.flatMap(part => [part.name, ...part.ingredients, ...part.steps]),
    techniqueSummary,
    ...(substitutionLadder ?? []).flatMap(entry => entry.options),
  ].filter(Boolean)
}
