import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'

/**
 * Runs one backend call at a time, with cancel and retry. Unmounting cancels it; a 401 or 403 opens the Paywall.
 * @param {(variables: *, signal: AbortSignal) => Promise<void>} sendRequest Makes the call and handles its result.
 * @param {{ passGate?: (variables: *) => Promise<boolean> }} [options] `passGate` runs before every attempt.
 */
export function useRequest(sendRequest, { passGate } = {}) {
  const { accountStore } = useStores()
  const { errorReporter } = useServices()
  const navigation = useNavigation()
  const abortControllerRef = useRef(null)

  const mutation = useMutation({
    mutationFn(variables) {
      abortControllerRef.current = new AbortController()
      return sendRequest(variables, abortControllerRef.current.signal)
    },
    async onError(error) {
      errorReporter.reportError(error)
      if (!error.isRefusal) return
      await accountStore.refreshAccount()
      navigation.navigate('Paywall', undefined, { pop: true })
    },
  })

  const { run: start } = useAction(async variables => {
    if (passGate && !(await passGate(variables))) return
    // A rejection is already in `mutation.error`.
    await Promise.allSettled([mutation.mutateAsync(variables)])
  })

  useEffect(() => () => abortControllerRef.current?.abort(), [])

  return {
    start,
    retry: () => start(mutation.variables),
    cancel: () => abortControllerRef.current?.abort(),
    clearError: mutation.reset,
    variables: mutation.variables,
    isPending: mutation.isPending,
    error: mutation.error?.code === 'cancelled' ? null : mutation.error,
  }
}
