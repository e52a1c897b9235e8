import { useNavigation } from '@react-navigation/native'

/** Returns `presentScreen(routeName, params)`, which opens a screen and resolves when the caller's screen is back. */
export function usePresentScreen() {
  const navigation = useNavigation()
  return (routeName, params) =>
    new Promise(resolve => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener()
        resolve()
      })
      navigation.navigate(routeName, params)
    })
}
