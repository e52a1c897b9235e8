import { hasLemma } from '../../text/tokenQueries'
import { listCookSteps } from '../cooking/listCookSteps'
import { CONCURRENCY_WORDS, THAWING_VERBS } from './activityWords'
import { getHolding } from './getHolding'
import { isPreheatOnly, preheatsOven } from './ovenUse'
import { readPhases, skipLabel } from './readPhases'

// "In the meantime" is the longest opening.
const OPENING_TOKEN_COUNT = 3
const OPENING_STEP_COUNT = 2

const analysesByRecipe = new WeakMap()

function createAnalysis(recipe) {
  const phasesByStep = readPhases(recipe)
  const steps = listCookSteps(recipe).map((cookStep, stepIndex) => {
    const step = recipe.parts[cookStep.partIndex].steps[cookStep.lineIndex]
    const phases = phasesByStep.get(step) ?? []
    const usesOven = phases.some(phase => phase.type === 'oven')
    return {
      stepIndex,
      cookStep,
      phases,
      isConcurrent: !usesOven && hasLemma(skipLabel(step.tokens).slice(0, OPENING_TOKEN_COUNT), CONCURRENCY_WORDS),
      hasUncountedThaw: hasLemma(step.tokens, THAWING_VERBS) && !phases.some(phase => phase.type === 'rest'),
      preheatsOven: preheatsOven(step),
      preheatCelsius: isPreheatOnly(step) ? step.ovenTempC : null,
    }
  })
  const phases = steps.flatMap(step => step.phases)
  const isPreheatStep = step => phases.some(({ ovenSetting }) => ovenSetting?.celsius === step.preheatCelsius)
  return {
    steps: steps.filter(step => !isPreheatStep(step)),
    preheatSteps: steps.filter(isPreheatStep),
    // In later steps, thawing is advice on leftovers.
    needsThawing: steps.slice(0, OPENING_STEP_COUNT).some(step => step.hasUncountedThaw),
    holding: getHolding(recipe, phases),
  }
}

/**
 * Returns what the timeline reads from the text of a dish. `preheatSteps` only preheat the oven, so they follow the
 * oven's schedule and are not among `steps`.
 * @param {import('./types').TimelineDish} dish
 */
export function analyzeDish({ parsedRecipe }) {
  if (!analysesByRecipe.has(parsedRecipe)) analysesByRecipe.set(parsedRecipe, createAnalysis(parsedRecipe))
  return analysesByRecipe.get(parsedRecipe)
}
