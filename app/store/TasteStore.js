import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { deletePreference, listPreferences, savePreference } from '../database/preferenceRepository'
import { applyTasteSignal } from '../domain/features/taste/applyTasteSignal'

const TASTE_KINDS = ['like', 'dislike']

/** The household's likes and dislikes. It never creates or changes a rule. */
export class TasteStore {
  /** The most certain first. */
  tastes = []

  constructor({ database, services }) {
    makeAutoObservable(this, { tastes: observableRef })
    this.database = database
    this.createId = services.createId
    database.subscribe(['preferences'], () => this.loadTastes())
  }

  async loadTastes() {
    const tastes = await listPreferences(this.database, TASTE_KINDS)
    tastes.sort((first, second) => second.confidence - first.confidence)
    runInAction(() => (this.tastes = tastes))
  }

  getTaste(tasteId) {
    return this.tastes.find(taste => taste.id === tasteId)
  }

  /** @param {import('../domain/features/taste/findTasteSignals').TasteSignal[]} signals At most one for each subject. */
  async applySignals(signals) {
    if (signals.length === 0) return
    await this.database.runTransaction(async transaction => {
      const storedTastes = await listPreferences(transaction, TASTE_KINDS)
      for (const signal of signals) {
        const storedTaste = storedTastes.find(taste => taste.subject === signal.subject)
        const fields = applyTasteSignal(storedTaste, signal)
        if (fields) await savePreference(transaction, { ...(storedTaste ?? this.createLearnedTaste()), ...fields })
        else if (storedTaste) await deletePreference(transaction, storedTaste.id)
      }
    })
  }

  /** Records the cook's own answer, which later signals do not change. */
  async confirmTaste(tasteId, kind) {
    await savePreference(this.database, { ...this.getTaste(tasteId), kind, confidence: 1, source: 'stated' })
  }

  async removeTaste(tasteId) {
    await deletePreference(this.database, tasteId)
  }

  createLearnedTaste() {
    return { id: this.createId(), source: 'learned', active: true, createdAt: new Date().toISOString() }
  }
}
