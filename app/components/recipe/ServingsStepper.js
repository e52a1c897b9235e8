import { useSheet } from '../../context/SheetContext'
import { formatServings, getNextServings, getPreviousServings, listBatchSizes } from '../../domain/recipe/servings'
import ChoiceSheet from '../core/ChoiceSheet'
import Stepper from '../scaling/Stepper'

/** Chooses whole servings. Pressing the number offers multiples of `baseServings`. */
export default function ServingsStepper({ value, baseServings, onChange, style }) {
  const openSheet = useSheet()

  async function chooseBatchSize() {
    const options = listBatchSizes(baseServings).map(({ label, servings }) => {
      return { value: servings, title: label, description: formatServings(servings) }
    })
    const servings = await openSheet(ChoiceSheet, { title: 'Batch size', options, selectedValue: value })
    if (servings) onChange(servings)
  }

  return (
    <Stepper
      label={formatServings(value)}
      hint='Offers half, double and other batch sizes'
      previousValue={getPreviousServings(value)}
      nextValue={getNextServings(value)}
      onChange={onChange}
      onPressLabel={chooseBatchSize}
      style={style}
    />
  )
}
