import { toLocalDate } from '../../../lib/localDate'
import { matchRules } from '../rules/findRuleViolations'
import { findTextViolations } from '../rules/findTextViolations'
import { selectRulesInForce } from '../rules/selectRulesInForce'
import { listPartStarts, suggestServeTime } from '../schedule/schedule'
import { listWeekDates } from './weeks'

/**
 * @import { PlanEntry } from './planEntries'
 * @typedef {PlanEntry & { startDate: string }} ScheduledEntry `startDate` precedes `date` for a multi-day build.
 */

/**
 * @typedef {object} PlanDay
 * @property {string} date
 * @property {ScheduledEntry | null} entry
 * @property {import('../rules/findRuleViolations').Violation[]} violations Of the rules in force on `date`.
 * @property {ScheduledEntry[]} startingEntries The later dinners whose first part starts on `date`.
 */

/** Counts back from the serve time of the recipe's schedule if that is on the planned date, else from dinner time. */
function getStartDate({ date, recipe }, schedulesByRecipeId) {
  if (!recipe) return date
  const build = { title: recipe.title, parts: [{ leadTimeMinutes: recipe.leadTimeMinutes }] }
  const schedule = schedulesByRecipeId.get(recipe.id)
  const isScheduled = schedule !== undefined && toLocalDate(schedule.serveAt) === date
  const [firstPart] = listPartStarts(build, isScheduled ? schedule.serveAt : suggestServeTime(build, null, date))
  return toLocalDate(firstPart.startsAt)
}

function findEntryViolations({ date, recipe, suggestionTitle }, rules) {
  const rulesInForce = selectRulesInForce(rules, date)
  return recipe ? matchRules(recipe.foodScan, rulesInForce) : findTextViolations(suggestionTitle, rulesInForce)
}

/**
 * @param {{ weekStart: string, entries: PlanEntry[] }} week `entries` includes later builds that may start in it.
 * @returns {PlanDay[]}
 */
export function buildDays({ weekStart, entries }, { rules, schedulesByRecipeId }) {
  const scheduledEntries = entries.map(entry => ({ ...entry, startDate: getStartDate(entry, schedulesByRecipeId) }))
  return listWeekDates(weekStart).map(date => {
    const entry = scheduledEntries.find(candidate => candidate.date === date) ?? null
    return {
      date,
      entry,
      violations: entry ? findEntryViolations(entry, rules) : [],
      startingEntries: scheduledEntries.filter(candidate => candidate.startDate === date && candidate !== entry),
    }
  })
}
