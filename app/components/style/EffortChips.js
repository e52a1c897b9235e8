import { EFFORT_LABELS, EFFORTS } from '../../domain/recipe/styles'
import Chip from '../core/Chip'

/** The effort levels, for a ChipRow. Pressing the selected one clears it. */
export default function EffortChips({ value, onChange, isRaised }) {
  return EFFORTS.map(effort => (
    <Chip
      key={effort}
      label={EFFORT_LABELS[effort]}
      isRaised={isRaised}
      isSelected={effort === value}
      onPress={() => onChange(effort === value ? null : effort)}
    />
  ))
}
