import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import ErrorBoundary from './app/components/core/ErrorBoundary'
import { useStoreLoader } from './app/hooks/lifecycle/useStoreLoader'
import NavigationRoot from './app/navigation/NavigationRoot'
import RecoveryScreen from './app/screens/RecoveryScreen'
import { FONT_SOURCES } from './app/style/fontSources'
import { durations } from './app/style/tokens'
import { ThemeContext, useSystemTheme } from './app/style/useTheme'

SplashScreen.preventAutoHideAsync()
SplashScreen.setOptions({ fade: true, duration: durations.fade })

/** `children` are drawn over every screen, with access to the services and stores. */
export default function App({ services, children }) {
  const theme = useSystemTheme()
  const { colors, paperTheme } = theme
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const { stores, error, retry } = useStoreLoader(services)
  const isReady = Boolean((areFontsLoaded || fontError) && (stores || error))

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  // The native root view shows during rotation, and app.config.js can give it only the light colour.
  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(services.errorReporter.reportError)
  }, [colors, services])

  if (!isReady) return null

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style='auto' />
              <ErrorBoundary
                onError={services.errorReporter.reportError}
                renderFallback={(renderError, reset) => <RecoveryScreen error={renderError} onRetry={reset} />}
              >
                {stores ? (
                  <NavigationRoot services={services} stores={stores}>
                    {children}
                  </NavigationRoot>
                ) : (
                  <RecoveryScreen error={error} onRetry={retry} />
                )}
              </ErrorBoundary>
            </PaperProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
