const LARGER_BAKE_ADVICE =
  'The pan size and baking time may need changing. Use a larger pan or bake in batches, and keep the temperature the same.'
const SMALLER_BAKE_ADVICE =
  'The pan size and baking time may need changing. Use a smaller pan, keep the temperature the same and check early.'

function isBakingStep(step) {
  return (
    !step.isHeading &&
    (step.ovenTempC !== null ||
      step.tokens.some((token, index) => token.normalized === 'bake' && step.tokens[index - 2]?.normalized !== 'no'))
  )
}

/**
 * Returns a caution for a recipe that uses the oven and is shown at other than its own servings, else null.
 * @param {import('./types').ParsedRecipe} recipe
 * @param {number} servings
 */
export function getScalingAdvice(recipe, servings) {
  if (servings === recipe.servings || !recipe.parts.some(part => part.steps.some(isBakingStep))) return null
  return servings > recipe.servings ? LARGER_BAKE_ADVICE : SMALLER_BAKE_ADVICE
}
