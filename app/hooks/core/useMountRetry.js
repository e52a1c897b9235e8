import { useCallback, useEffect, useState } from 'react'

const FIRST_TIMEOUT_MS = 700

/** Changes `mountKey`, with a doubling timeout, until `confirmMount` is called. */
export function useMountRetry() {
  const [retryCount, setRetryCount] = useState(0)
  const [isConfirmed, setIsConfirmed] = useState(false)

  useEffect(() => {
    if (isConfirmed) return undefined
    const timeout = setTimeout(() => setRetryCount(retryCount + 1), FIRST_TIMEOUT_MS * 2 ** retryCount)
    return () => clearTimeout(timeout)
  }, [isConfirmed, retryCount])

  return { mountKey: retryCount, confirmMount: useCallback(() => setIsConfirmed(true), []) }
}
