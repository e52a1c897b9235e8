import { StyleSheet, View } from 'react-native'

import { colors, radii, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

/** A row above the recipes that leads back to unfinished work. Takes the props of ListRow. */
export default function LibraryBanner(rowProps) {
  return (
    <View style={styles.banner}>
      <ListRow trailing={<Icon name='chevron-right' />} {...rowProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm, borderWidth: 1, borderColor: colors.accentLight, borderRadius: radii.surface },
})
