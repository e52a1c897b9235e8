import { useSheet } from '../../context/SheetContext'
import Chip from '../core/Chip'
import ChoiceSheet from '../core/ChoiceSheet'

/** A chip that opens a picker of `options` and shows the chosen one. A null `value` is the option `anyTitle`. */
export default function ChoiceChip({ label, anyTitle, options, value, onChange }) {
  const openSheet = useSheet()
  const selectedOption = options.find(option => option.value === value)

  async function chooseValue() {
    const allOptions = [{ value: null, title: anyTitle }, ...options]
    const nextValue = await openSheet(ChoiceSheet, { title: label, options: allOptions, selectedValue: value })
    if (nextValue !== undefined) onChange(nextValue)
  }

  return (
    <Chip
      role='button'
      aria-checked={undefined}
      aria-label={`${label}: ${selectedOption?.title ?? anyTitle}`}
      label={selectedOption?.title ?? label}
      trailingIcon='chevron-down'
      isSelected={Boolean(selectedOption)}
      onPress={chooseValue}
    />
  )
}
