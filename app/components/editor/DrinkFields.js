import { DRINK_METHODS } from '../../domain/recipe/drinkMethods'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import Notice from '../core/Notice'
import Section from '../core/Section'
import TextField from '../core/TextField'

export default function DrinkFields({ drinkSpec, errors, onChange }) {
  const defaultDilutionPct = DRINK_METHODS[drinkSpec.method]?.defaultDilutionPct
  return (
    <Section title='The build'>
      <ChipRow>
        {Object.entries(DRINK_METHODS).map(([method, { label }]) => (
          <Chip
            key={method}
            label={label}
            isSelected={method === drinkSpec.method}
            onPress={() => onChange({ ...drinkSpec, method: method === drinkSpec.method ? null : method })}
          />
        ))}
      </ChipRow>
      {errors['drinkSpec.method'] && <Notice color='error'>{errors['drinkSpec.method']}</Notice>}
      <TextField
        label='Glass'
        placeholder='Rocks, coupe, highball'
        value={drinkSpec.glass}
        error={errors['drinkSpec.glass']}
        onChangeText={glass => onChange({ ...drinkSpec, glass })}
      />
      <TextField
        label='Dilution (%)'
        keyboardType='decimal-pad'
        placeholder={defaultDilutionPct && `${defaultDilutionPct}, the usual for this method`}
        hint='The water that the ice adds, as a share of the undiluted drink.'
        value={drinkSpec.dilutionPct}
        error={errors['drinkSpec.dilutionPct']}
        onChangeText={dilutionPct => onChange({ ...drinkSpec, dilutionPct })}
      />
    </Section>
  )
}
