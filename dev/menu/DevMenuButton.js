import { Pressable } from 'react-native'

import Icon from '../../app/components/core/Icon'
import { useSheet } from '../../app/context/SheetContext'
import { createStyles } from '../../app/style/createStyles'
import { radii, sizes, spacing } from '../../app/style/tokens'
import DevMenuSheet from './DevMenuSheet'

/** A tab in the screen's right margin, where it covers no content. */
export default function DevMenuButton() {
  const styles = useStyles()
  const openSheet = useSheet()
  return (
    <Pressable role='button' aria-label='Dev menu' onPress={() => openSheet(DevMenuSheet)} style={styles.tab}>
      <Icon name='wrench' color='textInverse' size={11} />
    </Pressable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg - 2,
    height: sizes.cookTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.button,
    borderBottomLeftRadius: radii.button,
    backgroundColor: colors.textMuted,
  },
}))
