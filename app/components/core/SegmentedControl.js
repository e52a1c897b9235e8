import { View } from 'react-native'

import { useTargetStyle } from '../../context/TargetSizeContext'
import { createStyles } from '../../style/createStyles'
import { radii, sizes, spacing } from '../../style/tokens'
import Text from './Text'
import Touchable from './Touchable'

/** @param {{ label: string, options: { value: string, label: string }[], value: string }} props */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles()
  const targetStyle = useTargetStyle()
  return (
    <View role='radiogroup' aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, targetStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text color={isSelected ? 'textInverse' : 'text'}>{option.label}</Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  control: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.surface, backgroundColor: colors.surface },
  touchTarget: { flexGrow: 1, minHeight: sizes.control, padding: spacing.xs, borderRadius: radii.surface },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.surface - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.text },
}))
