import { StyleSheet, View } from 'react-native'

import { MAX_TITLE_LENGTH } from '../../domain/recipe/limits'
import { spacing } from '../../style/tokens'
import SegmentedControl from '../core/SegmentedControl'
import TextField from '../core/TextField'
import AdviceEditor from './AdviceEditor'
import DetailFields from './DetailFields'
import DrinkFields from './DrinkFields'
import ElevationFields from './ElevationFields'
import FieldRow from './FieldRow'
import PartsEditor from './PartsEditor'
import TagsEditor from './TagsEditor'

const KIND_OPTIONS = [
  { value: 'food', label: 'Food' },
  { value: 'drink', label: 'Drink' },
]

/** `getValidationProps(path)` returns the `error` and `ref` of the field at a path such as "parts.0.steps". */
export default function RecipeFields({ draft, getValidationProps, focusedLine, onChangeForm, onChangeDraft }) {
  const { form } = draft

  function getFieldProps(field) {
    return { value: form[field], onChangeText: text => onChangeForm({ [field]: text }), ...getValidationProps(field) }
  }

  return (
    <View style={styles.fields}>
      <TextField label='Title' placeholder='Skillet cornbread' {...getFieldProps('title')} />
      <FieldRow>
        <TextField
          label='Servings'
          keyboardType='number-pad'
          selectTextOnFocus
          hint={draft.source && form.servings === draft.assumedValues.servings ? 'Our guess' : undefined}
          {...getFieldProps('servings')}
        />
        <TextField label='Yield' placeholder='Like “1 loaf”' {...getFieldProps('yieldText')} />
      </FieldRow>
      <SegmentedControl
        label='Kind'
        options={KIND_OPTIONS}
        value={form.kind}
        onChange={kind => onChangeForm({ kind })}
      />
      <PartsEditor
        // A field reads `focusedLine` when it mounts.
        key={focusedLine?.requestedAt}
        parts={form.parts}
        getValidationProps={getValidationProps}
        focusedLine={focusedLine}
        onChange={parts => onChangeForm({ parts })}
      />
      {form.kind === 'drink' && (
        <DrinkFields
          drinkSpec={form.drinkSpec}
          getValidationProps={getValidationProps}
          onChange={drinkSpec => onChangeForm({ drinkSpec })}
        />
      )}
      <ElevationFields form={form} onChange={onChangeForm} />
      <AdviceEditor draft={draft} onChange={onChangeDraft} />
      {draft.recipeId && (
        <TextField
          label='Name this variant'
          placeholder='Less sweet'
          hint='Saving a change adds a variant, and earlier ones stay as they are. A name alone renames this one.'
          maxLength={MAX_TITLE_LENGTH}
          value={draft.label}
          onChangeText={label => onChangeDraft({ label })}
        />
      )}
      <DetailFields getFieldProps={getFieldProps} />
      <TagsEditor draft={draft} onChange={onChangeDraft} />
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
})
