import { createContext, use, useCallback, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

const SheetContext = createContext(null)

/**
 * Returns `openSheet(Component, props)`. It shows `Component` with an added `onClose(result)` prop and resolves to
 * that result. A sheet that is opened while another shows waits for it to close. One with the `Component` and `title`
 * of an open sheet comes from a double tap, and resolves as dismissed.
 */
export function useSheet() {
  return use(SheetContext)
}

export function SheetProvider({ children }) {
  const queueRef = useRef([])
  const nextKeyRef = useRef(0)
  const [visibleSheet, setVisibleSheet] = useState()

  const openSheet = useCallback(async (Component, props = {}) => {
    if (queueRef.current.some(sheet => sheet.type === Component && sheet.props.title === props.title)) return undefined

    function setQueue(sheets) {
      queueRef.current = sheets
      setVisibleSheet(sheets[0])
    }

    Keyboard.dismiss()
    return new Promise(resolve => {
      const sheet = <Component key={nextKeyRef.current++} {...props} onClose={closeSheet} />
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
