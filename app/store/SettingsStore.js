import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { getSettings, saveSettings } from '../database/settingsRepository'
import { DEFAULT_SORT } from '../domain/features/library/libraryFilter'
import { getViewSystem } from '../domain/parsing/units/unitViews'

/** The answer belongs to the stored account. One that is given without an account belongs to the next sign-in. */
export const UNANSWERED_AI_CONSENT = { isAiConsentAnswered: false, aiConsentAt: null }

/** Each field is stored under its own name. */
export class SettingsStore {
  /** @type {import('../domain/parsing/units/unitViews').UnitView} The view of a recipe that has none of its own. */
  units = null
  isOnboarded = false
  ovenCount = 1
  /** When the cook agreed to AI requests. Null while unanswered or declined. */
  aiConsentAt = null
  isAiConsentAnswered = false
  /** Null until the cook is asked. */
  isPhotoUploadAllowed = null
  /** The account that `isPhotoUploadAllowed` was answered for. */
  photoUploadAccountId = null
  /** The account as last fetched, so that its entitlement holds offline. */
  account = null
  /** A key of SORT_LABELS. */
  librarySort = DEFAULT_SORT
  /** Whether narrow screens show the photo grid. Wide ones always do. */
  isLibraryGrid = false

  constructor({ database, services }) {
    makeAutoObservable(this, { account: observableRef })
    this.database = database
    this.localeUnitSystem = services.locale.getDefaultUnits()
    this.units = this.localeUnitSystem
  }

  async loadSettings() {
    const settings = await getSettings(this.database)
    runInAction(() => Object.assign(this, settings))
  }

  async updateSettings(settings) {
    await saveSettings(this.database, settings)
    runInAction(() => Object.assign(this, settings))
  }

  /** The system in which to write new amounts: that of the default view or, for "As written", of the phone's region. */
  get unitSystem() {
    return getViewSystem(this.units) ?? this.localeUnitSystem
  }

  get hasAiConsent() {
    return this.aiConsentAt !== null
  }

  setAiConsent(isGranted) {
    return this.updateSettings({ isAiConsentAnswered: true, aiConsentAt: isGranted ? new Date().toISOString() : null })
  }
}
