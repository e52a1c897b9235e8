import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { useRecipeChat } from '../../hooks/assistant/useRecipeChat'
import { useAction } from '../../hooks/core/useAction'
import { useAiGate } from '../../hooks/gates/useAiGate'
import Button from '../core/Button'

/** A chat that has content opens without the AI gate, so that it stays readable after Premium lapses. */
function ChatButton({ recipe }) {
  const navigation = useNavigation()
  const passAiGate = useAiGate()
  const { chatStore } = useStores()
  const changeCount = useRecipeChat(recipe)?.pendingChanges.length ?? 0

  const openChat = useAction(async () => {
    const chat = await chatStore.openRecipeChat(recipe)
    if (!chat.isEmpty || (await passAiGate())) navigation.navigate('RecipeChat', { recipeId: recipe.id })
  })

  return (
    <Button
      variant='secondary'
      icon={changeCount > 0 ? undefined : 'chat-outline'}
      label={changeCount > 0 ? `Chat (${changeCount})` : 'Chat'}
      accessibilityHint={changeCount > 0 ? 'Agreed changes are waiting to be rebuilt' : undefined}
      onPress={openChat.run}
    />
  )
}

export default observer(ChatButton)
