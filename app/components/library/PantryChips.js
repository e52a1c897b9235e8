import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { spacing } from '../../style/tokens'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import CourseChip from './CourseChip'

/** The foods that the cook has named, latest first, and the filters of "What can I make?". */
function PantryChips() {
  const { pantryStore, ruleStore } = useStores()
  const { foodNames, filter } = pantryStore
  if (foodNames.length === 0) return null
  return (
    <View style={styles.chips}>
      <ChipRow isScrollable>
        {foodNames.map(name => (
          <Chip
            key={name}
            label={name}
            aria-label={`Remove ${name}`}
            trailingIcon='close'
            onPress={() => pantryStore.removeFood(name)}
          />
        ))}
      </ChipRow>
      <ChipRow isScrollable>
        <CourseChip value={filter.course} onChange={course => pantryStore.updateFilter({ course })} />
        {ruleStore.rulesInForce.length > 0 && (
          <Chip
            icon='eye-off-outline'
            label='Hide rule breakers'
            isSelected={filter.hidesViolations}
            onPress={() => pantryStore.updateFilter({ hidesViolations: !filter.hidesViolations })}
          />
        )}
      </ChipRow>
    </View>
  )
}

export default observer(PantryChips)

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.xs },
})
