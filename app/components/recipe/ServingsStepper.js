import { View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { MAX_SERVINGS, MIN_SERVINGS } from '../../domain/recipe/limits'
import { formatServings, listBatchSizes } from '../../domain/recipe/servings'
import { createStyles } from '../../style/createStyles'
import { radii, sizes } from '../../style/tokens'
import ChoiceSheet from '../core/ChoiceSheet'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** Pressing the number offers multiples of `baseServings`. */
export default function ServingsStepper({ value, baseServings, onChange, style }) {
  const styles = useStyles()
  const openSheet = useSheet()

  async function chooseBatchSize() {
    const options = listBatchSizes(baseServings).map(({ label, servings }) => {
      return { value: servings, title: label, description: formatServings(servings) }
    })
    const servings = await openSheet(ChoiceSheet, { title: 'Batch size', options, selectedValue: value })
    if (servings) onChange(servings)
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon='minus'
        label='Fewer servings'
        color='accent'
        isDisabled={value <= MIN_SERVINGS}
        onPress={() => onChange(value - 1)}
      />
      <Touchable
        accessibilityHint='Offers half, double and other batch sizes'
        onPress={chooseBatchSize}
        style={styles.value}
      >
        <Text isBold aria-live='polite'>
          {formatServings(value)}
        </Text>
      </Touchable>
      <IconButton
        icon='plus'
        label='More servings'
        color='accent'
        isDisabled={value >= MAX_SERVINGS}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.surface, backgroundColor: colors.surface },
  value: { flexGrow: 1, minHeight: sizes.control, alignItems: 'center', justifyContent: 'center' },
}))
