import { View } from 'react-native'

import { EFFORT_LABELS, EFFORTS, REGISTER_LABELS, REGISTERS } from '../../domain/recipe/styles'
import { useTheme } from '../../style/useTheme'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'

/** A row of registers and a row of effort levels, with at most one of each selected. `children` precede the efforts. */
export default function StyleChips({ value, onChange, isScrollable = false, isRaised = false, children }) {
  const { registerColors } = useTheme()
  const { register: selectedRegister, effort: selectedEffort } = value
  return (
    <View>
      <ChipRow isScrollable={isScrollable}>
        {REGISTERS.map(register => (
          <Chip
            key={register}
            label={REGISTER_LABELS[register]}
            isRaised={isRaised}
            isSelected={register === selectedRegister}
            selectedColor={registerColors[register]}
            onPress={() =>
              onChange({ register: register === selectedRegister ? null : register, effort: selectedEffort })
            }
          />
        ))}
      </ChipRow>
      <ChipRow isScrollable={isScrollable}>
        {children}
        {EFFORTS.map(effort => (
          <Chip
            key={effort}
            label={EFFORT_LABELS[effort]}
            isRaised={isRaised}
            isSelected={effort === selectedEffort}
            onPress={() => onChange({ register: selectedRegister, effort: effort === selectedEffort ? null : effort })}
          />
        ))}
      </ChipRow>
    </View>
  )
}
