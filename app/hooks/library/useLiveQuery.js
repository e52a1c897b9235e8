import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'

/**
 * Returns the result of `runQuery`, or null until it has one. While the screen is focused, each write to `tableNames`
 * runs it again. Both arguments must keep their identity between renders.
 */
export function useLiveQuery(tableNames, runQuery) {
  const { database } = useStores()
  const handleError = useErrorHandler()
  const [result, setResult] = useState(null)

  useFocusEffect(
    useCallback(() => {
      const loadResult = () => runQuery().then(setResult, handleError)
      loadResult()
      return database.subscribe(tableNames, loadResult)
    }, [database, handleError, runQuery, tableNames]),
  )

  return result
}
