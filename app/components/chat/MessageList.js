import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { maxWidths, spacing } from '../../style/tokens'
import Button from '../core/Button'
import AssistantMessage from './AssistantMessage'
import ReplyStatus from './ReplyStatus'
import UserMessage from './UserMessage'

const PAGE_SIZE = 30
// Room for a short question, or for the rule offer beneath a long one.
const MAX_SPACE_ABOVE_REPLY = 200

/** The chat's messages, then the state of the `request` for a reply or, when nothing is awaited, `children`. */
function MessageList({ chat, request, messageSender, children }) {
  const { messages } = chat
  const scrollViewRef = useRef(null)
  const offsetsByIdRef = useRef(new Map())
  const revealedReplyIdRef = useRef(null)
  const [hiddenCount, setHiddenCount] = useState(Math.max(messages.length - PAGE_SIZE, 0))
  const isAwaitingReply = chat.unansweredMessage !== null || Boolean(request.error)

  /** Scrolls once to a new reply and its question, so that a long reply is read from its first line. */
  function handleMessageLayout(message, { y }) {
    offsetsByIdRef.current.set(message.id, y)
    const isNewReply = message.role === 'assistant' && message.id === messages.at(-1).id
    if (!isNewReply || message.id === revealedReplyIdRef.current) return

    const questionOffset = offsetsByIdRef.current.get(messages.at(-2)?.id) ?? 0
    const offset = Math.max(questionOffset - spacing.md, y - MAX_SPACE_ABOVE_REPLY, 0)
    scrollViewRef.current?.scrollTo({ y: offset, animated: revealedReplyIdRef.current !== null })
    revealedReplyIdRef.current = message.id
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps='handled'
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {hiddenCount > 0 && (
        <Button
          variant='text'
          label='Show earlier messages'
          onPress={() => setHiddenCount(Math.max(hiddenCount - PAGE_SIZE, 0))}
        />
      )}
      {messages.slice(hiddenCount).map(message => (
        <View key={message.id} onLayout={event => handleMessageLayout(message, event.nativeEvent.layout)}>
          {message.role === 'user' ? (
            <UserMessage chat={chat} message={message} />
          ) : (
            <AssistantMessage chat={chat} message={message} messageSender={messageSender} />
          )}
        </View>
      ))}
      {isAwaitingReply ? (
        <View onLayout={() => scrollViewRef.current?.scrollToEnd()}>
          <ReplyStatus chat={chat} request={request} isDisabled={messageSender.isDisabled} />
        </View>
      ) : (
        children
      )}
    </ScrollView>
  )
}

export default observer(MessageList)

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidths.readable,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
})
