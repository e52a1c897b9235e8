import { useEffect, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'

/** Returns the stored meals between two inclusive dates, and follows their changes. Null while they load. */
export function useMeals(firstDate, lastDate) {
  const { mealStore } = useStores()
  const handleError = useErrorHandler()
  const [result, setResult] = useState(null)

  useEffect(() => {
    let isCurrent = true
    async function loadMeals() {
      const meals = (await mealStore.listMeals(firstDate, lastDate).catch(handleError)) ?? []
      if (isCurrent) setResult({ firstDate, lastDate, meals })
    }
    loadMeals()
    const unsubscribe = mealStore.subscribe(loadMeals)
    return () => {
      isCurrent = false
      unsubscribe()
    }
  }, [mealStore, handleError, firstDate, lastDate])

  return result?.firstDate === firstDate && result.lastDate === lastDate ? result.meals : null
}
