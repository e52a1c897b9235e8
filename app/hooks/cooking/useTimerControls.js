import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'
import { useUndoToast } from '../core/useUndoToast'

/** For observer components. Returns the status of `timer`, and the Button props of each of its controls. */
export function useTimerControls(timer) {
  const { timerStore } = useStores()
  const handleError = useErrorHandler()
  const showUndoToast = useUndoToast()
  const status = timerStore.getStatus(timer)

  function createControl(label, icon, updateTimer) {
    return { label, icon, 'aria-label': `${label}: ${timer.name}`, onPress: () => updateTimer().catch(handleError) }
  }

  async function cancelTimer() {
    await timerStore.removeTimer(timer.id)
    // The next timer's Cancel takes this one's position, so a double press can reach it by accident.
    showUndoToast(`Timer cancelled: ${timer.name}`, () => timerStore.saveTimer(timer))
  }

  return {
    status,
    pauseControl:
      status === 'paused'
        ? createControl('Resume', 'play', () => timerStore.resumeTimer(timer.id))
        : createControl('Pause', 'pause', () => timerStore.pauseTimer(timer.id)),
    extendControl: createControl('+1 min', null, () => timerStore.extendTimer(timer.id)),
    removeControl:
      status === 'ended'
        ? createControl('Dismiss', null, () => timerStore.removeTimer(timer.id))
        : createControl('Cancel', null, cancelTimer),
  }
}
