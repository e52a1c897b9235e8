import { CancellationError, FileTask } from './FileTask'

test('a timer can cancel work that never waits for I/O', async () => {
  const task = new FileTask()
  setTimeout(() => task.cancel())

  async function runUntilCancelled() {
    for (;;) await task.yieldControl()
  }

  await expect(runUntilCancelled()).rejects.toThrow(CancellationError)
})

test('progress moves in whole percents', async () => {
  const task = new FileTask()
  task.startCounting(1000)

  await task.completeItems(259)

  expect(task.progress).toBe(0.25)
})
