import { useEffect } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useForegroundEffect } from './useForegroundEffect'

const CLOCK_INTERVAL_MS = 60_000

/** Runs the work that keeps stored state current, after the first screen is showing. */
export function useMaintenance() {
  const { accountStore, clockStore, deletionStore, recipeStore, scheduleStore } = useStores()
  const { errorReporter, network } = useServices()

  useEffect(() => {
    deletionStore.purgeDeletedRecipes().catch(errorReporter.reportError)
    recipeStore.reindexRecipes().catch(errorReporter.reportError)
  }, [deletionStore, recipeStore, errorReporter])

  useEffect(() => {
    const interval = setInterval(() => clockStore.updateTime(), CLOCK_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [clockStore])

  useEffect(() => {
    const subscription = network.addReconnectListener(() =>
      accountStore.refreshAccount().catch(errorReporter.reportError),
    )
    return () => subscription.remove()
  }, [accountStore, errorReporter, network])

  useForegroundEffect(async () => {
    clockStore.updateTime()
    await accountStore.refreshAccount()
  })

  // Permissions, the time zone and the clock format can change while the app is in the background.
  useForegroundEffect(() => scheduleStore.syncSchedules())
}
