import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { AccessibilityInfo, Keyboard, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { useAiRequest } from '../../hooks/api/useAiRequest'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'
import { useOpenDraft } from '../../hooks/drafts/useOpenDraft'
import { createStyles } from '../../style/createStyles'
import { maxWidths, radii, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Screen from '../core/Screen'
import CookingForControl from '../people/CookingForControl'
import StyleBar from '../style/StyleBar'
import TimerBar from '../timers/TimerBar'
import AgreedChangesDrawer from './AgreedChangesDrawer'
import AskStarters from './AskStarters'
import Composer from './Composer'
import MessageList from './MessageList'
import RecipeShortcuts from './RecipeShortcuts'

/**
 * The screen of one ChatSession. Key it by the chat's id, so that a change of chat cancels the running request.
 * `bottomInset` is the safe area that Screen pads, which the keyboard covers.
 */
function ChatView({ chat, title, actions, bottomInset = 0 }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const { isShort } = useBreakpoints()
  const handleError = useErrorHandler()
  const openDraft = useOpenDraft()
  const replyRequest = useAiRequest(async (message, signal, onProgress) => {
    await chat.sendMessage(message, signal, onProgress)
    AccessibilityInfo.announceForAccessibility('The assistant has replied')
  })
  const rebuildRequest = useAiRequest(async (_, signal, onProgress) => {
    const draftId = await chat.rebuildRecipe(signal, onProgress)
    // If the cook has moved on to another screen, the next press of Rebuild opens the draft.
    if (navigation.isFocused()) openDraft(draftId)
  })
  const isBusy = replyRequest.isPending || rebuildRequest.isPending
  const isNewAskChat = !chat.recipeId && chat.messages.length === 0

  useLeaveConfirmation(rebuildRequest.isPending, {
    title: 'Stop the rebuild?',
    message: 'Leaving stops it. Your agreed changes are kept.',
  })

  function sendMessage(message) {
    Keyboard.dismiss()
    rebuildRequest.clearError()
    replyRequest.start(message)
  }

  const messageSender = { isDisabled: isBusy, sendText: text => sendMessage({ text, isTyped: false }) }
  // The drawer's background extends beneath the home bar.
  const drawerStyle = [styles.drawer, { marginBottom: -bottomInset, paddingBottom: bottomInset + spacing.md }]
  const styleBar = (
    <StyleBar
      key={isNewAskChat}
      value={chat.style}
      isInitiallyExpanded={isNewAskChat}
      onChange={style => chat.updateState(style).catch(handleError)}
    />
  )

  // Screen's own footer slides over the body. Here the messages must shrink, so the whole screen is padded.
  return (
    <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-bottomInset} style={styles.container}>
      <Screen title={title} actions={actions} pinnedContent={styleBar} timerBar={null}>
        {isNewAskChat && !replyRequest.error ? (
          <AskStarters messageSender={messageSender} />
        ) : (
          <MessageList chat={chat} request={replyRequest} messageSender={messageSender}>
            {chat.recipe && <RecipeShortcuts chat={chat} messageSender={messageSender} />}
          </MessageList>
        )}
        <TimerBar />
        <View style={[styles.footer, isShort && styles.shortFooter, chat.recipeId && drawerStyle]}>
          <View style={[styles.controls, isShort && chat.recipeId && styles.column]}>
            {chat.recipeId ? (
              <AgreedChangesDrawer chat={chat} request={rebuildRequest} isDisabled={isBusy} />
            ) : (
              <CookingForControl />
            )}
          </View>
          <View style={isShort && styles.column}>
            <Composer chat={chat} isDisabled={isBusy} onSend={text => sendMessage({ text, isTyped: true })} />
          </View>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  )
}

export default observer(ChatView)

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { flex: 1 },
  footer: {
    flexShrink: 1,
    width: '100%',
    maxWidth: maxWidths.readable,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  shortFooter: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingBottom: spacing.md },
  controls: { flexShrink: 1 },
  column: { flex: 1 },
  drawer: {
    gap: spacing.sm,
    borderTopLeftRadius: radii.surface,
    borderTopRightRadius: radii.surface,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}))
