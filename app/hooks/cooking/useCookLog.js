import { useEffect } from 'react'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'

/** For observer components. Returns the CookLogEntries of a recipe, newest first, or undefined while they load. */
export function useCookLog(recipeId) {
  const { cookLogStore } = useStores()
  const handleError = useErrorHandler()

  useEffect(() => {
    if (!cookLogStore.entriesByRecipeId.has(recipeId)) cookLogStore.loadEntries(recipeId).catch(handleError)
  }, [cookLogStore, recipeId, handleError])

  return cookLogStore.entriesByRecipeId.get(recipeId)
}
