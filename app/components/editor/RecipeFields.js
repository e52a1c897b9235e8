import { StyleSheet, View } from 'react-native'

import { MAX_TITLE_LENGTH } from '../../domain/recipe/limits'
import { spacing } from '../../style/tokens'
import Section from '../core/Section'
import SegmentedControl from '../core/SegmentedControl'
import TextField from '../core/TextField'
import DrinkFields from './DrinkFields'
import ElevationFields from './ElevationFields'
import PartsEditor from './PartsEditor'
import TagsEditor from './TagsEditor'

const KIND_OPTIONS = [
  { value: 'food', label: 'Food' },
  { value: 'drink', label: 'Drink' },
]

export default function RecipeFields({ draft, errors, target, onChangeForm, onChangeDraft }) {
  const { form } = draft

  function getFieldProps(field) {
    return { value: form[field], error: errors[field], onChangeText: text => onChangeForm({ [field]: text }) }
  }

  return (
    <View style={styles.fields}>
      <TextField label='Title' placeholder='Skillet cornbread' {...getFieldProps('title')} />
      <TextField label='Servings' keyboardType='number-pad' selectTextOnFocus {...getFieldProps('servings')} />
      <SegmentedControl
        label='Kind'
        options={KIND_OPTIONS}
        value={form.kind}
        onChange={kind => onChangeForm({ kind })}
      />
      <PartsEditor
        // A field reads `target` when it mounts.
        key={target?.requestedAt}
        parts={form.parts}
        errors={errors}
        target={target}
        onChange={parts => onChangeForm({ parts })}
      />
      {form.kind === 'drink' && (
        <DrinkFields drinkSpec={form.drinkSpec} errors={errors} onChange={drinkSpec => onChangeForm({ drinkSpec })} />
      )}
      <ElevationFields form={form} onChange={onChangeForm} />
      <TagsEditor draft={draft} onChange={onChangeDraft} />
      <Section title='Details'>
        <TextField
          label='Source link'
          placeholder='https://'
          keyboardType='url'
          autoCapitalize='none'
          autoCorrect={false}
          {...getFieldProps('sourceUrl')}
        />
        {draft.recipeId && (
          <TextField
            label='Name this variant'
            placeholder='Edited'
            hint='Saving a change adds a variant. Earlier ones stay as they are.'
            maxLength={MAX_TITLE_LENGTH}
            value={draft.label}
            onChangeText={label => onChangeDraft({ label })}
          />
        )}
      </Section>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
})
