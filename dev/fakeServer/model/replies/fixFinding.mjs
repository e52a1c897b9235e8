import { applyChange } from '../changes.mjs'
import { appendLines, getIngredientName, listIngredients, mapRecipeLines, updatePartWithLine } from '../recipeLines.mjs'
import { createVariantOutput } from './createVariantOutput.mjs'

const OVEN_TEMPERATURES = { imperial: '375°F', metric: '190°C' }
const DEFAULT_DRINK_SPEC = { method: 'build', dilutionPct: 15 }

// These read the audit's messages. The tests fail if its wording changes.
const MISSING_FOOD_PATTERN = /list (?<food>.+)\.$/
const DONENESS_PATTERN = /^(?<stated>.+) is below .*: (?<minimum>\d+°F \(\d+°C\))/

function addIngredientStep({ recipe, finding }) {
  const food = getIngredientName(finding.lineText)
  const step = `Add the ${food} and mix until evenly combined.`
  // The new step follows the first one, but always precedes the last, which cooks or serves.
  const insertStep = part => ({ ...part, steps: part.steps.toSpliced(part.steps.length > 1 ? 1 : 0, 0, step) })
  return {
    recipe: updatePartWithLine(recipe, finding.lineText, insertStep),
    changeSummary: `Added a step that uses the ${food}.`,
  }
}

function addMissingIngredient({ recipe, finding }) {
  const { food } = finding.message.match(MISSING_FOOD_PATTERN).groups
  const addIngredient = part => appendLines(part, { ingredients: [`${food.endsWith('s') ? '2' : '2 tbsp'} ${food}`] })
  return {
    recipe: updatePartWithLine(recipe, finding.lineText, addIngredient),
    changeSummary: `Added ${food} to the ingredients.`,
  }
}

function addOvenTemperature({ recipe, finding, units }) {
  const temperature = OVEN_TEMPERATURES[units]
  const addPreheat = part => ({ ...part, steps: [`Heat the oven to ${temperature}.`, ...part.steps] })
  return {
    recipe: updatePartWithLine(recipe, finding.lineText, addPreheat),
    changeSummary: `Set the oven to ${temperature}.`,
  }
}

function raiseDoneness({ recipe, finding }) {
  const { stated, minimum } = finding.message.match(DONENESS_PATTERN).groups
  return {
    recipe: mapRecipeLines(recipe, line => (line === finding.lineText ? line.replace(stated, minimum) : line)),
    changeSummary: `Raised ${stated} to ${minimum}.`,
  }
}

function chooseGlass({ recipe }) {
  return {
    recipe: { ...recipe, drinkSpec: { ...DEFAULT_DRINK_SPEC, ...recipe.drinkSpec, glass: 'Rocks glass' } },
    changeSummary: 'Chose a rocks glass.',
  }
}

function removeIngredient({ recipe, finding }) {
  const food = getIngredientName(finding.lineText)
  return { recipe: applyChange(recipe, { type: 'remove', food }), changeSummary: `Removed the ${food}.` }
}

function fixFinding(context) {
  const { recipe, finding } = context
  if (finding.type === 'unused_ingredient') return addIngredientStep(context)
  if (finding.type === 'missing_ingredient') return addMissingIngredient(context)
  if (finding.type === 'no_oven_temp') return addOvenTemperature(context)
  if (DONENESS_PATTERN.test(finding.message)) return raiseDoneness(context)
  if (finding.message.includes('glass')) return chooseGlass(context)
  // The one advisory finding on an ingredient line is that an import's source doesn't mention it.
  if (listIngredients(recipe).includes(finding.lineText)) return removeIngredient(context)
  return { recipe, changeSummary: "This one needs your own eyes, so I've left it as it is." }
}

export function createFixOutput({ rules, context }) {
  return createVariantOutput({ ...fixFinding(context), rules, variantLabel: 'Fixed' })
}
