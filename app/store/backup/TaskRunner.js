import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { FileTask } from './FileTask'

export class TaskRunner {
  /** @type {FileTask | null} The running task. */
  task = null

  constructor() {
    makeAutoObservable(this, { task: observableRef })
  }

  /** Resolves to the result of `operation(task)`, or null if cancelled. `onAbort` runs if it is cancelled or fails. */
  async runTask(operation, { onAbort } = {}) {
    const task = new FileTask()
    this.task = task
    try {
      return await operation(task)
    } catch (error) {
      onAbort?.()
      if (task.isCancelled) return null
      throw error
    } finally {
      if (this.task === task) runInAction(() => (this.task = null))
    }
  }

  cancelTask() {
    this.task?.cancel()
  }
}
