import { makeAutoObservable } from 'mobx'

/** The recipes that are parsed or indexed without yielding. */
export const RECIPES_PER_TIME_SLICE = 10

// Long enough that waiting for the next frame's timer costs little, short enough that a tap feels immediate.
const TIME_SLICE_MS = 30

export class CancellationError extends Error {
  name = 'CancellationError'
}

/** The progress and cancellation of long work that runs on the JavaScript thread. */
export class FileTask {
  /** From 0 to 1. It moves in steps of 0.01, so that rendering does not dominate the work. */
  progress = 0
  isCancelled = false

  constructor() {
    makeAutoObservable(this, { yieldControl: false })
    this.totalCount = 0
    this.completedCount = 0
    this.sliceStartTime = performance.now()
  }

  cancel() {
    this.isCancelled = true
  }

  startCounting(totalCount) {
    this.totalCount = totalCount
    this.completedCount = 0
    this.progress = 0
  }

  completeItems(itemCount) {
    this.completedCount += itemCount
    this.progress = Math.floor((100 * this.completedCount) / this.totalCount) / 100
    return this.yieldControl()
  }

  /** @type {import('../../lib/files/types').YieldControl} */
  yieldControl = async () => {
    if (performance.now() - this.sliceStartTime >= TIME_SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve))
      this.sliceStartTime = performance.now()
    }
    if (this.isCancelled) throw new CancellationError('The task was cancelled')
  }
}
