import { Text as NativeText, StyleSheet, View } from 'react-native'

import { formatSegment } from '../../domain/recipe/formatDisplayLine'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Span from '../core/Span'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { getViolationAppearance } from '../rules/ruleAppearance'

/** A DisplayLine that can be ticked. `violation` is the most serious one in it, if any. */
export default function CookIngredient({ line, violation, isChecked, textStyle, amountStyle, style, onPress }) {
  const flag = violation && getViolationAppearance(violation)
  return (
    <Touchable role='checkbox' aria-checked={isChecked} onPress={onPress} style={[styles.row, style]}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'textMuted'}
      />
      <View style={styles.texts}>
        <Text color={isChecked ? 'textMuted' : 'text'} style={[textStyle, isChecked && styles.checkedText]}>
          {line.segments.map((segment, index) => (
            <NativeText key={index} style={segment.type === 'amount' && amountStyle}>
              <Span isBold={segment.type === 'amount'} color={segment.type === 'note' ? 'textMuted' : undefined}>
                {formatSegment(segment)}
              </Span>
            </NativeText>
          ))}
        </Text>
        {Boolean(line.hint) && (
          <Text variant='caption' color='textMuted'>
            {line.hint}
          </Text>
        )}
      </View>
      {flag && (
        <View accessible role='img' aria-label='Rule warning'>
          <Icon name={flag.icon} color={flag.color} />
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.cookTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
})
