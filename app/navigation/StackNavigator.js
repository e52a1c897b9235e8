import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores } from '../context/StoresContext'
import { useMaintenance } from '../hooks/lifecycle/useMaintenance'
import { usePhotoSync } from '../hooks/lifecycle/usePhotoSync'
import OnboardingScreen from '../screens/OnboardingScreen'
import { FROM_RIGHT, ROUTES } from './routes'
import TabNavigator from './TabNavigator'

const Stack = createNativeStackNavigator()

function StackNavigator() {
  const { settingsStore } = useStores()
  const [firstRouteName, setFirstRouteName] = useState(null)
  useMaintenance()
  usePhotoSync()

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...FROM_RIGHT }}>
      {settingsStore.isOnboarded ? (
        <Stack.Screen name='Tabs'>{() => <TabNavigator firstRouteName={firstRouteName} />}</Stack.Screen>
      ) : (
        <Stack.Screen name='Onboarding'>{() => <OnboardingScreen onChooseRoute={setFirstRouteName} />}</Stack.Screen>
      )}
      {Object.entries(ROUTES).map(([name, route]) => (
        <Stack.Screen key={name} name={name} {...route} />
      ))}
    </Stack.Navigator>
  )
}

export default observer(StackNavigator)
