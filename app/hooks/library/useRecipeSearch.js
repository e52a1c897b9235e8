import { useEffect, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { RecipeSearchStore } from '../../store/RecipeSearchStore'

/** Returns a RecipeSearchStore that stays current while the calling component is mounted. */
export function useRecipeSearch(meal) {
  const { database, ruleStore } = useStores()
  const [searchStore] = useState(() => new RecipeSearchStore({ database, ruleStore, meal }))
  useEffect(() => searchStore.watchRecipes(), [searchStore])
  return searchStore
}
