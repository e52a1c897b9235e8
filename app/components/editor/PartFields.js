import { StyleSheet, View } from 'react-native'

import { spacing } from '../../style/tokens'
import IconButton from '../core/IconButton'
import TextField from '../core/TextField'
import PartHeader from '../recipe/PartHeader'
import LinesField from './LinesField'

/**
 * The fields of one part. The only part of a recipe needs no header or name.
 * @param {{ focusedLine?: { location: import('../../domain/recipe/types').LineLocation, message: string } }} props
 *   `focusedLine` is the line of the finding that was opened from Audit.
 */
export default function PartFields({
  part,
  partIndex,
  isOnlyPart,
  getValidationProps,
  focusedLine,
  onChange,
  onRemove,
}) {
  const partLabel = `Part ${partIndex + 1}`

  function getFieldProps(field, label) {
    return {
      label,
      'aria-label': isOnlyPart ? label : `${partLabel}: ${label}`,
      value: part[field],
      ...getValidationProps(`parts.${partIndex}.${field}`),
      onChangeText: text => onChange({ ...part, [field]: text }),
    }
  }

  function getFocusProps(field) {
    if (focusedLine?.location.partIndex !== partIndex || focusedLine.location.field !== field) return {}
    return { focusedLineIndex: focusedLine.location.lineIndex, hint: focusedLine.message }
  }

  return (
    <View style={styles.fields}>
      {!isOnlyPart && (
        <PartHeader
          title={partLabel}
          action={<IconButton icon='trash-can-outline' label={`Remove part ${partIndex + 1}`} onPress={onRemove} />}
        />
      )}
      {(!isOnlyPart || part.name !== '') && <TextField placeholder='Broth' {...getFieldProps('name', 'Name')} />}
      <LinesField
        placeholder={'1 1/2 cups flour\n2 eggs'}
        hint='One per line, or paste a whole list. A line like “Filling:” is a heading.'
        autoCapitalize='none'
        {...getFieldProps('ingredients', 'Ingredients')}
        {...getFocusProps('ingredients')}
      />
      <LinesField
        placeholder='Whisk the flour and eggs.'
        hint='One per line. Times in a step become timers.'
        {...getFieldProps('steps', 'Steps')}
        {...getFocusProps('steps')}
      />
      <TextField
        keyboardType='decimal-pad'
        placeholder='Only if it needs a head start'
        {...getFieldProps('leadTimeHours', 'Hours ahead of serving')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
})
