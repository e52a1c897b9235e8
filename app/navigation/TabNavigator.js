import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useTimerAlarm } from '../hooks/cooking/useTimerAlarm'
import { useNotificationTaps } from '../hooks/lifecycle/useNotificationTaps'
import { useShareIntake } from '../hooks/lifecycle/useShareIntake'
import { usePhotoRecovery } from '../hooks/photos/usePhotoRecovery'
import AskScreen from '../screens/assistant/AskScreen'
import LibraryScreen from '../screens/library/LibraryScreen'
import PlannerScreen from '../screens/planner/PlannerScreen'
import ShoppingListScreen from '../screens/shopping/ShoppingListScreen'
import TabBar from './TabBar'

const Tabs = createBottomTabNavigator()

/** `firstRouteName` is the screen that the cook chose in onboarding, or null. */
export default function TabNavigator({ firstRouteName }) {
  const navigation = useNavigation()
  useEffect(() => {
    if (firstRouteName) navigation.navigate(firstRouteName)
  }, [firstRouteName, navigation])

  useTimerAlarm()
  // These open a screen, so they start once onboarding is over.
  useShareIntake()
  useNotificationTaps()
  usePhotoRecovery()

  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name='Library' component={LibraryScreen} />
      <Tabs.Screen name='Ask' component={AskScreen} />
      <Tabs.Screen name='Planner' component={PlannerScreen} />
      <Tabs.Screen name='Shopping' component={ShoppingListScreen} />
    </Tabs.Navigator>
  )
}
