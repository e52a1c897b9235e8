export const listIngredients = recipe =>
  recipe.parts.flatMap(part => part.ingredients).filter(line => !line.startsWith('# '))

export const listSteps = recipe => recipe.parts.flatMap(part => part.steps)

export const listRecipeLines = recipe => [...listIngredients(recipe), ...listSteps(recipe)]

export const mapParts = (recipe, mapPart) => ({ ...recipe, parts: recipe.parts.map(mapPart) })

export const mapRecipeLines = (recipe, mapLine) =>
  mapParts(recipe, part => ({ ...part, ingredients: part.ingredients.map(mapLine), steps: part.steps.map(mapLine) }))

/** Updates the first part that has the line `lineText`, or the last part if none has it. */
export function updatePartWithLine(recipe, lineText, mapPart) {
  const hasLine = part => [...part.ingredients, ...part.steps].includes(lineText)
  const targetPart = recipe.parts.find(hasLine) ?? recipe.parts.at(-1)
  return mapParts(recipe, part => (part === targetPart ? mapPart(part) : part))
}

export function appendLines(part, { ingredients = [], steps = [] }) {
  return { ...part, ingredients: [...part.ingredients, ...ingredients], steps: [...part.steps, ...steps] }
}

export function appendToLastPart(recipe, lines) {
  return { ...recipe, parts: recipe.parts.with(-1, appendLines(recipe.parts.at(-1), lines)) }
}

const AMOUNT_PATTERN = /^[\d\s./½¼¾⅓⅔–-]+/
const UNIT_PATTERN = /^(?:cup|tbsp|tablespoon|tsp|teaspoon|lb|pound|oz|ounce|g|kg|ml|l|slice|can|pinch)s?\.? (?:of )?/i

/** "1 1/2 lb chicken thighs, cut into strips" gives "chicken thighs". */
export function getIngredientName(line) {
  return line
    .replace(AMOUNT_PATTERN, '')
    .replace(/\(.*?\)\s*/g, '')
    .replace(UNIT_PATTERN, '')
    .split(',')[0]
    .trim()
}
