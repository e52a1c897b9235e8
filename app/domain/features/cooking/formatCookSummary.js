import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import { formatLocalDate, parseLocalDate } from '../../../lib/localDate'

const RELATIVE_DAY_NAMES = ['today', 'yesterday']

/** Returns "Last cooked yesterday · 3 times in all". `lastDate` and `today` are local dates. */
export function formatCookSummary({ cookCount, lastDate }, today) {
  const dayCount = differenceInCalendarDays(parseLocalDate(today), parseLocalDate(lastDate))
  const lastCookText = `Last cooked ${RELATIVE_DAY_NAMES[dayCount] ?? formatLocalDate(lastDate)}`
  return cookCount > 1 ? `${lastCookText} · ${cookCount} times in all` : lastCookText
}
