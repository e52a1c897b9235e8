import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useEffect } from 'react'
import { BackHandler, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useMountRetry } from '../../hooks/core/useMountRetry'
import { createStyles } from '../../style/createStyles'
import { durations, maxWidths, radii, sizes, spacing } from '../../style/tokens'
import IconButton from './IconButton'
import Text from './Text'

const ANIMATION = { duration: durations.fade }

function Backdrop({ style, ...backdropProps }) {
  const styles = useStyles()
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      style={[style, styles.backdrop]}
    />
  )
}

function Background({ style }) {
  const styles = useStyles()
  return <View style={[style, styles.background]} />
}

function Handle() {
  const styles = useStyles()
  return <View style={styles.handle} />
}

function SizedSheet({ windowWidth, title, hasCloseButton = true, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const marginHorizontal = Math.max(windowWidth - maxWidths.floating, 0) / 2
  // A BottomSheet that mounts while JavaScript is busy can stay off screen for good, blocking every later sheet:
  // https://github.com/gorhom/react-native-bottom-sheet/issues/2721
  const { mountKey, confirmMount } = useMountRetry()

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return (
    <BottomSheet
      key={mountKey}
      enablePanDownToClose
      accessible={false}
      accessibilityRole='none'
      animationConfigs={ANIMATION}
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onAnimate={confirmMount}
      onChange={confirmMount}
      onClose={onClose}
      style={{ marginHorizontal }}
    >
      <BottomSheetScrollView>
        <View role='dialog' aria-label={title} style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <Text variant='title' style={styles.title}>
              {title}
            </Text>
            {hasCloseButton && <IconButton icon='close' label='Close' onPress={onClose} />}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  )
}

/** The frame of a component that is opened with useSheet. Dismissing it calls `onClose` with no result. */
export default function Sheet(props) {
  const { width, height } = useWindowDimensions()
  // After a rotation, an open BottomSheet can stay below the new bottom edge without calling `onClose`.
  return <SizedSheet key={`${width}x${height}`} windowWidth={width} {...props} />
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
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
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
}))
