import { addMonths } from 'date-fns/addMonths'
import { Router } from 'express'

const ENTITLEMENT_FACTORIES = new Map([
  ['free', () => ({ plan: 'free', expiresAt: null })],
  ['premium', () => ({ plan: 'premium', expiresAt: addMonths(new Date(), 12) })],
  ['lapsed', () => ({ plan: 'premium', expiresAt: addMonths(new Date(), -1) })],
])

/** Signs in through the server's ordinary routes, then resets the account's entitlement to match the login's name. */
export function createTestLoginsRouter(apiClient, mailCatcher) {
  return Router().post('/:name/session', async (request, response) => {
    const { name } = request.params
    const createEntitlement = ENTITLEMENT_FACTORIES.get(name)
    if (!createEntitlement) {
      response.status(404).json({ message: `Unknown test login "${name}".` })
      return
    }

    const email = `${name}@saltbox.test`
    await apiClient.requestSignInCode(email)
    const code = mailCatcher.getLatestCode(email)
    if (!code) {
      response.status(409).json({ message: 'Test logins need the mail catcher. Unset SMTP_URL.' })
      return
    }

    const { token } = await apiClient.createSession(email, code)
    await apiClient.setEntitlement(email, createEntitlement())
    response.status(201).json({ token, account: await apiClient.getAccount(token) })
  })
}
