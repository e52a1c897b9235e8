import { useEffect, useState } from 'react'

import { cacheSuccess } from '../../lib/cacheSuccess'
import { memoize } from '../../lib/memoize'
import { openStores } from '../../store/openStores'

// Outside the component, since Android mounts the app again in the same process when it recreates the activity.
const getStoreLoader = memoize(services => cacheSuccess(() => openStores(services)))

/** Opens the database and loads the stores. Both `stores` and `error` are undefined until that has settled. */
export function useStoreLoader(services) {
  const [result, setResult] = useState({})
  const [attemptCount, setAttemptCount] = useState(1)

  useEffect(() => {
    const loadStores = getStoreLoader(services)
    loadStores().then(
      stores => setResult({ stores }),
      error => {
        services.errorReporter.reportError(error)
        setResult({ error })
      },
    )
  }, [services, attemptCount])

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) }
}
