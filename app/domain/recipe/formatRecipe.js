import { formatHeading, getHeadingTitle } from '../text/headings'

function mapLines(recipe, mapLine) {
  return recipe.parts.map(part => ({
    ...part,
    ingredients: part.ingredients.map(mapLine),
    steps: part.steps.map(mapLine),
  }))
}

export function buildDisplayRecipe(recipe, { servings }) {
  const parts = mapLines(recipe, line => {
    const text = getHeadingTitle(line.text) ?? line.text
    return { text, isHeading: line.isHeading, segments: [{ type: 'text', text }] }
  })
  return { ...recipe, servings, parts }
}

export function formatRecipe(recipe, options) {
  const display = buildDisplayRecipe(recipe, options)
  return { ...display, parts: mapLines(display, line => (line.isHeading ? formatHeading(line.text) : line.text)) }
}
