import { useEffect, useState } from 'react'

import { openStores } from '../../store/openStores'

/** Opens the database and loads the stores. Both `stores` and `error` are undefined until that has settled. */
export function useStoreLoader(services) {
  const [result, setResult] = useState({})
  const [attemptCount, setAttemptCount] = useState(1)

  useEffect(() => {
    openStores(services).then(
      stores => setResult({ stores }),
      error => {
        services.errorReporter.reportError(error)
        setResult({ error })
      },
    )
  }, [services, attemptCount])

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) }
}
