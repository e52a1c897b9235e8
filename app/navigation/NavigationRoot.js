import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'

import { queryClient } from '../api/queryClient'
import DeletionToastHost from '../components/library/DeletionToastHost'
import { ServicesContext } from '../context/ServicesContext'
import { SheetProvider } from '../context/SheetContext'
import { StoresContext } from '../context/StoresContext'
import { useTheme } from '../style/useTheme'
import StackNavigator from './StackNavigator'

export default function NavigationRoot({ services, stores, children }) {
  const { navigationTheme } = useTheme()
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <SheetProvider>
              <StackNavigator />
              {children}
            </SheetProvider>
            <DeletionToastHost />
          </NavigationContainer>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  )
}
