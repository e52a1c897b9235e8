import { observer } from 'mobx-react-lite'

import ChatView from '../../components/chat/ChatView'
import IconButton from '../../components/core/IconButton'
import { useStores } from '../../context/StoresContext'

function AskScreen({ navigation }) {
  const { chatStore } = useStores()
  const chat = chatStore.askChat
  const actions = (
    <>
      <IconButton icon='history' label='Past chats' onPress={() => navigation.navigate('ChatHistory')} />
      {!chat.isEmpty && (
        <IconButton icon='chat-plus-outline' label='New chat' onPress={() => chatStore.startAskChat()} />
      )}
    </>
  )
  return <ChatView key={chat.id} chat={chat} title='Ask' actions={actions} />
}

export default observer(AskScreen)
