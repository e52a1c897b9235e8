import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { RecipeSearchStore } from '../../store/RecipeSearchStore'

/** Returns a RecipeSearchStore that stays current while the screen is focused, so that it delays no other screen. */
export function useRecipeSearch({ meal, scope } = {}) {
  const { database, ruleStore, settingsStore } = useStores()
  const [searchStore] = useState(() => new RecipeSearchStore({ database, ruleStore, settingsStore, meal, scope }))
  useFocusEffect(useCallback(() => searchStore.watchRecipes(), [searchStore]))
  return searchStore
}
