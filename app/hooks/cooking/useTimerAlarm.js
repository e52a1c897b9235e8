import { autorun } from 'mobx'
import { useEffect } from 'react'
import { AccessibilityInfo, Vibration } from 'react-native'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useForegroundEffect } from '../lifecycle/useForegroundEffect'

const VIBRATION_INTERVAL_MS = 2000
// A timeout that fires early is set again, which requires the clock to have advanced.
const MIN_TIMEOUT_MS = 20
// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1

/** Updates the statuses whenever the next timer is due. Returns a function that stops doing so. */
function watchEndTimes(timerStore) {
  let timeout
  const dispose = autorun(() => {
    clearTimeout(timeout)
    const delays = timerStore.runningTimers.map(timer => Math.max(timer.endsAt - Date.now(), MIN_TIMEOUT_MS))
    if (delays.length > 0) timeout = setTimeout(() => timerStore.updateStatuses(), Math.min(...delays, MAX_TIMEOUT_MS))
  })
  return () => {
    dispose()
    clearTimeout(timeout)
  }
}

/** Rings and vibrates for as long as an ended timer has not been dismissed. Returns a function that stops doing so. */
function watchEndedTimers(timerStore, { alarm, errorReporter }) {
  let interval
  const dispose = autorun(() => {
    clearInterval(interval)
    const names = timerStore.endedTimers.map(timer => `${timer.name} for ${timer.dishName}`)
    if (names.length === 0) return alarm.stopAlarm()
    alarm.startAlarm().catch(errorReporter.reportError)
    AccessibilityInfo.announceForAccessibility(`Time's up: ${names.join(', ')}`)
    Vibration.vibrate()
    interval = setInterval(() => Vibration.vibrate(), VIBRATION_INTERVAL_MS)
  })
  return () => {
    dispose()
    clearInterval(interval)
    alarm.stopAlarm()
  }
}

/** Makes timers ring while the app is open. Call it once; it never re-renders its component. */
export function useTimerAlarm() {
  const { timerStore } = useStores()
  const services = useServices()

  useEffect(() => {
    services.notifications.enableForegroundDisplay()
  }, [services])
  useEffect(() => watchEndTimes(timerStore), [timerStore])
  useEffect(() => watchEndedTimers(timerStore, services), [timerStore, services])

  useForegroundEffect(async () => {
    timerStore.updateStatuses()
    await timerStore.refreshPermission()
  })
}
