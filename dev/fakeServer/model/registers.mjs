import { listSteps, mapRecipeLines } from './recipeLines.mjs'
import { containsPhrase } from './text.mjs'

const FIRE_STEP = 'Light the grill for two zones, and do all of the cooking on it.'

function addFire(recipe) {
  if (recipe.kind === 'drink' || containsPhrase(listSteps(recipe).join('\n'), 'grill')) return recipe
  const part = recipe.parts.at(-1)
  return { ...recipe, parts: recipe.parts.with(-1, { ...part, steps: [FIRE_STEP, ...part.steps] }) }
}

const replaceBuns = recipe => mapRecipeLines(recipe, line => line.replace('hamburger bun', 'sourdough bun'))

const ADAPTERS = { backyard_fire: addFire, bistro: replaceBuns, chefs_table: replaceBuns }

/** Makes the smallest change that keeps a canned `recipe` within `register`, which may be null. */
export function applyRegister(recipe, register) {
  return { ...(ADAPTERS[register]?.(recipe) ?? recipe), register: register ?? recipe.register }
}
