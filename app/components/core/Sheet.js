import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useEffect } from 'react'
import { BackHandler, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '../../style/createStyles'
import { durations, radii, spacing } from '../../style/tokens'
import IconButton from './IconButton'
import Text from './Text'

const ANIMATION = { duration: durations.fade }

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} accessible={false} />
}

function Background({ style }) {
  const styles = useStyles()
  return <View style={[style, styles.background]} />
}

function Handle() {
  const styles = useStyles()
  return <View style={styles.handle} />
}

/** The frame of a component that is opened with useSheet. Dismissing it calls `onClose` with no result. */
export default function Sheet({ title, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return (
    <BottomSheet
      enablePanDownToClose
      accessible={false}
      accessibilityRole='none'
      animationConfigs={ANIMATION}
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View role='dialog' aria-label={title} style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <Text variant='title' style={styles.title}>
              {title}
            </Text>
            <IconButton icon='close' label='Close' onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  )
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.surface,
    borderTopRightRadius: radii.surface,
    backgroundColor: colors.background,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accentInverse,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
}))
