import { observer } from 'mobx-react-lite'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { formatShortDate } from '../../domain/features/planner/weeks'
import { formatRule } from '../../domain/features/rules/ruleText'
import { formatClockTime } from '../../lib/clockTime'
import { groupItems } from '../../lib/collections'
import { toLocalDate } from '../../lib/localDate'
import Notice from '../core/Notice'
import Span from '../core/Span'
import UncheckedNotice from '../rules/UncheckedNotice'
import ViolationSummary from '../rules/ViolationSummary'

/** "Sesame allergy: tahini. Vegetarian: chicken, bacon". */
function describeViolations(violations) {
  return groupItems(violations, violation => violation.rule)
    .map(group => {
      const foodNames = new Set(group.map(violation => violation.foodName))
      return `${formatRule({ ...group[0].rule, member: null })}: ${[...foodNames].join(', ')}`
    })
    .join('. ')
}

/** Who cannot eat a ReviewedDish, and when it must be started. */
function DishNotices({ meal, dish }) {
  const { locale } = useServices()
  const { plannerStore, ruleStore } = useStores()
  const start = plannerStore.listDishStarts(meal).find(candidate => candidate.dish.id === dish.id)
  return (
    <>
      {dish.conflicts.map(({ personName, violations }) => {
        const hasAllergy = violations.some(({ rule }) => rule.kind === 'allergy')
        return (
          <Notice
            key={personName}
            icon={hasAllergy ? 'alert-outline' : 'food-off-outline'}
            color={hasAllergy ? 'error' : 'text'}
          >
            <Span isBold>{personName} can’t eat this.</Span> {describeViolations(violations)}
          </Notice>
        )
      })}
      <ViolationSummary violations={dish.violations.filter(violation => violation.severity !== 'contains')} />
      <UncheckedNotice recipes={[dish.recipe]} rules={ruleStore.getMealRules(meal.date, meal.guestIds)} />
      {start && (
        <Notice
          icon={start.isOverdue ? 'clock-alert-outline' : 'clock-outline'}
          color={start.isOverdue ? 'error' : 'textMuted'}
        >
          {start.isOverdue ? 'The start time has passed:' : 'Start on'} {formatShortDate(toLocalDate(start.startsAt))}{' '}
          at {formatClockTime(start.startsAt, locale.is24HourClock())}
        </Notice>
      )}
      {dish.precedesSource && (
        <Notice icon='clock-alert-outline' color='error'>
          This dish is not cooked until after this meal
        </Notice>
      )}
    </>
  )
}

export default observer(DishNotices)
