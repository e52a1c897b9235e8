import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { toggleKey } from '../../domain/features/cooking/checkedIngredients'
import { shiftTimeline } from '../../domain/features/timeline/buildTimeline'
import {
  advanceProgress,
  applyTimerStart,
  createProgress,
  getCurrentIndex,
  getCurrentShift,
} from '../../domain/features/timeline/mealProgress'
import { useErrorHandler } from '../core/useErrorHandler'

/**
 * For observer components. The cook's position in a meal, stored from the first move, tick or timer. `timeline` is
 * `plannedTimeline` moved by the current delay. Going back only shows an entry again, and leaves it finished.
 */
export function useMealProgress(menu, plannedTimeline) {
  const { clockStore, mealCookingStore, scheduleStore } = useStores()
  const handleError = useErrorHandler()
  const [initialProgress] = useState(() => createProgress(plannedTimeline, Date.now()))
  const [earlierIndex, setEarlierIndex] = useState(null)
  const getProgress = () => scheduleStore.getSchedule(menu.id)?.progress ?? initialProgress
  const saveProgress = progress => mealCookingStore.saveProgress(menu, progress).catch(handleError)

  const currentIndex = getCurrentIndex(plannedTimeline, getProgress())
  const entryIndex = Math.min(earlierIndex ?? currentIndex, currentIndex)
  const shiftMinutes = getCurrentShift(plannedTimeline, getProgress(), clockStore.now)

  function goToEntry(index) {
    setEarlierIndex(index < currentIndex ? index : null)
    if (index > currentIndex) saveProgress(advanceProgress(plannedTimeline, getProgress(), index, Date.now()))
  }

  function recordTimerStart({ seconds }) {
    saveProgress(applyTimerStart(getProgress(), plannedTimeline.entries[entryIndex], seconds, Date.now()))
  }

  return {
    timeline: shiftTimeline(plannedTimeline, shiftMinutes),
    entryIndex,
    shiftMinutes,
    goToEntry,
    recordTimerStart,
    getCheckedKeys: () => getProgress().checkedKeys,
    toggleIngredient: key => saveProgress({ ...getProgress(), checkedKeys: toggleKey(getProgress().checkedKeys, key) }),
    setShift: minutes => saveProgress({ ...getProgress(), shiftMinutes: minutes }),
  }
}
