import { useMutation } from '@tanstack/react-query'
import { reaction } from 'mobx'
import { useEffect, useRef, useState } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../core/useAction'
import { useRefusalGate } from '../gates/useRefusalGate'

/**
 * Runs one backend call at a time, with cancel and retry. Unmounting cancels it.
 * @param {(variables: *, signal: AbortSignal, onProgress: Function) => Promise<void>} sendRequest Makes the call and
 *   handles its result. What it passes to `onProgress` is the request's `progress` while it is pending.
 * @param {object} [options]
 * @param {(variables: *) => Promise<boolean>} [options.passGate] Runs before every attempt.
 * @param {() => Promise<boolean> | void} [options.onRefusal] Runs after a 401 or 403, and resolves to true to send the
 *   request again. It defaults to useRefusalGate.
 */
export function useRequest(sendRequest, { passGate, onRefusal } = {}) {
  const { accountStore } = useStores()
  const { errorReporter } = useServices()
  const passRefusalGate = useRefusalGate()
  const abortControllerRef = useRef(null)
  const [progress, setProgress] = useState(null)

  const { mutateAsync, reset, variables, isPending, error } = useMutation({
    mutationFn(requestVariables) {
      abortControllerRef.current = new AbortController()
      return sendRequest(requestVariables, abortControllerRef.current.signal, setProgress)
    },
    onError: requestError => errorReporter.reportError(requestError),
  })

  async function attemptRequest(requestVariables) {
    if (passGate && !(await passGate(requestVariables))) return
    setProgress(null)
    // A rejection is already in `error`.
    const [{ reason }] = await Promise.allSettled([mutateAsync(requestVariables)])
    if (reason?.isRefusal && (await (onRefusal ?? passRefusalGate)())) await attemptRequest(requestVariables)
  }
  const { run: start } = useAction(attemptRequest)

  useEffect(() => () => abortControllerRef.current?.abort(), [])

  // A sign-in or a purchase on any screen outdates a refusal.
  useEffect(() => {
    if (error?.isRefusal) return reaction(() => accountStore.accessVersion, reset)
  }, [accountStore, error, reset])

  return {
    start,
    retry: () => start(variables),
    cancel: () => abortControllerRef.current?.abort(),
    clearError: reset,
    variables,
    isPending,
    progress: isPending ? progress : null,
    error: error?.code === 'cancelled' ? null : error,
  }
}
