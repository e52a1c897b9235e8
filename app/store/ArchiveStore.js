import { makeAutoObservable, observableRef } from 'mobx'

import { listRecipeEntries } from '../domain/features/archives/readArchive'
import { ArchiveImport } from './backup/ArchiveImport'
import { FileTask } from './backup/FileTask'

/** Imports from Paprika and Mela. */
export class ArchiveStore {
  /** @type {ArchiveImport | null} The running import, or the last one until its report has been seen. */
  currentImport = null

  constructor({ database, services, ruleStore }) {
    makeAutoObservable(this, { currentImport: observableRef })
    this.database = database
    this.services = services
    this.ruleStore = ruleStore
    this.task = null
  }

  /** Lets the cook pick a file, and imports it. Rejects, with nothing added, if the file as a whole is unusable. */
  async importArchive() {
    const { database, services } = this
    const task = new FileTask()
    this.task = task
    const document = await services.documents.pickDocument()
    if (!document) return
    try {
      this.setCurrentImport(null)
      const entries = await listRecipeEntries(document)
      // The screen may have closed while a large file was being copied.
      if (task.isCancelled) return
      const archiveImport = new ArchiveImport({ database, services, task, rules: this.ruleStore.rulesInForce })
      this.setCurrentImport(archiveImport)
      await archiveImport.importArchive(entries)
    } finally {
      document.close()
    }
  }

  /** Cancels the import if it is running, and drops its report. */
  closeImport() {
    this.task?.cancel()
    this.setCurrentImport(null)
  }

  setCurrentImport(archiveImport) {
    this.currentImport = archiveImport
  }
}
