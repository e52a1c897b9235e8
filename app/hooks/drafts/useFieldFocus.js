import { useRef } from 'react'

import { spacing } from '../../style/tokens'

/** Leaves the label above a field in view. */
const SCROLL_MARGIN = spacing.xxl + spacing.sm

/**
 * Give the scroll view `ref={scrollViewRef}`, and each field `ref={getFieldRef(path)}`. `focusField(path)` then
 * scrolls to that field and focuses it. Focus alone would not scroll to a field that already has it.
 */
export function useFieldFocus() {
  const scrollViewRef = useRef(null)
  const fieldsByPathRef = useRef(new Map())

  function getFieldRef(path) {
    return field => void fieldsByPathRef.current.set(path, field)
  }

  function focusField(path) {
    const field = fieldsByPathRef.current.get(path)
    field?.measureLayout(scrollViewRef.current.getInnerViewRef(), (left, top) => {
      scrollViewRef.current.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated: false })
      field.focus()
    })
  }

  return { scrollViewRef, getFieldRef, focusField }
}
