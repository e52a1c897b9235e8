import { useCallback } from 'react'

import { useStores } from '../../context/StoresContext'
import { useLiveQuery } from './useLiveQuery'

/**
 * A collection or a tag.
 * @typedef {{ id?: string, name: string, recipeCount: number, selectedCount: number }} Group
 */

const COLLECTION_TABLE_NAMES = ['collections', 'collectionRecipes', 'recipes']
const TAG_TABLE_NAMES = ['recipes']

/** @returns {Group[] | null} */
export function useCollections(selectedRecipeIds) {
  const { collectionStore } = useStores()
  const runQuery = useCallback(
    () => collectionStore.listCountedCollections(selectedRecipeIds),
    [collectionStore, selectedRecipeIds],
  )
  return useLiveQuery(COLLECTION_TABLE_NAMES, runQuery)
}

/** @returns {Group[] | null} */
export function useTags(selectedRecipeIds) {
  const { recipeStore } = useStores()
  const runQuery = useCallback(() => recipeStore.listTags(selectedRecipeIds), [recipeStore, selectedRecipeIds])
  return useLiveQuery(TAG_TABLE_NAMES, runQuery)
}
