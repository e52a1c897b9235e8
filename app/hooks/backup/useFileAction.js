import { useState } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useAction } from '../core/useAction'

/** A useAction for long work on a file. Its `result` or `error` is kept until the next run, and shows no toast. */
export function useFileAction(handler) {
  const { errorReporter } = useServices()
  const [outcome, setOutcome] = useState({})
  const action = useAction(async (...args) => {
    setOutcome({})
    try {
      setOutcome({ result: await handler(...args) })
    } catch (error) {
      setOutcome({ error })
      errorReporter.reportError(error)
    }
  })
  return { ...action, ...outcome }
}
