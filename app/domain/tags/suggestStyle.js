import { createTagFinder } from './createTagFinder'
import { getRecipeTraits } from './getRecipeTraits'
import { REGISTER_PHRASES } from './tagWords'

const findRegisters = createTagFinder(REGISTER_PHRASES)

export function suggestStyle(recipe) {
  const { titleTokens, steps } = getRecipeTraits(recipe)
  const minutes = steps.flatMap(step => step.timers).reduce((sum, timer) => sum + timer.seconds / 60, 0)
  return { register: findRegisters(titleTokens)[0] ?? null, effort: minutes <= 30 ? 'quick' : 'standard' }
}
