import { addMonths } from 'date-fns/addMonths'
import { json, Router } from 'express'

const MONTH_COUNTS_BY_PLAN_ID = new Map([
  ['monthly', 1],
  ['yearly', 12],
])

/** An app store that accepts every purchase and reports it to the server's billing webhook. */
export function createStoreRouter(apiClient) {
  return Router().post('/purchases', json(), async (request, response) => {
    const { email, planId } = request.body ?? {}
    const monthCount = MONTH_COUNTS_BY_PLAN_ID.get(planId)
    if (!email || !monthCount) {
      response.status(400).json({ message: 'Expected an email and a planId of "monthly" or "yearly".' })
      return
    }

    const entitlement = { plan: 'premium', expiresAt: addMonths(new Date(), monthCount) }
    await apiClient.setEntitlement(email, entitlement)
    response.status(201).json(entitlement)
  })
}
