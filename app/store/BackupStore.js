import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { BackupReader } from '../domain/features/backup/BackupReader'
import { verifyBackup } from '../domain/features/backup/verifyBackup'
import { isSameRule, MAX_RULE_COUNT } from '../domain/features/rules/validateRuleForm'
import { UserFacingError } from '../lib/errors'
import { FileTask } from './backup/FileTask'
import { mergeBackup } from './backup/mergeBackup'
import { writeBackup } from './backup/writeBackup'

/**
 * A verified backup that awaits the cook's confirmation.
 * @typedef {object} OpenedBackup
 * @property {import('../lib/files/types').InputDocument} document
 * @property {BackupReader} reader
 * @property {Record<string, number>} counts The records of each section, and `photos`.
 * @property {object[]} rules
 */

export class BackupStore {
  /** @type {FileTask | null} The running backup, verification or restore. */
  task = null
  /** @type {OpenedBackup | null} */
  openedBackup = null

  constructor({ database, services, clockStore, ruleStore }) {
    makeAutoObservable(this, { task: observableRef, openedBackup: observableRef })
    this.database = database
    this.services = services
    this.clockStore = clockStore
    this.ruleStore = ruleStore
  }

  /** The rules of the opened backup that the phone lacks. */
  get incomingRules() {
    const isStored = rule => this.ruleStore.rules.some(other => other.id === rule.id || isSameRule(other, rule))
    return this.openedBackup?.rules.filter(rule => !isStored(rule)) ?? []
  }

  /** Writes a backup and opens the share sheet. Resolves to `{ missingPhotoCount }`, or null if cancelled. */
  async shareBackup() {
    const name = `Saltbox backup ${this.clockStore.today}.zip`
    const document = this.services.documents.createDocument({ name, mimeType: 'application/zip' })
    const result = await this.runTask(task => writeBackup(this, document, task), { onAbort: document.discard })
    if (result) await document.share()
    return result
  }

  /** Lets the cook pick a backup, and verifies all of it. Writes nothing. */
  async openBackup() {
    this.closeBackup()
    let document = null
    // The task covers picking too, since that copies the file.
    const pickAndVerify = async task => {
      document = await this.services.documents.pickDocument()
      if (!document) return
      await task.yieldControl()
      const reader = new BackupReader()
      await reader.openDocument(document, task.yieldControl)
      const contents = await verifyBackup(reader, task)
      runInAction(() => (this.openedBackup = { document, reader, ...contents }))
    }
    await this.runTask(pickAndVerify, { onAbort: () => document?.close() })
  }

  /**
   * Merges the opened backup. Resolves to the counts that mergeBackup returns, or null if cancelled.
   * @param {object[]} confirmedRules Those of `incomingRules` that the cook agreed to add.
   */
  async restoreBackup(confirmedRules) {
    if (this.ruleStore.rules.length + confirmedRules.length > MAX_RULE_COUNT) {
      throw new UserFacingError(`You can have up to ${MAX_RULE_COUNT} rules. Turn some of these off first.`)
    }
    const { reader, counts } = this.openedBackup
    return this.runTask(async task => {
      task.startCounting(counts.recipes)
      return mergeBackup(this, { reader, confirmedRules, task })
    })
  }

  /** Cancels the running task and releases the picked file. */
  closeBackup() {
    this.task?.cancel()
    this.openedBackup?.document.close()
    this.openedBackup = null
  }

  /** Resolves to the result of `operation`, or null if cancelled. `onAbort` runs if it is cancelled or fails. */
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
}
