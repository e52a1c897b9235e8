import { memo } from 'react'
import { View } from 'react-native'

import { describeApproximation } from '../../domain/features/scaling/describeView'
import { createStyles } from '../../style/createStyles'
import { sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import ScaleByLineButton from '../scaling/ScaleByLineButton'
import LineHeading from './LineHeading'
import LineText from './LineText'

const DEFAULT_FLAG = { icon: 'alert-outline', color: 'error' }

const IngredientRow = memo(function IngredientRow({ line, flag, recipeId }) {
  const styles = useStyles()
  const content = (
    <>
      <LineText line={line} />
      {Boolean(line.hint) && (
        <Text variant='caption' color='textMuted'>
          {line.hint}
        </Text>
      )}
    </>
  )
  return (
    <View style={styles.row}>
      {recipeId && line.scalableLocation ? (
        <ScaleByLineButton recipeId={recipeId} location={line.scalableLocation} style={styles.content}>
          {content}
        </ScaleByLineButton>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {flag && (
        <View accessible role='img' aria-label='Rule warning'>
          <Icon name={flag.icon} color={flag.color} />
        </View>
      )}
    </View>
  )
})

/**
 * `flaggedIndexes` are the indexes of the `lines` that break a rule, and `getFlag(index)` gives the icon and color of
 * each. With `recipeId`, pressing a line scales by it.
 */
export default function IngredientList({ lines, flaggedIndexes = [], getFlag = () => DEFAULT_FLAG, recipeId }) {
  const styles = useStyles()
  const approximationText = describeApproximation(lines)
  return (
    <View>
      {lines.map((line, index) =>
        line.isHeading ? (
          <LineHeading key={index} text={line.text} />
        ) : (
          <IngredientRow
            key={index}
            line={line}
            flag={flaggedIndexes.includes(index) && getFlag(index)}
            recipeId={recipeId}
          />
        ),
      )}
      {approximationText && (
        <Text variant='caption' color='textMuted' style={styles.footnote}>
          {approximationText}
        </Text>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.sm },
  footnote: { marginTop: spacing.sm },
}))
