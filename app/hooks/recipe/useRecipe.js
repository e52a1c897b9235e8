import { useEffect } from 'react'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'

/**
 * For observer components. Returns undefined while the recipe loads, and null if it is unknown or deleted.
 * @returns {import('../../database/recipeRepository').Recipe | null | undefined}
 */
export function useRecipe(recipeId) {
  const { recipeStore } = useStores()
  const handleError = useErrorHandler()

  useEffect(() => {
    if (!recipeStore.recipesById.has(recipeId)) recipeStore.loadRecipe(recipeId).catch(handleError)
  }, [recipeStore, recipeId, handleError])

  return recipeStore.recipesById.get(recipeId)
}
