import { useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { maxWidths, spacing } from '../../style/tokens'
import DayRow from './DayRow'

/** Opens at today's row. `children` precede the days. */
export default function DayList({ days, today, children, ...rowProps }) {
  const scrollViewRef = useRef(null)
  const hasScrolledRef = useRef(false)

  function scrollToToday({ nativeEvent }) {
    if (hasScrolledRef.current || today === days[0].date) return
    hasScrolledRef.current = true
    scrollViewRef.current.scrollTo({ y: nativeEvent.layout.y - spacing.sm, animated: false })
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      {children}
      {days.map(day => (
        <DayRow
          key={day.date}
          day={day}
          today={today}
          onLayout={day.date === today ? scrollToToday : undefined}
          {...rowProps}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: maxWidths.readable,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
})
