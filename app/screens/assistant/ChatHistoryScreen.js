import { useFocusEffect } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback } from 'react'

import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import IconButton from '../../components/core/IconButton'
import ListRow from '../../components/core/ListRow'
import Screen from '../../components/core/Screen'
import ReadableList from '../../components/library/ReadableList'
import { useStores } from '../../context/StoresContext'
import { describeChat } from '../../domain/features/chat/describeChat'
import { useDeleteChat } from '../../hooks/assistant/useDeleteChat'
import { useAction } from '../../hooks/core/useAction'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'

function ChatHistoryScreen({ navigation }) {
  const { chatStore } = useStores()
  const handleError = useErrorHandler()
  const deleteChat = useDeleteChat()

  useFocusEffect(
    useCallback(() => {
      chatStore.loadSummaries().catch(handleError)
    }, [chatStore, handleError]),
  )

  const openChat = useAction(async ({ id, recipeId }) => {
    if (recipeId) return navigation.navigate('RecipeChat', { recipeId })
    await chatStore.openAskChat(id)
    navigation.goBack()
  })

  function renderChat({ item: summary }) {
    const { title, description } = describeChat(summary)
    return (
      <ListRow
        icon={summary.recipeId ? 'book-open-outline' : 'chat-outline'}
        title={title}
        description={description}
        onPress={() => openChat.run(summary)}
        action={
          <IconButton icon='trash-can-outline' label={`Delete chat: ${title}`} onPress={() => deleteChat(summary)} />
        }
      />
    )
  }

  const emptyState = (
    <EmptyState icon='chat-outline' title='No chats yet' message='Your chats are kept here, on this phone.'>
      <Button label='Ask something' onPress={navigation.goBack} />
    </EmptyState>
  )

  return (
    <Screen title='Past chats'>
      {chatStore.summaries && (
        <ReadableList
          data={chatStore.summaries}
          keyExtractor={summary => summary.id}
          renderItem={renderChat}
          ListEmptyComponent={emptyState}
        />
      )}
    </Screen>
  )
}

export default observer(ChatHistoryScreen)
