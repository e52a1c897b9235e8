import { getCourse, getMethod } from './classifyDish'
import { createTagFinder } from './createTagFinder'
import { getRecipeTraits } from './getRecipeTraits'
import { EFFORT_PHRASES, NON_EFFORT_PHRASES, REGISTER_PHRASES } from './tagWords'

const QUICK_LIMITS = { minutes: 30, ingredientCount: 15, tokenCount: 350 }
const PROJECT_THRESHOLDS = { minutes: 180, tokenCount: 300, partCount: 3 }
const MULTI_DAY_MINUTES = 18 * 60

const DINNER_COURSES = new Set(['main', 'soup', 'stew', 'curry'])
const COMPONENT_COURSES = new Set(['sauce', 'bread', 'preserve'])
const FIRE_METHODS = new Set(['grill', 'smoker'])

const findRegisters = createTagFinder(REGISTER_PHRASES)
const findEfforts = createTagFinder(EFFORT_PHRASES, NON_EFFORT_PHRASES)

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0)
}

/** Counts the longest timer of each step, since the others are often alternatives or intervals within it. */
function estimateMinutes(recipe, steps) {
  const stepSeconds = steps.map(step => Math.max(0, ...step.timers.map(timer => timer.minSeconds ?? timer.seconds)))
  return Math.max(sumValues(stepSeconds) / 60, ...recipe.parts.map(part => part.leadTimeMinutes))
}

function suggestEffort(recipe, { titleTokens, entries, steps }) {
  const minutes = estimateMinutes(recipe, steps)
  const tokenCount = sumValues(steps.map(step => step.tokens.length))
  const statedEfforts = [titleTokens, ...steps.map(step => step.tokens)].flatMap(findEfforts).map(match => match.tag)
  if (minutes >= MULTI_DAY_MINUTES) return 'multi_day'
  if (tokenCount === 0) return null
  const isLongAndInvolved = minutes >= PROJECT_THRESHOLDS.minutes && tokenCount >= PROJECT_THRESHOLDS.tokenCount
  const hasManyParts = recipe.parts.length >= PROJECT_THRESHOLDS.partCount
  if (isLongAndInvolved || hasManyParts || statedEfforts.includes('project')) return 'project'
  const isShort = entries.length <= QUICK_LIMITS.ingredientCount && tokenCount <= QUICK_LIMITS.tokenCount
  return minutes <= QUICK_LIMITS.minutes && isShort && !statedEfforts.includes('standard') ? 'quick' : 'standard'
}

function suggestRegister(recipe, traits, effort) {
  const namedRegister = findRegisters(traits.dishTokens)[0]?.tag ?? null
  if (recipe.kind === 'drink') return namedRegister === 'diner' ? namedRegister : null
  const course = getCourse(traits)
  if (COMPONENT_COURSES.has(course)) return null
  if (FIRE_METHODS.has(getMethod(traits))) return 'backyard_fire'
  return namedRegister ?? (effort === 'quick' && DINNER_COURSES.has(course) ? 'weeknight' : null)
}

/**
 * @param {import('../recipe/types').ParsedRecipe} recipe
 * @returns {{ register: string | null, effort: string | null }} Each is null where the recipe gives no reason for one.
 */
export function suggestStyle(recipe) {
  const traits = getRecipeTraits(recipe)
  const effort = suggestEffort(recipe, traits)
  return { register: suggestRegister(recipe, traits, effort), effort }
}
