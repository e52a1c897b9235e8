import { useMemo } from 'react'
import { View } from 'react-native'

import { analyzeNutrition } from '../../domain/features/nutrition/estimateNutrition'
import { formatNutrition } from '../../domain/features/nutrition/formatNutrition'
import { formatYield } from '../../domain/recipe/recipeYield'
import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import Text from '../core/Text'

export default function NutritionFacts({ parsedRecipe }) {
  const styles = useStyles()
  const { perServing, uncountedLines } = useMemo(() => analyzeNutrition(parsedRecipe), [parsedRecipe])
  return (
    <Card isOutlined>
      <Text isBold>
        {perServing
          ? `Estimated for ${formatYield(parsedRecipe, 1)}`
          : 'No estimate: too much of this recipe couldn’t be counted.'}
      </Text>
      {perServing && (
        <View>
          {formatNutrition(perServing).map(({ label, text }) => (
            <View key={label} accessible style={styles.row}>
              <Text>{label}</Text>
              <Text isBold>{text}</Text>
            </View>
          ))}
        </View>
      )}
      {uncountedLines.length > 0 && (
        <View>
          <Text variant='caption' isBold>
            Not counted
          </Text>
          {uncountedLines.map((line, index) => (
            <Text key={index} variant='caption'>
              {line.text}
            </Text>
          ))}
        </View>
      )}
      <Text variant='caption' color='textMuted'>
        Worked out on your phone from USDA averages. Brands, sizes and cooking all change the real figures.
      </Text>
    </Card>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}))
