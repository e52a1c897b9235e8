import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

import { useServices } from '../../context/ServicesContext'

/** Runs the async `task` on mount and whenever the app returns to the foreground. A failure is only reported. */
export function useForegroundEffect(task) {
  const { errorReporter } = useServices()
  const runTask = useEffectEvent(() => task().catch(errorReporter.reportError))

  useEffect(() => {
    runTask()
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') runTask()
    })
    return () => subscription.remove()
  }, [])
}
