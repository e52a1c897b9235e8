import { computed } from 'mobx'
import { useMemo } from 'react'

import { useStores } from '../../context/StoresContext'
import { getServeInstant } from '../../domain/features/planner/meals'
import { suggestServeTime } from '../../domain/features/schedule/schedule'

/** For observer components. Returns the Timeline of `menu` as planned. A recipe without a schedule gets a suggested time. */
export function useTimeline(menu) {
  const { clockStore, menuStore, scheduleStore } = useStores()
  const schedule = scheduleStore.getSchedule(menu.id)
  const madeAheadIds = schedule?.madeAheadIds
  const storedServeAt = menu.meal ? getServeInstant(menu.meal) : schedule?.serveAt

  return useMemo(() => {
    function getSuggestedServeTime() {
      const { serveAt, startsAt } = menuStore.buildTimeline(menu, { serveAt: suggestServeTime(0, clockStore.now) })
      return suggestServeTime(serveAt - startsAt, clockStore.now)
    }
    return computed(() =>
      menuStore.buildTimeline(menu, { serveAt: storedServeAt ?? getSuggestedServeTime(), madeAheadIds }),
    )
  }, [clockStore, menuStore, menu, storedServeAt, madeAheadIds]).get()
}
