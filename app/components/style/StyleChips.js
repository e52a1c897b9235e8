import { View } from 'react-native'

import ChipRow from '../core/ChipRow'
import EffortChips from './EffortChips'
import RegisterChips from './RegisterChips'

/** A row of registers and a row of effort levels, with at most one of each selected. */
export default function StyleChips({ value, onChange, isScrollable = false, isRaised = false }) {
  return (
    <View>
      <ChipRow isScrollable={isScrollable}>
        <RegisterChips
          isRaised={isRaised}
          value={value.register}
          onChange={register => onChange({ register, effort: value.effort })}
        />
      </ChipRow>
      <ChipRow isScrollable={isScrollable}>
        <EffortChips
          isRaised={isRaised}
          value={value.effort}
          onChange={effort => onChange({ register: value.register, effort })}
        />
      </ChipRow>
    </View>
  )
}
