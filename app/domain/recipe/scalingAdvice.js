const LARGER_BAKE_ADVICE =
  'The pan size and baking time may need changing. Use a larger pan or bake in batches, and keep the temperature the same.'
const SMALLER_BAKE_ADVICE =
  'The pan size and baking time may need changing. Use a smaller pan, keep the temperature the same and check early.'
const TARGETED_BAKE_ADVICE = 'Pan sizes and baking times in the steps are as written. Keep the temperature the same.'

function isBakingStep(step) {
  return (
    !step.isHeading &&
    (step.ovenTempC !== null ||
      step.tokens.some((token, index) => token.normalized === 'bake' && step.tokens[index - 2]?.normalized !== 'no'))
  )
}

export function isBakedRecipe(recipe) {
  return recipe.parts.some(part => part.steps.some(isBakingStep))
}

/**
 * Returns a caution for a recipe that uses the oven and is shown at other than its own servings, else null.
 * @param {import('./types').ParsedRecipe} recipe
 * @param {number} servings
 * @param {string | null} [scaleTarget] With one, the cook may have chosen a pan already.
 */
export function getScalingAdvice(recipe, servings, scaleTarget) {
  if (servings === recipe.servings || !isBakedRecipe(recipe)) return null
  if (scaleTarget) return TARGETED_BAKE_ADVICE
  return servings > recipe.servings ? LARGER_BAKE_ADVICE : SMALLER_BAKE_ADVICE
}
