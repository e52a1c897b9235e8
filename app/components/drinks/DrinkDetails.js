import { View } from 'react-native'

import { describeDrink } from '../../domain/features/drinks/describeDrink'
import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import Text from '../core/Text'

export default function DrinkDetails({ parsedRecipe, servings, units }) {
  const styles = useStyles()
  const { attributes, batchAdvice } = describeDrink(parsedRecipe, { servings, units })
  return (
    <Card isOutlined style={styles.card}>
      <View style={styles.attributes}>
        {attributes.map(({ label, value }) => (
          <View key={label} accessible style={styles.attribute}>
            <Text variant='caption' color='textMuted'>
              {label}
            </Text>
            <Text isBold>{value}</Text>
          </View>
        ))}
      </View>
      {batchAdvice && (
        <View accessible style={styles.batchAdvice}>
          <Text isBold>{batchAdvice.title}</Text>
          <Text variant='caption' color='textMuted'>
            {batchAdvice.text}
          </Text>
        </View>
      )}
    </Card>
  )
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  attribute: { flexGrow: 1, flexShrink: 1 },
  batchAdvice: { gap: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
}))
