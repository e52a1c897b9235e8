import { useStores } from '../context/StoresContext'
import { useErrorHandler } from './useErrorHandler'

/** For observer components. Returns the status of `timer`, and the Button props of each of its controls. */
export function useTimerControls(timer) {
  const { timerStore } = useStores()
  const handleError = useErrorHandler()
  const status = timerStore.getStatus(timer)

  function createControl(label, icon, updateTimer) {
    return { label, icon, 'aria-label': `${label}: ${timer.name}`, onPress: () => updateTimer().catch(handleError) }
  }

  return {
    status,
    pauseControl:
      status === 'paused'
        ? createControl('Resume', 'play', () => timerStore.resumeTimer(timer.id))
        : createControl('Pause', 'pause', () => timerStore.pauseTimer(timer.id)),
    extendControl: createControl('+1 min', null, () => timerStore.extendTimer(timer.id)),
    removeControl: createControl(status === 'ended' ? 'Dismiss' : 'Cancel', null, () =>
      timerStore.removeTimer(timer.id),
    ),
  }
}
