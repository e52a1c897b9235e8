import { observer } from 'mobx-react-lite'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import ChatView from '../../components/chat/ChatView'
import IconButton from '../../components/core/IconButton'
import MissingRecipe from '../../components/recipe/MissingRecipe'
import { useDeleteChat } from '../../hooks/assistant/useDeleteChat'
import { useRecipeChat } from '../../hooks/assistant/useRecipeChat'
import { useRecipe } from '../../hooks/recipe/useRecipe'

function RecipeChatScreen({ route }) {
  const recipe = useRecipe(route.params.recipeId)
  const chat = useRecipeChat(recipe)
  const deleteChat = useDeleteChat()
  const insets = useSafeAreaInsets()
  if (!chat) return <MissingRecipe isLoading={recipe !== null} />

  return (
    <ChatView
      key={chat.id}
      chat={chat}
      title={recipe.variant.recipeText.title}
      actions={
        !chat.isEmpty && <IconButton icon='trash-can-outline' label='Delete chat' onPress={() => deleteChat(chat)} />
      }
      bottomInset={insets.bottom}
    />
  )
}

export default observer(RecipeChatScreen)
