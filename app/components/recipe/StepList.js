import { memo } from 'react'
import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Text from '../core/Text'
import LineHeading from './LineHeading'
import LineText from './LineText'

function StepList({ lines }) {
  const styles = useStyles()
  const steps = lines.filter(line => !line.isHeading)
  return (
    <View style={styles.list}>
      {lines.map((line, index) =>
        line.isHeading ? (
          <LineHeading key={index} text={line.text} />
        ) : (
          <View key={index} accessible style={styles.row}>
            <View style={styles.number}>
              <Text variant='caption' color='textInverse' isBold>
                {steps.indexOf(line) + 1}
              </Text>
            </View>
            <LineText line={line} style={styles.text} />
          </View>
        ),
      )}
    </View>
  )
}

export default memo(StepList)

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}))
