import { StyleSheet, View } from 'react-native'

import { FIELD_LABELS } from '../../domain/features/variants/compareRecipes'
import { spacing } from '../../style/tokens'
import Card from '../core/Card'
import Icon from '../core/Icon'
import Text from '../core/Text'

function getGroupLabel({ partName, field }) {
  return [partName, FIELD_LABELS[field]].filter(Boolean).join(' · ')
}

function ChangedLine({ text, isRemoved = false }) {
  return (
    <View accessible aria-label={`${isRemoved ? 'Removed' : 'Added'}: ${text}`} style={styles.line}>
      <Icon name={isRemoved ? 'minus' : 'plus'} color={isRemoved ? 'textMuted' : 'accent'} />
      <Text color={isRemoved ? 'textMuted' : 'text'} style={[styles.text, isRemoved && styles.removedText]}>
        {text}
      </Text>
    </View>
  )
}

/** @param {{ changes: import('../../domain/features/variants/compareRecipes').ComparisonRow[] }} props */
export default function RecipeChangeList({ changes }) {
  return (
    <Card isOutlined style={styles.card}>
      {changes.map((change, index) => (
        <View key={index} style={styles.change}>
          {(index === 0 || getGroupLabel(changes[index - 1]) !== getGroupLabel(change)) && (
            <Text variant='caption' color='textMuted' isBold>
              {getGroupLabel(change)}
            </Text>
          )}
          {change.before !== null && <ChangedLine isRemoved text={change.before} />}
          {change.after !== null && <ChangedLine text={change.after} />}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  change: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  removedText: { textDecorationLine: 'line-through' },
})
