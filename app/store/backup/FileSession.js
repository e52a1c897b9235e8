import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { identifyFile } from '../../domain/features/backup/identifyFile'
import { verifyBackup } from '../../domain/features/backup/verifyBackup'
import { ArchiveImport } from './ArchiveImport'
import { BackupRestore } from './BackupRestore'
import { previewSharedRecipes } from './previewSharedRecipes'
import { TaskRunner } from './TaskRunner'

/**
 * @typedef {{ type: 'backup', restore: BackupRestore }
 *   | { type: 'archive', appName: string, archiveImport: ArchiveImport }
 *   | { type: 'sharedRecipes', name: string, isCollection: boolean, archiveImport: ArchiveImport }} FileContents
 */

/** The file that one screen has open. Opening it writes nothing. */
export class FileSession {
  /** @type {FileContents | null} */
  contents = null

  /** @param {{ database: object, services: object, ruleStore: object }} dependencies */
  constructor(dependencies) {
    makeAutoObservable(this, { contents: observableRef })
    this.dependencies = dependencies
    this.document = null
    this.runner = new TaskRunner()
  }

  /**
   * Sets `contents`, unless it is cancelled. Rejects if the file as a whole is unusable.
   * @param {{ uri: string, name: string }} [file] From the share sheet, Files or Mail. Without it, the cook picks one.
   */
  async openFile(file) {
    const { documents } = this.dependencies.services
    let document = null
    // The task covers picking too, since that copies the file.
    const readFile = async task => {
      document = await (file ? documents.openDocument(file) : documents.pickDocument())
      if (!document) return
      const contents = await this.readContents(document, task)
      await task.yieldControl()
      this.document?.close()
      runInAction(() => Object.assign(this, { contents, document }))
    }
    await this.runner.runTask(readFile, { onAbort: () => document?.close() })
  }

  async readContents(document, task) {
    const { dependencies } = this
    const { type, reader, appName, items } = await identifyFile(document, task.yieldControl)
    if (type === 'archive') return { type, appName, archiveImport: new ArchiveImport(dependencies, items) }
    if (type === 'backup')
      return { type, restore: new BackupRestore(dependencies, reader, await verifyBackup(reader, task)) }

    const sharedItems = await previewSharedRecipes({ reader, rules: dependencies.ruleStore.rulesInForce, task })
    return { type, ...reader.manifest.share, archiveImport: new ArchiveImport(dependencies, sharedItems) }
  }

  /** Cancels any running work and releases the file. */
  closeFile() {
    this.runner.cancelTask()
    this.contents?.restore?.runner.cancelTask()
    this.contents?.archiveImport?.task.cancel()
    this.document?.close()
    Object.assign(this, { contents: null, document: null })
  }
}
