import { useRef, useState } from 'react'

import { spacing } from '../../style/tokens'
import ScrollBody from '../core/ScrollBody'
import DayRow from './DayRow'

/** Scrolls today into view when it mounts, and a dinner when it expands. `children` precede the days. */
export default function DayList({ days, today, children, ...rowProps }) {
  const [expandedDate, setExpandedDate] = useState(null)
  const scrollViewRef = useRef(null)
  const viewportRef = useRef({ offset: 0, height: 0 })
  // The row and the viewport report their layouts in either order.
  const targetRef = useRef({ date: today, layout: null })

  function scrollToTarget() {
    const { offset, height } = viewportRef.current
    const layout = targetRef.current?.layout
    if (!layout || height === 0) return
    targetRef.current = null
    const y = Math.min(layout.y, layout.y + layout.height + spacing.md - height)
    if (y > offset) scrollViewRef.current.scrollTo({ y })
  }

  function handleViewportLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height
    scrollToTarget()
  }

  function handleRowLayout(date, layout) {
    if (date !== targetRef.current?.date) return
    targetRef.current.layout = layout
    scrollToTarget()
  }

  function setExpanded(date, isExpanded) {
    targetRef.current = isExpanded ? { date, layout: null } : null
    setExpandedDate(isExpanded ? date : null)
  }

  return (
    <ScrollBody
      ref={scrollViewRef}
      onLayout={handleViewportLayout}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
    >
      {children}
      {days.map(day => (
        <DayRow
          key={day.date}
          day={day}
          today={today}
          isExpanded={day.date === expandedDate}
          onExpandedChange={isExpanded => setExpanded(day.date, isExpanded)}
          onLayout={({ nativeEvent }) => handleRowLayout(day.date, nativeEvent.layout)}
          {...rowProps}
        />
      ))}
    </ScrollBody>
  )
}
