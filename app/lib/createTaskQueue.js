/** Returns `enqueueTask(task)`, which starts each async task once the previous one has settled. */
export function createTaskQueue() {
  let previousTask = Promise.resolve()
  return function enqueueTask(task) {
    const result = previousTask.then(task)
    previousTask = Promise.allSettled([result])
    return result
  }
}
