import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { createStyles } from '../../style/createStyles'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import Button from '../core/Button'
import Icon from '../core/Icon'
import RequestStatus from '../core/RequestStatus'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import AgreedChangeRow from './AgreedChangeRow'

const MAX_HEIGHT_FRACTION = 0.24
const MIN_DRAG_DISTANCE = 12

/** The chat's pending changes, and Rebuild, which starts `request`. The list gives way to the keyboard. */
function AgreedChangesDrawer({ chat, request, isDisabled }) {
  const styles = useStyles()
  const { pendingChanges, usableChanges } = chat
  const { height: windowHeight } = useWindowDimensions()
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const { isShort } = useBreakpoints()
  /** Null until the cook opens or closes the list. */
  const [isCollapsed, setIsCollapsed] = useState(null)
  const hasChanges = pendingChanges.length > 0
  const isExpanded = hasChanges && !(isCollapsed ?? isShort) && !isKeyboardVisible
  const hasError = usableChanges.length > 0 && Boolean(request.error)

  function setExpanded(shouldExpand) {
    if (shouldExpand) Keyboard.dismiss()
    setIsCollapsed(!shouldExpand)
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(hasChanges)
    .activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onEnd(event => setExpanded(event.translationY < 0))

  return (
    <View role='group' aria-label='Agreed changes' style={styles.drawer}>
      {/* Above the header, so that Cancel cannot move under the second press of a double tap on Rebuild. */}
      {request.isPending && (
        <View style={styles.progress}>
          <RequestStatus request={request} message='Rebuilding the recipe…' />
        </View>
      )}
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {hasChanges && <View style={styles.handle} />}
          <View style={styles.header}>
            <Touchable
              aria-expanded={isExpanded}
              isDisabled={!hasChanges}
              onPress={() => setExpanded(!isExpanded)}
              style={styles.toggle}
            >
              <Text variant='heading' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
                Agreed changes ({pendingChanges.length})
              </Text>
              {hasChanges && <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} />}
            </Touchable>
            <Button label='Rebuild' isDisabled={isDisabled || usableChanges.length === 0} onPress={request.start} />
          </View>
        </View>
      </GestureDetector>
      {chat.recipe && !isKeyboardVisible && (
        <Text variant='caption' color='textMuted' numberOfLines={1}>
          Rebuild starts from “{chat.recipe.variant.label}”
        </Text>
      )}
      {(isExpanded || hasError) && !isKeyboardVisible && (
        // Remounted when a rebuild fails, so that its error at the top is in view.
        <ScrollView key={hasError} style={[styles.list, { maxHeight: windowHeight * MAX_HEIGHT_FRACTION }]}>
          {hasError && <RequestStatus request={request} />}
          {isExpanded &&
            pendingChanges.map(change => (
              <AgreedChangeRow key={change.id} chat={chat} change={change} isDisabled={request.isPending} />
            ))}
        </ScrollView>
      )}
    </View>
  )
}

export default observer(AgreedChangesDrawer)

const useStyles = createStyles(({ colors }) => ({
  drawer: { flexShrink: 1 },
  progress: { marginBottom: spacing.sm },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentInverse,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggle: { flex: 1, minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  list: { flexGrow: 0, marginTop: spacing.xs },
}))
