import { makeAutoObservable, observableRef, runInAction } from 'mobx'

/** @import { Share } from '../services/shareIntake' */

const isImage = file => Boolean(file.mimeType?.startsWith('image/'))

/** Receives what other apps send. Text and images become a pending import; any other file waits for its screen. */
export class ShareStore {
  /** @type {{ file: Share['files'][number] } | { error: Error } | null} What the cook has not been shown yet. */
  unopenedItem = null

  constructor({ services, importStore }) {
    makeAutoObservable(this, { unopenedItem: observableRef })
    this.shareIntake = services.shareIntake
    this.importStore = importStore
  }

  startReceiving() {
    const onError = error => runInAction(() => (this.unopenedItem = { error }))
    this.shareIntake.addShareListener(share => this.receiveShare(share).catch(onError), onError)
  }

  /** @param {Share} share */
  async receiveShare({ text, files }) {
    const images = files.filter(isImage)
    // The share sheet offers Saltbox for at most one such file.
    const otherFile = files.find(file => !isImage(file))
    if (text || images.length > 0 || !otherFile) await this.importStore.receiveShare({ text, files: images })
    if (otherFile) runInAction(() => (this.unopenedItem = { file: otherFile }))
  }

  markItemOpened() {
    this.unopenedItem = null
  }
}
