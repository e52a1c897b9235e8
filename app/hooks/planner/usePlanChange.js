import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'
import { usePremiumGate } from '../gates/usePremiumGate'

/**
 * Wraps a change to the plan by hand. It needs Premium but sends nothing, so a subscriber needs no consent. Unlike
 * useAction, it drops no call that arrives during another. Each call resolves to whether `handler` completed.
 */
export function usePlanChange(handler) {
  const { accountStore } = useStores()
  const passPremiumGate = usePremiumGate()
  const handleError = useErrorHandler()
  return async function changePlan(...args) {
    try {
      if (!accountStore.isPremium && !(await passPremiumGate())) return false
      await handler(...args)
      return true
    } catch (error) {
      handleError(error)
      return false
    }
  }
}
