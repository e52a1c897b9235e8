import { StyleSheet } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { REGISTER_LABELS, REGISTERS } from '../../domain/recipe/styles'
import { spacing } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'
import Chip from '../core/Chip'
import IconButton from '../core/IconButton'
import StyleGuideSheet from './StyleGuideSheet'

/** For a ChipRow: a button that explains the styles, then the registers. Pressing the selected one clears it. */
export default function RegisterChips({ value, onChange, isRaised }) {
  const { registerColors } = useTheme()
  const openSheet = useSheet()
  return (
    <>
      <IconButton
        icon='help-circle-outline'
        label='About styles'
        onPress={() => openSheet(StyleGuideSheet)}
        style={styles.guideButton}
      />
      {REGISTERS.map(register => (
        <Chip
          key={register}
          label={REGISTER_LABELS[register]}
          isRaised={isRaised}
          isSelected={register === value}
          selectedColor={registerColors[register]}
          onPress={() => onChange(register === value ? null : register)}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  guideButton: { marginHorizontal: -spacing.sm },
})
