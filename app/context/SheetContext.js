import { createContext, use, useCallback, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { TargetSizeContext } from './TargetSizeContext'

const SheetContext = createContext(null)

/**
 * Returns `openSheet(Component, props)`. It shows `Component` with an added `onClose(result)` prop and resolves to
 * that result. A sheet that is opened while another shows waits for it to close. One with the `Component` and `title`
 * of an open sheet comes from a double tap, and resolves as dismissed.
 */
export function useSheet() {
  const openSheet = use(SheetContext)
  const targetSize = use(TargetSizeContext)
  return useCallback((Component, props) => openSheet(Component, props, targetSize), [openSheet, targetSize])
}

export function SheetProvider({ children }) {
  const queueRef = useRef([])
  const nextKeyRef = useRef(0)
  const [visibleSheet, setVisibleSheet] = useState()

  const openSheet = useCallback(async (Component, props = {}, targetSize) => {
    if (queueRef.current.some(sheet => sheet.Component === Component && sheet.title === props.title)) return undefined

    function setQueue(sheets) {
      queueRef.current = sheets
      setVisibleSheet(sheets[0]?.element)
    }

    Keyboard.dismiss()
    return new Promise(resolve => {
      const element = (
        <TargetSizeContext key={nextKeyRef.current++} value={targetSize}>
          <Component {...props} onClose={closeSheet} />
        </TargetSizeContext>
      )
      const sheet = { Component, title: props.title, element }
      function closeSheet(result) {
        setQueue(queueRef.current.filter(other => other !== sheet))
        resolve(result)
      }
      setQueue([...queueRef.current, sheet])
    })
  }, [])

  return (
    <SheetContext value={openSheet}>
      <View aria-hidden={Boolean(visibleSheet)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {visibleSheet}
    </SheetContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
