import { getEntryTitle } from '../../domain/features/planner/planEntries'
import { DAYS_PER_WEEK, formatShortDate, formatWeekday, shiftDate } from '../../domain/features/planner/weeks'
import ChoiceSheet from '../core/ChoiceSheet'

/** Closes with the date to move `entry` to: another of `days`, or its own weekday a week later. */
export default function MoveDinnerSheet({ entry, days, onClose }) {
  const weekOptions = days
    .filter(day => day.date !== entry.date)
    .map(day => ({
      value: day.date,
      title: formatWeekday(day.date),
      description: day.entry && `Trades places with ${getEntryTitle(day.entry)}`,
    }))
  const laterDate = shiftDate(entry.date, DAYS_PER_WEEK)
  const laterOption = { value: laterDate, title: 'A week later', description: formatShortDate(laterDate) }
  return <ChoiceSheet title='Move to' options={[...weekOptions, laterOption]} onClose={onClose} />
}
