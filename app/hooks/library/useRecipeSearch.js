import { useEffect, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { RecipeSearchStore } from '../../store/RecipeSearchStore'

/** Returns a RecipeSearchStore that stays current while the calling component is mounted. */
export function useRecipeSearch({ meal, scope } = {}) {
  const { database, ruleStore, settingsStore } = useStores()
  const [searchStore] = useState(() => new RecipeSearchStore({ database, ruleStore, settingsStore, meal, scope }))
  useEffect(() => searchStore.watchRecipes(), [searchStore])
  return searchStore
}
