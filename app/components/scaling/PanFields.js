import { StyleSheet, View } from 'react-native'

import { PAN_SHAPES } from '../../domain/features/scaling/pans'
import { spacing } from '../../style/tokens'
import Section from '../core/Section'
import SegmentedControl from '../core/SegmentedControl'
import TextField from '../core/TextField'

const SHAPE_OPTIONS = Object.entries(PAN_SHAPES).map(([value, { label }]) => ({ value, label }))
const UNIT_OPTIONS = [
  { value: 'inch', label: 'inches' },
  { value: 'cm', label: 'cm' },
]

/** Edits a PanForm. `errors` come from parsePanForm. */
export default function PanFields({ title, form, errors, onChange }) {
  const renderField = (name, label) => (
    <TextField
      label={label}
      aria-label={`${title}: ${label}`}
      value={form[name]}
      error={errors?.[name]}
      onChangeText={text => onChange({ ...form, [name]: text })}
      inputMode={name === 'count' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      maxLength={8}
      style={styles.field}
    />
  )
  const unitControl = (
    <SegmentedControl
      label={`${title}: unit`}
      options={UNIT_OPTIONS}
      value={form.unit}
      onChange={unit => onChange({ ...form, unit })}
      style={styles.unitControl}
    />
  )

  return (
    <Section title={title} action={unitControl}>
      <SegmentedControl
        label={`${title}: shape`}
        options={SHAPE_OPTIONS}
        value={form.shape}
        onChange={shape => onChange({ ...form, shape })}
      />
      <View style={styles.fields}>
        {renderField('width', form.shape === 'round' ? 'Diameter' : 'Width')}
        {PAN_SHAPES[form.shape].hasLength && renderField('length', 'Length')}
        {renderField('count', 'How many')}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  unitControl: { minWidth: 140 },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
})
