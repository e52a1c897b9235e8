import { observer } from 'mobx-react-lite'
import { selectDraftRules } from '../../domain/features/drafts/reviewDraft'
import { useEffect, useMemo, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { listRecipeLines } from '../../domain/features/assistant/listRecipeLines'
import { diffRecipes } from '../../domain/features/variants/compareRecipes'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Notice from '../core/Notice'
import Section from '../core/Section'
import Text from '../core/Text'
import ProseWarnings from './ProseWarnings'
import RecipeChangeList from './RecipeChangeList'
import ReportButton from './ReportButton'

function formatDraft({ changeSummary, labelChecks, safetyNotes }, recipeText) {
  return [recipeText.title, changeSummary, ...labelChecks, ...safetyNotes, ...listRecipeLines(recipeText)].join('\n')
}

/** What `recipeText`, the content of `draft`, changes in its parent variant. A new recipe has no changes. */
function DraftChanges({ draft, recipeText }) {
  const { assistantStore, ruleStore } = useStores()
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

  const warnings = (
    <ProseWarnings
      text={changeSummary}
      titles={[recipeText.title]}
      advice={draft}
      rules={selectDraftRules(draft, ruleStore)}
    />
  )
  const reportButton = draft.origin === 'assistant' && (
    <ReportButton getReplyText={() => formatDraft(draft, recipeText)} />
  )

  if (!changes)
    return (
      <>
        {warnings}
        {reportButton}
      </>
    )
  return (
    <Section title='What changed'>
      {changeSummary !== '' && <Text>{changeSummary}</Text>}
      {warnings}
      {changes.length > 0 ? (
        <>
          <RecipeChangeList changes={changes} />
          <Notice icon='source-branch'>Saving adds a variant. “{parentVariant.label}” stays as it is.</Notice>
        </>
      ) : (
        <Notice>No ingredient or step differs from “{parentVariant.label}”.</Notice>
      )}
      {reportButton}
    </Section>
  )
}

export default observer(DraftChanges)
