import { useSheet } from '../../context/SheetContext'
import { EMPTY_PART_FORM } from '../../domain/features/drafts/recipeForm'
import { MAX_PART_COUNT } from '../../domain/recipe/limits'
import Button from '../core/Button'
import ConfirmationSheet from '../core/ConfirmationSheet'
import PartFields from './PartFields'

export default function PartsEditor({ parts, getValidationProps, focusedLine, onChange }) {
  const openSheet = useSheet()

  async function removePart(partIndex) {
    const isEmpty = Object.values(parts[partIndex]).every(text => text === '')
    const confirmation = {
      title: `Remove part ${partIndex + 1}?`,
      message: 'Its ingredients and steps are removed from this draft.',
      confirmLabel: 'Remove',
      isDestructive: true,
    }
    if (isEmpty || (await openSheet(ConfirmationSheet, confirmation))) {
      onChange(parts.filter((_, index) => index !== partIndex))
    }
  }

  return (
    <>
      {parts.map((part, partIndex) => (
        <PartFields
          key={partIndex}
          part={part}
          partIndex={partIndex}
          isOnlyPart={parts.length === 1}
          getValidationProps={getValidationProps}
          focusedLine={focusedLine}
          onChange={nextPart => onChange(parts.map((other, index) => (index === partIndex ? nextPart : other)))}
          onRemove={() => removePart(partIndex)}
        />
      ))}
      {parts.length < MAX_PART_COUNT && (
        <Button
          variant='secondary'
          icon='plus'
          label='Add a part'
          onPress={() => onChange([...parts, EMPTY_PART_FORM])}
        />
      )}
    </>
  )
}
