import { View } from 'react-native'

import { DRINK_METHODS } from '../../domain/recipe/drinkMethods'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import Notice from '../core/Notice'
import Section from '../core/Section'
import TextField from '../core/TextField'

export default function DrinkFields({ drinkSpec, getValidationProps, onChange }) {
  const defaultDilutionPct = DRINK_METHODS[drinkSpec.method]?.defaultDilutionPct
  const { ref: methodRef, error: methodError } = getValidationProps('drinkSpec.method')
  return (
    <Section title='The build'>
      <View ref={methodRef} collapsable={false}>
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
      </View>
      {methodError && <Notice color='error'>{methodError}</Notice>}
      <TextField
        label='Glass'
        placeholder='Rocks, coupe, highball'
        value={drinkSpec.glass}
        {...getValidationProps('drinkSpec.glass')}
        onChangeText={glass => onChange({ ...drinkSpec, glass })}
      />
      <TextField
        label='Dilution (%)'
        keyboardType='decimal-pad'
        placeholder={defaultDilutionPct && `${defaultDilutionPct}, the usual for this method`}
        hint='The water that the ice adds, as a share of the undiluted drink.'
        value={drinkSpec.dilutionPct}
        {...getValidationProps('drinkSpec.dilutionPct')}
        onChangeText={dilutionPct => onChange({ ...drinkSpec, dilutionPct })}
      />
    </Section>
  )
}
