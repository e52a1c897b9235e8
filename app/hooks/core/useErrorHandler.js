import { useCallback } from 'react'

import { showErrorToast } from '../../components/core/toasts'
import { useServices } from '../../context/ServicesContext'

/** Returns a function that shows the cause of an error in a toast and reports the error. */
export function useErrorHandler() {
  const { errorReporter } = useServices()
  return useCallback(
    error => {
      showErrorToast(error)
      errorReporter.reportError(error)
    },
    [errorReporter],
  )
}
