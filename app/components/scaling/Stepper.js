import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { radii, sizes } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** `previousValue` and `nextValue` are the servings that the two buttons choose. Null disables a button. */
export default function Stepper({ label, hint, previousValue, nextValue, onChange, onPressLabel, style }) {
  const styles = useStyles()
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon='minus'
        label='Fewer servings'
        color='accent'
        isDisabled={previousValue === null}
        onPress={() => onChange(previousValue)}
      />
      <Touchable accessibilityHint={hint} onPress={onPressLabel} style={styles.value}>
        <Text isBold aria-live='polite' numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon='plus'
        label='More servings'
        color='accent'
        isDisabled={nextValue === null}
        onPress={() => onChange(nextValue)}
      />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.surface, backgroundColor: colors.surface },
  value: { flexGrow: 1, flexShrink: 1, minHeight: sizes.control, alignItems: 'center', justifyContent: 'center' },
  label: { textAlign: 'center' },
}))
