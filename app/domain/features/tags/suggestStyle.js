import { estimateMinutes } from '../../recipe/recipeTime'
import { buildKeyIndex, findPhrases } from '../../text/findPhrases'
import { createWordSet } from '../../text/wordLists'
import { getCourse, getMethod } from './classifyDish'
import { getRecipeTraits } from './getRecipeTraits'
import { EFFORT_PHRASES, NON_EFFORT_PHRASES, REGISTER_PHRASES } from './tagWords'

const QUICK_LIMITS = { minutes: 40, tokenCount: 350 }
const PROJECT_THRESHOLDS = { minutes: 180, tokenCount: 300, partCount: 3 }
const MULTI_DAY_MINUTES = 20 * 60

const DINNER_COURSES = createWordSet('main soup stew curry')
const COMPONENT_COURSES = createWordSet('sauce bread preserve')
const FIRE_METHODS = createWordSet('grill smoker')

const registerIndex = buildKeyIndex(REGISTER_PHRASES)
const effortIndex = buildKeyIndex(EFFORT_PHRASES, NON_EFFORT_PHRASES)

function suggestEffort(recipe, traits, method) {
  const minutes = estimateMinutes(recipe)
  const stepTokens = traits.steps.flatMap(step => step.tokens)
  if (minutes >= MULTI_DAY_MINUTES) return 'multi_day'
  if (stepTokens.length === 0) return null
  if (method === 'slow cooker') return 'standard'
  const statedEfforts = [traits.titleTokens, stepTokens]
    .flatMap(tokens => findPhrases(effortIndex, tokens))
    .map(match => match.value)
  const isLongAndComplex = minutes >= PROJECT_THRESHOLDS.minutes && stepTokens.length >= PROJECT_THRESHOLDS.tokenCount
  const hasManyParts = recipe.parts.length >= PROJECT_THRESHOLDS.partCount
  if (isLongAndComplex || hasManyParts || statedEfforts.includes('project')) return 'project'
  const isQuick = minutes <= QUICK_LIMITS.minutes && stepTokens.length <= QUICK_LIMITS.tokenCount
  return isQuick && !statedEfforts.includes('standard') ? 'quick' : 'standard'
}

function suggestRegister(recipe, traits, method, effort) {
  const namedRegister = findPhrases(registerIndex, traits.dishTokens)[0]?.value ?? null
  if (recipe.kind === 'drink') return namedRegister === 'diner' ? namedRegister : null
  const course = getCourse(traits)
  if (COMPONENT_COURSES.has(course)) return null
  if (FIRE_METHODS.has(method)) return 'backyard_fire'
  return namedRegister ?? (effort === 'quick' && DINNER_COURSES.has(course) ? 'weeknight' : null)
}

/**
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @returns {{ register: string | null, effort: string | null }} Each is null where the recipe gives no reason for one.
 */
export function suggestStyle(recipe) {
  const traits = getRecipeTraits(recipe)
  const method = getMethod(traits)
  const effort = suggestEffort(recipe, traits, method)
  return { register: suggestRegister(recipe, traits, method, effort), effort }
}
