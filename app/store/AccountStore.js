import { makeAutoObservable, runInAction } from 'mobx'
import pLimit from 'p-limit'

import * as accountApi from '../api/accountApi'
import { ApiError } from '../api/ApiError'
import { UNANSWERED_AI_CONSENT } from './SettingsStore'

function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error
}

/**
 * The session and its account. A stored token counts only with the account that was stored beside it. Without one it
 * is orphaned, by a sign-out or by an uninstall that the iOS keychain outlived, and is kept only until it is revoked.
 */
export class AccountStore {
  token = null
  /** Increases with each sign-in or grant of Premium, after which a refused request may succeed. */
  accessVersion = 0

  constructor({ apiClient, services, clockStore, settingsStore }) {
    makeAutoObservable(this)
    this.apiClient = apiClient
    this.tokenStorage = services.tokenStorage
    this.errorReporter = services.errorReporter
    this.clockStore = clockStore
    this.settingsStore = settingsStore
    // Otherwise a slow revocation could delete the token of a newer sign-in.
    this.enqueueTokenTask = pLimit(1)
  }

  async loadToken() {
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

  /** Also true after the account was deleted on another phone, which the server reports in the same way. */
  get isSessionExpired() {
    return this.account !== null && !this.isSignedIn
  }

  get isPremium() {
    return this.isSignedIn && this.account.entitlement.plan === 'premium' && this.premiumEndedAt === null
  }

  /** The instant at which the account's Premium lapsed, or null. */
  get premiumEndedAt() {
    const { plan, expiresAt } = this.account?.entitlement ?? {}
    // The clock store trails the server, which turns the plan to free at the instant of expiry.
    const now = plan === 'premium' ? this.clockStore.now : Date.now()
    return expiresAt && Date.parse(expiresAt) <= now ? expiresAt : null
  }

  requestCode(email) {
    return accountApi.requestSignInCode(this.apiClient, email)
  }

  async signIn({ email, code }) {
    await this.startSession(await accountApi.createSession(this.apiClient, { email, code }))
  }

  startSession({ token, account }) {
    return this.enqueueTokenTask(async () => {
      await this.revokeOrphanedToken()
      await this.tokenStorage.saveToken(token)
      const isOtherAccount = this.account !== null && this.account.id !== account.id
      await this.settingsStore.updateSettings({ account, ...(isOtherAccount && UNANSWERED_AI_CONSENT) })
      runInAction(() => {
        this.token = token
        this.accessVersion++
      })
    })
  }

  /** Keeps the cached account when the server cannot be reached. While signed out, completes an offline sign-out. */
  async refreshAccount() {
    const { token } = this
    if (token === null) return this.enqueueTokenTask(() => this.revokeOrphanedToken())

    const account = await accountApi.fetchAccount(this.apiClient).catch(ignoreApiError)
    if (!account || token !== this.token) return
    const wasPremium = this.isPremium
    await this.settingsStore.updateSettings({ account })
    if (this.isPremium && !wasPremium) runInAction(() => this.accessVersion++)
  }

  async setEntitlement(entitlement) {
    await this.settingsStore.updateSettings({ account: { ...this.account, entitlement } })
    if (this.isPremium) runInAction(() => this.accessVersion++)
  }

  /** Ignores a late refusal of a `token` that a newer sign-in has replaced. */
  async expireSession(token) {
    if (token !== this.token) return
    this.token = null
    await this.tokenStorage.deleteToken()
  }

  /** Signs this phone out at once, without waiting for the server. */
  async signOut() {
    await this.clearAccount()
    this.refreshAccount().catch(this.errorReporter.reportError)
  }

  async deleteAccount() {
    await accountApi.deleteAccount(this.apiClient)
    await this.clearAccount()
    await this.tokenStorage.deleteToken()
  }

  clearAccount() {
    this.token = null
    return this.settingsStore.updateSettings({ account: null, ...UNANSWERED_AI_CONSENT })
  }

  /** Keeps the token for a later attempt when the server cannot be reached. */
  async revokeOrphanedToken() {
    const token = this.account === null && (await this.readToken())
    if (!token) return
    try {
      await accountApi.deleteSession(this.apiClient, token)
    } catch (error) {
      if (error.status !== 401) return ignoreApiError(error)
    }
    await this.tokenStorage.deleteToken()
  }
}
