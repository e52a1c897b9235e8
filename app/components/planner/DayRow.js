import { StyleSheet, View } from 'react-native'

import { isMealEmpty } from '../../domain/features/planner/meals'
import { formatWeekday } from '../../domain/features/planner/weeks'
import { spacing } from '../../style/tokens'
import DateBadge from './DateBadge'
import DayMenuButton from './DayMenuButton'
import DishStartRow from './DishStartRow'
import EmptySlot from './EmptySlot'
import MealCard from './MealCard'

/** One PlanDay: its meals, and the builds that start on it. */
export default function DayRow({ day, today, actions, assistant, onLayout }) {
  const { date, meals, dishStarts } = day
  return (
    <View role='group' aria-label={formatWeekday(date)} onLayout={onLayout} style={styles.row}>
      <DateBadge date={date} today={today} />
      <View style={styles.slots}>
        {meals.map(meal =>
          isMealEmpty(meal) ? (
            <EmptySlot key={meal.kind} date={date} isPast={date < today} onPress={() => actions.addDish(meal)} />
          ) : (
            <MealCard key={meal.kind} meal={meal} showsKind={meals.length > 1} onPress={() => actions.openMeal(meal)} />
          ),
        )}
        {dishStarts.map(({ meal, dish }) => (
          <DishStartRow key={dish.id} meal={meal} dish={dish} onPress={() => actions.openSchedule(meal)} />
        ))}
      </View>
      <DayMenuButton day={day} actions={actions} assistant={assistant} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  slots: { flex: 1, gap: spacing.xs, marginLeft: spacing.sm },
})
