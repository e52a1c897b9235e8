import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import { parseLocalDate } from '../../../lib/localDate'

/** The USDA's limit for refrigerated leftovers. */
const MAX_AGE_DAYS = 4
const MAX_LEFTOVER_COUNT = 3
const AGE_LABELS = ['today', 'yesterday']

/**
 * Selects the dinners that may have left something to reuse: the latest cook of each recipe, newest first.
 * @param {{ recipeId: string, title: string, date: string }[]} recentDinners
 * @returns {{ recipeId: string, title: string, ageLabel: string }[]}
 */
export function listLeftovers(recentDinners, today) {
  return recentDinners
    .map(dinner => ({
      ...dinner,
      ageDays: differenceInCalendarDays(parseLocalDate(today), parseLocalDate(dinner.date)),
    }))
    .filter(({ ageDays }) => ageDays <= MAX_AGE_DAYS)
    .sort((first, second) => first.ageDays - second.ageDays)
    .filter(({ recipeId }, index, dinners) => dinners.findIndex(dinner => dinner.recipeId === recipeId) === index)
    .slice(0, MAX_LEFTOVER_COUNT)
    .map(({ recipeId, title, ageDays }) => ({
      recipeId,
      title,
      // The age is negative after travel westward across midnight.
      ageLabel: AGE_LABELS[Math.max(ageDays, 0)] ?? `${ageDays} days ago`,
    }))
}
