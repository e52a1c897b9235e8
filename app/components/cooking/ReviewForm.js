import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { MAX_COOK_NOTE_LENGTH } from '../../domain/features/cooking/cookNotes'
import { useCookLog } from '../../hooks/cooking/useCookLog'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useRecipe } from '../../hooks/recipe/useRecipe'
import Section from '../core/Section'
import Text from '../core/Text'
import TextField from '../core/TextField'
import RatingInput from '../recipe/RatingInput'

/** The rating and note of one entry of the cook log, saved as they change. */
function ReviewForm({ entryId, recipeId }) {
  const { cookLogStore } = useStores()
  const handleError = useErrorHandler()
  const recipe = useRecipe(recipeId)
  const entries = useCookLog(recipeId)
  const [edits, setEdits] = useState({})
  if (!recipe || !entries) return null

  const { title } = recipe.variant.recipeText
  const entry = entries.find(({ id }) => id === entryId)
  const { rating, note } = { ...entry, ...edits }

  function saveReview(review) {
    setEdits({ ...edits, ...review })
    cookLogStore.saveReview(entryId, review).catch(handleError)
  }

  return (
    <Section title={title}>
      {entry ? (
        <>
          <RatingInput value={rating} onChange={value => saveReview({ rating: value })} />
          <TextField
            multiline
            isLabelHidden
            label={`Note on ${title}`}
            placeholder='What worked, and what would you change?'
            maxLength={MAX_COOK_NOTE_LENGTH}
            value={note}
            onChangeText={text => saveReview({ note: text })}
          />
        </>
      ) : (
        <Text color='textMuted'>No longer marked as cooked.</Text>
      )}
    </Section>
  )
}

export default observer(ReviewForm)
