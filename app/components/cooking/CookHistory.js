import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { useStores } from '../../context/StoresContext'
import { formatCookSummary } from '../../domain/features/cooking/formatCookSummary'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Notice from '../core/Notice'
import Section from '../core/Section'
import TextField from '../core/TextField'

/** When `recipe` was last cooked, and the cook's notes on it. */
function CookHistory({ recipe }) {
  const { clockStore, cookLogStore, recipeStore } = useStores()
  const handleError = useErrorHandler()
  const summary = cookLogStore.summariesByRecipeId.get(recipe.id)

  useEffect(() => {
    cookLogStore.loadSummary(recipe.id).catch(handleError)
  }, [cookLogStore, recipe.id, handleError])

  return (
    <Section title='Your notes'>
      {summary?.cookCount > 0 && <Notice icon='history'>{formatCookSummary(summary, clockStore.today)}</Notice>}
      <TextField
        multiline
        isLabelHidden
        label='Your notes'
        placeholder='What would you change next time?'
        hint='Saved as you type, and shown when you start cooking.'
        value={recipe.notes}
        onChangeText={notes => recipeStore.saveNotes(recipe.id, notes).catch(handleError)}
      />
    </Section>
  )
}

export default observer(CookHistory)
