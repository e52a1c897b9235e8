import { buildFileName } from '../domain/features/sharing/buildFileName'
import { BackupWriter } from './backup/BackupWriter'
import { FileSession } from './backup/FileSession'
import { TaskRunner } from './backup/TaskRunner'
import { writeBackup } from './backup/writeBackup'
import { writeSharedRecipes } from './backup/writeSharedRecipes'

/** Writes backups and shared recipes, and opens any file. */
export class BackupStore {
  /** Runs the writing of a file. */
  runner = new TaskRunner()

  constructor({ database, services, clockStore, deletionStore, photoStore, ruleStore }) {
    this.database = database
    this.services = services
    this.clockStore = clockStore
    this.deletionStore = deletionStore
    this.photoStore = photoStore
    this.ruleStore = ruleStore
  }

  /** Each screen gets its own session, so that an incoming file does not interrupt an import or a restore. */
  createFileSession() {
    return new FileSession(this)
  }

  /** Writes a backup and opens the share sheet. Resolves to `{ missingPhotoCount }`, or null if cancelled. */
  shareBackup() {
    return this.#shareFile(`Saltbox backup ${this.clockStore.today}.zip`, output => writeBackup(this, output))
  }

  /**
   * Like shareBackup, for the current variant and photos of each of `recipeIds`, with nothing personal.
   * @param {{ recipeIds: string[], name: string, isCollection?: boolean }} options `name` names the file and its preview.
   *   With `isCollection`, the receiver gets a collection of that name.
   */
  shareRecipes({ recipeIds, name, isCollection = false }) {
    return this.#shareFile(buildFileName(name, 'saltbox'), output =>
      writeSharedRecipes(this, output, { recipeIds, name, isCollection }),
    )
  }

  async #shareFile(name, writeContents) {
    const document = this.services.documents.createDocument({ name, mimeType: 'application/zip' })
    const writer = new BackupWriter(document)
    const writeFile = async task => {
      await writeContents({ writer, task })
      return { missingPhotoCount: writer.missingPhotoCount }
    }
    const result = await this.runner.runTask(writeFile, { onAbort: document.discard })
    if (result) await document.share()
    return result
  }
}
