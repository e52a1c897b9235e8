import { useMemo } from 'react'

import { validateRecipeForm } from '../../domain/features/drafts/validateRecipeForm'
import { addTags, buildTags, MAX_TAG_INPUT_LENGTH, removeTag } from '../../domain/features/library/tagEdits'
import { parseRecipe } from '../../domain/recipe/parseRecipe'
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue'
import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import IconButton from '../core/IconButton'
import Section from '../core/Section'
import TextField from '../core/TextField'

// Suggestions need a parse of the whole recipe, which is too slow for every keystroke.
const SUGGESTION_DELAY_MS = 600

/** `onChange` receives changes to the draft. */
export default function TagsEditor({ draft, onChange }) {
  const { tagEdits, tagInput } = draft
  const form = useDebouncedValue(draft.form, SUGGESTION_DELAY_MS)
  const tags = useMemo(() => {
    const { recipeText } = validateRecipeForm(form)
    return recipeText ? buildTags(parseRecipe(recipeText), tagEdits) : tagEdits.added
  }, [form, tagEdits])

  function submitTagInput() {
    onChange({ tagEdits: addTags(tagEdits, tagInput), tagInput: '' })
  }

  return (
    <Section title='Tags'>
      {tags.length > 0 && (
        <ChipRow>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Remove tag ${tag}`}
              trailingIcon='close'
              onPress={() => onChange({ tagEdits: removeTag(tagEdits, tag) })}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label='Add a tag'
        hint='Saltbox suggests some as you write. Your changes stick.'
        autoCapitalize='none'
        submitBehavior='submit'
        maxLength={MAX_TAG_INPUT_LENGTH}
        value={tagInput}
        onChangeText={text => onChange({ tagInput: text })}
        onSubmitEditing={submitTagInput}
        action={tagInput !== '' && <IconButton icon='plus' label='Add tag' color='accent' onPress={submitTagInput} />}
      />
    </Section>
  )
}
