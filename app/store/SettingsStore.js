import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { getSettings, saveSettings } from '../database/settingsRepository'

/** The answer belongs to the stored account. One that is given without an account belongs to the next sign-in. */
export const UNANSWERED_AI_CONSENT = { isAiConsentAnswered: false, aiConsentAt: null }

/** Each field is stored under its own name. */
export class SettingsStore {
  /** @type {'imperial' | 'metric'} */
  units = null
  isOnboarded = false
  /** When the cook agreed to AI requests. Null while unanswered or declined. */
  aiConsentAt = null
  isAiConsentAnswered = false
  /** Null until the cook is asked. */
  isPhotoUploadAllowed = null
  /** The account that `isPhotoUploadAllowed` was answered for. */
  photoUploadAccountId = null
  /** The account as last fetched, so that its entitlement holds offline. */
  account = null

  constructor({ database, services }) {
    makeAutoObservable(this, { account: observableRef })
    this.database = database
    this.units = services.locale.getDefaultUnits()
  }

  async loadSettings() {
    const settings = await getSettings(this.database)
    runInAction(() => Object.assign(this, settings))
  }

  async updateSettings(settings) {
    await saveSettings(this.database, settings)
    runInAction(() => Object.assign(this, settings))
  }

  get hasAiConsent() {
    return this.aiConsentAt !== null
  }

  setAiConsent(isGranted) {
    return this.updateSettings({ isAiConsentAnswered: true, aiConsentAt: isGranted ? new Date().toISOString() : null })
  }
}
