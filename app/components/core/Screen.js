import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { use } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '../../style/createStyles'
import TimerBar from '../timers/TimerBar'
import Footer from './Footer'
import Header from './Header'
import IconButton from './IconButton'

/**
 * The frame of every screen: header, body, running timers, and a footer that stays above the keyboard.
 * `isModal` shows Close in place of Back. A tab screen has neither: its header ends with Preferences, and the tab bar
 * covers its bottom inset.
 */
export default function Screen({
  title,
  actions,
  pinnedContent,
  footer,
  timerBar = <TimerBar />,
  isModal = false,
  children,
}) {
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const isTab = use(BottomTabBarHeightContext) !== undefined
  const bottomInset = isTab ? 0 : insets.bottom
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right }
  const backButtonProps = isModal ? { icon: 'close', label: 'Close' } : { icon: 'arrow-left', label: 'Back' }
  const backButton = !isTab && <IconButton color='text' onPress={navigation.goBack} {...backButtonProps} />
  const headerActions = (
    <>
      {actions}
      {isTab && (
        <IconButton
          icon='account-heart-outline'
          label='Preferences'
          onPress={() => navigation.navigate('Preferences')}
        />
      )}
    </>
  )

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <Header title={title} leading={backButton} actions={headerActions}>
        {pinnedContent}
      </Header>
      <View style={[styles.body, sideInsets]}>{children}</View>
      <View style={sideInsets}>{timerBar}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.footer, sideInsets]}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { backgroundColor: colors.background },
}))
