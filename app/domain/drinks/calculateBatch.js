import { findIngredientMentions } from '../mentions/findIngredientMentions'
import { classifyIngredient } from './classifyIngredient'
import { findDrinkSection } from './findDrinkSection'

/** Captures the object of "Top each glass with …" or "Float …". */
const TOPPING_INSTRUCTION = /\b(?:top(?:\s+\w+){0,3}?\s+with|float)\s+(.+?)(?=[.,;](?:\s|$)|\s(?:and|on|over)\s|$)/gi

/** A recipe that lists this share of its dilution as water is already written to be made without ice. */
const PREDILUTED_WATER_SHARE = 0.5

/** Lists the ingredients that the steps of a part pour over the finished drink. */
function listStepToppers(parsedRecipe, partIndex) {
  return parsedRecipe.parts[partIndex].steps
    .flatMap(step => [...step.text.matchAll(TOPPING_INSTRUCTION)])
    .flatMap(([, objectText]) => findIngredientMentions(parsedRecipe, partIndex, objectText))
    .flatMap(mention => (mention.locations.length === 1 ? mention.locations : []))
    .map(location => parsedRecipe.parts[location.partIndex].ingredients[location.lineIndex])
}

function classifySection(parsedRecipe, { partIndex, ingredients }) {
  const stepToppers = new Set(listStepToppers(parsedRecipe, partIndex))
  return ingredients.map(ingredient => {
    const { role, volumeMl } = classifyIngredient(ingredient)
    const isStepTopper = role !== 'excluded' && stepToppers.has(ingredient)
    return { name: ingredient.name, role: isStepTopper ? 'topper' : role, volumeMl }
  })
}

function sumVolumes(lines, role) {
  return lines.reduce((totalMl, line) => totalMl + (line.role === role ? line.volumeMl : 0), 0)
}

/**
 * Calculates the water that replaces melted ice when `servings` of a drink are mixed ahead.
 * @param {import('../recipe/types').ParsedRecipe} parsedRecipe Must have a `drinkSpec`.
 * @returns {{ volumes: { undilutedMl: number, waterMl: number } | null, topperNames: string[] } | null} Null if the
 *   drink needs no water. `volumes` is null if the ingredients do not give the undiluted volume.
 */
export function calculateBatch(parsedRecipe, servings) {
  const dilution = parsedRecipe.drinkSpec.dilutionPct / 100
  if (dilution === 0) return null

  const section = findDrinkSection(parsedRecipe)
  const lines = section ? classifySection(parsedRecipe, section) : []
  const topperNames = lines.filter(line => line.role === 'topper').map(line => line.name)
  const liquidMl = sumVolumes(lines, 'liquid')
  if (liquidMl === 0 || lines.some(line => line.role === 'unmeasured')) return { volumes: null, topperNames }

  const listedWaterMl = sumVolumes(lines, 'water')
  if (listedWaterMl >= liquidMl * dilution * PREDILUTED_WATER_SHARE) return null

  const undilutedMl = ((liquidMl + listedWaterMl) * servings) / parsedRecipe.servings
  return { volumes: { undilutedMl, waterMl: undilutedMl * dilution }, topperNames }
}
