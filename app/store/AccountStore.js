import { makeAutoObservable, runInAction } from 'mobx'

import * as accountApi from '../api/accountApi'
import { ApiError } from '../api/ApiError'

function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error
}

export class AccountStore {
  token = null

  constructor({ apiClient, services, clockStore, settingsStore }) {
    makeAutoObservable(this)
    this.apiClient = apiClient
    this.tokenStorage = services.tokenStorage
    this.errorReporter = services.errorReporter
    this.clockStore = clockStore
    this.settingsStore = settingsStore
  }

  async loadToken() {
    // The iOS keychain outlives an uninstall, so a token counts only with the account that was stored beside it.
    const token = this.account && (await this.readToken())
    runInAction(() => (this.token = token))
  }

  /** Resolves to null if the keystore fails, so that the app still opens, with an expired session. */
  async readToken() {
    try {
      return await this.tokenStorage.getToken()
    } catch (error) {
      this.errorReporter.reportError(error)
      return null
    }
  }

  get account() {
    return this.settingsStore.account
  }

  get isSignedIn() {
    return this.token !== null
  }

  get isSessionExpired() {
    return this.account !== null && !this.isSignedIn
  }

  get isPremium() {
    if (this.account?.entitlement.plan !== 'premium') return false
    const { expiresAt } = this.account.entitlement
    return expiresAt === null || Date.parse(expiresAt) > this.clockStore.now
  }

  requestCode(email) {
    return accountApi.requestSignInCode(this.apiClient, email)
  }

  async signIn({ email, code }) {
    await this.startSession(await accountApi.createSession(this.apiClient, { email, code }))
  }

  async startSession({ token, account }) {
    await this.tokenStorage.saveToken(token)
    await this.settingsStore.updateSettings({ account })
    runInAction(() => (this.token = token))
  }

  /** Keeps the cached account when the server cannot be reached. */
  async refreshAccount() {
    const { token } = this
    if (token === null) return
    const account = await accountApi.fetchAccount(this.apiClient).catch(ignoreApiError)
    if (account && token === this.token) await this.settingsStore.updateSettings({ account })
  }

  setEntitlement(entitlement) {
    return this.settingsStore.updateSettings({ account: { ...this.account, entitlement } })
  }

  /** Ignores a late refusal of a `token` that a newer sign-in has replaced. */
  async expireSession(token) {
    if (token !== this.token) return
    this.token = null
    await this.tokenStorage.deleteToken()
  }

  /** Signs this phone out even when the server cannot be reached. */
  async signOut() {
    await accountApi.deleteSession(this.apiClient).catch(ignoreApiError)
    await this.clearSession()
  }

  async deleteAccount() {
    await accountApi.deleteAccount(this.apiClient)
    await this.clearSession()
  }

  async clearSession() {
    await this.expireSession(this.token)
    await this.settingsStore.updateSettings({ account: null })
  }
}
