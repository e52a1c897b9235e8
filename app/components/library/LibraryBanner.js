import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

/** A row above the recipes that leads back to unfinished work. Takes the props of ListRow. */
export default function LibraryBanner(rowProps) {
  const styles = useStyles()
  return (
    <View style={styles.banner}>
      <ListRow trailing={<Icon name='chevron-right' />} {...rowProps} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  banner: { marginBottom: spacing.sm, borderWidth: 1, borderColor: colors.accentInverse, borderRadius: radii.surface },
}))
