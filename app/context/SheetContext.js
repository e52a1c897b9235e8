import { createContext, use, useCallback, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

const SheetContext = createContext(null)

/**
 * Returns `openSheet(Component, props)`. It shows `Component` with an added `onClose(result)` prop and resolves to
 * that result. A sheet that is opened while another shows waits for it to close.
 */
export function useSheet() {
  return use(SheetContext)
}

export function SheetProvider({ children }) {
  const [sheets, setSheets] = useState([])
  const nextKey = useRef(0)

  const openSheet = useCallback((Component, props) => {
    Keyboard.dismiss()
    const key = nextKey.current++
    return new Promise(resolve => {
      function onClose(result) {
        setSheets(current => current.filter(sheet => sheet.key !== key))
        resolve(result)
      }
      setSheets(current => [...current, { key, element: <Component key={key} {...props} onClose={onClose} /> }])
    })
  }, [])

  return (
    <SheetContext value={openSheet}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets[0]?.element}
    </SheetContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
