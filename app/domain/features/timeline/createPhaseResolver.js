import { getHandsOnPrepMinutes } from '../../recipe/recipeTime'
import { findLongest, sumMinutes } from './phases'

/**
 * A Phase as one step gives it. A `prep` phase has `actionCount`, the number of its instructions and ingredients, in
 * place of `minutes`. `isFallback` marks "Put it in the oven", which counts only if no step gives an oven time.
 * @typedef {import('./types').Phase & { actionCount?: number, isFallback?: boolean }} DraftPhase
 */

// These correct an author's prep time that includes waiting, or leaves out the chopping.
const MIN_ACTION_MINUTES = 0.3
const MAX_ACTION_MINUTES = 1.5
/** A shorter estimate, such as that for bringing water to the boil, is not the recipe's main cooking. */
const MIN_MAIN_COOKING_MINUTES = 10

function isCooking({ type }) {
  return type !== 'prep' && type !== 'rest'
}

/** Returns the part of the author's time that `otherPhases` do not explain, or null if the author gives none. */
function getUnexplainedMinutes({ cookMinutes, totalMinutes }, otherPhases) {
  if (cookMinutes) return cookMinutes - sumMinutes(otherPhases.filter(isCooking))
  return totalMinutes ? totalMinutes - sumMinutes(otherPhases) : null
}

/**
 * Applies the recipe's own times: its prep time is divided among the actions, and its longest untimed cooking takes the
 * rest of its cook time.
 * @param {import('../../recipe/types').ParsedRecipe} recipe
 * @param {DraftPhase[]} drafts Those of all its steps.
 * @param {import('./types').OvenSetting | null} ovenSetting If it is stated and no step names the oven, it belongs to
 *   the longest unattended cooking.
 * @returns {(draft: DraftPhase) => import('./types').Phase[]} Gives one phase or none.
 */
export function createPhaseResolver(recipe, drafts, ovenSetting) {
  const actionCount = drafts.reduce((sum, draft) => sum + (draft.actionCount ?? 0), 0)
  const averageMinutes = getHandsOnPrepMinutes(recipe) / actionCount
  const actionMinutes = Math.min(MAX_ACTION_MINUTES, Math.max(MIN_ACTION_MINUTES, averageMinutes))
  const ovenDrafts = drafts.filter(draft => draft.type === 'oven')
  const fallbackDraft = ovenDrafts.every(draft => draft.isFallback) ? ovenDrafts[0] : undefined
  const keptDrafts = new Set(drafts.filter(draft => !draft.isFallback || draft === fallbackDraft))

  const isOvenImplied = ovenSetting?.type === 'stated' && ovenDrafts.length === 0
  const impliedOvenDraft =
    isOvenImplied && findLongest(drafts.filter(draft => draft.type === 'unattended' && !draft.isEstimate))

  function toPhase(draft) {
    const { actionCount, isFallback, ...phase } = draft
    if (draft === impliedOvenDraft) return { ...phase, type: 'oven', ovenSetting }
    if (phase.type !== 'prep') return phase
    return { type: 'prep', minutes: Math.max(1, Math.round(actionCount * actionMinutes)), isEstimate: true }
  }

  const mainDraft = findLongest(
    [...keptDrafts].filter(draft => isCooking(draft) && draft.isEstimate && draft.minutes >= MIN_MAIN_COOKING_MINUTES),
  )
  const otherPhases = [...keptDrafts].filter(draft => draft !== mainDraft).map(toPhase)
  const unexplainedMinutes = getUnexplainedMinutes(recipe, otherPhases)

  return function resolvePhase(draft) {
    if (!keptDrafts.has(draft)) return []
    if (draft !== mainDraft || unexplainedMinutes === null) return [toPhase(draft)]
    return [{ ...toPhase(draft), minutes: Math.max(MIN_MAIN_COOKING_MINUTES, unexplainedMinutes) }]
  }
}
