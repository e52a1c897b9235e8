import { useNavigation } from '@react-navigation/native'

import { useAction } from '../core/useAction'
import { useAiGate } from '../gates/useAiGate'

/** Returns `openAiScreen(routeName, params)`, which navigates once the AI gate is passed. */
export function useOpenAiScreen() {
  const navigation = useNavigation()
  const passAiGate = useAiGate()
  return useAction(async (routeName, params) => {
    if (await passAiGate()) navigation.navigate(routeName, params)
  }).run
}
