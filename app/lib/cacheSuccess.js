/** Wraps the async `task` so that all calls share one run. Only after a rejection does the next call run it again. */
export function cacheSuccess(task) {
  let promise = null
  return () =>
    (promise ??= task().catch(error => {
      promise = null
      throw error
    }))
}
