export function getScalingAdvice(recipe, servings) {
  const isBake = recipe.parts.some(part => part.steps.some(step => step.ovenTempC !== null))
  return isBake && servings !== recipe.servings ? 'The pan size and baking time may need changing.' : null
}
