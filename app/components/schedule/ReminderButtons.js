import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useReminderGates } from '../../hooks/gates/useReminderGates'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import Notice from '../core/Notice'

/** Turns the notifications and the calendar events of `timeline` on and off. A refusal still stores the schedule. */
function ReminderButtons({ menu, timeline }) {
  const { clockStore, scheduleStore, timerStore } = useStores()
  const { passCalendarGate, passNotificationGate } = useReminderGates()
  const [isNotificationRefused, setIsNotificationRefused] = useState(false)
  const [isCalendarRefused, setIsCalendarRefused] = useState(false)
  const {
    hasNotifications = false,
    hasCalendarEvents = false,
    notificationIds = [],
    calendarEvents = [],
  } = scheduleStore.getSchedule(menu.id) ?? {}
  const { areNotificationsOff } = timerStore
  const { hasCalendarAccess } = scheduleStore
  const hasFutureStart = [...timeline.partStarts, ...timeline.entries].some(({ startsAt }) => startsAt > clockStore.now)
  const updateSchedule = changes =>
    scheduleStore.updateSchedule(menu, menu.meal ? changes : { ...changes, serveAt: timeline.serveAt })

  const toggleNotifications = useAction(async () => {
    const isAllowed = hasNotifications || (await passNotificationGate())
    setIsNotificationRefused(!isAllowed)
    await updateSchedule({ hasNotifications: isAllowed && !hasNotifications })
  })

  const toggleCalendarEvents = useAction(async () => {
    const isAllowed = await passCalendarGate()
    setIsCalendarRefused(!isAllowed)
    await updateSchedule({ hasCalendarEvents: isAllowed && !hasCalendarEvents })
  })

  return (
    <>
      {(hasNotifications || hasCalendarEvents) && !hasFutureStart && (
        <Notice icon='clock-alert-outline'>Every start time has passed. Choose a later time to serve.</Notice>
      )}
      {notificationIds.length > 0 && !areNotificationsOff && (
        <Notice icon='bell-check-outline'>{"You'll get a reminder whenever you're needed in the kitchen."}</Notice>
      )}
      {(hasNotifications || isNotificationRefused) && areNotificationsOff && (
        <Notice icon='bell-off-outline'>{"Notifications are off, so Saltbox can't remind you."}</Notice>
      )}
      {calendarEvents.length > 0 && hasCalendarAccess && (
        <Notice icon='calendar-check-outline'>The start times are in your calendar.</Notice>
      )}
      {calendarEvents.length > 0 && !hasCalendarAccess && (
        <Notice icon='calendar-remove-outline'>{"Calendar access is off, so Saltbox can't update its events."}</Notice>
      )}
      {calendarEvents.length === 0 && isCalendarRefused && (
        <Notice icon='calendar-remove-outline'>Calendar access is off. The schedule stays here.</Notice>
      )}
      <View style={styles.row}>
        <Button
          {...(hasNotifications
            ? { variant: 'secondary', label: 'Stop reminders' }
            : { icon: 'bell-outline', label: 'Remind me' })}
          onPress={toggleNotifications.run}
          style={styles.button}
        />
        <Button
          variant='secondary'
          {...(hasCalendarEvents ? { label: 'Remove events' } : { icon: 'calendar-plus', label: 'Add to calendar' })}
          onPress={toggleCalendarEvents.run}
          style={styles.button}
        />
      </View>
    </>
  )
}

export default observer(ReminderButtons)

const styles = StyleSheet.create({
  // The equal widths of ButtonRow would wrap "Add to calendar" on a small phone.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
