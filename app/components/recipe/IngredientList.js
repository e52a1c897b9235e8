import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import LineHeading from './LineHeading'
import LineText from './LineText'

/** `flaggedIndexes` are the indexes of the `lines` that break a rule. */
export default function IngredientList({ lines, flaggedIndexes = [] }) {
  const styles = useStyles()
  return (
    <View>
      {lines.map((line, index) =>
        line.isHeading ? (
          <LineHeading key={index} text={line.text} />
        ) : (
          <View key={index} style={styles.row}>
            <LineText line={line} style={styles.text} />
            {flaggedIndexes.includes(index) && (
              <View accessible role='img' aria-label='Rule warning'>
                <Icon name='alert-outline' color='error' />
              </View>
            )}
          </View>
        ),
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1 },
}))
