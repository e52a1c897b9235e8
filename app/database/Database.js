import pLimit from 'p-limit'

import { UserFacingError } from '../lib/errors'

const WRITTEN_TABLE_NAME = /^\s*(?:INSERT|UPDATE|DELETE)(?: OR \w+)?(?: INTO| FROM)? (\w+)/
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
  #onListenerError
  #enqueueTask = pLimit(1)
  #subscriptions = new Set()

  /**
   * @param {import('expo-sqlite').SQLiteDatabase} connection
   * @param {(error: Error) => void} [onListenerError] A failed listener does not fail the committed write.
   */
  constructor(connection, onListenerError) {
    this.#connection = connection
    this.#onListenerError = onListenerError
  }

  /**
   * Calls `listener` after each commit that wrote to one of `tableNames`. A cascading delete counts only for the table
   * that it starts from. Listeners run in order of subscription, and the write resolves once their promises have.
   * @param {string[] | null} tableNames Null for every table.
   * @param {(changedTableNames: string[]) => Promise<void> | void} listener
   * @returns {() => void} Unsubscribes.
   */
  subscribe(tableNames, listener) {
    const subscription = { tableNames, listener }
    this.#subscriptions.add(subscription)
    return () => void this.#subscriptions.delete(subscription)
  }

  getAll(sql, parameters = []) {
    return this.#enqueueStatement(() => this.#connection.getAllAsync(sql, parameters))
  }

  /** Resolves to null when there is no row. */
  getFirst(sql, parameters = []) {
    return this.#enqueueStatement(() => this.#connection.getFirstAsync(sql, parameters))
  }

  /**
   * @param {string} sql Starts with INSERT, UPDATE or DELETE.
   * @returns {Promise<{ changes: number }>}
   */
  async runStatement(sql, parameters = []) {
    const [, tableName] = WRITTEN_TABLE_NAME.exec(sql)
    const result = await this.#enqueueStatement(() => this.#connection.runAsync(sql, parameters))
    if (result.changes > 0) await this.#notifyListeners([tableName])
    return result
  }

  /** Notifies no listener. */
  runScript(sql) {
    return this.#enqueueStatement(() => this.#connection.execAsync(sql))
  }

  /**
   * Commits if `task` resolves and rolls back if it rejects. `task` must use only the Database that it receives:
   * this one waits until the transaction ends.
   * @param {(transaction: Database) => Promise<*>} task
   */
  async runTransaction(task) {
    const transaction = new Database(this.#connection)
    const changedTableNames = new Set()
    transaction.subscribe(null, ([tableName]) => void changedTableNames.add(tableName))
    const result = await this.#enqueueTask(() => this.#commitTask(() => task(transaction)))
    await this.#notifyListeners([...changedTableNames])
    return result
  }

  async #commitTask(task) {
    let taskResult
    try {
      await this.#connection.withTransactionAsync(() => (taskResult = task()))
    } catch (error) {
      // The task's own error, if it has one, explains more than a failed ROLLBACK.
      await taskResult
      throw new StorageError(error)
    }
    return taskResult
  }

  async #notifyListeners(changedTableNames) {
    for (const { tableNames, listener } of [...this.#subscriptions]) {
      if (tableNames && !tableNames.some(name => changedTableNames.includes(name))) continue
      try {
        await listener(changedTableNames)
      } catch (error) {
        this.#onListenerError(error)
      }
    }
  }

  #enqueueStatement(operation) {
    return this.#enqueueTask(operation).catch(error => {
      throw new StorageError(error)
    })
  }
}
