import { formatLocalDate } from '../../../lib/localDate'
import { formatCookSummary } from './formatCookSummary'

test.each([
  [1, '2027-03-01', 'Last cooked today'],
  [3, '2027-02-28', 'Last cooked yesterday · 3 times in all'],
  [1, '2027-02-27', `Last cooked ${formatLocalDate('2027-02-27')}`],
])('summarises %d cooks, the last on %s', (cookCount, lastDate, expected) => {
  expect(formatCookSummary({ cookCount, lastDate }, '2027-03-01')).toBe(expected)
})
