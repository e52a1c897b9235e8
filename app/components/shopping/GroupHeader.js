import { StyleSheet } from 'react-native'

import { sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** The title of a group of the list that can be collapsed. */
export default function GroupHeader({ title, itemCount, isExpanded, onPress }) {
  return (
    <Touchable aria-label={`${title}, ${itemCount}`} aria-expanded={isExpanded} onPress={onPress} style={styles.header}>
      <Text variant='heading' style={styles.title}>
        {title}
      </Text>
      <Text color='textMuted'>{itemCount}</Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
})
