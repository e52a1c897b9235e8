import { createTaskQueue } from '../lib/createTaskQueue'
import { UserFacingError } from '../lib/errors'

const OUT_OF_SPACE_MESSAGE = /disk is full|no space left|enough space|out of space/i

export class StorageError extends UserFacingError {
  name = 'StorageError'

  constructor(cause) {
    const message = OUT_OF_SPACE_MESSAGE.test(cause.message)
      ? 'Your phone is out of storage. Free up some space, then try again.'
      : "Saltbox couldn't use your phone's storage, so nothing was changed. Please try again."
    super(message, { cause })
  }
}

/**
 * Serializes all use of one SQLite connection. Overlapping transactions would throw, and a statement issued during
 * another caller's transaction would be rolled back with it.
 */
export class Database {
  #connection
  #enqueueTask = createTaskQueue()

  /** @param {import('expo-sqlite').SQLiteDatabase} connection */
  constructor(connection) {
    this.#connection = connection
  }

  getAll(sql, parameters = []) {
    return this.#enqueueStatement(() => this.#connection.getAllAsync(sql, parameters))
  }

  /** Resolves to null when there is no row. */
  getFirst(sql, parameters = []) {
    return this.#enqueueStatement(() => this.#connection.getFirstAsync(sql, parameters))
  }

  /** @returns {Promise<{ changes: number }>} */
  runStatement(sql, parameters = []) {
    return this.#enqueueStatement(() => this.#connection.runAsync(sql, parameters))
  }

  runScript(sql) {
    return this.#enqueueStatement(() => this.#connection.execAsync(sql))
  }

  /**
   * Commits if `task` resolves and rolls back if it rejects. `task` must use only the Database that it receives:
   * this one waits until the transaction ends.
   * @param {(transaction: Database) => Promise<*>} task
   */
  runTransaction(task) {
    return this.#enqueueTask(async () => {
      let taskResult
      try {
        await this.#connection.withTransactionAsync(() => {
          taskResult = task(new Database(this.#connection))
          return taskResult
        })
      } catch (error) {
        // The task's own error, if it has one, explains more than a failed ROLLBACK.
        await taskResult
        throw new StorageError(error)
      }
      return taskResult
    })
  }

  #enqueueStatement(operation) {
    return this.#enqueueTask(operation).catch(error => {
      throw new StorageError(error)
    })
  }
}
