/** @import { Account, Session } from './types' */

export function requestSignInCode(apiClient, email) {
  return apiClient.sendRequest({ method: 'POST', url: '/auth/codes', data: { email } })
}

/** @returns {Promise<Session>} */
export function createSession(apiClient, { email, code }) {
  return apiClient.sendRequest({ method: 'POST', url: '/auth/sessions', data: { email, code } })
}

export function deleteSession(apiClient, token) {
  return apiClient.sendRequest({ method: 'DELETE', url: '/auth/sessions/current', token })
}

/** @returns {Promise<Account>} */
export function fetchAccount(apiClient) {
  return apiClient.sendRequest({ method: 'GET', url: '/account' })
}

export function deleteAccount(apiClient) {
  return apiClient.sendRequest({ method: 'DELETE', url: '/account' })
}
