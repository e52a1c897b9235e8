import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { sizes, spacing } from '../../style/tokens'
import Button from '../core/Button'
import AssistantMessage from './AssistantMessage'
import ReplyStatus from './ReplyStatus'
import UserMessage from './UserMessage'

const PAGE_SIZE = 30
// Keeps the end of the question in view above its reply.
const SCROLL_MARGIN = sizes.control + spacing.xl

/** The chat's messages, then the state of the `request` for a reply or, when nothing is awaited, `children`. */
function MessageList({ chat, request, prompts, children }) {
  const { messages } = chat
  const scrollViewRef = useRef(null)
  const revealedMessageIdRef = useRef(null)
  const [hiddenCount, setHiddenCount] = useState(Math.max(messages.length - PAGE_SIZE, 0))
  const isAwaitingReply = chat.unansweredMessage !== null || Boolean(request.error)

  /** Scrolls once to the start of the newest message, so that a long reply is read from its first line. */
  function revealMessage(message, { y }) {
    if (message.id !== messages.at(-1).id || message.id === revealedMessageIdRef.current) return
    scrollViewRef.current?.scrollTo({
      y: Math.max(y - SCROLL_MARGIN, 0),
      animated: revealedMessageIdRef.current !== null,
    })
    revealedMessageIdRef.current = message.id
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
      {hiddenCount > 0 && (
        <Button
          variant='text'
          label='Show earlier messages'
          onPress={() => setHiddenCount(Math.max(hiddenCount - PAGE_SIZE, 0))}
        />
      )}
      {messages.slice(hiddenCount).map(message => (
        <View key={message.id} onLayout={event => revealMessage(message, event.nativeEvent.layout)}>
          {message.role === 'user' ? (
            <UserMessage chat={chat} message={message} />
          ) : (
            <AssistantMessage chat={chat} message={message} prompts={prompts} />
          )}
        </View>
      ))}
      {isAwaitingReply ? (
        <View onLayout={() => scrollViewRef.current?.scrollToEnd()}>
          <ReplyStatus chat={chat} request={request} isDisabled={prompts.isDisabled} />
        </View>
      ) : (
        children
      )}
    </ScrollView>
  )
}

export default observer(MessageList)

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
})
