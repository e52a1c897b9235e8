import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import Text from '../core/Text'

export default function PartHeader({ title, caption, action }) {
  const styles = useStyles()
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant='title'>{title}</Text>
        {caption && (
          <Text variant='caption' color='textMuted'>
            {caption}
          </Text>
        )}
      </View>
      {action}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.accentInverse,
  },
  texts: { flex: 1 },
}))
