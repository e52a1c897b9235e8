import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { useReminderGates } from '../../hooks/gates/useReminderGates'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import Notice from '../core/Notice'

/** Turns the notifications and the calendar events for `serveAt` on and off. A refusal still stores the schedule. */
function ReminderButtons({ recipe, serveAt }) {
  const { scheduleStore, timerStore } = useStores()
  const { passCalendarGate, passNotificationGate } = useReminderGates()
  const [isNotificationRefused, setIsNotificationRefused] = useState(false)
  const [isCalendarRefused, setIsCalendarRefused] = useState(false)
  const schedule = scheduleStore.getSchedule(recipe.id)
  const hasNotifications = schedule?.notificationIds.length > 0
  const hasCalendarEvents = schedule?.calendarEvents.length > 0
  const { areNotificationsOff } = timerStore

  const toggleNotifications = useAction(async () => {
    const isAllowed = hasNotifications || (await passNotificationGate())
    setIsNotificationRefused(!isAllowed)
    await scheduleStore.updateSchedule(recipe, { serveAt, ...(isAllowed && { hasNotifications: !hasNotifications }) })
  })

  const toggleCalendarEvents = useAction(async () => {
    const isAllowed = await passCalendarGate()
    setIsCalendarRefused(!isAllowed)
    await scheduleStore.updateSchedule(recipe, { serveAt, ...(isAllowed && { hasCalendarEvents: !hasCalendarEvents }) })
  })

  return (
    <>
      {hasNotifications && !areNotificationsOff && (
        <Notice icon='bell-check-outline'>{"You'll get a reminder as each part is due to start."}</Notice>
      )}
      {(hasNotifications || isNotificationRefused) && areNotificationsOff && (
        <Notice icon='bell-off-outline'>{"Notifications are off, so Saltbox can't remind you."}</Notice>
      )}
      {hasCalendarEvents && <Notice icon='calendar-check-outline'>The start times are in your calendar.</Notice>}
      {isCalendarRefused && (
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
