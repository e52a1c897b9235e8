import { useRef, useState } from 'react'

import { useErrorHandler } from './useErrorHandler'

/** Wraps an async press handler: a press while it runs is ignored, and a failure shows its cause in a toast. */
export function useAction(handler) {
  const handleError = useErrorHandler()
  const [isRunning, setIsRunning] = useState(false)
  // State alone would miss a second press that arrives before the next render.
  const isRunningRef = useRef(false)

  async function run(...args) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await handler(...args)
    } catch (error) {
      handleError(error)
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return { run, isRunning }
}
