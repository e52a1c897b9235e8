import { useEffect, useMemo, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { diffRecipes } from '../../domain/features/variants/compareRecipes'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Notice from '../core/Notice'
import Section from '../core/Section'
import Text from '../core/Text'
import RecipeChangeList from './RecipeChangeList'

/** What `recipeText`, the content of `draft`, changes in its parent variant. A new recipe has nothing to show. */
export default function DraftChanges({ draft, recipeText }) {
  const { assistantStore } = useStores()
  const handleError = useErrorHandler()
  const { parentVariantId, changeSummary } = draft
  const [parentVariant, setParentVariant] = useState(null)
  const changes = useMemo(
    () => parentVariant && diffRecipes(parentVariant.recipeText, recipeText),
    [parentVariant, recipeText],
  )

  useEffect(() => {
    if (parentVariantId) assistantStore.loadVariant(parentVariantId).then(setParentVariant, handleError)
  }, [assistantStore, parentVariantId, handleError])

  if (!changes) return null
  return (
    <Section title='What changed'>
      {changeSummary !== '' && <Text>{changeSummary}</Text>}
      {changes.length > 0 ? (
        <>
          <RecipeChangeList changes={changes} />
          <Notice icon='source-branch'>Saving adds a variant. “{parentVariant.label}” stays as it is.</Notice>
        </>
      ) : (
        <Notice>No ingredient or step differs from “{parentVariant.label}”.</Notice>
      )}
    </Section>
  )
}
