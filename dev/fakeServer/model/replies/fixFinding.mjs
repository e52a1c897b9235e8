import { appendLines, getIngredientName, mapRecipeLines, updatePart } from '../recipeLines.mjs'
import { containsPhrase } from '../text.mjs'
import { createVariantOutput } from './createVariantOutput.mjs'

const OVEN_TEMPERATURES = { imperial: '375°F', metric: '190°C' }
const TEMPERATURE_PATTERN = /\d+ ?(?:°|degrees )? ?[FC]\b/g
const FUNCTION_WORDS = ['the', 'a', 'an', 'and', 'but', 'in', 'is', 'it', 'not', 'of', 'this', 'to']

function updatePartWithLine(recipe, lineText, mapPart) {
  return updatePart(recipe, part => [...part.ingredients, ...part.steps].includes(lineText), mapPart)
}

function fixUnusedIngredient({ recipe, finding }) {
  const food = getIngredientName(finding.lineText)
  // The new step goes after the first one, but always before the last, which cooks or serves.
  const insertStep = ({ steps, ...part }) => ({
    ...part,
    steps: steps.toSpliced(steps.length > 1 ? 1 : 0, 0, `Add the ${food} and mix until evenly combined.`),
  })
  return {
    recipe: updatePartWithLine(recipe, finding.lineText, insertStep),
    changeSummary: `Added a step that uses the ${food}.`,
  }
}

/** The missing food is what the finding's message and the step have in common. */
function fixMissingIngredient({ recipe, finding }) {
  const food = finding.message
    .toLowerCase()
    .match(/\p{L}+/gu)
    .filter(word => containsPhrase(finding.lineText, word) && !FUNCTION_WORDS.includes(word))
    .join(' ')
  const addIngredient = part => appendLines(part, { ingredients: [`2 tbsp ${food}`] })
  return {
    recipe: updatePartWithLine(recipe, finding.lineText, addIngredient),
    changeSummary: `Added ${food} to the ingredients.`,
  }
}

function fixOvenTemperature({ recipe, finding, units }) {
  const temperature = OVEN_TEMPERATURES[units]
  const addPreheat = part => ({ ...part, steps: [`Heat the oven to ${temperature}.`, ...part.steps] })
  return {
    recipe: updatePartWithLine(recipe, finding.lineText, addPreheat),
    changeSummary: `Set the oven to ${temperature}.`,
  }
}

function fixOtherFinding({ recipe, finding }) {
  const temperature = finding.message.match(TEMPERATURE_PATTERN)?.at(-1)
  const fixLine = line => (line === finding.lineText ? line.replace(TEMPERATURE_PATTERN, temperature) : line)
  return { recipe: temperature ? mapRecipeLines(recipe, fixLine) : recipe, changeSummary: `Raised the temperature.` }
}

const FIXES = new Map([
  ['unused_ingredient', fixUnusedIngredient],
  ['missing_ingredient', fixMissingIngredient],
  ['no_oven_temp', fixOvenTemperature],
])

export function createFixOutput({ rules, context }) {
  const fixFinding = FIXES.get(context.finding.type) ?? fixOtherFinding
  return createVariantOutput({ ...fixFinding(context), rules, variantLabel: 'Fixed' })
}
