import { selectionAsync } from 'expo-haptics'
import { useCallback, useRef } from 'react'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'

const DOUBLE_TAP_MS = 400

/** Returns a stable `toggleItem(item)`. A double tap counts once. */
export function useItemToggle() {
  const { shoppingStore } = useStores()
  const handleError = useErrorHandler()
  const lastTapRef = useRef(null)

  return useCallback(
    item => {
      // The id of a derived item changes with its status.
      const tap = { key: item.typedItem?.id ?? item.product.key, time: performance.now() }
      const lastTap = lastTapRef.current
      if (lastTap?.key === tap.key && tap.time - lastTap.time < DOUBLE_TAP_MS) return
      lastTapRef.current = tap
      selectionAsync()
      const change = item.status === 'needed' ? shoppingStore.checkItem(item) : shoppingStore.uncheckItem(item)
      change.catch(handleError)
    },
    [shoppingStore, handleError],
  )
}
