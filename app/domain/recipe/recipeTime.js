import { formatDuration } from '../parsing/durations/durations'
import { listIngredients } from './parts'

/** @import { ParsedRecipe } from './types' */

/** @typedef {{ minutes: number, isEstimate: boolean }} RecipeTime */

const PREPARATION_MINUTES_PER_INGREDIENT = 1
export const PREHEAT_MINUTES = 10

function listSteps(recipe) {
  return recipe.parts.flatMap(part => part.steps).filter(step => !step.isHeading)
}

/** Counts the longest timer of each step, since the others are often alternatives or intervals within it. */
function sumTimerMinutes(steps) {
  return (
    steps
      .map(step => Math.max(0, ...step.timers.map(timer => timer.minSeconds ?? timer.seconds)))
      .reduce((sum, seconds) => sum + seconds, 0) / 60
  )
}

/** Returns the author's prep time, or else an estimate from the ingredients that leaves out preheating. */
export function getHandsOnPrepMinutes(recipe) {
  const foodCount = listIngredients(recipe).filter(line => line.food !== null).length
  return recipe.prepMinutes || foodCount * PREPARATION_MINUTES_PER_INGREDIENT
}

function estimatePrepMinutes(recipe) {
  const preheatMinutes = listSteps(recipe).some(step => step.ovenTempC !== null) ? PREHEAT_MINUTES : 0
  return preheatMinutes + getHandsOnPrepMinutes(recipe)
}

/** @param {ParsedRecipe} recipe */
export function estimateMinutes(recipe) {
  const minutes = (recipe.prepMinutes || estimatePrepMinutes(recipe)) + sumTimerMinutes(listSteps(recipe))
  return Math.max(minutes, ...recipe.parts.map(part => part.leadTimeMinutes))
}

/** A prep time alone is the whole time only if no step has a timer. Returns 0 if the author's times give no total. */
function getStatedMinutes(recipe) {
  const { prepMinutes, cookMinutes, totalMinutes } = recipe
  if (totalMinutes) return totalMinutes
  return cookMinutes || sumTimerMinutes(listSteps(recipe)) === 0 ? (prepMinutes ?? 0) + (cookMinutes ?? 0) : 0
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
  const statedMinutes = getStatedMinutes(recipe)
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
