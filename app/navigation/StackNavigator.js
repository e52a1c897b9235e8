import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { observer } from 'mobx-react-lite'

import { useStores } from '../context/StoresContext'
import { useMaintenance } from '../hooks/useMaintenance'
import { usePhotoSync } from '../hooks/usePhotoSync'
import OnboardingScreen from '../screens/OnboardingScreen'
import { ASSISTANT_ROUTES } from './routes/assistantRoutes'
import { BACKUP_ROUTES } from './routes/backupRoutes'
import { IMPORT_ROUTES } from './routes/importRoutes'
import { KITCHEN_ROUTES } from './routes/kitchenRoutes'
import { PLANNER_ROUTES } from './routes/plannerRoutes'
import { RECIPE_ROUTES } from './routes/recipeRoutes'
import { SETTINGS_ROUTES } from './routes/settingsRoutes'
import { FROM_RIGHT } from './routes/transitions'
import TabNavigator from './TabNavigator'

const Stack = createNativeStackNavigator()

const ROUTES = {
  ...RECIPE_ROUTES,
  ...KITCHEN_ROUTES,
  ...ASSISTANT_ROUTES,
  ...IMPORT_ROUTES,
  ...PLANNER_ROUTES,
  ...SETTINGS_ROUTES,
  ...BACKUP_ROUTES,
}

function StackNavigator() {
  const { settingsStore } = useStores()
  useMaintenance()
  usePhotoSync()

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...FROM_RIGHT }}>
      {settingsStore.isOnboarded ? (
        <Stack.Screen name='Tabs' component={TabNavigator} />
      ) : (
        <Stack.Screen name='Onboarding' component={OnboardingScreen} />
      )}
      {Object.entries(ROUTES).map(([name, route]) => (
        <Stack.Screen key={name} name={name} {...route} />
      ))}
    </Stack.Navigator>
  )
}

export default observer(StackNavigator)
