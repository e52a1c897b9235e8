import { formatDuration } from '../parsing/durations/durations'
import { listIngredients } from './parts'

/** @import { ParsedRecipe } from './types' */

/** @typedef {{ minutes: number, isEstimate: boolean }} RecipeTime */

const PREPARATION_MINUTES_PER_INGREDIENT = 1
const PREHEAT_MINUTES = 10

function listSteps(recipe) {
  return recipe.parts.flatMap(part => part.steps).filter(step => !step.isLabel)
}

/**
 * Counts the longest timer of each step, since the others are often alternatives or intervals within it.
 * @param {ParsedRecipe} recipe
 */
export function estimateMinutes(recipe) {
  const steps = listSteps(recipe)
  const timerSeconds = steps
    .map(step => Math.max(0, ...step.timers.map(timer => timer.minSeconds ?? timer.seconds)))
    .reduce((sum, seconds) => sum + seconds, 0)
  const preheatMinutes = steps.some(step => step.ovenTempC !== null) ? PREHEAT_MINUTES : 0
  const foodCount = listIngredients(recipe).filter(line => line.food !== null).length
  const minutes = timerSeconds / 60 + preheatMinutes + foodCount * PREPARATION_MINUTES_PER_INGREDIENT
  return Math.max(minutes, ...recipe.parts.map(part => part.leadTimeMinutes))
}

function roundEstimate(minutes) {
  const increment = minutes > 120 ? 30 : 5
  return Math.ceil(minutes / increment) * increment
}

/**
 * Returns the author's total time, else the sum of their prep and cook times, else an estimate from the steps.
 * @param {ParsedRecipe} recipe
 * @returns {RecipeTime | null} Null if there is nothing to estimate from.
 */
export function getRecipeTime(recipe) {
  const statedMinutes = recipe.totalMinutes || (recipe.prepMinutes ?? 0) + (recipe.cookMinutes ?? 0)
  if (statedMinutes > 0) return { minutes: statedMinutes, isEstimate: false }
  const minutes = listSteps(recipe).length > 0 ? roundEstimate(estimateMinutes(recipe)) : 0
  return minutes > 0 ? { minutes, isEstimate: true } : null
}

/**
 * Formats a time as "45 min" or "about 1 h 30 min".
 * @param {RecipeTime} time
 */
export function formatRecipeTime({ minutes, isEstimate }) {
  return isEstimate ? `about ${formatDuration(minutes)}` : formatDuration(minutes)
}
