import pLimit from 'p-limit'

/** Wraps the async `task` so that runs never overlap, and all calls made during a run share one further run. */
export function coalesceCalls(task) {
  const enqueueTask = pLimit(1)
  let pendingRun = null
  return function requestRun() {
    pendingRun ??= enqueueTask(() => {
      pendingRun = null
      return task()
    })
    return pendingRun
  }
}
