import { useEffect, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'

/**
 * Follows the Menu of a meal or a recipe. After `id` changes, it returns the previous one until the next has loaded.
 * @returns {import('../../store/MenuStore').Menu | null | undefined} Undefined at first, and null if it is gone.
 */
export function useMenu({ id, isMeal }) {
  const { mealStore, menuStore } = useStores()
  const handleError = useErrorHandler()
  const [menu, setMenu] = useState()

  useEffect(() => {
    let isCurrent = true
    async function loadMenu() {
      const loadedMenu = await menuStore.loadMenu({ id, isMeal }).catch(handleError)
      if (isCurrent) setMenu(loadedMenu)
    }
    loadMenu()
    const unsubscribe = mealStore.subscribe(loadMenu)
    return () => {
      isCurrent = false
      unsubscribe()
    }
  }, [mealStore, menuStore, handleError, id, isMeal])

  return menu
}
